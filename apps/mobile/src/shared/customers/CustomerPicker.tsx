import { listRecentCustomers, readCustomer, type CustomerLine } from '@mill/core';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SearchBox } from '../../components/Input';
import { Notice } from '../../components/Notice';
import { Text } from '../../components/Text';
import { useBooks } from '../../data/books';
import { usePages } from '../../data/queries';
import { queryKeys } from '../../data/queryKeys';
import { useNavigator } from '../../navigation/routes';
import { PagedList } from '../PagedList';
import { useNewId } from '../useScreenForm';
import { CustomerRow } from './CustomerRow';

export function CustomerPicker({ onPick }: { onPick(customerId: string): void }) {
  const { t } = useTranslation();
  const books = useBooks();
  const navigator = useNavigator();
  const [search, setSearch] = useState('');
  const pages = usePages(queryKeys.recentCustomers(search), (books, offset?: number) =>
    listRecentCustomers(books, search, offset),
  );

  // A customer who is added from here gets this id, and is picked on the way back.
  const newId = useNewId();
  useFocusEffect(
    useCallback(() => {
      readCustomer(books, newId).then(
        () => onPick(newId),
        () => undefined,
      );
    }, [books, newId, onPick]),
  );

  const row = useCallback(
    (customer: CustomerLine) => <CustomerRow customer={customer} onPress={() => onPick(customer.id)} />,
    [onPick],
  );

  return (
    <PagedList
      pages={pages}
      row={row}
      header={
        <>
          <Text role="heading" variant="section">
            {t('customers.pick')}
          </Text>
          <SearchBox label={t('customers.search')} value={search} onChangeText={setSearch} autoFocus />
        </>
      }
      empty={
        <Notice
          icon="account-search-outline"
          title={t(search ? 'customers.noMatch' : 'customers.noneTitle')}
          body={t('customers.addHere')}
        />
      }
      add={{
        label: t('customers.add'),
        onPress: () => navigator.navigate('CustomerForm', { newId, name: search.trim() }),
      }}
    />
  );
}
