// Changing an order's intake, and all that must follow it.
import { refuse } from '../../problem';
import { formatKilos } from '../../quantities/format';
import type { Order, Values } from '../../rows/types';
import type { OrderWithState } from '../../rules/orders';
import { isWalkIn } from '../../rules/walkIn';
import { expectedFlourGrams, expectedYieldBpsOf } from '../../rules/yield';
import type { Action } from '../action';
import type { Books } from '../books';
import { refundFor } from '../queries/bags';
import { liveDeliveriesOf, livePaymentsFor, requireRow } from '../readRows';
import { act, actOnce } from './act';
import { isFlourFreeToFollow, reweighHandOver } from './assumedFlour';
import { welcomeCustomer } from './customers';
import { dateEntry, keepInOrder } from './dating';
import { markDeleted } from './deleting';
import { checkCharge, UNQUESTIONED, type OrderInput } from './intake';
import { refusingAs } from './refusingAs';
import { dropRoundOffsFor } from './roundOffs';
import { refuseWalkInAdvance, refuseWalkInDebt } from './walkIns';

/** The flour of an order whose wheat is corrected. Flour that was only assumed is worked out again. */
async function flourFor(action: Action, order: OrderWithState, wheatGrams = order.wheatGrams) {
  if (wheatGrams <= 0 || wheatGrams === order.wheatGrams) return {};
  if (await isFlourFreeToFollow(action, order)) {
    const flourGrams = expectedFlourGrams(wheatGrams, expectedYieldBpsOf(order, await action.mill()));
    return { flourProducedGrams: flourGrams, assumedFlourGrams: flourGrams };
  }
  const flourGrams = order.flourProducedGrams ?? 0;
  if (wheatGrams < flourGrams) refuse('wheat_below_flour', 'wheatGrams', { flour: formatKilos(flourGrams) });
  return {};
}

/** The fields that a correction of the intake sets, once they are known to fit the rest of the order. */
async function corrected(action: Action, order: OrderWithState, { day, ...changes }: Partial<OrderInput>) {
  const { wheatGrams, customerId = order.customerId, rateMilliPerKg = order.rateMilliPerKg } = changes;
  const flour = await flourFor(action, order, wheatGrams);
  if (customerId !== order.customerId) await welcomeCustomer(action, customerId);

  const held = { at: order.receivedAt, dayOnly: order.dayOnly };
  const dating = await dateEntry(action, { day, side: 'first', customerId, held });
  if (dating !== held) keepInOrder(day, 'after_grinding', order.groundAt);
  const receivedAt = dating === held ? dating.at : Math.min(dating.at, order.groundAt ?? Infinity);
  const rateFlagged = order.rateFlagged && rateMilliPerKg === order.rateMilliPerKg;
  return { ...changes, ...flour, customerId, rateMilliPerKg, receivedAt, dayOnly: dating.dayOnly, rateFlagged };
}

/** Money that was paid for an order stays with it, or one customer would owe what the other had paid. */
async function moveMoney(action: Action, fromOrderId: string, to: { orderId: string; customerId: string }) {
  for (const payment of await livePaymentsFor(action.sql, fromOrderId)) {
    await refusingAs('payment_not_yours', action.edit('payments', payment, to));
  }
  const refund = await refundFor(action.sql, fromOrderId);
  if (!refund) return;
  const { orderId, customerId } = to;
  if (orderId === fromOrderId)
    return refusingAs('payment_not_yours', action.edit('adjustments', refund, { customerId }));
  await action.add('adjustments', orderId, { ...refund, customerId });
  await action.edit('adjustments', refund, { deleted: true });
}

/** What must follow once the order `id` holds the corrected values of `before`, which may be the same row. */
async function followCorrection(action: Action, before: OrderWithState, id: string): Promise<void> {
  const order = await requireRow(action.sql, 'orders', id);
  checkCharge(order);
  const payer = { orderId: id, customerId: order.customerId };
  const isMoved = order.customerId !== before.customerId;
  if (isMoved || id !== before.id) await moveMoney(action, before.id, payer);
  if (order.flourProducedGrams !== before.flourProducedGrams)
    await reweighHandOver(action, id, order.flourProducedGrams!);
  if (order.chargePaise !== before.chargePaise)
    await dropRoundOffsFor(action, { ...order, chargePaise: before.chargePaise });
  if (!isMoved) return;
  await refuseWalkInAdvance(action, payer);
  await refuseWalkInDebt(action, order);
}

export async function correctOrder(action: Action, id: string, changes: Partial<OrderInput>): Promise<void> {
  const order = await action.rowFor('change', 'orders', id);
  await action.edit('orders', order, await corrected(action, order, changes));
  await followCorrection(action, order, id);
}

export async function moveWalkIn(action: Action, id: string, customerId: string): Promise<void> {
  const order = await action.rowFor('nameWalkIn', 'orders', id);
  if (order.customerId === customerId) return;
  if (!isWalkIn(order.customerId)) refuse('already_named');
  await welcomeCustomer(action, customerId);
  await action.edit('orders', order, { customerId });
  await moveMoney(action, id, { orderId: id, customerId });
}

/** Moves an open walk-in job, and what was paid for it, to a named customer. Any staff may. */
export const nameWalkIn = (books: Books, id: string, customerId: string) =>
  act(books, (action) => moveWalkIn(action, id, customerId));

export const editOrder = (books: Books, id: string, changes: Partial<OrderInput>) =>
  act(books, (action) => correctOrder(action, id, changes));

/** A closed order cannot be corrected. This deletes it and makes a corrected copy, with its dates, work and payments. */
export function enterOrderAgain(books: Books, id: string, closedId: string, changes: Partial<OrderInput>) {
  return actOnce(books, 'orders', id, async (action) => {
    action.allow('redate', 'day');
    const closed = await action.rowFor('delete', 'orders', closedId);
    const values: Values<Order> = { ...closed, ...(await corrected(action, closed, changes)), ...UNQUESTIONED };
    await action.add('orders', id, values);
    for (const delivery of await liveDeliveriesOf(action.sql, closedId)) {
      await action.add('deliveries', books.newId(), { ...delivery, orderId: id });
    }
    await followCorrection(action, closed, id);
    await markDeleted(action, closed);
  });
}
