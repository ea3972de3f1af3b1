import { formatMoney, readCustomerTotals, type CustomerFilter } from '@mill/core';
import { t } from 'i18next';
import { useState } from 'react';
import { Button } from '../../components/Button';
import { Chips } from '../../components/Choices';
import { SearchBox } from '../../components/Input';
import { Notice } from '../../components/Notice';
import { Page } from '../../components/Page';
import { Text } from '../../components/Text';
import { useBooks } from '../../data/books';
import { queryKeys } from '../../data/queryKeys';
import { readListAhead, usePages } from '../../data/usePages';
import { useRead } from '../../data/useRead';
import { useNavigator } from '../../navigation/routes';
import { customerRow } from '../../shared/customers/CustomerRow';
import { RoughMatchNote } from '../../shared/customers/RoughMatchNote';
import { PagedList } from '../../shared/PagedList';
import { customersQuery } from './customersQuery';

const FILTERS = ['all', 'owing', 'openOrders'] as const;

export function CustomersScreen() {
  const books = useBooks();
  const navigator = useNavigator();
  const [search, setSearch] = useState('');
  const [filter, setFilter] = useState<CustomerFilter>('all');
  const pages = usePages(customersQuery(search, filter));
  const totals = useRead([queryKeys.customerTotals(), readCustomerTotals]).data;
  const add = () => navigator.navigate('CustomerForm', {});

  if (totals && !totals.hasAny) {
    return (
      <Page>
        <Notice icon="account-group-outline" title={t('customers.noneTitle')} body={t('customers.noneBody')}>
          <Button icon="plus" label={t('customers.addFirst')} onPress={add} />
        </Notice>
      </Page>
    );
  }
  return (
    <PagedList
      pages={pages}
      row={customerRow}
      header={
        <>
          <SearchBox label={t('customers.search')} value={search} onChangeText={setSearch} />
          <Chips<CustomerFilter>
            label={t('common.show')}
            value={filter}
            onChange={setFilter}
            onPressIn={(pressed) => readListAhead(books, customersQuery(search, pressed))}
            options={FILTERS.map((value) => ({ value, label: t(`customers.filters.${value}`) }))}
          />
          {filter === 'owing' && totals && (
            <Text variant="strong">{t('customers.owedInAll', { amount: formatMoney(totals.owedPaise) })}</Text>
          )}
          <RoughMatchNote found={pages.data} />
        </>
      }
      empty={<Notice icon="account-search-outline" title={t('customers.noMatch')} body={t('common.tryOtherSearch')} />}
      footer={
        !!totals?.hasPutAway && (
          <Button
            kind="plain"
            icon="archive-outline"
            label={t('titles.PutAwayCustomers')}
            onPress={() => navigator.navigate('PutAwayCustomers')}
          />
        )
      }
      // Until the totals come, this may yet turn into the page above, and a tap on the button would be lost.
      add={!!totals && { label: t('customers.add'), onPress: add }}
    />
  );
}
