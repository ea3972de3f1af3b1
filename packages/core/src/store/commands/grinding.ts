import type { Day } from '../../periods';
import { refuse } from '../../problem';
import { formatKilos } from '../../quantities/format';
import { grindDeedFor } from '../../rules/deeds';
import type { OrderWithState } from '../../rules/orders';
import type { Action } from '../action';
import type { Books } from '../books';
import { liveDeliveriesOf, readMill } from '../readRows';
import { act } from './act';
import { dateEntry, keepInOrder } from './dating';

export interface GrindingInput {
  flourProducedGrams: number;
  /** Today, or the day that the grinding already has, unless given. */
  day?: Day;
}

function checkFlour(order: OrderWithState, flourGrams: number): void {
  if (flourGrams > order.wheatGrams) {
    refuse('flour_above_wheat', 'flourProducedGrams', { wheat: formatKilos(order.wheatGrams) });
  }
  if (flourGrams > 0 && flourGrams < order.flourDeliveredGrams) {
    refuse('flour_below_delivered', 'flourProducedGrams', { delivered: formatKilos(order.flourDeliveredGrams) });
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
export async function recordGrinding(action: Action, id: string, { flourProducedGrams, day }: GrindingInput) {
  const order = await action.rowFor(grindDeedFor, 'orders', id);
  if (flourProducedGrams !== order.flourProducedGrams) checkFlour(order, flourProducedGrams);
  const { at, dayOnly } = await dateGrinding(action, order, day);
  const expectedYieldBps = order.groundAt === null ? (await readMill(action.sql)).expectedYieldBps : undefined;
  await action.edit('orders', order, { flourProducedGrams, groundAt: at, groundDayOnly: dayOnly, expectedYieldBps });
}

export const grindOrder = (books: Books, id: string, input: GrindingInput) =>
  act(books, (action) => recordGrinding(action, id, input));
