import { differ } from '../rows/stamps';
import { FIELD_GROUPS, isEntryTable } from '../rows/tableLists';
import { fieldsOf, type Stamped, type TableName } from '../rows/types';

/** What a restore can do with a customer or an entry of the file, in the order that the Owner is told. */
export const RESTORE_EFFECTS = ['added', 'broughtBack', 'updated', 'deleted', 'stayedDeleted', 'keptNewer'] as const;

export type RestoreEffect = (typeof RESTORE_EFFECTS)[number];

export interface RestoreOutcome {
  /** An effect that nothing had is left out. */
  effects: Partial<Record<RestoreEffect, { customers: number; entries: number }>>;
  tookSettings: boolean;
}

const isDeleted = (row: Stamped) => !!fieldsOf(row).deleted;

function effectOf(
  table: TableName,
  inFile: Stamped,
  before: Stamped | undefined,
  after: Stamped,
): RestoreEffect | null {
  if (!before) return isDeleted(after) ? null : 'added';
  if (isDeleted(after)) {
    if (!isDeleted(before)) return 'deleted';
    return isDeleted(inFile) ? null : 'stayedDeleted';
  }
  const wasUnarchived = fieldsOf(before).archived && !fieldsOf(after).archived;
  if (isDeleted(before) || wasUnarchived) return 'broughtBack';
  const differsFrom = (other: Stamped) => FIELD_GROUPS[table].some((group) => differ(after, other, group));
  if (differsFrom(before)) return 'updated';
  return differsFrom(inFile) ? 'keptNewer' : null;
}

/** What the Owner can look for afterwards. The drawer's records are told as entries. */
const isCounted = (table: TableName) => table === 'customers' || table === 'drawerRecords' || isEntryTable(table);

export function countEffect(
  { effects }: RestoreOutcome,
  table: TableName,
  { inFile, before, after }: { inFile: Stamped; before: Stamped | undefined; after: Stamped },
): void {
  if (!isCounted(table)) return;
  const effect = effectOf(table, inFile, before, after);
  if (!effect) return;
  effects[effect] ??= { customers: 0, entries: 0 };
  effects[effect][table === 'customers' ? 'customers' : 'entries']++;
}
