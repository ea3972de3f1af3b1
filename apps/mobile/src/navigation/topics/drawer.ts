import type { ChangeFilter, Day, DrawerFigure, DrawerKind, Period } from '@mill/core';

export type DrawerRoutes = {
  CloseDay: { day: Day };
  DrawerForm: { id?: string; day: Day; kind: DrawerKind };
  DrawerFigure: DrawerFigure;
  UnevenDays: { period: Period };
  Changes: { period: Period; filter?: ChangeFilter };
};
