import type { Instant } from '../periods';
import { FIELD_GROUPS, type FieldGroup } from './tableLists';
import { fieldsOf, type Stamped, type Stamps, type TableName } from './types';

/** The stamp of an added field that nobody has set. It loses every merge, so a writer who lacks the field cannot clear it. */
export const NEVER_SET: Instant = 0;

function isUnset(row: Stamped, group: FieldGroup): boolean {
  const { name, added } = group[0];
  return !!added && fieldsOf(row)[name] === added.unset;
}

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
  // Plain loops: a first sync comes here for every order, and a phone's engine is slow at making closures and lists.
  const groups = FIELD_GROUPS[table];
  const times = groups.map(stampFor);
  const stamps: Stamps = { base: Infinity };
  for (let place = 0; place < groups.length; place++) {
    if (!groups[place]![0].added) stamps.base = Math.min(stamps.base, times[place]!);
  }
  let hasOwnStamps = false;
  for (let place = 0; place < groups.length; place++) {
    const group = groups[place]!;
    if (times[place] === (isUnset(row, group) ? NEVER_SET : stamps.base)) continue;
    for (const { name } of group) stamps[name] = times[place];
    hasOwnStamps = true;
  }
  return { ...row, updatedAt: Math.max(...times), stamps: hasOwnStamps ? stamps : null };
}

export const differ = (a: Stamped, b: Stamped, group: FieldGroup) =>
  group.some(({ name }) => fieldsOf(a)[name] !== fieldsOf(b)[name]);

/** Each stamp in a row and its history, once, oldest first. */
export function stampsIn(table: TableName, row: Stamped): Instant[] {
  const all = [...FIELD_GROUPS[table].map((group) => stampOf(row, group)), ...(row.history ?? []).map(({ at }) => at)];
  return [...new Set(all)].sort((a, b) => a - b);
}

/** One tap stamps its rows at one time, but for a millisecond or two where a row already had that stamp. */
export const isSameTap = (stamp: Instant, other: Instant) => Math.abs(stamp - other) < 1000;
