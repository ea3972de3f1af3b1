import { isOwner, type Member } from '@mill/core';
import { t } from 'i18next';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Card, Rule } from '../../components/Card';
import { Loaded } from '../../components/Loaded';
import { Page } from '../../components/Page';
import { confirm } from '../../components/questions';
import { useMembers } from '../../data/queries';
import { useToday } from '../../data/today';
import { useFreshRead } from '../../data/useRead';
import { describeError, dotted } from '../../i18n/describe';
import { useSession } from '../../session/sessionState';
import { Invites } from './Invites';
import { describeSyncOf, PhoneRows } from './PhoneRows';
import { TitledAction } from './TitledAction';
import { useAskServer } from './useAskServer';

export function MembersScreen() {
  const { api } = useSession();
  const today = useToday();
  const access = useFreshRead(() => Promise.all([api.listMembers(), api.listPhones()]));
  const [contacts = [], phones = []] = access.data ?? [];
  const { askServer, isBusy } = useAskServer();

  function cardOf(member: Member) {
    const known = contacts.find(({ id }) => id === member.id);
    const ownPhones = phones.filter(({ memberId }) => memberId === member.id);

    async function remove() {
      const title = t('members.removeTitle', { name: member.displayName });
      const body = [known && describeSyncOf(known, today), t('members.removeBody')].filter(Boolean).join('\n');
      if (await confirm({ title, body, icon: 'account-remove-outline', kind: 'danger', label: t('members.remove') })) {
        await askServer(() => api.removeMember(member.id));
      }
    }

    return (
      <Card key={member.id}>
        <TitledAction title={member.displayName} subtitle={dotted(t(`roles.${member.role}`), known?.contact)}>
          {!isOwner(member) && (
            <Button
              kind="danger"
              icon="account-remove-outline"
              label={t('members.remove')}
              disabled={isBusy}
              onPress={remove}
            />
          )}
        </TitledAction>
        {ownPhones.length > 0 && <Rule />}
        <PhoneRows phones={ownPhones} onSignedOut={access.refetch} />
      </Card>
    );
  }

  return (
    <Page>
      {!!access.error && (
        <Banner text={`${t('phones.notListed')} ${describeError(access.error)}`} onPress={access.refetch} />
      )}
      <Loaded query={useMembers()}>{(members) => members.filter(({ active }) => active).map(cardOf)}</Loaded>
      <Invites />
    </Page>
  );
}
