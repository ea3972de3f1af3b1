import type { Guess } from '../clock/trueTimes';
import { groupBy } from '../groupBy';
import { readStoredRow } from '../rows/stored';
import { tableRow, type Rows, type TableName, type TableRow } from '../rows/types';
import { only, type Sql, type SqlValue, type Transaction } from './database';
import { idsOf, IN_LIST, rowsById } from './readRows';

/** The entries that one tap made. They count as one pending. */
export interface Batch {
  action: number;
  /** Sent again because the server lost it, so it may hold other people's work. */
  resent: boolean;
  /** Kept until a sync confirms or corrects the time of the tap. Nothing is sent before that. */
  guess?: Guess;
}

/** A row as it stood after one change, waiting to be sent. */
export type OutboxEntry = TableRow & Batch & { id: number };

const NEXT_ACTION = 'SELECT ifnull(max(action), 0) + 1 AS action FROM outbox';

export async function startAction(sql: Sql, resent = false): Promise<Batch> {
  return { ...(await only<Pick<Batch, 'action'>>(sql, NEXT_ACTION)), resent };
}

/** Without an `action` to join, the rows are a new one. */
export async function enqueueRows(transaction: Transaction, batch: Partial<Batch>, rows: TableRow[]) {
  if (!rows.length) return;
  transaction.effects.queued = true;
  const { action = null, resent = false, guess } = batch;
  const pairs = JSON.stringify(rows.map(({ table, row }) => [table, row]));
  await transaction.run(
    `INSERT INTO outbox (action, resent, reading, guessedAt, tableName, rowId, payload)
       SELECT ifnull(?, (${NEXT_ACTION})), ?, ?, ?, value ->> 0, value ->> '$[1].id', value -> 1 FROM json_each(?)`,
    [action, Number(resent), guess?.reading ?? null, guess?.guessedAt ?? null, pairs],
  );
}

export function enqueue(transaction: Transaction, batch: Batch, table: TableName, rows: Rows[TableName][]) {
  const tableRows = rows.map((row) => tableRow(table, row));
  return enqueueRows(transaction, batch, tableRows);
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
  reading: number | null;
  guessedAt: number | null;
  tableName: TableName;
  rowId: string;
  payload: string | null;
}

async function selectOutbox(sql: Sql, clauses: string, parameters: SqlValue[] = []): Promise<OutboxEntry[]> {
  const found = await sql.all<StoredEntry>(
    `SELECT id, action, resent, reading, guessedAt, tableName, rowId, payload FROM outbox ${clauses}`,
    parameters,
  );
  const stored = new Map<TableName, Map<string, Rows[TableName]>>();
  const withoutCopies = found.filter(({ payload }) => !payload);
  for (const [table, entries] of groupBy(withoutCopies, ({ tableName }) => tableName)) {
    const ids = entries.map(({ rowId }) => rowId);
    stored.set(table, await rowsById(sql, table, ids));
  }
  return found.map(({ id, action, resent, reading, guessedAt, tableName, rowId, payload }) => ({
    ...(payload ? readStoredRow(tableName, payload) : tableRow(tableName, stored.get(tableName)!.get(rowId)!)),
    id,
    action,
    resent: resent === 1,
    guess: reading === null ? undefined : { reading, guessedAt: guessedAt! },
  }));
}

export const entriesAfter = (sql: Sql, afterId: number, limit: number) =>
  selectOutbox(sql, 'WHERE id > ? ORDER BY id LIMIT ?', [afterId, limit]);

/** An id is unique only within its table. */
export const entriesForRows = (sql: Sql, table: TableName, rowIds: string[]) =>
  selectOutbox(sql, `WHERE tableName = ? AND rowId ${IN_LIST} ORDER BY id`, [table, JSON.stringify(rowIds)]);

export const undatedEntries = (sql: Sql) => selectOutbox(sql, 'WHERE reading IS NOT NULL ORDER BY id');

export const replacePayload = (sql: Sql, entryId: number, row: Rows[TableName]) =>
  sql.run('UPDATE outbox SET payload = ? WHERE id = ?', [JSON.stringify(row), entryId]);

export const markAllDated = (sql: Sql) =>
  sql.run('UPDATE outbox SET reading = NULL, guessedAt = NULL WHERE reading IS NOT NULL');

export const removeEntries = (sql: Sql, entries: OutboxEntry[]) =>
  sql.run(`DELETE FROM outbox WHERE id ${IN_LIST}`, [idsOf(entries)]);

export const recordAttempt = (sql: Sql, entries: OutboxEntry[], error: string) =>
  sql.run(`UPDATE outbox SET attempts = attempts + 1, lastError = ? WHERE id ${IN_LIST}`, [error, idsOf(entries)]);

/** SQL for how many actions wait. It hops from action to action, so a restore's million entries cost one step. */
export const PENDING_COUNT = `(WITH RECURSIVE hop (action) AS (
    SELECT min(action) FROM outbox
    UNION ALL SELECT (SELECT min(action) FROM outbox WHERE action > hop.action) FROM hop WHERE action IS NOT NULL)
  SELECT count(action) FROM hop)`;

export const hasUndatedEntries = async (sql: Sql) =>
  (await sql.all('SELECT 1 FROM outbox WHERE reading IS NOT NULL LIMIT 1')).length > 0;
