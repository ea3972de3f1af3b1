import { tableRow, type Booked, type EntryTable, type TableRow } from '../../rows/types';
import { cancelDeedFor } from '../../rules/deeds';
import { workDoneOn, type OrderWithState } from '../../rules/orders';
import type { Action } from '../action';
import type { Books } from '../books';
import { readCustomer } from '../queries/customers';
import { readOrder } from '../queries/orders';
import { deliveriesOf, findRow, requireRow } from '../readRows';
import { act } from './act';
import { checkWriteOff, refuseSecondOpening } from './adjustments';
import { checkRoomFor } from './deliveries';

export async function deleteOrder(action: Action, order: OrderWithState): Promise<void> {
  const workSeen = workDoneOn(order, await deliveriesOf(action.sql, order.id));
  await action.edit('orders', order, { deleted: true, workSeen });
}

/** The row stays, marked deleted, so that the deletion reaches the other phones and can be undone. */
export function deleteEntry(books: Books, table: EntryTable, id: string) {
  return act(books, async (action) => {
    if ((await requireRow(action.sql, table, id)).deleted) return;
    if (table === 'orders') await deleteOrder(action, await action.rowFor('delete', table, id));
    else await action.edit(table, await action.rowFor('delete', table, id), { deleted: true });
  });
}

/** The books have moved on since the deletion. Refuses an entry that no longer fits, and says what else must change. */
async function changesToFit(action: Action, { table, row }: TableRow<EntryTable>): Promise<object> {
  if (table === 'orders') return { workSeen: null };
  if (table === 'deliveries') await checkRoomFor(action, row);
  if (table === 'adjustments' && row.kind === 'opening') await refuseSecondOpening(action.sql, row.customerId);
  if (table === 'adjustments' && row.kind === 'writeOff') await checkWriteOff(action.sql, row);
  if (table !== 'payments' || !row.orderId) return {};
  return { customerId: (await findRow(action.sql, 'orders', row.orderId))?.customerId };
}

export async function bringBack(action: Action, table: EntryTable, id: string): Promise<void> {
  if (!(await requireRow(action.sql, table, id)).deleted) return;
  const row = await action.rowFor('bringBack', table, id);
  const changes: Partial<Booked> = await changesToFit(action, tableRow(table, row) as TableRow<EntryTable>);
  await action.edit(table, row, { ...changes, deleted: false });
}

export const bringBackEntry = (books: Books, table: EntryTable, id: string) =>
  act(books, (action) => bringBack(action, table, id));

/** Returns how much of the customer's advance was paid for this order, and can now be refunded. */
export async function cancelOrder(books: Books, id: string): Promise<{ refundablePaise: number }> {
  await act(books, async (action) => {
    if ((await requireRow(action.sql, 'orders', id)).status === 'cancelled') return;
    const open = await action.rowFor(cancelDeedFor, 'orders', id);
    // The flour's weight stays. If another phone has delivered it meanwhile, the order stands, and needs it.
    await action.edit('orders', open, { cancelledAt: action.now, cancelsGrinding: open.groundAt !== null });
  });
  const { order, paidPaise } = await readOrder(books, id);
  const advancePaise = Math.max(0, -(await readCustomer(books, order.customerId)).balancePaise);
  return { refundablePaise: Math.min(advancePaise, Math.max(paidPaise, order.chargePaise)) };
}
