import { CATEGORIES, formatShare, type Summary } from '@mill/core';
import { t } from 'i18next';
import { Bar } from '../../../components/Bar';
import { Panel } from '../../../components/Panel';
import { StatGrid } from '../../../components/StatGrid';
import { useFigure } from '../useFigure';

export function Expenses({ summary }: { summary: Summary }) {
  const figure = useFigure(summary);
  const { expensesByCategory: spent, expensesPaise } = summary;
  const categories = CATEGORIES.filter((category) => spent[category] > 0).sort((a, b) => spent[b] - spent[a]);
  if (!categories.length) return null;
  const stats = categories.map((category) => ({
    ...figure('expenses', { category, label: t(`categories.${category}`) }),
    share: formatShare(spent[category], expensesPaise),
    children: <Bar part={spent[category]} whole={expensesPaise} tone="accent" />,
  }));
  return (
    <Panel title={t('reports.spentOn')}>
      <StatGrid variant="strong" stats={stats} />
    </Panel>
  );
}
