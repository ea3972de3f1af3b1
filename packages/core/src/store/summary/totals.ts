import type { TimeRange } from '../../periods';
import type { Sql } from '../database';
import { IS_WEIGHED } from '../queries/entrySources';

/** Each figure is a sum over some live rows of one table, by one event time. A `where` is quicker than a test in each sum. */
const SUMS = [
  {
    from: 'orders',
    at: 'receivedAt',
    where: 'cancelled = 0',
    figures: { orders: '1', wheatGrams: 'wheatGrams', chargesPaise: 'changePaise' },
  },
  {
    from: 'orders INDEXED BY orders_by_status',
    at: 'receivedAt',
    where: "status != 'delivered' AND status = 'cancelled'",
    figures: { cancelledOrders: '1' },
  },
  {
    from: 'orders',
    at: 'groundAt',
    where: `cancelled = 0 AND ${IS_WEIGHED}`,
    figures: {
      weighedFlourGrams: 'flourProducedGrams',
      weighedWheatGrams: 'wheatGrams',
      weighedChargesPaise: 'changePaise',
      // Of the grindings that kept their expected yield: their wheat, and that wheat times the yield.
      wheatWithYieldGrams: 'iif(expectedYieldBps IS NULL, 0, wheatGrams)',
      expectedFlourGramBps: 'wheatGrams * expectedYieldBps',
    },
  },
  {
    from: 'orders INDEXED BY orders_unweighed',
    at: 'groundAt',
    where: 'cancelled = 0 AND assumedFlourGrams = flourProducedGrams',
    figures: {
      unweighedFlourGrams: 'flourProducedGrams',
      unweighedWheatGrams: 'wheatGrams',
      unweighedChargesPaise: 'changePaise',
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
  flourProducedGrams: number;
  wheatGroundGrams: number;
  /** The charges of the jobs that were ground. */
  groundChargesPaise: number;
  hasEntries: boolean;
}

type Figure = keyof Sums;

const FIGURES = SUMS.flatMap(({ figures }) => Object.keys(figures)) as Figure[];

/** Sums the wanted figures over each range. The sum of no rows is null. */
function sumsQuery<Wanted extends Figure>(wanted: readonly Wanted[]) {
  const isWanted = (figure: string) => wanted.includes(figure as Wanted);
  // A subquery for each range reads only that range of an index, with nothing to sort or group.
  const subqueries = SUMS.flatMap((source) => {
    const { from, at, figures } = source;
    const live = 'where' in source ? `deleted = 0 AND ${source.where}` : 'deleted = 0';
    const sums = Object.entries(figures).flatMap(([figure, term]) => (isWanted(figure) ? `sum(${term})` : []));
    if (!sums.length) return [];
    return `(SELECT json_array(${sums.join(', ')}) FROM ${from} WHERE ${live} AND ${at} >= since AND ${at} < until)`;
  });
  const statement = `
    WITH ranges AS MATERIALIZED (SELECT key, value ->> 'from' AS since, value ->> 'until' AS until FROM json_each(?))
    SELECT '[' || ${subqueries.join(" || ',' || ")} || ']' AS sums FROM ranges ORDER BY key`;
  const inOrder = FIGURES.filter(isWanted) as Wanted[];

  return async (sql: Sql, ranges: TimeRange[]) =>
    (await sql.all<{ sums: string }>(statement, [JSON.stringify(ranges)])).map((row) => {
      const values = (JSON.parse(row.sums) as (number | null)[][]).flat();
      const sums = {} as Record<Wanted, number>;
      inOrder.forEach((figure, place) => (sums[figure] = values[place] ?? 0));
      return { sums, hasEntries: values.some((value) => value !== null) };
    });
}

export function netOf({
  takenPaise,
  refundsPaise,
  expensesPaise,
}: Pick<Sums, 'takenPaise' | 'refundsPaise' | 'expensesPaise'>) {
  const paymentsPaise = takenPaise - refundsPaise;
  return { paymentsPaise, netPaise: paymentsPaise - expensesPaise };
}

const totalsOf = (sums: Sums, hasEntries: boolean): Totals =>
  Object.assign(sums, netOf(sums), {
    flourProducedGrams: sums.weighedFlourGrams + sums.unweighedFlourGrams,
    wheatGroundGrams: sums.weighedWheatGrams + sums.unweighedWheatGrams,
    groundChargesPaise: sums.weighedChargesPaise + sums.unweighedChargesPaise,
    hasEntries,
  });

const selectSums = sumsQuery(FIGURES);

export const selectTotals = async (sql: Sql, ranges: TimeRange[]): Promise<Totals[]> =>
  (await selectSums(sql, ranges)).map(({ sums, hasEntries }) => totalsOf(sums, hasEntries));

export function addTotals(parts: Totals[]): Totals {
  const sums = {} as Sums;
  for (const figure of FIGURES) sums[figure] = parts.reduce((sum, part) => sum + part[figure], 0);
  return totalsOf(
    sums,
    parts.some((part) => part.hasEntries),
  );
}

export type ComparedTotals = Pick<
  Totals,
  'wheatGrams' | 'chargesPaise' | 'paymentsPaise' | 'expensesPaise' | 'netPaise'
>;

const selectComparedSums = sumsQuery(['wheatGrams', 'chargesPaise', 'takenPaise', 'refundsPaise', 'expensesPaise']);

/** Reads no grindings or deliveries, which are half of the rows. */
export const selectComparedTotals = async (sql: Sql, ranges: TimeRange[]): Promise<ComparedTotals[]> =>
  (await selectComparedSums(sql, ranges)).map(({ sums }) => {
    const { wheatGrams, chargesPaise, expensesPaise } = sums;
    return { wheatGrams, chargesPaise, expensesPaise, ...netOf(sums) };
  });
