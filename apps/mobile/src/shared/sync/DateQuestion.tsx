import { DateDisputeError, dateDisputeIn, dayOf, settleDateDispute } from '@mill/core';
import { t } from 'i18next';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { attempt } from '../../components/questions';
import { Text } from '../../components/Text';
import { layout } from '../../design/layout';
import { useTheme } from '../../design/theme';
import { formatPeriod } from '../../i18n/dates';
import { useSession } from '../../session/sessionState';
import { useSyncStatus } from '../../session/syncRunner';

/** Shown while the phone and the server disagree by days, and nothing tells which of them is right. */
export function DateQuestion() {
  const { edges } = useTheme();
  const { books, sync } = useSession();
  const dispute = useSyncStatus(({ failure }) => failure) instanceof DateDisputeError && dateDisputeIn(books);
  if (!dispute) return null;
  const choose = (side: 'phone' | 'server') => attempt(() => settleDateDispute(books, side).then(() => sync.syncNow()));
  return (
    <Card role="alert" style={[layout.padded, edges.accent]}>
      <Text role="heading" variant="section" fit>
        {t('dateQuestion.title')}
      </Text>
      <Text>{t('dateQuestion.body')}</Text>
      {(['phone', 'server'] as const).map((side) => (
        <Button
          key={side}
          kind="tinted"
          icon="calendar-today"
          label={formatPeriod({ unit: 'day', day: dayOf(dispute[`${side}At`]) })}
          onPress={() => choose(side)}
        />
      ))}
    </Card>
  );
}
