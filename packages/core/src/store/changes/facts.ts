// Finds the entries behind "What was changed". Each query returns one JSON value, which crosses from SQLite fastest.
import type { Instant, TimeRange } from '../../periods';
import { TABLES } from '../../rows/tables';
import type { Category, EntryTable, Method, Stamped } from '../../rows/types';
import { only, type Sql } from '../database';
import type { EntryKind } from '../queries/entryKinds';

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

type Columns = Record<EntryTable, Partial<Record<keyof EntryFacts, string>>>;

const money = { paise: 'amountPaise', method: 'method' };

const COLUMNS: Columns = {
  orders: { kind: "'charge'" },
  deliveries: { kind: "'delivery'", orderId: 'orderId' },
  payments: { ...money, kind: "'payment'", orderId: 'orderId', roundOffPaise: 'roundOffPaise' },
  adjustments: { ...money, kind: "iif(kind = 'writeOff' AND amountPaise < 0, 'writeBack', kind)" },
  expenses: { ...money, kind: "'expense'" },
};

const customer = { customerId: 'customerId', customerName: '(SELECT name FROM customers WHERE id = customerId)' };

/** What a list shows besides. The totals need none of it. */
const NAMING_COLUMNS: Columns = {
  orders: { ...customer, grams: 'wheatGrams' },
  deliveries: { ...customer, grams: 'flourGrams' },
  payments: customer,
  adjustments: customer,
  expenses: { category: 'category' },
};

const ENTRY_TABLES = Object.keys(COLUMNS) as EntryTable[];

/** SQL for one table's facts. `clauses` is given the name of its event time. */
function branch(table: EntryTable, clauses: (at: string) => string, isNamed = true): string {
  const at = TABLES[table].eventTime;
  const columns = Object.entries({ table: `'${table}'`, at, stamps: 'json(stamps)', history: 'json(history)' })
    .concat(['id', 'updatedAt', 'createdBy', 'deleted', 'dayOnly'].map((name) => [name, name]))
    .concat(Object.entries({ ...COLUMNS[table], ...(isNamed && NAMING_COLUMNS[table]) }));
  return `SELECT json_object(${columns.map(([name, sql]) => `'${name}', ${sql}`).join(', ')}) AS facts
    FROM ${table} ${clauses(at)}`;
}

function factsQuery(branches: string[]) {
  const statement = `SELECT '[' || ifnull(group_concat(facts), '') || ']' AS facts FROM (${branches.join(' UNION ALL ')})`;
  return async (sql: Sql, ...parameters: (string | number)[]): Promise<EntryFacts[]> =>
    JSON.parse((await only<{ facts: string }>(sql, statement, parameters)).facts);
}

const inRange = (at: string) => `${at} >= ?1 AND ${at} < ?2`;

/** The clauses that read a table's small index of entries that were ever deleted, changed or dated by hand. */
const touched = (table: EntryTable, where: string) => (at: string) =>
  `INDEXED BY ${table}_touched WHERE (deleted = 1 OR dayOnly = 1 OR history IS NOT NULL) AND ${inRange(at)} AND ${where}`;

/** The clauses that find the entries which were re-dated out of the range. */
const movedAway = (at: string) =>
  `WHERE id IN (SELECT entryId FROM former_dates WHERE ${inRange('at')}) AND NOT (${inRange(at)})`;

/** The payments that were rounded off and are otherwise untouched. */
const ONLY_ROUNDED = `INDEXED BY payments_only_rounded
  WHERE roundOffPaise != 0 AND deleted = 0 AND dayOnly = 0 AND history IS NULL AND ${inRange('paidAt')}`;

const everyChanged = factsQuery([
  ...ENTRY_TABLES.flatMap((table) => [branch(table, touched(table, 'true')), branch(table, movedAway)]),
  branch('payments', () => ONLY_ROUNDED),
]);

/** The entries that were ever deleted, changed, dated by hand or rounded off, and are in the range or once were. */
export const selectChanged = (sql: Sql, { from, until }: TimeRange) => everyChanged(sql, from, until);

const NEEDS_REPLAY = '(dayOnly = 1 OR history IS NOT NULL)';

const toReplay = factsQuery(
  ENTRY_TABLES.flatMap((table) => [
    branch(table, touched(table, NEEDS_REPLAY), false),
    branch(table, movedAway, false),
  ]),
);

/** Those of them whose effect only a replay can tell, without their names. */
export const selectToReplay = (sql: Sql, { from, until }: TimeRange) => toReplay(sql, from, until);

const cashOfDeleting = (direction: '+' | '-') => `iif(method = 'cash', ${direction}amountPaise, 0)`;

const CASH_OF_DELETING: Record<EntryTable, string> = {
  orders: '0',
  deliveries: '0',
  payments: cashOfDeleting('-'),
  adjustments: cashOfDeleting('+'),
  expenses: cashOfDeleting('+'),
};

function deletionsIn(table: EntryTable): string {
  const where = `NOT ${NEEDS_REPLAY} AND ${COLUMNS[table].kind} != 'writeBack'`;
  return `SELECT 'deleted', NULL, count(*), sum(${CASH_OF_DELETING[table]}), 0
    FROM ${table} ${touched(table, where)(TABLES[table].eventTime)} HAVING count(*) > 0`;
}

/** Totals of the rest, which have no history: round-offs, and the first release's deletions. A month can have thousands. */
export const SELECT_PLAIN_TOTALS = [
  `SELECT 'roundedOff' AS kind, createdBy AS "by", count(*) AS count, 0 AS cashPaise, sum(roundOffPaise) AS roundOffPaise
    FROM payments ${ONLY_ROUNDED} GROUP BY createdBy`,
  ...ENTRY_TABLES.map(deletionsIn),
].join(' UNION ALL ');

// A write-back has the id of the payment that caused it.
const cashById = factsQuery(
  (['payments', 'adjustments', 'expenses'] as const).map((table) =>
    branch(table, () => `WHERE id IN (SELECT value FROM json_each(?1)) AND method IS NOT NULL`),
  ),
);

/** The payments, refunds and expenses with these ids. */
export const selectFactsOf = (sql: Sql, ids: string[]) => cashById(sql, JSON.stringify(ids));
