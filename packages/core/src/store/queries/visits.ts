import type { Method } from '../../rows/types';
import type { OrderWithState } from '../../rules/orders';
import type { Tender } from '../../rules/tender';
import type { Books } from '../books';
import type { Sql } from '../database';
import { survivorIdOf } from '../merges';
import { liveDeliveriesOf, livePaymentsFor, requireRow, rowsById } from '../readRows';
import { selectDues } from './bags';

/** What one save at the counter did. It is not stored: it lasts as long as its Undo is on offer. */
export interface Visit {
  orderIds: string[];
  /** The ids of the entries that it made. */
  made: Record<'orders' | 'deliveries' | 'payments', string[]>;
}

/** Whether an order that the visit made has had more work or money since, which Undo would take with it. */
export async function isOvertaken(sql: Sql, { made }: Visit): Promise<boolean> {
  const own = [...made.deliveries, ...made.payments];
  for (const id of made.orders) {
    const isGroundSince = !made.deliveries.length && (await requireRow(sql, 'orders', id)).groundAt !== null;
    const entries = [...(await liveDeliveriesOf(sql, id)), ...(await livePaymentsFor(sql, id))];
    if (isGroundSince || entries.some((entry) => !own.includes(entry.id))) return true;
  }
  return false;
}

/** A visit as the books have it now, after any change. */
export interface VisitOutcome extends Tender {
  /** The first of its orders. */
  order: OrderWithState;
  customerId: string;
  customerName: string;
  method: Method | undefined;
  /** Below 0 for an advance. For a walk-in, of this job alone. */
  owedPaise: number;
  /** False once it is undone, or its order has moved on without it. */
  stands: boolean;
}

export function readVisit(books: Books, visit: Visit): Promise<VisitOutcome> {
  return books.database.read(async (sql) => {
    const live = async <Table extends 'deliveries' | 'payments'>(table: Table) =>
      [...(await rowsById(sql, table, visit.made[table])).values()].filter(({ deleted }) => !deleted);
    const order = await requireRow(sql, 'orders', visit.orderIds[0]!);
    const customer = await requireRow(sql, 'customers', await survivorIdOf(sql, order.customerId));
    const payments = await live('payments');
    const isRemoved = order.deleted || order.status === 'cancelled';
    const isAllThere = (await live('deliveries')).length === visit.made.deliveries.length;
    return {
      order,
      customerId: customer.id,
      customerName: customer.name,
      amountPaise: payments.reduce((sum, { amountPaise }) => sum + amountPaise, 0),
      roundOffPaise: payments.reduce((sum, { roundOffPaise }) => sum + roundOffPaise, 0),
      method: payments[0]?.method,
      owedPaise: (await selectDues(sql, { customerId: customer.id, orderId: order.id })).all,
      stands: !isRemoved && isAllThere && !(await isOvertaken(sql, visit)),
    };
  });
}
