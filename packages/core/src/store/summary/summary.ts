import type { Period } from '../../periods';
import { nowIn, type Books } from '../books';
import type { Sql } from '../database';
import { selectDrawerDay, type DrawerDay } from '../drawer/day';
import { selectDrawerMonth, type DrawerMonth } from '../drawer/month';
import { selectChanges, type Changes } from './changes';
import { selectComparisons, type Comparison } from './comparison';
import { selectDuesTotals, type DuesTotals } from './dues';
import { perKgOf, selectExpectedYield, type PerKg } from './grinding';
import { selectTakings, type Takings } from './takings';

export interface Dues extends DuesTotals {
  openingPaise: number;
  closingPaise: number;
}

export interface Summary extends Takings {
  /** What was expected of the weighed grindings when they were done. Null when there are none. */
  expectedYieldBps: number | null;
  /** Null when nothing was ground. */
  perKg: PerKg | null;
  dues: Dues;
  comparisons: Comparison[];
  drawer: DrawerDay | DrawerMonth;
  /** Null when nothing was deleted, changed, back-dated or rounded off. */
  changes: Changes | null;
}

async function selectPeriodDues(sql: Sql, takings: Takings): Promise<Dues> {
  const { owedPaise, advancePaise } = await selectDuesTotals(sql, takings.range.until);
  const closingPaise = owedPaise - advancePaise;
  const risePaise =
    takings.broughtForwardPaise +
    takings.chargesPaise -
    takings.paymentsPaise -
    takings.writtenOffPaise -
    takings.roundedOffPaise;
  return { openingPaise: closingPaise - risePaise, closingPaise, owedPaise, advancePaise };
}

/** Every figure of a day or a month, in the device's time zone. */
export function readSummary(books: Books, period: Period): Promise<Summary> {
  return books.database.read(async (sql) => {
    const takings = await selectTakings(sql, period);
    return {
      ...takings,
      expectedYieldBps: await selectExpectedYield(sql, takings),
      perKg: perKgOf(takings),
      dues: await selectPeriodDues(sql, takings),
      comparisons: await selectComparisons(sql, takings, nowIn(books)),
      drawer: await (period.unit === 'day' ? selectDrawerDay(sql, period.day) : selectDrawerMonth(sql, takings.range)),
      changes: await selectChanges(sql, takings.range),
    };
  });
}
