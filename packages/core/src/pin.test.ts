import { expect, test } from 'vitest';
import { afterServerTime, afterWaiting, afterWrongPin, isValidPin, needsPinAfter, NO_FAILED_TRIES } from './pin';

test('a PIN has four to six digits', () => {
  expect(['123', '1234', '123456', '1234567', '12a4'].map(isValidPin)).toEqual([false, true, true, false, false]);
});

const afterWrongPins = (count) =>
  Array.from({ length: count }).reduce((tries) => afterWrongPin(tries, 0), NO_FAILED_TRIES);

test('the fifth wrong PIN starts five minutes of lockout', () => {
  expect([4, 5].map((count) => afterWrongPins(count).lockoutLeftMs)).toEqual([0, 300_000]);
});

test.each([
  ['the first, closed for four minutes', 1, 240_000, 0, 60_000],
  ['the first, open for four minutes', 1, 240_000, 240_000, 60_000],
  ['the first, with the clock set back', 1, -86_400_000, 1000, 299_000],
  ['the second, closed for a day', 2, 86_400_000, 0, 0],
  ['the third, closed for a day', 3, 86_400_000, 0, 300_000],
  ['the third, open for four minutes', 3, 240_000, 240_000, 60_000],
])('what is left of a lockout: %s', (_, inARow, wallMs, seenMs, leftMs) => {
  expect(afterWaiting(afterWrongPins(5 * inARow), wallMs, seenMs).lockoutLeftMs).toBe(leftMs);
});

test('time that both the app and the server saw counts once, and not for the next lockout', () => {
  const waited = afterWaiting(afterServerTime(afterWrongPins(15), 1_000_000), 0, 60_000);
  const leftAt = (tries, serverAt) => afterServerTime(tries, serverAt).lockoutLeftMs;
  expect([0, 1_060_000, 1_240_000, 1_300_000].map((at) => leftAt(waited, at))).toEqual([240_000, 240_000, 60_000, 0]);
  expect(leftAt(afterWrongPin({ ...waited, failedAttempts: 4 }, 0), 1_300_000)).toBe(300_000);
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
