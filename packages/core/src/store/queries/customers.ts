import type { Customer } from '../../rows/types';
import type { Books } from '../books';
import { only, type Sql } from '../database';
import { requireRow } from '../readRows';
import { allOf, condition, IS_OPEN_ORDER, matching, PAGE_ROWS, pageOf, type Condition, type Page } from './conditions';

export type CustomerFilter = 'all' | 'owing' | 'openOrders' | 'putAway';

export interface CustomerLine extends Pick<Customer, 'id' | 'name' | 'village'> {
  balancePaise: number;
  standing: 'active' | 'archived' | 'deleted';
}

export const STANDING = "CASE WHEN c.deleted THEN 'deleted' WHEN c.archived THEN 'archived' ELSE 'active' END";
const BALANCE = 'ifnull((SELECT balancePaise FROM accounts WHERE customerId = c.id), 0)';
const HAS_OPEN_ORDER = `c.id IN (SELECT customerId FROM orders WHERE ${IS_OPEN_ORDER})`;
const LINE = `c.id, c.name, c.village, ${BALANCE} AS balancePaise, ${STANDING} AS standing`;

/** An archived customer with a balance or an open order is listed again. */
const FILTERS: Record<CustomerFilter, string> = {
  all: `NOT c.deleted AND (NOT c.archived OR ${BALANCE} != 0 OR ${HAS_OPEN_ORDER})`,
  owing: `${BALANCE} > 0`,
  openOrders: `NOT c.deleted AND ${HAS_OPEN_ORDER}`,
  putAway: '(c.deleted OR c.archived)',
};

async function linePage(sql: Sql, from: string, where: Condition, order: string, offset: number) {
  const found = await sql.all<CustomerLine>(
    `SELECT ${LINE} FROM ${from} WHERE ${where.text} ORDER BY ${order} LIMIT ${PAGE_ROWS + 1} OFFSET ?`,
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

/** For pickers: the most recent first. A search also finds archived customers, who may have come back. */
export function listRecentCustomers(books: Books, search: string, offset = 0): Promise<Page<CustomerLine, number>> {
  const where = allOf(matching('c.searchKey', search), condition(search.trim() ? 'NOT c.deleted' : FILTERS.all));
  // The table named first is read first: the matches when searching, or else the latest accounts until the page is full.
  const tables = search.trim() ? 'customers c CROSS JOIN accounts a' : 'accounts a CROSS JOIN customers c';
  return books.database.read((sql) =>
    linePage(sql, `${tables} ON a.customerId = c.id`, where, 'a.lastEntryAt DESC, a.account DESC', offset),
  );
}

export async function balancePaiseOf(sql: Sql, customerId: string): Promise<number> {
  const [account] = await sql.all<{ balancePaise: number }>('SELECT balancePaise FROM accounts WHERE customerId = ?', [
    customerId,
  ]);
  return account?.balancePaise ?? 0;
}

export type CustomerAccount = Customer & { balancePaise: number };

export function readCustomer(books: Books, id: string): Promise<CustomerAccount> {
  return books.database.read(async (sql) => ({
    ...(await requireRow(sql, 'customers', id)),
    balancePaise: await balancePaiseOf(sql, id),
  }));
}

export function readCustomerTotals(books: Books) {
  return books.database.read((sql) =>
    only<{ owedPaise: number; hasAny: number; hasPutAway: number }>(
      sql,
      `SELECT (SELECT ifnull(sum(balancePaise), 0) FROM accounts WHERE balancePaise > 0) AS owedPaise,
         EXISTS (SELECT 1 FROM customers) AS hasAny,
         EXISTS (SELECT 1 FROM customers c WHERE ${FILTERS.putAway}) AS hasPutAway`,
    ),
  );
}
