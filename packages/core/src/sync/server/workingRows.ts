import { tableRow, type Delivery, type Rows, type TableName, type TableRow } from '../../rows/types';
import { subjectOf, type Subject } from '../../rules/deeds';
import { withState } from '../../rules/orders';
import { readDeliveries, type MillCopy, type RowKey } from './millCopy';

const keyOf = (table: TableName, id: string) => `${table} ${id}`;

/** The rows that a push touches, as they stand after each of its rows in turn. */
export class WorkingRows {
  private readonly rows = new Map<string, TableRow>();
  private readonly deliveries = new Map<string, Map<string, Delivery>>();
  private readonly changed = new Map<string, TableRow>();

  /** Reads the mill, these rows, and each order that they touch with all of its deliveries. */
  static async load(copy: MillCopy, keys: RowKey[]): Promise<WorkingRows> {
    const working = new WorkingRows();
    const held = await copy.rowsFor([{ table: 'mills', id: copy.millId }, ...keys]);
    const orderIds = keys.filter(({ table }) => table === 'orders').map(({ id }) => id);
    const deliveries = await readDeliveries(copy, [...new Set(orderIds)]);
    for (const each of [...held, ...deliveries.map((row) => tableRow('deliveries', row))]) working.hold(each);
    return working;
  }

  get<Table extends TableName>(table: Table, id: string) {
    return this.rows.get(keyOf(table, id))?.row as Rows[Table] | undefined;
  }

  deliveriesOf(orderId: string): Delivery[] {
    return [...(this.deliveries.get(orderId)?.values() ?? [])];
  }

  countDeliveriesOf = (orderId: string) => this.deliveries.get(orderId)?.size ?? 0;

  /** An order comes with its state, which permissions and replies need. */
  subject({ table, id }: RowKey): Subject {
    const held = this.rows.get(keyOf(table, id))!;
    return held.table === 'orders' ? subjectOf('orders', withState(held.row, this.deliveriesOf(id))) : held;
  }

  put(each: TableRow): void {
    this.hold(each);
    this.changed.set(keyOf(each.table, each.row.id), each);
  }

  get writes(): TableRow[] {
    return [...this.changed.values()];
  }

  private hold(each: TableRow): void {
    if (each.table === 'deliveries') {
      const { id, orderId } = each.row;
      const before = this.get('deliveries', id);
      if (before) this.deliveries.get(before.orderId)?.delete(id);
      this.deliveries.set(orderId, (this.deliveries.get(orderId) ?? new Map()).set(id, each.row));
    }
    this.rows.set(keyOf(each.table, each.row.id), each);
  }
}
