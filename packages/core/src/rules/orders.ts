import type { Instant } from '../periods';
import type { Delivery, Order, OrderStatus } from '../rows/types';
import { chargePaiseOf } from './charge';

/** Far above real use. An order is always read with all of its deliveries, so they must stay few. */
export const MAX_DELIVERIES_AN_ORDER = 1000;

/** What follows from an order's fields and its deliveries. It is never merged, only worked out. */
export interface OrderState {
  chargePaise: number;
  flourDeliveredGrams: number;
  status: OrderStatus;
  /** When it was delivered in full or cancelled. */
  finishedAt: Instant | null;
}

export type OrderWithState = Order & OrderState;

function progressOf(order: Order, live: Delivery[], deliveredGrams: number): Pick<OrderState, 'status' | 'finishedAt'> {
  const isGround = order.flourProducedGrams !== null;
  if (!live.length) {
    // A cancellation yields to work done meanwhile on another phone, which must still be billed.
    const isCancelled = order.cancelledAt !== null && (!isGround || order.cancelsGrinding);
    if (isCancelled) return { status: 'cancelled', finishedAt: order.cancelledAt };
    return { status: isGround ? 'ground' : 'received', finishedAt: null };
  }
  const isAllOut = deliveredGrams >= (order.flourProducedGrams ?? 0);
  if (!isAllOut && !live.some(({ completes }) => completes)) return { status: 'ground', finishedAt: null };
  return { status: 'delivered', finishedAt: live.reduce((last, { deliveredAt }) => Math.max(last, deliveredAt), 0) };
}

export function withState(order: Order, deliveries: readonly Delivery[]): OrderWithState {
  const live = deliveries.filter((delivery) => !delivery.deleted);
  const flourDeliveredGrams = live.reduce((sum, delivery) => sum + delivery.flourGrams, 0);
  const { status, finishedAt } = progressOf(order, live, flourDeliveredGrams);
  return Object.assign({}, order, { chargePaise: chargePaiseOf(order), flourDeliveredGrams, status, finishedAt });
}

export const isSameState = (a: OrderState, b: OrderState) =>
  a.status === b.status && a.flourDeliveredGrams === b.flourDeliveredGrams && a.finishedAt === b.finishedAt;

/** Flour that is ground and still at the mill. */
export const flourHeldGrams = (order: Pick<OrderWithState, 'status' | 'flourProducedGrams' | 'flourDeliveredGrams'>) =>
  order.status === 'ground' ? (order.flourProducedGrams ?? 0) - order.flourDeliveredGrams : 0;

/** The grinding and each delivery. Deleted ones count too, so that the number never falls. */
export const workDoneOn = (order: Order, deliveries: readonly Delivery[]) =>
  Number(order.groundAt !== null) + deliveries.length;

/** Whether the order was deleted by someone who had not seen all of the work on it. */
export function isDeletionOutranked(order: Order, deliveries: readonly Delivery[]): boolean {
  if (!order.deleted || order.workSeen === null) return false;
  return workDoneOn(order, deliveries) > order.workSeen;
}

/** Two phones can each make a valid change, and the two together an order that no command would take. */
const CONFLICTS = {
  deletionOutranked: (order) => order.workSeen !== null,
  cancellationOutranked: (order) => order.cancelledAt !== null && order.status !== 'cancelled',
  offRate: (order) => order.rateFlagged && order.status !== 'cancelled',
  flourAboveWheat: (order) => (order.flourProducedGrams ?? 0) > order.wheatGrams && order.status !== 'cancelled',
  deliveredAboveFlour: (order) => order.flourDeliveredGrams > (order.flourProducedGrams ?? 0),
} satisfies Record<string, (order: OrderWithState) => boolean>;

export type OrderConflict = keyof typeof CONFLICTS;

const CONFLICT_NAMES = Object.keys(CONFLICTS) as OrderConflict[];

export const conflictsOf = (order: OrderWithState): OrderConflict[] =>
  order.deleted ? [] : CONFLICT_NAMES.filter((name) => CONFLICTS[name](order));
