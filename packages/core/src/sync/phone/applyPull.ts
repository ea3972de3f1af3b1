import { groupBy } from '../../groupBy';
import { mergeRows } from '../../rows/merge';
import { TABLE_NAMES } from '../../rows/tables';
import type { Rows, TableName, TableRow } from '../../rows/types';
import type { Transaction } from '../../store/database';
import { enqueue, entriesForRows, startAction } from '../../store/outbox';
import { rowsById } from '../../store/readRows';
import { saveRows } from '../../store/saveRows';

type Row = Rows[TableName];

/** Only the server's own calls change these, so its copy replaces the phone's. */
export const isServerKept = (table: TableName): boolean => table === 'members' || table === 'invites';

/** Edits that the server lacks and that nothing is waiting to send: it lost them, before it had the row again. */
async function resendUnsent(transaction: Transaction, table: TableName, ahead: Row[]): Promise<void> {
  const waiting = new Set(
    (
      await entriesForRows(
        transaction,
        ahead.map(({ id }) => id),
      )
    ).map(({ row }) => row.id),
  );
  await enqueue(
    transaction,
    await startAction(transaction, true),
    table,
    ahead.filter(({ id }) => !waiting.has(id)),
  );
}

async function mergeTable(transaction: Transaction, table: TableName, pulled: Row[]): Promise<void> {
  if (isServerKept(table)) return saveRows(transaction, table, pulled);
  const heldRows = await rowsById(
    transaction,
    table,
    pulled.map(({ id }) => id),
  );
  const changed: Row[] = [];
  const ahead: Row[] = [];
  for (const row of pulled) {
    const held: Row | undefined = heldRows.get(row.id);
    const merged = held ? mergeRows(table, held, row) : row;
    if (merged !== held) changed.push(merged);
    if (held && mergeRows(table, row, held) !== row) ahead.push(merged);
  }
  await saveRows(transaction, table, changed);
  if (ahead.length) await resendUnsent(transaction, table, ahead);
}

/** Merges the server's rows into the phone's, so an edit that is still pending is never undone. */
export async function applyPulled(transaction: Transaction, pulled: TableRow[]): Promise<void> {
  const byTable = groupBy(pulled, ({ table }) => table);
  for (const table of TABLE_NAMES) {
    const rows = byTable.get(table)?.map(({ row }) => row);
    if (rows) await mergeTable(transaction, table, rows);
  }
}
