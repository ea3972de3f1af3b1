import { ALL_TIME, type Instant, type TimeRange } from '../../periods';
import { TABLES } from '../../rows/tables';
import type { Category, EntryTable, Method } from '../../rows/types';
import type { Books } from '../books';
import type { Sql } from '../database';
import { allOf, condition, inAccountOf, PAGE_ROWS, pageOf, type Page } from './conditions';
import { ENTRY_KINDS, type EntryKind } from './entryKinds';
import { entryMatching, type EntrySearch } from './entrySearch';
import { COLUMNS, SOURCES, type Columns } from './entrySources';

/** One event in the books. An order is up to two: its charge and its grinding. */
export interface Entry {
  kind: EntryKind;
  table: EntryTable;
  id: string;
  at: Instant;
  customerId: string | null;
  customerName: string | null;
  grams: number | null;
  paise: number | null;
  /** Of a payment: the small change that was let go, or below 0, kept. */
  roundOffPaise: number | null;
  /** Of an order. */
  rateMilliPerKg: number | null;
  extraPaise: number | null;
  /** Of a grinding, whose `grams` are its flour and whose `paise` are its order's charge. */
  groundWheatGrams: number | null;
  /** Of a grinding or a delivery: its order's flour was worked out, and not weighed. */
  isAssumed: boolean;
  note: string | null;
  /** What it adds to the customer's balance. */
  changePaise: number;
  method: Method | null;
  category: Category | null;
  memberName: string | null;
  /** Only its day is real, not its time. */
  dayOnly: boolean;
  /** Its money, weight, date or customer has been corrected. */
  isChanged: boolean;
  /** A deleted entry keeps its figures, and has a `changePaise` of 0. */
  isDeleted: boolean;
}

export interface EntryFilter {
  kinds: readonly EntryKind[];
  /** Live entries only, unless given. */
  deleted?: 'too';
  range?: TimeRange;
  customerId?: string;
  method?: Method;
  category?: Category;
  createdBy?: string;
  /** Only the payments with a round-off, or the grindings whose flour was weighed. */
  only?: 'rounded' | 'weighed';
  search?: EntrySearch;
}

export type EntryPlace = Pick<Entry, 'at' | 'kind' | 'id'>;

/** Which part of the entries to read. */
interface Walk {
  order: 'oldestFirst' | 'newestFirst';
  after?: EntryPlace;
  /** -1 for no limit. */
  limit: number;
}

/** A cancellation, and a deletion that was undone, are shown by the entry's kind and are no correction of its figures. */
const IS_CHANGED = `history IS NOT NULL AND EXISTS (SELECT 1 FROM json_each(history)
  WHERE value ->> 'field' NOT IN ('cancelledAt', 'deleted'))`;

/** The first `limit` entries of one kind. Each kind is cut short by its own index, before the kinds are merged. */
function branchFor(kind: EntryKind, deleted: 0 | 1, filter: EntryFilter, { order, after, limit }: Walk) {
  const source = SOURCES[kind];
  const at = source.at ?? TABLES[source.table].eventTime;
  const rank = ENTRY_KINDS.indexOf(kind);
  const isForward = order === 'oldestFirst';
  const { from, until } = filter.range ?? ALL_TIME;
  const columns = Object.fromEntries(COLUMNS.map((column) => [column, source[column] ?? 'NULL'])) as Columns;
  const { text, parameters } = allOf(
    condition(`deleted = ${deleted} AND ${source.where ?? 'true'}`),
    condition(
      `${at} >= ? AND ${at} < ?`,
      after && isForward ? after.at : from,
      after && !isForward ? after.at + 1 : until,
    ),
    after &&
      condition(
        `(${at}, ${rank}, id) ${isForward ? '>' : '<'} (?, ?, ?)`,
        after.at,
        ENTRY_KINDS.indexOf(after.kind),
        after.id,
      ),
    filter.customerId !== undefined && inAccountOf(filter.customerId, columns.customerId),
    ...(['method', 'category', 'createdBy'] as const).map((column) => {
      const wanted = filter[column];
      return wanted !== undefined && condition(`${columns[column]} = ?`, wanted);
    }),
    filter.only === 'rounded' && condition(`${columns.roundOffPaise} != 0`),
    filter.only === 'weighed' && condition(`(${columns.isAssumed}) = 0`),
    filter.search && entryMatching({ ...columns, kind: `'${kind}'` }, filter.search),
  );
  const direction = isForward ? 'ASC' : 'DESC';
  const selected = COLUMNS.map((column) => `${columns[column]} AS ${column}`).join(', ');
  return condition(
    `SELECT * FROM (SELECT '${kind}' AS kind, '${source.table}' AS "table", ${rank} AS rank, id, ${at} AS at, ${selected},
         ${source.dayOnly ?? 'dayOnly'} AS dayOnly, ${deleted} AS isDeleted, history
       FROM ${source.table} ${deleted ? `INDEXED BY ${source.table}_deleted` : ''} WHERE ${text} ORDER BY ${at} ${direction}, id ${direction} LIMIT ${limit})`,
    ...parameters,
  );
}

export async function selectEntries(sql: Sql, filter: EntryFilter, walk: Walk): Promise<Entry[]> {
  // A write-back comes and goes with its payment. Nobody deleted it.
  const deleted = filter.deleted ? filter.kinds.filter((kind) => kind !== 'writeBack') : [];
  const branches = [
    ...filter.kinds.map((kind) => branchFor(kind, 0, filter, walk)),
    ...deleted.map((kind) => branchFor(kind, 1, filter, walk)),
  ];
  const order = ['at', 'rank', 'id']
    .map((column) => `${column} ${walk.order === 'oldestFirst' ? 'ASC' : 'DESC'}`)
    .join(', ');
  const found = await sql.all<Entry>(
    `SELECT kind, "table", id, at, customerId, grams, paise, roundOffPaise, rateMilliPerKg, extraPaise, note,
       groundWheatGrams, isAssumed, ifnull(changePaise, 0) AS changePaise, method, category,
       dayOnly, isDeleted, ${IS_CHANGED} AS isChanged,
       (SELECT name FROM customers WHERE id = e.customerId) AS customerName,
       (SELECT displayName FROM members WHERE id = e.createdBy) AS memberName
     FROM (${branches.map(({ text }) => text).join(' UNION ALL ')} ORDER BY ${order} LIMIT ${walk.limit}) e ORDER BY ${order}`,
    branches.flatMap(({ parameters }) => parameters),
  );
  return found.map((entry) => ({
    ...entry,
    dayOnly: !!entry.dayOnly,
    isAssumed: !!entry.isAssumed,
    isChanged: !!entry.isChanged,
    isDeleted: !!entry.isDeleted,
  }));
}

/** The entries behind a figure, oldest first. */
export async function listEntries(
  books: Books,
  filter: EntryFilter,
  after?: EntryPlace,
): Promise<Page<Entry, EntryPlace>> {
  const walk: Walk = { order: 'oldestFirst', after, limit: PAGE_ROWS + 1 };
  const found = await books.database.read((sql) => selectEntries(sql, filter, walk));
  return pageOf(found, ({ at, kind, id }) => ({ at, kind, id }));
}
