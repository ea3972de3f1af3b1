import { ALL_TIME, daysOf, rangeOf, startOfDay, stepPeriod, type Day, type Instant, type Period } from '../../periods';
import type { Books } from '../books';
import { only, type Sql, type SqlValue } from '../database';
import { stillOwed } from '../oldestFirst';
import { PAGE_ROWS, pageOf, type Page } from '../queries/conditions';
import { IS_NAMESAKE, STANDING, type CustomerLine } from '../queries/customerLine';
import { debtPaiseBetween, owingSince, type AccountAt } from '../queries/debts';
import { selectBalances } from './dues';

/** The youngest first. */
export const DEBT_AGES = ['upTo30Days', 'upTo60Days', 'upTo90Days', 'older'] as const;
export type DebtAge = (typeof DEBT_AGES)[number];

export const DEBTOR_ORDERS = ['largest', 'oldest'] as const;
export type DebtorOrder = (typeof DEBTOR_ORDERS)[number];

/** The ages add up to `owedPaise`. */
export interface Ageing {
  debtors: number;
  owedPaise: number;
  paiseByAge: Record<DebtAge, number>;
}

export interface Debtor extends CustomerLine {
  /** The part of the balance that is of the age asked for. All of it, if none was. */
  partPaise: number;
  owingSince: Instant;
  lastPaidAt: Instant | null;
}

/** In days of the calendar. What none of them takes is `older`. */
const AGE_LIMITS = { upTo30Days: 30, upTo60Days: 60, upTo90Days: 90 };

/** Each query calls a debtor's row `d`, and its first parameter is the instant that balances are taken at. */
const ACCOUNT: AccountAt = { customerId: 'd.customerId', balancePaise: 'd.balancePaise', until: '?1' };

const DEBTORS_NOW = 'SELECT * FROM accounts WHERE balancePaise > 0';

/** Adds a column for each age to a query of debtors. The youngest age takes its share of a balance first. */
function withAges(debtors: string, day: Day): string {
  let [query, until, youngerPaise] = [debtors, ACCOUNT.until, '0'];
  for (const [age, days] of Object.entries(AGE_LIMITS)) {
    const from = String(startOfDay(stepPeriod({ unit: 'day', day }, -days, day).day));
    const owed = stillOwed(debtPaiseBetween(ACCOUNT, from, until), ACCOUNT.balancePaise, youngerPaise);
    // Most debtors need no search: they have had no entry since, or younger debts make up all that they owe.
    const hasNone = `d.lastEntryAt < ${from} OR d.balancePaise = ${youngerPaise}`;
    // The OFFSET keeps SQLite from folding this into the next query, which would search again at each mention.
    query = `SELECT *, iif(${hasNone}, 0, ${owed}) AS ${age} FROM (${query}) d LIMIT -1 OFFSET 0`;
    until = from;
    youngerPaise = `(${youngerPaise} + d.${age})`;
  }
  return `SELECT *, d.balancePaise - ${youngerPaise} AS older FROM (${query}) d`;
}

async function selectAgeing(sql: Sql, day: Day, debtors: string, parameters: SqlValue[]): Promise<Ageing> {
  const sums = DEBT_AGES.map((age) => `ifnull(sum(${age}), 0) AS ${age}`).join(', ');
  const { count, owedPaise, ...paiseByAge } = await only<Record<DebtAge | 'count' | 'owedPaise', number>>(
    sql,
    `SELECT count(*) AS count, ifnull(sum(balancePaise), 0) AS owedPaise, ${sums} FROM (${withAges(debtors, day)})`,
    parameters,
  );
  return { debtors: count, owedPaise, paiseByAge };
}

/** What customers owe now. An entry that a fast clock dated tomorrow counts, as it does on its customer's page. */
export const readAgeing = (books: Books, today: Day) =>
  books.database.read((sql) => selectAgeing(sql, today, DEBTORS_NOW, [ALL_TIME.until]));

/** What customers owed at the end of a period, by its age on the last day. */
export function readClosingAgeing(books: Books, period: Period): Promise<Ageing> {
  const { until } = rangeOf(period);
  return books.database.read(async (sql) => {
    const { customers } = await selectBalances(sql, until, 'owed', -1);
    const balances = Object.fromEntries(customers.map(({ id, balancePaise }) => [id, balancePaise]));
    return selectAgeing(
      sql,
      daysOf(period).pop()!,
      'SELECT customerId, value AS balancePaise, lastEntryAt FROM json_each(?2) CROSS JOIN accounts ON customerId = key',
      [until, JSON.stringify(balances)],
    );
  });
}

const ORDER_BY: Record<DebtorOrder, string> = {
  largest: 'partPaise DESC, account',
  oldest: `${owingSince(ACCOUNT)}, partPaise DESC, account`,
};

export interface DebtorFilter {
  order: DebtorOrder;
  /** Only those who have a debt of this age. */
  age?: DebtAge;
}

/** Everyone who owes now, deleted customers too. The dates are looked up for one page only, unless they set the order. */
export async function listDebtors(
  books: Books,
  today: Day,
  { order, age }: DebtorFilter,
  offset = 0,
): Promise<Page<Debtor, number>> {
  const found = await books.database.read((sql) =>
    sql.all<Debtor>(
      `WITH page AS MATERIALIZED (
         SELECT account, customerId, balancePaise, ${age ?? 'balancePaise'} AS partPaise
         FROM (${age ? withAges(DEBTORS_NOW, today) : DEBTORS_NOW}) d
         WHERE partPaise > 0 ORDER BY ${ORDER_BY[order]} LIMIT ${PAGE_ROWS + 1} OFFSET ?2)
       SELECT d.customerId AS id, ifnull(c.name, '') AS name, c.village, c.phone, c.notes,
         ${IS_NAMESAKE} AS isNamesake, ${STANDING} AS standing, d.balancePaise, d.partPaise, ${owingSince(ACCOUNT)} AS owingSince,
         (SELECT max(paidAt) FROM payments WHERE customerId = d.customerId AND deleted = 0) AS lastPaidAt
       FROM page d LEFT JOIN customers c ON c.id = d.customerId ORDER BY ${ORDER_BY[order]}`,
      [ALL_TIME.until, offset],
    ),
  );
  return pageOf(found, () => offset + PAGE_ROWS);
}
