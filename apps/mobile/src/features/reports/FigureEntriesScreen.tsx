import { listEntries, rangeOf, readTakings, type Entry, type EntryPlace } from '@mill/core';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/Notice';
import { entriesBehind, textOf } from '../../data/figures';
import { usePages, useRead } from '../../data/queries';
import { queryKeys } from '../../data/queryKeys';
import { formatPeriod } from '../../i18n/dates';
import type { ScreenProps } from '../../navigation/routes';
import { EntryRow } from '../../shared/entries/EntryRow';
import { PagedList } from '../../shared/PagedList';
import { ListTotal } from './ListTotal';

/** The entries behind one figure, under that figure as it stands now. */
export function FigureEntriesScreen({ route: { params } }: ScreenProps<'FigureEntries'>) {
  const { t } = useTranslation();
  const { period, figure } = params;
  const { name } = figure;
  const takings = useRead(queryKeys.takings(period), (books) => readTakings(books, period)).data;
  const pages = usePages(queryKeys.entries(period, figure), (books, after?: EntryPlace) =>
    listEntries(books, { ...entriesBehind(figure), range: rangeOf(period) }, after),
  );
  const showsDate = period.unit === 'month';
  const row = useCallback((entry: Entry) => <EntryRow entry={entry} showsDate={showsDate} />, [showsDate]);
  return (
    <PagedList
      pages={pages}
      row={row}
      header={
        <ListTotal
          label={formatPeriod(period)}
          value={name === 'everything' ? undefined : takings && textOf(takings, { ...figure, name })}
        />
      }
      empty={<Notice icon="book-open-variant" title={t('reports.nothingBehind')} />}
    />
  );
}
