import { useEffect } from 'react';
import { BackHandler, Platform } from 'react-native';

/** Takes Android's back button away from any navigator. With no handler, it closes the app. */
export function useBackButton(onBack: (() => void) | undefined): void {
  useEffect(() => {
    if (Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      (onBack ?? BackHandler.exitApp)();
      return true;
    });
    return () => subscription.remove();
  }, [onBack]);
}
