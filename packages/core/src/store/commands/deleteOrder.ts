import { workDoneOn, type OrderWithState } from '../../rules/orders';
import { isWalkIn } from '../../rules/walkIn';
import type { Action } from '../action';
import { deliveriesOf } from '../readRows';
import { dropRoundOffsFor } from './roundOffs';
import { deleteMoneyFor } from './walkIns';

export async function markDeleted(action: Action, order: OrderWithState): Promise<void> {
  const workSeen = workDoneOn(order, await deliveriesOf(action.sql, order.id));
  await action.edit('orders', order, { deleted: true, workSeen });
}

/** A named customer's payments stay, as their advance. A stranger's would be nobody's, so they go with the job. */
export async function deleteOrder(action: Action, order: OrderWithState): Promise<void> {
  if (isWalkIn(order.customerId)) await deleteMoneyFor(action, order.id);
  await markDeleted(action, order);
  await dropRoundOffsFor(action, order);
}
