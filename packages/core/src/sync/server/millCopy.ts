import { groupBy } from '../../groupBy';
import type { Instant } from '../../periods';
import { tableRow, type Delivery, type Order, type TableName, type TableRow } from '../../rows/types';
import { toWire } from '../../rows/wire';
import { withState } from '../../rules/orders';
import type { SyncRow } from '../protocol';

export interface RowKey {
  table: TableName;
  id: string;
}

/** What the sync rules need of a server's copy of one mill. */
export interface MillCopy {
  millId: string;
  rowsFor(keys: RowKey[]): Promise<TableRow[]>;
  deliveriesOf(orderIds: string[]): Promise<Delivery[]>;
  /** By the server's own clock. Past the limit, the latest. */
  ordersWrittenSince(at: Instant, limit: number): Promise<Order[]>;
  newId(): string;
}

const orderIdsIn = (rows: TableRow[]) => rows.filter(({ table }) => table === 'orders').map(({ row }) => row.id);

/** A page of a pull. A server stores no order's state, and works it out on the way out. */
export async function toSyncRows(copy: MillCopy, rows: TableRow[]): Promise<SyncRow[]> {
  const deliveries = groupBy(await copy.deliveriesOf(orderIdsIn(rows)), ({ orderId }) => orderId);
  return rows.map((each) => {
    const sent =
      each.table === 'orders' ? tableRow('orders', withState(each.row, deliveries.get(each.row.id) ?? [])) : each;
    return { table: each.table, row: toWire(sent, copy.millId) };
  });
}
