import { mergeRows } from '../../rows/merge';
import type { Rows, TableName } from '../../rows/types';
import type { Action } from '../../store/action';
import { reviewArrivals } from '../../store/doubts/review';
import { entriesForRows } from '../../store/outbox';
import { findRow } from '../../store/readRows';
import { saveRows, type RowChange } from '../../store/saveRows';

type Row = Rows[TableName];

/** Takes the server's row, with whatever else is still pending for it on top. */
export async function adopt(action: Action, table: TableName, serverRow: Row): Promise<void> {
  const { sql } = action;
  const held = await findRow(sql, table, serverRow.id);
  const pending = await entriesForRows(sql, table, [serverRow.id]);
  const row = pending.reduce<Row>((merged, entry) => mergeRows(table, merged, entry.row), serverRow);
  await saveRows(sql, table, [row]);
  // The pull will find nothing new in this row, so what it brings from other phones is looked at here.
  await reviewArrivals(action, [{ table, row, held } as RowChange]);
}
