import { ALL_TIME, listOrders, rangeOfDays, type OrderLine, type OrderPlace } from '@mill/core';
import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { t } from 'i18next';
import { useState } from 'react';
import { Notice } from '../../components/Notice';
import { queryKeys } from '../../data/queryKeys';
import { usePages } from '../../data/usePages';
import { useNavigator, type TabRoutes } from '../../navigation/routes';
import { OrderRow } from '../../shared/orders/OrderRow';
import { PagedList } from '../../shared/PagedList';
import { OrderFilters, type Filters } from './OrderFilters';

const orderRow = (order: OrderLine) => <OrderRow order={order} />;

function OrderList({ firstStatus }: { firstStatus: Filters['status'] }) {
  const navigator = useNavigator();
  const [filters, setFilters] = useState<Filters>({ status: firstStatus, search: '', days: {} });
  const { status, search, days } = filters;
  const pages = usePages([
    queryKeys.orders(status, search, days),
    (books, after?: OrderPlace) => {
      const from = days.first ? rangeOfDays(days.first, days.first).from : ALL_TIME.from;
      const until = days.last ? rangeOfDays(days.last, days.last).until : ALL_TIME.until;
      return listOrders(books, { status, search, range: { from, until } }, after);
    },
  ]);
  const isFiltered = !!(status ?? days.first ?? days.last ?? search);
  return (
    <PagedList
      pages={pages}
      row={orderRow}
      header={<OrderFilters {...filters} onChange={(changes) => setFilters((now) => ({ ...now, ...changes }))} />}
      empty={
        <Notice
          icon="sack-outline"
          title={t(isFiltered ? 'orders.noMatch' : 'orders.none')}
          body={t(isFiltered ? 'common.tryOtherSearch' : 'orders.noneBody')}
        />
      }
      add={{ label: t('titles.IntakeForm'), onPress: () => navigator.navigate('IntakeForm', {}) }}
    />
  );
}

/** Each link from Home starts the list afresh, so that no old search or date hides what its figure counted. */
export function OrdersScreen({ route: { params } }: BottomTabScreenProps<TabRoutes, 'Orders'>) {
  const [link, setLink] = useState({ params, count: 0 });
  if (params && params !== link.params) setLink({ params, count: link.count + 1 });
  return <OrderList key={link.count} firstStatus={link.params?.status} />;
}
