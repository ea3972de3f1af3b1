import type { Summary } from '@mill/core';
import { useTranslation } from 'react-i18next';
import { Card, Section } from '../../../components/Card';
import { FigureLine } from '../../../components/FigureLine';
import { comparisonTitle, describeChange } from '../comparisonWords';

export function ComparisonStrip({ summary: { comparison, period } }: { summary: Summary }) {
  const { t } = useTranslation();
  if (!comparison) return null;
  const line = (name: 'payments' | 'expenses' | 'net', paise: number, goodSign: number) => (
    <FigureLine
      label={t(`figures.${name}`)}
      value={describeChange(paise)}
      tone={paise ? (paise * goodSign > 0 ? 'primary' : 'accent') : 'muted'}
    />
  );
  return (
    <Section title={comparisonTitle(comparison, period.unit)}>
      <Card>
        {line('payments', comparison.paymentsChangePaise, 1)}
        {line('expenses', comparison.expensesChangePaise, -1)}
        {line('net', comparison.netChangePaise, 1)}
      </Card>
    </Section>
  );
}
