// What is due at the counter, and for which bags.
import type { Payment } from '../../rows/types';
import type { OrderWithState } from '../../rules/orders';
import { duesOf, settledPaiseOf, type AmountsDue } from '../../rules/tender';
import { isWalkIn } from '../../rules/walkIn';
import type { Books } from '../books';
import { only, type Sql } from '../database';
import { isSameCustomer, survivorOf } from '../merges';
import { findRow, requireRow, selectRows } from '../readRows';
import { IS_OPEN_ORDER } from './conditions';
import { balancePaiseOf } from './customers';
import { selectUnpaid } from './unpaid';

/** What was handed back for a walk-in job. It has its order's id, which is all that links the two. */
export async function refundFor(sql: Sql, orderId: string) {
  const refund = await findRow(sql, 'adjustments', orderId);
  return refund?.deleted ? undefined : refund;
}

/** An order, with what is left to pay for it. A walk-in's is below 0 if too much was paid. */
export type Bag = OrderWithState & { unpaidPaise: number };

/** The charge of the order `?1`, less its payments, plus its refund. A deleted row's change is 0. */
const WALK_IN_UNPAID = `SELECT sum(changePaise) AS paise FROM (
  SELECT changePaise FROM orders WHERE id = ?1
  UNION ALL SELECT changePaise FROM payments WHERE orderId = ?1 AND deleted = 0
  UNION ALL SELECT changePaise FROM adjustments WHERE id = ?1)`;

export async function withUnpaid(sql: Sql, orders: OrderWithState[]): Promise<Bag[]> {
  const namedIds = orders.filter(({ customerId }) => !isWalkIn(customerId)).map(({ id }) => id);
  const named = await selectUnpaid(sql, namedIds);
  const bags: Bag[] = [];
  for (const order of orders) {
    const unpaidPaise =
      named.get(order.id)?.unpaidPaise ?? (await only<{ paise: number }>(sql, WALK_IN_UNPAID, [order.id])).paise;
    bags.push({ ...order, unpaidPaise });
  }
  return bags;
}

export const unpaidPaiseOf = async (sql: Sql, order: OrderWithState) =>
  (await withUnpaid(sql, [order]))[0]!.unpaidPaise;

export const readWalkInJob = (books: Books, orderId: string) =>
  books.database.read(async (sql) => ({
    unpaidPaise: await unpaidPaiseOf(sql, await requireRow(sql, 'orders', orderId)),
    refundedPaise: (await refundFor(sql, orderId))?.amountPaise ?? 0,
  }));

export type Payer = Pick<Payment, 'customerId' | 'orderId'>;

/** What a payment could settle. `held` is that payment as it stands in the books, and is left out. */
export async function selectDues(sql: Sql, { customerId, orderId }: Payer, held?: Payment | null): Promise<AmountsDue> {
  let balancePaise = await balancePaiseOf(sql, customerId);
  let unpaidPaise = orderId ? await unpaidPaiseOf(sql, await requireRow(sql, 'orders', orderId, 'orderId')) : 0;
  if (held && !held.deleted) {
    if (await isSameCustomer(sql, held.customerId, customerId)) balancePaise += settledPaiseOf(held);
    if (orderId && held.orderId === orderId) unpaidPaise += settledPaiseOf(held);
  }
  return duesOf(customerId, balancePaise, unpaidPaise);
}

export const readPayersDues = (books: Books, payer: Payer, paymentId?: string) =>
  books.database.read(async (sql) =>
    selectDues(sql, payer, paymentId ? await requireRow(sql, 'payments', paymentId) : null),
  );

export const duesForBags = (customerId: string, balancePaise: number, bags: Pick<Bag, 'unpaidPaise'>[]) =>
  duesOf(
    customerId,
    balancePaise,
    bags.reduce((sum, { unpaidPaise }) => sum + unpaidPaise, 0),
  );

/** Far above what one customer leaves. It keeps the form quick if orders were left open for years. */
const MAX_BAGS = 40;

export interface OpenBags {
  /** Oldest first. */
  bags: Bag[];
  balancePaise: number;
}

/** `orderId` is among the bags, if it is open, however many come before it. A walk-in has that one bag alone. */
export function readOpenBags(books: Books, customerId: string, orderId = ''): Promise<OpenBags> {
  return books.database.read(async (sql) => {
    const orders = await selectRows(
      sql,
      'orders',
      `INDEXED BY orders_by_status WHERE ${IS_OPEN_ORDER} AND orders.customerId = ${survivorOf('?1')}
       ${isWalkIn(customerId) ? 'AND id = ?2' : ''}
       ORDER BY id != ?2, receivedAt LIMIT ${MAX_BAGS}`,
      [customerId, orderId],
    );
    const bags = (await withUnpaid(sql, orders)).sort((a, b) => a.receivedAt - b.receivedAt);
    return { bags, balancePaise: await balancePaiseOf(sql, customerId) };
  });
}
