import { mergeRows, separateEdits } from '../../rows/merge';
import { fieldsOf, type Rows, type TableName } from '../../rows/types';
import { fromWire } from '../../rows/wire';
import type { Actor } from '../../rules/permissions';
import type { Transaction } from '../../store/database';
import { enqueue, entriesForRows, recordAttempt, removeEntries, type OutboxEntry } from '../../store/outbox';
import { recordRefusal } from '../../store/refusals';
import { saveRows } from '../../store/saveRows';
import type { PushResult } from '../protocol';
import { isServerKept } from './applyPull';

/** A resent edit that is refused for these reasons was made on another phone, which will send it too. */
const SOMEONE_ELSES = ['owner_only', 'not_yours'];

const isAuthor = (actor: Actor, { row }: OutboxEntry) => (fieldsOf(row).createdBy ?? actor.id) === actor.id;

/** Takes the server's row, with whatever else is still pending for it on top. */
async function adopt(transaction: Transaction, table: TableName, serverRow: Rows[TableName]): Promise<void> {
  const pending = (await entriesForRows(transaction, [serverRow.id])).filter((entry) => entry.table === table);
  await saveRows(transaction, table, [pending.reduce((row, entry) => mergeRows(table, row, entry.row), serverRow)]);
}

async function settleRefusal(transaction: Transaction, actor: Actor, entry: OutboxEntry, result: PushResult) {
  const { table } = entry;
  const code = result.code ?? 'invalid_row';
  transaction.effects.rowsChanged = true;

  // The server has no such row, so there is nothing to adopt. If it lost the row, its author's phone will send it.
  if (!result.row) {
    if (!entry.resent && isAuthor(actor, entry)) await recordRefusal(transaction, entry, code);
    return;
  }

  // A row can hold several edits, such as a grinding and a late correction. Sent apart, only the forbidden one fails.
  const serverRow = fromWire(table, result.row).row;
  const edits = isServerKept(table) ? [] : separateEdits(table, serverRow, entry.row);
  if (edits.length > 1) await enqueue(transaction, entry, table, edits);
  else if (edits.length && !(entry.resent && SOMEONE_ELSES.includes(code))) {
    await recordRefusal(transaction, entry, code);
  }
  await adopt(transaction, table, serverRow);
}

/** Removes exactly the entries that were sent and answered. A later edit of the same row has its own entry. */
export async function applyPushResults(
  transaction: Transaction,
  actor: Actor,
  sent: OutboxEntry[],
  results: PushResult[],
) {
  const isAnswered = (_: OutboxEntry, index: number) => results[index]!.status < 500;
  await removeEntries(transaction, sent.filter(isAnswered));
  for (const [index, entry] of sent.entries()) {
    const result = results[index]!;
    if (result.status >= 500) await recordAttempt(transaction, [entry], result.error ?? 'server_error');
    else if (result.status !== 200) await settleRefusal(transaction, actor, entry, result);
  }
}
