// Keeps the phone's idea of the time in step with the server's, and confirms the times of unsent entries by it.
import { afterHearing, afterReading, agreeing, CLOCK_SLACK_MS, timeAt, type ClockMemory } from '../clock/clock';
import { trueTimesOf } from '../clock/trueTimes';
import { MINUTE_MS, type Instant } from '../periods';
import { actForSync, type Action } from './action';
import { nowIn, rememberClock, type Books } from './books';
import { markAllDated, undatedEntries } from './outbox';
import { redate } from './redate';

/** Sync waits, and so the outbox is safe, until the user has said which date is right. */
export class DateDisputeError extends Error {
  constructor() {
    super('The phone and the server disagree on the date.');
  }
}

/** Takes a new agreement on the time, and dates by it whatever was done since the last. */
async function agree(action: Action, after: ClockMemory, now: Instant): Promise<void> {
  const { sql, books } = action;
  const entries = await undatedEntries(sql);
  if (entries.length) {
    const guesses = [...new Map(entries.map(({ action, guess }) => [action, guess!])).values()];
    const times = trueTimesOf(guesses, afterReading(books.clockMemory, books.clock()), after, now);
    await markAllDated(sql);
    await redate(action.at(now), entries, new Map(guesses.map(({ guessedAt }, index) => [guessedAt, times[index]!])));
  }
  await rememberClock(sql, books, after);
}

/** Makes a call whose reply tells the server's time, and learns from it. */
export async function hearServer<Reply extends { serverTime: string }>(books: Books, call: () => Promise<Reply>) {
  const asked = books.clock();
  const reply = await call();
  await actForSync(books, async (action) => {
    const answered = books.clock();
    const after = afterHearing(afterReading(books.clockMemory, answered), {
      asked,
      answered,
      serverAt: Date.parse(reply.serverTime),
    });
    if (after.disputedOffsetMs === null) await agree(action, after, timeAt(after, answered));
    else await rememberClock(action.sql, books, after);
  });
  if (books.clockMemory.disputedOffsetMs !== null) throw new DateDisputeError();
  return reply;
}

/** While the server is out of reach, only a look at the clock now and then shows that it was put back. */
export const watchClock = (books: Books) =>
  books.database.write((transaction) =>
    rememberClock(transaction, books, afterReading(books.clockMemory, books.clock())),
  );

/** A clock that has moved this little since the last sync has not jumped. */
const RECENT_MS = 5 * MINUTE_MS;

/** Spares a call on a poor network: confirms the unsent entries' times if all are from just after the last sync. */
export function confirmRecentTimes(books: Books): Promise<boolean> {
  return books.database.write(async (transaction) => {
    const { offsetMs, agreedAt, disputedOffsetMs } = books.clockMemory;
    if (agreedAt === null || disputedOffsetMs !== null) return false;
    const isRecent = (reading: number) => {
      const sinceMs = reading + offsetMs - agreedAt;
      return sinceMs >= -CLOCK_SLACK_MS && sinceMs <= RECENT_MS;
    };
    if (!isRecent(books.clock())) return false;
    if (!(await undatedEntries(transaction)).every(({ guess }) => isRecent(guess!.reading))) return false;
    await markAllDated(transaction);
    return true;
  });
}

/** The two times between which the user must choose, or null while the phone and the server agree. */
export function dateDisputeIn(books: Books): { phoneAt: Instant; serverAt: Instant } | null {
  const { disputedOffsetMs } = books.clockMemory;
  return disputedOffsetMs === null ? null : { phoneAt: nowIn(books), serverAt: books.clock() + disputedOffsetMs };
}

export function settleDateDispute(books: Books, right: 'phone' | 'server'): Promise<void> {
  return actForSync(books, async (action) => {
    const dispute = dateDisputeIn(books);
    if (!dispute) return;
    const now = dispute[`${right}At`];
    const rejectedOffsetMs = right === 'phone' ? books.clockMemory.disputedOffsetMs : null;
    await agree(action, { ...agreeing(now - books.clock(), now), rejectedOffsetMs }, now);
  });
}
