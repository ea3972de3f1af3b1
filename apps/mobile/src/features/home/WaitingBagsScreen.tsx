import { listOrders, type OrderLine, type OrderPlace } from '@mill/core';
import { t } from 'i18next';
import { useState } from 'react';
import { SearchBox } from '../../components/Input';
import { Notice } from '../../components/Notice';
import { queryKeys } from '../../data/queryKeys';
import { usePages } from '../../data/usePages';
import { OrderRow } from '../../shared/orders/OrderRow';
import { PagedList } from '../../shared/PagedList';

const bagRow = (order: OrderLine) => <OrderRow order={order} givesFlour />;

/** Every bag at the mill, oldest first, for when Home cannot show them all. */
export function WaitingBagsScreen() {
  const [search, setSearch] = useState('');
  const pages = usePages([
    queryKeys.waitingBags(search),
    (books, after?: OrderPlace) => listOrders(books, { status: 'open', isOldestFirst: true, search }, after),
  ]);
  return (
    <PagedList
      pages={pages}
      row={bagRow}
      header={<SearchBox label={t('orders.search')} value={search} onChangeText={setSearch} />}
      empty={<Notice icon="sack-outline" title={t('home.noBagFound')} body={search && t('home.tryOtherWords')} />}
    />
  );
}
