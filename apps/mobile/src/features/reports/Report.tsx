import type { Day } from '@mill/core';
import { memo, useDeferredValue } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { attempt } from '../../components/questions';
import { useBooks } from '../../data/books';
import { layout } from '../../design/layout';
import { shareText } from '../../native/shareText';
import { useSyncStatus } from '../../session/syncRunner';
import { exportAndShare } from '../../shared/backup/backupActions';
import { describeLag } from '../../shared/sync/syncWords';
import { Cash } from './blocks/Cash';
import { ComparisonStrip } from './blocks/ComparisonStrip';
import { DayBook } from './blocks/DayBook';
import { Days } from './blocks/Days';
import { DeletedEntries } from './blocks/DeletedEntries';
import { Dues } from './blocks/Dues';
import { Expenses } from './blocks/Expenses';
import { Grain } from './blocks/Grain';
import { Headline } from './blocks/Headline';
import { summaryText } from './summaryText';
import type { ReportData } from './useReport';

type ReportProps = ReportData & { today: Day; onOpenDay(day: Day): void; onAddExpense(): void };

export const Report = memo(function Report(props: ReportProps) {
  const { summary, entries, hasDeleted, mill, today, onOpenDay, onAddExpense } = props;
  const { t } = useTranslation();
  const books = useBooks();
  const { period } = summary;
  // The first screenful is drawn first, and what lies under it a moment later.
  const showsDetail = useDeferredValue(true, false);
  const share = () =>
    attempt(() => shareText(summaryText(mill.name, summary, describeLag(useSyncStatus.getState(), today))));
  return (
    <>
      <Headline summary={summary} />
      {summary.hasEntries ? (
        <ComparisonStrip summary={summary} />
      ) : (
        <Banner tint="muted" icon="information-outline" text={t(`reports.${period.unit}.empty`)} />
      )}
      {showsDetail && (
        <>
          {period.unit === 'month' && <Days summary={summary} onOpenDay={onOpenDay} />}
          <Cash summary={summary} />
          <Expenses summary={summary} onAdd={onAddExpense} />
          <Dues summary={summary} />
          <Grain summary={summary} />
          <DayBook period={period} entries={entries} />
          {hasDeleted && <DeletedEntries period={period} />}
          <View style={layout.wrap}>
            <Button isPaired icon="share-variant-outline" label={t('reports.share')} onPress={share} />
            <Button
              isPaired
              kind="tinted"
              icon="export-variant"
              label={t('backup.export')}
              onPress={() => exportAndShare(books)}
            />
          </View>
        </>
      )}
    </>
  );
});
