import { formatMoney, MINUTE_MS, readVisit, undoVisit, type Books, type Visit, type VisitOutcome } from '@mill/core';
import { t } from 'i18next';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { create } from 'zustand';
import { Button } from '../../components/Button';
import { attempt } from '../../components/questions';
import { Tappable } from '../../components/Tappable';
import { Text } from '../../components/Text';
import { useBooks } from '../../data/books';
import { useRead } from '../../data/queries';
import { queryKeys } from '../../data/queryKeys';
import { layout } from '../../design/layout';
import { useTheme } from '../../design/theme';
import { radius, size, space } from '../../design/tokens';
import { customerNameOf } from '../../i18n/customerName';
import { dotted } from '../../i18n/describe';
import { formatKg } from '../../i18n/weights';
import { showToast } from '../../native/toast';
import { useNavigator } from '../../navigation/routes';
import { describeRoundOff, formatRupees } from '../tender/tender';

/** Long enough to notice a slip. Any longer, and a stray tap would undo a job whose customer has gone. */
const SHOWN_FOR_MS = 5 * MINUTE_MS;

const useLastJob = create<{ books: Books; visit: Visit; shownAt: number } | null>(() => null);

/** Puts a save on Home's top line, in place of the one before. */
export function showLastJob(books: Books, visit: Visit | undefined): void {
  if (visit) useLastJob.setState({ books, visit, shownAt: Date.now() }, true);
}

const dismiss = () => useLastJob.setState(null, true);

function describeDone({ made }: Visit, { order, method, amountPaise }: VisitOutcome): string {
  if (method) return t(`lastJob.paid.${method}`, { amount: formatRupees(amountPaise) });
  return made.deliveries.length ? t('lastJob.given') : t('lastJob.left', { wheat: formatKg(order.wheatGrams) });
}

function describeOwed({ customerId, customerName, owedPaise }: VisitOutcome): string {
  const standing = owedPaise > 0 ? 'owes' : owedPaise < 0 ? 'advance' : 'nothing';
  const name = customerNameOf(customerId, customerName);
  return t(`lastJob.${standing}`, { name, amount: formatMoney(Math.abs(owedPaise)) });
}

function VisitLine({ visit }: { visit: Visit }) {
  const { t } = useTranslation();
  const books = useBooks();
  const navigator = useNavigator();
  const { colors, textScale } = useTheme();
  const outcome = useRead(queryKeys.visit(visit), (books) => readVisit(books, visit)).data;
  if (!outcome?.stands) return null;
  const done = describeDone(visit, outcome);
  const owed = describeOwed(outcome);
  const rounded = describeRoundOff(outcome.roundOffPaise);
  const undo = () =>
    attempt(async () => {
      await undoVisit(books, visit);
      showToast(t(visit.made.orders.length ? 'lastJob.undone' : 'lastJob.undoneGiving'));
    });
  return (
    <View role="region" aria-label={t('lastJob.title')} style={[styles.line, { backgroundColor: colors.primaryTint }]}>
      <Tappable
        aria-live="polite"
        label={`${done}, ${dotted(owed, rounded)}`}
        onPress={() => navigator.push('Order', { id: outcome.order.id })}
        style={[layout.start, styles.words, { flexBasis: size.column * textScale }]}
      >
        <Text variant="strong" tone="primary">
          {done}
        </Text>
        <Text variant="caption">{owed}</Text>
        {rounded && <Text variant="caption">{rounded}</Text>}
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
  return last?.books === books ? <VisitLine visit={last.visit} /> : null;
}

const styles = StyleSheet.create({
  line: { ...layout.spread, paddingVertical: space.xxs, paddingHorizontal: space.sm, borderRadius: radius.medium },
  words: { justifyContent: 'center' },
});
