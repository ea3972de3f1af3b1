import {
  readStoredRow,
  type Delivery,
  type MillCopy,
  type Order,
  type RowKey,
  type Rows,
  type TableName,
  type TableRow,
} from '@mill/core';
import { sql } from 'kysely';
import { v7 as timeOrderedId } from 'uuid';
import { isInList } from '../database/lists';
import type { Db } from '../database/schema';

export const fromStored = ({ table_name, body }: { table_name: TableName; body: string }) =>
  readStoredRow(table_name, body);

/**
 * `mill_id = ?`, written so that no index can serve it. A planner without statistics would otherwise walk all of the
 * mill's rows by cursor, and not look them up by id.
 */
const ofMill = (millId: string) => sql<boolean>`mill_id || '' = ${millId}`;

export async function readBodies(db: Db, millId: string, keys: RowKey[]) {
  if (!keys.length) return [];
  const ids = keys.map(({ id }) => id);
  const found = await db
    .selectFrom('mill_rows')
    .select(['table_name', 'id', 'body'])
    .where(isInList(db, 'id', ids))
    .where(ofMill(millId))
    .execute();
  const wanted = new Set(keys.map(({ table, id }) => table + id));
  return found.filter(({ table_name, id }) => wanted.has(table_name + id));
}

export async function readRows(db: Db, millId: string, keys: RowKey[]): Promise<TableRow[]> {
  return (await readBodies(db, millId, keys)).map(fromStored);
}

export async function readRow<Table extends TableName>(db: Db, millId: string, table: Table, id: string) {
  const [found] = await readRows(db, millId, [{ table, id }]);
  return found?.row as Rows[Table] | undefined;
}

export function millCopy(db: Db, millId: string): MillCopy {
  return {
    millId,
    rowsFor: (keys) => readRows(db, millId, keys),
    async deliveriesOf(orderIds, limit) {
      if (!orderIds.length) return [];
      const found = await db
        .selectFrom('mill_rows')
        .select('body')
        .where(isInList(db, 'order_id', orderIds))
        .where(ofMill(millId))
        .limit(limit)
        .execute();
      return found.map(({ body }) => readStoredRow('deliveries', body).row as Delivery);
    },
    async ordersWrittenSince(at, limit) {
      const found = await db
        .selectFrom('mill_rows')
        .select('body')
        .where('mill_id', '=', millId)
        .where('cursor', '>=', at)
        .where('table_name', '=', 'orders')
        .orderBy('cursor', 'desc')
        .limit(limit)
        .execute();
      return found.map(({ body }) => readStoredRow('orders', body).row as Order);
    },
    newId: timeOrderedId,
  };
}
