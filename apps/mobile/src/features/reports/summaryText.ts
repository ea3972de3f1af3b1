import { CATEGORIES, formatMoney, formatPercent, type Summary } from '@mill/core';
import { t } from 'i18next';
import { amountOf, apartFromCash, textOf, type FigureName } from '../../data/figures';
import { formatKg } from '../../i18n/weights';
import { drawerLines } from './drawer/drawerLines';

type Line = string | false | undefined;

const line = (label: string, value: string, note?: string | false) =>
  note ? t('reports.text.notedLine', { label, value, note }) : t('reports.text.line', { label, value });

const moneyIfAny = (label: string, paise: number) => paise !== 0 && line(label, formatMoney(paise));

function figureIfAny(summary: Summary, name: FigureName, note?: string | false): Line {
  return amountOf(summary, { name }) > 0 && line(t(`figures.${name}`), textOf(summary, { name }), note);
}

function totalLines(summary: Summary): Line[] {
  const { refundsPaise } = summary;
  const refunds = refundsPaise > 0 && t('reports.afterRefunds', { amount: formatMoney(refundsPaise) });
  return (['net', 'payments', 'expenses', 'charges', 'wheat', 'flourOut'] as const).map((name) =>
    line(t(`figures.${name}`), textOf(summary, { name }), name === 'payments' && refunds),
  );
}

function duesLines(summary: Summary): Line[] {
  const { owedPaise, advancePaise } = summary.dues;
  return [
    line(t('reports.dues.owed'), formatMoney(owedPaise), advancePaise > 0 && t('reports.dues.beforeAdvances')),
    moneyIfAny(t('reports.dues.advances'), advancePaise),
    ...(['writtenOff', 'writtenBack', 'roundedOff', 'roundedUp'] as const).map((name) => figureIfAny(summary, name)),
  ];
}

function grainLines(summary: Summary): Line[] {
  const { flourProducedGrams, weighedFlourGrams, yieldBps } = summary;
  const assumedGrams = flourProducedGrams - weighedFlourGrams;
  return [
    figureIfAny(summary, 'orders'),
    figureIfAny(summary, 'cancelledOrders'),
    figureIfAny(
      summary,
      'flourProduced',
      assumedGrams > 0 && t('reports.notWeighed', { flour: formatKg(assumedGrams) }),
    ),
    yieldBps !== null &&
      line(t(assumedGrams ? 'reports.yield.ofWeighed' : 'reports.yield.ofAll'), formatPercent(yieldBps)),
  ];
}

function perKgLines({ period, perKg }: Summary): Line[] {
  if (period.unit === 'day' || !perKg) return [];
  return (['charges', 'electricity', 'expenses'] as const).map((name) =>
    moneyIfAny(t(`reports.text.perKg.${name}`), perKg[`${name}Paise`]),
  );
}

/** Short "label: value" lines, since a chat app's font would break any columns. */
export function summaryText(heading: string[], summary: Summary, lag?: string): string {
  const paragraphs: Line[][] = [
    heading,
    totalLines(summary),
    drawerLines(summary),
    apartFromCash(summary).map((figure) => line(t(`reports.${figure.method}.${figure.name}`), textOf(summary, figure))),
    duesLines(summary),
    CATEGORIES.map((category) =>
      moneyIfAny(
        t('reports.text.spentOn', { category: t(`categories.${category}`) }),
        summary.expensesByCategory[category],
      ),
    ),
    grainLines(summary),
    perKgLines(summary),
    [lag],
  ];
  return paragraphs
    .map((lines) => lines.filter(Boolean).join('\n'))
    .filter(Boolean)
    .join('\n\n');
}
