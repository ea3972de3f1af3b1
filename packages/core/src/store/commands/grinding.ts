import type { Day } from '../../periods';
import { refuse } from '../../problem';
import { formatKilos } from '../../quantities/format';
import { grindDeedFor } from '../../rules/deeds';
import type { OrderWithState } from '../../rules/orders';
import { expectedFlourGrams, expectedYieldBpsOf, isFlourAssumed } from '../../rules/yield';
import type { Action } from '../action';
import type { Books } from '../books';
import { liveDeliveriesOf } from '../readRows';
import { act } from './act';
import { isFlourFreeToFollow, reweighHandOver } from './assumedFlour';
import { dateEntry, keepInOrder } from './dating';

interface GrindingInput {
  /** As it was weighed. Left out, the flour is assumed to be the expected weight. */
  flourProducedGrams?: number;
  /** Today, or the day that the grinding already has, unless given. */
  day?: Day;
}

function checkFlour(order: OrderWithState, flourGrams: number, deliveredGrams: number): void {
  if (flourGrams > order.wheatGrams) {
    refuse('flour_above_wheat', 'flourProducedGrams', { wheat: formatKilos(order.wheatGrams) });
  }
  if (flourGrams > 0 && flourGrams < deliveredGrams) {
    refuse('flour_below_delivered', 'flourProducedGrams', { delivered: formatKilos(deliveredGrams) });
  }
}

async function dateGrinding(action: Action, order: OrderWithState, day: Day | undefined) {
  const held = order.groundAt === null ? undefined : { at: order.groundAt, dayOnly: order.groundDayOnly };
  const dating = await dateEntry(action, { day, side: 'first', held });
  if (dating === held || !dating.dayOnly) return dating;
  const [firstDelivery] = await liveDeliveriesOf(action.sql, order.id);
  keepInOrder(day, 'before_intake', order.receivedAt);
  keepInOrder(day, 'after_delivery', firstDelivery?.deliveredAt);
  return { ...dating, at: Math.min(Math.max(dating.at, order.receivedAt), firstDelivery?.deliveredAt ?? Infinity) };
}

/** Marks an order ground, or corrects its grinding. */
export async function recordGrinding(
  action: Action,
  order: OrderWithState,
  { flourProducedGrams, day }: GrindingInput,
) {
  const yieldBps = expectedYieldBpsOf(order, await action.mill());
  const guessGrams = isFlourAssumed(order) ? order.flourProducedGrams! : expectedFlourGrams(order.wheatGrams, yieldBps);
  const flourGrams = flourProducedGrams ?? guessGrams;
  const follows = await isFlourFreeToFollow(action, order);
  if (flourGrams !== order.flourProducedGrams) checkFlour(order, flourGrams, follows ? 0 : order.flourDeliveredGrams);
  const { at, dayOnly } = await dateGrinding(action, order, day);
  await action.edit('orders', order, {
    flourProducedGrams: flourGrams,
    assumedFlourGrams: flourProducedGrams === undefined ? flourGrams : null,
    groundAt: at,
    groundDayOnly: dayOnly,
    expectedYieldBps: order.groundAt === null ? yieldBps : undefined,
  });
  if (follows) await reweighHandOver(action, order.id, flourGrams);
}

export const grindOrder = (books: Books, id: string, input: GrindingInput) =>
  act(books, async (action) => recordGrinding(action, await action.rowFor(grindDeedFor, 'orders', id), input));
