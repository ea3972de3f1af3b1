// A stranger has no account to carry a debt or an advance, so each walk-in job must come out even by itself.
import { refuse } from '../../problem';
import { formatMoney } from '../../quantities/format';
import type { Order } from '../../rows/types';
import type { OrderWithState } from '../../rules/orders';
import { mayWrite } from '../../rules/permissions';
import { isWalkIn } from '../../rules/walkIn';
import type { Action } from '../action';
import type { Books } from '../books';
import { refundFor, unpaidPaiseOf, type Payer } from '../queries/bags';
import { findRow, livePaymentsFor, requireRow } from '../readRows';
import { act } from './act';
import { refusingAs } from './refusingAs';
import { dropRoundOffsFor } from './roundOffs';

/** Asked after a payment is written. */
export async function refuseWalkInAdvance({ sql }: Action, { customerId, orderId }: Payer): Promise<void> {
  if (!isWalkIn(customerId)) return;
  if (!orderId) refuse('walk_in_needs_order');
  const overPaise = -(await unpaidPaiseOf(sql, await requireRow(sql, 'orders', orderId)));
  if (overPaise > 0) refuse('walk_in_overpaid', 'amountPaise', { over: formatMoney(overPaise) });
}

/** Asked after a hand-over and its payment are written. */
export async function refuseWalkInDebt({ sql }: Action, { id, customerId }: Order): Promise<void> {
  if (!isWalkIn(customerId)) return;
  const order = await requireRow(sql, 'orders', id);
  if (!order.flourDeliveredGrams) return;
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

/** Records that what was paid beyond a job's charge went back as it came. Resolves to that amount. */
async function refundExcess(action: Action, orderId: string): Promise<number> {
  const { sql } = action;
  const order = await requireRow(sql, 'orders', orderId);
  const payment = (await livePaymentsFor(sql, orderId)).pop();
  if (!payment || (await unpaidPaiseOf(sql, order)) >= 0) return 0;
  // Change that was let go was never paid, so it cannot be handed back.
  await action.edit('payments', payment, { roundOffPaise: 0 });
  const excessPaise = -(await unpaidPaiseOf(sql, order));
  if (excessPaise <= 0) return 0;

  const held = await findRow(sql, 'adjustments', orderId);
  const values = { amountPaise: excessPaise, method: payment.method, madeAt: action.now, dayOnly: false };
  const { customerId } = order;
  if (!held)
    await action.add('adjustments', orderId, { ...action.booked, ...values, customerId, kind: 'refund', note: '' });
  else if (held.deleted) await action.edit('adjustments', held, { ...values, deleted: false });
  else await action.edit('adjustments', held, { amountPaise: held.amountPaise + excessPaise });
  return excessPaise;
}

/** For a job that has just been cancelled. `open` is the job as it was. */
export async function handBackMoneyFor(action: Action, open: OrderWithState): Promise<void> {
  // Staff cannot record a refund, so a payment that they took today is deleted instead.
  if (!mayWrite(action.books.actor, 'adjustments')) return deleteMoneyFor(action, open.id);
  await dropRoundOffsFor(action, open);
  await refundExcess(action, open.id);
}

/** For a job that a later change, or a second phone, has left overpaid. */
export const refundWalkIn = (books: Books, orderId: string) => act(books, (action) => refundExcess(action, orderId));
