import {
  DEBT_AGES,
  DEBTOR_ORDERS,
  formatCount,
  formatMoney,
  listDebtors,
  readAgeing,
  type Ageing,
  type Books,
  type Day,
  type DebtAge,
  type Debtor,
  type DebtorFilter,
  type DebtorOrder,
} from '@mill/core';
import { t } from 'i18next';
import { useState, type ReactNode } from 'react';
import { Card, Rule } from '../../components/Card';
import { Toggle } from '../../components/Choices';
import { Loaded } from '../../components/Loaded';
import { Notice } from '../../components/Notice';
import { Stat, StatRow } from '../../components/Stat';
import { queryKeys } from '../../data/queryKeys';
import { todayIn, useToday } from '../../data/today';
import { readListAhead, usePages, type PagedQuery } from '../../data/usePages';
import { query, readAhead, useRead } from '../../data/useRead';
import { useNavigator, type ScreenProps } from '../../navigation/routes';
import { PagedList } from '../../shared/PagedList';
import { DebtorRow } from './DebtorRow';

const debtorRow = (debtor: Debtor) => <DebtorRow debtor={debtor} />;

const FIRST_ORDER: DebtorOrder = 'largest';

const ageingQuery = (today: Day) => query(queryKeys.ageing(today), (books) => readAgeing(books, today));

const debtorsQuery = (today: Day, filter: DebtorFilter): PagedQuery<Debtor, number> => [
  queryKeys.debtors(today, filter),
  (books, offset) => listDebtors(books, today, filter, offset),
];

/** The totals come last, because the screen is drawn as soon as it has them. */
export function readDebtsAhead(books: Books) {
  const today = todayIn(books);
  return Promise.all([
    readListAhead(books, debtorsQuery(today, { order: FIRST_ORDER })),
    readAhead(books, ageingQuery(today)),
  ]);
}

function DebtorList({ age, totals }: { age?: DebtAge; totals(ageing: Ageing): ReactNode }) {
  const today = useToday();
  const [order, setOrder] = useState(FIRST_ORDER);
  const ageing = useRead(ageingQuery(today), { keepsLast: true });
  const pages = usePages(debtorsQuery(today, { order, age }));
  return (
    <Loaded query={ageing}>
      {(figures) => (
        <PagedList
          pages={pages}
          row={debtorRow}
          header={
            pages.data?.length !== 0 && (
              <>
                <Card>{totals(figures)}</Card>
                <Toggle<DebtorOrder>
                  label={t('collect.sort')}
                  value={order}
                  onChange={setOrder}
                  options={DEBTOR_ORDERS.map((value) => ({ value, label: t(`collect.orders.${value}`) }))}
                />
              </>
            )
          }
          empty={<Notice icon="check" title={t(age ? 'collect.nobodyOfAge' : 'collect.nobody')} />}
        />
      )}
    </Loaded>
  );
}

function Totals({ debtors, owedPaise, paiseByAge }: Ageing) {
  const navigator = useNavigator();
  return (
    <>
      <StatRow>
        <Stat
          isLarge
          tone="accent"
          label={t('collect.owed', { count: debtors, customers: formatCount(debtors) })}
          value={formatMoney(owedPaise)}
        />
      </StatRow>
      <Rule />
      <StatRow>
        {DEBT_AGES.map((age) => (
          <Stat
            key={age}
            label={t(`collect.ages.${age}`)}
            value={formatMoney(paiseByAge[age])}
            tone={paiseByAge[age] ? 'text' : 'muted'}
            onPress={() => navigator.navigate('DebtsOfAge', { age })}
          />
        ))}
      </StatRow>
    </>
  );
}

export const ToCollectScreen = () => <DebtorList totals={(ageing) => <Totals {...ageing} />} />;

/** The customers behind one age's total, each with their part of it. */
export function DebtsOfAgeScreen({ route: { params } }: ScreenProps<'DebtsOfAge'>) {
  return (
    <DebtorList
      age={params.age}
      totals={({ paiseByAge }) => (
        <StatRow>
          <Stat
            isLarge
            tone="accent"
            label={t('collect.owedOfAge')}
            value={formatMoney(paiseByAge[params.age])}
            note={t('collect.oldestFirst')}
          />
        </StatRow>
      )}
    />
  );
}
