import { groupBy } from '../../groupBy';
import { withRecords } from '../../rows/history';
import { groupsWon, mergeRows, taking } from '../../rows/merge';
import { differ, stampOf } from '../../rows/stamps';
import { isEntry, isEntryTable, isServerKept } from '../../rows/tableLists';
import { fieldsOf, type HistoryRecord, type Rows, type TableName } from '../../rows/types';
import { fromWire } from '../../rows/wire';
import { isOwner } from '../../rules/members';
import type { Action } from '../../store/action';
import { wantedText } from '../../store/doubts/refusedChange';
import { raise, reviewArrivals } from '../../store/doubts/review';
import { enqueue, entriesForRows, recordAttempt, removeEntries, type OutboxEntry } from '../../store/outbox';
import { findRow } from '../../store/readRows';
import { recordRefusal } from '../../store/refusals';
import { saveRows, type RowChange } from '../../store/saveRows';
import type { PushResult } from '../protocol';

type Row = Rows[TableName];

const NOT_THEIRS_TO_MAKE = ['owner_only', 'not_yours'];

/**
 * A resent edit that was not this person's to make came from another phone, which will send it too. Its history can
 * say otherwise: anyone may name a walk-in, but not once someone else has.
 */
function isSomeoneElses({ books }: Action, { table, row, resent }: OutboxEntry, serverRow: Row, code: string): boolean {
  if (!resent || !NOT_THEIRS_TO_MAKE.includes(code)) return false;
  const stamps = groupsWon(table, serverRow, row).map((group) => stampOf(row, group));
  return !row.history?.some(({ by, at }) => by === books.actor.id && stamps.includes(at));
}

/** Takes the server's row, with whatever else is still pending for it on top. */
async function adopt(action: Action, table: TableName, serverRow: Row): Promise<void> {
  const { sql } = action;
  const held = await findRow(sql, table, serverRow.id);
  const pending = await entriesForRows(sql, table, [serverRow.id]);
  const row = pending.reduce<Row>((merged, entry) => mergeRows(table, merged, entry.row), serverRow);
  await saveRows(sql, table, [row]);
  // The pull will find nothing new in this row, so what it brings from other phones is looked at here.
  await reviewArrivals(action, [{ table, row, held } as RowChange]);
}

/** What `refused` would change in the server's row, in parts that can each be sent alone, oldest first. */
function partsOf(table: TableName, serverRow: Row, refused: Row, isUnreadable: boolean): Row[] {
  if (isServerKept(table)) return [];
  const changed = groupsWon(table, serverRow, refused).filter((group) => differ(serverRow, refused, group));
  // A forbidden edit fails whole. Of a row that could not be read, only the one bad field need fail.
  const edits = groupBy(changed, (group) => (isUnreadable ? group : stampOf(refused, group)));
  const parts = [...edits.values()].map((groups) => {
    // A server that loses the row in a rollback takes a part for the whole, so each keeps its own history.
    const isOwn = ({ field }: HistoryRecord) => groups.flat().some(({ name }) => name === field);
    return withRecords(taking(table, serverRow, refused, groups), refused.history?.filter(isOwn));
  });
  return parts.sort((a, b) => a.updatedAt - b.updatedAt);
}

const isSameEdit = (table: TableName, a: Row, b: Row) =>
  !groupsWon(table, a, b).length && !groupsWon(table, b, a).length;

/** The server has no such row, so there is nothing to adopt. */
async function settleUnknownRow({ sql, books }: Action, entry: OutboxEntry, code: string): Promise<void> {
  // It lost the row in a rollback, and the author's phone will send it again.
  const isAuthor = (fieldsOf(entry.row).createdBy ?? books.actor.id) === books.actor.id;
  if (entry.resent || !isAuthor) return;
  await recordRefusal(sql, entry, code);
  // Left in the totals, it would make this phone differ from the others for good. The refusal keeps it readable.
  const held = isEntry(entry) && (await findRow(sql, entry.table, entry.row.id));
  if (held) await saveRows(sql, entry.table, [{ ...held, deleted: true }]);
}

/** The Owner may still want a correction that staff made too late. */
async function tellOwner(action: Action, { table, row }: OutboxEntry, serverRow: Row): Promise<void> {
  if (isOwner(action.books.actor) || !isEntryTable(table)) return;
  const wanted = wantedText(table, serverRow, row);
  await raise(action, { kind: 'refused', subjectTable: table, subjectId: row.id, at: row.updatedAt, wanted });
}

async function settleRefusal(action: Action, entry: OutboxEntry, result: PushResult): Promise<void> {
  const { sql } = action;
  const { table } = entry;
  const code = result.code ?? 'invalid_row';
  sql.effects.rowsChanged = true;
  if (!result.row) return settleUnknownRow(action, entry, code);

  // A row can hold several edits, such as a grinding and a late correction. Sent apart, only the forbidden one fails.
  const serverRow = fromWire(table, result.row).row;
  const parts = partsOf(table, serverRow, entry.row, code === 'invalid_row');
  // Even a single part goes again unless it was sent alone: the refusal may have been of another, since overtaken.
  const wasAlone = parts.length === 1 && isSameEdit(table, parts[0]!, entry.row);
  if (!wasAlone) await enqueue(sql, entry, table, parts);
  await adopt(action, table, serverRow);
  if (!wasAlone || isSomeoneElses(action, entry, serverRow, code)) return;
  await recordRefusal(sql, entry, code);
  await tellOwner(action, entry, serverRow);
}

/** Removes exactly the entries that were sent and answered. A later edit of the same row has its own entry. */
export async function applyPushResults(action: Action, sent: OutboxEntry[], results: PushResult[]): Promise<void> {
  const isAnswered = (_: OutboxEntry, index: number) => results[index]!.status < 500;
  await removeEntries(action.sql, sent.filter(isAnswered));
  for (const [index, entry] of sent.entries()) {
    const result = results[index]!;
    if (result.status >= 500) await recordAttempt(action.sql, [entry], result.error ?? 'server_error');
    else if (result.status !== 200) await settleRefusal(action, entry, result);
    // Taken, but not as it was sent. This phone's copy would otherwise beat the server's for good.
    else if (result.row) await adopt(action, entry.table, fromWire(entry.table, result.row).row);
  }
}
