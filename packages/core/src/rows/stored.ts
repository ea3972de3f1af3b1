import { FIELD_LISTS, perTable } from './tableLists';
import { tableRow, type TableName, type TableRow } from './types';

const ADDED_FIELDS = perTable((table) => FIELD_LISTS[table].filter(({ added }) => added));

/**
 * The one way to read a row that we stored as JSON: in an outbox, a refusal or the server's database.
 * An earlier release may have written it, before some of its fields existed.
 */
export function readStoredRow(table: TableName, json: string): TableRow {
  const row = JSON.parse(json);
  for (const { name, added } of ADDED_FIELDS[table]) if (!(name in row)) row[name] = added!.unset;
  return tableRow(table, row);
}
