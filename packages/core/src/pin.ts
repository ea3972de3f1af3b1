import type { Instant } from './periods';

export const MAX_PIN_TRIES = 5;
export const PIN_LOCKOUT_MS = 5 * 60_000;
const PIN_NEEDED_AFTER_AWAY_MS = 2 * 60_000;
/** Phones nudge their clocks by a second or two on their own. */
const CLOCK_DRIFT_MS = 5000;

export const isValidPin = (pin: string) => /^\d{4,6}$/.test(pin);

/**
 * The lockout is kept as time still to wait, and runs down only by a clock that the user cannot set.
 * So neither a restart nor a changed date shortens it.
 */
export interface PinTries {
  failedAttempts: number;
  lockoutLeftMs: number;
}

export const NO_FAILED_TRIES: PinTries = { failedAttempts: 0, lockoutLeftMs: 0 };

export function afterWrongPin({ failedAttempts }: PinTries): PinTries {
  return failedAttempts + 1 < MAX_PIN_TRIES
    ? { failedAttempts: failedAttempts + 1, lockoutLeftMs: 0 }
    : { failedAttempts: 0, lockoutLeftMs: PIN_LOCKOUT_MS };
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
