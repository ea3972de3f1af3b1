import type { Instant } from '../../periods';
import type { ProblemCode } from '../../problem';
import { mergeRows } from '../../rows/merge';
import { tableRow, type Delivery, type Order, type Rows, type TableName, type TableRow } from '../../rows/types';
import { fromWire, toWire, WireError } from '../../rows/wire';
import { withState } from '../../rules/orders';
import { isOwner, mayRead, writeRefusal, type Actor, type IsSameDay } from '../../rules/permissions';
import type { PushResult } from '../protocol';
import { orderIdsIn, type MillCopy } from './millCopy';
import { dayInZone, isTimeZone } from './timeZones';

export interface Sender extends Actor {
  lastPulledAt: Instant | null;
}

export interface Admission {
  results: PushResult[];
  writes: TableRow[];
  defaultRates: number[];
}

const REASONS: Partial<Record<ProblemCode, string>> = {
  owner_only: 'Only the Owner may make this change.',
  not_yours: 'Staff may write only their own entries.',
  not_today: 'Staff may change an entry only on the day it was made.',
  order_finished: 'This order is already delivered or cancelled.',
  fixed_field: 'Members, invites and the author of an entry cannot be changed by a sync.',
  other_mill: 'This row belongs to another mill.',
};

const refusal = (code: ProblemCode): PushResult => ({ status: 403, code, error: REASONS[code] });

function read(millId: string, item: { table?: unknown; row?: unknown } | null): TableRow | PushResult {
  try {
    const sent = fromWire(item?.table, item?.row);
    if (sent.millId !== millId) return refusal('other_mill');
    if (sent.table === 'mills' && !isTimeZone(sent.row.timeZone))
      throw new WireError('timeZone is not a known time zone');
    return sent;
  } catch (error) {
    if (error instanceof WireError) return { status: 400, code: 'invalid_row', error: error.message };
    throw error;
  }
}

const keyOf = (table: TableName, id: string) => `${table} ${id}`;

/** The rows that a push touches, as they stand after each of its rows in turn. */
class WorkingRows {
  private readonly rows = new Map<string, TableRow>();
  private readonly deliveries = new Map<string, Delivery>();
  readonly written = new Map<string, TableRow>();

  async load(copy: MillCopy, sent: TableRow[]): Promise<void> {
    const held = await copy.rowsFor([
      { table: 'mills', id: copy.millId },
      ...sent.map(({ table, row }) => ({ table, id: row.id })),
    ]);
    for (const each of held) this.rows.set(keyOf(each.table, each.row.id), each);
    for (const delivery of await copy.deliveriesOf(orderIdsIn(held))) this.deliveries.set(delivery.id, delivery);
  }

  get<Table extends TableName>(table: Table, id: string) {
    return this.rows.get(keyOf(table, id))?.row as Rows[Table] | undefined;
  }

  /** An order comes with its state, which permissions and replies need. */
  getWithState(table: TableName, id: string) {
    const row = this.get(table, id);
    if (!row || table !== 'orders') return row;
    return withState(
      row as Order,
      [...this.deliveries.values()].filter(({ orderId }) => orderId === id),
    );
  }

  put(entry: TableRow): void {
    for (const rows of [this.rows, this.written]) rows.set(keyOf(entry.table, entry.row.id), entry);
    if (entry.table === 'deliveries') this.deliveries.set(entry.row.id, entry.row);
  }
}

/**
 * An edit is from the entry's own day if it is stamped on that day, and the phone has not pulled on a later one.
 * A stamp that only had to top the row's last one says nothing about the day, so the server's clock decides.
 */
function sameDayRule(timeZone: string, sender: Sender, now: Instant, heldStamp: Instant | undefined): IsSameDay {
  return (entryAt, stamp) => {
    const dayOf = dayInZone(timeZone);
    const entryDay = dayOf(entryAt);
    if (sender.lastPulledAt !== null && dayOf(sender.lastPulledAt) > entryDay) return false;
    return dayOf(stamp) === entryDay || (stamp - 1 === heldStamp && dayOf(now) === entryDay);
  };
}

/** Decides a push, row by row and in order. A refused row never stops the rest. */
export async function admitRows(copy: MillCopy, sender: Sender, items: unknown[], now: Instant): Promise<Admission> {
  const readings = items.map((item) => read(copy.millId, item as object));
  const working = new WorkingRows();
  await working.load(
    copy,
    readings.filter((reading) => 'table' in reading),
  );
  const { timeZone } = working.get('mills', copy.millId)!;
  const pastRates = isOwner(sender) ? [] : await copy.defaultRates();
  const defaultRates: number[] = [];

  const admit = (sent: TableRow): ProblemCode | undefined => {
    const held = working.get(sent.table, sent.row.id);
    if (sent.table === 'orders' && !isOwner(sender)) {
      // Staff can pass a flag on, but never clear one.
      sent.row.rateFlagged ||=
        working.get('orders', sent.row.id)?.rateFlagged ?? !pastRates.includes(sent.row.rateMilliPerKg);
    }
    const merged = held ? mergeRows(sent.table, held, sent.row) : sent.row;
    const isRepeat = merged === held && mayRead(sender, sent.table);
    const problem = isRepeat
      ? undefined
      : writeRefusal(
          sender,
          sent,
          working.getWithState(sent.table, sent.row.id),
          sameDayRule(timeZone, sender, now, held?.updatedAt),
        );
    if (problem) return problem;
    // Even a rate that loses the merge was the default on some phone.
    if (sent.table === 'mills' && isOwner(sender)) defaultRates.push(sent.row.defaultRateMilliPerKg);
    if (!isRepeat) working.put(tableRow(sent.table, merged));
  };
  const problems = readings.map((reading) => ('table' in reading ? admit(reading) : undefined));

  const results = readings.map((reading, index): PushResult => {
    if (!('table' in reading)) return reading;
    const problem = problems[index];
    if (!problem) return { status: 200 };
    const held = mayRead(sender, reading.table) ? working.getWithState(reading.table, reading.row.id) : undefined;
    return { ...refusal(problem), row: held && toWire(tableRow(reading.table, held), copy.millId) };
  });
  return { results, writes: [...working.written.values()], defaultRates };
}
