import { refuse } from '../../problem';
import type { Delivery, Method, Payment } from '../../rows/types';
import type { OrderWithState } from '../../rules/orders';
import type { Tender } from '../../rules/tender';
import { isWalkIn } from '../../rules/walkIn';
import type { Books } from '../books';
import type { Sql } from '../database';
import { findSurvivor, IN_LIST, requireRow, selectRows } from '../readRows';
import { unpaidPaiseOf } from './bags';
import { balancePaiseOf } from './customers';

/** What one save at the counter did. It is not stored: it lasts as long as its Undo is on offer. */
export interface Visit {
  orderIds: string[];
  /** The ids of the entries that it made. */
  made: Record<'orders' | 'deliveries' | 'payments', string[]>;
}

/** A visit's first order, and the live entries that the visit made or that an order which it made has had since. */
interface VisitRows {
  order: OrderWithState;
  deliveries: Delivery[];
  payments: Payment[];
}

export async function selectVisitRows(sql: Sql, { orderIds, made }: Visit): Promise<VisitRows> {
  const live = <Table extends 'deliveries' | 'payments'>(table: Table) =>
    selectRows(
      sql,
      table,
      `WHERE NOT deleted AND id IN (SELECT value FROM json_each(?)
         UNION SELECT id FROM ${table} WHERE deleted = 0 AND orderId ${IN_LIST})`,
      [JSON.stringify(made[table]), JSON.stringify(made.orders)],
    );
  const order = await requireRow(sql, 'orders', orderIds[0]!);
  return { order, deliveries: await live('deliveries'), payments: await live('payments') };
}

/** Whether an order that the visit made has had more work or money since, which Undo would take with it. */
export function isOvertaken({ made }: Visit, { order, deliveries, payments }: VisitRows): boolean {
  const wasOnlyLeft = !made.deliveries.length;
  if (wasOnlyLeft && order.groundAt !== null) return true;
  const own = [...made.deliveries, ...made.payments];
  return [...deliveries, ...payments].some(({ id }) => !own.includes(id));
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
    const rows = await selectVisitRows(sql, visit);
    const { order } = rows;
    const customer = (await findSurvivor(sql, order.customerId)) ?? refuse('not_found');
    const payments = rows.payments.filter(({ id }) => visit.made.payments.includes(id));
    const isRemoved = order.deleted || order.status === 'cancelled';
    const isAllThere = visit.made.deliveries.every((id) => rows.deliveries.some((delivery) => delivery.id === id));
    return {
      order,
      customerId: customer.id,
      customerName: customer.name,
      amountPaise: payments.reduce((sum, { amountPaise }) => sum + amountPaise, 0),
      roundOffPaise: payments.reduce((sum, { roundOffPaise }) => sum + roundOffPaise, 0),
      method: payments[0]?.method,
      owedPaise: await (isWalkIn(customer.id) ? unpaidPaiseOf(sql, order) : balancePaiseOf(sql, customer.id)),
      stands: !isRemoved && isAllThere && !isOvertaken(visit, rows),
    };
  });
}
