import { formatMoney, formatPercent, isYieldUnusual, type Summary } from '@mill/core';
import { t } from 'i18next';
import { FigureLine } from '../../../components/FigureLine';
import { Panel } from '../../../components/Panel';
import { StatGrid } from '../../../components/StatGrid';
import { dotted } from '../../../i18n/describe';
import { formatKg } from '../../../i18n/weights';
import { useFigure } from '../useFigure';

function Yield({ summary }: { summary: Summary }) {
  const figure = useFigure(summary);
  const { yieldBps, expectedYieldBps, weighedFlourGrams, weighedWheatGrams, unweighedFlourGrams } = summary;
  if (yieldBps === null || expectedYieldBps === null) return null;
  const isUnusual = isYieldUnusual(weighedFlourGrams, weighedWheatGrams, expectedYieldBps);
  const expected = formatPercent(expectedYieldBps);
  return (
    <FigureLine
      {...figure('flourWeighed')}
      label={t(unweighedFlourGrams ? 'reports.yield.ofWeighed' : 'reports.yield.ofAll')}
      value={formatPercent(yieldBps)}
      tone={isUnusual ? 'accent' : 'text'}
      note={t(isUnusual ? 'reports.yield.far' : 'reports.yield.expected', { expected })}
    />
  );
}

function GrainLines({ summary }: { summary: Summary }) {
  const figure = useFigure(summary);
  const { orders, cancelledOrders, unweighedFlourGrams, wheatGroundGrams } = summary;
  const flourNote = dotted(
    t('order.fromWheat', { wheat: formatKg(wheatGroundGrams) }),
    unweighedFlourGrams > 0 && t('reports.notWeighed', { flour: formatKg(unweighedFlourGrams) }),
  );
  return (
    <>
      {orders > 0 && <FigureLine {...figure('orders')} />}
      {cancelledOrders > 0 && <FigureLine {...figure('cancelledOrders')} />}
      {wheatGroundGrams > 0 && <FigureLine {...figure('flourProduced')} note={flourNote} />}
      <Yield summary={summary} />
    </>
  );
}

/** A day has no figures for each kg, since one bill pays for a month of grinding. */
export function Grain({ summary }: { summary: Summary }) {
  const figure = useFigure(summary);
  const { period, perKg, orders, cancelledOrders, wheatGroundGrams } = summary;
  if (!orders && !cancelledOrders && !wheatGroundGrams) return null;
  const lines = <GrainLines summary={summary} />;
  if (period.unit === 'day' || !perKg) return <Panel title={t('reports.grain')}>{lines}</Panel>;

  const electricity = figure('expenses', { category: 'electricity', label: t('categories.electricity') });
  const stats = [
    { ...figure('groundCharges'), label: t('reports.perKg.charges'), value: formatMoney(perKg.chargesPaise) },
    { ...electricity, value: formatMoney(perKg.electricityPaise) },
    { ...figure('expenses'), label: t('reports.perKg.expenses'), value: formatMoney(perKg.expensesPaise) },
  ];
  return (
    <Panel
      title={t('reports.perKg.title')}
      subtitle={t('reports.perKg.ground', { wheat: formatKg(wheatGroundGrams) })}
      fold={{ label: t('reports.folds.more'), content: lines }}
    >
      <StatGrid columns={3} variant="strong" stats={stats} />
    </Panel>
  );
}
