import { formatKg, formatPercent, isYieldUnusual, type Mill, type Summary } from '@mill/core';
import { useTranslation } from 'react-i18next';
import { Card, Section } from '../../../components/Card';
import { FigureLine } from '../../../components/FigureLine';
import { useFigure } from '../useFigure';

export function Grain({ summary, mill }: { summary: Summary; mill: Mill }) {
  const { t } = useTranslation();
  const figure = useFigure(summary);
  const { jobs, cancelledJobs, yieldBps, flourProducedGrams, wheatGroundGrams } = summary;
  const isUnusual = isYieldUnusual(flourProducedGrams, wheatGroundGrams, mill.expectedYieldBps);
  if (!jobs && !cancelledJobs && yieldBps === null) return null;
  return (
    <Section title={t('reports.grain')}>
      <Card>
        {jobs > 0 && <FigureLine {...figure('jobs')} />}
        {cancelledJobs > 0 && <FigureLine {...figure('cancelledJobs')} />}
        {yieldBps !== null && (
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
                expected: formatPercent(mill.expectedYieldBps),
              })}
            />
          </>
        )}
      </Card>
    </Section>
  );
}
