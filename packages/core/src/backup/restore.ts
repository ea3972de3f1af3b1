import { groupBy } from '../groupBy';
import { refuse } from '../problem';
import { withAuthorOf } from '../rows/authors';
import { editRow, mergeRows } from '../rows/merge';
import { perTable } from '../rows/tableLists';
import { tableRow, type Customer, type Delivery, type Rows, type TableName, type TableRow } from '../rows/types';
import { asNameOnly, isOwner } from '../rules/members';
import { nowIn, type Books } from '../store/books';
import type { Transaction } from '../store/database';
import { writeDeviceState } from '../store/deviceState';
import { withMemberReplaced, withSettingsOf } from '../store/formerMill';
import { enqueueStored, startAction, type Batch } from '../store/outbox';
import { lastRowids, readMill, rowsById } from '../store/readRows';
import { recountTotals } from '../store/runningTotals';
import { saveRows } from '../store/saveRows';
import { withoutIndexes } from '../store/withoutIndexes';
import { checkDeliveryCounts, checkParents } from './checkRestored';
import type { BackupSource } from './format';
import { ownIdIn, selectOrigin } from './origin';
import { countEffect, type RestoreOutcome } from './outcome';
import { readBackup, readBackupCover, type BackupCover, type BackupPiece } from './readBackup';
import { SeenRows } from './seenRows';

type Row = Rows[TableName];

/** One restore in progress. */
interface Restoring {
  transaction: Transaction;
  books: Books;
  batch: Batch;
  seen: Record<TableName, SeenRows>;
  /** The Owner's id in the file, if it is another than here. Kept, it would show them as a second person. */
  ownIdInFile: string | undefined;
  outcome: RestoreOutcome;
}

/** The file's row, with the author that it has in these books. An author never changes. */
function withAuthorHere({ books, ownIdInFile }: Restoring, row: Row, held: Row | undefined): Row {
  const renamed = ownIdInFile ? withMemberReplaced(row, ownIdInFile, books.actor.id) : row;
  return held ? withAuthorOf(held, renamed) : renamed;
}

/** What a row of the file makes of the row that is held. Returning `held` changes nothing. */
function restored({ books, ownIdInFile }: Restoring, { table, row }: TableRow, held: Row | undefined): Row | undefined {
  if (table === 'mills' && row.id !== books.millId) return held;
  if (table === 'members') return held ?? (row.id === ownIdInFile ? undefined : asNameOnly(row));
  if (!held) return row;
  const merged = mergeRows(table, held, row);
  if (table !== 'customers' || row.deleted) return merged;
  // The one case where the file beats a newer edit: restoring is how an Owner expects to get a customer back.
  const customer = merged as Customer;
  return editRow(table, customer, { deleted: false, archived: customer.archived && row.archived }, nowIn(books));
}

async function store({ transaction, batch }: Restoring, table: TableName, rows: Row[]): Promise<void> {
  await saveRows(transaction, table, rows);
  await enqueueStored(transaction, batch, table, rows);
}

async function restoreTable(restoring: Restoring, table: TableName, rows: TableRow[]): Promise<void> {
  const { transaction, seen, outcome } = restoring;
  const ids = rows.map(({ row }) => row.id);
  const heldRows = await rowsById(transaction, table, ids);
  await seen[table].note(transaction, ids, [...heldRows.keys()]);
  const changed: Row[] = [];
  for (const { row } of rows) {
    const before = heldRows.get(row.id);
    const inFile = withAuthorHere(restoring, row, before);
    const after = restored(restoring, tableRow(table, inFile), before);
    if (!after) continue;
    if (after !== before) changed.push(after);
    countEffect(outcome, table, { inFile, before, after });
  }
  await store(restoring, table, changed);
  if (table === 'deliveries') await checkDeliveryCounts(transaction, changed as Delivery[]);
}

async function carryOnFormerMill(restoring: Restoring, { mill, exportedAt }: BackupCover): Promise<void> {
  const { transaction, books } = restoring;
  await store(restoring, 'mills', [withSettingsOf(books, await readMill(transaction), mill)]);
  // The file holds all that these books do, so it is their last backup.
  await writeDeviceState(transaction, { lastBackupAt: exportedAt ?? null });
  restoring.outcome.tookSettings = true;
}

const TYPICAL_ROW_BYTES = 400;

interface RestoreOptions {
  onProgress?(fraction: number): void;
  /** The source's cover, for a caller that has read it already. */
  cover?: BackupCover;
  /** The source's rows, for a caller that reads them on another thread. */
  pieces?: AsyncIterable<BackupPiece>;
}

/**
 * Merges a backup into the books, queues what changed, and says what that was. It is one transaction,
 * so a fault anywhere in the file, a full disk or a kill leaves the books as they were.
 */
export async function restoreBackup(
  books: Books,
  source: BackupSource,
  { onProgress, pieces = readBackup(source), ...options }: RestoreOptions = {},
): Promise<RestoreOutcome> {
  if (!isOwner(books.actor)) refuse('owner_only');
  const cover = options.cover ?? (await readBackupCover(source));
  return books.database.write(async (transaction) => {
    const origin = await selectOrigin(transaction, books, cover);
    const sizes = await lastRowids(transaction);
    const restoring: Restoring = {
      transaction,
      books,
      batch: await startAction(transaction),
      seen: perTable((table) => new SeenRows(table, sizes[table])),
      ownIdInFile: await ownIdIn(transaction, books, cover, origin),
      outcome: { effects: {}, tookSettings: false },
    };
    if (origin === 'former') await carryOnFormerMill(restoring, cover);

    const restoreAll = async () => {
      for await (const { rows, readBytes } of pieces) {
        for (const [table, group] of groupBy(rows, (each) => each.table)) await restoreTable(restoring, table, group);
        onProgress?.(readBytes / source.sizeBytes);
      }
    };
    const heldRowCount = Object.values(sizes).reduce((sum, size) => sum + size);
    // Building the indexes afresh pays only if the file is much larger than the books.
    const isMostlyNew = source.sizeBytes / TYPICAL_ROW_BYTES > 2 * heldRowCount;
    await (isMostlyNew ? withoutIndexes(transaction, restoreAll) : restoreAll());
    await checkParents(transaction, sizes);
    await recountTotals(transaction);
    return restoring.outcome;
  });
}
