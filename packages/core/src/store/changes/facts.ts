import type { Instant, TimeRange } from '../../periods';
import { TABLES } from '../../rows/tables';
import type { Category, EntryTable, Method, Stamped } from '../../rows/types';
import { only, type Sql } from '../database';
import type { EntryKind } from '../queries/entries';

/** Enough of an entry, deleted or not, to name it and to replay its history. */
export interface EntryFacts extends Stamped {
  table: EntryTable;
  kind: EntryKind;
  at: Instant;
  createdBy: string;
  deleted: 0 | 1;
  dayOnly: 0 | 1;
  customerId?: string | null;
  customerName?: string | null;
  orderId?: string | null;
  category?: Category;
  method?: Method | null;
  paise?: number;
  roundOffPaise?: number;
  grams?: number;
}

const customer = {
  customerId: 'customerId',
  customerName: '(SELECT name FROM customers WHERE id = customerId)',
};
const money = { paise: 'amountPaise', method: 'method' };

const COLUMNS: Record<EntryTable, Partial<Record<keyof EntryFacts, string>>> = {
  orders: { ...customer, kind: "'charge'", orderId: 'id', paise: 'chargePaise', grams: 'wheatGrams' },
  deliveries: { ...customer, kind: "'delivery'", orderId: 'orderId', grams: 'flourGrams' },
  payments: { ...customer, ...money, kind: "'payment'", orderId: 'orderId', roundOffPaise: 'roundOffPaise' },
  adjustments: { ...customer, ...money, kind: "iif(kind = 'writeOff' AND amountPaise < 0, 'writeBack', kind)" },
  expenses: { ...money, kind: "'expense'", category: 'category' },
};

const ENTRY_TABLES = Object.keys(COLUMNS) as EntryTable[];

function branch(table: EntryTable, clauses: (at: string) => string): string {
  const at = TABLES[table].eventTime;
  const columns = Object.entries({ table: `'${table}'`, at, stamps: 'json(stamps)', history: 'json(history)' })
    .concat(['id', 'updatedAt', 'createdBy', 'deleted', 'dayOnly'].map((name) => [name, name]))
    .concat(Object.entries(COLUMNS[table]));
  return `SELECT json_object(${columns.map(([name, sql]) => `'${name}', ${sql}`).join(', ')}) AS facts
    FROM ${table} ${clauses(at)}`;
}

function factsQuery(branches: string[]) {
  const statement = `SELECT '[' || ifnull(group_concat(facts), '') || ']' AS facts FROM (${branches.join(' UNION ALL ')})`;
  return async (sql: Sql, ...parameters: (string | number)[]): Promise<EntryFacts[]> =>
    JSON.parse((await only<{ facts: string }>(sql, statement, parameters)).facts);
}

const inRange = (at: string) => `${at} >= ?1 AND ${at} < ?2`;

const touched = factsQuery(
  ENTRY_TABLES.flatMap((table) => [
    branch(
      table,
      (at) =>
        `INDEXED BY ${table}_touched WHERE (deleted = 1 OR dayOnly = 1 OR history IS NOT NULL) AND ${inRange(at)}`,
    ),
    branch(
      table,
      (at) => `WHERE id IN (SELECT entryId FROM former_dates WHERE ${inRange('at')}) AND NOT (${inRange(at)})`,
    ),
  ]),
);

/** The entries that were ever deleted, changed or dated by hand, and are in the range or once were. */
export const selectTouched = (sql: Sql, { from, until }: TimeRange) => touched(sql, from, until);

/** Payments with a round-off, and nothing else done to them. A month can have thousands. */
export const ONLY_ROUNDED = `INDEXED BY payments_only_rounded
  WHERE roundOffPaise != 0 AND deleted = 0 AND dayOnly = 0 AND history IS NULL AND ${inRange('paidAt')}`;

const onlyRounded = factsQuery([branch('payments', () => ONLY_ROUNDED)]);

export const selectOnlyRounded = (sql: Sql, { from, until }: TimeRange) => onlyRounded(sql, from, until);

// A write-back has the id of the payment that caused it.
const cashById = factsQuery(
  (['payments', 'adjustments', 'expenses'] as const).map((table) =>
    branch(table, () => `WHERE id IN (SELECT value FROM json_each(?1)) AND method IS NOT NULL`),
  ),
);

/** The payments, refunds and expenses with these ids. */
export const selectFactsOf = (sql: Sql, ids: string[]) => cashById(sql, JSON.stringify(ids));
