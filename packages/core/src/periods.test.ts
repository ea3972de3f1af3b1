import { afterEach, expect, test, vi } from 'vitest';
import { daysOf, earlierDays, parsePeriod, rangeOf, stepPeriod, toIso } from './periods';

afterEach(() => vi.unstubAllEnvs());

test.each([
  ['Asia/Kolkata', '2026-01', '2025-12-31T18:30', '2026-01-31T18:30'],
  ['Asia/Kathmandu', '2024-02-29', '2024-02-28T18:15', '2024-02-29T18:15'],
  ['America/Santiago', '2026-09-06', '2026-09-06T04:00', '2026-09-07T03:00'],
  ['America/Santiago', '2026-04-04', '2026-04-04T03:00', '2026-04-05T04:00'],
  ['America/Havana', '2026-11-01', '2026-11-01T04:00', '2026-11-02T05:00'],
  ['America/Asuncion', '2023-10', '2023-10-01T04:00', '2023-11-01T03:00'],
])('in %s, %s runs from %s to %s UTC', (zone, period, from, until) => {
  vi.stubEnv('TZ', zone);
  const range = rangeOf(parsePeriod(period));
  expect([toIso(range.from), toIso(range.until)]).toEqual([`${from}:00.000Z`, `${until}:00.000Z`]);
});

test('on 31 March, a month back is February and forward again is March', () => {
  const back = stepPeriod({ unit: 'month', day: '2026-03-31' }, -1, '2026-03-31');
  expect(back.day).toBe('2026-02-28');
  expect(stepPeriod(back, 1, '2026-03-31').day).toBe('2026-03-28');
});

test('a step never passes today', () => {
  expect(stepPeriod({ unit: 'month', day: '2026-02-25' }, 1, '2026-03-04').day).toBe('2026-03-04');
});

test.each([
  ['2026-03-01', '2026-03-18', '2026-02-28', '2026-02-28', false],
  ['2026-02', '2026-03-18', '2026-01-01', '2026-01-31', false],
  ['2026-03', '2026-03-18', '2026-02-01', '2026-02-18', true],
  ['2026-03', '2026-03-31', '2026-02-01', '2026-02-28', true],
])('%s, seen on %s, is compared with %s to %s', (period, today, first, last, isPartOfMonth) => {
  expect(earlierDays(parsePeriod(period), today)).toEqual({ first, last, isPartOfMonth });
});

test('only real days and months are periods', () => {
  expect(['2026-02-29', '2026-13', '2026-00', '2026', '26-01', '2026-1-5'].map(parsePeriod)).toEqual(
    Array(6).fill(undefined),
  );
  expect(daysOf(parsePeriod('2024-02')).at(-1)).toBe('2024-02-29');
});
