import { ALL_TIME, daysOf, rangeOf, startOfDay, stepPeriod, type Day, type Instant, type Period } from '../../periods';
import type { Books } from '../books';
import { only, type Sql, type SqlValue } from '../database';
import { stillOwed } from '../oldestFirst';
import { PAGE_ROWS, pageOf, type Page } from '../queries/conditions';
import { IS_NAMESAKE, STANDING, type CustomerLine } from '../queries/customers';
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

/** In days of the calendar. Whatever is past the last is `older`. */
const AGE_LIMITS = [30, 60, 90];

/** Each query calls a debtor's row `d`, and its first parameter is the instant that balances are taken at. */
const ACCOUNT: AccountAt = { customerId: 'd.customerId', balancePaise: 'd.balancePaise', until: '?1' };

/** SQL for each age: how much of a balance is that old or younger on a day. */
function owedUpToEachAge(day: Day): string[] {
  const owedUpTo = (days: number) => {
    const from = String(startOfDay(stepPeriod({ unit: 'day', day }, -days, day).day));
    const owed = stillOwed(debtPaiseBetween(ACCOUNT, from, ACCOUNT.until), ACCOUNT.balancePaise, '0');
    // Most old debtors have had no entry since, which spares the search.
    return `iif(d.lastEntryAt < ${from}, 0, ${owed})`;
  };
  return [...AGE_LIMITS.map(owedUpTo), ACCOUNT.balancePaise];
}

function owedOfAge(age: DebtAge, day: Day): string {
  const [upTo, index] = [owedUpToEachAge(day), DEBT_AGES.indexOf(age)];
  return `${upTo[index]} - ${upTo[index - 1] ?? 0}`;
}

const DEBTORS_NOW = 'SELECT * FROM accounts WHERE balancePaise > 0';

async function selectAgeing(sql: Sql, day: Day, debtors: string, parameters: SqlValue[]): Promise<Ageing> {
  const sums = owedUpToEachAge(day).map((owed) => `ifnull(sum(${owed}), 0)`);
  const found = await only<{ count: number; sums: string }>(
    sql,
    `SELECT count(*) AS count, json_array(${sums.join(', ')}) AS sums FROM (${debtors}) d`,
    parameters,
  );
  const upTo = JSON.parse(found.sums) as number[];
  const ages = DEBT_AGES.map((age, index) => [age, upTo[index]! - (upTo[index - 1] ?? 0)]);
  return { debtors: found.count, owedPaise: upTo[upTo.length - 1]!, paiseByAge: Object.fromEntries(ages) };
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
      `WITH parts AS ${age ? 'MATERIALIZED' : ''} (
           SELECT account, customerId, balancePaise, ${age ? owedOfAge(age, today) : 'balancePaise'} AS partPaise
           FROM (${DEBTORS_NOW}) d),
         page AS MATERIALIZED (
           SELECT * FROM parts d WHERE partPaise > 0 ORDER BY ${ORDER_BY[order]} LIMIT ${PAGE_ROWS + 1} OFFSET ?2)
       SELECT d.customerId AS id, ifnull(c.name, '') AS name, c.village, c.phone, c.notes,
         ${IS_NAMESAKE} AS isNamesake, ${STANDING} AS standing, d.balancePaise, d.partPaise, ${owingSince(ACCOUNT)} AS owingSince,
         (SELECT max(paidAt) FROM payments WHERE customerId = d.customerId AND deleted = 0) AS lastPaidAt
       FROM page d LEFT JOIN customers c ON c.id = d.customerId ORDER BY ${ORDER_BY[order]}`,
      [ALL_TIME.until, offset],
    ),
  );
  return pageOf(found, () => offset + PAGE_ROWS);
}
