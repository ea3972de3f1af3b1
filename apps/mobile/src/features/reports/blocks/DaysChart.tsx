import { formatMoney, type DayTotals } from '@mill/core';
import { t } from 'i18next';
import { StyleSheet } from 'react-native';
import { lengthOf } from '../../../components/Bar';
import { Text } from '../../../components/Text';
import { layout } from '../../../design/layout';
import { useTheme } from '../../../design/theme';
import { size, space } from '../../../design/tokens';
import { formatShortDate } from '../../../i18n/dates';
import { View } from '../../../native/elements';

type Series = 'payments' | 'expenses';

/** An expense this many times the best day's payments is drawn broken, or it would flatten every other bar. */
const TOWERING = 2;

const HEIGHT = size.chart / 2;

function peakOf(days: DayTotals[], series: Series) {
  const top = days.reduce((best, day) => (day[`${series}Paise`] > best[`${series}Paise`] ? day : best));
  return { day: top.day, paise: Math.max(0, top[`${series}Paise`]) };
}

/** Payments rise from the line and expenses hang under it, on one scale, so they differ by more than colour. */
export function DaysChart({ days }: { days: DayTotals[] }) {
  const { grounds } = useTheme();
  const peaks = { payments: peakOf(days, 'payments'), expenses: peakOf(days, 'expenses') };
  const isBroken = peaks.payments.paise > 0 && peaks.expenses.paise > TOWERING * peaks.payments.paise;
  const reachPaise = {
    payments: peaks.payments.paise,
    expenses: isBroken ? peaks.payments.paise : peaks.expenses.paise,
  };
  const spanPaise = reachPaise.payments + reachPaise.expenses;
  if (!spanPaise) return null;

  const bars = (series: Series, ground: 'primary' | 'accent') => (
    <View style={[styles.side, styles[series], { height: (HEIGHT * reachPaise[series]) / spanPaise }]}>
      {days.map((day, place) => {
        const [paise, reach] = [day[`${series}Paise`], reachPaise[series]];
        return (
          <View key={place} style={[styles.bar, grounds[ground], { height: lengthOf(Math.min(paise, reach), reach) }]}>
            {paise > reach && <View style={[styles.gap, grounds.surface]} />}
          </View>
        );
      })}
    </View>
  );
  const captionOf = (series: Series) => {
    const { paise, day } = peaks[series];
    const key = series === 'expenses' && isBroken ? 'cutExpenses' : series;
    return paise ? t(`reports.peak.${key}`, { amount: formatMoney(paise), date: formatShortDate(day) }) : '';
  };
  const [above, below] = [captionOf('payments'), captionOf('expenses')];

  return (
    <View
      accessible
      role="img"
      aria-label={[t('reports.chart'), above, below].filter(Boolean).join('. ')}
      style={styles.chart}
    >
      {!!above && <Text variant="caption" tone="primary" fit>{`▲ ${above}`}</Text>}
      <View>
        {bars('payments', 'primary')}
        <View style={[styles.axis, grounds.outline]} />
        {bars('expenses', 'accent')}
        <View style={styles.ends}>
          {[days[0]!, days[days.length - 1]!].map(({ day }) => (
            <Text key={day} variant="caption" tone="muted">
              {formatShortDate(day)}
            </Text>
          ))}
        </View>
      </View>
      {!!below && <Text variant="caption" tone="accent" fit>{`▼ ${below}`}</Text>}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { gap: space.xxs, paddingHorizontal: space.md, paddingBottom: space.xs },
  side: { flexDirection: 'row', gap: size.thickLine },
  payments: { alignItems: 'flex-end' },
  expenses: { alignItems: 'flex-start' },
  bar: { flex: 1, justifyContent: 'flex-end', borderRadius: size.thickLine },
  gap: { height: space.xxs, marginBottom: space.xs, transform: [{ skewY: '-25deg' }] },
  axis: { height: size.line, marginVertical: size.line },
  ends: { ...layout.spread, marginTop: space.xxs },
});
