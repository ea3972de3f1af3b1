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
const isSameTime = (aMs: number, bMs: number) => Math.abs(aMs - bMs) <= CLOCK_SLACK_MS;

/**
 * How far the clock was seen to go back between two syncs, or 0 if the change of offset accounts for it. If it does
 * not, the clock was changed again, and a reading from between the changes can look true. Falls longer than
 * `longestMs` are left out: their readings land before the earlier sync, and so give themselves away.
 */
function hiddenFallMs(before: ClockMemory, after: ClockMemory, longestMs: number): number {
  const isCounted = (fallMs: number) => fallMs > 0 && fallMs <= longestMs + CLOCK_SLACK_MS;
  const offsetRiseMs = after.offsetMs - before.offsetMs;
  const explainedMs = isCounted(offsetRiseMs) ? offsetRiseMs : 0;
  const totalMs = before.fallsMs.filter(isCounted).reduce((sum, fallMs) => sum + fallMs, 0);
  return totalMs > explainedMs + CLOCK_SLACK_MS ? totalMs : 0;
}

/** How far out a reading can be and still seem to lie in the `spanMs` between two syncs. */
function uncertaintyMs(before: ClockMemory, after: ClockMemory, spanMs: number): number {
  const offsetsMs = [before.offsetMs, after.offsetMs, 0];
  const spreadMs = Math.max(...offsetsMs) - Math.min(...offsetsMs);
  const underRightOffsetMs = hiddenFallMs(before, after, spanMs);
  // Corrected by the wrong one of these offsets, a reading from a longer fall lands in the span too.
  const underWrongOffsetMs = hiddenFallMs(before, after, spanMs + spreadMs);
  return Math.max(underRightOffsetMs, underWrongOffsetMs);
}

/**
 * When each thing was really done, given in the order of doing. It was between the last agreement on the time and this
 * one, under the clock as it was then or as it is now. A reading that fits neither came from a jump between them.
 */
export function trueTimesOf(guesses: Guess[], before: ClockMemory, after: ClockMemory, now: Instant): TrueTime[] {
  // The last agreement says nothing if it lies in the future: the server's clock was wrong then.
  const start = before.agreedAt !== null && before.agreedAt <= now ? before.agreedAt : 0;
  const isOneDay = isSameDay(start, now);
  const times: TrueTime[] = [];
  const unsureMs = uncertaintyMs(before, after, now - start);
  const isChanged = !isSameTime(after.offsetMs, before.offsetMs);
  // A clock that was changed may also have been right in between, which is an offset of 0.
  let offsetsMs = isChanged ? [after.offsetMs, before.offsetMs, 0] : [after.offsetMs];
  let lastCertain = start;

  for (const { reading, guessedAt } of guesses) {
    const candidates = offsetsMs.map((offsetMs) => reading + offsetMs);
    const fittingSince = (from: Instant) =>
      candidates.filter((at) => at >= from - CLOCK_SLACK_MS && at <= now + CLOCK_SLACK_MS);
    const inOrder = fittingSince(Math.max(start, lastCertain - unsureMs));
    const fitting = inOrder.length ? inOrder : fittingSince(start);
    const isGuessRight = fitting.some((at) => isSameTime(at, guessedAt));
    // With nothing to go by it is as early as it can be, so that an edit never beats a correction that came after it.
    const earliest = (times[times.length - 1]?.at ?? (start || now)) + 1;
    const at = Math.min(Math.max(isGuessRight ? guessedAt : (fitting[0] ?? earliest), start), now);

    // With no start to the span, any past day would fit.
    const isBounded = start > 0 || isSameDay(at, now);
    const isCertain = isBounded && inOrder.length > 0 && inOrder.every((each) => isSameDay(each, inOrder[0]!));
    const isClearOfMidnight = isSameDay(at - unsureMs, at + unsureMs);
    times.push({ at, isDoubtful: !isOneDay && !(isCertain && isClearOfMidnight) });
    if (isCertain) lastCertain = at;
    // Once only the present clock fits, the clock has been changed, and the old one is out of the question.
    const fitsOnlyPresentClock = inOrder.every((each) => isSameTime(each, reading + after.offsetMs));
    if (isCertain && fitsOnlyPresentClock) offsetsMs = [after.offsetMs];
  }
  return times;
}
