import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';

const FILL = { display: 'flex', flexDirection: 'column', flex: 1, minHeight: 0 } as const;

/** A browser would lay out and paint every tab under the one in view, each time that a form closes. */
export function SkippedWhenCovered({ children }: { children: ReactNode }) {
  return <div style={{ ...FILL, contentVisibility: useIsFocused() ? 'visible' : 'hidden' }}>{children}</div>;
}
