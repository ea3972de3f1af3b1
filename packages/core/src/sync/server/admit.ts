import type { Instant } from '../../periods';
import type { ProblemCode } from '../../problem';
import { id as idField } from '../../rows/fields';
import { editRow, mergeRows } from '../../rows/merge';
import { stampOf } from '../../rows/stamps';
import { eventTimeOf, groupOf, isEntry, isTableName } from '../../rows/tableLists';
import { tableRow, type Order, type Payment, type Rows, type TableName, type TableRow } from '../../rows/types';
import { fromWire, toWire, WireError } from '../../rows/wire';
import { isOwner } from '../../rules/members';
import { isDeletionOutranked, MAX_DELIVERIES_AN_ORDER } from '../../rules/orders';
import { mayRead } from '../../rules/permissions';
import type { Suspicion } from '../../store/doubts/holds';
import { wantedText } from '../../store/doubts/refusedChange';
import type { PushResult } from '../protocol';
import { judgeEdit, judgeNewRow } from './judgeRow';
import type { MillCopy, RowKey } from './millCopy';
import { flagAfterRateChange, withServersFlag } from './rateFlags';
import { isRoundedTooFar } from './roundOffs';
import { SendingWindow, type Sender } from './sendingWindow';
import { dayInZone, isTimeZone } from './timeZones';
import { WorkingRows } from './workingRows';

export interface Admission {
  results: PushResult[];
  writes: TableRow[];
}

const REASONS: Partial<Record<ProblemCode, string>> = {
  owner_only: 'Only the Owner may make this change.',
  not_yours: 'Staff may write only their own entries.',
  not_today: 'Staff may change an entry only on the day it was made.',
  order_finished: 'This order is already delivered or cancelled.',
  fixed_field: 'Members, invites and the author of an entry cannot be changed by a sync.',
  walk_in_fixed: 'The walk-in customer cannot be changed.',
  other_mill: 'This row belongs to another mill.',
  too_many_deliveries: `An order has at most ${MAX_DELIVERIES_AN_ORDER} deliveries.`,
  too_many_changes: 'This row has been changed too many times.',
};

const refusal = (code: ProblemCode): PushResult => ({ status: 403, code, error: REASONS[code] });

/** A pushed item: the row that it is about, and either what it says or why it cannot be read. */
type Reading =
  { key: RowKey; sent: TableRow; fault?: undefined } | { key?: RowKey; sent?: undefined; fault: PushResult };

function read(millId: string, item: { table?: unknown; row?: { id?: unknown } } | null): Reading {
  try {
    const sent = fromWire(item?.table, item?.row);
    if (sent.millId !== millId) return { fault: refusal('other_mill') };
    if (sent.table === 'mills' && !isTimeZone(sent.row.timeZone)) {
      throw new WireError('timeZone is not a known time zone');
    }
    return { key: { table: sent.table, id: sent.row.id }, sent };
  } catch (error) {
    if (!(error instanceof WireError)) throw error;
    // With the key, the reply can carry the server's row, and the phone does not stay different for good.
    const id = idField.schema.safeParse(item?.row?.id).data;
    const key = isTableName(item?.table) && id ? { table: item.table, id } : undefined;
    return { key, fault: { status: 400, code: 'invalid_row', error: error.message } };
  }
}

function keysFor({ key, sent }: Reading): RowKey[] {
  if (!key) return [];
  return sent?.table === 'deliveries' ? [key, { table: 'orders', id: sent.row.orderId }] : [key];
}

/** The dates of the work that a row brings for the first time. */
function newDatesIn(sent: TableRow, held: Rows[TableName] | undefined): Instant[] {
  if (!isEntry(sent)) return [];
  const dates = held ? [] : [eventTimeOf(sent.table, sent.row)];
  const wasGround = !!held && (held as Order).groundAt !== null;
  if (sent.table === 'orders' && sent.row.groundAt !== null && !wasGround) dates.push(sent.row.groundAt);
  return dates;
}

/** One push, decided row by row and in order. */
class Push {
  private readonly window: SendingWindow;

  constructor(
    private readonly copy: MillCopy,
    private readonly working: WorkingRows,
    private readonly sender: Sender,
    private readonly now: Instant,
  ) {
    this.window = new SendingWindow(sender, now, dayInZone(this.mill.timeZone));
  }

  get mill() {
    return this.working.get('mills', this.copy.millId)!;
  }

