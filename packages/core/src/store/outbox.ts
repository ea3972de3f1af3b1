import { groupBy } from '../groupBy';
import { tableRow, type Rows, type TableName, type TableRow } from '../rows/types';
import { only, type Sql, type SqlValue, type Transaction } from './database';
import { idsOf, IN_LIST, rowsById } from './readRows';

/** A row as it stood after one change, waiting to be sent. */
export type OutboxEntry = TableRow & {
  id: number;
  /** Entries that one tap made share an action, and count as one pending. */
  action: number;
  /** Sent again because the server lost it, so it may hold other people's work. */
  resent: boolean;
};

export type Batch = Pick<OutboxEntry, 'action' | 'resent'>;

export async function startAction(sql: Sql, resent = false): Promise<Batch> {
  const { action } = await only<Batch>(sql, 'SELECT ifnull(max(action), 0) + 1 AS action FROM outbox');
  return { action, resent };
}

export async function enqueue(transaction: Transaction, batch: Batch, table: TableName, rows: Rows[TableName][]) {
  if (!rows.length) return;
  transaction.effects.queued = true;
  await transaction.run(
    `INSERT INTO outbox (action, resent, tableName, rowId, payload) SELECT ?, ?, ?, value ->> 'id', value FROM json_each(?)`,
    [batch.action, Number(batch.resent), table, JSON.stringify(rows)],
  );
}

/** For the Owner's bulk writes: queues rows without a second copy of each, which would double the books' size. */
export async function enqueueStored(transaction: Transaction, batch: Batch, table: TableName, rows: { id: string }[]) {
  if (!rows.length) return;
  transaction.effects.queued = true;
  await transaction.run(
    'INSERT INTO outbox (action, resent, tableName, rowId) SELECT ?, ?, ?, value FROM json_each(?)',
    [batch.action, Number(batch.resent), table, idsOf(rows)],
  );
}

interface StoredEntry {
  id: number;
  action: number;
  resent: number;
  tableName: TableName;
  rowId: string;
  payload: string | null;
}

async function selectEntries(sql: Sql, clauses: string, parameters: SqlValue[]): Promise<OutboxEntry[]> {
  const found = await sql.all<StoredEntry>(
    `SELECT id, action, resent, tableName, rowId, payload FROM outbox ${clauses}`,
    parameters,
  );
  const stored = new Map<TableName, Map<string, Rows[TableName]>>();
  for (const [table, entries] of groupBy(
    found.filter(({ payload }) => !payload),
    ({ tableName }) => tableName,
  )) {
    stored.set(
      table,
      await rowsById(
        sql,
        table,
        entries.map(({ rowId }) => rowId),
      ),
    );
  }
  return found.map(({ id, action, resent, tableName, rowId, payload }) => ({
    ...tableRow(tableName, payload ? JSON.parse(payload) : stored.get(tableName)!.get(rowId)),
    id,
    action,
    resent: resent === 1,
  }));
}

export const entriesAfter = (sql: Sql, afterId: number, limit: number) =>
  selectEntries(sql, 'WHERE id > ? ORDER BY id LIMIT ?', [afterId, limit]);

export const entriesForRows = (sql: Sql, rowIds: string[]) =>
  selectEntries(sql, `WHERE rowId ${IN_LIST} ORDER BY id`, [JSON.stringify(rowIds)]);

export const removeEntries = (sql: Sql, entries: OutboxEntry[]) =>
  sql.run(`DELETE FROM outbox WHERE id ${IN_LIST}`, [idsOf(entries)]);

export const recordAttempt = (sql: Sql, entries: OutboxEntry[], error: string) =>
  sql.run(`UPDATE outbox SET attempts = attempts + 1, lastError = ? WHERE id ${IN_LIST}`, [error, idsOf(entries)]);

/** Hops from action to action, so a restore's million entries cost one step. */
export async function countPending(sql: Sql): Promise<number> {
  const { pending } = await only<{ pending: number }>(
    sql,
    `WITH RECURSIVE hop (action) AS (
       SELECT min(action) FROM outbox
       UNION ALL SELECT (SELECT min(action) FROM outbox WHERE action > hop.action) FROM hop WHERE action IS NOT NULL)
     SELECT count(action) AS pending FROM hop`,
  );
  return pending;
}
