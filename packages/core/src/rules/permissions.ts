import { dayOf, type Instant } from '../periods';
import type { ProblemCode } from '../problem';
import { changesIn } from '../rows/merge';
import {
  fieldsOf,
  type Booked,
  type EntryTable,
  type Member,
  type Order,
  type Rows,
  type TableName,
  type TableRow,
} from '../rows/types';
import type { OrderWithState } from './orders';

export type Actor = Pick<Member, 'id' | 'role'>;

/** Whether an edit with this stamp was made on the day of `entryAt`. Phone and server each know that their own way. */
export type IsSameDay = (entryAt: Instant, stamp: Instant) => boolean;

/** When an entry happened. Summaries go by this, never by `updatedAt`. */
export const EVENT_TIME_FIELDS = {
  orders: 'receivedAt',
  deliveries: 'deliveredAt',
  payments: 'paidAt',
  adjustments: 'madeAt',
  expenses: 'spentAt',
} as const satisfies Record<EntryTable, string>;

export const eventTimeOf = (table: EntryTable, row: Booked) => fieldsOf(row)[EVENT_TIME_FIELDS[table]] as Instant;

export const isOwner = (actor: Pick<Actor, 'role'>) => actor.role === 'owner';

export const OWNER_ONLY_TABLES: readonly TableName[] = ['expenses', 'invites'];

export const mayRead = (actor: Actor, table: TableName) => isOwner(actor) || !OWNER_ONLY_TABLES.includes(table);

function ownEntryRefusal(actor: Actor, row: Booked, isOnItsDay: boolean): ProblemCode | undefined {
  if (row.createdBy !== actor.id) return 'not_yours';
  if (!isOnItsDay) return 'not_today';
}

function staffOrderRefusal(
  actor: Actor,
  held: OrderWithState,
  sent: Order,
  field: string,
  stamp: Instant,
  isSameDay: IsSameDay,
) {
  const wasFinished = held.finishedAt !== null && held.finishedAt <= stamp;
  const notOwnFromToday = () => ownEntryRefusal(actor, held, isSameDay(held.receivedAt, stamp));
  switch (field) {
    case 'rateFlagged':
      return sent.rateFlagged ? undefined : 'owner_only';
    case 'rateMilliPerKg':
    case 'receivedAt':
      return 'owner_only';
    case 'cancelledAt':
      // Judged by the order as the sender saw it: a grinding that they had not seen outranks the cancellation anyway.
      return sent.cancelledAt === null || sent.flourProducedGrams !== null ? 'owner_only' : undefined;
    case 'flourProducedGrams':
    case 'groundAt':
      if (sent.groundAt === null) return 'owner_only';
      return wasFinished && held.groundAt !== null && !isSameDay(held.groundAt, stamp) ? 'order_finished' : undefined;
    case 'deleted':
      return notOwnFromToday();
    default:
      return notOwnFromToday() ?? (wasFinished ? 'order_finished' : undefined);
  }
}

function staffRefusal(actor: Actor, { table, row }: TableRow, held: Rows[TableName] | undefined, isSameDay: IsSameDay) {
  if (table === 'customers') {
    if (!held) return row.deleted ? 'owner_only' : undefined;
    const isOwners = (field: string) => field === 'deleted' || (field === 'archived' && !row.archived);
    return changesIn(table, held, row).some(({ field }) => isOwners(field)) ? 'owner_only' : undefined;
  }
  if (table !== 'orders' && table !== 'deliveries' && table !== 'payments') return 'owner_only';
  if (!held) return row.createdBy === actor.id ? undefined : 'not_yours';

  const entry = held as Booked;
  return changesIn(table, held, row)
    .map(({ field, stamp }) => {
      if (table === 'orders') return staffOrderRefusal(actor, held as OrderWithState, row, field, stamp, isSameDay);
      if (field === EVENT_TIME_FIELDS[table]) return 'owner_only';
      return ownEntryRefusal(actor, entry, isSameDay(eventTimeOf(table, entry), stamp));
    })
    .find(Boolean);
}

/**
 * Why `actor` may not merge `sent` into the row that is `held`, if there is a reason.
 * Commands ask before they write, and the server asks again.
 */
export function writeRefusal(
  actor: Actor,
  sent: TableRow,
  held: Rows[TableName] | undefined,
  isSameDay: IsSameDay,
): ProblemCode | undefined {
  if (held && fieldsOf(held).createdBy !== fieldsOf(sent.row).createdBy) return 'fixed_field';
  if (!isOwner(actor)) return staffRefusal(actor, sent, held, isSameDay);
  // Access is given by the server's own calls. A restore may add a name, and no more.
  const isNewName = sent.table === 'members' && !held && !sent.row.active;
  if ((sent.table === 'members' && !isNewName) || sent.table === 'invites') return 'fixed_field';
}

export const isSameDayOnDevice = (a: Instant, b: Instant) => dayOf(a) === dayOf(b);

/** Whether the actor may correct or delete an entry now. */
export function mayChangeEntry(actor: Actor, table: EntryTable, row: Booked, now: Instant): boolean {
  return isOwner(actor) || !ownEntryRefusal(actor, row, isSameDayOnDevice(eventTimeOf(table, row), now));
}

/** A delivered or cancelled order is closed, except to the Owner on the day it was finished. */
export function isOpenToEdits(actor: Actor, order: OrderWithState, now: Instant): boolean {
  return order.finishedAt === null || (isOwner(actor) && isSameDayOnDevice(order.finishedAt, now));
}

export function orderActions(actor: Actor, order: OrderWithState, now: Instant) {
  const isLive = !order.deleted;
  const mayDelete = isLive && mayChangeEntry(actor, 'orders', order, now);
  const isOpen = isLive && isOpenToEdits(actor, order, now);
  const hasNoDelivery = order.status === 'ground' && order.flourDeliveredGrams === 0;
  return {
    grind: isLive && order.status === 'received',
    correctFlour: isOpen && (order.status === 'ground' || order.status === 'delivered'),
    deliver: isLive && order.status === 'ground',
    cancel: isLive && (order.status === 'received' || (hasNoDelivery && isOwner(actor))),
    edit: mayDelete && isOpen,
    delete: mayDelete,
  };
}
