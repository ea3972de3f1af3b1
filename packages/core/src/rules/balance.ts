import type { Instant } from '../periods';
import type { Adjustment, AdjustmentKind, Payment } from '../rows/types';
import type { OrderWithState } from './orders';

const ADJUSTMENT_SIGNS: Record<AdjustmentKind, number> = { opening: 1, writeOff: -1, refund: 1 };

/** What each kind of row adds to its customer's balance. A balance above 0 is owed to the mill. */
export const BALANCE_CHANGE_PAISE = {
  orders: (order: OrderWithState) => (order.deleted || order.status === 'cancelled' ? 0 : order.chargePaise),
  payments: (payment: Payment) => (payment.deleted ? 0 : -payment.amountPaise - payment.roundOffPaise),
  adjustments: (row: Adjustment) => (row.deleted ? 0 : ADJUSTMENT_SIGNS[row.kind] * row.amountPaise),
};

export const sideOfBalance = (paise: number) => (paise > 0 ? 'owed' : paise < 0 ? 'advance' : 'settled');

/** A write-off that a payment took back. It has that payment's id and time, and is never changed by hand. */
export const isWriteBack = (row: Pick<Adjustment, 'kind' | 'amountPaise'>) =>
  row.kind === 'writeOff' && row.amountPaise < 0;

/** A paper-book balance is older than anything in the app, so it stands first whatever is entered or back-dated later. */
export const BEFORE_ALL_ENTRIES: Instant = 0;
