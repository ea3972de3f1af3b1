import { ALL_TIME, type Instant, type TimeRange } from '../../periods';
import type { Delivery, OrderStatus, Payment } from '../../rows/types';
import type { Subjects } from '../../rules/deeds';
import { flourHeldGrams, type OrderWithState } from '../../rules/orders';
import type { Books } from '../books';
import { only, type Sql } from '../database';
import { liveDeliveriesOf, livePaymentsFor, rowsById, selectRows } from '../readRows';
import { readSubject } from '../readSubject';
import { allOf, condition, IS_OPEN_ORDER, matching, PAGE_ROWS, pageOf, type Condition, type Page } from './conditions';

export type OrderLine = OrderWithState & { customerName: string | null };

export interface OrderFilter {
  status?: OrderStatus | 'open';
  range?: TimeRange;
  search?: string;
  customerId?: string;
}

type OrderPlace = { receivedAt: Instant; id: string };

/** Few customers are quickest to look up one by one. The orders of many turn up at once by reading back in time. */
const FEW_CUSTOMERS = 150;

function ofStatus(status: OrderFilter['status']): Condition {
  if (status === undefined) return condition('deleted = 0');
  if (status === 'open') return condition(IS_OPEN_ORDER);
  if (status === 'delivered') return condition("deleted = 0 AND status = 'delivered'");
  return condition("deleted = 0 AND status != 'delivered' AND status = ?", status);
}

const STATUS_INDEXES = {
  open: 'orders_by_status',
  received: 'orders_by_status',
  ground: 'orders_by_status',
  cancelled: 'orders_by_status',
  delivered: undefined,
};

/** The ways that an order can match, each with the index that finds it fastest. */
async function routesTo(sql: Sql, { status, search = '', customerId }: OrderFilter): Promise<[string, Condition][]> {
  const byStatus = status && STATUS_INDEXES[status];
  if (customerId) return [[byStatus ?? 'orders_by_customer', condition('customerId = ?', customerId)]];
  if (!search.trim()) return [[byStatus ?? 'orders_by_time', allOf()]];

  const { text, parameters } = matching('searchKey', search);
  const customers = `SELECT id FROM customers WHERE ${text}`;
  const { count } = await only<{ count: number }>(
    sql,
    `SELECT count(*) AS count FROM (${customers} LIMIT ${FEW_CUSTOMERS})`,
    parameters,
  );
  return [
    [
      byStatus ?? (count < FEW_CUSTOMERS ? 'orders_by_customer' : 'orders_by_time'),
      condition(`customerId IN (${customers})`, ...parameters),
    ],
    ['orders_by_note', condition(`searchKey != '' AND ${text}`, ...parameters)],
  ];
}

/** Newest first. */
export function listOrders(
  books: Books,
  filter: OrderFilter,
  after?: OrderPlace,
): Promise<Page<OrderLine, OrderPlace>> {
  const { from, until } = filter.range ?? ALL_TIME;
  const common = allOf(
    ofStatus(filter.status),
    condition('receivedAt >= ? AND receivedAt < ?', from, after ? after.receivedAt + 1 : until),
    after && condition('(receivedAt, id) < (?, ?)', after.receivedAt, after.id),
  );
  const newest = `ORDER BY receivedAt DESC, id DESC LIMIT ${PAGE_ROWS + 1}`;
  return books.database.read(async (sql) => {
    const routes = (await routesTo(sql, filter)).map(([index, match]) => ({ index, ...allOf(common, match) }));
    const found = routes.map(
      ({ index, text }) => `rowid IN (SELECT rowid FROM orders INDEXED BY ${index} WHERE ${text} ${newest})`,
    );
    const orders = await selectRows(
      sql,
      'orders',
      `WHERE ${found.join(' OR ')} ${newest}`,
      routes.flatMap((route) => route.parameters),
    );
    const customers = await rowsById(
      sql,
      'customers',
      orders.map((order) => order.customerId),
    );
    const lines = orders.map((order) => ({ ...order, customerName: customers.get(order.customerId)?.name ?? null }));
    return pageOf(lines, ({ receivedAt, id }) => ({ receivedAt, id }));
  });
}

export interface OrderDetail {
  order: Subjects['orders'];
  deliveries: Delivery[];
  payments: Payment[];
  paidPaise: number;
}

export function readOrder(books: Books, id: string): Promise<OrderDetail> {
  return books.database.read(async (sql) => {
    const payments = await livePaymentsFor(sql, id);
    return {
      order: await readSubject(sql, 'orders', id),
      deliveries: await liveDeliveriesOf(sql, id),
      payments,
      paidPaise: payments.reduce((sum, { amountPaise }) => sum + amountPaise, 0),
    };
  });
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
