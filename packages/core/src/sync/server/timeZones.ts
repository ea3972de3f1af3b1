import { MINUTE_MS, toIso, type Day, type Instant } from '../../periods';

// For servers alone: a phone's Intl cannot be trusted with named zones.

/** What Android calls a zone that was set by hand, such as GMT+05:30. Intl does not read it. */
const FIXED_OFFSET = /^(?:GMT|UTC)([+-])(0\d|1[0-4]):([0-5]\d)$/;

type DayOf = (instant: Instant) => Day;

function newDayOf(timeZone: string): DayOf {
  const [, sign, hours, minutes] = FIXED_OFFSET.exec(timeZone) ?? [];
  // Swedish dates read YYYY-MM-DD.
  if (!sign) return new Intl.DateTimeFormat('sv-SE', { timeZone, dateStyle: 'short' }).format;
  const offsetMs = Number(`${sign}1`) * (Number(hours) * 60 + Number(minutes)) * MINUTE_MS;
  return (instant) => toIso(instant + offsetMs).slice(0, 10);
}

const known = new Map<string, DayOf>();

export function dayInZone(timeZone: string): DayOf {
  const dayOf = known.get(timeZone) ?? newDayOf(timeZone);
  known.set(timeZone, dayOf);
  return dayOf;
}

export function isTimeZone(timeZone: string): boolean {
  try {
    newDayOf(timeZone);
    return true;
  } catch {
    return false;
  }
}
