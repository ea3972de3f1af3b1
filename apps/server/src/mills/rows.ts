import { randomUUID } from 'node:crypto';
import {
  ApiError,
  readStoredRow,
  type Delivery,
  type Instant,
  type MillCopy,
  type Order,
  type RowKey,
  type Rows,
  type TableName,
  type TableRow,
} from '@mill/core';
import { sql } from 'kysely';
import type { Context } from '../context';
import { isInList, listTable } from '../database/lists';
import type { Db } from '../database/schema';

export const fromStored = ({ table_name, body }: { table_name: TableName; body: string }) =>
  readStoredRow(table_name, body);

/**
 * Joining '' keeps a planner from walking the mill's whole cursor index, which looks short before it has statistics.
 */
const ofMill = (millId: string) => sql<boolean>`mill_id || '' = ${millId}`;

export async function readRows(db: Db, millId: string, keys: RowKey[]): Promise<TableRow[]> {
  if (!keys.length) return [];
  const found = await db
    .selectFrom('mill_rows')
    .select(['table_name', 'body'])
    .where(
      isInList(
        db,
        'id',
        keys.map(({ id }) => id),
      ),
    )
    .where(ofMill(millId))
    .execute();
  const wanted = new Set(keys.map(({ table, id }) => table + id));
  return found.map(fromStored).filter(({ table, row }) => wanted.has(table + row.id));
}

export async function readRow<Table extends TableName>(db: Db, millId: string, table: Table, id: string) {
  const [found] = await readRows(db, millId, [{ table, id }]);
  return found?.row as Rows[Table] | undefined;
}

export function millCopy(db: Db, millId: string): MillCopy {
  return {
    millId,
    rowsFor: (keys) => readRows(db, millId, keys),
    async deliveriesOf(orderIds) {
      if (!orderIds.length) return [];
      const found = await db
        .selectFrom('mill_rows')
        .select('body')
        .where(isInList(db, 'order_id', orderIds))
        .where(ofMill(millId))
        .execute();
      return found.map(({ body }) => readStoredRow('deliveries', body).row as Delivery);
    },
    async ordersWrittenSince(at) {
      const found = await db
        .selectFrom('mill_rows')
        .select('body')
        .where('mill_id', '=', millId)
        .where('cursor', '>=', at)
        .where('table_name', '=', 'orders')
        .execute();
      return found.map(({ body }) => readStoredRow('orders', body).row as Order);
    },
    newId: randomUUID,
  };
}

/** A token that this database never issued shows that it was put back to an older copy. */
export async function checkCommit(db: Db, millId: string, token: string | undefined): Promise<void> {
  if (!token) return;
  const known = await db
    .selectFrom('commits')
    .select('token')
    .where('mill_id', '=', millId)
    .where('token', '=', token)
    .executeTakeFirst();
  if (!known)
    throw new ApiError(
      'unknown_commit',
      'The server was put back to an older copy. Send every row, and pull from the start.',
    );
}

/** Writes to one mill inside a transaction. */
export class MillWriter {
  private constructor(
    readonly db: Db,
    readonly millId: string,
    readonly now: Instant,
    private cursor: Instant,
    public commit: string,
  ) {}

  /** Updating the mill's row first makes its writers take turns, so cursors rise in commit order. */
  static async lock(transaction: Db, millId: string, now: Instant): Promise<MillWriter> {
    const head = await transaction
      .updateTable('mills')
      .set({ cursor: sql`cursor` })
      .where('id', '=', millId)
      .returning(['cursor', 'commit_token'])
      .executeTakeFirstOrThrow();
    return new MillWriter(transaction, millId, now, head.cursor, head.commit_token);
  }

  /** Each row gets a cursor of its own, so a page of a pull can end anywhere. */
  async store(rows: TableRow[]): Promise<void> {
    if (!rows.length) return;
    const { db, millId } = this;
    const first = Math.max(this.now, this.cursor + 1);
    const list = rows.map(({ table, row }, index) => [
      table,
      row.id,
      first + index,
      table === 'deliveries' ? row.orderId : null,
      JSON.stringify(row),
    ]);
    await sql`
      INSERT INTO mill_rows (mill_id, table_name, id, cursor, order_id, body)
      SELECT ${millId}, value ->> 0, value ->> 1, CAST(value ->> 2 AS bigint), value ->> 3, value ->> 4
      FROM ${listTable(db, list)} WHERE true
      ON CONFLICT (id, table_name, mill_id)
      DO UPDATE SET cursor = excluded.cursor, order_id = excluded.order_id, body = excluded.body`.execute(db);
    this.cursor = first + rows.length - 1;
    this.commit = randomUUID();
    await db.insertInto('commits').values({ mill_id: millId, token: this.commit }).execute();
    await db
      .updateTable('mills')
      .set({ cursor: this.cursor, commit_token: this.commit })
      .where('id', '=', millId)
      .execute();
  }
}

export function writeToMill<Result>(
  { db, clock }: Context,
  millId: string,
  work: (writer: MillWriter) => Promise<Result>,
) {
  return db.transaction().execute(async (transaction) => work(await MillWriter.lock(transaction, millId, clock())));
}
