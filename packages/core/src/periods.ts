import dayjs from 'dayjs';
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

const DAY_FORMAT = 'YYYY-MM-DD';

// Calendar arithmetic runs in UTC, where no clock change can skip or repeat a midnight.
const shifted = (day: Day, count: number, unit: Period['unit']) => dayjs.utc(day).add(count, unit).format(DAY_FORMAT);

/** How far the device's zone is ahead of UTC at an instant, in milliseconds. */
export type ZoneOffsets = (instant: Instant) => number;

let offsetMsAt: ZoneOffsets = (instant) => -new Date(instant).getTimezoneOffset() * MINUTE_MS;

/** For an engine whose Date does not follow a change of zone. */
export function setZoneOffsets(offsets: ZoneOffsets): void {
  offsetMsAt = offsets;
}

/** What the device's calendar and clock show at an instant. It is for formatting: its own value is no instant. */
export const localTimeOf = (instant: Instant) => dayjs.utc(instant + offsetMsAt(instant));

export const dayOf = (instant: Instant): Day => localTimeOf(instant).format(DAY_FORMAT);

/** A clock change can repeat a midnight, and the first counts. If it skips one, the day starts with the change. */
export function startOfDay(day: Day): Instant {
  const utcMidnight = dayjs.utc(day).valueOf();
  const byOldClock = utcMidnight - offsetMsAt(utcMidnight - DAY_MS);
  const byNewClock = utcMidnight - offsetMsAt(utcMidnight + DAY_MS);
  const isMidnight = (instant: Instant) => instant + offsetMsAt(instant) === utcMidnight;
  return [byOldClock, byNewClock].find(isMidnight) ?? byOldClock;
}

const firstDay = ({ unit, day }: Period): Day => (unit === 'day' ? day : `${day.slice(0, 7)}-01`);

/** Both days included, in the device's zone. */
export const rangeOfDays = (first: Day, last: Day): TimeRange => ({
  from: startOfDay(first),
  until: startOfDay(shifted(last, 1, 'day')),
});

export function rangeOf(period: Period): TimeRange {
  const first = firstDay(period);
  return { from: startOfDay(first), until: startOfDay(shifted(first, 1, period.unit)) };
}

export function daysOf(period: Period): Day[] {
  if (period.unit === 'day') return [period.day];
  return Array.from(
    { length: dayjs.utc(period.day).daysInMonth() },
    (_, index) => `${period.day.slice(0, 8)}${String(index + 1).padStart(2, '0')}`,
  );
}

export const containsDay = (period: Period, day: Day) => firstDay(period) === firstDay({ ...period, day });

/** The next or previous period, never past today. */
export function stepPeriod(period: Period, count: number, today: Day): Period {
  const day = shifted(period.day, count, period.unit);
  return { unit: period.unit, day: day > today ? today : day };
}

/** The days that a period is fairly compared with: a running month meets only as much of the month before. */
export function earlierDays(period: Period, today: Day): { first: Day; last: Day; isPartOfMonth: boolean } {
  const isPartOfMonth = period.unit === 'month' && containsDay(period, today);
  const first = firstDay(period);
  return {
    first: shifted(first, -1, period.unit),
    last: isPartOfMonth ? shifted(today, -1, 'month') : shifted(first, -1, 'day'),
    isPartOfMonth,
  };
}

/** Reads YYYY-MM or YYYY-MM-DD. */
export function parsePeriod(text: string): Period | undefined {
  if (!/^[12]\d{3}-\d\d(-\d\d)?$/.test(text)) return undefined;
  const period: Period = text.length === 7 ? { unit: 'month', day: `${text}-01` } : { unit: 'day', day: text };
  return shifted(period.day, 0, 'day') === period.day ? period : undefined;
}

export const toIso = (instant: Instant) => new Date(instant).toISOString();
