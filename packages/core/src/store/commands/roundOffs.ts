import { refuse } from '../../problem';
import { formatMoney } from '../../quantities/format';
import { baseStampOf } from '../../rows/stamps';
import type { Order } from '../../rows/types';
import { mayRoundOff } from '../../rules/roundOffLimit';
import { isRoundOffUnfounded, type AmountsDue, type Tender } from '../../rules/tender';
import type { Action } from '../action';
import { survivorOf } from '../merges';
import { balancePaiseOf } from '../queries/customers';
import { livePaymentsFor, readMill, selectRows } from '../readRows';
import { refusingAs } from './refusingAs';

export async function checkRoundOff({ sql, books }: Action, tender: Tender, dues: AmountsDue): Promise<void> {
  if (!tender.roundOffPaise) return;
  const limitPaise = (await readMill(sql)).roundOffLimitPaise;
  if (!mayRoundOff(books.actor, tender.roundOffPaise, limitPaise)) refuse('round_off_above_limit', 'amountPaise');
  if (isRoundOffUnfounded(tender, dues))
    refuse('round_off_not_due', 'amountPaise', { owed: formatMoney(Math.max(0, dues.all)) });
}

/** Payments that named no order, but came after this one was entered, and so were rounded to a balance with it in. */
const roundedSince = ({ sql }: Action, order: Order) =>
  selectRows(
    sql,
    'payments',
    `WHERE payments.customerId = ${survivorOf('?1')} AND deleted = 0 AND paidAt >= ?2 AND orderId IS NULL AND roundOffPaise != 0`,
    [order.customerId, baseStampOf(order)],
  );

/** Once a charge has changed or gone, the change that was rounded off it would be an advance or a debt from nowhere. */
export async function dropRoundOffsFor(action: Action, order: Order): Promise<void> {
  const payments = await livePaymentsFor(action.sql, order.id);
  const isInAdvance = (await balancePaiseOf(action.sql, order.customerId)) < 0;
  if (isInAdvance && !payments.length) payments.push(...(await roundedSince(action, order)).slice(0, 1));
  for (const payment of payments) {
    await refusingAs('round_off_not_yours', action.edit('payments', payment, { roundOffPaise: 0 }));
  }
}
