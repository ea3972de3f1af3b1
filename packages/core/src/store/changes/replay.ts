// Turns entries' histories into what a period shows: who did what, and what it did to that period's cash.
import { groupBy } from '../../groupBy';
import { dayOf, type Instant, type TimeRange } from '../../periods';
import { changesOf, type Change } from '../../rows/history';
import { TABLES } from '../../rows/tables';
import { MONEY_DIRECTIONS, type EntryKind } from '../queries/entries';
import type { EntryFacts } from './facts';

export const CHANGE_KINDS = ['deleted', 'changed', 'backDated', 'roundedOff'] as const;

export type ChangeKind = (typeof CHANGE_KINDS)[number];

/** One thing that was done to an entry, or to several entries of one order at once. */
export interface EntryChange extends Change {
  kind: ChangeKind;
  entry: EntryFacts;
  /** The others that the same tap did it to, as when a whole job is undone. */
  along: EntryFacts[];
  /** What it added to the period's cash. */
  cashPaise: number;
  /** The small change that was let go, or below 0, kept. It is no cash. */
  roundOffPaise: number;
}

/** An entry's traced fields at some time in its life. */
type State = Record<string, unknown>;

function cashOf(state: State): number {
  if (state.deleted || state.method !== 'cash') return 0;
  return MONEY_DIRECTIONS[state.kind as EntryKind] * (state.amountPaise as number);
}

/** A cancelled job is a figure of its own, and a time that moved within its day changes no figure. */
function isTold({ field, before, after }: Change['fields'][number]): boolean {
  if (field === 'cancelledAt') return false;
  const isBetweenTimes = field.endsWith('At') && before !== null && after !== null;
  return !isBetweenTimes || dayOf(before as Instant) !== dayOf(after as Instant);
}

const setting = ({ fields }: Change, side: 'before' | 'after'): State =>
  Object.fromEntries(fields.map((each) => [each.field, each[side]]));

function replay(entry: EntryFacts, { from, until }: TimeRange): EntryChange[] {
  const { table, kind, deleted, method, paise, roundOffPaise, createdBy, stamps, updatedAt } = entry;
  const timeField = TABLES[table].eventTime;
  const isInRange = (state: State) => (state[timeField] as Instant) >= from && (state[timeField] as Instant) < until;
  const cashInRange = (state: State) => (isInRange(state) ? cashOf(state) : 0);
  const done: EntryChange[] = [];
  const note = (kind: ChangeKind, change: Change, effect: Partial<EntryChange>) =>
    done.push({ ...change, kind, entry, along: [], cashPaise: 0, roundOffPaise: 0, ...effect });

  const edits = changesOf(entry);
  const editsOf = (field: string) => edits.filter(({ fields }) => fields.some((each) => each.field === field));
  // The first release kept no history, and so no name for a deletion.
  if (deleted && !editsOf('deleted').length) {
    const fields = [{ field: 'deleted', before: false, after: true }];
    edits.push({ at: stamps?.deleted ?? updatedAt, by: null, fields });
  }

  const making: Change = { at: stamps?.base ?? updatedAt, by: createdBy, fields: [] };
  let state: State = { kind, deleted, method, amountPaise: paise, [timeField]: entry.at };
  if (roundOffPaise && !deleted && isInRange(state)) {
    note('roundedOff', { ...(editsOf('roundOffPaise').pop() ?? making), fields: [] }, { roundOffPaise });
  }
  // Backwards, from the entry as it stands to the entry as it was made.
  for (const edit of edits.reverse()) {
    const after = state;
    state = { ...after, ...setting(edit, 'before') };
    const fields = edit.fields.filter(isTold);
    if (!fields.length || ![state, after].some(isInRange)) continue;
    const kind = setting(edit, 'after').deleted ? 'deleted' : 'changed';
    note(kind, { ...edit, fields }, { cashPaise: cashInRange(after) - cashInRange(state) });
  }
  // A change of date sets `dayOnly` too, and then gives it a stamp of its own.
  const wasMadeForEarlierDay = entry.dayOnly && stamps?.dayOnly === undefined;
  if (wasMadeForEarlierDay && isInRange(state)) note('backDated', making, { cashPaise: cashOf(state) });
  return done;
}

/** One tap stamps its rows at one time, but for a millisecond or two where a row already had that stamp. */
const SAME_TAP_MS = 1000;

function withOneForEachTap(changes: EntryChange[]): EntryChange[] {
  const isOfOrder = ({ entry }: EntryChange) => entry.table === 'orders';
  const ofOrders = groupBy(changes.filter(isOfOrder), ({ entry }) => entry.id);
  return changes.filter((change) => {
    if (isOfOrder(change)) return true;
    const whole = ofOrders
      .get(change.entry.orderId ?? '')
      ?.find(({ kind, by, at }) => kind === change.kind && by === change.by && Math.abs(at - change.at) < SAME_TAP_MS);
    if (!whole) return true;
    whole.along.push(change.entry);
    whole.cashPaise += change.cashPaise;
    return false;
  });
}

export function changesIn(entries: EntryFacts[], range: TimeRange): EntryChange[] {
  // A write-back comes and goes with its payment. Nobody did it.
  const byHand = entries.filter(({ kind }) => kind !== 'writeBack');
  return withOneForEachTap(byHand.flatMap((entry) => replay(entry, range)));
}
