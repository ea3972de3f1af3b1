import { refuse } from '../../problem';
import type { Adjustment, Customer } from '../../rows/types';
import { isWalkIn, WALK_IN_ID } from '../../rules/walkIn';
import type { Books } from '../books';
import { only, type Sql } from '../database';
import { survivorOf } from '../merges';
import { findSurvivor, selectRows } from '../readRows';
import { WALK_IN_VALUES } from '../walkInRow';
import { allOf, condition, IS_OPEN_ORDER, PAGE_ROWS, pageOf, type Condition, type Page } from './conditions';
import { closeFinder, roughFinder, type Finder } from './customerSearch';

export type CustomerFilter = 'all' | 'owing' | 'openOrders' | 'putAway';

export interface CustomerLine
  extends Pick<Customer, 'id' | 'name' | 'village'>, Partial<Pick<Customer, 'phone' | 'notes'>> {
  /** Another customer's name sounds the same. */
  isNamesake?: number | boolean;
  /** The search found nobody by letters or sound, and this name is merely like it. */
  isRoughMatch?: boolean;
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
export const IS_DELETED = `(c.deleted AND ${STANDING} = 'deleted')`;
const IS_PUT_AWAY = `((c.deleted OR c.archived) AND ${STANDING} != 'active')`;
const IS_NOT_MERGED = 'c.id NOT IN (SELECT customerId FROM merges)';
export const IS_NAMED = `c.id != '${WALK_IN_ID}'`;
const BALANCE = 'ifnull((SELECT balancePaise FROM accounts WHERE customerId = c.id), 0)';
const HAS_OPEN_ORDER = `c.id IN (SELECT customerId FROM orders WHERE ${IS_OPEN_ORDER})`;
/** SQL for whether the name of the customer `c` repeats, in any script or spelling. */
export const IS_NAMESAKE = `EXISTS (SELECT 1 FROM customers twin
  WHERE twin.nameSound = c.nameSound AND twin.id != c.id AND twin.id NOT IN (SELECT customerId FROM merges))`;
export const LINE = `c.id, c.name, c.village, c.phone, c.notes, ${IS_NAMESAKE} AS isNamesake,
  ${BALANCE} AS balancePaise, ${STANDING} AS standing`;

/** An archived customer with a balance or an open order is listed again. */
const FILTERS: Record<CustomerFilter, string> = {
  all: `(NOT ${IS_PUT_AWAY} OR (NOT c.deleted AND (${BALANCE} != 0 OR ${HAS_OPEN_ORDER})))`,
  owing: `${BALANCE} > 0`,
  openOrders: `NOT ${IS_DELETED} AND ${HAS_OPEN_ORDER}`,
  putAway: IS_PUT_AWAY,
};

/** Which customers `c` a list holds, and in what order. */
interface Listing {
  from: string;
  where: Condition;
  order: Condition;
}

/** The page's rows are found first, so that only their lines are worked out. */
async function linePage(sql: Sql, { from, where, order }: Listing, offset: number) {
  const found = await sql.all<CustomerLine>(
    `SELECT ${LINE} FROM json_each((SELECT json_group_array(place) FROM (
       SELECT c.rowid AS place FROM ${from} WHERE ${where.text} AND ${IS_NOT_MERGED}
       ORDER BY ${order.text} LIMIT ${PAGE_ROWS + 1} OFFSET ?
     ))) page CROSS JOIN customers c ON c.rowid = page.value ORDER BY page.key`,
    [...where.parameters, ...order.parameters, offset],
  );
  return pageOf(found, () => offset + PAGE_ROWS);
}

const narrowed = ({ from, where, order }: Listing, { match, distance }: Finder): Listing => ({
  from,
  where: allOf(where, match),
  order: condition(`${distance.text}, ${order.text}`, ...distance.parameters, ...order.parameters),
});

/** What a search finds in the first of the listings where it finds anyone, the closest first. */
async function searchPage(sql: Sql, search: string, listings: [Listing, ...Listing[]], offset: number) {
  const close = closeFinder(search);
  // A search of a letter or two matches half of the mill. The names that start so fill the page, and spare ranking the rest.
  const leading = narrowed(listings[0], { ...close, match: allOf(close.leading, close.match) });
  const page = await linePage(sql, leading, offset);
  if (page.next) return page;
  for (const finder of [close, roughFinder(search)]) {
    for (const listing of listings) {
      const found = await linePage(sql, narrowed(listing, finder), offset);
      if (!found.items.length) continue;
      if (finder === close) return found;
      return { ...found, items: found.items.map((line) => ({ ...line, isRoughMatch: true })) };
    }
  }
  return page;
}

const byName = (where: string): Listing => ({
  from: 'customers c',
  where: condition(where),
  order: condition('c.searchKey, c.id'),
});

/** A search of all customers that finds only archived ones shows them. */
export function listCustomers(
  books: Books,
  { search, filter }: { search: string; filter: CustomerFilter },
  offset = 0,
): Promise<Page<CustomerLine, number>> {
  const listing = byName(FILTERS[filter]);
  const archived = filter === 'all' ? [byName(`c.archived AND NOT ${IS_DELETED}`)] : [];
  return books.database.read((sql) =>
    search.trim() ? searchPage(sql, search, [listing, ...archived], offset) : linePage(sql, listing, offset),
  );
}

/** For pickers: the most recent first, without Walk-in. A search also finds archived customers, who may have come back. */
export function listRecentCustomers(
  books: Books,
  search: string,
  offset = 0,
  leftOutId = '',
): Promise<Page<CustomerLine, number>> {
  const byRecency = (tables: string, where: string): Listing => ({
    from: `${tables} ON a.customerId = c.id`,
    where: condition(`${IS_NAMED} AND c.id != ? AND ${where}`, leftOutId),
    order: condition('a.lastEntryAt DESC, a.account DESC'),
  });
  // The table named first is read first: the matches when searching, or else the latest accounts until the page is full.
  return books.database.read((sql) =>
    search.trim()
      ? searchPage(sql, search, [byRecency('customers c CROSS JOIN accounts a', `NOT ${IS_DELETED}`)], offset)
      : linePage(sql, byRecency('accounts a CROSS JOIN customers c', FILTERS.all), offset),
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

export function selectOpenings(sql: Sql, customerId: string): Promise<Adjustment[]> {
  const clauses = `WHERE customerId = ${survivorOf('?1')} AND deleted = 0 AND kind = 'opening' ORDER BY madeAt, id`;
  return selectRows(sql, 'adjustments', clauses, [customerId]);
}

/** The customer's balance from the paper book, if one was entered. */
export const readOpening = (books: Books, customerId: string) =>
  books.database.read(async (sql) => (await selectOpenings(sql, customerId))[0]);

/** Go by `standing`: new work outranks the `archived` and `deleted` marks. */
export type CustomerAccount = Customer & CustomerLine;

const WALK_IN = { ...WALK_IN_VALUES, id: WALK_IN_ID, updatedAt: 0, stamps: null, standing: 'active' } as const;

/** For a merged customer, the one that they were merged into. Walk-in is there before its first job adds its row. */
export function readCustomer(books: Books, namedId: string): Promise<CustomerAccount> {
  return books.database.read(async (sql) => {
    if (isWalkIn(namedId)) return { ...WALK_IN, balancePaise: await balancePaiseOf(sql, namedId) };
    const customer = (await findSurvivor(sql, namedId)) ?? refuse('not_found');
    const line = await only<CustomerLine>(sql, `SELECT ${LINE} FROM customers c WHERE id = ?`, [customer.id]);
    return { ...customer, ...line };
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
