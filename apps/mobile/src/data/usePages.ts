import type { Books, Page } from '@mill/core';
import { infiniteQueryOptions, keepPreviousData, useInfiniteQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useBooks } from './books';
import { queryClient } from './queryClient';
import type { NamedKey } from './queryKeys';
import { useShouldRead } from './useShouldRead';

export interface Pages<Item> {
  data: Item[] | undefined;
  error: unknown;
  refetch(): unknown;
  loadMore(): void;
}

export type PagedQuery<Item, Place> = [
  queryKey: NamedKey,
  readPage: (books: Books, after?: Place) => Promise<Page<Item, Place>>,
];

const optionsOf = <Item, Place>(books: Books, [queryKey, readPage]: PagedQuery<Item, Place>) =>
  infiniteQueryOptions({
    queryKey: queryKey as unknown[],
    queryFn: ({ pageParam }) => readPage(books, pageParam as Place | undefined),
    initialPageParam: undefined as Place | undefined,
    getNextPageParam: (page) => page.next,
  });

/** As `readAhead`, for a list. */
export const readListAhead = <Item, Place>(books: Books, query: PagedQuery<Item, Place>) =>
  queryClient.prefetchInfiniteQuery(optionsOf(books, query));

export function usePages<Item, Place>(query: PagedQuery<Item, Place>): Pages<Item> {
  const books = useBooks();
  const { data, dataUpdatedAt, error, refetch, hasNextPage, isFetching, fetchNextPage } = useInfiniteQuery({
    ...optionsOf(books, query),
    enabled: useShouldRead(),
    placeholderData: keepPreviousData,
  });
  const items = data?.pages.flatMap((page) => page.items);

  // The list says only once that its end is near. The wish outlasts a refresh, which cancels the fetch of a page.
  const [wantedAfter, setWantedAfter] = useState<Item[]>();
  const isWanted = !!items && wantedAfter === items && hasNextPage && !isFetching && !error;
  useEffect(() => {
    if (isWanted) void fetchNextPage();
  }, [isWanted, dataUpdatedAt, fetchNextPage]);
  return { data: items, error, refetch, loadMore: () => setWantedAfter(items) };
}
