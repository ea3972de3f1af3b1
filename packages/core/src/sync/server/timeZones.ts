import type { Day, Instant } from '../../periods';

// For servers alone: a phone's Intl cannot be trusted with named zones.

const formats = new Map<string, Intl.DateTimeFormat>();

/** Swedish dates read YYYY-MM-DD. */
const newFormat = (timeZone: string) => new Intl.DateTimeFormat('sv-SE', { timeZone, dateStyle: 'short' });

export function dayInZone(timeZone: string): (instant: Instant) => Day {
  const format = formats.get(timeZone) ?? newFormat(timeZone);
  formats.set(timeZone, format);
  return format.format;
}

export function isTimeZone(timeZone: string): boolean {
  try {
    newFormat(timeZone);
    return true;
  } catch {
    return false;
  }
}
