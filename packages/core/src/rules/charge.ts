import { scaleHalfUp } from '../quantities/decimal';
import type { Order } from '../rows/types';

/** Grams times thousandths of a rupee a kg gives millionths of a rupee. */
const MICRORUPEES_PER_PAISA = 10_000;

/** Wheat × rate + extra, rounded half up, once. */
export function chargePaiseOf(job: Pick<Order, 'wheatGrams' | 'rateMilliPerKg' | 'extraPaise'>): number {
  return scaleHalfUp(job.wheatGrams, job.rateMilliPerKg, MICRORUPEES_PER_PAISA) + job.extraPaise;
}
