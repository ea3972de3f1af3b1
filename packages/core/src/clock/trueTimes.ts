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

/** The falls of up to `reachMs`, if they come to more than the two syncs' offsets show. */
function unexplainedFallMs(before: ClockMemory, after: ClockMemory, reachMs: number): number {
  const isInReach = (fallMs: number) => fallMs > 0 && fallMs <= reachMs + CLOCK_SLACK_MS;
  const shownMs = [after.offsetMs - before.offsetMs].find(isInReach) ?? 0;
  const totalMs = before.fallsMs.filter(isInReach).reduce((sum, fallMs) => sum + fallMs, 0);
  return totalMs > shownMs + CLOCK_SLACK_MS ? totalMs : 0;
}

/**
 * How far the clock went back between two syncs, beyond what their offsets show. It was then changed twice, and a
 * reading from between the changes can look true: as it stands if the fall is shorter than the span, or under the
 * wrong offset if the offsets differ by the rest.
 */
function hiddenFallMs(before: ClockMemory, after: ClockMemory, spanMs: number): number {
  const offsetsMs = [before.offsetMs, after.offsetMs, 0];
  const spreadMs = Math.max(...offsetsMs) - Math.min(...offsetsMs);
  return Math.max(...[spanMs, spanMs + spreadMs].map((reachMs) => unexplainedFallMs(before, after, reachMs)));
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
  const fallMs = hiddenFallMs(before, after, now - start);
  // A clock that was changed may have been right in between.
  const isChanged = Math.abs(after.offsetMs - before.offsetMs) > CLOCK_SLACK_MS;
  let offsetsMs = isChanged ? [after.offsetMs, before.offsetMs, 0] : [after.offsetMs];
  let lastCertain = start;

  for (const { reading, guessedAt } of guesses) {
    const candidates = offsetsMs.map((offsetMs) => reading + offsetMs);
    const since = (from: Instant) =>
      candidates.filter((at) => at >= from - CLOCK_SLACK_MS && at <= now + CLOCK_SLACK_MS);
    const inOrder = since(Math.max(start, lastCertain - fallMs));
    const fitting = inOrder.length ? inOrder : since(start);
    const isGuessRight = fitting.some((at) => Math.abs(at - guessedAt) <= CLOCK_SLACK_MS);
    // With nothing to go by it is as early as it can be, so that an edit never beats a correction that came after it.
    const earliest = (times[times.length - 1]?.at ?? (start || now)) + 1;
    const at = Math.min(Math.max(isGuessRight ? guessedAt : (fitting[0] ?? earliest), start), now);

    // With no start to the span, any past day would fit.
    const isBounded = start > 0 || isSameDay(at, now);
    const isCertain = isBounded && inOrder.length > 0 && inOrder.every((each) => isSameDay(each, inOrder[0]!));
    const survivesFall = isSameDay(at - fallMs, at + fallMs);
    times.push({ at, isDoubtful: !isOneDay && !(isCertain && survivesFall) });
    if (isCertain) lastCertain = at;
    // Once only the present clock fits, the clock has been changed, and the old one is out of the question.
    if (isCertain && inOrder.every((each) => Math.abs(each - candidates[0]!) <= CLOCK_SLACK_MS))
      offsetsMs = [after.offsetMs];
  }
  return times;
}
