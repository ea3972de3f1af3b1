import { listOrders, WALK_IN_ID, type OrderLine } from '@mill/core';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { Notice } from '../../components/Notice';
import { usePages } from '../../data/queries';
import { queryKeys } from '../../data/queryKeys';
import { OrderRow } from '../../shared/orders/OrderRow';
import { PagedList } from '../../shared/PagedList';

const jobRow = (order: OrderLine) => <OrderRow order={order} isCustomerKnown />;

/** Each job is another stranger's, so there is no balance and no ledger. */
export function WalkInJobs() {
  const { t } = useTranslation();
  const jobs = usePages(queryKeys.walkInJobs(), (books, after: Parameters<typeof listOrders>[2]) =>
    listOrders(books, { customerId: WALK_IN_ID }, after),
  );
  return (
    <PagedList
      pages={jobs}
      row={jobRow}
      header={<Banner tint="muted" icon="walk" text={t('customers.walkInBody')} />}
      empty={<Notice icon="barley" title={t('customers.emptyLedger')} />}
    />
  );
}
