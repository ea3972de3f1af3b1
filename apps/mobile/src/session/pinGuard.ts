import { afterServerTime, afterWaiting, afterWrongPin, NO_FAILED_TRIES, type Instant } from '@mill/core';
import { createStore } from 'zustand';
import { readClocks, sha256, unguessableId } from '../native/device';
import { deleteStored, readStored, writeStored, type DeviceSecurity, type PinKey } from './stored';

const TICK_MS = 1000;

/** One stored PIN, with its wrong tries and its lockout. */
export class PinGuard {
  readonly store = createStore<DeviceSecurity | null>(() => null);
  private countdown?: ReturnType<typeof setTimeout>;
  private countedAtSteadyMs = 0;

  constructor(private readonly key: PinKey) {}

  get security(): DeviceSecurity | null {
    return this.store.getState();
  }

  /** Says whether there is a PIN. */
  async load(): Promise<boolean> {
    this.hold(await readStored(this.key));
    await this.countWait();
    return this.security !== null;
  }

  async choose(pin: string): Promise<void> {
    const salt = unguessableId();
    await this.replace({ ...NO_FAILED_TRIES, salt, pinHash: await sha256(salt + pin) });
  }

  async replace(security: DeviceSecurity): Promise<void> {
    await writeStored(this.key, security);
    this.hold(security);
  }

  async forget(): Promise<void> {
    this.hold(null);
    await deleteStored(this.key);
  }

  /** A wrong try is stored before the user hears of it, so closing the app saves none. */
  async accepts(pin: string): Promise<boolean> {
    const { security } = this;
    if (!security || security.lockoutLeftMs) return false;
    const isRight = (await sha256(security.salt + pin)) === security.pinHash;
    const hasFailed = security.failedAttempts > 0 || security.lockoutsInARow > 0;
    if (!isRight) await this.keep({ ...security, ...afterWrongPin(security, readClocks().wallMs) });
    else if (hasFailed) await this.keep({ ...security, ...NO_FAILED_TRIES });
    return isRight;
  }

  /** Runs a lockout down by the time that has passed, and by the server's clock if that was just heard. */
  async countWait(serverAt?: Instant): Promise<void> {
    const { security } = this;
    if (!security?.lockoutLeftMs) return;
    const { wallMs, steadyMs } = readClocks();
    const tries = afterWaiting(security, wallMs, steadyMs - this.countedAtSteadyMs);
    await this.keep({ ...security, ...(serverAt === undefined ? tries : afterServerTime(tries, serverAt)) });
  }

  private keep(security: DeviceSecurity): Promise<void> {
    this.hold(security);
    return writeStored(this.key, security);
  }

  private hold(security: DeviceSecurity | null): void {
    this.store.setState(security, true);
    this.countedAtSteadyMs = readClocks().steadyMs;
    clearTimeout(this.countdown);
    if (security?.lockoutLeftMs) this.countdown = setTimeout(() => void this.countWait(), TICK_MS);
  }
}
