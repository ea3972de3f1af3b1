import { needsPinAfter, type ClockReading } from '@mill/core';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { readClocks } from '../native/device';
import { lock } from './pin';

/** Locks the app when it returns after too long. True while it is away, so the books are covered until that is known. */
export function useRelock(): boolean {
  const [isAway, setIsAway] = useState(false);
  useEffect(() => {
    let leftAt: ClockReading | undefined;
    const subscription = AppState.addEventListener('change', (state) => {
      if (state !== 'active') leftAt ??= readClocks();
      else {
        if (leftAt && needsPinAfter(leftAt, readClocks())) lock();
        leftAt = undefined;
      }
      setIsAway(state === 'background');
    });
    return () => subscription.remove();
  }, []);
  return isAway;
}
