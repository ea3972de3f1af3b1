import { dayOf, nowIn, type Books, type Day } from '@mill/core';
import { useEffect, useSyncExternalStore } from 'react';
import { showZone } from '../components/shownZone';
import { followedTimeZone, followTimeZone } from '../native/timeZone';
import { useBooks } from './books';
import { refreshQueries } from './queryClient';

const CHECK_EVERY_MS = 1000;

const listeners = new Set<() => void>();

function subscribe(listener: () => void) {
  listeners.add(listener);
  return () => void listeners.delete(listener);
}

export const todayIn = (books: Books): Day => dayOf(nowIn(books));

export function useToday(): Day {
  const books = useBooks();
  return useSyncExternalStore(subscribe, () => todayIn(books));
}

/** Days move at midnight, and with the time zone. Neither sends an event everywhere, so both are watched. */
export function useMidnightWatch(books: Books): void {
  useEffect(() => {
    let today = todayIn(books);
    const timer = setInterval(() => {
      const isNewZone = followTimeZone();
      showZone(followedTimeZone());
      if (!isNewZone && today === todayIn(books)) return;
      today = todayIn(books);
      for (const listener of listeners) listener();
      refreshQueries();
    }, CHECK_EVERY_MS);
    return () => clearInterval(timer);
  }, [books]);
}
