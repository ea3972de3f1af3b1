import { createContext, use, useLayoutEffect } from 'react';

export const SetTitleContext = createContext<(title: string | undefined) => void>(() => undefined);

/** For a screen that knows a better title than its route does, such as its customer's name. */
export function useScreenTitle(title: string | undefined): void {
  const setTitle = use(SetTitleContext);
  useLayoutEffect(() => setTitle(title), [setTitle, title]);
}
