import { expect, test } from 'vitest';
import { afterWrongPin, isValidPin, needsPinAfter, NO_FAILED_TRIES } from './pin';

test('a PIN has four to six digits', () => {
  expect(['123', '1234', '123456', '1234567', '12a4'].map(isValidPin)).toEqual([false, true, true, false, false]);
});

test('the fifth wrong PIN starts five minutes of lockout', () => {
  const after = (count) => Array.from({ length: count }).reduce(afterWrongPin, NO_FAILED_TRIES).lockoutLeftMs;
  expect([after(4), after(5)]).toEqual([0, 300_000]);
});

test.each([
  ['just under two minutes', 119_999, 119_999, false],
  ['two minutes', 120_000, 120_000, true],
  ['an hour asleep, with the steady clock stopped', 3_600_000, 500, true],
  ['the clock set back', -60_000, 10_000, true],
  ['the clock set back to just after leaving', 1000, 90_000, true],
])('whether the PIN is needed after %s', (_, wallMs, steadyMs, isNeeded) => {
  expect(needsPinAfter({ wallMs: 0, steadyMs: 0 }, { wallMs, steadyMs })).toBe(isNeeded);
});
