import { formatPercent, isYieldUnusual, type Summary } from '@mill/core';
import { useTranslation } from 'react-i18next';
import { Card, Section } from '../../../components/Card';
import { FigureLine } from '../../../components/FigureLine';
import { formatKg } from '../../../i18n/weights';
import { useFigure } from '../useFigure';

export function Grain({ summary }: { summary: Summary }) {
  const { t } = useTranslation();
  const figure = useFigure(summary);
  const { orders, cancelledOrders, yieldBps, flourProducedGrams, wheatGroundGrams, expectedYieldBps } = summary;
  const isUnusual = expectedYieldBps !== null && isYieldUnusual(flourProducedGrams, wheatGroundGrams, expectedYieldBps);
  if (!orders && !cancelledOrders && yieldBps === null) return null;
  return (
    <Section title={t('reports.grain')}>
      <Card>
        {orders > 0 && <FigureLine {...figure('orders')} />}
        {cancelledOrders > 0 && <FigureLine {...figure('cancelledOrders')} />}
        {yieldBps !== null && expectedYieldBps !== null && (
          <>
            <FigureLine
              {...figure('flourProduced')}
              note={t('order.fromWheat', { wheat: formatKg(wheatGroundGrams) })}
            />
            <FigureLine
              label={t('reports.yield')}
              value={formatPercent(yieldBps)}
              tone={isUnusual ? 'accent' : 'text'}
              note={t(isUnusual ? 'reports.yieldFar' : 'reports.yieldExpected', {
                expected: formatPercent(expectedYieldBps),
              })}
            />
          </>
        )}
      </Card>
    </Section>
  );
}
