import { scaleHalfUp } from '../quantities/decimal';
import type { Order } from '../rows/types';

/** Grams times thousandths of a rupee a kg gives millionths of a rupee. */
const MICRORUPEES_PER_PAISA = 10_000;

/** Wheat × rate + extra, rounded half up, once. */
export function chargePaiseOf(order: Pick<Order, 'wheatGrams' | 'rateMilliPerKg' | 'extraPaise'>): number {
  return scaleHalfUp(order.wheatGrams, order.rateMilliPerKg, MICRORUPEES_PER_PAISA) + order.extraPaise;
}
