import type { Day } from '../../periods';
import { refuse } from '../../problem';
import type { Payment } from '../../rows/types';
import { settledPaiseOf } from '../../rules/tender';
import type { Action } from '../action';
import type { Books } from '../books';
import { isSameCustomer } from '../merges';
import { selectDues } from '../queries/bags';
import { requireRow } from '../readRows';
import { act, actOnce } from './act';
import { dateEntry } from './dating';
import { checkRoundOff } from './roundOffs';
import { refuseWalkInAdvance } from './walkIns';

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

/** For a payment whose payer and round-off are already checked. */
export async function writePayment(action: Action, id: string, { day, roundOffPaise = 0, ...input }: PaymentInput) {
  const { at, dayOnly } = await dateEntry(action, { day, side: 'last', customerId: input.customerId });
  await action.add('payments', id, { ...input, ...action.booked, roundOffPaise, paidAt: at, dayOnly });
  await refuseWalkInAdvance(action, input);
}

export async function takePayment(action: Action, id: string, input: PaymentInput) {
  const { amountPaise, roundOffPaise } = input;
  await checkPayer(action, input);
  if (roundOffPaise) await checkRoundOff(action, { amountPaise, roundOffPaise }, await selectDues(action.sql, input));
  await writePayment(action, id, input);
}

export const addPayment = (books: Books, id: string, input: PaymentInput) =>
  actOnce(books, 'payments', id, (action) => takePayment(action, id, input));

/** A round-off was agreed for one amount from one customer. A change of either drops it, unless a new one is given. */
export function editPayment(books: Books, id: string, { day, ...changes }: Partial<PaymentInput>) {
  return act(books, async (action) => {
    const payment = await action.rowFor('change', 'payments', id);
    const asked = { ...payment, ...changes };
    if (changes.customerId || changes.orderId) await checkPayer(action, asked);
    const isSamePayer = await isSameCustomer(action.sql, asked.customerId, payment.customerId);
    const isSameMoney = isSamePayer && asked.amountPaise === payment.amountPaise;
    const roundOffPaise = changes.roundOffPaise ?? (isSameMoney ? payment.roundOffPaise : 0);
    const edited = { ...asked, roundOffPaise };
    if (!isSameMoney || roundOffPaise !== payment.roundOffPaise)
      await checkRoundOff(action, edited, await selectDues(action.sql, edited, payment));

    const held = { at: payment.paidAt, dayOnly: payment.dayOnly };
    const { at, dayOnly } = await dateEntry(action, { day, side: 'last', customerId: edited.customerId, held });
    await action.edit('payments', payment, { ...changes, roundOffPaise, paidAt: at, dayOnly });
    const isMoved = !isSamePayer || edited.orderId !== payment.orderId;
    if (isMoved || settledPaiseOf(edited) > settledPaiseOf(payment)) await refuseWalkInAdvance(action, edited);
  });
}
