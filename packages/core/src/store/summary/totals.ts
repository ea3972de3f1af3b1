import type { TimeRange } from '../../periods';
import type { Sql } from '../database';

/** Each figure is a sum over the live rows of one table, by one event time. */
const SUMS = [
  {
    from: 'orders',
    at: 'receivedAt',
    figures: {
      jobs: 'NOT cancelled',
      cancelledJobs: 'cancelled',
      wheatGrams: 'iif(cancelled, 0, wheatGrams)',
      chargesPaise: 'changePaise',
    },
  },
  {
    from: 'orders',
    at: 'groundAt',
    figures: { flourProducedGrams: 'flourProducedGrams', wheatGroundGrams: 'wheatGrams' },
  },
  { from: 'deliveries', at: 'deliveredAt', figures: { flourDeliveredGrams: 'iif(customerId IS NULL, 0, flourGrams)' } },
  { from: 'payments', at: 'paidAt', figures: { takenPaise: 'amountPaise' } },
  {
    from: 'adjustments',
    at: 'madeAt',
    figures: {
      broughtForwardPaise: "iif(kind = 'opening', amountPaise, 0)",
      writtenOffPaise: "iif(kind = 'writeOff', amountPaise, 0)",
      refundsPaise: "iif(kind = 'refund', amountPaise, 0)",
    },
  },
  { from: 'expenses', at: 'spentAt', figures: { expensesPaise: 'amountPaise' } },
] as const;

type KeysOf<Each> = Each extends unknown ? keyof Each : never;
type Sums = Record<KeysOf<(typeof SUMS)[number]['figures']>, number>;

/** The figures that add up from days to a month. */
export interface Totals extends Sums {
  /** Taken, less refunds. */
  paymentsPaise: number;
  netPaise: number;
  hasEntries: boolean;
}

const FIGURES = SUMS.flatMap(({ figures }) => Object.keys(figures)) as (keyof Sums)[];

// A subquery for each range reads only that range of an index, with nothing to sort or group.
const SELECT_SUMS = `
  WITH ranges AS MATERIALIZED (SELECT key, value ->> 'from' AS since, value ->> 'until' AS until FROM json_each(?))
  SELECT json_array(${SUMS.map(
    ({ from, at, figures }) => `json((
      SELECT json_array(${Object.values(figures)
        .map((figure) => `sum(${figure})`)
        .join(', ')})
      FROM ${from} WHERE deleted = 0 AND ${at} >= since AND ${at} < until))`,
  ).join(', ')}) AS sums
  FROM ranges ORDER BY key`;

function totalsOf(sumOf: (figure: keyof Sums, index: number) => number, hasEntries: boolean): Totals {
  const sums = Object.fromEntries(FIGURES.map((figure, index) => [figure, sumOf(figure, index)])) as Sums;
  const paymentsPaise = sums.takenPaise - sums.refundsPaise;
  return { ...sums, paymentsPaise, netPaise: paymentsPaise - sums.expensesPaise, hasEntries };
}

export async function selectTotals(sql: Sql, ranges: TimeRange[]): Promise<Totals[]> {
  const found = await sql.all<{ sums: string }>(SELECT_SUMS, [JSON.stringify(ranges)]);
  return found.map(({ sums }) => {
    // The sum of no rows is NULL, which tells an empty day from one whose entries come to 0.
    const values = (JSON.parse(sums) as (number | null)[][]).flat();
    return totalsOf(
      (_, index) => values[index] ?? 0,
      values.some((value) => value !== null),
    );
  });
}

export const addTotals = (parts: Totals[]): Totals =>
  totalsOf(
    (figure) => parts.reduce((sum, part) => sum + part[figure], 0),
    parts.some((part) => part.hasEntries),
  );
