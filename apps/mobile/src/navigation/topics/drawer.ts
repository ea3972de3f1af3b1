import type { Day } from '@mill/core';

export type DrawerRoutes = {
  CloseDay: { day: Day };
};
