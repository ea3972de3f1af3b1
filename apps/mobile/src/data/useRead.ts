import type { Books } from '@mill/core';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useId } from 'react';
import { useBooks } from './books';
import { queryClient } from './queryClient';
import { queryKeys, type NamedKey } from './queryKeys';
import { useShouldRead } from './useShouldRead';

type Read<Data> = (books: Books) => Promise<Data>;

/** What to read, after the name that its answer is kept under. */
export type Query<Data> = [queryKey: NamedKey, read: Read<Data>];

export const query = <Data>(...parts: Query<Data>) => parts;

const optionsOf = <Data>(books: Books, [queryKey, read]: Query<Data>) => ({ queryKey, queryFn: () => read(books) });

export function useRead<Data>(asked: Query<Data>, { keepsLast = false } = {}) {
  const books = useBooks();
  return useQuery({
    ...optionsOf(books, asked),
    enabled: useShouldRead(),
    placeholderData: keepsLast ? keepPreviousData : undefined,
  });
}

/** For a form's starting values. `useRead` would first give an earlier visit's, and the form would keep those. */
export function useFreshRead<Data>(read: Read<Data>) {
  const books = useBooks();
  return useQuery({
    queryKey: queryKeys.fresh(useId()),
    queryFn: () => read(books),
    enabled: useShouldRead(),
    gcTime: 0,
  });
}

/** A query's answer as the books now stand. It is read again only if something was written since the last time. */
export const readNow = <Data>(books: Books, asked: Query<Data>) => queryClient.fetchQuery(optionsOf(books, asked));

/** Reads what the parts of a screen will ask for. The screen is then drawn once, and nothing on it jumps. */
export async function readAhead(books: Books, ...queries: Query<unknown>[]): Promise<void> {
  await Promise.all(queries.map((asked) => queryClient.prefetchQuery(optionsOf(books, asked))));
}
