import { dayOf, rangeOfDays, type Day } from '../../periods';
import { refuse } from '../../problem';
import { checkQuantity } from '../../quantities/limits';
import type { DrawerKind, DrawerRecord } from '../../rows/types';
import { drawerAmountOf, isCashMove } from '../../rules/drawer';
import type { Action } from '../action';
import type { Books } from '../books';
import { selectCashLines } from '../drawer/cashLines';
import { expectedAtNewCount, selectDrawerDay } from '../drawer/day';
import { selectDayReadings } from '../drawer/readings';
import { noteSeen } from '../drawer/seen';
import { requireRow } from '../readRows';
import { act, actOnce } from './act';
import { dateEntry, type Dating } from './dating';

interface DrawerInput extends Pick<DrawerRecord, 'kind' | 'amountPaise' | 'note'> {
  day: Day;
  /** For money taken home or put in on a day that has a count. It is after the count unless this says otherwise. */
  isBeforeCount?: boolean;
}

/** A past day is counted as it ended, with room left for what is then taken home and counted again. */
const LAST_MOMENT_MS = 1000;

async function valuesOfCount({ sql }: Action, day: Day, { at, dayOnly }: Dating) {
  const { from, until } = rangeOfDays(day, day);
  const drawer = await selectDrawerDay(sql, day);
  const { base, count } = drawer;
  const [lastLine] = await selectCashLines(sql, { from, until }, 1);
  // It comes after all that this phone holds of the day, even from a phone whose clock is a little ahead.
  const lastAt = Math.max(lastLine?.at ?? 0, count?.at ?? 0);
  return {
    madeAt: Math.min(Math.max(dayOnly ? until - LAST_MOMENT_MS : at, lastAt + 1), until - 1),
    dayOnly,
    expectedPaise: expectedAtNewCount(drawer),
    seen: await noteSeen(sql, { from: Math.min(base?.at ?? from, from), until }),
  };
}

/** Keeps the time where it is on the right side of the day's count, and otherwise puts it next to the count. */
async function placeMove({ sql }: Action, day: Day, dating: Dating, isBeforeCount = false) {
  const range = rangeOfDays(day, day);
  const { count } = await selectDayReadings(sql, range);
  const kept = { madeAt: dating.at, dayOnly: dating.dayOnly };
  if (!count) return kept;
  const isEarlier = dating.at < count.at;
  if (isEarlier === isBeforeCount) return kept;
  return { madeAt: isBeforeCount ? Math.max(count.at - 1, range.from) : count.at, dayOnly: true };
}

async function valuesFor(action: Action, { kind, day, isBeforeCount }: DrawerInput) {
  const dating = await dateEntry(action, { day, side: 'last' });
  if (kind === 'count') return valuesOfCount(action, day, dating);
  if (kind === 'morning') return { madeAt: rangeOfDays(day, day).from, dayOnly: true };
  return placeMove(action, day, dating, isBeforeCount);
}

function checkAmount(kind: DrawerKind, amountPaise: number): void {
  const problem = checkQuantity(drawerAmountOf(kind), amountPaise);
  if (problem) refuse(problem.code, 'amountPaise', problem.values);
}

/** A second count of a day takes the place of the first. */
export function addDrawerRecord(books: Books, id: string, input: DrawerInput) {
  return actOnce(books, 'drawerRecords', id, async (action) => {
    const { kind, amountPaise, note } = input;
    checkAmount(kind, amountPaise);
    const plain = { kind, amountPaise, note, expectedPaise: null, seen: '', ...action.booked };
    await action.add('drawerRecords', id, { ...plain, ...(await valuesFor(action, input)) });
  });
}

/** A changed count keeps its time, and what it had seen. */
export function editDrawerRecord(
  books: Books,
  id: string,
  { isBeforeCount, amountPaise, note }: Partial<Omit<DrawerInput, 'kind' | 'day'>>,
) {
  return act(books, async (action) => {
    const record = await requireRow(action.sql, 'drawerRecords', id);
    if (record.deleted) refuse('not_found');
    checkAmount(record.kind, amountPaise ?? record.amountPaise);
    const held = { at: record.madeAt, dayOnly: record.dayOnly };
    const changesSide = isCashMove(record.kind) && isBeforeCount !== undefined;
    const placed = changesSide && (await placeMove(action, dayOf(held.at), held, isBeforeCount));
    await action.edit('drawerRecords', record, { amountPaise, note, ...placed });
  });
}

const setDeleted = (deleted: boolean) => (books: Books, id: string) =>
  act(books, async (action) =>
    action.edit('drawerRecords', await requireRow(action.sql, 'drawerRecords', id), { deleted }),
  );

export const deleteDrawerRecord = setDeleted(true);

export const bringBackDrawerRecord = setDeleted(false);
