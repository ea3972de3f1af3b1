import { formatMoney, type Comparison, type Period } from '@mill/core';
import { t } from 'i18next';
import { formatPeriod, formatShortDate } from '../../i18n/dates';

export function comparisonTitle({ first, last, isPartOfMonth }: Comparison, unit: Period['unit']): string {
  if (isPartOfMonth) {
    const days = first === last ? formatShortDate(first) : `${formatShortDate(first)} – ${formatShortDate(last)}`;
    return t('reports.comparedWithPart', { days: days.replace(/ /g, '\u00a0') });
  }
  return unit === 'day'
    ? t('reports.comparedWithDay')
    : t('reports.comparedWith', { period: formatPeriod({ unit, day: first }) });
}

/** In rupees, since a percentage misleads when the earlier figure is small, zero or negative. */
export const describeChange = (paise: number) =>
  paise ? t(paise > 0 ? 'reports.more' : 'reports.less', { amount: formatMoney(Math.abs(paise)) }) : t('reports.same');
