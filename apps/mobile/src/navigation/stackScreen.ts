import type { ComponentType } from 'react';
import type { Routes, ScreenProps } from './routes';

interface StackScreen<Name extends keyof Routes> {
  component: ComponentType<ScreenProps<Name>>;
  title(params: Routes[Name]): string;
  /** Staff cannot open it. */
  isOwners?: boolean;
}

/** The screens that a feature adds to the stack. */
export type StackScreens = { [Name in keyof Routes]?: StackScreen<Name> };
