import { ALL_TIME, type Instant, type TimeRange } from '../../periods';
import type { AdjustmentKind, Category, EntryTable, Method } from '../../rows/types';
import { EVENT_TIME_FIELDS } from '../../rules/permissions';
import type { Books } from '../books';
import type { Sql } from '../database';
import { allOf, condition, PAGE_ROWS, pageOf, type Page } from './conditions';

/** In the order that entries of one instant are listed, the same on every phone. */
export const ENTRY_KINDS = [
  'opening',
  'charge',
  'cancelled',
  'ground',
  'delivery',
  'payment',
  'writeOff',
  'refund',
  'expense',
] as const;

export type EntryKind = (typeof ENTRY_KINDS)[number];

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
  /** What it adds to the customer's balance. */
  changePaise: number;
  method: Method | null;
  category: Category | null;
  memberName: string | null;
}

const COLUMNS = ['customerId', 'grams', 'paise', 'changePaise', 'method', 'category', 'createdBy'] as const;

/** Where a kind's entries are, and the SQL for each column that it has. */
type Source = { table: EntryTable; where?: string; at?: string } & Partial<Record<(typeof COLUMNS)[number], string>>;

const own = { customerId: 'customerId', changePaise: 'changePaise', createdBy: 'createdBy' };
const intake = { ...own, table: 'orders', grams: 'wheatGrams', paise: 'chargePaise' } as const;
const money = { ...own, paise: 'amountPaise', method: 'method' };
const adjustment = (kind: AdjustmentKind): Source => ({ ...money, table: 'adjustments', where: `kind = '${kind}'` });

const SOURCES: Record<EntryKind, Source> = {
  opening: adjustment('opening'),
  charge: { ...intake, where: 'cancelled = 0' },
  cancelled: { ...intake, where: 'cancelled = 1' },
  ground: { table: 'orders', at: 'groundAt', customerId: 'customerId', grams: 'flourProducedGrams' },
  delivery: {
    table: 'deliveries',
    where: 'customerId IS NOT NULL',
    customerId: 'customerId',
    createdBy: 'createdBy',
    grams: 'flourGrams',
  },
  payment: { ...money, table: 'payments' },
  writeOff: adjustment('writeOff'),
  refund: adjustment('refund'),
  expense: { table: 'expenses', paise: 'amountPaise', method: 'method', category: 'category', createdBy: 'createdBy' },
};

export interface EntryFilter {
  kinds: readonly EntryKind[];
  range?: TimeRange;
  customerId?: string;
  method?: Method;
  category?: Category;
  createdBy?: string;
}

export type EntryPlace = Pick<Entry, 'at' | 'kind' | 'id'>;

interface Walk {
  order: 'oldestFirst' | 'newestFirst';
  after?: EntryPlace;
  /** -1 for no limit. */
  limit: number;
}

function branchFor(kind: EntryKind, filter: EntryFilter, { order, after, limit }: Walk) {
  const source = SOURCES[kind];
  const at = source.at ?? EVENT_TIME_FIELDS[source.table];
  const rank = ENTRY_KINDS.indexOf(kind);
  const isForward = order === 'oldestFirst';
  const { from, until } = filter.range ?? ALL_TIME;
  const { text, parameters } = allOf(
    condition(`deleted = 0 AND ${source.where ?? 'true'}`),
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
    ...(['customerId', 'method', 'category', 'createdBy'] as const).map((column) => {
      const wanted = filter[column];
      return wanted !== undefined && condition(`${source[column] ?? 'NULL'} = ?`, wanted);
    }),
  );
  const direction = isForward ? 'ASC' : 'DESC';
  const columns = COLUMNS.map((column) => `${source[column] ?? 'NULL'} AS ${column}`).join(', ');
  return condition(
    `SELECT * FROM (SELECT '${kind}' AS kind, '${source.table}' AS "table", ${rank} AS rank, id, ${at} AS at, ${columns}
       FROM ${source.table} WHERE ${text} ORDER BY ${at} ${direction}, id ${direction} LIMIT ${limit})`,
    ...parameters,
  );
}

export function selectEntries(sql: Sql, filter: EntryFilter, walk: Walk): Promise<Entry[]> {
  const branches = filter.kinds.map((kind) => branchFor(kind, filter, walk));
  const order = ['at', 'rank', 'id']
    .map((column) => `${column} ${walk.order === 'oldestFirst' ? 'ASC' : 'DESC'}`)
    .join(', ');
  return sql.all<Entry>(
    `SELECT kind, "table", id, at, customerId, grams, paise, ifnull(changePaise, 0) AS changePaise, method, category,
       (SELECT name FROM customers WHERE id = e.customerId) AS customerName,
       (SELECT displayName FROM members WHERE id = e.createdBy) AS memberName
     FROM (${branches.map(({ text }) => text).join(' UNION ALL ')} ORDER BY ${order} LIMIT ${walk.limit}) e ORDER BY ${order}`,
    branches.flatMap(({ parameters }) => parameters),
  );
}

/** The entries behind a figure, oldest first. */
export async function listEntries(
  books: Books,
  filter: EntryFilter,
  after?: EntryPlace,
): Promise<Page<Entry, EntryPlace>> {
  const walk: Walk = { order: 'oldestFirst', after, limit: PAGE_ROWS + 1 };
  return pageOf(await books.database.read((sql) => selectEntries(sql, filter, walk)), ({ at, kind, id }) => ({
    at,
    kind,
    id,
  }));
}
