import type { ReactNode } from 'react';
import { layout } from '../design/layout';
import { useBackButton } from '../native/backButton';
import { View } from '../native/elements';
import { Header } from './Header';

/** The frame of a screen that comes before the books: signing in, the PIN, the first sync. */
export function Gateway({ title, onBack, children }: { title: string; onBack?(): void; children: ReactNode }) {
  // The navigator may lie hidden under the lock screen, and must not hear the button.
  useBackButton(onBack);
  return (
    <View style={layout.fill}>
      <Header title={title} onBack={onBack} />
      {children}
    </View>
  );
}
