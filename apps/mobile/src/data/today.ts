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

export function useToday(): Day {
  const books = useBooks();
  return useSyncExternalStore(subscribe, () => dayOf(nowIn(books)));
}

/** Days move at midnight, and with the time zone. Neither sends an event everywhere, so both are watched. */
export function useMidnightWatch(books: Books): void {
  useEffect(() => {
    const readToday = () => dayOf(nowIn(books));
    let today = readToday();
    const timer = setInterval(() => {
      const isNewZone = followTimeZone();
      showZone(followedTimeZone());
      if (!isNewZone && today === readToday()) return;
      today = readToday();
      for (const listener of listeners) listener();
      refreshQueries();
    }, CHECK_EVERY_MS);
    return () => clearInterval(timer);
  }, [books]);
}
