import type { Instant } from '../../periods';
import { ACCOUNT_TABLES } from '../../rows/tableLists';
import { TABLES } from '../../rows/tables';
import type { Books } from '../books';
import { only, type Sql } from '../database';
import { PAGE_ROWS, pageOf, type Page } from '../queries/conditions';
import { IS_NAMESAKE, STANDING, type CustomerLine } from '../queries/customers';

export type DuesSide = 'owed' | 'advance' | 'both';

export interface DuesTotals {
  owedPaise: number;
  advancePaise: number;
}

export interface Balances extends DuesTotals {
  /** The largest first. */
  customers: CustomerLine[];
}

function nearestUtcMonthStart(instant: Instant): Instant {
  const date = new Date(instant);
  return Date.UTC(date.getUTCFullYear(), date.getUTCMonth() + (date.getUTCDate() > 15 ? 1 : 0));
}

const CHANGES = ACCOUNT_TABLES.map((table) => {
  const at = TABLES[table].eventTime;
  return `SELECT customerId, changePaise FROM ${table} WHERE deleted = 0 AND ${at} >= min(?1, ?2) AND ${at} < max(?1, ?2)`;
}).join(' UNION ALL ');

const sumOfMonths = (side: '<' | '>=') =>
  `(SELECT ifnull(sum(changePaise), 0) FROM account_months m WHERE m.account = accounts.account AND monthStart ${side} ?2)`;

const IS_EARLY = `(SELECT 2 * ?2 < (SELECT min(receivedAt) FROM orders WHERE deleted = 0)
  + (SELECT max(receivedAt) FROM orders WHERE deleted = 0))`;

/*
 * Each balance at the nearby month start ?2 is summed from whole months, from whichever end of the books is closer.
 * The entries between ?2 and the instant ?1 then put it right. So the work grows with the customers, not the entries.
 * The LIMIT makes SQLite work out each balance once, and not once for each use of it.
 */
const CLOSING = `
  nearby AS MATERIALIZED (
    SELECT (SELECT account FROM accounts a WHERE a.customerId = c.customerId) AS account, sum(changePaise) AS paise
    FROM (${CHANGES}) c GROUP BY customerId),
  closing AS (
    SELECT account, sign(?1 - ?2) * ifnull(nearby.paise, 0) + CASE
        WHEN lastEntryAt < ?2 THEN balancePaise
        WHEN ${IS_EARLY} THEN ${sumOfMonths('<')}
        ELSE balancePaise - ${sumOfMonths('>=')} END AS paise
    FROM accounts LEFT JOIN nearby USING (account) LIMIT -1 OFFSET 0)`;

const TOTALS = 'ifnull(sum(max(paise, 0)), 0) AS owedPaise, ifnull(-sum(min(paise, 0)), 0) AS advancePaise';

const SIDES: Record<DuesSide, string> = { owed: 'paise > 0', advance: 'paise < 0', both: 'paise != 0' };

export const selectDuesTotals = (sql: Sql, instant: Instant) =>
  only<DuesTotals>(sql, `WITH ${CLOSING} SELECT ${TOTALS} FROM closing WHERE paise != 0`, [
    instant,
    nearestUtcMonthStart(instant),
  ]);

/** Customers' balances just before an instant. A deleted customer's balance still counts. */
export async function selectBalances(
  sql: Sql,
  instant: Instant,
  side: DuesSide,
  limit: number,
  offset = 0,
): Promise<Balances> {
  const { customers, ...sums } = await only<Omit<Balances, 'customers'> & { customers: string }>(
    sql,
    `WITH ${CLOSING},
       largest AS (SELECT account, paise FROM closing WHERE ${SIDES[side]} ORDER BY abs(paise) DESC, account LIMIT ?3 OFFSET ?4)
     SELECT ${TOTALS},
       (SELECT json_group_array(json_object('id', customerId, 'name', ifnull(name, ''), 'village', village,
           'phone', phone, 'notes', notes, 'isNamesake', ${IS_NAMESAKE},
           'balancePaise', paise, 'standing', ${STANDING}) ORDER BY abs(paise) DESC, account)
         FROM largest CROSS JOIN accounts USING (account) LEFT JOIN customers c ON c.id = customerId) AS customers
     FROM closing`,
    [instant, nearestUtcMonthStart(instant), limit, offset],
  );
  return { ...sums, customers: JSON.parse(customers) };
}

/** The customers behind a dues figure, the largest balance first. */
export async function listDues(
  books: Books,
  instant: Instant,
  side: DuesSide,
  offset = 0,
): Promise<Page<CustomerLine, number>> {
  const { customers } = await books.database.read((sql) => selectBalances(sql, instant, side, PAGE_ROWS + 1, offset));
  return pageOf(customers, () => offset + PAGE_ROWS);
}

export async function readDuesTotal(books: Books, instant: Instant, side: DuesSide): Promise<number> {
  const { owedPaise, advancePaise } = await books.database.read((sql) => selectDuesTotals(sql, instant));
  return { owed: owedPaise, advance: advancePaise, both: owedPaise - advancePaise }[side];
}
