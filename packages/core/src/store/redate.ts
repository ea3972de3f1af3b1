// Moves what is still unsent from the time that the phone guessed to the time that it was really done.
import type { TrueTime } from '../clock/trueTimes';
import { groupBy } from '../groupBy';
import type { Instant } from '../periods';
import { restamped } from '../rows/merge';
import { stampsIn } from '../rows/stamps';
import { eventTimeOf, FIELD_LISTS, isEntry } from '../rows/tableLists';
import { fieldsOf, type Rows, type TableName } from '../rows/types';
import type { Action } from './action';
import { raise, reviewArrivals } from './doubts/review';
import { entriesForRows, replacePayload, type OutboxEntry } from './outbox';
import { findRow } from './readRows';
import { saveRows, type RowChange } from './saveRows';

type Row = Rows[TableName];

/** By the time that was guessed. */
type TrueTimes = Map<Instant, TrueTime>;

/** The new stamp of each unsent edit of one row. An edit still tops every stamp that it had seen. */
function newStamps(entries: OutboxEntry[], times: TrueTimes): Map<Instant, Instant> {
  const stamps = new Map<Instant, Instant>();
  let last = 0;
  for (const { table, row, guess } of entries) {
    const all = stampsIn(table, row);
    // A stamp past the guess was put 1 ms after one that the edit replaced.
    if (row.updatedAt > guess!.guessedAt) all.push(row.updatedAt - 1);
    const seen = all.filter((stamp) => stamp < row.updatedAt).map((stamp) => stamps.get(stamp) ?? stamp);
    last = Math.max(times.get(guess!.guessedAt)!.at, last + 1, ...seen.map((stamp) => stamp + 1));
    stamps.set(row.updatedAt, last);
  }
  return stamps;
}

function redated(table: TableName, row: Row, times: TrueTimes, stamps: Map<Instant, Instant>): Row {
  const timeFields = FIELD_LISTS[table].filter(({ isTime }) => isTime).map(({ name }) => name);
  const moved = (value: unknown) => times.get(value as Instant)?.at ?? value;
  const history = row.history?.map((record) =>
    timeFields.includes(record.field) ? { ...record, value: moved(record.value) } : record,
  );
  const dated = { ...row, history };
  for (const name of timeFields) fieldsOf(dated)[name] = moved(fieldsOf(row)[name]);
  return restamped(table, dated, (stamp) => stamps.get(stamp) ?? stamp);
}

/** The time that the work in an entry now bears, if the entry gave it that time and nothing could confirm its day. */
function doubtfulDateIn(entry: OutboxEntry, times: TrueTimes): Instant | undefined {
  const { guessedAt } = entry.guess!;
  const { at, isDoubtful } = times.get(guessedAt)!;
  if (!isDoubtful || !isEntry(entry)) return undefined;
  const dates = [eventTimeOf(entry.table, entry.row), fieldsOf(entry.row).groundAt];
  return dates.includes(guessedAt) ? at : undefined;
}

/** `entries` are the outbox's undated ones, oldest first. */
export async function redate(action: Action, entries: OutboxEntry[], times: TrueTimes): Promise<void> {
  const { sql } = action;
  const changes: RowChange[] = [];
  const isAnyMoved = [...times].some(([guessedAt, { at }]) => at !== guessedAt);
  for (const own of isAnyMoved ? groupBy(entries, ({ table, row }) => `${table} ${row.id}`).values() : []) {
    const { table, row: first } = own[0]!;
    const stamps = newStamps(own, times);
    // A rollback queues a second copy of the row, which would bring the wrong times back.
    for (const entry of await entriesForRows(sql, table, [first.id])) {
      await replacePayload(sql, entry.id, redated(table, entry.row, times, stamps));
    }
    // A removal clears the rows and keeps the outbox.
    const held = await findRow(sql, table, first.id);
    if (!held) continue;
    const row = redated(table, held, times, stamps);
    await saveRows(sql, table, [row]);
    changes.push({ table, row, held } as RowChange);
  }
  await reviewArrivals(action, changes);

  for (const entry of entries) {
    const at = doubtfulDateIn(entry, times);
    if (at === undefined || !isEntry(entry)) continue;
    await raise(action, { kind: 'date', subjectTable: entry.table, subjectId: entry.row.id, at, wanted: '' });
  }
}
