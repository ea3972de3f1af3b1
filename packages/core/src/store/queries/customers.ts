import type { Adjustment, Customer } from '../../rows/types';
import { isWalkIn, WALK_IN_ID } from '../../rules/walkIn';
import type { Books } from '../books';
import { only, type Sql } from '../database';
import { survivorIdOf, survivorOf } from '../merges';
import { requireRow, selectRows } from '../readRows';
import { WALK_IN_VALUES } from '../walkInRow';
import { allOf, condition, IS_OPEN_ORDER, matching, PAGE_ROWS, pageOf, type Condition, type Page } from './conditions';

export type CustomerFilter = 'all' | 'owing' | 'openOrders' | 'putAway';

export interface CustomerLine extends Pick<Customer, 'id' | 'name' | 'village'> {
  balancePaise: number;
  standing: 'active' | 'archived' | 'deleted';
}

/** Deleted ones too, so that the number never falls. */
const ordersOf = (customerId: string) =>
  [0, 1]
    .map((deleted) => `(SELECT count(*) FROM orders WHERE customerId = ${customerId} AND deleted = ${deleted})`)
    .join(' + ');

const PUT_AWAY_AT = `max(coalesce(c.stamps ->> 'archived', c.stamps ->> 'base', c.updatedAt), ifnull(c.stamps ->> 'deleted', 0))`;

/** An order that the archiving or deletion had not seen. A writer who kept no count is taken to have seen all before it. */
const HAS_NEW_WORK = `iif(c.ordersSeen IS NULL,
  EXISTS (SELECT 1 FROM orders WHERE customerId = c.id AND deleted = 0 AND receivedAt > ${PUT_AWAY_AT}),
  ${ordersOf('c.id')} > c.ordersSeen)`;

export const STANDING = `CASE WHEN NOT (c.deleted OR c.archived) THEN 'active' WHEN ${HAS_NEW_WORK} THEN 'active'
  WHEN c.deleted THEN 'deleted' WHEN c.archived THEN 'archived' ELSE 'active' END`;
const IS_DELETED = `(c.deleted AND ${STANDING} = 'deleted')`;
const IS_PUT_AWAY = `((c.deleted OR c.archived) AND ${STANDING} != 'active')`;
const IS_NOT_MERGED = 'c.id NOT IN (SELECT customerId FROM merges)';
const IS_NAMED = `c.id != '${WALK_IN_ID}'`;
const BALANCE = 'ifnull((SELECT balancePaise FROM accounts WHERE customerId = c.id), 0)';
const HAS_OPEN_ORDER = `c.id IN (SELECT customerId FROM orders WHERE ${IS_OPEN_ORDER})`;
const LINE = `c.id, c.name, c.village, ${BALANCE} AS balancePaise, ${STANDING} AS standing`;

/** An archived customer with a balance or an open order is listed again. */
const FILTERS: Record<CustomerFilter, string> = {
  all: `(NOT ${IS_PUT_AWAY} OR (NOT c.deleted AND (${BALANCE} != 0 OR ${HAS_OPEN_ORDER})))`,
  owing: `${BALANCE} > 0`,
  openOrders: `NOT ${IS_DELETED} AND ${HAS_OPEN_ORDER}`,
  putAway: IS_PUT_AWAY,
};

async function linePage(sql: Sql, from: string, where: Condition, order: string, offset: number) {
  const found = await sql.all<CustomerLine>(
    `SELECT ${LINE} FROM ${from} WHERE ${IS_NOT_MERGED} AND ${where.text} ORDER BY ${order} LIMIT ${PAGE_ROWS + 1} OFFSET ?`,
    [...where.parameters, offset],
  );
  return pageOf(found, () => offset + PAGE_ROWS);
}

export function listCustomers(
  books: Books,
  { search, filter }: { search: string; filter: CustomerFilter },
  offset = 0,
): Promise<Page<CustomerLine, number>> {
  const where = allOf(matching('c.searchKey', search), condition(FILTERS[filter]));
  return books.database.read((sql) => linePage(sql, 'customers c', where, 'c.searchKey, c.id', offset));
}

/** For pickers: the most recent first, without Walk-in. A search also finds archived customers, who may have come back. */
export function listRecentCustomers(books: Books, search: string, offset = 0): Promise<Page<CustomerLine, number>> {
  const where = allOf(
    matching('c.searchKey', search),
    condition(IS_NAMED),
    condition(search.trim() ? `NOT ${IS_DELETED}` : FILTERS.all),
  );
  // The table named first is read first: the matches when searching, or else the latest accounts until the page is full.
  const tables = search.trim() ? 'customers c CROSS JOIN accounts a' : 'accounts a CROSS JOIN customers c';
  return books.database.read((sql) =>
    linePage(sql, `${tables} ON a.customerId = c.id`, where, 'a.lastEntryAt DESC, a.account DESC', offset),
  );
}

export async function balancePaiseOf(sql: Sql, customerId: string): Promise<number> {
  const [account] = await sql.all<{ balancePaise: number }>(
    `SELECT balancePaise FROM accounts WHERE customerId = ${survivorOf('?1')}`,
    [customerId],
  );
  return account?.balancePaise ?? 0;
}

export async function countOrdersOf(sql: Sql, customerId: string): Promise<number> {
  return (await only<{ count: number }>(sql, `SELECT ${ordersOf('?1')} AS count`, [customerId])).count;
}

export async function selectOpening(sql: Sql, customerId: string): Promise<Adjustment | undefined> {
  const clauses = `WHERE customerId = ${survivorOf('?1')} AND deleted = 0 AND kind = 'opening' ORDER BY madeAt LIMIT 1`;
  return (await selectRows(sql, 'adjustments', clauses, [customerId]))[0];
}

/** The customer's balance from the paper book, if one was entered. */
export const readOpening = (books: Books, customerId: string) =>
  books.database.read((sql) => selectOpening(sql, customerId));

/** Go by `standing`: new work outranks the `archived` and `deleted` marks. */
export type CustomerAccount = Customer & CustomerLine;

const WALK_IN = { ...WALK_IN_VALUES, id: WALK_IN_ID, updatedAt: 0, stamps: null, standing: 'active' } as const;

/** For a merged customer, the one that they were merged into. Walk-in is there before its first job adds its row. */
export function readCustomer(books: Books, namedId: string): Promise<CustomerAccount> {
  return books.database.read(async (sql) => {
    if (isWalkIn(namedId)) return { ...WALK_IN, balancePaise: await balancePaiseOf(sql, namedId) };
    const id = await survivorIdOf(sql, namedId);
    return {
      ...(await requireRow(sql, 'customers', id)),
      ...(await only<CustomerLine>(sql, `SELECT ${LINE} FROM customers c WHERE id = ?`, [id])),
    };
  });
}

export function readCustomerTotals(books: Books) {
  return books.database.read((sql) =>
    only<{ owedPaise: number; hasAny: number; hasPutAway: number }>(
      sql,
      `SELECT (SELECT ifnull(sum(balancePaise), 0) FROM accounts WHERE balancePaise > 0) AS owedPaise,
         EXISTS (SELECT 1 FROM customers c WHERE ${IS_NAMED}) AS hasAny,
         EXISTS (SELECT 1 FROM customers c WHERE ${FILTERS.putAway} AND ${IS_NOT_MERGED}) AS hasPutAway`,
    ),
  );
}
