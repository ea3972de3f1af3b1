import type { EntryTable } from '../../rows/types';
import { workDoneOn, type OrderWithState } from '../../rules/orders';
import { isWalkIn } from '../../rules/walkIn';
import type { Action } from '../action';
import type { Books } from '../books';
import { deliveriesOf, livePaymentsFor, requireRow } from '../readRows';
import { act } from './act';
import { dropRoundOffsFor } from './roundOffs';
import { deleteMoneyFor } from './walkIns';

export async function markDeleted(action: Action, order: OrderWithState): Promise<void> {
  const workSeen = workDoneOn(order, await deliveriesOf(action.sql, order.id));
  await action.edit('orders', order, { deleted: true, workSeen });
}

/** A named customer's payments stay, as their advance. A stranger's would be nobody's, so they go with the job. */
export async function deleteOrder(action: Action, order: OrderWithState): Promise<void> {
  if (isWalkIn(order.customerId)) await deleteMoneyFor(action, order.id);
  await markDeleted(action, order);
  await dropRoundOffsFor(action, order);
}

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
