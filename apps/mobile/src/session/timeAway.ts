import { needsPinAfter, type ClockReading } from '@mill/core';
import { AppState } from 'react-native';
import { create } from 'zustand';
import { readClocks } from '../native/device';

/** Also true in iOS's app switcher, where the app is on show but not active. */
export const useIsAway = create(() => false);

/** For the life of the process, and not of a screen: Android can destroy the screens and keep JavaScript running. */
export function watchTimeAway(onBackAfterTooLong: () => void): void {
  let leftAt: ClockReading | undefined;
  AppState.addEventListener('change', (state) => {
    if (state !== 'active') leftAt ??= readClocks();
    else {
      if (leftAt && needsPinAfter(leftAt, readClocks())) onBackAfterTooLong();
      leftAt = undefined;
    }
    useIsAway.setState(state !== 'active', true);
  });
}
