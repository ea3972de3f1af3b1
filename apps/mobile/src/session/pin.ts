import type { Instant } from '@mill/core';
import { Keyboard } from 'react-native';
import { create } from 'zustand';
import { PinGuard } from './pinGuard';

/** The PIN of whoever is signed in. */
export const appPin = new PinGuard('security');

export const usePin = create(() => ({ isLocked: true }));

export function lock(): void {
  if (usePin.getState().isLocked) return;
  // A field under the lock screen would keep the keyboard, and take what is typed.
  Keyboard.dismiss();
  usePin.setState({ isLocked: true });
}

export const unlock = () => usePin.setState({ isLocked: false });

// Wrong tries at Change PIN count too.
appPin.store.subscribe((security) => {
  if (!security || security.lockoutLeftMs) lock();
});

export async function choosePin(pin: string): Promise<void> {
  await appPin.choose(pin);
  unlock();
}

const keptPins = new Map<string, PinGuard>();

/** The PIN that shelved books were last kept under. */
export function keptPin(fileName: string): PinGuard {
  if (!keptPins.has(fileName)) keptPins.set(fileName, new PinGuard(`pin.${fileName}`));
  return keptPins.get(fileName)!;
}

export function hearServerTime(serverAt: Instant): void {
  for (const guard of [appPin, ...keptPins.values()]) void guard.countWait(serverAt);
}
