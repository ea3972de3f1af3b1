import type { Instant } from '../periods';
import { stampOf } from './stamps';
import { FIELD_GROUPS } from './tableLists';
import { fieldsOf, type HistoryRecord, type Stamped, type TableName } from './types';

export const MAX_HISTORY_RECORDS = 1000;

/** Keys sort by time. Two records with one key are the same change, whoever is named for it. */
export const recordKey = ({ at, field, value }: HistoryRecord) => `${String(at).padStart(16, '0')} ${field} ${value}`;

/** The row with these records in its history too, in the same order on every phone. Returns `row` if it has them all. */
export function withRecords<Row extends Stamped>(row: Row, records: Stamped['history']): Row {
  if (!records?.length) return row;
  const known = new Map(row.history?.map((record) => [recordKey(record), record]));
  let isChanged = false;
  for (const record of records) {
    const held = known.get(recordKey(record));
    // A name is better than none. Of two names the greater stays, which every phone agrees on.
    if (held && (held.by ?? '') >= (record.by ?? '')) continue;
    known.set(recordKey(record), record);
    isChanged = true;
  }
  if (!isChanged) return row;
  return { ...row, history: [...known.keys()].sort().map((key) => known.get(key)!) };
}

/**
 * Makes sure that the history of `after` holds each traced value that changed since `before`, the old and the new.
 * A phone does this as it edits, and the server again as it merges, so no writer can leave it out.
 */
export function withTrace<Row extends Stamped>(table: TableName, before: Row, after: Row, by: string | null): Row {
  const records: HistoryRecord[] = [];
  for (const group of FIELD_GROUPS[table]) {
    for (const { name: field, traced } of group) {
      if (!traced) continue;
      const [was, is] = [fieldsOf(before)[field], fieldsOf(after)[field]];
      const noted = after.history?.filter((record) => record.field === field).map(({ value }) => value) ?? [];
      const isFirstSet = traced === 'onceSet' && was === null;
      const isChanged = was !== is && !isFirstSet;
      if (isChanged && !noted.includes(was)) records.push({ field, value: was, at: stampOf(before, group), by: null });
      // One phone's first grinding can beat another's corrected one. The history must still end on what stands.
      const endsElsewhere = noted.length > 0 && noted[noted.length - 1] !== is;
      if (isChanged || endsElsewhere)
        records.push({ field, value: is, at: stampOf(after, group), by: was === is ? null : by });
    }
  }
  const known = new Set(after.history?.map(recordKey));
  return withRecords(
    after,
    records.filter((record) => !known.has(recordKey(record))),
  );
}

/** What a traced field held at an instant. Before its history begins, that is the first value known. */
export function valueAt<Row extends Stamped, Name extends keyof Row & string>(row: Row, field: Name, at: Instant) {
  const records = row.history?.filter((record) => record.field === field) ?? [];
  const record = records.filter((each) => each.at <= at).pop() ?? records[0];
  return (record ? record.value : row[field]) as Row[Name];
}

/** One edit, as people are shown it. */
export interface Change {
  at: Instant;
  by: string | null;
  fields: { field: string; before: unknown; after: unknown }[];
}

/** Oldest first. Each value is shown against the one before it, so the changes always add up to the row as it stands. */
export function changesOf({ history }: Stamped): Change[] {
  const latest = new Map<string, unknown>();
  const changes = new Map<string, Change>();
  for (const { field, value, at, by } of history ?? []) {
    if (latest.has(field) && latest.get(field) !== value) {
      const change = changes.get(`${at} ${by}`) ?? { at, by, fields: [] };
      change.fields.push({ field, before: latest.get(field), after: value });
      changes.set(`${at} ${by}`, change);
    }
    latest.set(field, value);
  }
  return [...changes.values()];
}