  admit(given: TableRow): ProblemCode | undefined {
    const { working, window, sender } = this;
    const { table } = given;
    const held = working.get(table, given.row.id);
    let row = window.withoutFutureStamps<Rows[TableName]>(table, given.row, held);
    if (table === 'orders' && !isOwner(sender)) row = withServersFlag(row as Order, held as Order, this.mill);
    const sent = tableRow(table, row);
    if (this.overfillsOrder(sent)) return 'too_many_deliveries';

    const verdict = held
      ? judgeEdit(window, sender, working.subject({ table, id: row.id }), held, row)
      : judgeNewRow(window, sender, sent);
    if (typeof verdict === 'string') return verdict;
    if (verdict === held) return undefined;
    working.put(tableRow(table, verdict));
    this.doubtDates(sent, newDatesIn(sent, held));
    if (sent.table === 'payments') this.limitRoundOff(verdict as Payment, held as Payment | undefined);
    if (sent.table === 'orders') this.keepIfWorkedOn(sent.row.id);
    if (sent.table === 'deliveries') this.keepIfWorkedOn(sent.row.orderId);
  }

  /** The server's row goes back with a refusal, and whenever it has not taken all of what was sent, as it was sent. */
  resultFor({ key, sent }: Reading, result: PushResult): PushResult {
    const held = key && mayRead(this.sender, key.table) ? this.working.get(key.table, key.id) : undefined;
    if (!key || !held) return result;
    const isAllTaken = (row: typeof held) => row === held || mergeRows(key.table, held, row) === held;
    if (result.status === 200 && isAllTaken(sent!.row)) return result;
    return { ...result, row: toWire(this.working.subject(key), this.copy.millId) };
  }

  private overfillsOrder({ table, row }: TableRow): boolean {
    if (table !== 'deliveries') return false;
    if (this.working.get(table, row.id)?.orderId === row.orderId) return false;
    return this.working.countDeliveriesOf(row.orderId) >= MAX_DELIVERIES_AN_ORDER;
  }

  /** New work is never dropped for its date. It is kept, and the Owner is asked. */
  private doubtDates(sent: TableRow, dates: Instant[]): void {
    const at = dates.find((date) => this.window.isDoubtful(date));
    if (at === undefined || !isEntry(sent)) return;
    this.askOwner({ kind: 'date', subjectTable: sent.table, subjectId: sent.row.id, at, wanted: '' });
  }

  /** The money was taken, so the payment is kept. What it let go stays owed, unless the Owner agrees. */
  private limitRoundOff(payment: Payment, held: Payment | undefined): void {
    if (!isRoundedTooFar(this.sender, this.mill, this.window.earliest, payment, held)) return;
    const kept = editRow('payments', payment, { roundOffPaise: 0 }, 0);
    this.working.put(tableRow('payments', kept));
    // Dated after the server's own edit, which would otherwise count as the Owner's answer.
    const at = kept.updatedAt + 1;
    const wanted = wantedText(
      'payments',
      kept,
      editRow('payments', kept, { roundOffPaise: payment.roundOffPaise }, at),
    );
    this.askOwner({ kind: 'refused', subjectTable: 'payments', subjectId: kept.id, at, wanted });
  }

  private askOwner(about: Suspicion): void {
    const stamped = { id: this.copy.newId(), updatedAt: this.now, stamps: null };
    this.working.put(tableRow('doubts', { ...stamped, ...about, createdBy: this.sender.id, settled: false }));
  }

  /** Work outranks a deletion that had not seen it. `workSeen` stays, which puts the order on the Owner's list. */
  private keepIfWorkedOn(orderId: string): void {
    const order = this.working.get('orders', orderId);
    if (!order?.deleted || !isDeletionOutranked(order, this.working.deliveriesOf(orderId))) return;
    // A count from an earlier deletion says nothing of what a later one had seen.
    const stampOfField = (field: keyof Order) => stampOf(order, groupOf('orders', field));
    if (stampOfField('workSeen') < stampOfField('deleted')) return;
    this.working.put(tableRow('orders', editRow('orders', order, { deleted: false }, 0)));
  }
}

/** Decides a push. A refused row never stops the rest. */
export async function admitRows(copy: MillCopy, sender: Sender, items: unknown[], now: Instant): Promise<Admission> {
  const readings = items.map((item) => read(copy.millId, item as object));
  const working = await WorkingRows.load(copy, readings.flatMap(keysFor));
  const push = new Push(copy, working, sender, now);
  const millBefore = push.mill;
  const outcomes = readings.map(({ sent, fault }): PushResult => {
    const problem = sent && push.admit(sent);
    return fault ?? (problem ? refusal(problem) : { status: 200 });
  });
  await flagAfterRateChange(copy, working, millBefore, sender.id);
  return {
    results: readings.map((reading, index) => push.resultFor(reading, outcomes[index]!)),
    writes: working.writes,
  };
}
