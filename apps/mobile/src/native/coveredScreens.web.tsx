import { useIsFocused } from '@react-navigation/native';
import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';

const FILL = { display: 'flex', flexDirection: 'column', flex: 1, minHeight: 0 } as const;

/** The browser neither lays out nor paints what is in it, and keeps its last layout for when it is back in view. */
export function SkippedWhenCovered({ children }: { children: ReactNode }) {
  return <div style={{ ...FILL, contentVisibility: useIsFocused() ? 'visible' : 'hidden' }}>{children}</div>;
}

/** Under any other kind of screen the navigator sets `display: none`, which throws that layout away. */
export const COVERING: NativeStackNavigationOptions = { presentation: 'transparentModal' };
