// Turns entries' histories into what a period shows: who did what, and what it did to that period's cash.
import { groupBy } from '../../groupBy';
import { dayOf, type Instant, type TimeRange } from '../../periods';
import { changesOf, type Change } from '../../rows/history';
import { baseStampOf, isSameTap } from '../../rows/stamps';
import { TABLES } from '../../rows/tables';
import { MONEY_DIRECTIONS, type EntryKind } from '../queries/entryKinds';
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

/** An entry's traced fields at some time in its life, with its event time as `at`. */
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

const changeTo = (entry: EntryFacts, kind: ChangeKind, { at, by, fields }: Change, cashPaise: number): EntryChange => ({
  kind,
  entry,
  at,
  by,
  fields,
  cashPaise,
  along: [],
  roundOffPaise: kind === 'roundedOff' ? entry.roundOffPaise! : 0,
});

const sets = (name: string) => (edit: Change) => edit.fields.some(({ field }) => field === name);

/** Newest first. */
function editsOf(entry: EntryFacts): Change[] {
  const edits = entry.history ? changesOf(entry).reverse() : [];
  if (!entry.deleted || edits.some(sets('deleted'))) return edits;
  // The first release kept no history, and so no name for a deletion.
  const fields = [{ field: 'deleted', before: false, after: true }];
  return [{ at: entry.stamps?.deleted ?? entry.updatedAt, by: null, fields }, ...edits];
}

/** Walks backwards, from the entry as it stands to the entry as it was made. */
function replay(entry: EntryFacts, { from, until }: TimeRange): EntryChange[] {
  const { kind, at, deleted, method, paise, stamps } = entry;
  const timeField = TABLES[entry.table].eventTime;
  const state: State = { kind, at, deleted, method, amountPaise: paise };
  const isInRange = () => (state.at as Instant) >= from && (state.at as Instant) < until;
  const cashInRange = () => (isInRange() ? cashOf(state) : 0);
  const making: Change = { at: baseStampOf(entry), by: entry.createdBy, fields: [] };
  const edits = editsOf(entry);
  const done: EntryChange[] = [];

  if (entry.roundOffPaise && !deleted && isInRange()) {
    done.push(changeTo(entry, 'roundedOff', edits.find(sets('roundOffPaise')) ?? making, 0));
  }
  for (const edit of edits) {
    const after = { isInRange: isInRange(), cashPaise: cashInRange(), isDeleted: state.deleted };
    for (const { field, before } of edit.fields) state[field === timeField ? 'at' : field] = before;
    const concernsRange = after.isInRange || isInRange();
    if (!concernsRange || !edit.fields.some(isTold)) continue;
    const isDeletion = after.isDeleted && !state.deleted;
    done.push(changeTo(entry, isDeletion ? 'deleted' : 'changed', edit, after.cashPaise - cashInRange()));
  }
  // A change of date sets `dayOnly` too, and then gives it a stamp of its own.
  const wasMadeForEarlierDay = entry.dayOnly && stamps?.dayOnly === undefined;
  if (wasMadeForEarlierDay && isInRange()) done.push(changeTo(entry, 'backDated', making, cashOf(state)));
  return done;
}

function withOneForEachTap(changes: EntryChange[]): EntryChange[] {
  const isOfOrder = ({ entry }: EntryChange) => entry.table === 'orders';
  const ofOrders = groupBy(changes.filter(isOfOrder), ({ entry }) => entry.id);
  return changes.filter((change) => {
    // Where no name was kept, nothing shows that it was one tap.
    if (isOfOrder(change) || change.by === null) return true;
    const whole = ofOrders
      .get(change.entry.orderId ?? '')
      ?.find(({ kind, by, at }) => kind === change.kind && by === change.by && isSameTap(at, change.at));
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
