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

export function hearServerTime(serverAt: Instant): void {
  void appPin.countWait(serverAt);
}
