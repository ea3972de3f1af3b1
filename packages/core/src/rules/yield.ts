import { scaleHalfUp, WHOLE_BPS } from '../quantities/decimal';

const TOLERANCE_BPS = 500;

export const expectedFlourGrams = (wheatGrams: number, expectedYieldBps: number) =>
  Math.max(1, scaleHalfUp(wheatGrams, expectedYieldBps, WHOLE_BPS));

/** More than five points from the expected yield. Compared without dividing, so the edge is exact. */
export function isYieldUnusual(flourGrams: number, wheatGrams: number, expectedYieldBps: number): boolean {
  return Math.abs(flourGrams * WHOLE_BPS - wheatGrams * expectedYieldBps) > wheatGrams * TOLERANCE_BPS;
}
