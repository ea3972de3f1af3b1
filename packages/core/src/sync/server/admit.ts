import type { Instant } from '../../periods';
import type { ProblemCode } from '../../problem';
import { amendRow, mergeRows } from '../../rows/merge';
import { stampOf } from '../../rows/stamps';
import { eventTimeOf, groupOf, isEntry } from '../../rows/tableLists';
import { tableRow, type Order, type Payment, type Rows, type TableName, type TableRow } from '../../rows/types';
import { toWire } from '../../rows/wire';
import { isOwner } from '../../rules/members';
import { isDeletionOutranked, MAX_DELIVERIES_AN_ORDER } from '../../rules/orders';
import { mayRead } from '../../rules/permissions';
import type { Suspicion } from '../../store/doubts/holds';
import { wantedText } from '../../store/doubts/refusedChange';
import type { PushResult } from '../protocol';
import { judgeEdit, judgeNewRow } from './judgeRow';
import type { MillCopy } from './millCopy';
import { keysFor, readPushedItem, type PushedItem } from './pushedItem';
import { flagAfterRateChange, withServersFlag } from './rateFlags';
import { refusal } from './refusal';
import { isRoundedTooFar } from './roundOffs';
import { SendingWindow, type Sender } from './sendingWindow';
import { dayInZone } from './timeZones';
import { WorkingRows } from './workingRows';

interface Admission {
  results: PushResult[];
  writes: TableRow[];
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

  /** Takes a row into the working copy, or says why not. */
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
  resultFor({ key, sent }: PushedItem, result: PushResult): PushResult {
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
    const kept = amendRow('payments', payment, { roundOffPaise: 0 });
    this.working.put(tableRow('payments', kept));
    // Dated after the server's own edit, which would otherwise count as the Owner's answer.
    const at = kept.updatedAt + 1;
    const wanted = wantedText('payments', kept, amendRow('payments', kept, { roundOffPaise: payment.roundOffPaise }));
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
    this.working.put(tableRow('orders', amendRow('orders', order, { deleted: false })));
  }
}

/** Decides a push. A refused row never stops the rest. */
export async function admitRows(copy: MillCopy, sender: Sender, items: unknown[], now: Instant): Promise<Admission> {
  const pushed = items.map((item) => readPushedItem(copy.millId, item as object));
  const working = await WorkingRows.load(copy, pushed.flatMap(keysFor));
  const push = new Push(copy, working, sender, now);
  const millBefore = push.mill;
  const outcomes = pushed.map(({ sent, fault }): PushResult => {
    const problem = sent && push.admit(sent);
    return fault ?? (problem ? refusal(problem) : { status: 200 });
  });
  await flagAfterRateChange(copy, working, millBefore, sender.id);
  return {
    results: pushed.map((item, index) => push.resultFor(item, outcomes[index]!)),
    writes: working.writes,
  };
}
