import type { Books } from '../books';
import { only, type Sql } from '../database';
import { allOf, condition, IS_OPEN_ORDER, PAGE_ROWS, pageOf, type Condition, type Page } from './conditions';
import { BALANCE, IS_DELETED, IS_NAMED, IS_NOT_MERGED, IS_PUT_AWAY, LINE, type CustomerLine } from './customerLine';
import { closeFinder, roughFinder, type Finder } from './customerSearch';

export type CustomerFilter = 'all' | 'owing' | 'openOrders' | 'putAway';

const HAS_OPEN_ORDER = `c.id IN (SELECT customerId FROM orders WHERE ${IS_OPEN_ORDER})`;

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
