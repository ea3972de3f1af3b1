import { dismissRefusal, listRefusals, type Refusal } from '@mill/core';
import { t } from 'i18next';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Card, Section } from '../../components/Card';
import { Loaded } from '../../components/Loaded';
import { Notice } from '../../components/Notice';
import { Page } from '../../components/Page';
import { attempt } from '../../components/questions';
import { Text } from '../../components/Text';
import { queryKeys } from '../../data/queryKeys';
import { useToday } from '../../data/today';
import { useRead } from '../../data/useRead';
import { layout } from '../../design/layout';
import { formatDateTime } from '../../i18n/dates';
import { describeError, describeProblem } from '../../i18n/describe';
import { useSession } from '../../session/sessionState';
import { useSyncStatus } from '../../session/syncRunner';
import { DateQuestion } from '../../shared/sync/DateQuestion';
import { badgeOf, describeLastSync, describeProgress } from '../../shared/sync/syncWords';
import { describeRefusedRow } from './refusalWords';

function RefusalCard({ refusal }: { refusal: Refusal }) {
  const { books } = useSession();
  return (
    <Card style={layout.padded}>
      <Text variant="strong">{describeRefusedRow(refusal)}</Text>
      <Text variant="caption" tone="muted">
        {formatDateTime(refusal.row.updatedAt)}
      </Text>
      <Text tone="danger">{describeProblem(refusal)}</Text>
      <Button
        kind="tinted"
        icon="check"
        label={t('sync.dismiss')}
        onPress={() => attempt(() => dismissRefusal(books, refusal.id))}
      />
    </Card>
  );
}

export function SyncScreen() {
  const { sync } = useSession();
  const status = useSyncStatus();
  const today = useToday();
  const { icon, label } = badgeOf(status);
  const refusals = useRead([queryKeys.refusals(), listRefusals]);
  return (
    <Page>
      <Notice
        icon={icon}
        title={label}
        body={status.progress ? describeProgress(status.progress) : describeLastSync(status.lastSyncedAt, today)}
      >
        {status.pending > 0 && <Text isCentered>{t('sync.safeHere', { count: status.pending })}</Text>}
      </Notice>
      <DateQuestion />
      {!!status.failure && <Banner text={describeError(status.failure)} />}
      <Button
        icon="sync"
        label={status.failure ? t('common.retry') : t('sync.now')}
        disabled={!!status.progress}
        onPress={() => sync.syncNow()}
      />
      <Loaded query={refusals}>
        {(list) =>
          list.length > 0 && (
            <Section title={t('sync.refusedTitle')}>
              {list.map((refusal) => (
                <RefusalCard key={refusal.id} refusal={refusal} />
              ))}
            </Section>
          )
        }
      </Loaded>
    </Page>
  );
}
