import { ALL_TIME, listOrders, rangeOfDays, type OrderLine, type OrderPlace } from '@mill/core';
import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { t } from 'i18next';
import { useState } from 'react';
import { Notice } from '../../components/Notice';
import { useBooks } from '../../data/books';
import { queryKeys } from '../../data/queryKeys';
import { readListAhead, usePages, type PagedQuery } from '../../data/usePages';
import { useLinkTo } from '../../navigation/links';
import type { TabRoutes } from '../../navigation/routes';
import { OrderRow } from '../../shared/orders/OrderRow';
import { PagedList } from '../../shared/PagedList';
import { OrderFilters, type Filters } from './OrderFilters';

const orderRow = (order: OrderLine) => <OrderRow order={order} />;

const ordersQuery = ({ status, search, days }: Filters): PagedQuery<OrderLine, OrderPlace> => [
  queryKeys.orders(status, search, days),
  (books, after) => {
    const from = days.first ? rangeOfDays(days.first, days.first).from : ALL_TIME.from;
    const until = days.last ? rangeOfDays(days.last, days.last).until : ALL_TIME.until;
    return listOrders(books, { status, search, range: { from, until } }, after);
  },
];

function OrderList({ firstStatus }: { firstStatus: Filters['status'] }) {
  const books = useBooks();
  const linkTo = useLinkTo();
  const [filters, setFilters] = useState<Filters>({ status: firstStatus, search: '', days: {} });
  const { status, search, days } = filters;
  const pages = usePages(ordersQuery(filters));
  const isFiltered = !!(status ?? days.first ?? days.last ?? search);
  return (
    <PagedList
      pages={pages}
      row={orderRow}
      header={
        <OrderFilters
          {...filters}
          onChange={(changes) => setFilters((now) => ({ ...now, ...changes }))}
          onPressInStatus={(pressed) => readListAhead(books, ordersQuery({ ...filters, status: pressed }))}
        />
      }
      empty={
        <Notice
          icon="sack-outline"
          title={t(isFiltered ? 'orders.noMatch' : 'orders.none')}
          body={t(isFiltered ? 'common.tryOtherSearch' : 'orders.noneBody')}
        />
      }
      add={{ label: t('titles.IntakeForm'), ...linkTo('IntakeForm', {}) }}
    />
  );
}

/** Each link from Home starts the list afresh, so that no old search or date hides what its figure counted. */
export function OrdersScreen({ route: { params } }: BottomTabScreenProps<TabRoutes, 'Orders'>) {
  const [link, setLink] = useState({ params, count: 0 });
  if (params && params !== link.params) setLink({ params, count: link.count + 1 });
  return <OrderList key={link.count} firstStatus={link.params?.status} />;
}
