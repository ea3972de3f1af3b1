import { dayOf, type Day } from '../../periods';
import { refuse } from '../../problem';
import { formatKilos } from '../../quantities/format';
import type { Delivery } from '../../rows/types';
import { flourHeldGrams, MAX_DELIVERIES_AN_ORDER, type OrderWithState } from '../../rules/orders';
import type { Action } from '../action';
import type { Books } from '../books';
import { deliveriesOf, requireRow } from '../readRows';
import { act, actOnce } from './act';
import { dateEntry, keepInOrder, type Dating } from './dating';
import { moveWalkIn } from './orders';
import { takePayment, type PaymentInput } from './payments';
import { refuseWalkInDebt } from './walkIns';

interface DeliveryInput extends Pick<Delivery, 'flourGrams' | 'completes'> {
  day?: Day;
}

function checkWeight({ flourGrams, completes }: DeliveryInput, availableGrams: number) {
  if (flourGrams === 0 && !completes) refuse('nothing_handed_over', 'flourGrams');
  if (flourGrams > availableGrams) refuse('more_than_held', 'flourGrams', { held: formatKilos(availableGrams) });
}

const roomGramsOf = (order: OrderWithState) => Math.max(0, (order.flourProducedGrams ?? 0) - order.flourDeliveredGrams);

async function orderOf(action: Action, { orderId }: Delivery): Promise<OrderWithState> {
  const order = await requireRow(action.sql, 'orders', orderId);
  return order.deleted ? refuse('order_deleted') : order;
}

function keepAfterGrinding(day: Day | undefined, order: OrderWithState): void {
  keepInOrder(day, 'before_intake', order.receivedAt);
  keepInOrder(day, 'before_grinding', order.groundAt);
}

async function dateDelivery(action: Action, order: OrderWithState, day: Day | undefined, held?: Dating) {
  const dating = await dateEntry(action, { day, side: 'last', customerId: order.customerId, held });
  if (dating.dayOnly && dating !== held) keepAfterGrinding(day, order);
  return { deliveredAt: dating.at, dayOnly: dating.dayOnly };
}

/** Refuses to bring a deleted delivery back to an order that has no place for it any more. */
export async function checkRoomFor(action: Action, delivery: Delivery): Promise<void> {
  const order = await orderOf(action, delivery);
  if (order.status === 'cancelled') refuse('order_finished');
  checkWeight(delivery, roomGramsOf(order));
  keepAfterGrinding(dayOf(delivery.deliveredAt), order);
}

export async function handOver(action: Action, id: string, order: OrderWithState, { day, ...input }: DeliveryInput) {
  checkWeight(input, flourHeldGrams(order));
  if ((await deliveriesOf(action.sql, order.id)).length >= MAX_DELIVERIES_AN_ORDER) refuse('too_many_deliveries');
  const dating = await dateDelivery(action, order, day);
  await action.add('deliveries', id, { ...input, ...action.booked, ...dating, orderId: order.id });
}

interface NewDelivery extends DeliveryInput {
  orderId: string;
  payment?: Pick<PaymentInput, 'amountPaise' | 'roundOffPaise' | 'method'>;
  /** Whom a walk-in job that is not paid in full belongs to. */
  namedCustomerId?: string;
}

export function deliverOrder(books: Books, id: string, { orderId, payment, namedCustomerId, ...input }: NewDelivery) {
  return actOnce(books, 'deliveries', id, async (action) => {
    if (namedCustomerId) await moveWalkIn(action, orderId, namedCustomerId);
    const order = await action.rowFor('deliver', 'orders', orderId);
    await handOver(action, id, order, input);
    const { customerId } = order;
    const { day } = input;
    if (payment) await takePayment(action, books.newId(), { ...payment, customerId, orderId, note: '', day });
    await refuseWalkInDebt(action, order);
  });
}

export function editDelivery(books: Books, id: string, { day, ...changes }: Partial<DeliveryInput>) {
  return act(books, async (action) => {
    const delivery = await action.rowFor('change', 'deliveries', id);
    const order = await orderOf(action, delivery);
    checkWeight({ ...delivery, ...changes }, delivery.flourGrams + roomGramsOf(order));
    const dating = await dateDelivery(action, order, day, { at: delivery.deliveredAt, dayOnly: delivery.dayOnly });
    await action.edit('deliveries', delivery, { ...changes, ...dating });
  });
}
