import { cancelDeedFor } from '../../rules/deeds';
import { isWalkIn } from '../../rules/walkIn';
import type { Action } from '../action';
import type { Books } from '../books';
import { readCustomer } from '../queries/customers';
import { readOrder } from '../queries/orders';
import { requireRow } from '../readRows';
import { act } from './act';
import { dropRoundOffsFor } from './roundOffs';
import { handBackMoneyFor } from './walkIns';

async function cancel(action: Action, id: string): Promise<void> {
  if ((await requireRow(action.sql, 'orders', id)).status === 'cancelled') return;
  const open = await action.rowFor(cancelDeedFor, 'orders', id);
  // The flour's weight stays. If another phone has delivered it meanwhile, the order stands, and needs it.
  await action.edit('orders', open, { cancelledAt: action.now, cancelsGrinding: open.groundAt !== null });
  if (isWalkIn(open.customerId)) await handBackMoneyFor(action, open);
  else await dropRoundOffsFor(action, open);
}

/** How much of the customer's advance was paid for this order. Walk-in's balance is other strangers'. */
async function refundablePaiseOf(books: Books, id: string): Promise<number> {
  const { order, paidPaise } = await readOrder(books, id);
  if (isWalkIn(order.customerId)) return 0;
  const advancePaise = Math.max(0, -(await readCustomer(books, order.customerId)).balancePaise);
  return Math.min(advancePaise, Math.max(paidPaise, order.chargePaise));
}

/** Resolves to what can now be refunded. A walk-in's money has gone back already. */
export async function cancelOrder(books: Books, id: string): Promise<{ refundablePaise: number }> {
  await act(books, (action) => cancel(action, id));
  return { refundablePaise: await refundablePaiseOf(books, id) };
}
