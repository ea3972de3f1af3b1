import { notifyManager, type QueryClient } from '@tanstack/react-query';

/** A query that asks the server, or waits behind a sync, holds the others' answers back no longer than this. */
export const LONGEST_WAIT_MS = 250;

/**
 * Gives a screen its answers together, once the last is in. One by one, each would be a drawing of the screen that
 * holds up the next read, and for a moment a new balance would stand over an old ledger.
 */
export function answerTogether(client: QueryClient): void {
  const waiting: (() => void)[] = [];
  let timer: ReturnType<typeof setTimeout> | undefined;

  function tellAll() {
    clearTimeout(timer);
    timer = undefined;
    for (const tell of waiting.splice(0)) tell();
  }

  function tellOnceAllAreIn() {
    if (!waiting.length) return;
    // No screen waits for a query that is read ahead.
    const isReading = client.isFetching({ predicate: (query) => query.getObserversCount() > 0 }) > 0;
    if (isReading) timer ??= setTimeout(tellAll, LONGEST_WAIT_MS);
    else queueMicrotask(tellAll);
  }

  notifyManager.setScheduler((tell) => {
    waiting.push(tell);
    tellOnceAllAreIn();
  });
  // The last answer may be the same as before, and then nothing is scheduled for it.
  client.getQueryCache().subscribe(tellOnceAllAreIn);
}
