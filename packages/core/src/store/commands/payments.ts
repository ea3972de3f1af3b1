import type { Day } from '../../periods';
import { refuse } from '../../problem';
import type { Payment } from '../../rows/types';
import type { Action } from '../action';
import type { Books } from '../books';
import { isSameCustomer } from '../merges';
import { requireRow } from '../readRows';
import { act, actOnce } from './act';
import { dateEntry } from './dating';

export interface PaymentInput extends Pick<Payment, 'customerId' | 'orderId' | 'amountPaise' | 'method' | 'note'> {
  roundOffPaise?: number;
  day?: Day;
}

async function checkPayer({ sql }: Action, { customerId, orderId }: Pick<Payment, 'customerId' | 'orderId'>) {
  await requireRow(sql, 'customers', customerId, 'customerId');
  if (!orderId) return;
  const order = await requireRow(sql, 'orders', orderId, 'orderId');
  if (!(await isSameCustomer(sql, order.customerId, customerId))) refuse('order_of_another_customer', 'orderId');
}

export async function takePayment(action: Action, id: string, { day, roundOffPaise = 0, ...input }: PaymentInput) {
  await checkPayer(action, input);
  const { at, dayOnly } = await dateEntry(action, { day, side: 'last', customerId: input.customerId });
  await action.add('payments', id, { ...input, ...action.booked, roundOffPaise, paidAt: at, dayOnly });
}

export const addPayment = (books: Books, id: string, input: PaymentInput) =>
  actOnce(books, 'payments', id, (action) => takePayment(action, id, input));

export function editPayment(books: Books, id: string, { day, ...changes }: Partial<PaymentInput>) {
  return act(books, async (action) => {
    const payment = await action.rowFor('change', 'payments', id);
    const edited = { ...payment, ...changes };
    if (changes.customerId || changes.orderId) await checkPayer(action, edited);
    const held = { at: payment.paidAt, dayOnly: payment.dayOnly };
    const { at, dayOnly } = await dateEntry(action, { day, side: 'last', customerId: edited.customerId, held });
    await action.edit('payments', payment, { ...changes, paidAt: at, dayOnly });
  });
}
