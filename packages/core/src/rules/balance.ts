import type { Adjustment, AdjustmentKind, Payment } from '../rows/types';
import type { OrderWithState } from './orders';

const ADJUSTMENT_SIGNS: Record<AdjustmentKind, number> = { opening: 1, writeOff: -1, refund: 1 };

/** What each kind of row adds to its customer's balance. A balance above 0 is owed to the mill. */
export const BALANCE_CHANGE_PAISE = {
  orders: (order: OrderWithState) => (order.deleted || order.status === 'cancelled' ? 0 : order.chargePaise),
  payments: (payment: Payment) => (payment.deleted ? 0 : -payment.amountPaise),
  adjustments: (row: Adjustment) => (row.deleted ? 0 : ADJUSTMENT_SIGNS[row.kind] * row.amountPaise),
};
