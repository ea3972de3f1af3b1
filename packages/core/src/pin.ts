import type { Instant } from './periods';

export const MAX_PIN_TRIES = 5;
const PIN_LOCKOUT_MS = 5 * 60_000;
const PIN_NEEDED_AFTER_AWAY_MS = 2 * 60_000;
/** Phones nudge their clocks by a second or two on their own. */
const CLOCK_DRIFT_MS = 5000;

export const isValidPin = (pin: string) => /^\d{4,6}$/.test(pin);

/** Setting the phone's date forward ends only this many lockouts in a row. */
const LOCKOUTS_BY_PHONE_CLOCK = 2;

export interface PinTries {
  failedAttempts: number;
  /** Since the last right PIN. */
  lockoutsInARow: number;
  lockoutLeftMs: number;
  /** What the phone's clock read when that much was left. */
  countedAt: Instant | null;
  /** When the lockout ends by the server's clock, once that has been heard. */
  endsOnServerAt: Instant | null;
}

export const NO_FAILED_TRIES: PinTries = {
  failedAttempts: 0,
  lockoutsInARow: 0,
  lockoutLeftMs: 0,
  countedAt: null,
  endsOnServerAt: null,
};

export function afterWrongPin({ failedAttempts, lockoutsInARow }: PinTries, wallMs: Instant): PinTries {
  return failedAttempts + 1 < MAX_PIN_TRIES
    ? { ...NO_FAILED_TRIES, lockoutsInARow, failedAttempts: failedAttempts + 1 }
    : { ...NO_FAILED_TRIES, lockoutsInARow: lockoutsInARow + 1, lockoutLeftMs: PIN_LOCKOUT_MS, countedAt: wallMs };
}

/** Whether the lockout runs down only by the time that the app or the server has seen pass. */
export const countsOnlySeenTime = ({ lockoutsInARow }: PinTries) => lockoutsInARow > LOCKOUTS_BY_PHONE_CLOCK;

/** `seenMs` is how long the app has run since the last count, by a clock that the user cannot set. */
export function afterWaiting(tries: PinTries, wallMs: Instant, seenMs: number): PinTries {
  const byPhoneClockMs = countsOnlySeenTime(tries) ? 0 : wallMs - (tries.countedAt ?? wallMs);
  const lockoutLeftMs = Math.max(0, tries.lockoutLeftMs - Math.max(seenMs, byPhoneClockMs));
  return { ...tries, lockoutLeftMs, countedAt: wallMs };
}

export function afterServerTime(tries: PinTries, serverAt: Instant): PinTries {
  const endsOnServerAt = Math.min(tries.endsOnServerAt ?? Infinity, serverAt + tries.lockoutLeftMs);
  return { ...tries, endsOnServerAt, lockoutLeftMs: Math.max(0, endsOnServerAt - serverAt) };
}

/** The wall clock can be set, and the steady one stops while a phone sleeps, so both are read. */
export interface ClockReading {
  wallMs: Instant;
  steadyMs: number;
}

export function needsPinAfter(left: ClockReading, returned: ClockReading): boolean {
  const wallMs = returned.wallMs - left.wallMs;
  const steadyMs = returned.steadyMs - left.steadyMs;
  return Math.max(wallMs, steadyMs) >= PIN_NEEDED_AFTER_AWAY_MS || wallMs < steadyMs - CLOCK_DRIFT_MS;
}
