import {
  formatMoney,
  MINUTE_MS,
  readVisit,
  sideOfBalance,
  undoVisit,
  type Books,
  type Day,
  type Visit,
  type VisitOutcome,
} from '@mill/core';
import { t } from 'i18next';
import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import { create } from 'zustand';
import { Button } from '../../components/Button';
import { attempt } from '../../components/questions';
import { Tappable } from '../../components/Tappable';
import { Text } from '../../components/Text';
import { useBooks } from '../../data/books';
import { queryKeys } from '../../data/queryKeys';
import { useToday } from '../../data/today';
import { useRead } from '../../data/useRead';
import { layout } from '../../design/layout';
import { useTheme } from '../../design/theme';
import { radius, space } from '../../design/tokens';
import { customerNameOf } from '../../i18n/customerName';
import { formatShortDate } from '../../i18n/dates';
import { dotted } from '../../i18n/describe';
import { formatKg } from '../../i18n/weights';
import { View } from '../../native/elements';
import { showToast } from '../../native/toast';
import { useLinkTo } from '../../navigation/links';
import { describeRoundOff, formatRupees } from '../tender/tender';

/** Long enough to notice a slip. Any longer, and a stray tap would undo a job whose customer has gone. */
const SHOWN_FOR_MS = 5 * MINUTE_MS;

interface SavedJob {
  visit: Visit;
  /** Only if it was dated by hand. */
  day?: Day;
}

const useLastJob = create<(SavedJob & { books: Books; shownAt: number }) | null>(() => null);

const dismiss = () => useLastJob.setState(null, true);

/** Puts a save on Home's top line. The next save of any kind takes it away, or Undo would seem to be for that one. */
export function showLastJob(books: Books, visit: Visit | undefined, day: Day | undefined): void {
  if (!visit) return;
  useLastJob.setState({ books, visit, day, shownAt: Date.now() }, true);
  const stopWatching = books.database.onCommit(({ queued }) => {
    if (!queued) return;
    stopWatching();
    dismiss();
  });
}

function describeDone({ made }: Visit, { order, method, amountPaise }: VisitOutcome): string {
  if (method) return t(`lastJob.paid.${method}`, { amount: formatRupees(amountPaise) });
  return made.deliveries.length ? t('lastJob.given') : t('lastJob.left', { wheat: formatKg(order.wheatGrams) });
}

function describeOwed({ customerId, customerName, owedPaise }: VisitOutcome): string {
  const name = customerNameOf(customerId, customerName);
  return t(`lastJob.${sideOfBalance(owedPaise)}`, { name, amount: formatMoney(Math.abs(owedPaise)) });
}

function VisitLine({ visit, day }: SavedJob) {
  const books = useBooks();
  const linkTo = useLinkTo();
  const { grounds, starts } = useTheme();
  const today = useToday();
  const outcome = useRead([queryKeys.visit(visit), (books) => readVisit(books, visit)]).data;
  if (!outcome?.stands) return null;
  const done = describeDone(visit, outcome);
  const owed = describeOwed(outcome);
  const rounded = describeRoundOff(outcome.roundOffPaise);
  const dated = !!day && day !== today && t('lastJob.dated', { date: formatShortDate(day) });
  const undo = () =>
    attempt(async () => {
      await undoVisit(books, visit);
      showToast(t(visit.made.orders.length ? 'lastJob.undone' : 'lastJob.undoneGiving'));
    });
  return (
    <View role="region" aria-label={t('lastJob.title')} style={[styles.line, grounds.primaryTint]}>
      <Tappable
        aria-live="polite"
        label={`${done}, ${dotted(owed, rounded, dated)}`}
        {...linkTo('Order', { id: outcome.order.id })}
        style={[starts.column, styles.words]}
      >
        <Text variant="strong" tone="primary">
          {done}
        </Text>
        <Text variant="caption">{owed}</Text>
        {rounded && <Text variant="caption">{rounded}</Text>}
        {dated && <Text variant="caption">{dated}</Text>}
      </Tappable>
      <Button kind="outlined" icon="undo" label={t('lastJob.undo')} onPress={undo} />
    </View>
  );
}

/** What the last save at the counter took and left owing, with Undo. */
export function LastJob() {
  const books = useBooks();
  const last = useLastJob();
  useEffect(() => {
    if (!last) return;
    const timer = setTimeout(dismiss, last.shownAt + SHOWN_FOR_MS - Date.now());
    return () => clearTimeout(timer);
  }, [last]);
  return last?.books === books ? <VisitLine visit={last.visit} day={last.day} /> : null;
}

const styles = StyleSheet.create({
  line: { ...layout.spread, paddingVertical: space.xxs, paddingHorizontal: space.sm, borderRadius: radius.medium },
  words: { justifyContent: 'center' },
});
