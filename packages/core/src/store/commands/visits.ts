// All that happens while one customer stands at the counter, in one save, and its undoing.
import type { Day } from '../../periods';
import { refuse } from '../../problem';
import type { Method } from '../../rows/types';
import { grindDeedFor } from '../../rules/deeds';
import { flourHeldGrams, type OrderWithState } from '../../rules/orders';
import { shareTender, type Tender } from '../../rules/tender';
import type { Action } from '../action';
import type { Books } from '../books';
import { isSameCustomer } from '../merges';
import { duesForBags, withUnpaid } from '../queries/bags';
import { balancePaiseOf } from '../queries/customers';
import { isOvertaken, selectVisitRows, type Visit } from '../queries/visits';
import { act, actOnce } from './act';
import { deleteIfLive } from './deleting';
import { handOver } from './deliveries';
import { recordGrinding } from './grinding';
import { receiveWheat, type OrderInput } from './intake';
import { moveWalkIn } from './orders';
import { writePayment } from './payments';
import { checkRoundOff } from './roundOffs';
import { refuseWalkInDebt } from './walkIns';

interface BagToGive {
  orderId: string;
  /** Given only if it was weighed. Otherwise the flour that the order has, or else the expected weight. */
  flourGrams?: number;
}

export interface Giving {
  bags: BagToGive[];
  /** Left out, or with an amount of 0, they pay later. */
  payment?: Tender & { method: Method };
  day?: Day;
  /** Whom a walk-in job that is not paid in full belongs to. */
  namedCustomerId?: string;
}

async function grindAndHandOver(action: Action, id: string, { orderId, flourGrams }: BagToGive, day?: Day) {
  const held = await action.rowFor(grindDeedFor, 'orders', orderId);
  if (held.status === 'delivered') refuse('order_finished');
  if (held.status === 'received') await recordGrinding(action, held, { flourProducedGrams: flourGrams, day });
  else if (flourGrams !== undefined) await recordGrinding(action, held, { flourProducedGrams: flourGrams });
  const order = await action.rowFor('deliver', 'orders', orderId);
  await handOver(action, id, order, { flourGrams: flourHeldGrams(order), completes: false, day });
  return order;
}

/** Each bag gets a payment of its own, so that each can say whether it is paid. */
async function payFor(action: Action, orders: OrderWithState[], { payment, day }: Giving): Promise<void> {
  if (!payment?.amountPaise) return;
  const { sql } = action;
  const { customerId } = orders[0]!;
  const bags = await withUnpaid(sql, orders);
  if (payment.roundOffPaise)
    await checkRoundOff(action, payment, duesForBags(customerId, await balancePaiseOf(sql, customerId), bags));
  const shares = shareTender(
    payment,
    bags.map(({ unpaidPaise }) => unpaidPaise),
  );
  for (const [index, share] of shares.entries()) {
    if (!share.amountPaise) continue;
    const input = { ...payment, ...share, customerId, orderId: bags[index]!.id, note: '', day };
    await writePayment(action, action.books.newId(), input);
  }
}

async function give(action: Action, firstDeliveryId: string, giving: Giving): Promise<void> {
  const { sql, books } = action;
  if (!giving.bags.length) refuse('no_bag_chosen');
  const orders: OrderWithState[] = [];
  for (const bag of giving.bags) {
    if (giving.namedCustomerId) await moveWalkIn(action, bag.orderId, giving.namedCustomerId);
    const order = await grindAndHandOver(action, orders.length ? books.newId() : firstDeliveryId, bag, giving.day);
    orders.push(order);
    if (!(await isSameCustomer(sql, order.customerId, orders[0]!.customerId))) refuse('order_of_another_customer');
  }
  await payFor(action, orders, giving);
  for (const order of orders) await refuseWalkInDebt(action, order);
}

/** Resolves to what was done, or to undefined for a second tap, which does nothing. */
function visitOnce(
  books: Books,
  table: 'orders' | 'deliveries',
  id: string,
  orderIds: string[],
  work: (action: Action) => Promise<void>,
): Promise<Visit | undefined> {
  return actOnce(books, table, id, async (action) => {
    await work(action);
    const added = (name: string) =>
      action.changes.filter((change) => change.table === name && !change.held).map(({ row }) => row.id);
    const made = { orders: added('orders'), deliveries: added('deliveries'), payments: added('payments') };
    return { orderIds, made };
  });
}

/** An intake that can be undone. */
export const leaveBag = (books: Books, id: string, input: OrderInput) =>
  visitOnce(books, 'orders', id, [id], (action) => receiveWheat(action, id, input));

type WholeJobInput = OrderInput & Pick<Giving, 'payment'> & Pick<BagToGive, 'flourGrams'>;

/** Intake, grinding, hand-over and payment, all on one day. `id` is the order's. */
export function doWholeJob(books: Books, id: string, { payment, flourGrams, ...intake }: WholeJobInput) {
  return visitOnce(books, 'orders', id, [id], async (action) => {
    await receiveWheat(action, id, intake);
    await give(action, books.newId(), { bags: [{ orderId: id, flourGrams }], payment, day: intake.day });
  });
}

/** Grinds and hands over some of one customer's open bags, and takes the money. `id` is the first hand-over's. */
export function giveFlour(books: Books, id: string, giving: Giving) {
  const orderIds = giving.bags.map(({ orderId }) => orderId);
  return visitOnce(books, 'deliveries', id, orderIds, (action) => give(action, id, giving));
}

/** Deletes every entry that the visit made. An earlier bag stays ground, since staff cannot take a grinding back. */
export function undoVisit(books: Books, visit: Visit): Promise<void> {
  return act(books, async (action) => {
    if (isOvertaken(visit, await selectVisitRows(action.sql, visit))) refuse('worked_on_since');
    // The payment goes first, so that no phone ever sees it without its order.
    for (const table of ['payments', 'deliveries', 'orders'] as const) {
      for (const id of visit.made[table]) await deleteIfLive(action, table, id);
    }
  });
}
