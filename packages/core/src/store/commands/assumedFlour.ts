// Flour that nobody weighed is a guess, and so is its hand-over. Both give way when the wheat or a real weight says better.
import type { OrderWithState } from '../../rules/orders';
import { isFlourAssumed } from '../../rules/yield';
import type { Action } from '../action';
import { liveDeliveriesOf } from '../readRows';

/** Whether the flour is a guess that is all still at the mill, or all went out at once. */
export async function isFlourFreeToFollow({ sql }: Action, order: OrderWithState): Promise<boolean> {
  if (!isFlourAssumed(order)) return false;
  const deliveries = await liveDeliveriesOf(sql, order.id);
  return deliveries.every(({ flourGrams }) => flourGrams === order.flourProducedGrams);
}

export async function reweighHandOver(action: Action, orderId: string, flourGrams: number): Promise<void> {
  for (const delivery of await liveDeliveriesOf(action.sql, orderId)) {
    await action.edit('deliveries', delivery, { flourGrams });
  }
}
