import { rangeOfDays, type Day, type TimeRange } from '../../periods';
import { cutAt, isBefore, type CashFlow, type CashLine } from '../../rules/drawer';
import type { Sql } from '../database';
import { selectCashBefore, selectCashLines, type FlowLine } from './cashLines';
import { selectDayReadings, type DrawerReading } from './readings';
import { changesSince, selectSeen, type LineChange } from './seen';

/** Each is 0 or more. `netPaise` is what they added to the drawer. */
export type Flows = Record<`${CashFlow}Paise` | 'netPaise', number>;

export interface DayCount extends DrawerReading {
  /** Below 0 when the drawer was short. Null when the morning's cash is not known. */
  overPaise: number | null;
  after: Flows;
  /** Entries from before the count that have arrived, changed or gone since. */
  changes: LineChange[];
  /** What should have been there has moved by this much more than `changes` explain, as when an earlier count is changed. */
  earlierChangePaise: number;
  /** Whether customers' cash or expenses differ in any way from what was counted. */
  isCashChanged: boolean;
}

/** Morning cash + `flows` = what should be in the drawer. A null figure is not known. */
export interface DrawerDay {
  unit: 'day';
  day: Day;
  /** The reading that the morning's cash comes from. */
  base: DrawerReading | null;
  morningPaise: number | null;
  /** Up to the count, or for the whole day if there is none. */
  flows: Flows;
  expectedPaise: number | null;
  count: DayCount | null;
  leftPaise: number | null;
}

/** A new count covers the whole day so far, whatever an earlier count of it found. */
export const expectedAtNewCount = ({ expectedPaise, count }: DrawerDay) =>
  expectedPaise === null ? null : expectedPaise + (count?.after.netPaise ?? 0);

function flowsOf(lines: FlowLine[]): Flows {
  const flows = { cashInPaise: 0, cashOutPaise: 0, putInPaise: 0, takenHomePaise: 0, netPaise: 0 };
  for (const { flow, paise } of lines) {
    flows[`${flow}Paise`] += Math.abs(paise);
    flows.netPaise += paise;
  }
  return flows;
}

async function selectMorningPaise(sql: Sql, base: DrawerReading, { from }: TimeRange): Promise<number> {
  // After a change of time zone, a typed morning can lie inside the day.
  const isEarlier = base.at <= from;
  const [first, second] = await selectCashBefore(sql, isEarlier ? [base, cutAt(from)] : [cutAt(from), base]);
  return base.paise + (isEarlier ? second! - first! : first! - second!);
}

async function selectLineChanges(
  sql: Sql,
  range: TimeRange,
  dayLines: CashLine[],
  count: DrawerReading,
  base?: DrawerReading,
) {
  const seen = await selectSeen(sql, count.id);
  if (!seen) return [];
  const earlierLines = await selectCashLines(sql, { from: seen.from, until: range.from });
  const span = { base: base ?? cutAt(range.from), dayStart: range.from, count };
  return changesSince(seen, [...dayLines, ...earlierLines], span);
}

function countOf(count: DrawerReading, expectedPaise: number | null, after: Flows, changes: LineChange[]): DayCount {
  const explainedPaise = changes.reduce((sum, { thenPaise, nowPaise }) => sum + nowPaise - thenPaise, 0);
  const { expectedThenPaise } = count;
  const isComparable = expectedPaise !== null && expectedThenPaise !== null;
  const earlierChangePaise = isComparable ? expectedPaise - expectedThenPaise - explainedPaise : 0;
  return {
    ...count,
    overPaise: expectedPaise === null ? null : count.paise - expectedPaise,
    after,
    changes,
    earlierChangePaise,
    isCashChanged: [changes.length, earlierChangePaise, after.cashInPaise, after.cashOutPaise].some(Boolean),
  };
}

export async function selectDrawerDay(sql: Sql, day: Day): Promise<DrawerDay> {
  const range = rangeOfDays(day, day);
  const { base, count } = await selectDayReadings(sql, range);
  const lines = await selectCashLines(sql, range);
  const morningPaise = base ? await selectMorningPaise(sql, base, range) : null;
  const flows = flowsOf(count ? lines.filter((line) => isBefore(line, count)) : lines);
  const expectedPaise = morningPaise === null ? null : morningPaise + flows.netPaise;
  const equation = { unit: 'day', day, base: base ?? null, morningPaise, flows, expectedPaise } as const;
  if (!count) return { ...equation, count: null, leftPaise: expectedPaise };

  const after = flowsOf(lines.filter((line) => !isBefore(line, count)));
  const changes = await selectLineChanges(sql, range, lines, count, base);
  return { ...equation, count: countOf(count, expectedPaise, after, changes), leftPaise: count.paise + after.netPaise };
}
