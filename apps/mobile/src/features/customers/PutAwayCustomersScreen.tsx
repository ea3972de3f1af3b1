import { t } from 'i18next';
import { useState } from 'react';
import { SearchBox } from '../../components/Input';
import { Notice } from '../../components/Notice';
import { usePages } from '../../data/usePages';
import { customerRow } from '../../shared/customers/CustomerRow';
import { PagedList } from '../../shared/PagedList';
import { customersQuery } from './customersQuery';

export function PutAwayCustomersScreen() {
  const [search, setSearch] = useState('');
  return (
    <PagedList
      pages={usePages(customersQuery(search, 'putAway'))}
      row={customerRow}
      header={<SearchBox label={t('customers.search')} value={search} onChangeText={setSearch} />}
      empty={<Notice icon="archive-outline" title={t('customers.noMatch')} />}
    />
  );
}
