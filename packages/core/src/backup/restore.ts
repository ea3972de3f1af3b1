import { groupBy } from '../groupBy';
import { refuse } from '../problem';
import { editRow, mergeRows } from '../rows/merge';
import { perTable, TABLE_NAMES } from '../rows/tableLists';
import { TABLES } from '../rows/tables';
import { fieldsOf, type Customer, type Rows, type TableName, type TableRow } from '../rows/types';
import { asNameOnly, isOwner } from '../rules/members';
import { nowIn, type Books } from '../store/books';
import type { Sql, Transaction } from '../store/database';
import { enqueueStored, startAction } from '../store/outbox';
import { lastRowids, rowsById } from '../store/readRows';
import { recountTotals } from '../store/runningTotals';
import { saveRows } from '../store/saveRows';
import { withoutIndexes } from '../store/withoutIndexes';
import { BackupError, type BackupSource } from './format';
import { readBackup, type BackupPiece } from './readBackup';
import { SeenRows } from './seenRows';

type Row = Rows[TableName];

/** What a row of the file makes of the row that is held. Returning `held` changes nothing. */
function restored(books: Books, { table, row }: TableRow, held: Row | undefined): Row | undefined {
  if (table === 'mills' && row.id !== books.millId) return held;
  if (table === 'members') return held ?? asNameOnly(row);
  if (!held) return row;
  const merged = mergeRows(
    table,
    held,
    'createdBy' in row ? { ...row, createdBy: fieldsOf(held).createdBy as string } : row,
  );
  if (table !== 'customers' || row.deleted) return merged;
  // The one case where the file beats a newer edit: restoring is how an Owner expects to get a customer back.
  const customer = merged as Customer;
  return editRow(table, customer, { deleted: false, archived: customer.archived && row.archived }, nowIn(books));
}

async function restoreTable(
  transaction: Transaction,
  books: Books,
  seen: SeenRows,
  table: TableName,
  rows: TableRow[],
) {
  const ids = rows.map(({ row }) => row.id);
  const heldRows = await rowsById(transaction, table, ids);
  await seen.note(transaction, ids, [...heldRows.keys()]);
  const changed = rows.flatMap((each) => {
    const held = heldRows.get(each.row.id);
    const row = restored(books, each, held);
    return row && row !== held ? [row] : [];
  });
  await saveRows(transaction, table, changed);
  return changed;
}

async function checkParents(sql: Sql, lastOldRowids: Record<TableName, number>): Promise<void> {
  for (const table of TABLE_NAMES) {
    const { parent } = TABLES[table];
    if (!parent) continue;
    const { field: column, table: parents } = parent;
    // A delivery that has a customer has its order, which saves looking up nearly all of them.
    const [orphan] = await sql.all<{ id: string; parentId: string }>(
      `SELECT id, ${column} AS parentId FROM ${table} t WHERE rowid > ? ${table === 'deliveries' ? 'AND customerId IS NULL' : ''}
         AND NOT EXISTS (SELECT 1 FROM ${parents} WHERE id = t.${column}) LIMIT 1`,
      [lastOldRowids[table]],
    );
    if (orphan) {
      throw new BackupError(
        'damaged',
        `In ${table}, row ${orphan.id}: ${column} ${orphan.parentId} is not in ${parents}.`,
      );
    }
  }
}

const TYPICAL_ROW_BYTES = 400;

interface RestoreOptions {
  onProgress?(fraction: number): void;
  /** The source's rows, for a caller that reads them on another thread. */
  pieces?: AsyncIterable<BackupPiece>;
}

/**
 * Merges a backup into the books, queues what changed, and returns how many rows that was. It is one transaction,
 * so a fault anywhere in the file, a full disk or a kill leaves the books as they were.
 */
export async function restoreBackup(
  books: Books,
  source: BackupSource,
  { onProgress, pieces = readBackup(source) }: RestoreOptions = {},
): Promise<number> {
  if (!isOwner(books.actor)) refuse('owner_only');
  return books.database.write(async (transaction) => {
    const batch = await startAction(transaction);
    const sizes = await lastRowids(transaction);
    const seen = perTable((table) => new SeenRows(table, sizes[table]));
    let changedRows = 0;

    const restoreAll = async () => {
      for await (const { rows, readBytes } of pieces) {
        for (const [table, group] of groupBy(rows, (each) => each.table)) {
          const changed = await restoreTable(transaction, books, seen[table], table, group);
          await enqueueStored(transaction, batch, table, changed);
          changedRows += changed.length;
        }
        onProgress?.(readBytes / source.sizeBytes);
      }
    };
    const isMostlyNew =
      source.sizeBytes / TYPICAL_ROW_BYTES > 2 * Object.values(sizes).reduce((sum, size) => sum + size);
    await (isMostlyNew ? withoutIndexes(transaction, restoreAll) : restoreAll());
    await checkParents(transaction, sizes);
    await recountTotals(transaction);
    return changedRows;
  });
}
