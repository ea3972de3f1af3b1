import {
  daysOf,
  earlierDays,
  rangeOf,
  rangeOfDays,
  startOfDay,
  type Day,
  type Period,
  type TimeRange,
} from '../../periods';
import { scaleHalfUp, shareBpsOf } from '../../quantities/decimal';
import { valueAt } from '../../rows/history';
import type { Books } from '../books';
import type { Sql } from '../database';
import type { CustomerLine } from '../queries/customers';
import { readMill } from '../readRows';
import { selectBreakdown, type Breakdown } from './breakdown';
import { selectBalances } from './dues';
import { addTotals, selectMoneyTotals, selectTotals, type Totals } from './totals';

const LARGEST_DEBTS = 5;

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

export interface Dues {
  openingPaise: number;
  closingPaise: number;
  owedPaise: number;
  advancePaise: number;
  largestDebts: CustomerLine[];
}

/** How far this period's figures are above those of the days before. */
export interface Comparison extends ReturnType<typeof earlierDays> {
  paymentsChangePaise: number;
  expensesChangePaise: number;
  netChangePaise: number;
}

export interface Summary extends Takings {
  /** What was expected of the weighed grindings when they were done. Null when there are none. */
  expectedYieldBps: number | null;
  dues: Dues;
  /** Null when those days have no entries. */
  comparison: Comparison | null;
}

async function selectTakings(sql: Sql, period: Period): Promise<Takings> {
  const range = rangeOf(period);
  const dayNames = daysOf(period);
  const starts = dayNames.map(startOfDay);
  const perDay = await selectTotals(
    sql,
    starts.map((from, index) => ({ from, until: starts[index + 1] ?? range.until })),
  );
  const totals = addTotals(perDay);
  return {
    ...totals,
    ...(await selectBreakdown(sql, range)),
    period,
    range,
    days: perDay.map((each, index) => ({ ...each, day: dayNames[index]! })),
    yieldBps: totals.weighedWheatGrams ? shareBpsOf(totals.weighedFlourGrams, totals.weighedWheatGrams) : null,
  };
}

async function selectExpectedYield(sql: Sql, takings: Takings): Promise<number | null> {
  const { weighedWheatGrams, wheatWithYieldGrams, expectedFlourGramBps, range } = takings;
  if (!weighedWheatGrams) return null;
  const usualBps = valueAt(await readMill(sql), 'expectedYieldBps', range.from);
  return scaleHalfUp(expectedFlourGramBps + (weighedWheatGrams - wheatWithYieldGrams) * usualBps, 1, weighedWheatGrams);
}

async function selectDues(sql: Sql, takings: Takings): Promise<Dues> {
  const { owedPaise, advancePaise, customers } = await selectBalances(sql, takings.range.until, 'owed', LARGEST_DEBTS);
  const closingPaise = owedPaise - advancePaise;
  const risePaise =
    takings.broughtForwardPaise +
    takings.chargesPaise -
    takings.paymentsPaise -
    takings.writtenOffPaise -
    takings.roundedOffPaise;
  return { openingPaise: closingPaise - risePaise, closingPaise, owedPaise, advancePaise, largestDebts: customers };
}

async function selectComparison(sql: Sql, takings: Takings, today: Day): Promise<Comparison | null> {
  const days = earlierDays(takings.period, today);
  const ranges = [rangeOfDays(days.first, days.last)];
  const earlier = (await selectMoneyTotals(sql, ranges))[0]!;
  if (!earlier.hasEntries && !(await selectTotals(sql, ranges))[0]!.hasEntries) return null;
  return {
    ...days,
    paymentsChangePaise: takings.paymentsPaise - earlier.paymentsPaise,
    expensesChangePaise: takings.expensesPaise - earlier.expensesPaise,
    netChangePaise: takings.netPaise - earlier.netPaise,
  };
}

export const readTakings = (books: Books, period: Period) => books.database.read((sql) => selectTakings(sql, period));

/** Every figure of a day or a month, in the device's time zone. */
export function readSummary(books: Books, period: Period, today: Day): Promise<Summary> {
  return books.database.read(async (sql) => {
    const takings = await selectTakings(sql, period);
    return {
      ...takings,
      expectedYieldBps: await selectExpectedYield(sql, takings),
      dues: await selectDues(sql, takings),
      comparison: await selectComparison(sql, takings, today),
    };
  });
}
