// What stays on the phone of a member who has been removed.
import { TABLE_NAMES } from '../../rows/tableLists';
import { TABLES } from '../../rows/tables';
import type { TableName } from '../../rows/types';
import type { Books } from '../../store/books';
import { only, type Transaction } from '../../store/database';
import { addToDeviceList, readDeviceList, resetDeviceState, writeDeviceState } from '../../store/deviceState';
import { followMerges } from '../../store/merges';
import { enqueue, startAction } from '../../store/outbox';
import { forEachBatch, IN_LIST } from '../../store/readRows';
import { recountTotals, RUNNING_TOTALS } from '../../store/runningTotals';

/** SQLite takes a LIMIT below 0 as none. */
export const NO_LIMIT = -1;

/**
 * A customer or a grinding does not say whose work it is, and once it is sent nothing on the phone would. This adds
 * such rows among the outbox's first `limit` entries to the list `changedRows`.
 */
export async function noteChangedRows(transaction: Transaction, { actor }: Books, limit: number): Promise<void> {
  const changed = await transaction.all<{ key: string }>(
    `SELECT tableName || ' ' || rowId AS key FROM (SELECT * FROM outbox ORDER BY id LIMIT ?)
     WHERE NOT resent AND payload ->> 'createdBy' IS NOT ?`,
    [limit, actor.id],
  );
  await addToDeviceList(
    transaction,
    'changedRows',
    changed.map(({ key }) => key),
  );
}

async function deleteOthersRows(transaction: Transaction, { actor }: Books): Promise<void> {
  const parameters = [JSON.stringify(await readDeviceList(transaction, 'changedRows')), actor.id];
  const deleteFrom = (table: string, key: string, author: string) =>
    transaction.run(`DELETE FROM ${table} WHERE NOT ${key} ${IN_LIST} AND ${author} IS NOT ?`, parameters);
  for (const table of TABLE_NAMES) {
    await deleteFrom(table, `'${table} ' || id`, 'createdBy' in TABLES[table].fields ? 'createdBy' : 'NULL');
  }
  for (const copies of ['outbox', 'refusals']) {
    await deleteFrom(copies, "tableName || ' ' || rowId", "payload ->> 'createdBy'");
  }
  await followMerges(transaction);
  for (const totals of RUNNING_TOTALS) await transaction.run(`DELETE FROM ${totals}`);
  await recountTotals(transaction);
}

/** The server may have lost what this phone once sent, and a removed member cannot ask it. */
async function queueWhatIsLeft(transaction: Transaction): Promise<void> {
  const batch = await startAction(transaction, true);
  const entries = await transaction.all<{ tableName: TableName; rowId: string }>('SELECT tableName, rowId FROM outbox');
  for (const table of TABLE_NAMES) {
    const waiting = new Set(entries.filter(({ tableName }) => tableName === table).map(({ rowId }) => rowId));
    await forEachBatch(transaction, table, (rows) =>
      enqueue(
        transaction,
        batch,
        table,
        rows.filter(({ id }) => !waiting.has(id)),
      ),
    );
  }
}

/**
 * Erases all but the member's own work, which waits for a new invite: the entries and doubts that they made, and the
 * customers and orders that they added or changed on this phone. Returns how many entries were never sent.
 */
export async function clearMillRows(books: Books): Promise<number> {
  const { unsent } = await books.database.write(async (transaction) => {
    await noteChangedRows(transaction, books, NO_LIMIT);
    await deleteOthersRows(transaction, books);
    await queueWhatIsLeft(transaction);
    await resetDeviceState(transaction);
    // Unsent entries are still to be dated against the last sync.
    await writeDeviceState(transaction, { clock: books.clockMemory });
    return only<{ unsent: number }>(
      transaction,
      'SELECT count(DISTINCT action) AS unsent FROM outbox WHERE NOT resent',
    );
  });
  // A deleted row stays readable in the file's free space, and in its journal.
  await books.database.read((sql) => sql.script('VACUUM; PRAGMA wal_checkpoint(TRUNCATE)'));
  return unsent;
}
