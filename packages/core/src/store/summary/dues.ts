import type { Instant } from '../../periods';
import { ACCOUNT_TABLES } from '../../rows/tableLists';
import { TABLES } from '../../rows/tables';
import type { Books } from '../books';
import { only, type Sql } from '../database';
import { PAGE_ROWS, pageOf, type Page } from '../queries/conditions';
import { IS_NAMESAKE, STANDING, type CustomerLine } from '../queries/customerLine';

export type DuesSide = 'owed' | 'advance' | 'both';

export interface DuesTotals {
  owedPaise: number;
  advancePaise: number;
}

interface Balances extends DuesTotals {
  /** The largest first. */
  customers: CustomerLine[];
}

function nearestUtcMonthStart(instant: Instant): Instant {
  const date = new Date(instant);
  return Date.UTC(date.getUTCFullYear(), date.getUTCMonth() + (date.getUTCDate() > 15 ? 1 : 0));
}

const ENTRIES_BETWEEN = ACCOUNT_TABLES.map((table) => {
  const at = TABLES[table].eventTime;
  return `SELECT customerId, changePaise FROM ${table} WHERE deleted = 0 AND ${at} >= min(?1, ?2) AND ${at} < max(?1, ?2)`;
}).join(' UNION ALL ');

const sumOfMonths = (side: '<' | '>=') =>
  `(SELECT ifnull(sum(changePaise), 0) FROM account_months m WHERE m.account = accounts.account AND monthStart ${side} ?2)`;

const jobTime = (end: 'min' | 'max') => `(SELECT ${end}(receivedAt) FROM orders WHERE deleted = 0)`;

const IS_IN_FIRST_HALF = `(SELECT 2 * ?2 < ${jobTime('min')} + ${jobTime('max')})`;

/*
 * Each account's balance at the month start ?2 is summed from whole months, from the closer end of the books. The entries
 * between ?2 and the instant ?1 then put it right. So the work grows with the customers, not the entries.
 * The LIMIT makes SQLite work a balance out once, and not at each mention.
 */
const CLOSING = `nearby AS MATERIALIZED (
    SELECT (SELECT account FROM accounts a WHERE a.customerId = c.customerId) AS account, sign(?1 - ?2) * sum(changePaise) AS paise
    FROM (${ENTRIES_BETWEEN}) c GROUP BY customerId),
  closing AS (
    SELECT account, ifnull(nearby.paise, 0) + CASE
        WHEN lastEntryAt < ?2 THEN balancePaise
        WHEN ${IS_IN_FIRST_HALF} THEN ${sumOfMonths('<')}
        ELSE balancePaise - ${sumOfMonths('>=')} END AS paise
    FROM accounts LEFT JOIN nearby USING (account) LIMIT -1 OFFSET 0)`;

const TOTALS = 'ifnull(sum(max(paise, 0)), 0) AS owedPaise, ifnull(-sum(min(paise, 0)), 0) AS advancePaise';

const SIDES: Record<DuesSide, string> = { owed: 'paise > 0', advance: 'paise < 0', both: 'paise != 0' };

export function selectDuesTotals(sql: Sql, instant: Instant): Promise<DuesTotals> {
  const statement = `WITH ${CLOSING} SELECT ${TOTALS} FROM closing WHERE paise != 0`;
  return only<DuesTotals>(sql, statement, [instant, nearestUtcMonthStart(instant)]);
}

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
