// Where the drawer's money is in the books. A round-off moves none.
import { DAY_MS, type TimeRange } from '../../periods';
import type { CashFlow, CashLine, Cut } from '../../rules/drawer';
import { only, type Sql } from '../database';

const IS_CASH = "method = 'cash'";

const ENTRY_SOURCES = [
  { table: 'payments', at: 'paidAt', where: IS_CASH, flow: "'cashIn'", paise: 'amountPaise' },
  {
    table: 'adjustments',
    at: 'madeAt',
    where: `kind = 'refund' AND ${IS_CASH}`,
    flow: "'cashOut'",
    paise: '-amountPaise',
  },
  { table: 'expenses', at: 'spentAt', where: IS_CASH, flow: "'cashOut'", paise: '-amountPaise' },
].map((source) => ({ ...source, isAnyTime: 'dayOnly' }));

const SOURCES = [
  ...ENTRY_SOURCES,
  {
    table: 'drawerRecords',
    at: 'madeAt',
    where: "kind IN ('putIn', 'takenHome')",
    flow: 'kind',
    paise: "iif(kind = 'putIn', 1, -1) * amountPaise",
    // The Owner says which side of the count it is on, and its time keeps that.
    isAnyTime: '0',
  },
];

type Source = (typeof SOURCES)[number];

const between = ({ at, where }: Source, from: string, until: string) =>
  `deleted = 0 AND ${where} AND ${at} >= ${from} AND ${at} < ${until}`;

const SELECT_LINES = `SELECT json_group_array(json_array(id, at, paise, isAnyTime, flow)) AS lines FROM (${SOURCES.map(
  (source) => `SELECT id, ${source.at} AS at, ${source.paise} AS paise, ${source.isAnyTime} AS isAnyTime,
    ${source.flow} AS flow FROM ${source.table} WHERE ${between(source, '?1', '?2')}`,
).join(' UNION ALL ')} ORDER BY at DESC LIMIT ?3)`;

export type FlowLine = CashLine & { flow: CashFlow };

/** Newest first. */
export async function selectCashLines(sql: Sql, { from, until }: TimeRange, limit = -1): Promise<FlowLine[]> {
  const { lines } = await only<{ lines: string }>(sql, SELECT_LINES, [from, until, limit]);
  const found: [string, number, number, number, CashFlow][] = JSON.parse(lines);
  return found.map(([id, at, paise, isAnyTime, flow]) => ({ id, at, paise, isAnyTime: !!isAnyTime, flow }));
}

/** What `cash_days` must hold. */
export const TRUE_CASH_DAYS = `SELECT utcDay, sum(paise) AS changePaise FROM (${SOURCES.map(
  ({ table, at, where, paise }) =>
    `SELECT ${at} / ${DAY_MS} AS utcDay, ${paise} AS paise FROM ${table} WHERE deleted = 0 AND ${where}`,
).join(' UNION ALL ')}) GROUP BY 1 HAVING changePaise != 0`;

const sumOf = (paise: string, from: string) => `(SELECT ifnull(sum(${paise}), 0) FROM ${from})`;

const REST_OF_UTC_DAY = SOURCES.map((source) =>
  sumOf(source.paise, `${source.table} WHERE ${between(source, 'cutAt', `(lastDay + 1) * ${DAY_MS}`)}`),
);

const ANY_TIME_LATER = ENTRY_SOURCES.map((source) =>
  sumOf(
    source.paise,
    `${source.table} INDEXED BY ${source.table}_touched WHERE dayOnly = 1 AND ${between(source, 'cutAt', 'anyTimeUntil')}`,
  ),
);

const SELECT_STEPS = `
  WITH cuts AS MATERIALIZED (SELECT key, value ->> 0 AS cutAt, value ->> 1 AS anyTimeUntil, value ->> 2 AS dayBefore,
    value ->> 3 AS lastDay FROM json_each(?))
  SELECT ${sumOf('changePaise', 'cash_days WHERE utcDay > dayBefore AND utcDay <= lastDay')} AS daysPaise,
    ${REST_OF_UTC_DAY.join(' + ')} - ${ANY_TIME_LATER.join(' - ')} AS laterPaise
  FROM cuts ORDER BY key`;

/**
 * The cash before each cut, which are given oldest first. The sums all start from one unstated moment, so only their
 * differences mean anything. Each is whole UTC days, less the few lines of the last that come after the cut.
 */
export async function selectCashBefore(sql: Sql, cuts: Cut[]): Promise<number[]> {
  const utcDays = cuts.map(({ at }) => Math.floor(at / DAY_MS));
  const spans = cuts.map((cut, index) => [cut.at, cut.anyTimeUntil, utcDays[Math.max(0, index - 1)], utcDays[index]]);
  const steps = await sql.all<{ daysPaise: number; laterPaise: number }>(SELECT_STEPS, [JSON.stringify(spans)]);
  let wholeDaysPaise = 0;
  return steps.map(({ daysPaise, laterPaise }) => (wholeDaysPaise += daysPaise) - laterPaise);
}
