import type { Day } from '../../periods';
import { refuse } from '../../problem';
import { formatKg, formatMoney } from '../../quantities/format';
import { MONEY } from '../../quantities/limits';
import type { Order } from '../../rows/types';
import { chargePaiseOf } from '../../rules/charge';
import { isOpenToEdits, isOwner, orderActions } from '../../rules/permissions';
import type { Books } from '../books';
import { readMill, requireRow } from '../readRows';
import { act, actOnce, type Action } from './action';

export interface OrderInput extends Pick<Order, 'customerId' | 'wheatGrams' | 'extraPaise' | 'note'> {
  /** The mill's default rate, unless given. */
  rateMilliPerKg?: number;
  /** Today, unless given. */
  day?: Day;
}

async function checkWritten(action: Action, id: string) {
  const order = await requireRow(action.sql, 'orders', id);
  await requireRow(action.sql, 'customers', order.customerId, 'customerId');
  if (chargePaiseOf(order) > MONEY.max) refuse('charge_too_large', 'wheatGrams', { max: formatMoney(MONEY.max) });
}

export function addOrder(books: Books, id: string, { day, ...input }: OrderInput) {
  return actOnce(books, 'orders', id, async (action) => {
    const { defaultRateMilliPerKg } = await readMill(action.sql);
    const rateMilliPerKg = input.rateMilliPerKg ?? defaultRateMilliPerKg;
    if (rateMilliPerKg !== defaultRateMilliPerKg && !isOwner(action.actor)) refuse('owner_only', 'rateMilliPerKg');
    await action.add('orders', id, {
      ...input,
      ...action.booked,
      rateMilliPerKg,
      receivedAt: action.timeOn(day),
      flourProducedGrams: null,
      groundAt: null,
      cancelledAt: null,
      rateFlagged: false,
    });
    await checkWritten(action, id);
  });
}

async function openOrder(action: Action, id: string) {
  const order = await action.live('orders', id);
  return isOpenToEdits(action.actor, order, action.now) ? order : refuse('order_finished');
}

export function editOrder(books: Books, id: string, { day, ...changes }: Partial<OrderInput>) {
  return act(books, async (action) => {
    const order = await openOrder(action, id);
    const flourGrams = order.flourProducedGrams;
    if (changes.wheatGrams !== undefined && flourGrams !== null && changes.wheatGrams < flourGrams) {
      refuse('wheat_below_flour', 'wheatGrams', { flour: formatKg(flourGrams) });
    }
    const isRepriced = changes.rateMilliPerKg !== undefined && changes.rateMilliPerKg !== order.rateMilliPerKg;
    await action.edit('orders', order, {
      ...changes,
      receivedAt: action.timeOn(day, order.receivedAt),
      rateFlagged: order.rateFlagged && !isRepriced,
    });
    await checkWritten(action, id);
  });
}

/** The Owner has seen an unusual rate and lets it stand. */
export const acceptOrderRate = (books: Books, id: string) =>
  act(books, async (action) => action.edit('orders', await action.live('orders', id), { rateFlagged: false }));

/** Marks an order ground, or corrects its flour. A correction keeps the time of the grinding. */
export function grindOrder(books: Books, id: string, flourProducedGrams: number) {
  return act(books, async (action) => {
    const order = await openOrder(action, id);
    if (order.status === 'cancelled') refuse('order_finished');
    if (flourProducedGrams > order.wheatGrams) {
      refuse('flour_above_wheat', 'flourProducedGrams', { wheat: formatKg(order.wheatGrams) });
    }
    if (flourProducedGrams > 0 && flourProducedGrams < order.flourDeliveredGrams) {
      refuse('flour_below_delivered', 'flourProducedGrams', { delivered: formatKg(order.flourDeliveredGrams) });
    }
    await action.edit('orders', order, { flourProducedGrams, groundAt: order.groundAt ?? action.now });
  });
}

export function cancelOrder(books: Books, id: string) {
  return act(books, async (action) => {
    const order = await action.live('orders', id);
    if (order.status === 'cancelled') return;
    if (!orderActions(action.actor, order, action.now).cancel) {
      refuse(order.status === 'delivered' || order.flourDeliveredGrams ? 'order_has_deliveries' : 'owner_only');
    }
    await action.edit('orders', order, { cancelledAt: action.now, flourProducedGrams: null, groundAt: null });
  });
}
