import { formatMoney, METHODS, type Summary } from '@mill/core';
import { useTranslation } from 'react-i18next';
import { Card, Section } from '../../../components/Card';
import { FigureLine } from '../../../components/FigureLine';
import { useFigure } from '../useFigure';

export function Cash({ summary }: { summary: Summary }) {
  const { t } = useTranslation();
  const figure = useFigure(summary);
  const { byMethod, takers } = summary;
  const inCash = (name: 'taken' | 'refunds' | 'expenses' | 'net') =>
    figure(name, { method: 'cash', label: t(`reports.cash.${name}`) });
  const apart = METHODS.filter((method) => method !== 'cash').flatMap((method) =>
    (['taken', 'refunds', 'expenses'] as const)
      .filter((name) => byMethod[method][`${name}Paise`] > 0)
      .map((name) => figure(name, { method, label: t(`reports.${method}.${name}`) })),
  );
  if (!summary.takenPaise && !summary.refundsPaise && !summary.expensesPaise) return null;
  return (
    <>
      <Section title={t('reports.cash.title')}>
        <Card>
          <FigureLine {...inCash('taken')} />
          {byMethod.cash.refundsPaise > 0 && <FigureLine sign="−" {...inCash('refunds')} />}
          {byMethod.cash.expensesPaise > 0 && <FigureLine sign="−" {...inCash('expenses')} />}
          <FigureLine sign="=" {...inCash('net')} tone={byMethod.cash.netPaise < 0 ? 'accent' : 'primary'} />
        </Card>
        {apart.length > 0 && (
          <Card>
            {apart.map((line) => (
              <FigureLine key={line.label} {...line} />
            ))}
          </Card>
        )}
      </Section>
      {takers.length > 0 && (
        <Section title={t('reports.takers')}>
          <Card>
            {takers.map(({ memberId, name, cashPaise }) => (
              <FigureLine
                key={memberId}
                {...figure('taken', { createdBy: memberId, label: name ?? t('members.unknown') })}
                note={t('home.inCash', { amount: formatMoney(cashPaise) })}
              />
            ))}
          </Card>
        </Section>
      )}
    </>
  );
}
