import dayjs, { type Dayjs } from 'dayjs';
import utc from 'dayjs/plugin/utc.js';

dayjs.extend(utc);

/** Milliseconds since 1970, UTC. */
export type Instant = number;
/** A calendar date, YYYY-MM-DD. Days sort as text. */
export type Day = string;

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
/** For spans of time. A day of the calendar can be longer or shorter. */
export const DAY_MS = 24 * HOUR_MS;

/** From `from` up to, but without, `until`. */
export interface TimeRange {
  from: Instant;
  until: Instant;
}

export const ALL_TIME: TimeRange = { from: 0, until: Number.MAX_SAFE_INTEGER };

/** A month keeps a day too, so that toggling back to Day keeps the user's place. */
export interface Period {
  unit: 'day' | 'month';
  day: Day;
}

// Not `format`, which reads its pattern anew each time and is ten times slower.
const dayIn = (time: Dayjs): Day => time.toISOString().slice(0, 10);

// Calendar arithmetic runs in UTC, where no clock change can skip or repeat a midnight.
const shifted = (day: Day, count: number, unit: Period['unit']) => dayIn(dayjs.utc(day).add(count, unit));

/** How far the device's zone is ahead of UTC at an instant, in milliseconds. */
export type ZoneOffsets = (instant: Instant) => number;

let offsetMsAt: ZoneOffsets = (instant) => -new Date(instant).getTimezoneOffset() * MINUTE_MS;

/** For an engine whose Date does not follow a change of zone. */
export function setZoneOffsets(offsets: ZoneOffsets): void {
  offsetMsAt = offsets;
}

/** What the device's calendar and clock show at an instant. It is for formatting: its own value is no instant. */
export const localTimeOf = (instant: Instant) => dayjs.utc(instant + offsetMsAt(instant));

export const dayOf = (instant: Instant): Day => dayIn(localTimeOf(instant));

/**
 * The instant at which the device's calendar and clock show `localMs`, which is read as UTC. A clock change can repeat a
 * time, and the first counts. If it skips one, the old clock decides, so a day with no midnight starts with the change.
 */
function instantShowing(localMs: number): Instant {
  const byOldClock = localMs - offsetMsAt(localMs - DAY_MS);
  const byNewClock = localMs - offsetMsAt(localMs + DAY_MS);
  if (byOldClock === byNewClock) return byOldClock;
  const showsIt = (instant: Instant) => instant + offsetMsAt(instant) === localMs;
  return [byOldClock, byNewClock].find(showsIt) ?? byOldClock;
}

export const startOfDay = (day: Day): Instant => instantShowing(Date.parse(day));

export const firstDayOf = ({ unit, day }: Period): Day => (unit === 'day' ? day : `${day.slice(0, 7)}-01`);

/** Both days included, in the device's zone. */
export const rangeOfDays = (first: Day, last: Day): TimeRange => ({
  from: startOfDay(first),
  until: startOfDay(shifted(last, 1, 'day')),
});

export function rangeOf(period: Period): TimeRange {
  const first = firstDayOf(period);
  return { from: startOfDay(first), until: startOfDay(shifted(first, 1, period.unit)) };
}

export function daysOf(period: Period): Day[] {
  if (period.unit === 'day') return [period.day];
  return Array.from(
    { length: dayjs.utc(period.day).daysInMonth() },
    (_, index) => `${period.day.slice(0, 8)}${String(index + 1).padStart(2, '0')}`,
  );
}

export const containsDay = (period: Period, day: Day) => firstDayOf(period) === firstDayOf({ ...period, day });

export const dateOf = (day: Day) => Number(day.slice(8));

/**
 * The next or previous period, never past today. A month lands on `wantedDate` if it can, so that passing through
 * February or the running month does not lose the user's day.
 */
export function stepPeriod(period: Period, count: number, today: Day, wantedDate = dateOf(period.day)): Period {
  const { unit } = period;
  const days = daysOf({ unit, day: shifted(period.day, count, unit) });
  const day = days[Math.min(wantedDate, days.length) - 1]!;
  return { unit, day: day > today ? today : day };
}

/** A period, or its part before `cutAt`. */
export type CutPeriod = Period & { cutAt?: Instant };

export function rangeOfCut(span: CutPeriod): TimeRange {
  const { from, until } = rangeOf(span);
  return { from, until: span.cutAt ?? until };
}

/** What a period is fairly compared with. One that is still running meets the earlier one only up to the same minute. */
export function earlierPeriod(period: Period, stepsBack: number, now: Instant): CutPeriod {
  const { unit } = period;
  const whole = { unit, day: shifted(firstDayOf(period), -stepsBack, unit) };
  if (!containsDay(period, dayOf(now))) return whole;
  const present = localTimeOf(now).startOf('minute');
  const then = present.subtract(stepsBack, unit);
  // On 30 March all of February has gone by.
  const isTooShort = unit === 'month' && then.date() !== present.date();
  return isTooShort ? whole : { ...whole, cutAt: instantShowing(then.valueOf()) + MINUTE_MS };
}

/** Reads YYYY-MM or YYYY-MM-DD. */
export function parsePeriod(text: string): Period | undefined {
  if (!/^[12]\d{3}-\d\d(-\d\d)?$/.test(text)) return undefined;
  const period: Period = text.length === 7 ? { unit: 'month', day: `${text}-01` } : { unit: 'day', day: text };
  return shifted(period.day, 0, 'day') === period.day ? period : undefined;
}

export const toIso = (instant: Instant) => new Date(instant).toISOString();
