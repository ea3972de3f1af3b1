import { isSameTap, stampOf } from '../../rows/stamps';
import { groupOf } from '../../rows/tableLists';
import { tableRow, type Booked, type EntryTable, type Order, type Payment, type TableRow } from '../../rows/types';
import { cancelDeedFor } from '../../rules/deeds';
import { mayWrite } from '../../rules/permissions';
import { isRoundOffUnfounded } from '../../rules/tender';
import { isWalkIn } from '../../rules/walkIn';
import type { Action } from '../action';
import type { Books } from '../books';
import { selectDues } from '../queries/bags';
import { readCustomer } from '../queries/customers';
import { readOrder } from '../queries/orders';
import { findRow, livePaymentsFor, requireRow, selectRows } from '../readRows';
import { act } from './act';
import { checkWriteOff, refuseSecondOpening } from './adjustments';
import { deleteOrder } from './deleteOrder';
import { checkRoomFor } from './deliveries';
import { dropRoundOffsFor } from './roundOffs';
import { deleteMoneyFor, refundExcess, refuseWalkInAdvance } from './walkIns';

export async function deleteIfLive(action: Action, table: EntryTable, id: string): Promise<void> {
  if ((await requireRow(action.sql, table, id)).deleted) return;
  if (table === 'orders') await deleteOrder(action, await action.rowFor('delete', table, id));
  else await action.edit(table, await action.rowFor('delete', table, id), { deleted: true });
}

/** The row stays, marked deleted, so that the deletion reaches the other phones and can be undone. */
export const deleteEntry = (books: Books, table: EntryTable, id: string) =>
  act(books, (action) => deleteIfLive(action, table, id));

/** For a job that will be entered afresh, whose money would otherwise count twice. */
export const deleteOrderAndPayments = (books: Books, orderId: string) =>
  act(books, async (action) => {
    for (const { id } of await livePaymentsFor(action.sql, orderId)) await deleteIfLive(action, 'payments', id);
    await deleteIfLive(action, 'orders', orderId);
  });

async function paymentToFit({ sql }: Action, payment: Payment): Promise<Partial<Payment>> {
  const order = payment.orderId ? await findRow(sql, 'orders', payment.orderId) : undefined;
  const { customerId } = order ?? payment;
  const dues = await selectDues(sql, { customerId, orderId: order?.id ?? null });
  return { customerId, roundOffPaise: isRoundOffUnfounded(payment, dues) ? 0 : payment.roundOffPaise };
}

/** The books have moved on since the deletion. Refuses an entry that no longer fits, and says what else must change. */
async function changesToFit(action: Action, { table, row }: TableRow<EntryTable>): Promise<object> {
  if (table === 'orders') return { workSeen: null };
  if (table === 'deliveries') await checkRoomFor(action, row);
  if (table === 'adjustments' && row.kind === 'opening') await refuseSecondOpening(action.sql, row.customerId);
  if (table === 'adjustments' && row.kind === 'writeOff') await checkWriteOff(action.sql, row);
  return table === 'payments' ? paymentToFit(action, row) : {};
}

export async function bringBack(action: Action, table: EntryTable, id: string): Promise<void> {
  if (!(await requireRow(action.sql, table, id)).deleted) return;
  const row = await action.rowFor('bringBack', table, id);
  const changes: Partial<Booked> = await changesToFit(action, tableRow(table, row) as TableRow<EntryTable>);
  await action.edit(table, row, { ...changes, deleted: false });
  if (table === 'payments') await refuseWalkInAdvance(action, await requireRow(action.sql, table, id));
}

const deletedAt = (table: EntryTable, row: Booked) => stampOf(row, groupOf(table, 'deleted'));

/** What was deleted in the same tap as an order. A refund comes before the payment that it evens. */
async function deletedWith({ sql }: Action, order: Order): Promise<[EntryTable, string][]> {
  const links = [
    ['deliveries', 'orderId'],
    ['adjustments', 'id'],
    ['payments', 'orderId'],
  ] as const;
  const along: [EntryTable, string][] = [];
  for (const [table, column] of links) {
    for (const row of await selectRows(sql, table, `WHERE deleted = 1 AND ${column} = ?`, [order.id])) {
      if (isSameTap(deletedAt(table, row), deletedAt('orders', order))) along.push([table, row.id]);
    }
  }
  return along;
}

export function bringBackEntry(books: Books, table: EntryTable, id: string) {
  return act(books, async (action) => {
    const order = table === 'orders' ? await requireRow(action.sql, table, id) : undefined;
    const along = order?.deleted ? await deletedWith(action, order) : [];
    await bringBack(action, table, id);
    for (const [itsTable, itsId] of along) await bringBack(action, itsTable, itsId);
  });
}

/** Returns how much of the customer's advance was paid for this order, and can now be refunded. A walk-in's money goes back at once. */
export async function cancelOrder(books: Books, id: string): Promise<{ refundablePaise: number }> {
  await act(books, async (action) => {
    if ((await requireRow(action.sql, 'orders', id)).status === 'cancelled') return;
    const open = await action.rowFor(cancelDeedFor, 'orders', id);
    // The flour's weight stays. If another phone has delivered it meanwhile, the order stands, and needs it.
    await action.edit('orders', open, { cancelledAt: action.now, cancelsGrinding: open.groundAt !== null });
    const isStranger = isWalkIn(open.customerId);
    // Staff cannot record a refund, so a payment that they took today is deleted instead.
    if (isStranger && !mayWrite(books.actor, 'adjustments')) await deleteMoneyFor(action, id);
    await dropRoundOffsFor(action, open);
    if (isStranger) await refundExcess(action, id);
  });
  const { order, paidPaise } = await readOrder(books, id);
  if (isWalkIn(order.customerId)) return { refundablePaise: 0 };
  const advancePaise = Math.max(0, -(await readCustomer(books, order.customerId)).balancePaise);
  return { refundablePaise: Math.min(advancePaise, Math.max(paidPaise, order.chargePaise)) };
}
