import {
  listCustomers,
  listMembers,
  occasionIn,
  readBackupStanding,
  readCustomer,
  readMillSettings,
  readRow,
  whyNot,
  type Books,
  type CustomerFilter,
  type Deed,
  type Page,
  type Subject,
  type TableName,
} from '@mill/core';
import { useIsFocused, useNavigation } from '@react-navigation/native';
import { keepPreviousData, useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { useEffect, useId, useState } from 'react';
import { useBooks } from './books';
import { queryKeys, type NamedKey } from './queryKeys';
import { useIsNotSaving } from './savingScreen';
import { useToday } from './today';

/**
 * After a write, a tab asks again only when it is in view. The few screens on the stack ask at once, so the one
 * under a form is ready when the form closes. A tab that is drawn ahead asks until it has its first answer.
 */
function useWatching() {
  const isTab = useNavigation().getState()?.type === 'tab';
  const isInUse = useIsFocused() || !isTab;
  const [isReadingAhead, setIsReadingAhead] = useState(!isInUse);
  function noteAnswer(isPending: boolean) {
    if (isReadingAhead && !isPending) setIsReadingAhead(false);
  }
  return { isWatching: isInUse || isReadingAhead, noteAnswer };
}

export function useRead<Data>(queryKey: NamedKey, read: (books: Books) => Promise<Data>, { keepsLast = false } = {}) {
  const books = useBooks();
  const { isWatching, noteAnswer } = useWatching();
  const query = useQuery({
    queryKey,
    queryFn: () => read(books),
    subscribed: isWatching,
    enabled: useIsNotSaving(),
    placeholderData: keepsLast ? keepPreviousData : undefined,
  });
  noteAnswer(query.isPending);
  return query;
}

/** For a form's starting values, which must never come from an earlier visit's cache. */
export function useFreshRead<Data>(read: (books: Books) => Promise<Data>) {
  const books = useBooks();
  return useQuery({
    queryKey: queryKeys.fresh(useId()),
    queryFn: () => read(books),
    enabled: useIsNotSaving(),
    gcTime: 0,
  });
}

/** The row that a form corrects, or null when the form makes a new one. */
export const useRowToCorrect = <Table extends TableName>(table: Table, id: string | undefined) =>
  useFreshRead(async (books) => (id ? readRow(books, table, id) : null));

export interface Pages<Item> {
  data: Item[] | undefined;
  error: unknown;
  refetch(): unknown;
  loadMore(): void;
}

export function usePages<Item, Place>(
  queryKey: NamedKey,
  readPage: (books: Books, after?: Place) => Promise<Page<Item, Place>>,
): Pages<Item> {
  const books = useBooks();
  const { isWatching, noteAnswer } = useWatching();
  const { data, error, refetch, hasNextPage, isPending, isFetching, fetchNextPage } = useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam }) => readPage(books, pageParam as Place | undefined),
    initialPageParam: undefined as Place | undefined,
    getNextPageParam: (page) => page.next,
    subscribed: isWatching,
    enabled: useIsNotSaving(),
    placeholderData: keepPreviousData,
  });
  noteAnswer(isPending);
  const items = data?.pages.flatMap((page) => page.items);

  // The list says only once that its end is near. If a refresh is running then, the wish waits for it.
  const [wantedAfter, setWantedAfter] = useState<Item[]>();
  const isWanted = !!items && wantedAfter === items && hasNextPage && !isFetching && !error;
  useEffect(() => {
    if (isWanted) void fetchNextPage();
  }, [isWanted, fetchNextPage]);
  return { data: items, error, refetch, loadMore: () => setWantedAfter(items) };
}

export const useMill = () => useRead(queryKeys.mill(), readMillSettings);

export const useCustomer = (id: string) => useRead(queryKeys.customer(id), (books) => readCustomer(books, id));

export const useCustomerPages = (search: string, filter: CustomerFilter) =>
  usePages(queryKeys.customers(search, filter), (books, offset?: number) =>
    listCustomers(books, { search, filter }, offset),
  );

export const useBackupStanding = () => useRead(queryKeys.backupStanding(), readBackupStanding);

export const useMembers = () => useRead(queryKeys.members(), listMembers);

/** Why a deed cannot be done to this row now, if there is a reason. The command asks the same rule. */
export function useWhyNot(subject: Subject) {
  // The React Compiler cannot see the clock, and would keep yesterday's answers. Midnight closes what was open today.
  'use no memo';
  useToday();
  const books = useBooks();
  return (deed: Deed) => whyNot(occasionIn(books), deed, subject);
}
