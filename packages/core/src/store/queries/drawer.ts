import { rangeOf, rangeOfDays, type Day, type Period, type TimeRange } from '../../periods';
import type { DrawerRecord } from '../../rows/types';
import { isBefore, isCashMove, type CashFlow } from '../../rules/drawer';
import type { Books } from '../books';
import { selectFactsOf, type EntryFacts } from '../changes/facts';
import type { Sql } from '../database';
import { selectCashLines } from '../drawer/cashLines';
import { selectDrawerDay, type DayCount, type DrawerDay } from '../drawer/day';
import { selectDrawerMonth } from '../drawer/month';
import { selectDayReadings } from '../drawer/readings';
import type { LineChange } from '../drawer/seen';
import { rowsById, selectRows } from '../readRows';
import type { Page } from './conditions';
import { listEntries, selectEntries, type Entry, type EntryFilter, type EntryPlace } from './entries';

type CountSide = 'before' | 'after';

const selectRecords = (sql: Sql, { from, until }: TimeRange) =>
  selectRows(sql, 'drawerRecords', 'WHERE madeAt >= ? AND madeAt < ? ORDER BY madeAt, updatedAt, id', [from, until]);

const CASH_KINDS = { cashIn: ['payment'], cashOut: ['refund', 'expense'] } as const;

/** A day with no count lies wholly before it. */
async function selectSideOf(sql: Sql, range: TimeRange) {
  const { count } = await selectDayReadings(sql, range);
  return (at: number, isAnyTime: boolean): CountSide =>
    !count || isBefore({ at, isAnyTime }, count) ? 'before' : 'after';
}

async function selectCashEntries(sql: Sql, kinds: EntryFilter['kinds'], range: TimeRange, side: CountSide) {
  const sideOf = await selectSideOf(sql, range);
  const entries = await selectEntries(sql, { kinds, range, method: 'cash' }, { order: 'oldestFirst', limit: -1 });
  return entries.filter(({ at, dayOnly }) => sideOf(at, dayOnly) === side);
}

/** A line that changed after a count, with the entry or the drawer's record that it is now. */
export type NamedLineChange = LineChange & { entry?: EntryFacts; record?: DrawerRecord };

async function nameChanges(sql: Sql, { changes }: DayCount): Promise<NamedLineChange[]> {
  if (!changes.length) return [];
  const ids = changes.map(({ id }) => id);
  const entries = new Map((await selectFactsOf(sql, ids)).map((entry) => [entry.id, entry]));
  const records = await rowsById(sql, 'drawerRecords', ids);
  return changes.map((change) => ({ ...change, entry: entries.get(change.id), record: records.get(change.id) }));
}

export interface ClosingDay {
  drawer: DrawerDay;
  /** Deleted ones too, and counts that a later one replaced. */
  records: DrawerRecord[];
  changes: NamedLineChange[];
  entriesAfterCount: Entry[];
}

export function readClosingDay(books: Books, day: Day): Promise<ClosingDay> {
  return books.database.read(async (sql) => {
    const range = rangeOfDays(day, day);
    const drawer = await selectDrawerDay(sql, day);
    const kinds = Object.values(CASH_KINDS).flat();
    return {
      drawer,
      records: await selectRecords(sql, range),
      changes: drawer.count ? await nameChanges(sql, drawer.count) : [],
      entriesAfterCount: drawer.count ? await selectCashEntries(sql, kinds, range, 'after') : [],
    };
  });
}

export const readDrawerDay = (books: Books, day: Day) => books.database.read((sql) => selectDrawerDay(sql, day));

export const readDrawerMonth = (books: Books, day: Day) =>
  books.database.read((sql) => selectDrawerMonth(sql, rangeOf({ unit: 'month', day })));

/** One of the drawer's figures. Only a day has sides. */
export interface DrawerFigure {
  period: Period;
  flow: CashFlow;
  side?: CountSide;
}

export function readDrawerFigure(books: Books, { period, flow, side }: DrawerFigure): Promise<number> {
  return books.database.read(async (sql) => {
    const range = rangeOf(period);
    const sideOf = side && (await selectSideOf(sql, range));
    return (await selectCashLines(sql, range))
      .filter((line) => line.flow === flow && sideOf?.(line.at, line.isAnyTime) === side)
      .reduce((sum, { paise }) => sum + Math.abs(paise), 0);
  });
}

/** What adds up to a figure, oldest first. */
export async function listDrawerFigure(
  books: Books,
  { period, flow, side }: DrawerFigure,
  after?: EntryPlace,
): Promise<Page<Entry | DrawerRecord, EntryPlace>> {
  const range = rangeOf(period);
  if (isCashMove(flow)) {
    return books.database.read(async (sql) => {
      const sideOf = side && (await selectSideOf(sql, range));
      const moves = (await selectRecords(sql, range)).filter(({ kind, deleted }) => kind === flow && !deleted);
      return { items: moves.filter(({ madeAt }) => sideOf?.(madeAt, false) === side) };
    });
  }
  const kinds = CASH_KINDS[flow];
  if (!side) return listEntries(books, { kinds, range, method: 'cash' }, after);
  return { items: await books.database.read((sql) => selectCashEntries(sql, kinds, range, side)) };
}
