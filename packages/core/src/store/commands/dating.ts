import { dayOf, HOUR_MS, rangeOfDays, type Day, type Instant } from '../../periods';
import { refuse } from '../../problem';
import { BEFORE_ALL_ENTRIES } from '../../rules/balance';
import type { Action } from '../action';
import { selectEntries } from '../queries/entries';
import { ENTRY_KINDS } from '../queries/entryKinds';

/** An entry's time, and whether only its day is real. */
export interface Dating {
  at: Instant;
  dayOnly: boolean;
}

interface Placing {
  /** Today, or the day that the entry already has, unless given. */
  day: Day | undefined;
  /** Wheat comes before the rest of its customer's day, and everything else after it. */
  side: 'first' | 'last';
  customerId?: string;
  held?: Dating;
}

/** Clear of midnight, so that the entry keeps its day on a phone in a nearby time zone. */
const MARGIN_MS = 3 * HOUR_MS;

const AFTER_WHEAT = ENTRY_KINDS.filter((kind) => kind !== 'opening' && kind !== 'charge' && kind !== 'cancelled');

/** Gives an entry its time. One that is dated by hand takes its natural place among its customer's entries of that day. */
export async function dateEntry(action: Action, { day, side, customerId, held }: Placing): Promise<Dating> {
  const { sql, now } = action;
  const present = held ?? { at: now, dayOnly: false };
  if (day === undefined || day === dayOf(present.at)) return present;
  action.allow('redate', 'day');
  if (day > dayOf(now)) refuse('future_date', 'day');
  const range = rangeOfDays(day, day);
  if (range.from <= BEFORE_ALL_ENTRIES) refuse('too_early', 'day');

  const isFirst = side === 'first';
  const filter = { kinds: isFirst ? AFTER_WHEAT : ENTRY_KINDS, customerId, range };
  const walk = { order: isFirst ? 'oldestFirst' : 'newestFirst', limit: 1 } as const;
  const [neighbour] = customerId ? await selectEntries(sql, filter, walk) : [];
  const at = isFirst
    ? Math.min(range.from + MARGIN_MS, (neighbour?.at ?? Infinity) - 1)
    : Math.max(range.until - MARGIN_MS, (neighbour?.at ?? 0) + 1);
  return { at: Math.max(range.from, Math.min(at, range.until - 1, now)), dayOnly: true };
}

/** Wheat in, then grinding, then delivery. Refuses a day that is on the wrong side of another step. */
export function keepInOrder(
  day: Day | undefined,
  code: 'before_intake' | 'before_grinding' | 'after_grinding' | 'after_delivery',
  otherAt: Instant | null | undefined,
): void {
  if (day === undefined || otherAt === null || otherAt === undefined) return;
  const otherDay = dayOf(otherAt);
  const isWrong = code.startsWith('before') ? day < otherDay : day > otherDay;
  if (isWrong) refuse(code, 'day', { day: otherDay });
}
