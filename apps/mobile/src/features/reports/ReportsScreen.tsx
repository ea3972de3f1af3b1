import { listEntries, readMillSettings, readSummary, type Books, type Day, type Period } from '@mill/core';
import { memo, useCallback, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type ScrollView } from 'react-native';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Loaded, Page, usePullToSync } from '../../components/Page';
import { attempt } from '../../components/questions';
import { useRead } from '../../data/queries';
import { useToday } from '../../data/today';
import { layout } from '../../design/layout';
import { shareText } from '../../native/shareText';
import { useBooks } from '../../session/sessionState';
import { useSyncStatus } from '../../session/syncRunner';
import { exportAndShare } from '../backup/backupActions';
import { describeLag } from '../sync/syncWords';
import { Cash } from './blocks/Cash';
import { ComparisonStrip } from './blocks/ComparisonStrip';
import { DayBook } from './blocks/DayBook';
import { Days } from './blocks/Days';
import { Dues } from './blocks/Dues';
import { Expenses } from './blocks/Expenses';
import { Grain } from './blocks/Grain';
import { Headline } from './blocks/Headline';
import { DAY_BOOK_KINDS } from './figures';
import { PeriodBar } from './PeriodBar';
import { summaryText } from './summaryText';

async function readReport(books: Books, period: Period, today: Day) {
  const summary = await readSummary(books, period, today);
  const entries =
    period.unit === 'day' ? (await listEntries(books, { kinds: DAY_BOOK_KINDS, range: summary.range })).items : [];
  return { summary, entries, mill: await readMillSettings(books) };
}

type ReportProps = Awaited<ReturnType<typeof readReport>> & { today: Day; onOpenDay(day: Day): void };

const Report = memo(function Report({ summary, entries, mill, today, onOpenDay }: ReportProps) {
  const { t } = useTranslation();
  const books = useBooks();
  const { period } = summary;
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
      {period.unit === 'month' && <Days summary={summary} onOpenDay={onOpenDay} />}
      <Cash summary={summary} />
      <Expenses summary={summary} today={today} />
      <Dues summary={summary} />
      <Grain summary={summary} mill={mill} />
      <DayBook period={period} entries={entries} />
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
  );
});

function LagLine({ today }: { today: Day }) {
  const lag = useSyncStatus((status) => describeLag(status, today));
  return lag && <Banner icon="cloud-off-outline" text={lag} />;
}

export function ReportsScreen() {
  const today = useToday();
  // With no day, the screen follows today past midnight.
  const [place, setPlace] = useState<{ unit: Period['unit']; day?: Day }>({ unit: 'day' });
  const period: Period = { unit: place.unit, day: place.day && place.day < today ? place.day : today };
  const report = useRead(['report', period, today], (books) => readReport(books, period, today), { keepsLast: true });
  const page = useRef<ScrollView>(null);

  const show = useCallback(({ unit, day }: Period) => setPlace({ unit, day: day < today ? day : undefined }), [today]);
  const openDay = useCallback(
    (day: Day) => {
      show({ unit: 'day', day });
      page.current?.scrollTo({ y: 0, animated: false });
    },
    [show],
  );

  return (
    <Page ref={page} refreshControl={usePullToSync()}>
      <PeriodBar period={period} shown={report.data?.summary.period ?? period} today={today} onChange={show} />
      <LagLine today={today} />
      <Loaded query={report}>{(data) => <Report {...data} today={today} onOpenDay={openDay} />}</Loaded>
    </Page>
  );
}
