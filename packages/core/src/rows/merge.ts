import type { Instant } from '../periods';
import { withRecords, withTrace } from './history';
import { differ, NEVER_SET, stampOf, withStamps } from './stamps';
import { FIELD_GROUPS, type FieldGroup } from './tableLists';
import { fieldsOf, type Stamped, type TableName, type Values } from './types';

const asText = (row: Stamped, group: FieldGroup) => JSON.stringify(group.map(({ name }) => fieldsOf(row)[name]));

/** The later stamp wins. At the same stamp the greater text does, which every phone agrees on. */
function beats(challenger: Stamped, holder: Stamped, group: FieldGroup): boolean {
  const leadMs = stampOf(challenger, group) - stampOf(holder, group);
  if (leadMs) return leadMs > 0;
  return differ(challenger, holder, group) && asText(challenger, group) > asText(holder, group);
}

/** The groups that a merge would take from `incoming`, whether or not their values differ. */
export const groupsWon = (table: TableName, held: Stamped, incoming: Stamped) =>
  FIELD_GROUPS[table].filter((group) => beats(incoming, held, group));

/** Those of `groupsWon` whose values differ. */
export const groupsChanged = (table: TableName, held: Stamped, incoming: Stamped) =>
  groupsWon(table, held, incoming).filter((group) => differ(held, incoming, group));

/** `held`, with these groups' values and stamps taken from `other`. */
export function taking<Row extends Stamped>(table: TableName, held: Row, other: Row, groups: FieldGroup[]): Row {
  if (!groups.length) return held;
  const row = { ...held };
  for (const { name } of groups.flat()) fieldsOf(row)[name] = fieldsOf(other)[name];
  return withStamps(table, row, (group) => stampOf(groups.includes(group) ? other : held, group));
}

/** Field by field, the latest edit wins, and both histories are kept. Returns `held` itself when nothing is new. */
export const mergeRows = <Row extends Stamped>(table: TableName, held: Row, incoming: Row): Row =>
  withRecords(taking(table, held, incoming, groupsWon(table, held, incoming)), incoming.history);

/**
 * Applies an edit by a member, stamping only the fields that it changes. The stamp is later than any that the row
 * has, so a correction stands even over an edit from a phone whose clock runs fast.
 */
export function editRow<Row extends Stamped>(
  table: TableName,
  row: Row,
  changes: Partial<Values<Row>>,
  now: Instant,
  by: string | null = null,
): Row {
  const given = Object.entries(changes).filter(([, value]) => value !== undefined);
  const edited = { ...row, ...Object.fromEntries(given) };
  if (!FIELD_GROUPS[table].some((group) => differ(row, edited, group))) return row;
  const stamp = Math.max(now, row.updatedAt + 1);
  const stampFor = (group: FieldGroup) => (differ(row, edited, group) ? stamp : stampOf(row, group));
  return withTrace(table, row, withStamps(table, edited, stampFor), by);
}

/** An edit by the server. It is stamped just after the row's last, so that it beats nothing that a person did since. */
export const amendRow = <Row extends Stamped>(table: TableName, row: Row, changes: Partial<Values<Row>>): Row =>
  editRow(table, row, changes, row.updatedAt + 1);

/** The row with its edits moved to other times, in its stamps and its history alike. */
export function restamped<Row extends Stamped>(table: TableName, row: Row, move: (stamp: Instant) => Instant): Row {
  const moved = withStamps(table, row, (group) => {
    const stamp = stampOf(row, group);
    return stamp === NEVER_SET ? stamp : move(stamp);
  });
  const records = row.history?.map((record) => ({ ...record, at: move(record.at) }));
  return records ? withRecords({ ...moved, history: null }, records) : moved;
}
