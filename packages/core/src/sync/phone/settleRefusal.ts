import { authorOf } from '../../rows/authors';
import { groupsWon } from '../../rows/merge';
import { stampOf } from '../../rows/stamps';
import { isEntry, isEntryTable } from '../../rows/tableLists';
import type { Rows, TableName } from '../../rows/types';
import { fromWire } from '../../rows/wire';
import { isOwner } from '../../rules/members';
import type { Action } from '../../store/action';
import { wantedText } from '../../store/doubts/refusedChange';
import { raise } from '../../store/doubts/review';
import { enqueue, type OutboxEntry } from '../../store/outbox';
import { findRow } from '../../store/readRows';
import { recordRefusal } from '../../store/refusals';
import { saveRows } from '../../store/saveRows';
import type { PushResult } from '../protocol';
import { adopt } from './adopt';
import { splitEdits, wasSentAlone } from './splitEdits';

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

/** The server has no such row, so there is nothing to adopt. */
async function settleUnknownRow({ sql, books }: Action, entry: OutboxEntry, code: string): Promise<void> {
  const isAuthor = (authorOf(entry.row) ?? books.actor.id) === books.actor.id;
  // The server lost the row in a rollback, and its author's phone will send it again.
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

export async function settleRefusal(action: Action, entry: OutboxEntry, result: PushResult): Promise<void> {
  const { sql } = action;
  const { table } = entry;
  const code = result.code ?? 'invalid_row';
  sql.effects.rowsChanged = true;
  if (!result.row) return settleUnknownRow(action, entry, code);

  const serverRow = fromWire(table, result.row).row;
  const edits = splitEdits(table, serverRow, entry.row, code);
  // Even a single edit goes again unless it was sent alone: the refusal may have been of another, since overtaken.
  const wasAlone = wasSentAlone(table, entry.row, edits);
  if (!wasAlone) await enqueue(sql, entry, table, edits);
  await adopt(action, table, serverRow);
  if (!wasAlone || isSomeoneElses(action, entry, serverRow, code)) return;
  await recordRefusal(sql, entry, code);
  await tellOwner(action, entry, serverRow);
}
