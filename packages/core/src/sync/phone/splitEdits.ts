import { groupBy } from '../../groupBy';
import { withRecords } from '../../rows/history';
import { groupsChanged, groupsWon, taking } from '../../rows/merge';
import { stampOf } from '../../rows/stamps';
import { isServerKept, type FieldGroup } from '../../rows/tableLists';
import type { Rows, TableName } from '../../rows/types';

type Row = Rows[TableName];

/** The server's row with only these fields from the refused one, and their history. */
function withEdit(table: TableName, serverRow: Row, refused: Row, groups: FieldGroup[]): Row {
  const names = groups.flat().map(({ name }) => name);
  // A server that has lost the row in a rollback stores this as a new one, and would lack the history otherwise.
  const records = refused.history?.filter(({ field }) => names.includes(field));
  return withRecords(taking(table, serverRow, refused, groups), records);
}

/**
 * A row can hold several edits, such as a grinding and a late correction, and the server refuses it whole. This makes
 * a row of each edit, oldest first, so that only the one at fault fails when they are sent again.
 */
export function splitEdits(table: TableName, serverRow: Row, refused: Row, code: string): Row[] {
  if (isServerKept(table)) return [];
  const changed = groupsChanged(table, serverRow, refused);
  // The fields of one edit share a stamp, and are forbidden together. A value that cannot be read can fail alone.
  const edits =
    code === 'invalid_row'
      ? changed.map((group) => [group])
      : [...groupBy(changed, (group) => stampOf(refused, group)).values()];
  return edits.map((groups) => withEdit(table, serverRow, refused, groups)).sort((a, b) => a.updatedAt - b.updatedAt);
}

/** Whether `refused` was nothing but the one edit in `edits`, and so the refusal was of that edit. */
export function wasSentAlone(table: TableName, refused: Row, [edit, ...others]: Row[]): boolean {
  if (!edit || others.length) return false;
  return !groupsWon(table, edit, refused).length && !groupsWon(table, refused, edit).length;
}
