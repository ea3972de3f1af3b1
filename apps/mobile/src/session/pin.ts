import { afterWrongPin, NO_FAILED_TRIES, type PinTries } from '@mill/core';
import { create } from 'zustand';
import { device, readClocks, sha256 } from '../native/device';
import { deleteStored, readStored, writeStored, type DeviceSecurity } from './stored';

const TICK_MS = 1000;

interface PinState {
  security: DeviceSecurity | null;
  isLocked: boolean;
}

export const usePin = create<PinState>(() => ({ security: null, isLocked: true }));

let countdown: ReturnType<typeof setTimeout>;

function hold(security: DeviceSecurity | null): void {
  usePin.setState({ security });
  clearTimeout(countdown);
  if (!security?.lockoutLeftMs) return;
  lock();
  const { steadyMs } = readClocks();
  countdown = setTimeout(() => {
    const lockoutLeftMs = Math.max(0, security.lockoutLeftMs - (readClocks().steadyMs - steadyMs));
    void keep(security, { lockoutLeftMs });
  }, TICK_MS);
}

async function keep(security: DeviceSecurity, changes: Partial<PinTries>): Promise<void> {
  const changed = { ...security, ...changes };
  hold(changed);
  await writeStored('security', changed);
}

/** Says whether this phone has a PIN. */
export async function loadPin(): Promise<boolean> {
  const security = await readStored('security');
  hold(security);
  return security !== null;
}

export async function choosePin(pin: string): Promise<void> {
  const salt = device.newId();
  const security = { ...NO_FAILED_TRIES, salt, pinHash: await sha256(salt + pin) };
  await writeStored('security', security);
  usePin.setState({ isLocked: false });
  hold(security);
}

/** Unlocks the app if the PIN is right. A wrong try is stored before the user hears of it, so closing the app saves none. */
export async function tryPin(pin: string): Promise<boolean> {
  const { security } = usePin.getState();
  if (!security || security.lockoutLeftMs) return false;
  const isRight = (await sha256(security.salt + pin)) === security.pinHash;
  if (!isRight) await keep(security, afterWrongPin(security));
  else if (security.failedAttempts) await keep(security, NO_FAILED_TRIES);
  if (isRight) usePin.setState({ isLocked: false });
  return isRight;
}

export const lock = () => usePin.setState({ isLocked: true });

export async function forgetPin(): Promise<void> {
  lock();
  hold(null);
  await deleteStored('security');
}
