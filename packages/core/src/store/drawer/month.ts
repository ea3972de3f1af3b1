import type { Day, TimeRange } from '../../periods';
import { only, type Sql } from '../database';
import { selectCashBefore } from './cashLines';
import { selectReadings } from './readings';

export interface UnevenDay {
  day: Day;
  countedPaise: number;
  /** Below 0 when the drawer was short. */
  overPaise: number;
  /** What should have been there is no longer what it was at the count. */
  isRestated: boolean;
}

export interface DrawerMonth {
  unit: 'month';
  takenHomePaise: number;
  putInPaise: number;
  /** The days whose count could be held against a morning's cash. */
  checkedDays: number;
  /** Those of them that were short or over. */
  unevenDays: UnevenDay[];
  overPaise: number;
}

const moved = (kind: string) => `ifnull(sum(amountPaise) FILTER (WHERE kind = '${kind}'), 0) AS ${kind}Paise`;

const SELECT_MOVED = `SELECT ${moved('takenHome')}, ${moved('putIn')} FROM drawerRecords
  WHERE deleted = 0 AND madeAt >= ? AND madeAt < ?`;

async function selectCheckedDays(sql: Sql, range: TimeRange): Promise<UnevenDay[]> {
  const readings = await selectReadings(sql, range);
  if (readings.length < 2) return [];
  const cashBefore = await selectCashBefore(sql, readings);
  return readings.flatMap(({ kind, at, day, paise, expectedThenPaise }, index) => {
    const base = readings[index - 1];
    const isMonthsCount = kind === 'count' && at >= range.from;
    if (!base || !isMonthsCount) return [];
    const expectedPaise = base.paise + cashBefore[index]! - cashBefore[index - 1]!;
    const isRestated = expectedThenPaise !== null && expectedThenPaise !== expectedPaise;
    return { day, countedPaise: paise, overPaise: paise - expectedPaise, isRestated };
  });
}

export async function selectDrawerMonth(sql: Sql, range: TimeRange): Promise<DrawerMonth> {
  const checked = await selectCheckedDays(sql, range);
  return {
    unit: 'month',
    ...(await only<Pick<DrawerMonth, 'takenHomePaise' | 'putInPaise'>>(sql, SELECT_MOVED, [range.from, range.until])),
    checkedDays: checked.length,
    unevenDays: checked.filter(({ overPaise }) => overPaise !== 0),
    overPaise: checked.reduce((sum, { overPaise }) => sum + overPaise, 0),
  };
}
