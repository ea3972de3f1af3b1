import type { ProblemCode } from '../problem';
import type { FieldGroup } from '../rows/tableLists';
import { TABLES } from '../rows/tables';
import { fieldsOf, type Order, type Rows, type Stamped, type TableName } from '../rows/types';
import { isWriteBack } from './balance';
import type { OrderWithState } from './orders';
import { isWalkIn } from './walkIn';

/** Something that a person does to a row. A button names one, and a change that arrives is sorted into them. */
export type Deed =
  | 'add'
  | 'change'
  | 'redate'
  | 'reprice'
  | 'grind'
  | 'regrind'
  | 'deliver'
  | 'cancel'
  | 'cancelGround'
  | 'delete'
  | 'archive'
  | 'bringBack'
  | 'settle'
  | 'merge'
  | 'nameWalkIn'
  | 'changeAuthor';

/** An order comes with its state, and may say whether it is on the Owner's list to check. */
export type Subjects = Omit<Rows, 'orders'> & { orders: OrderWithState & { isToCheck?: boolean } };

export type Subject = { [Table in TableName]: { table: Table; row: Subjects[Table] } }[TableName];

export const subjectOf = <Table extends TableName>(table: Table, row: Subjects[Table]) => ({ table, row }) as Subject;

/** Judged by the order as the canceller saw it: a grinding that they had not seen outranks the cancellation anyway. */
export const cancelDeedFor = (order: Pick<Order, 'groundAt'>): Deed =>
  order.groundAt === null ? 'cancel' : 'cancelGround';

export const grindDeedFor = (order: Pick<Order, 'groundAt'>): Deed => (order.groundAt === null ? 'grind' : 'regrind');

function orderDeedOf(field: string, held: Order, sent: Order): Deed | undefined {
  switch (field) {
    case 'rateMilliPerKg':
      return 'reprice';
    case 'flourProducedGrams':
      return sent.groundAt === null ? 'cancelGround' : grindDeedFor(held);
    case 'expectedYieldBps':
    case 'assumedFlourGrams':
      return grindDeedFor(held);
    case 'groundDayOnly':
      return 'redate';
    case 'cancelledAt':
      return sent.cancelledAt === null ? 'settle' : cancelDeedFor(sent);
    case 'cancelsGrinding':
      return 'cancelGround';
    case 'rateFlagged':
      return 'settle';
    case 'workSeen':
      return sent.workSeen === null ? 'settle' : 'delete';
  }
}

/** What it is to set one group of `held`'s fields to `sent`'s values. */
export function deedOf(table: TableName, [{ name: field }]: FieldGroup, held: Stamped, sent: Stamped): Deed {
  const value = fieldsOf(sent)[field];
  if (field === 'createdBy') return 'changeAuthor';
  if (field === 'deleted') return value ? 'delete' : 'bringBack';
  if (field === 'archived') return value ? 'archive' : 'bringBack';
  if (field === 'mergedInto') return 'merge';
  if (field === 'customerId' && isWalkIn(fieldsOf(held).customerId)) return 'nameWalkIn';
  if (field === 'ordersSeen') return value === null ? 'bringBack' : 'archive';
  if (field === TABLES[table].eventTime || field === 'dayOnly') return 'redate';
  if (table === 'doubts') return 'settle';
  return (table === 'orders' && orderDeedOf(field, held as Order, sent as Order)) || 'change';
}

function orderObstacle(deed: Deed, { status, flourDeliveredGrams }: OrderWithState): ProblemCode | undefined {
  switch (deed) {
    case 'grind':
    case 'regrind':
      return status === 'cancelled' ? 'order_finished' : undefined;
    case 'deliver':
      if (status === 'received') return 'order_not_ground';
      return status === 'ground' ? undefined : 'order_finished';
    case 'cancel':
    case 'cancelGround':
      if (status === 'cancelled') return 'order_finished';
      return status === 'delivered' || flourDeliveredGrams > 0 ? 'order_has_deliveries' : undefined;
  }
}

/**
 * Why the row's own state rules a deed out, whoever asks. Buttons and commands ask this. The server does not,
 * because the phone that did the deed may not have seen that state.
 */
export function obstacleTo(deed: Deed, { table, row }: Subject): ProblemCode | undefined {
  if (table === 'adjustments' && isWriteBack(row)) return 'follows_payment';
  if (table === 'customers' || !('deleted' in row)) return undefined;
  if (row.deleted) return deed === 'bringBack' ? undefined : 'not_found';
  if (deed === 'bringBack') return 'not_found';
  return table === 'orders' ? orderObstacle(deed, row) : undefined;
}
