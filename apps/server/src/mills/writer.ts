import { randomUUID } from 'node:crypto';
import { ApiError, type Instant, type TableRow } from '@mill/core';
import { sql } from 'kysely';
import type { Context } from '../context';
import { listTable } from '../database/lists';
import type { Db } from '../database/schema';
import { readBodies } from './rows';

/** Each commit's token is kept for ever, so endless edits of one row fill a disk too. */
const COMMIT_BYTES = 100;

const bytesIn = (rows: { body: string }[]) => rows.reduce((sum, { body }) => sum + Buffer.byteLength(body), 0);

/** Writes to one mill inside a transaction. */
export class MillWriter {
  private constructor(
    readonly db: Db,
    readonly millId: string,
    readonly now: Instant,
    private cursor: Instant,
    public commit: string,
    private sizeBytes: number,
  ) {}

  /** Updating the mill's row first makes its writers take turns, so cursors rise in commit order. */
  static async lock(transaction: Db, millId: string, now: Instant): Promise<MillWriter> {
    const head = await transaction
      .updateTable('mills')
      .set({ cursor: sql`cursor` })
      .where('id', '=', millId)
      .returning(['cursor', 'commit_token', 'size_bytes'])
      .executeTakeFirstOrThrow();
    return new MillWriter(transaction, millId, now, head.cursor, head.commit_token, head.size_bytes);
  }

  /** Each row gets a cursor of its own, so a page of a pull can end anywhere. */
  async store(rows: TableRow[]): Promise<void> {
    if (!rows.length) return;
    const { db, millId } = this;
    const stored = rows.map(({ table, row }) => ({
      table,
      id: row.id,
      orderId: table === 'deliveries' ? row.orderId : null,
      body: JSON.stringify(row),
    }));
    const addedBytes = bytesIn(stored) - bytesIn(await readBodies(db, millId, stored));
    const first = await this.advance(rows.length, addedBytes);
    const list = stored.map(({ table, id, orderId, body }, index) => [table, id, first + index, orderId, body]);
    await sql`
      INSERT INTO mill_rows (mill_id, table_name, id, cursor, order_id, body)
      SELECT ${millId}, value ->> 0, value ->> 1, CAST(value ->> 2 AS bigint), value ->> 3, value ->> 4
      FROM ${listTable(db, list)} WHERE true
      ON CONFLICT (id, table_name, mill_id)
      DO UPDATE SET cursor = excluded.cursor, order_id = excluded.order_id, body = excluded.body`.execute(db);
  }

  /** Takes a new commit token and `count` cursors, and returns the first of them. */
  async advance(count: number, addedBytes = 0): Promise<Instant> {
    const { db, millId } = this;
    const first = Math.max(this.now, this.cursor + 1);
    this.cursor = first + count - 1;
    this.commit = randomUUID();
    this.sizeBytes += addedBytes + COMMIT_BYTES;
    await db.insertInto('commits').values({ mill_id: millId, token: this.commit }).execute();
    await db
      .updateTable('mills')
      .set({ cursor: this.cursor, commit_token: this.commit, size_bytes: this.sizeBytes })
      .where('id', '=', millId)
      .execute();
    return first;
  }

  /** Stores what a member adds, up to the mill's limit. Ending someone's access must work in a full mill too. */
  async storeWithin(limitMb: number, rows: TableRow[]): Promise<void> {
    if (!rows.length) return;
    await this.store(rows);
    // Throwing rolls the transaction back.
    if (this.sizeBytes > limitMb * 1_000_000)
      throw new ApiError('mill_full', `This server keeps at most ${limitMb} MB for a mill.`);
  }
}

export function writeToMill<Result>(
  { db, clock }: Context,
  millId: string,
  work: (writer: MillWriter) => Promise<Result>,
) {
  return db.transaction().execute(async (transaction) => work(await MillWriter.lock(transaction, millId, clock())));
}
