import { isWalkIn, listLedger, type LedgerLine } from '@mill/core';
import { t } from 'i18next';
import { Loaded } from '../../components/Loaded';
import { Notice } from '../../components/Notice';
import { useCustomer } from '../../data/queries';
import { queryKeys } from '../../data/queryKeys';
import { usePages } from '../../data/usePages';
import { useRead } from '../../data/useRead';
import type { ScreenProps } from '../../navigation/routes';
import { useScreenTitle } from '../../navigation/screenTitle';
import { LedgerRow } from '../../shared/entries/EntryRow';
import { PagedList } from '../../shared/PagedList';
import { CustomerHead, openOrdersQuery } from './CustomerHead';
import { WalkInJobs } from './WalkInJobs';

const ledgerRow = (line: LedgerLine) => <LedgerRow line={line} />;

function Ledger({ namedId }: { namedId: string }) {
  const account = useCustomer(namedId);
  // A merged customer's entries are in the survivor's ledger.
  const id = account.data?.id ?? namedId;
  const ledger = usePages([
    queryKeys.ledger(id),
    (books, after: Parameters<typeof listLedger>[2]) => listLedger(books, id, after),
  ]);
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
