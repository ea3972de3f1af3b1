import { listOpenInvites, type Invite } from '@mill/core';
import { t } from 'i18next';
import { Button } from '../../components/Button';
import { Card, Section } from '../../components/Card';
import { attempt, confirm } from '../../components/questions';
import { Text } from '../../components/Text';
import { queryKeys } from '../../data/queryKeys';
import { useRead } from '../../data/useRead';
import { layout } from '../../design/layout';
import { formatDate } from '../../i18n/dates';
import { View } from '../../native/elements';
import { shareText } from '../../native/shareText';
import { useSession } from '../../session/sessionState';
import { TitledAction } from './TitledAction';
import { useAskServer } from './useAskServer';

export function Invites() {
  const { api, account } = useSession();
  const invites = useRead([queryKeys.invites(), listOpenInvites]);
  const { askServer, isBusy } = useAskServer();

  const share = ({ code }: Invite) => attempt(() => shareText(t('members.message', { code, server: account.server })));

  async function cancel({ id, code }: Invite) {
    const [title, body] = [t('members.cancelTitle', { code }), t('members.cancelBody')];
    if (await confirm({ title, body, icon: 'cancel', kind: 'danger', label: t('members.cancel') })) {
      await askServer(() => api.cancelInvite(id));
    }
  }

  return (
    <Section title={t('members.invites')}>
      <Text tone="muted">{t('members.invitesBody')}</Text>
      {invites.data?.map((invite) => (
        <Card key={invite.id}>
          <TitledAction title={invite.code} subtitle={t('members.expires', { date: formatDate(invite.expiresAt) })}>
            <View style={[layout.wrap, layout.shrink]}>
              <Button
                kind="tinted"
                icon="share-variant-outline"
                label={t('members.share')}
                onPress={() => share(invite)}
              />
              <Button
                kind="danger"
                icon="cancel"
                label={t('members.cancel')}
                disabled={isBusy}
                onPress={() => cancel(invite)}
              />
            </View>
          </TitledAction>
        </Card>
      ))}
      <Button
        icon="plus"
        label={t('members.newInvite')}
        disabled={isBusy}
        onPress={() => askServer(api.createInvite)}
      />
    </Section>
  );
}
