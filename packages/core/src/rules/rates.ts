import { valueAt } from '../rows/history';
import type { Mill, Order } from '../rows/types';

/** The mill's rate when an order's wheat came in. */
export const millRateFor = (order: Pick<Order, 'receivedAt'>, mill: Mill) =>
  valueAt(mill, 'defaultRateMilliPerKg', order.receivedAt);

export const isOffRate = (order: Order, mill: Mill) => order.rateMilliPerKg !== millRateFor(order, mill);
