import { formatMoney, type DayTotals } from '@mill/core';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { lengthOf } from '../../../components/Bar';
import { Text } from '../../../components/Text';
import { layout } from '../../../design/layout';
import { useTheme } from '../../../design/theme';
import { radius, size, space } from '../../../design/tokens';
import { formatShortDate } from '../../../i18n/dates';

const highest = (days: DayTotals[], figure: 'paymentsPaise' | 'expensesPaise') =>
  days.reduce((top, day) => (day[figure] > top[figure] ? day : top));

/** Payments rise from the line and expenses hang under it, on one scale, so they differ by more than colour. */
export function DaysChart({ days }: { days: DayTotals[] }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const best = highest(days, 'paymentsPaise');
  const dearest = highest(days, 'expensesPaise');
  const spanPaise = Math.max(0, best.paymentsPaise) + dearest.expensesPaise;
  if (!spanPaise) return null;

  const side = (figure: 'paymentsPaise' | 'expensesPaise', top: DayTotals, backgroundColor: string) => (
    <View
      style={[
        styles.side,
        { height: (size.chart * Math.max(0, top[figure])) / spanPaise },
        figure === 'paymentsPaise' && styles.rising,
      ]}
    >
      {days.map((day) => (
        <View key={day.day} style={[styles.bar, { backgroundColor, height: lengthOf(day[figure], top[figure]) }]} />
      ))}
    </View>
  );
  const peakOf = (name: 'payments' | 'expenses', top: DayTotals, paise: number) =>
    paise > 0 ? t(`reports.peak.${name}`, { amount: formatMoney(paise), date: formatShortDate(top.day) }) : '';
  const above = peakOf('payments', best, best.paymentsPaise);
  const below = peakOf('expenses', dearest, dearest.expensesPaise);

  return (
    <View
      accessible
      role="img"
      aria-label={[t('reports.chart'), above, below].filter(Boolean).join('. ')}
      style={layout.padded}
    >
      {!!above && <Text variant="caption" tone="primary">{`▲ ${above}`}</Text>}
      <View>
        {side('paymentsPaise', best, colors.primary)}
        <View style={[styles.axis, { backgroundColor: colors.outline }]} />
        {side('expensesPaise', dearest, colors.accent)}
        <View style={styles.ends}>
          {[days[0]!, days[days.length - 1]!].map(({ day }) => (
            <Text key={day} variant="caption" tone="muted">
              {formatShortDate(day)}
            </Text>
          ))}
        </View>
      </View>
      {!!below && <Text variant="caption" tone="accent">{`▼ ${below}`}</Text>}
    </View>
  );
}

const styles = StyleSheet.create({
  side: { flexDirection: 'row', alignItems: 'flex-start', gap: size.thickLine },
  rising: { alignItems: 'flex-end' },
  bar: { flex: 1, borderRadius: Math.min(radius.small, size.thickLine) },
  axis: { height: size.line, marginVertical: size.line },
  ends: { ...layout.spread, marginTop: space.xxs },
});
