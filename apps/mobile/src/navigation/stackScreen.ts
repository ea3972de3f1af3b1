import type { Books } from '@mill/core';
import type { ComponentType } from 'react';
import type { Routes, ScreenProps } from './routes';

interface StackScreen<Name extends keyof Routes> {
  component: ComponentType<ScreenProps<Name>>;
  title(params: Routes[Name]): string;
  /** Reads what it will show, as a link to it is pressed. */
  readAhead?(books: Books, params: Routes[Name]): Promise<unknown>;
  /** Staff cannot open it. */
  isOwners?: boolean;
}

/** The screens that a feature adds to the stack. */
export type StackScreens = { [Name in keyof Routes]?: StackScreen<Name> };
