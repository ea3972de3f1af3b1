import type { Day } from '@mill/core';
import { t } from 'i18next';
import { useDeferredValue } from 'react';
import { Banner } from '../../components/Banner';
import { attempt } from '../../components/questions';
import { apartFromCash } from '../../data/figures';
import { shareText } from '../../native/shareText';
import { useSyncStatus } from '../../session/syncRunner';
import { describeLag } from '../../shared/sync/syncWords';
import { Comparisons } from './blocks/Comparisons';
import { Days } from './blocks/Days';
import { Dues } from './blocks/Dues';
import { Expenses } from './blocks/Expenses';
import { Grain } from './blocks/Grain';
import { Headline } from './blocks/Headline';
import { Payments } from './blocks/Payments';
import { Records } from './blocks/Records';
import { ChangesCard } from './drawer/ChangesCard';
import { DrawerCard } from './drawer/DrawerCard';
import { describeSoFar } from './periodWords';
import { summaryText } from './summaryText';
import type { ReportData } from './useReport';

interface ReportProps extends ReportData {
  today: Day;
  onOpenDay(day: Day): void;
  onOpenFor(screen: 'ExpenseForm' | 'Accountant'): void;
}

export function Report({ summary, mill, today, onOpenDay, onOpenFor }: ReportProps) {
  const { period } = summary;
  const { unit } = period;
  // Day and Month each open at the top. Their first screenful is drawn first, and what lies under it a moment later.
  const showsDetail = useDeferredValue<string>(unit, '') === unit;
  const share = () =>
    attempt(() => {
      const heading = [mill.name, describeSoFar(period, today)];
      return shareText(summaryText(heading, summary, describeLag(useSyncStatus.getState(), today)));
    });
  const hasPayments = summary.takers.length > 0 || apartFromCash(summary).length > 0;
  const payments = { label: t('reports.folds.payments'), content: <Payments summary={summary} /> };
  const drawer = <DrawerCard summary={summary} fold={hasPayments && payments} />;
  return (
    <>
      <Headline summary={summary} onAddExpense={() => onOpenFor('ExpenseForm')} onShare={share} />
      {unit === 'day' && drawer}
      {!summary.hasEntries && <Banner tint="muted" icon="information-outline" text={t(`reports.${unit}.empty`)} />}
      <Comparisons summary={summary} />
      {unit === 'month' && <Days summary={summary} onOpenDay={onOpenDay} />}
      {showsDetail && (
        <>
          {unit === 'month' && drawer}
          <Dues summary={summary} />
          <Expenses summary={summary} />
          <Grain summary={summary} />
          <ChangesCard summary={summary} />
          <Records period={period} onOpenAccountant={() => onOpenFor('Accountant')} />
        </>
      )}
    </>
  );
}
