import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SearchBox } from '../../components/Input';
import { Notice } from '../../components/Notice';
import { useCustomerPages } from '../../data/queries';
import { customerRow } from '../../shared/customers/CustomerRow';
import { PagedList } from '../../shared/PagedList';

export function PutAwayCustomersScreen() {
  const { t } = useTranslation();
  const [search, setSearch] = useState('');
  return (
    <PagedList
      pages={useCustomerPages(search, 'putAway')}
      row={customerRow}
      header={<SearchBox label={t('customers.search')} value={search} onChangeText={setSearch} />}
      empty={<Notice icon="archive-outline" title={t('customers.noMatch')} />}
    />
  );
}
