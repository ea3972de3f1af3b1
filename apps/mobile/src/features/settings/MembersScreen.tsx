import { isOwner, listOpenInvites, type Member } from '@mill/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { Card, Section } from '../../components/Card';
import { Loaded } from '../../components/Loaded';
import { Page } from '../../components/Page';
import { attempt, confirm } from '../../components/questions';
import { Text } from '../../components/Text';
import { useFreshRead, useMembers, useRead } from '../../data/queries';
import { queryKeys } from '../../data/queryKeys';
import { useToday } from '../../data/today';
import { layout } from '../../design/layout';
import { formatDate } from '../../i18n/dates';
import { dotted } from '../../i18n/describe';
import { shareText } from '../../native/shareText';
import { useSession } from '../../session/sessionState';
import { describeLastSync } from '../../shared/sync/syncWords';

function TitledAction({ title, subtitle, children }: { title: string; subtitle: string; children: ReactNode }) {
  return (
    <Card style={[layout.padded, layout.spread]}>
      <View style={layout.start}>
        <Text variant="section" selectable fit>
          {title}
        </Text>
        <Text variant="caption" tone="muted">
          {subtitle}
        </Text>
      </View>
      {children}
    </Card>
  );
}

export function MembersScreen() {
  const { t } = useTranslation();
  const { api, sync, account } = useSession();
  const today = useToday();
  const invites = useRead(queryKeys.invites(), listOpenInvites);
  const syncTimes = useFreshRead(() => api.listMembers());
  const [isBusy, setIsBusy] = useState(false);

  /** The server makes these changes itself, and the sync brings them here. */
  async function askServer(call: () => Promise<unknown>) {
    setIsBusy(true);
    await attempt(() => call().then(() => sync.syncNow()));
    setIsBusy(false);
  }

  function lastSyncOf(member: Member) {
    const found = syncTimes.data?.find(({ id }) => id === member.id);
    return found && describeLastSync(found.lastSyncedAt === null ? null : Date.parse(found.lastSyncedAt), today);
  }

  async function remove(member: Member) {
    const title = t('members.removeTitle', { name: member.displayName });
    const body = [lastSyncOf(member), t('members.removeBody')].filter(Boolean).join('. ');
    if (await confirm({ title, body, icon: 'account-remove-outline', kind: 'danger', label: t('members.remove') })) {
      await askServer(() => api.removeMember(member.id));
    }
  }

  return (
    <Page>
      <Loaded query={useMembers()}>
        {(members) =>
          members
            .filter(({ active }) => active)
            .map((member) => (
              <TitledAction
                key={member.id}
                title={member.displayName}
                subtitle={dotted(t(`roles.${member.role}`), lastSyncOf(member))}
              >
                {!isOwner(member) && (
                  <Button
                    kind="danger"
                    icon="account-remove-outline"
                    label={t('members.remove')}
                    disabled={isBusy}
                    onPress={() => remove(member)}
                  />
                )}
              </TitledAction>
            ))
        }
      </Loaded>
      <Section title={t('members.invites')}>
        <Text tone="muted">{t('members.invitesBody')}</Text>
        {invites.data?.map(({ code, expiresAt }) => (
          <TitledAction key={code} title={code} subtitle={t('members.expires', { date: formatDate(expiresAt) })}>
            <Button
              kind="tinted"
              icon="share-variant-outline"
              label={t('members.share')}
              onPress={() => attempt(() => shareText(t('members.message', { code, server: account.server })))}
            />
          </TitledAction>
        ))}
        <Button
          icon="plus"
          label={t('members.newInvite')}
          disabled={isBusy}
          onPress={() => askServer(api.createInvite)}
        />
      </Section>
    </Page>
  );
}
