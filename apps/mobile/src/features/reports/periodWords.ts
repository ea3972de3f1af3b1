import { containsDay, dayOf, type Comparison, type Day, type Period, type CutPeriod } from '@mill/core';
import { t } from 'i18next';
import { formatFigure, type FigureName } from '../../data/figures';
import { formatDate, formatPeriod, formatShortDate, formatTime } from '../../i18n/dates';

/** The last minute that a cut span holds. */
function lastMinuteOf(cutAt: number) {
  const lastInstant = cutAt - 1;
  return { date: formatShortDate(dayOf(lastInstant)), time: formatTime(lastInstant) };
}

export function describeCut(span: CutPeriod): string {
  const period = formatPeriod(span);
  return span.cutAt ? t(`reports.${span.unit}.cut`, { period, ...lastMinuteOf(span.cutAt) }) : period;
}

/** A running month says how far it has got, since its figures are not yet the month's. */
export function describeSoFar(period: Period, today: Day): string {
  const isRunning = period.unit === 'month' && containsDay(period, today);
  const name = formatPeriod(period);
  return isRunning ? t('reports.month.soFar', { period: name, date: formatShortDate(today) }) : name;
}

export function comparisonTitle({ span }: Comparison): string {
  if (span.unit === 'month') return t('reports.compared.month', { period: formatPeriod(span) });
  return t(span.cutAt ? 'reports.compared.yesterday' : 'reports.compared.dayBefore');
}

/** What the earlier figures leave out. */
export function comparisonLimits({ span, firstJobDay }: Comparison): string[] {
  const limits = [];
  if (span.cutAt) limits.push(t(`reports.${span.unit}.upTo`, lastMinuteOf(span.cutAt)));
  if (firstJobDay) limits.push(t('reports.compared.firstJob', { date: formatDate(firstJobDay) }));
  return limits;
}

/** In rupees or kg, since a percentage misleads when the earlier figure is small, zero or negative. */
export function describeChange(name: FigureName, change: number) {
  const amount = formatFigure(name, Math.abs(change));
  const way = change ? (change > 0 ? 'more' : 'less') : 'same';
  return { amount, way: t(`reports.compared.${way}`), sentence: t(`reports.compared.now.${way}`, { amount }) };
}
