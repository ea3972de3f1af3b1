import type { Day } from '../../periods';
import { refuse } from '../../problem';
import type { Payment } from '../../rows/types';
import type { Books } from '../books';
import { requireRow } from '../readRows';
import { act, actOnce, type Action } from './action';

export interface PaymentInput extends Pick<Payment, 'customerId' | 'orderId' | 'amountPaise' | 'method' | 'note'> {
  day?: Day;
}

async function checkPayer({ sql }: Action, { customerId, orderId }: Pick<Payment, 'customerId' | 'orderId'>) {
  await requireRow(sql, 'customers', customerId, 'customerId');
  if (orderId && (await requireRow(sql, 'orders', orderId, 'orderId')).customerId !== customerId) {
    refuse('order_of_another_customer', 'orderId');
  }
}

export async function takePayment(action: Action, id: string, { day, ...input }: PaymentInput) {
  await checkPayer(action, input);
  await action.add('payments', id, { ...input, ...action.booked, paidAt: action.timeOn(day) });
}

export const addPayment = (books: Books, id: string, input: PaymentInput) =>
  actOnce(books, 'payments', id, (action) => takePayment(action, id, input));

export function editPayment(books: Books, id: string, { day, ...changes }: Partial<PaymentInput>) {
  return act(books, async (action) => {
    const payment = await action.live('payments', id);
    if (changes.customerId || changes.orderId) await checkPayer(action, { ...payment, ...changes });
    await action.edit('payments', payment, { ...changes, paidAt: action.timeOn(day, payment.paidAt) });
  });
}
