import { groupBy } from '../../groupBy';
import type { Instant } from '../../periods';
import { tableRow, type Delivery, type Order, type TableName, type TableRow } from '../../rows/types';
import { toWire } from '../../rows/wire';
import { MAX_DELIVERIES_AN_ORDER, withState } from '../../rules/orders';
import { ApiError, type SyncRow } from '../protocol';

export interface RowKey {
  table: TableName;
  id: string;
}

/** What the sync rules need of a server's copy of one mill. */
export interface MillCopy {
  millId: string;
  rowsFor(keys: RowKey[]): Promise<TableRow[]>;
  deliveriesOf(orderIds: string[], limit: number): Promise<Delivery[]>;
  /** By the server's own clock. Past the limit, the latest. */
  ordersWrittenSince(at: Instant, limit: number): Promise<Order[]>;
  newId(): string;
}

/** As many as a small server's memory holds at once. Real orders have one or two each. */
const MAX_DELIVERIES_READ = 150_000;

export async function readDeliveries(copy: MillCopy, orderIds: string[]): Promise<Delivery[]> {
  const deliveries = await copy.deliveriesOf(orderIds, MAX_DELIVERIES_READ + 1);
  if (deliveries.length <= MAX_DELIVERIES_READ) return deliveries;
  throw new ApiError('too_large', 'These orders have too many deliveries between them. Send fewer rows at a time.');
}

const ORDERS_AT_A_TIME = MAX_DELIVERIES_READ / MAX_DELIVERIES_AN_ORDER;

/** A page of a pull. A server stores no order's state, and works it out on the way out. */
export async function toSyncRows(copy: MillCopy, rows: TableRow[]): Promise<SyncRow[]> {
  const orders = rows.flatMap(({ table, row }) => (table === 'orders' ? row : []));
  const states = new Map<object, Order>();
  for (let first = 0; first < orders.length; first += ORDERS_AT_A_TIME) {
    const some = orders.slice(first, first + ORDERS_AT_A_TIME);
    const ids = some.map(({ id }) => id);
    const deliveries = groupBy(await readDeliveries(copy, ids), ({ orderId }) => orderId);
    for (const order of some) states.set(order, withState(order, deliveries.get(order.id) ?? []));
  }
  return rows.map(({ table, row }) => ({ table, row: toWire(tableRow(table, states.get(row) ?? row), copy.millId) }));
}
