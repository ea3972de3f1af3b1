import { dayOf, type Instant } from '../periods';
import { CLOCK_SLACK_MS, type ClockMemory, type Reading } from './clock';

/** Something done on the phone since its last sync: what its clock read, and the time that it was given. */
export interface Guess {
  reading: Reading;
  guessedAt: Instant;
}

export interface TrueTime {
  at: Instant;
  /** Nothing shows which day it was really done on. */
  isDoubtful: boolean;
}

const isSameDay = (a: Instant, b: Instant) => dayOf(a) === dayOf(b);

/**
 * When each thing was really done, given in the order of doing. It was between the last agreement on the time and this
 * one, under the clock as it was then or as it is now. A reading that fits neither came from a jump between them.
 */
export function trueTimesOf(guesses: Guess[], before: ClockMemory, after: ClockMemory, now: Instant): TrueTime[] {
  // The last agreement says nothing if it lies in the future: the server's clock was wrong then.
  const start = before.agreedAt !== null && before.agreedAt <= now ? before.agreedAt : 0;
  const isOneDay = isSameDay(start, now);
  const times: TrueTime[] = [];
  let offsetsMs = [after.offsetMs, before.offsetMs];
  let lastCertain = start;

  for (const { reading, guessedAt } of guesses) {
    const candidates = offsetsMs.map((offsetMs) => reading + offsetMs);
    const since = (from: Instant) =>
      candidates.filter((at) => at >= from - CLOCK_SLACK_MS && at <= now + CLOCK_SLACK_MS);
    const inOrder = since(lastCertain);
    const fitting = inOrder.length ? inOrder : since(start);
    const isGuessRight = fitting.some((at) => Math.abs(at - guessedAt) <= CLOCK_SLACK_MS);
    // With nothing to go by it is as early as it can be, so that an edit never beats a correction that came after it.
    const earliest = (times[times.length - 1]?.at ?? (start || now)) + 1;
    const at = Math.min(Math.max(isGuessRight ? guessedAt : (fitting[0] ?? earliest), start), now);

    // The clock went back between two entries, and either of them may be the wrong one.
    const isOutOfOrder = !inOrder.length && fitting.length > 0;
    if (isOutOfOrder) for (const earlier of times) earlier.isDoubtful ||= earlier.at > at && !isOneDay;
    const isCertain = inOrder.length > 0 && inOrder.every((each) => isSameDay(each, inOrder[0]!));
    times.push({ at, isDoubtful: !isCertain && !isOneDay });
    if (isCertain) lastCertain = at;
    // Once only the present clock fits, the clock has been changed, and the old one is out of the question.
    if (isCertain && inOrder.length === 1 && inOrder[0] === reading + after.offsetMs) offsetsMs = [after.offsetMs];
  }
  return times;
}
