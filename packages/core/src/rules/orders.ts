import type { Instant } from '../periods';
import type { Delivery, Order, OrderStatus } from '../rows/types';
import { chargePaiseOf } from './charge';

/** What follows from an order's fields and its deliveries. It is never merged, only worked out. */
export interface OrderState {
  chargePaise: number;
  flourDeliveredGrams: number;
  status: OrderStatus;
  /** When it was delivered in full or cancelled. */
  finishedAt: Instant | null;
}

export type OrderWithState = Order & OrderState;

export function withState(order: Order, deliveries: readonly Delivery[]): OrderWithState {
  const live = deliveries.filter((delivery) => !delivery.deleted);
  const flourDeliveredGrams = live.reduce((sum, delivery) => sum + delivery.flourGrams, 0);
  const withStatus = (status: OrderStatus, finishedAt: Instant | null = null): OrderWithState =>
    Object.assign({}, order, { chargePaise: chargePaiseOf(order), flourDeliveredGrams, status, finishedAt });

  // A cancellation yields to work done meanwhile on another phone, which must still be billed.
  if (!live.length && order.flourProducedGrams === null) {
    return order.cancelledAt === null ? withStatus('received') : withStatus('cancelled', order.cancelledAt);
  }
  const isComplete =
    live.some((delivery) => delivery.completes) ||
    (live.length > 0 && flourDeliveredGrams >= (order.flourProducedGrams ?? 0));
  return isComplete
    ? withStatus('delivered', Math.max(...live.map((delivery) => delivery.deliveredAt)))
    : withStatus('ground');
}

export const isSameState = (a: OrderState, b: OrderState) =>
  a.status === b.status && a.flourDeliveredGrams === b.flourDeliveredGrams && a.finishedAt === b.finishedAt;

/** Flour that is ground and still at the mill. */
export const flourHeldGrams = (order: Pick<OrderWithState, 'status' | 'flourProducedGrams' | 'flourDeliveredGrams'>) =>
  order.status === 'ground' ? (order.flourProducedGrams ?? 0) - order.flourDeliveredGrams : 0;

/** Two valid offline edits can merge into weights that no command would take. */
export function weightConflictOf(order: OrderWithState): 'flourAboveWheat' | 'deliveredAboveFlour' | undefined {
  const flourGrams = order.flourProducedGrams ?? 0;
  if (flourGrams > order.wheatGrams) return 'flourAboveWheat';
  if (order.flourDeliveredGrams > flourGrams) return 'deliveredAboveFlour';
}
