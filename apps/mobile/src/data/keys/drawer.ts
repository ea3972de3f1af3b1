import type { ChangeFilter, Day, DrawerFigure, Period } from '@mill/core';
import { named } from './named';

export const drawerKeys = {
  changeList: named<[period: Period, filter?: ChangeFilter]>('changeList'),
  changes: named<[period: Period]>('changes'),
  closingDay: named<[day: Day]>('closingDay'),
  drawerDay: named<[day: Day]>('drawerDay'),
  drawerFigure: named<[figure: DrawerFigure]>('drawerFigure'),
  drawerFigureList: named<[figure: DrawerFigure]>('drawerFigureList'),
  drawerMonth: named<[day: Day]>('drawerMonth'),
};
