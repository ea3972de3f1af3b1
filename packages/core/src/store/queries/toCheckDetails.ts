// What each kind of item on the Owner's list must show.
import { dayOf } from '../../periods';
import type { Change } from '../../rows/history';
import { isEntryTable, TABLE_NAMES } from '../../rows/tableLists';
import { fieldsOf, type Delivery, type Doubt, type DoubtKind, type Payment, type TableName } from '../../rows/types';
import type { Subjects } from '../../rules/deeds';
import type { OrderConflict, OrderWithState } from '../../rules/orders';
import { millRateFor } from '../../rules/rates';
import type { Sql } from '../database';
import { wantedValues } from '../doubts/refusedChange';
import { correctionsFor } from '../doubts/writeOffs';
import { findRow, findSurvivor, liveDeliveriesOf, livePaymentsFor, readMill, requireRow } from '../readRows';
import { namesFor, type NamedChange } from './history';

/** A hand-over that may repeat another. */
interface Repeat {
  order: OrderWithState;
  delivery: Delivery;
  /** The money that was taken with it, if money was taken with the other hand-over too. */
  payment?: Payment;
}

export type Details =
  | { kind: Exclude<OrderConflict, 'offRate' | 'deliveredAboveFlour'> | 'stepsOutOfOrder'; order: OrderWithState }
  | { kind: 'offRate'; order: OrderWithState; millRateMilliPerKg: number }
  | { kind: 'deliveredAboveFlour'; order: OrderWithState }
  | ({ kind: 'deliveredTwice' | 'sameFlour' } & Repeat)
  | { kind: 'strayPayment'; order: OrderWithState; payment: Payment; orderCustomerName: string | null }
  | { kind: 'writeOff'; paise: number }
  | { kind: 'refused'; change: NamedChange }
  | { kind: 'date' };

export const customerNameOf = async (sql: Sql, id: unknown) =>
  (typeof id === 'string' && (await findSurvivor(sql, id))?.name) || null;

/** Give flour saves a hand-over and its payment together, so entering it twice doubles both. */
async function repeatOf(sql: Sql, order: OrderWithState, delivery: Delivery): Promise<Repeat> {
  const payments = await livePaymentsFor(sql, order.id);
  const takenWith = ({ createdBy, deliveredAt }: Delivery) =>
    payments.filter((taken) => taken.createdBy === createdBy && dayOf(taken.paidAt) === dayOf(deliveredAt)).pop();
  const payment = takenWith(delivery);
  const others = (await liveDeliveriesOf(sql, order.id)).map(takenWith);
  const isPaidTwice = others.some((other) => other && other !== payment);
  return { order, delivery, payment: isPaidTwice ? payment : undefined };
}

/** How one kind of doubt is listed. `isHere` is SQL: a doubt waits until the rows that it speaks of have reached this phone. */
interface Listing {
  isHere: string;
  details(sql: Sql, row: never, doubt: Doubt): Promise<Details>;
}

function about<Table extends TableName>(
  tables: readonly Table[],
  condition: string,
  details: (sql: Sql, row: Subjects[Table], doubt: Doubt) => Promise<Details>,
): Listing {
  const isIn = (table: Table) =>
    `subjectTable = '${table}' AND EXISTS (SELECT 1 FROM ${table} WHERE id = subjectId AND ${condition})`;
  return { isHere: tables.map(isIn).join(' OR '), details };
}

const ENTRY_TABLES = TABLE_NAMES.filter(isEntryTable);
const WITH_ORDER = 'orderId IN (SELECT id FROM orders)';

export const LISTINGS: Record<DoubtKind, Listing> = {
  date: about(ENTRY_TABLES, 'NOT deleted', async () => ({ kind: 'date' })),
  refused: about(ENTRY_TABLES, 'true', async (sql, row, doubt) => {
    const fields = Object.entries(wantedValues(doubt))
      .map(([field, after]) => ({ field, before: fieldsOf(row)[field], after }))
      .filter(({ before, after }) => before !== after);
    const change: Change = { at: doubt.at, by: doubt.createdBy, fields };
    return { kind: 'refused', change: (await namesFor(sql, [change]))[0]! };
  }),
  writeOff: about(['customers'], 'true', async (sql, customer, { at }) => {
    let paise = 0;
    for (const { id, kind, paise: wantedPaise } of await correctionsFor(sql, customer.id, at)) {
      const held = await findRow(sql, 'adjustments', id);
      paise += (held && !held.deleted ? held.amountPaise : 0) - (kind === 'writeOff' ? wantedPaise : -wantedPaise);
    }
    return { kind: 'writeOff', paise };
  }),
  strayPayment: about(['payments'], WITH_ORDER, async (sql, payment) => {
    const order = await requireRow(sql, 'orders', payment.orderId!);
    return { kind: 'strayPayment', payment, order, orderCustomerName: await customerNameOf(sql, order.customerId) };
  }),
  sameFlour: about(['deliveries'], WITH_ORDER, async (sql, delivery) => ({
    kind: 'sameFlour',
    ...(await repeatOf(sql, await requireRow(sql, 'orders', delivery.orderId), delivery)),
  })),
  stepsOutOfOrder: about(['orders'], 'true', async (_, order) => ({ kind: 'stepsOutOfOrder', order })),
};

export async function conflictDetails(sql: Sql, order: OrderWithState, kind: OrderConflict): Promise<Details> {
  if (kind === 'offRate') return { kind, order, millRateMilliPerKg: millRateFor(order, await readMill(sql)) };
  if (kind !== 'deliveredAboveFlour') return { kind, order };
  const deliveries = await liveDeliveriesOf(sql, order.id);
  const delivery = deliveries.filter(({ flourGrams }) => flourGrams > 0).pop()!;
  const isTwice = deliveries.length > 1 && order.flourProducedGrams !== null;
  return isTwice ? { kind: 'deliveredTwice', ...(await repeatOf(sql, order, delivery)) } : { kind, order };
}
