import { groupBy } from '../groupBy';
import { ACCOUNT_TABLES, perTable } from '../rows/tableLists';
import { fieldsOf, type Customer, type Delivery, type Order, type Rows, type TableName } from '../rows/types';
import { BALANCE_CHANGE_PAISE } from '../rules/balance';
import { conflictsOf, isSameState, withState, type OrderWithState } from '../rules/orders';
import { customerKeysOf } from '../search/keys';
import { fold } from '../search/letters';
import type { Sql, Transaction } from './database';
import { followMerges, ifMerged, survivorOf } from './merges';
import { forEachBatch, idsOf, IN_LIST, ROW_COLUMNS, selectRows, STATE_COLUMNS } from './readRows';

/** A row as it was just saved, and as it was before. */
export type RowChange = { [Table in TableName]: { table: Table; row: Rows[Table]; held?: Rows[Table] } }[TableName];

type CustomerKeys = ReturnType<typeof customerKeysOf>;
const CUSTOMER_KEYS: (keyof CustomerKeys)[] = ['searchKey', 'outlines', 'nameSound', 'nameWords'];

/** Columns that exist for queries alone, each worked out from its row. */
const QUERY_COLUMNS: Partial<Record<TableName, Record<string, (row: never) => unknown>>> = {
  customers: Object.fromEntries(CUSTOMER_KEYS.map((key) => [key, (customer: CustomerKeys) => customer[key]])),
  orders: {
    changePaise: BALANCE_CHANGE_PAISE.orders,
    cancelled: (order: OrderWithState) => order.status === 'cancelled',
    conflicts: (order: OrderWithState) => conflictsOf(order).length,
    searchKey: (order: OrderWithState) => order.note && fold(order.note),
  },
  deliveries: { customerId: (delivery: { customerId: string | null }) => delivery.customerId },
  payments: { changePaise: BALANCE_CHANGE_PAISE.payments },
  adjustments: { changePaise: BALANCE_CHANGE_PAISE.adjustments },
};

/** Rows travel as one JSON parameter: on a phone each statement and each parameter is a costly call. */
function asJson(table: TableName, columns: string[], rows: object[]): string {
  const readers = columns.map((column) => QUERY_COLUMNS[table]?.[column] ?? ((row: object) => fieldsOf(row)[column]));
  return JSON.stringify(rows.map((row) => readers.map((read) => read(row as never))));
}

/** The LIMIT makes SQLite parse each row once, and not once for each column. */
const EACH_ROW = '(SELECT jsonb(value) AS value FROM json_each(?) LIMIT -1 OFFSET 0)';

/** With a bare number in place of the path, SQLite builds the path anew for each value, and takes twice as long. */
const valueAt = (index: number) => `value ->> '$[${index}]'`;

const UPSERTS = perTable((table) => {
  const columns = [...ROW_COLUMNS[table], ...Object.keys(QUERY_COLUMNS[table] ?? {})];
  const values = Object.fromEntries(columns.map((column, index) => [column, valueAt(index)]));
  const { customerId } = values;
  if (customerId) values.customerId = survivorOf(customerId);
  if (ACCOUNT_TABLES.some((each) => each === table)) values.enteredFor = ifMerged(customerId!);
  const names = Object.keys(values);
  const statement = `INSERT INTO ${table} (${names.join(', ')})
    SELECT ${Object.values(values).join(', ')} FROM ${EACH_ROW} WHERE true
    ON CONFLICT (id) DO UPDATE SET ${names
      .slice(1)
      .map((column) => `${column} = excluded.${column}`)
      .join(', ')}`;
  return (sql: Sql, rows: object[]) => sql.run(statement, [asJson(table, columns, rows)]);
});

const RESTATED = ['id', ...STATE_COLUMNS, 'changePaise', 'cancelled', 'conflicts'];
const RESTATE = `UPDATE orders SET ${RESTATED.map((column, index) => `${column} = ${valueAt(index)}`)
  .slice(1)
  .join(', ')}
  FROM ${EACH_ROW} WHERE orders.id = value ->> 0`;

async function withStates(sql: Sql, orders: Order[]): Promise<OrderWithState[]> {
  const deliveries = groupBy(
    await selectRows(sql, 'deliveries', `WHERE orderId ${IN_LIST}`, [idsOf(orders)]),
    (row) => row.orderId,
  );
  return orders.map((order) => withState(order, deliveries.get(order.id) ?? []));
}

async function restate(sql: Sql, held: OrderWithState[]): Promise<void> {
  const changed = (await withStates(sql, held)).filter((order, index) => !isSameState(order, held[index]!));
  if (changed.length) await sql.run(RESTATE, [asJson('orders', RESTATED, changed)]);
}

async function saveDeliveries(sql: Sql, deliveries: Delivery[]): Promise<void> {
  // A delivery that has moved to another order changes the state of the one that it left, too.
  const found = await selectRows(
    sql,
    'orders',
    `WHERE id IN (SELECT value FROM json_each(?) UNION SELECT orderId FROM deliveries WHERE id ${IN_LIST})`,
    [JSON.stringify(deliveries.map(({ orderId }) => orderId)), idsOf(deliveries)],
  );
  const orders = new Map(found.map((order) => [order.id, order]));
  const withCustomers = deliveries.map((delivery) => {
    const order = orders.get(delivery.orderId);
    return { customerId: order && !order.deleted ? order.customerId : null, ...delivery };
  });
  await UPSERTS.deliveries(sql, withCustomers);
  await restate(sql, found);
}

function upsertCustomers(sql: Sql, customers: Customer[]): Promise<void> {
  const withKeys = customers.map((customer) => ({ ...customer, ...customerKeysOf(customer) }));
  return UPSERTS.customers(sql, withKeys);
}

async function saveCustomers(sql: Sql, customers: Customer[]): Promise<void> {
  await upsertCustomers(sql, customers);
  await followMerges(sql);
}

/** Works out every customer's search keys again, for books that an earlier release keyed. */
export const rekeyCustomers = (sql: Sql) => forEachBatch(sql, 'customers', (rows) => upsertCustomers(sql, rows));

/** The one way into the tables. It keeps orders' states and the query columns in step with the rows. */
export async function saveRows<Table extends TableName>(transaction: Transaction, table: Table, rows: Rows[Table][]) {
  if (!rows.length) return;
  transaction.effects.rowsChanged = true;
  if (table === 'deliveries') await saveDeliveries(transaction, rows as Delivery[]);
  else if (table === 'customers') await saveCustomers(transaction, rows as Customer[]);
  else if (table === 'orders') await UPSERTS.orders(transaction, await withStates(transaction, rows as Order[]));
  else await UPSERTS[table](transaction, rows);
}
