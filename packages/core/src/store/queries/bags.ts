// What is due at the counter, and for which bags.
import type { Payment } from '../../rows/types';
import { BALANCE_CHANGE_PAISE } from '../../rules/balance';
import type { OrderWithState } from '../../rules/orders';
import { duesOf, settledPaiseOf, settledPaiseOfAll, type AmountsDue } from '../../rules/tender';
import { isWalkIn } from '../../rules/walkIn';
import type { Books } from '../books';
import type { Sql } from '../database';
import { isSameCustomer, survivorIdOf } from '../merges';
import { findRow, livePaymentsFor, requireRow, selectRows } from '../readRows';
import { IS_OPEN_ORDER } from './conditions';
import { balancePaiseOf } from './customers';
import { selectUnpaid } from './unpaid';

/** What was handed back for a walk-in job. It has its order's id, which is all that links the two. */
export async function refundFor(sql: Sql, orderId: string) {
  const refund = await findRow(sql, 'adjustments', orderId);
  return refund?.deleted ? undefined : refund;
}

/** What is left to pay for a job. A walk-in's is its charge less its own money, and is below 0 if too much was paid. */
export async function unpaidPaiseOf(sql: Sql, order: OrderWithState): Promise<number> {
  if (!isWalkIn(order.customerId)) return (await selectUnpaid(sql, [order.id])).get(order.id)!.unpaidPaise;
  const settledPaise = settledPaiseOfAll(await livePaymentsFor(sql, order.id));
  return BALANCE_CHANGE_PAISE.orders(order) - settledPaise + ((await refundFor(sql, order.id))?.amountPaise ?? 0);
}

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

/** An open order. */
export type Bag = OrderWithState & { unpaidPaise: number };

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
      `INDEXED BY orders_by_status WHERE ${IS_OPEN_ORDER} AND orders.customerId = ?1 ${isWalkIn(customerId) ? 'AND id = ?2' : ''}
       ORDER BY id != ?2, receivedAt LIMIT ${MAX_BAGS}`,
      [await survivorIdOf(sql, customerId), orderId],
    );
    const bags: Bag[] = [];
    for (const order of orders) bags.push({ ...order, unpaidPaise: await unpaidPaiseOf(sql, order) });
    bags.sort((a, b) => a.receivedAt - b.receivedAt);
    return { bags, balancePaise: await balancePaiseOf(sql, customerId) };
  });
}
