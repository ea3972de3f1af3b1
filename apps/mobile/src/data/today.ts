import { dayOf, nowIn, startOfDay, type Books, type Day } from '@mill/core';
import { useEffect, useSyncExternalStore } from 'react';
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

/** Today's first instant moves at midnight, and with the time zone. Neither sends an event, so the clock is watched. */
export function useMidnightWatch(books: Books): void {
  useEffect(() => {
    const readDayStart = () => startOfDay(dayOf(nowIn(books)));
    let dayStart = readDayStart();
    const timer = setInterval(() => {
      if (dayStart === readDayStart()) return;
      dayStart = readDayStart();
      for (const listener of listeners) listener();
      refreshQueries();
    }, CHECK_EVERY_MS);
    return () => clearInterval(timer);
  }, [books]);
}
