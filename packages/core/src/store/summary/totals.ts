import type { TimeRange } from '../../periods';
import type { Sql } from '../database';

/** Flour that was only worked out from the expected yield says nothing about the real yield. */
export const IS_WEIGHED = 'assumedFlourGrams IS NOT flourProducedGrams';

/** Each figure is a sum over the live rows of one table, by one event time. */
const SUMS = [
  {
    from: 'orders',
    at: 'receivedAt',
    figures: {
      orders: 'NOT cancelled',
      cancelledOrders: 'cancelled',
      wheatGrams: 'iif(cancelled, 0, wheatGrams)',
      chargesPaise: 'changePaise',
    },
  },
  {
    from: 'orders',
    at: 'groundAt',
    where: 'cancelled = 0',
    figures: {
      flourProducedGrams: 'flourProducedGrams',
      wheatGroundGrams: 'wheatGrams',
      weighedFlourGrams: `iif(${IS_WEIGHED}, flourProducedGrams, 0)`,
      weighedWheatGrams: `iif(${IS_WEIGHED}, wheatGrams, 0)`,
      // Of the weighed grindings that kept their expected yield: their wheat, and that wheat times the yield.
      wheatWithYieldGrams: `iif(${IS_WEIGHED} AND expectedYieldBps IS NOT NULL, wheatGrams, 0)`,
      expectedFlourGramBps: `iif(${IS_WEIGHED}, wheatGrams * expectedYieldBps, 0)`,
    },
  },
  { from: 'deliveries', at: 'deliveredAt', figures: { flourDeliveredGrams: 'iif(customerId IS NULL, 0, flourGrams)' } },
  { from: 'payments', at: 'paidAt', figures: { takenPaise: 'amountPaise', roundedOffPaise: 'roundOffPaise' } },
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

type Source = (typeof SUMS)[number];

const figuresOf = (sources: readonly Source[]) =>
  sources.flatMap(({ figures }) => Object.keys(figures)) as (keyof Sums)[];

const FIGURES = figuresOf(SUMS);

function totalsOf(sumOf: (figure: keyof Sums) => number, hasEntries: boolean): Totals {
  const totals = { hasEntries } as Totals;
  for (const figure of FIGURES) totals[figure] = sumOf(figure);
  totals.paymentsPaise = totals.takenPaise - totals.refundsPaise;
  totals.netPaise = totals.paymentsPaise - totals.expensesPaise;
  return totals;
}

function totalsQuery(sources: readonly Source[]) {
  const figures = figuresOf(sources);
  // A subquery for each range reads only that range of an index, with nothing to sort or group.
  const subqueries = sources.map((source) => {
    const { from, at, figures } = source;
    const live = 'where' in source ? `deleted = 0 AND ${source.where}` : 'deleted = 0';
    const sums = Object.values(figures).map((figure) => `sum(${figure})`);
    return `(SELECT json_array(${sums.join(', ')}) FROM ${from} WHERE ${live} AND ${at} >= since AND ${at} < until)`;
  });
  const statement = `
    WITH ranges AS MATERIALIZED (SELECT key, value ->> 'from' AS since, value ->> 'until' AS until FROM json_each(?))
    SELECT '[' || ${subqueries.join(" || ',' || ")} || ']' AS sums FROM ranges ORDER BY key`;

  return async (sql: Sql, ranges: TimeRange[]): Promise<Totals[]> =>
    (await sql.all<{ sums: string }>(statement, [JSON.stringify(ranges)])).map(({ sums }) => {
      // The sum of no rows is NULL, which tells an empty day from one whose entries come to 0.
      const values = (JSON.parse(sums) as (number | null)[][]).flat();
      return totalsOf(
        (figure) => values[figures.indexOf(figure)] ?? 0,
        values.some((value) => value !== null),
      );
    });
}

export const selectTotals = totalsQuery(SUMS);

/** Leaves out the orders and deliveries, which are most of the rows and none of the net. */
export const selectMoneyTotals = totalsQuery(SUMS.filter(({ from }) => from !== 'orders' && from !== 'deliveries'));

export const addTotals = (parts: Totals[]): Totals =>
  totalsOf(
    (figure) => parts.reduce((sum, part) => sum + part[figure], 0),
    parts.some((part) => part.hasEntries),
  );
