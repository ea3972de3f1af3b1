import { listRecentCustomers, WALK_IN_ID, type CustomerLine } from '@mill/core';
import { t } from 'i18next';
import { useState } from 'react';
import { SearchBox } from '../../components/Input';
import { Notice } from '../../components/Notice';
import { Text } from '../../components/Text';
import { queryKeys } from '../../data/queryKeys';
import { usePages, type PagedQuery } from '../../data/usePages';
import { useNavigator } from '../../navigation/routes';
import { PagedList } from '../PagedList';
import { useChosenCustomer } from './chosenCustomer';
import { CustomerCard, CustomerRow } from './CustomerRow';
import { RoughMatchNote } from './RoughMatchNote';

interface CustomerPickerProps {
  onPick(customerId: string): void;
  title?: string;
  withoutWalkIn?: boolean;
  /** Looks for this customer's double: it starts from their name, leaves them out, and adds nobody. */
  otherThan?: Pick<CustomerLine, 'id' | 'name'>;
}

export const choicesQuery = (search: string, leftOutId?: string): PagedQuery<CustomerLine, number> => [
  queryKeys.customerChoices(search, leftOutId),
  (books, offset) => listRecentCustomers(books, search, offset, leftOutId),
];

export function CustomerPicker({ onPick, title, withoutWalkIn, otherThan }: CustomerPickerProps) {
  const navigator = useNavigator();
  const [search, setSearch] = useState(otherThan?.name ?? '');
  const pages = usePages(choicesQuery(search, otherThan?.id));
  const askerId = useChosenCustomer(onPick);
  // Above a name that was found, Walk-in would catch the tap that was meant for it.
  const showsWalkIn = !withoutWalkIn && (!search.trim() || pages.data?.length === 0);

  return (
    <PagedList
      pages={pages}
      row={(customer) => <CustomerRow customer={customer} onPress={() => onPick(customer.id)} />}
      header={
        <>
          <Text role="heading" variant="section">
            {title ?? t('customers.pick')}
          </Text>
          <SearchBox label={t('customers.search')} value={search} onChangeText={setSearch} autoFocus />
          {showsWalkIn && <CustomerCard id={WALK_IN_ID} onPress={() => onPick(WALK_IN_ID)} />}
          <RoughMatchNote found={pages.data} />
        </>
      }
      empty={
        <Notice
          icon="account-search-outline"
          title={t(search || otherThan ? 'customers.noMatch' : 'customers.noneTitle')}
          body={t(otherThan ? 'merge.searchAgain' : 'customers.addHere')}
        />
      }
      add={
        !otherThan && {
          label: t('customers.add'),
          onPress: () => navigator.navigate('CustomerForm', { askerId, search: search.trim() }),
        }
      }
    />
  );
}
