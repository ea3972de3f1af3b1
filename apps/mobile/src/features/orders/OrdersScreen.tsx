import {
  ALL_TIME,
  listOrders,
  ORDER_STATUSES,
  rangeOfDays,
  type Day,
  type OrderFilter,
  type OrderLine,
} from '@mill/core';
import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { Chips } from '../../components/Choices';
import { SearchBox } from '../../components/Input';
import { Notice } from '../../components/Notice';
import { usePages } from '../../data/queries';
import { queryKeys } from '../../data/queryKeys';
import { layout } from '../../design/layout';
import { formatDate } from '../../i18n/dates';
import { useNavigator, type TabRoutes } from '../../navigation/routes';
import { DayButton } from '../../shared/days/dayFields';
import { OrderRow } from '../../shared/orders/OrderRow';
import { PagedList } from '../../shared/PagedList';

interface Days {
  first?: Day;
  last?: Day;
}

function DaysFilter({ days: { first, last }, onChange }: { days: Days; onChange(days: Days): void }) {
  const { t } = useTranslation();
  // Picking an end beyond the other moves that one too, so the range is never backwards.
  return (
    <View style={layout.wrap}>
      <DayButton
        label={t('orders.from')}
        day={first}
        text={first ? formatDate(first) : t('orders.from')}
        onPick={(day) => onChange({ first: day, last: last && last < day ? day : last })}
      />
      <DayButton
        label={t('orders.to')}
        day={last}
        text={last ? formatDate(last) : t('orders.to')}
        onPick={(day) => onChange({ first: first && first > day ? day : first, last: day })}
      />
      {!!(first ?? last) && (
        <Button kind="plain" icon="close" label={t('orders.anyDate')} onPress={() => onChange({})} />
      )}
    </View>
  );
}

const orderRow = (order: OrderLine) => <OrderRow order={order} />;

export function OrdersScreen({ route, navigation }: BottomTabScreenProps<TabRoutes, 'Orders'>) {
  const { t } = useTranslation();
  const navigator = useNavigator();
  const status = route.params?.status;
  const [search, setSearch] = useState('');
  const [days, setDays] = useState<Days>({});
  const pages = usePages(queryKeys.orders(status, search, days), (books, after: Parameters<typeof listOrders>[2]) => {
    const from = days.first ? rangeOfDays(days.first, days.first).from : ALL_TIME.from;
    const until = days.last ? rangeOfDays(days.last, days.last).until : ALL_TIME.until;
    return listOrders(books, { status, search, range: { from, until } }, after);
  });
  const statuses: OrderFilter['status'][] = [undefined, 'open', ...ORDER_STATUSES];
  const isFiltered = !!(status ?? days.first ?? days.last ?? search);
  return (
    <PagedList
      pages={pages}
      row={orderRow}
      header={
        <View style={layout.stack}>
          <SearchBox label={t('orders.search')} value={search} onChangeText={setSearch} />
          <Chips
            label={t('common.show')}
            value={status}
            onChange={(chosen) => navigation.setParams({ status: chosen })}
            options={statuses.map((value) => ({ value, label: t(`statuses.${value ?? 'all'}`) }))}
          />
          <DaysFilter days={days} onChange={setDays} />
        </View>
      }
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
