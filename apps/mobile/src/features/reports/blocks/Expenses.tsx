import { CATEGORIES, formatPercent, shareBpsOf, type Summary } from '@mill/core';
import { useTranslation } from 'react-i18next';
import { Bar } from '../../../components/Bar';
import { Button } from '../../../components/Button';
import { Card, Section } from '../../../components/Card';
import { FigureLine } from '../../../components/FigureLine';
import { useFigure } from '../useFigure';

export function Expenses({ summary, onAdd }: { summary: Summary; onAdd(): void }) {
  const { t } = useTranslation();
  const figure = useFigure(summary);
  const { expensesByCategory: spent } = summary;
  const categories = CATEGORIES.filter((category) => spent[category] > 0).sort((a, b) => spent[b] - spent[a]);
  return (
    <Section title={t('reports.spentOn')}>
      {categories.length > 0 && (
        <Card>
          {categories.map((category) => (
            <FigureLine
              key={category}
              {...figure('expenses', { category, label: t(`categories.${category}`) })}
              note={t('reports.shareOfExpenses', {
                share: formatPercent(shareBpsOf(spent[category], summary.expensesPaise)),
              })}
            >
              <Bar part={spent[category]} whole={summary.expensesPaise} tone="accent" />
            </FigureLine>
          ))}
        </Card>
      )}
      <Button kind="tinted" icon="plus" label={t('titles.ExpenseForm')} onPress={onAdd} />
    </Section>
  );
}
