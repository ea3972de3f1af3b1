import { isWalkIn, listLedger, type Books, type LedgerLine, type LedgerPlace } from '@mill/core';
import { t } from 'i18next';
import { Loaded } from '../../components/Loaded';
import { Notice } from '../../components/Notice';
import { customerQuery, useCustomer } from '../../data/queries';
import { queryKeys } from '../../data/queryKeys';
import { readListAhead, usePages, type PagedQuery } from '../../data/usePages';
import { readAhead, useRead } from '../../data/useRead';
import type { Routes, ScreenProps } from '../../navigation/routes';
import { useScreenTitle } from '../../navigation/screenTitle';
import { LedgerRow } from '../../shared/entries/EntryRow';
import { PagedList } from '../../shared/PagedList';
import { CustomerHead, openOrdersQuery } from './CustomerHead';
import { WalkInJobs } from './WalkInJobs';

const ledgerRow = (line: LedgerLine) => <LedgerRow line={line} />;

const ledgerQuery = (id: string): PagedQuery<LedgerLine, LedgerPlace> => [
  queryKeys.ledger(id),
  (books, after) => listLedger(books, id, after),
];

export async function readLedgerAhead(books: Books, { id }: Routes['Customer']) {
  if (isWalkIn(id)) return;
  // The customer comes last, because the screen is drawn as soon as it has them.
  await Promise.all([readListAhead(books, ledgerQuery(id)), readAhead(books, openOrdersQuery(id), customerQuery(id))]);
}

function Ledger({ namedId }: { namedId: string }) {
  const account = useCustomer(namedId);
  // A merged customer's entries are in the survivor's ledger.
  const id = account.data?.id ?? namedId;
  const ledger = usePages(ledgerQuery(id));
  // Asked for now, and not when the head is drawn, or its answer would push the ledger down.
  useRead(openOrdersQuery(id));
  useScreenTitle(account.data?.name);
  return (
    <Loaded query={account}>
      {(customer) => (
        <PagedList
          pages={ledger}
          row={ledgerRow}
          header={<CustomerHead customer={customer} />}
          empty={
            <Notice icon="book-open-variant" title={t('customers.emptyLedger')} body={t('customers.emptyLedgerBody')} />
          }
        />
      )}
    </Loaded>
  );
}

export function CustomerScreen({ route: { params } }: ScreenProps<'Customer'>) {
  return isWalkIn(params.id) ? <WalkInJobs /> : <Ledger namedId={params.id} />;
}
