import { dayOf, type Instant } from '../../periods';
import type { Change } from '../../rows/history';
import { isEntryTable, TABLE_NAMES } from '../../rows/tableLists';
import {
  DOUBT_KINDS,
  fieldsOf,
  type Delivery,
  type Doubt,
  type DoubtKind,
  type Payment,
  type TableName,
} from '../../rows/types';
import { subjectOf, type Subject, type Subjects } from '../../rules/deeds';
import { conflictsOf, type OrderConflict, type OrderWithState } from '../../rules/orders';
import { millRateFor } from '../../rules/rates';
import type { Books } from '../books';
import { only, type Sql } from '../database';
import { wantedValues } from '../doubts/refusedChange';
import { correctionsFor } from '../doubts/writeOffs';
import { survivorIdOf } from '../merges';
import { findRow, liveDeliveriesOf, livePaymentsFor, readMill, requireRow, selectRows } from '../readRows';
import { namesFor, type NamedChange } from './history';

/** A hand-over that may repeat another. */
interface Repeat {
  order: OrderWithState;
  delivery: Delivery;
  /** The money that was taken with it, if money was taken with the other hand-over too. */
  payment?: Payment;
}

type Details =
  | { kind: Exclude<OrderConflict, 'offRate' | 'deliveredAboveFlour'> | 'stepsOutOfOrder'; order: OrderWithState }
  | { kind: 'offRate'; order: OrderWithState; millRateMilliPerKg: number }
  | { kind: 'deliveredAboveFlour'; order: OrderWithState }
  | ({ kind: 'deliveredTwice' | 'sameFlour' } & Repeat)
  | { kind: 'strayPayment'; order: OrderWithState; payment: Payment; orderCustomerName: string | null }
  | { kind: 'writeOff'; paise: number }
  | { kind: 'refused'; change: NamedChange }
  | { kind: 'date' };

/** One item of the Owner's list. */
export type ToCheck = Details & {
  id: string;
  at: Instant;
  subject: Subject;
  /** The doubt behind it. Without one it is a conflict within an order. */
  doubt?: Doubt;
  customerName: string | null;
  /** Who made the entry, or asked for the change. */
  memberName: string | null;
};

/** More come into view as these are settled. */
const ITEMS_SHOWN = 30;

const customerNameOf = async (sql: Sql, id: unknown) =>
  (typeof id === 'string' && (await findRow(sql, 'customers', await survivorIdOf(sql, id)))?.name) || null;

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

const LISTINGS: Record<DoubtKind, Listing> = {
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
const HAS_ITS_ROWS = `CASE kind ${DOUBT_KINDS.map((kind) => `WHEN '${kind}' THEN ${LISTINGS[kind].isHere}`).join(' ')} END`;

/** Two phones can raise the same doubt. The earliest stands for both. */
const OPEN_DOUBTS = `SELECT id, min(at) FROM doubts WHERE settled = 0 AND ${HAS_ITS_ROWS} GROUP BY kind, subjectId, wanted`;

async function conflictDetails(sql: Sql, order: OrderWithState, kind: OrderConflict): Promise<Details> {
  if (kind === 'offRate') return { kind, order, millRateMilliPerKg: millRateFor(order, await readMill(sql)) };
  if (kind !== 'deliveredAboveFlour') return { kind, order };
  const deliveries = await liveDeliveriesOf(sql, order.id);
  const delivery = deliveries.filter(({ flourGrams }) => flourGrams > 0).pop()!;
  const isTwice = deliveries.length > 1 && order.flourProducedGrams !== null;
  return isTwice ? { kind: 'deliveredTwice', ...(await repeatOf(sql, order, delivery)) } : { kind, order };
}

async function namesOf(sql: Sql, { table, row }: Subject, memberId: unknown) {
  const owner = table === 'deliveries' ? await findRow(sql, 'orders', row.orderId) : row;
  const customerId = table === 'customers' ? row.id : owner && fieldsOf(owner).customerId;
  const member = typeof memberId === 'string' ? await findRow(sql, 'members', memberId) : undefined;
  return { customerName: await customerNameOf(sql, customerId), memberName: member?.displayName ?? null };
}

/** The oldest first. */
export function listToCheck(books: Books): Promise<ToCheck[]> {
  return books.database.read(async (sql) => {
    const items: ToCheck[] = [];
    for (const order of await selectRows(
      sql,
      'orders',
      `WHERE conflicts > 0 ORDER BY receivedAt LIMIT ${ITEMS_SHOWN}`,
    )) {
      const subject = subjectOf('orders', order);
      const shared = { at: order.receivedAt, subject, ...(await namesOf(sql, subject, order.createdBy)) };
      for (const kind of conflictsOf(order)) {
        items.push({ ...shared, ...(await conflictDetails(sql, order, kind)), id: `${order.id} ${kind}` });
      }
    }
    const clauses = `WHERE id IN (SELECT id FROM (${OPEN_DOUBTS})) ORDER BY at LIMIT ${ITEMS_SHOWN}`;
    for (const doubt of await selectRows(sql, 'doubts', clauses)) {
      const subject = subjectOf(doubt.subjectTable, await requireRow(sql, doubt.subjectTable, doubt.subjectId));
      const memberId = doubt.kind === 'refused' ? doubt.createdBy : fieldsOf(subject.row).createdBy;
      const shared = { id: doubt.id, at: doubt.at, subject, doubt, ...(await namesOf(sql, subject, memberId)) };
      items.push({ ...shared, ...(await LISTINGS[doubt.kind].details(sql, subject.row as never, doubt)) });
    }
    return items.sort((a, b) => a.at - b.at).slice(0, ITEMS_SHOWN);
  });
}

export async function countToCheck(books: Books): Promise<number> {
  const statement = `SELECT (SELECT ifnull(sum(conflicts), 0) FROM orders WHERE conflicts > 0)
    + (SELECT count(*) FROM (${OPEN_DOUBTS})) AS count`;
  return (await books.database.read((sql) => only<{ count: number }>(sql, statement))).count;
}
