import { useEffect, type ReactNode } from 'react';
import { BackHandler, View } from 'react-native';
import { layout } from '../design/layout';
import { Header } from './Header';

/** The frame of a screen that comes before the books: signing in, the PIN, the first sync. */
export function Gateway({ title, onBack, children }: { title: string; onBack?(): void; children: ReactNode }) {
  useEffect(() => {
    // Android's back button must not reach the navigator that lies hidden under the lock screen.
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      (onBack ?? BackHandler.exitApp)();
      return true;
    });
    return () => subscription.remove();
  }, [onBack]);
  return (
    <View style={layout.fill}>
      <Header title={title} onBack={onBack} />
      {children}
    </View>
  );
}
