import type { Period, TimeRange } from '../../periods';
import type { Sql } from '../database';
import { selectDrawerDay, type DrawerDay } from '../drawer/day';
import { selectDrawerMonth, type DrawerMonth } from '../drawer/month';

export type Drawer = DrawerDay | DrawerMonth;

export function selectDrawer(sql: Sql, { period, range }: { period: Period; range: TimeRange }): Promise<Drawer> {
  return period.unit === 'day' ? selectDrawerDay(sql, period.day) : selectDrawerMonth(sql, range);
}
