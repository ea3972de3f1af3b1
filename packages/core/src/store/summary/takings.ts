import { daysOf, rangeOfCut, startOfDay, type Day, type Period, type CutPeriod, type TimeRange } from '../../periods';
import { shareBpsOf } from '../../quantities/decimal';
import type { Books } from '../books';
import type { Sql } from '../database';
import { selectBreakdown, type Breakdown } from './breakdown';
import { addTotals, selectTotals, type Totals } from './totals';

export type DayTotals = Totals & { day: Day };

/** A period's own entries, added up. Home shows this much. */
export interface Takings extends Totals, Breakdown {
  period: Period;
  range: TimeRange;
  /** Every day of the period. They add up to it. */
  days: DayTotals[];
  /** Of the flour that was weighed. Null when none was. */
  yieldBps: number | null;
}

export async function selectTakings(sql: Sql, span: CutPeriod): Promise<Takings> {
  const range = rangeOfCut(span);
  const dayNames = daysOf(span);
  const starts = dayNames.map((day) => Math.min(startOfDay(day), range.until));
  const perDay = await selectTotals(
    sql,
    starts.map((from, index) => ({ from, until: starts[index + 1] ?? range.until })),
  );
  const totals = addTotals(perDay);
  return {
    ...totals,
    ...(await selectBreakdown(sql, range)),
    period: span,
    range,
    days: perDay.map((each, index) => Object.assign(each, { day: dayNames[index]! })),
    yieldBps: totals.weighedWheatGrams ? shareBpsOf(totals.weighedFlourGrams, totals.weighedWheatGrams) : null,
  };
}

export const readTakings = (books: Books, span: CutPeriod) => books.database.read((sql) => selectTakings(sql, span));
