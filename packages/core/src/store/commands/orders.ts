import type { Day } from '../../periods';
import { refuse, RuleError } from '../../problem';
import { formatKilos, formatMoney } from '../../quantities/format';
import { MONEY } from '../../quantities/limits';
import type { Order, Values } from '../../rows/types';
import { chargePaiseOf } from '../../rules/charge';
import type { OrderWithState } from '../../rules/orders';
import type { Action } from '../action';
import type { Books } from '../books';
import { liveDeliveriesOf, livePaymentsFor, readMill, requireRow } from '../readRows';
import { act, actOnce } from './act';
import { welcomeCustomer } from './customers';
import { dateEntry, keepInOrder } from './dating';
import { deleteOrder } from './removal';

export interface OrderInput extends Pick<Order, 'customerId' | 'wheatGrams' | 'extraPaise' | 'note'> {
  /** The mill's default rate, unless given. */
  rateMilliPerKg?: number;
  /** Today, unless given. */
  day?: Day;
}

const NOT_GROUND = {
  flourProducedGrams: null,
  groundAt: null,
  groundDayOnly: false,
  expectedYieldBps: null,
  assumedFlourGrams: null,
};

/** An order that nobody has removed or questioned. */
const STANDING = { cancelledAt: null, cancelsGrinding: false, workSeen: null, rateFlagged: false };

/** Asked after the write, so that a weight or a rate that is wrong by itself is named first. */
async function checkCharge(action: Action, id: string) {
  const chargePaise = chargePaiseOf(await requireRow(action.sql, 'orders', id));
  if (chargePaise > MONEY.max) refuse('charge_too_large', 'wheatGrams', { max: formatMoney(MONEY.max) });
}

export function addOrder(books: Books, id: string, { day, ...input }: OrderInput) {
  return actOnce(books, 'orders', id, async (action) => {
    const { defaultRateMilliPerKg } = await readMill(action.sql);
    const rateMilliPerKg = input.rateMilliPerKg ?? defaultRateMilliPerKg;
    if (rateMilliPerKg !== defaultRateMilliPerKg) action.allow('reprice', 'rateMilliPerKg');
    await welcomeCustomer(action, input.customerId);
    const { at, dayOnly } = await dateEntry(action, { day, side: 'first', customerId: input.customerId });
    const values = { ...input, ...action.booked, ...NOT_GROUND, ...STANDING, rateMilliPerKg, receivedAt: at, dayOnly };
    await action.add('orders', id, values);
    await checkCharge(action, id);
  });
}

/** The fields that a correction of the intake sets, once they are known to fit the rest of the order. */
async function corrected(action: Action, order: OrderWithState, { day, ...changes }: Partial<OrderInput>) {
  const { wheatGrams, customerId = order.customerId, rateMilliPerKg = order.rateMilliPerKg } = changes;
  const flourGrams = order.flourProducedGrams ?? 0;
  if (wheatGrams && wheatGrams < flourGrams)
    refuse('wheat_below_flour', 'wheatGrams', { flour: formatKilos(flourGrams) });
  if (customerId !== order.customerId) await welcomeCustomer(action, customerId);

  const held = { at: order.receivedAt, dayOnly: order.dayOnly };
  const dating = await dateEntry(action, { day, side: 'first', customerId, held });
  if (dating !== held) keepInOrder(day, 'after_grinding', order.groundAt);
  const receivedAt = dating === held ? dating.at : Math.min(dating.at, order.groundAt ?? Infinity);
  const rateFlagged = order.rateFlagged && rateMilliPerKg === order.rateMilliPerKg;
  return { ...changes, customerId, rateMilliPerKg, receivedAt, dayOnly: dating.dayOnly, rateFlagged };
}

/** Money that was paid for an order stays with it, or one customer would owe what the other had paid. */
async function movePayments(action: Action, fromOrderId: string, to: { orderId: string; customerId: string }) {
  for (const payment of await livePaymentsFor(action.sql, fromOrderId)) {
    await action.edit('payments', payment, to).catch((error: unknown) => {
      throw error instanceof RuleError ? new RuleError({ code: 'payment_not_yours' }) : error;
    });
  }
}

export async function correctOrder(action: Action, id: string, changes: Partial<OrderInput>): Promise<void> {
  const order = await action.rowFor('change', 'orders', id);
  const values = await corrected(action, order, changes);
  await action.edit('orders', order, values);
  await checkCharge(action, id);
  const { customerId } = values;
  if (customerId !== order.customerId) await movePayments(action, id, { orderId: id, customerId });
}

export const editOrder = (books: Books, id: string, changes: Partial<OrderInput>) =>
  act(books, (action) => correctOrder(action, id, changes));

/** A closed order cannot be corrected. This deletes it and makes a corrected copy, with its dates, work and payments. */
export function enterOrderAgain(books: Books, id: string, closedId: string, changes: Partial<OrderInput>) {
  return actOnce(books, 'orders', id, async (action) => {
    action.allow('redate', 'day');
    const closed = await action.rowFor('delete', 'orders', closedId);
    const values: Values<Order> = { ...closed, ...(await corrected(action, closed, changes)), ...STANDING };
    await action.add('orders', id, values);
    await checkCharge(action, id);
    for (const delivery of await liveDeliveriesOf(action.sql, closedId)) {
      await action.add('deliveries', books.newId(), { ...delivery, orderId: id });
    }
    await movePayments(action, closedId, { orderId: id, customerId: values.customerId });
    await deleteOrder(action, closed);
  });
}
