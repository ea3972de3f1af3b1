import { daysOf, parsePeriod, type Day } from '../periods';

export const SPAN_UNITS = ['day', 'month', 'year'] as const;

/** The days that a file covers. A year is India's financial one, April to March. */
export interface Span {
  unit: (typeof SPAN_UNITS)[number];
  /** As the report command takes it: 2026-03-18, 2026-03 or 2025-2026. */
  name: string;
  days: Day[];
}

const APRIL = 4;

function yearFrom(year: number): Span {
  const firsts = Array.from({ length: 12 }, (_, index) => new Date(Date.UTC(year, APRIL - 1 + index)));
  const days = firsts.flatMap((first) => daysOf({ unit: 'month', day: first.toISOString().slice(0, 10) }));
  return { unit: 'year', name: `${year}-${year + 1}`, days };
}

export function spanAround(day: Day, unit: Span['unit']): Span {
  if (unit !== 'year') return { unit, name: unit === 'day' ? day : day.slice(0, 7), days: daysOf({ unit, day }) };
  const [year, month] = day.split('-').map(Number) as [number, number];
  return yearFrom(month < APRIL ? year - 1 : year);
}

/** Reads a day, a month, or a year as 2025-2026 or 2025-26. Text that could be either, such as 2011-12, is a month. */
export function parseSpan(text: string): Span | undefined {
  const period = parsePeriod(text);
  if (period) return spanAround(period.day, period.unit);
  const [, first, next] = /^([12]\d{3})-(\d\d|\d{4})$/.exec(text) ?? [];
  return next && String(Number(first) + 1).endsWith(next) ? yearFrom(Number(first)) : undefined;
}
