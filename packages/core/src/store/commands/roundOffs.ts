import { refuse } from '../../problem';
import { formatMoney } from '../../quantities/format';
import { baseStampOf } from '../../rows/stamps';
import type { Payment } from '../../rows/types';
import type { OrderWithState } from '../../rules/orders';
import { isRoundOffUnfounded, mayRoundOff, settledPaiseOfAll, type AmountsDue, type Tender } from '../../rules/tender';
import { isWalkIn } from '../../rules/walkIn';
import type { Action } from '../action';
import { survivorOf } from '../merges';
import { balancePaiseOf } from '../queries/customers';
import { livePaymentsFor, selectRows } from '../readRows';
import { refusingAs } from './refusingAs';

export async function checkRoundOff(action: Action, tender: Tender, dues: AmountsDue): Promise<void> {
  if (!tender.roundOffPaise) return;
  const limitPaise = (await action.mill()).roundOffLimitPaise;
  if (!mayRoundOff(action.books.actor, tender.roundOffPaise, limitPaise))
    refuse('round_off_above_limit', 'amountPaise');
  if (isRoundOffUnfounded(tender, dues))
    refuse('round_off_not_due', 'amountPaise', { owed: formatMoney(Math.max(0, dues.all)) });
}

/** The first payment since the order was entered that was rounded to a whole balance, and not to some other job alone. */
const roundedSince = ({ sql }: Action, order: OrderWithState) =>
  selectRows(
    sql,
    'payments',
    `WHERE payments.customerId = ${survivorOf('?1')} AND deleted = 0 AND paidAt >= ?2 AND roundOffPaise != 0
       AND amountPaise + roundOffPaise > ifnull((SELECT chargePaise FROM orders WHERE orders.id = orderId), 0)
     ORDER BY paidAt LIMIT 1`,
    [order.customerId, baseStampOf(order)],
  );

/**
 * Once a charge has changed or gone, the change that was rounded off it would be an advance or a debt from nowhere.
 * `order` has the charge as it was.
 */
export async function dropRoundOffsFor(action: Action, order: OrderWithState): Promise<void> {
  // Its charge went when it was cancelled, so a round-off that stands now is some other job's.
  if (order.status === 'cancelled') return;
  const drop = async (payments: Payment[]) => {
    for (const payment of payments) {
      await refusingAs('round_off_not_yours', action.edit('payments', payment, { roundOffPaise: 0 }));
    }
  };
  const own = await livePaymentsFor(action.sql, order.id);
  await drop(own);
  if (isWalkIn(order.customerId) || settledPaiseOfAll(own) >= order.chargePaise) return;
  if ((await balancePaiseOf(action.sql, order.customerId)) < 0) await drop(await roundedSince(action, order));
}
