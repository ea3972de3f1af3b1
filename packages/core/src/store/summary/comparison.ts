import { dayOf, earlierPeriod, rangeOfCut, type Day, type Instant, type Period, type CutPeriod } from '../../periods';
import { only, type Sql } from '../database';
import { selectComparedTotals, type ComparedTotals } from './totals';

/** An earlier period, as far as it is fair to count it, and how this one differs. */
export interface Comparison {
  span: CutPeriod;
  earlier: ComparedTotals;
  /** How far this period's figures are above the earlier ones. */
  change: ComparedTotals;
  /** The day of the books' first job, if they began too late to hold the whole earlier period. */
  firstJobDay: Day | null;
}

const differenceOf = (present: ComparedTotals, earlier: ComparedTotals): ComparedTotals => ({
  wheatGrams: present.wheatGrams - earlier.wheatGrams,
  chargesPaise: present.chargesPaise - earlier.chargesPaise,
  paymentsPaise: present.paymentsPaise - earlier.paymentsPaise,
  expensesPaise: present.expensesPaise - earlier.expensesPaise,
  netPaise: present.netPaise - earlier.netPaise,
});

/** A day meets the day before. A month meets the month before, and itself a year ago. One with no figures is left out. */
export async function selectComparisons(
  sql: Sql,
  present: ComparedTotals & { period: Period },
  now: Instant,
): Promise<Comparison[]> {
  const { period } = present;
  const spans = (period.unit === 'day' ? [1] : [1, 12]).map((stepsBack) => earlierPeriod(period, stepsBack, now));
  const ranges = spans.map(rangeOfCut);
  const totals = await selectComparedTotals(sql, ranges);
  const { firstJobAt } = await only<{ firstJobAt: Instant | null }>(
    sql,
    'SELECT min(receivedAt) AS firstJobAt FROM orders WHERE deleted = 0',
  );
  const firstJobDay = firstJobAt === null ? null : dayOf(firstJobAt);
  return spans.flatMap((span, place) => {
    const earlier = totals[place]!;
    if (!Object.values(earlier).some(Boolean)) return [];
    const beganLate = firstJobDay !== null && firstJobDay > dayOf(ranges[place]!.from);
    return { span, earlier, change: differenceOf(present, earlier), firstJobDay: beganLate ? firstJobDay : null };
  });
}
