import { CATEGORIES, formatMoney, formatPercent, type Summary } from '@mill/core';
import { t } from 'i18next';
import { amountOf, textOf, type FigureName } from '../../data/figures';
import { formatPeriod } from '../../i18n/dates';

/** Short "label: value" lines, since a chat app's font would break any columns. */
export function summaryText(millName: string, summary: Summary, lag?: string): string {
  const { dues, byMethod, expensesByCategory, yieldBps } = summary;
  const always = (name: FigureName) => `${t(`figures.${name}`)}: ${textOf(summary, { name })}`;
  const ifAny = (name: FigureName) => amountOf(summary, { name }) !== 0 && always(name);
  const money = (label: string, paise: number) => paise !== 0 && `${label}: ${formatMoney(paise)}`;
  const paragraphs = [
    [millName, formatPeriod(summary.period)],
    (['net', 'payments', 'expenses', 'charges', 'wheat', 'flourOut'] as const).map(always),
    (['cash', 'upi', 'other'] as const).flatMap((method) => [
      ...(['taken', 'refunds', 'expenses'] as const).map((name) =>
        money(t(`reports.${method}.${name}`), byMethod[method][`${name}Paise`]),
      ),
      method === 'cash' && money(t('reports.cash.net'), byMethod.cash.netPaise),
    ]),
    CATEGORIES.map((category) =>
      money(t('reports.spentOnCategory', { category: t(`categories.${category}`) }), expensesByCategory[category]),
    ),
    [
      money(t('reports.dues.owed'), dues.owedPaise),
      money(t('reports.dues.advances'), dues.advancePaise),
      ifAny('writtenOff'),
    ],
    [
      ifAny('orders'),
      ifAny('cancelledOrders'),
      ifAny('flourProduced'),
      yieldBps !== null && `${t('reports.yield')}: ${formatPercent(yieldBps)}`,
    ],
    [lag],
  ];
  return paragraphs
    .map((lines) => lines.filter(Boolean).join('\n'))
    .filter(Boolean)
    .join('\n\n');
}
