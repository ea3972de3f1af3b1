import {
  CATEGORIES,
  ENTRY_KINDS,
  listEntries,
  METHODS,
  rangeOfCut,
  readTakings,
  WALK_IN_ID,
  type Books,
  type Entry,
  type EntryPlace,
  type EntrySearch,
} from '@mill/core';
import { t } from 'i18next';
import { useState } from 'react';
import { SearchBox } from '../../components/Input';
import { Notice } from '../../components/Notice';
import { entriesBehind, leadOf, textOf } from '../../data/figures';
import { queryKeys } from '../../data/queryKeys';
import { readListAhead, usePages, type PagedQuery } from '../../data/usePages';
import { query, readAhead, useRead } from '../../data/useRead';
import { customerNameOf } from '../../i18n/customerName';
import type { Routes, ScreenProps } from '../../navigation/routes';
import { EntryRow } from '../../shared/entries/EntryRow';
import { PagedList } from '../../shared/PagedList';
import { ListTotal } from './ListTotal';
import { describeCut } from './periodWords';

const searchFor = (text: string): EntrySearch => ({
  text,
  labels: Object.fromEntries([
    ...ENTRY_KINDS.map((kind) => [kind, t(`kinds.${kind}`)]),
    ...METHODS.map((method) => [method, t(`methods.${method}`)]),
    ...CATEGORIES.map((category) => [category, t(`categories.${category}`)]),
    [WALK_IN_ID, customerNameOf(WALK_IN_ID, null)],
  ]),
});

type Params = Routes['FigureEntries'];

const takingsQuery = ({ period }: Params) => query(queryKeys.takings(period), (books) => readTakings(books, period));

const entriesQuery = ({ period, figure }: Params, text: string): PagedQuery<Entry, EntryPlace> => [
  queryKeys.entries(period, figure, text),
  (books, after) => {
    const search = text ? searchFor(text) : undefined;
    return listEntries(books, { ...entriesBehind(figure), range: rangeOfCut(period), search }, after);
  },
];

export const readEntriesAhead = (books: Books, params: Params) =>
  Promise.all([readAhead(books, takingsQuery(params)), readListAhead(books, entriesQuery(params, ''))]);

/** The entries behind one figure, under that figure as it stands now. */
export function FigureEntriesScreen({ route: { params } }: ScreenProps<'FigureEntries'>) {
  const { period, figure } = params;
  const { name } = figure;
  const [typed, setTyped] = useState('');
  const text = typed.trim();
  const takings = useRead(takingsQuery(params)).data;
  const pages = usePages(entriesQuery(params, text));
  const showsDate = period.unit === 'month';
  const lead = leadOf(figure);
  const row = (entry: Entry) => <EntryRow {...{ entry, showsDate, lead }} />;
  const total = name === 'everything' ? undefined : takings && textOf(takings, { ...figure, name });
  return (
    <PagedList
      pages={pages}
      row={row}
      header={
        <>
          <SearchBox label={t('reports.search')} value={typed} onChangeText={setTyped} />
          {/* Over the few rows that a search finds, the whole figure would read as their sum. */}
          <ListTotal label={describeCut(period)} value={text ? undefined : total} />
        </>
      }
      empty={
        text ? (
          <Notice icon="magnify" title={t('reports.nothingFound')} body={t('reports.searchHint')} />
        ) : (
          <Notice icon="book-open-variant" title={t('reports.nothingBehind')} />
        )
      }
    />
  );
}
