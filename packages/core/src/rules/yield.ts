import { scaleHalfUp, WHOLE_BPS } from '../quantities/decimal';
import { valueAt } from '../rows/history';
import type { Mill, Order } from '../rows/types';

const TOLERANCE_BPS = 500;

const FLOUR_STEP_GRAMS = 50;

/** To the nearest 50 g, unless that would be nothing at all or more than the wheat. */
export function expectedFlourGrams(wheatGrams: number, expectedYieldBps: number): number {
  const steppedGrams = scaleHalfUp(wheatGrams, expectedYieldBps, WHOLE_BPS * FLOUR_STEP_GRAMS) * FLOUR_STEP_GRAMS;
  if (steppedGrams > 0 && steppedGrams <= wheatGrams) return steppedGrams;
  return Math.max(1, scaleHalfUp(wheatGrams, expectedYieldBps, WHOLE_BPS));
}

/** Nobody weighed this order's flour: its weight is the expected one. */
export const isFlourAssumed = (order: Pick<Order, 'flourProducedGrams' | 'assumedFlourGrams'>) =>
  order.flourProducedGrams !== null && order.flourProducedGrams === order.assumedFlourGrams;

/** More than five points from the expected yield. Compared without dividing, so the edge is exact. */
export function isYieldUnusual(flourGrams: number, wheatGrams: number, expectedYieldBps: number): boolean {
  return Math.abs(flourGrams * WHOLE_BPS - wheatGrams * expectedYieldBps) > wheatGrams * TOLERANCE_BPS;
}

/** The yield that was expected of an order's grinding, or that is expected of it now. */
export function expectedYieldBpsOf(order: Pick<Order, 'groundAt' | 'expectedYieldBps'>, mill: Mill): number {
  if (order.groundAt === null) return mill.expectedYieldBps;
  return order.expectedYieldBps ?? valueAt(mill, 'expectedYieldBps', order.groundAt);
}
