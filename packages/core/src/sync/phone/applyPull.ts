import { groupBy } from '../../groupBy';
import { mergeRows } from '../../rows/merge';
import { isServerKept, TABLE_NAMES } from '../../rows/tableLists';
import type { Rows, TableName, TableRow } from '../../rows/types';
import type { Transaction } from '../../store/database';
import { enqueue, entriesForRows, startAction } from '../../store/outbox';
import { rowsById } from '../../store/readRows';
import { saveRows, type RowChange } from '../../store/saveRows';

type Row = Rows[TableName];

const idsOf = (rows: Row[]) => rows.map(({ id }) => id);

/**
 * After a rollback, a staff phone may hold an edit of a row that the server lacks. The edit is refused and leaves the
 * outbox. When the row comes back from its author without that edit, this sends it again, or it would be lost.
 */
async function resendUnsent(transaction: Transaction, table: TableName, ahead: Row[]): Promise<void> {
  const waiting = new Set((await entriesForRows(transaction, table, idsOf(ahead))).map(({ row }) => row.id));
  const unsent = ahead.filter(({ id }) => !waiting.has(id));
  await enqueue(transaction, await startAction(transaction, true), table, unsent);
}

async function mergeTable(transaction: Transaction, table: TableName, pulled: Row[]): Promise<RowChange[]> {
  if (isServerKept(table)) {
    await saveRows(transaction, table, pulled);
    return [];
  }
  const heldRows = await rowsById(transaction, table, idsOf(pulled));
  const changes: RowChange[] = [];
  const ahead: Row[] = [];
  for (const row of pulled) {
    const held: Row | undefined = heldRows.get(row.id);
    const merged = held ? mergeRows(table, held, row) : row;
    if (merged !== held) changes.push({ table, row: merged, held } as RowChange);
    const isAheadOfServer = held && mergeRows(table, row, held) !== row;
    if (isAheadOfServer) ahead.push(merged);
  }
  await saveRows(
    transaction,
    table,
    changes.map(({ row }) => row),
  );
  if (ahead.length) await resendUnsent(transaction, table, ahead);
  return changes;
}

/** Merges the server's rows into the phone's, so an edit that is still pending is never undone. */
export async function applyPulled(transaction: Transaction, pulled: TableRow[]): Promise<RowChange[]> {
  const byTable = groupBy(pulled, ({ table }) => table);
  const changes: RowChange[] = [];
  for (const table of TABLE_NAMES) {
    const rows = byTable.get(table)?.map(({ row }) => row);
    if (rows) changes.push(...(await mergeTable(transaction, table, rows)));
  }
  return changes;
}
