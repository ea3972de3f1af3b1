import { afterEach, expect, test, vi } from 'vitest';
import { daysOf, earlierPeriod, parsePeriod, rangeOf, rangeOfCut, stepPeriod, toIso } from './periods';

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

test('a month lands on the wanted date, after a short or running month too', () => {
  const stepBack = (day, wantedDate) => stepPeriod({ unit: 'month', day }, -1, '2027-01-06', wantedDate).day;
  expect([stepBack('2027-01-06', 20), stepBack('2026-02-28', 31), stepBack('2026-05-31', 31)]).toEqual([
    '2026-12-20',
    '2026-01-31',
    '2026-04-30',
  ]);
});

test.each([
  ['2026-03-01', 1, '2026-03-18T10:30', '2026-02-28T00:00', '2026-03-01T00:00'],
  ['2026-03-18', 1, '2026-03-18T10:30', '2026-03-17T00:00', '2026-03-17T10:31'],
  ['2026-03-18', 1, '2026-03-18T23:59', '2026-03-17T00:00', '2026-03-18T00:00'],
  // The clocks went forward on the night before the 8th.
  ['2026-03-08', 1, '2026-03-08T10:30', '2026-03-07T00:00', '2026-03-07T10:31'],
  ['2026-03-09', 1, '2026-03-09T10:30', '2026-03-08T00:00', '2026-03-08T10:31'],
  ['2026-02', 1, '2026-03-18T10:30', '2026-01-01T00:00', '2026-02-01T00:00'],
  ['2026-03', 1, '2026-03-18T10:30', '2026-02-01T00:00', '2026-02-18T10:31'],
  ['2026-03', 1, '2026-03-29T10:30', '2026-02-01T00:00', '2026-03-01T00:00'],
  ['2026-03', 12, '2026-03-29T10:30', '2025-03-01T00:00', '2025-03-29T10:31'],
  ['2028-02', 12, '2028-02-29T10:30', '2027-02-01T00:00', '2027-03-01T00:00'],
])('in New York, %s less %i, seen at %s, runs from %s to %s', (period, stepsBack, now, from, until) => {
  vi.stubEnv('TZ', 'America/New_York');
  const earlier = earlierPeriod(parsePeriod(period), stepsBack, Date.parse(`${now}:45`));
  expect(rangeOfCut(earlier)).toEqual({ from: Date.parse(from), until: Date.parse(until) });
});

test('only real days and months are periods', () => {
  expect(['2026-02-29', '2026-13', '2026-00', '2026', '26-01', '2026-1-5'].map(parsePeriod)).toEqual(
    Array(6).fill(undefined),
  );
  expect(daysOf(parsePeriod('2024-02')).at(-1)).toBe('2024-02-29');
});
