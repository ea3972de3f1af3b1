import { expect, test } from 'vitest';
import { chargePaiseOf } from './charge';
import { flourHeldGrams, withState, conflictsOf } from './orders';
import { isYieldUnusual } from './yield';

test.each([
  [40_000, 2500, 1000, 11_000],
  [10_700, 2750, 0, 2943],
  [4350, 3500, 0, 1523],
  [1, 4999, 0, 0],
  [1, 5000, 0, 1],
  [5_000_000, 10_000_000, 999_999_999, 5_999_999_999],
])('%i g at %i with %i extra is %i paise', (wheatGrams, rateMilliPerKg, extraPaise, paise) => {
  expect(chargePaiseOf({ wheatGrams, rateMilliPerKg, extraPaise })).toBe(paise);
});

test.each([
  [36_800, 9700, false],
  [36_799, 9700, true],
  [38_000, 9000, false],
  [38_001, 9000, true],
])('%i g from 40 kg, expecting %i, is unusual: %s', (flourGrams, expectedBps, isUnusual) => {
  expect(isYieldUnusual(flourGrams, 40_000, expectedBps)).toBe(isUnusual);
});

const intake = {
  wheatGrams: 40_000,
  rateMilliPerKg: 2500,
  extraPaise: 0,
  flourProducedGrams: null,
  cancelledAt: null,
  workSeen: null,
};
const ground = { flourProducedGrams: 38_400 };
const handed = (flourGrams, more = {}) => ({ flourGrams, deliveredAt: 7, ...more });

test.each([
  ['nothing done', {}, [], 'received', 0, undefined],
  ['cancelled', { cancelledAt: 5 }, [], 'cancelled', 0, undefined],
  ['cancelled, but ground elsewhere', { cancelledAt: 5, ...ground }, [], 'ground', 38_400, 'cancellationOutranked'],
  ['cancelled once ground', { cancelledAt: 5, cancelsGrinding: true, ...ground }, [], 'cancelled', 0, undefined],
  ['cancelled, but delivered elsewhere', { cancelledAt: 5 }, [handed(1000)], 'delivered', 0, 'deliveredAboveFlour'],
  ['part delivered', ground, [handed(10_300)], 'ground', 28_100, undefined],
  ['all delivered', ground, [handed(10_300), handed(28_100)], 'delivered', 0, undefined],
  ['completed with 0 kg', ground, [handed(0, { completes: true })], 'delivered', 0, undefined],
  ['its hand-over deleted', ground, [handed(38_400, { deleted: true })], 'ground', 38_400, undefined],
  ['delivered by two phones', ground, [handed(38_400), handed(38_400)], 'delivered', 0, 'deliveredAboveFlour'],
  ['wheat lowered while ground elsewhere', { ...ground, wheatGrams: 4000 }, [], 'ground', 38_400, 'flourAboveWheat'],
])('an order with %s', (_, fields, deliveries, status, heldGrams, conflict) => {
  const order = withState({ ...intake, ...fields }, deliveries);
  expect([order.status, flourHeldGrams(order), conflictsOf(order).pop()]).toEqual([status, heldGrams, conflict]);
});
