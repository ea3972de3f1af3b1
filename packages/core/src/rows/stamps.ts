import type { Instant } from '../periods';
import { FIELD_GROUPS, type FieldGroup } from './tableLists';
import { fieldsOf, type Stamped, type Stamps, type TableName } from './types';

/** The stamp of an added field that nobody has set. It loses every merge, so a writer who lacks the field cannot clear it. */
export const NEVER_SET: Instant = 0;

const isUnset = (row: Stamped, [{ name, added }]: FieldGroup) => !!added && fieldsOf(row)[name] === added.unset;

/** The stamp of the fields that no edit has touched. */
export const baseStampOf = ({ stamps, updatedAt }: Stamped): Instant => stamps?.base ?? updatedAt;

/** When a group of fields was last set. */
export function stampOf(row: Stamped, group: FieldGroup): Instant {
  return row.stamps?.[group[0].name] ?? (isUnset(row, group) ? NEVER_SET : baseStampOf(row));
}

/** Gives each group its stamp. There is one way to write them, so that equal rows look equal everywhere. */
export function withStamps<Row extends Stamped>(
  table: TableName,
  row: Row,
  stampFor: (group: FieldGroup) => Instant,
): Row {
  const stamped = FIELD_GROUPS[table].map((group) => ({ group, stamp: stampFor(group) }));
  const base = Math.min(...stamped.filter(({ group }) => !group[0].added).map(({ stamp }) => stamp));
  const listed = stamped.filter(({ group, stamp }) => stamp !== (isUnset(row, group) ? NEVER_SET : base));
  const stamps: Stamps = { base };
  for (const { group, stamp } of listed) for (const { name } of group) stamps[name] = stamp;
  return { ...row, updatedAt: Math.max(...stamped.map(({ stamp }) => stamp)), stamps: listed.length ? stamps : null };
}

export const differ = (a: Stamped, b: Stamped, group: FieldGroup) =>
  group.some(({ name }) => fieldsOf(a)[name] !== fieldsOf(b)[name]);

/** Each stamp in a row and its history, once, oldest first. */
export function stampsIn(table: TableName, row: Stamped): Instant[] {
  const all = [...FIELD_GROUPS[table].map((group) => stampOf(row, group)), ...(row.history ?? []).map(({ at }) => at)];
  return [...new Set(all)].sort((a, b) => a - b);
}
