import type { Books } from '@mill/core';
import type { ComponentType } from 'react';
import { backupScreens } from '../features/backup/screens';
import { collectScreens } from '../features/collect/screens';
import { customersScreens } from '../features/customers/screens';
import { entriesScreens } from '../features/entries/screens';
import { homeScreens } from '../features/home/screens';
import { ordersScreens } from '../features/orders/screens';
import { pinScreens } from '../features/pin/screens';
import { reportsScreens } from '../features/reports/screens';
import { drawerScreens } from '../features/reports/drawer/screens';
import { settingsScreens } from '../features/settings/screens';
import { syncScreens } from '../features/sync/screens';
import { toCheckScreens } from '../features/toCheck/screens';
import type { Routes } from '../navigation/routes';

/** Each feature has checked its screens against their routes' parameters, so here they can be treated alike. */
interface AnyScreen {
  name: keyof Routes;
  component: ComponentType;
  title(params: unknown): string;
  readAhead?(books: Books, params: unknown): Promise<unknown>;
  isOwners?: boolean;
}

export const STACK_SCREENS = Object.entries({
  ...backupScreens,
  ...collectScreens,
  ...customersScreens,
  ...entriesScreens,
  ...homeScreens,
  ...ordersScreens,
  ...pinScreens,
  ...reportsScreens,
  ...drawerScreens,
  ...settingsScreens,
  ...syncScreens,
  ...toCheckScreens,
}).map(([name, screen]) => ({ name, ...screen }) as AnyScreen);

export function readAheadFor(name: keyof Routes, books: Books, params: unknown): void {
  const screen = STACK_SCREENS.find((each) => each.name === name);
  // After a failure the screen reads again, and says why.
  screen?.readAhead?.(books, params).catch(() => undefined);
}
