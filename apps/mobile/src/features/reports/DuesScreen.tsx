import { formatMoney, listDues, rangeOf, readDuesTotal } from '@mill/core';
import { t } from 'i18next';
import { Notice } from '../../components/Notice';
import { queryKeys } from '../../data/queryKeys';
import { usePages } from '../../data/usePages';
import { useRead } from '../../data/useRead';
import { formatPeriod } from '../../i18n/dates';
import type { ScreenProps } from '../../navigation/routes';
import { customerRow } from '../../shared/customers/CustomerRow';
import { PagedList } from '../../shared/PagedList';
import { ListTotal } from './ListTotal';

/** The customers behind a dues figure, each with their balance at the period's start or end. */
export function DuesScreen({ route: { params } }: ScreenProps<'Dues'>) {
  const { period, edge, side } = params;
  const instant = rangeOf(period)[edge === 'opening' ? 'from' : 'until'];
  const pages = usePages([
    queryKeys.dues(instant, side),
    (books, offset?: number) => listDues(books, instant, side, offset),
  ]);
  const totalPaise = useRead([queryKeys.duesTotal(instant, side), (books) => readDuesTotal(books, instant, side)]).data;
  return (
    <PagedList
      pages={pages}
      row={customerRow}
      header={
        <ListTotal
          label={t(`reports.dues.at.${edge}`, { period: formatPeriod(period) })}
          value={totalPaise === undefined ? undefined : formatMoney(totalPaise)}
        />
      }
      empty={<Notice icon="check" title={t('reports.dues.none')} />}
    />
  );
}
