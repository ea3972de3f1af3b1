import { refuse } from '../../problem';
import { formatKg } from '../../quantities/format';
import type { Day } from '../../periods';
import type { Delivery, Payment } from '../../rows/types';
import { flourHeldGrams } from '../../rules/orders';
import type { Books } from '../books';
import { act, actOnce } from './action';
import { takePayment } from './payments';

export interface DeliveryInput extends Pick<Delivery, 'flourGrams' | 'completes'> {
  day?: Day;
}

function checkDelivery({ flourGrams, completes }: DeliveryInput, availableGrams: number) {
  if (flourGrams === 0 && !completes) refuse('nothing_handed_over', 'flourGrams');
  if (flourGrams > availableGrams) refuse('more_than_held', 'flourGrams', { held: formatKg(availableGrams) });
}

export function deliverOrder(
  books: Books,
  id: string,
  {
    orderId,
    payment,
    day,
    ...input
  }: DeliveryInput & { orderId: string; payment?: Pick<Payment, 'amountPaise' | 'method'> },
) {
  return actOnce(books, 'deliveries', id, async (action) => {
    const order = await action.live('orders', orderId);
    if (order.status !== 'ground') refuse(order.status === 'received' ? 'order_not_ground' : 'order_finished');
    checkDelivery(input, flourHeldGrams(order));
    await action.add('deliveries', id, { ...input, ...action.booked, orderId, deliveredAt: action.timeOn(day) });
    if (payment)
      await takePayment(action, books.newId(), { ...payment, customerId: order.customerId, orderId, note: '', day });
  });
}

export function editDelivery(books: Books, id: string, { day, ...changes }: Partial<DeliveryInput>) {
  return act(books, async (action) => {
    const delivery = await action.live('deliveries', id);
    const order = await action.live('orders', delivery.orderId);
    const roomGrams = Math.max(0, (order.flourProducedGrams ?? 0) - order.flourDeliveredGrams);
    checkDelivery({ ...delivery, ...changes }, delivery.flourGrams + roomGrams);
    await action.edit('deliveries', delivery, { ...changes, deliveredAt: action.timeOn(day, delivery.deliveredAt) });
  });
}
