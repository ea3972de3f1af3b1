import type { Summary } from '@mill/core';
import { useTranslation } from 'react-i18next';
import { Card, Rule } from '../../../components/Card';
import { Stat, StatRow } from '../../../components/Stat';
import { useFigure } from '../useFigure';

/** The six totals that answer "how did we do?". */
export function Headline({ summary }: { summary: Summary }) {
  const { t } = useTranslation();
  const figure = useFigure(summary);
  const isShort = summary.netPaise < 0;
  return (
    <Card role="region" aria-label={t('reports.totals')}>
      <StatRow>
        <Stat
          {...figure('net')}
          isLarge
          tone={isShort ? 'accent' : 'primary'}
          note={t(isShort ? 'reports.netShort' : 'reports.netNote')}
        />
        <Stat {...figure('charges')} />
      </StatRow>
      <Rule />
      <StatRow>
        <Stat {...figure('payments')} tone="primary" />
        <Stat {...figure('expenses')} tone="accent" />
      </StatRow>
      <Rule />
      <StatRow>
        <Stat {...figure('wheat')} />
        <Stat {...figure('flourOut')} />
      </StatRow>
    </Card>
  );
}
