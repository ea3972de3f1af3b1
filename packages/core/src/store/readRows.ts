import { refuse } from '../problem';
import { FIELD_LISTS, perTable, TABLE_NAMES } from '../rows/tableLists';
import type { Mill, Rows, TableName } from '../rows/types';
import type { OrderWithState } from '../rules/orders';
import { only, type Sql, type SqlValue } from './database';
import { namedCustomerIn, survivorOf } from './merges';

/** Rows as the store returns them: an order comes with its state. */
type StoredRows = Omit<Rows, 'orders'> & { orders: OrderWithState };

export const STATE_COLUMNS = ['chargePaise', 'flourDeliveredGrams', 'status', 'finishedAt'] as const;

export const ROW_COLUMNS = perTable((table) => [
  'id',
  'updatedAt',
  'stamps',
  'history',
  ...FIELD_LISTS[table].map(({ name }) => name),
  ...(table === 'orders' ? STATE_COLUMNS : []),
]);

const JSON_COLUMNS = ['stamps', 'history'];

const ROW_OBJECTS = perTable((table) => {
  const pairs = ROW_COLUMNS[table].map(
    (column) => `'${column}', ${JSON_COLUMNS.includes(column) ? `json(${column})` : column}`,
  );
  return `json_object(${pairs.join(', ')})`;
});

const SELECTED_COLUMNS = perTable((table) =>
  ROW_COLUMNS[table].map((column) => (column === 'customerId' ? `${namedCustomerIn(table)} AS customerId` : column)),
);

const FLAG_COLUMNS = perTable((table) => FIELD_LISTS[table].filter(({ isFlag }) => isFlag).map(({ name }) => name));

export const IN_LIST = 'IN (SELECT value FROM json_each(?))';

export const idsOf = (rows: { id: string | number }[]) => JSON.stringify(rows.map(({ id }) => id));

/** `clauses` is SQL that follows FROM. Users' text goes only in `parameters`. */
export async function selectRows<Table extends TableName>(
  sql: Sql,
  table: Table,
  clauses = '',
  parameters: SqlValue[] = [],
): Promise<StoredRows[Table][]> {
  // One JSON value crosses from SQLite several times faster than its rows would, column by column. With no
  // value at all, nothing found takes one trip to the database's thread and not two.
  const statement = `SELECT json_group_array(${ROW_OBJECTS[table]}) AS rows
    FROM (SELECT ${SELECTED_COLUMNS[table].join(', ')} FROM ${table} ${clauses}) HAVING count(*) > 0`;
  const [found] = await sql.all<{ rows: string }>(statement, parameters);
  const rows: Record<string, unknown>[] = found ? JSON.parse(found.rows) : [];
  for (const column of FLAG_COLUMNS[table]) for (const row of rows) row[column] = row[column] === 1;
  return rows as unknown as StoredRows[Table][];
}

export async function rowsById<Table extends TableName>(sql: Sql, table: Table, ids: string[]) {
  const rows = await selectRows(sql, table, `WHERE id ${IN_LIST}`, [JSON.stringify(ids)]);
  return new Map(rows.map((row) => [row.id, row]));
}

export async function findRow<Table extends TableName>(sql: Sql, table: Table, id: string) {
  const [row] = await selectRows(sql, table, 'WHERE id = ?', [id]);
  return row;
}

export async function requireRow<Table extends TableName>(sql: Sql, table: Table, id: string, field?: string) {
  return (await findRow(sql, table, id)) ?? refuse('not_found', field);
}

/** The customer whose account this one's entries count in. */
export async function findSurvivor(sql: Sql, customerId: string) {
  const [customer] = await selectRows(sql, 'customers', `WHERE id = ${survivorOf('?1')}`, [customerId]);
  return customer;
}

export async function readMill(sql: Sql): Promise<Mill> {
  const [mill] = await selectRows(sql, 'mills');
  return mill ?? refuse('not_found');
}

/** Rows are never removed one by one, so this is also each table's size. */
export function lastRowids(sql: Sql): Promise<Record<TableName, number>> {
  return only(
    sql,
    `SELECT ${TABLE_NAMES.map((table) => `(SELECT ifnull(max(rowid), 0) FROM ${table}) AS ${table}`).join(', ')}`,
  );
}

const BATCH_ROWS = 2000;

/** Hands over a whole table in the order it was written, a batch at a time, so memory stays flat. */
export async function forEachBatch<Table extends TableName>(
  sql: Sql,
  table: Table,
  take: (rows: StoredRows[Table][]) => Promise<void>,
): Promise<void> {
  const last = (await lastRowids(sql))[table];
  for (let after = 0; after < last; after += BATCH_ROWS) {
    await take(await selectRows(sql, table, 'WHERE rowid > ? AND rowid <= ?', [after, after + BATCH_ROWS]));
  }
}

/** Deleted ones too. */
export const deliveriesOf = (sql: Sql, orderId: string) =>
  selectRows(sql, 'deliveries', 'WHERE orderId = ? ORDER BY deliveredAt, id', [orderId]);

export const liveDeliveriesOf = async (sql: Sql, orderId: string) =>
  (await deliveriesOf(sql, orderId)).filter(({ deleted }) => !deleted);

export const livePaymentsFor = (sql: Sql, orderId: string) =>
  selectRows(sql, 'payments', 'WHERE orderId = ? AND deleted = 0 ORDER BY paidAt, id', [orderId]);
