import type { Delivery, Payment } from '../../rows/types';
import type { Subjects } from '../../rules/deeds';
import { flourHeldGrams, type OrderWithState } from '../../rules/orders';
import type { Books } from '../books';
import { liveDeliveriesOf, livePaymentsFor, requireRow, selectRows } from '../readRows';
import { isToCheck } from '../readSubject';
import { inAccountOf, IS_OPEN_ORDER } from './conditions';

export interface OrderDetail {
  order: Subjects['orders'];
  deliveries: Delivery[];
  payments: Payment[];
  paidPaise: number;
}

export function readOrder(books: Books, id: string): Promise<OrderDetail> {
  return books.database.read(async (sql) => {
    const order = await requireRow(sql, 'orders', id);
    const payments = await livePaymentsFor(sql, id);
    return {
      order: { ...order, isToCheck: await isToCheck(sql, order) },
      deliveries: await liveDeliveriesOf(sql, id),
      payments,
      paidPaise: payments.reduce((sum, { amountPaise }) => sum + amountPaise, 0),
    };
  });
}

const LINKABLE_ORDERS = 3;

/** What a payment can be for: the customer's latest orders that are charged for, and the linked one however old it is. */
export function listLinkableOrders(books: Books, customerId: string, linkedId: string | null) {
  const account = inAccountOf(customerId);
  return books.database.read((sql) =>
    selectRows(
      sql,
      'orders',
      `WHERE id = ? OR rowid IN (
         SELECT rowid FROM orders WHERE ${account.text} AND deleted = 0 AND NOT cancelled
         ORDER BY receivedAt DESC, id DESC LIMIT ${LINKABLE_ORDERS})
       ORDER BY receivedAt DESC, id DESC`,
      [linkedId, ...account.parameters],
    ),
  );
}

export interface Stock {
  openOrders: number;
  wheatWaitingGrams: number;
  flourHeldGrams: number;
}

export function readStock(books: Books): Promise<Stock> {
  return books.database.read(async (sql) => {
    const open = await sql.all<
      Pick<OrderWithState, 'status' | 'wheatGrams' | 'flourProducedGrams' | 'flourDeliveredGrams'> & { orders: number }
    >(
      `SELECT status, count(*) AS orders, sum(wheatGrams) AS wheatGrams, sum(flourProducedGrams) AS flourProducedGrams,
         sum(flourDeliveredGrams) AS flourDeliveredGrams
       FROM orders WHERE ${IS_OPEN_ORDER} GROUP BY status`,
    );
    return {
      openOrders: open.reduce((sum, { orders }) => sum + orders, 0),
      wheatWaitingGrams: open.find(({ status }) => status === 'received')?.wheatGrams ?? 0,
      flourHeldGrams: open.reduce((grams, totals) => grams + flourHeldGrams(totals), 0),
    };
  });
}
