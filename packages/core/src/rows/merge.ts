import type { Instant } from '../periods';
import { FIELD_GROUPS } from './tables';
import { fieldsOf, type Stamped, type Stamps, type TableName, type Values } from './types';

/** When a group of fields was last set. */
export function stampOf({ stamps, updatedAt }: Stamped, group: string[]): Instant {
  return stamps ? Math.max(...group.map((field) => stamps[field] ?? stamps.base)) : updatedAt;
}

/** The one way to write a stamp for each of a table's groups, so that equal rows look equal everywhere. */
export function stampsFrom(table: TableName, groupStamps: Instant[], updatedAt: Instant): Stamps | null {
  const base = Math.min(...groupStamps);
  if (base === updatedAt) return null;
  const stamps: Stamps = { base };
  FIELD_GROUPS[table].forEach((group, index) => {
    if (groupStamps[index] !== base) for (const field of group) stamps[field] = groupStamps[index];
  });
  return stamps;
}

const differ = (a: Stamped, b: Stamped, group: string[]) =>
  group.some((field) => fieldsOf(a)[field] !== fieldsOf(b)[field]);

const asText = (row: Stamped, group: string[]) => JSON.stringify(group.map((field) => fieldsOf(row)[field]));

/** The later stamp wins. At the same stamp the greater text does, which every phone agrees on. */
function beats(challenger: Stamped, holder: Stamped, group: string[]): boolean {
  const leadMs = stampOf(challenger, group) - stampOf(holder, group);
  if (leadMs) return leadMs > 0;
  return differ(challenger, holder, group) && asText(challenger, group) > asText(holder, group);
}

function taking<Row extends Stamped>(table: TableName, held: Row, other: Row, groups: string[][]): Row {
  const row = { ...held };
  for (const field of groups.flat()) fieldsOf(row)[field] = fieldsOf(other)[field];
  const stamps = FIELD_GROUPS[table].map((group) => stampOf(groups.includes(group) ? other : held, group));
  row.updatedAt = Math.max(...stamps);
  row.stamps = stampsFrom(table, stamps, row.updatedAt);
  return row;
}

const groupsWon = (table: TableName, held: Stamped, incoming: Stamped) =>
  FIELD_GROUPS[table].filter((group) => beats(incoming, held, group));

/** Field by field, the latest edit wins. Returns `held` itself when `incoming` brings nothing new. */
export function mergeRows<Row extends Stamped>(table: TableName, held: Row, incoming: Row): Row {
  const won = groupsWon(table, held, incoming);
  return won.length ? taking(table, held, incoming, won) : held;
}

/** The fields whose values a merge would change, each with the stamp of its edit. */
export function changesIn(table: TableName, held: Stamped, incoming: Stamped): { field: string; stamp: Instant }[] {
  return groupsWon(table, held, incoming)
    .filter((group) => differ(held, incoming, group))
    .flatMap((group) => group.map((field) => ({ field, stamp: stampOf(incoming, group) })));
}

/** `incoming` taken apart into its separate edits, oldest first, each applied alone to `held`. */
export function separateEdits<Row extends Stamped>(table: TableName, held: Row, incoming: Row): Row[] {
  const won = groupsWon(table, held, incoming);
  const stamps = [...new Set(won.map((group) => stampOf(incoming, group)))].sort((a, b) => a - b);
  return stamps.map((stamp) =>
    taking(
      table,
      held,
      incoming,
      won.filter((group) => stampOf(incoming, group) === stamp),
    ),
  );
}

/**
 * Applies an edit, stamping only the fields that it changes. The stamp is later than any that the row
 * has, so a correction stands even over an edit from a phone whose clock runs fast.
 */
export function editRow<Row extends Stamped>(
  table: TableName,
  row: Row,
  changes: Partial<Values<Row>>,
  now: Instant,
): Row {
  const given = Object.entries(changes).filter(([, value]) => value !== undefined);
  const edited = { ...row, ...Object.fromEntries(given), updatedAt: Math.max(now, row.updatedAt + 1), stamps: null };
  const changed = FIELD_GROUPS[table].filter((group) => differ(row, edited, group));
  return changed.length ? taking(table, row, edited, changed) : row;
}
