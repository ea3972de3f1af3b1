// A stranger has no account to carry a debt or an advance, so each walk-in job must come out even by itself.
import { refuse } from '../../problem';
import { formatMoney } from '../../quantities/format';
import { mayWrite } from '../../rules/permissions';
import type { OrderWithState } from '../../rules/orders';
import { isWalkIn } from '../../rules/walkIn';
import type { Action } from '../action';
import { refundFor, unpaidPaiseOf, type Payer } from '../queries/bags';
import { findRow, livePaymentsFor, requireRow } from '../readRows';
import { refusingAs } from './refusingAs';

/** Asked after a payment is written. */
export async function refuseWalkInAdvance({ sql }: Action, { customerId, orderId }: Payer): Promise<void> {
  if (!isWalkIn(customerId)) return;
  if (!orderId) refuse('walk_in_needs_order');
  const overPaise = -(await unpaidPaiseOf(sql, await requireRow(sql, 'orders', orderId)));
  if (overPaise > 0) refuse('walk_in_overpaid', 'amountPaise', { over: formatMoney(overPaise) });
}

/** Asked after a hand-over and its payment are written. */
export async function refuseWalkInDebt({ sql }: Action, orderId: string): Promise<void> {
  const order = await requireRow(sql, 'orders', orderId);
  if (!isWalkIn(order.customerId) || !order.flourDeliveredGrams) return;
  const unpaidPaise = await unpaidPaiseOf(sql, order);
  if (unpaidPaise > 0) refuse('walk_in_unpaid', 'amountPaise', { unpaid: formatMoney(unpaidPaise) });
}

/** Deletes what was paid and handed back for a job. */
export async function deleteMoneyFor(action: Action, orderId: string): Promise<void> {
  for (const payment of await livePaymentsFor(action.sql, orderId)) {
    await refusingAs('walk_in_paid', action.edit('payments', payment, { deleted: true }));
  }
  const refund = await refundFor(action.sql, orderId);
  if (refund) await refusingAs('walk_in_paid', action.edit('adjustments', refund, { deleted: true }));
}

/** Records that a cancelled job's money went back as it came. Staff cannot refund, so their own payment is deleted instead. */
export async function handBackMoneyFor(action: Action, order: OrderWithState): Promise<void> {
  const { sql, books } = action;
  if (!mayWrite(books.actor, 'adjustments')) return deleteMoneyFor(action, order.id);
  const payments = await livePaymentsFor(sql, order.id);
  if (!payments[0]) return;
  const amountPaise = payments.reduce((sum, payment) => sum + payment.amountPaise, 0);
  const values = { amountPaise, method: payments[0].method, madeAt: action.now, dayOnly: false, deleted: false };
  const held = await findRow(sql, 'adjustments', order.id);
  if (held) return action.edit('adjustments', held, values);
  const { customerId } = order;
  await action.add('adjustments', order.id, { ...action.booked, ...values, customerId, kind: 'refund', note: '' });
}
