import { dayOf } from '../../periods';
import { stampOf } from '../../rows/stamps';
import { eventTimeOf, groupOf, isEntry } from '../../rows/tableLists';
import { fieldsOf, tableRow, type Doubt, type DoubtKind, type TableRow } from '../../rows/types';
import { conflictsOf } from '../../rules/orders';
import type { Sql } from '../database';
import { isSameCustomer } from '../merges';
import { findRow, liveDeliveriesOf } from '../readRows';
import { wantedValues } from './refusedChange';
import { correctionsFor } from './writeOffs';

export type Suspicion = Pick<Doubt, 'kind' | 'subjectTable' | 'subjectId' | 'at' | 'wanted'>;

type Test = (sql: Sql, subject: TableRow, suspicion: Suspicion) => Promise<boolean> | boolean;

const TESTS: Record<DoubtKind, Test> = {
  /** Also while the entry is deleted, when the list hides it: it may be brought back. */
  date(_, subject, { at }) {
    if (!isEntry(subject)) return false;
    return eventTimeOf(subject.table, subject.row) === at || fieldsOf(subject.row).groundAt === at;
  },

  /** Until the field has the wanted value, or someone sets it again. */
  refused: (_, { table, row }, suspicion) =>
    Object.entries(wantedValues(suspicion)).some(
      ([field, value]) => fieldsOf(row)[field] !== value && stampOf(row, groupOf(table, field)) < suspicion.at,
    ),

  writeOff: async (sql, { row }, { at }) => (await correctionsFor(sql, row.id, at)).length > 0,

  /** A payment for an order that is deleted, or is now someone else's. */
  async strayPayment(sql, { table, row }) {
    if (table !== 'payments' || row.deleted || !row.orderId) return false;
    const order = await findRow(sql, 'orders', row.orderId);
    if (!order) return false;
    return order.deleted || !(await isSameCustomer(sql, order.customerId, row.customerId));
  },

  /** Two people handed over the same weight of one order on one day. */
  async sameFlour(sql, { table, row }) {
    if (table !== 'deliveries' || row.deleted || !row.flourGrams) return false;
    const order = await findRow(sql, 'orders', row.orderId);
    // More flour than was ground is listed as a conflict of the order.
    if (!order || order.deleted || conflictsOf(order).includes('deliveredAboveFlour')) return false;
    return (await liveDeliveriesOf(sql, order.id)).some(
      (other) =>
        other.createdBy !== row.createdBy &&
        other.flourGrams === row.flourGrams &&
        dayOf(other.deliveredAt) === dayOf(row.deliveredAt),
    );
  },

  async stepsOutOfOrder(sql, { table, row }) {
    if (table !== 'orders' || row.deleted) return false;
    const [firstDelivery] = await liveDeliveriesOf(sql, row.id);
    const steps = [row.receivedAt, row.groundAt, firstDelivery?.deliveredAt ?? null];
    const days = steps.filter((at) => at !== null).map(dayOf);
    return days.some((day, index) => index > 0 && day < days[index - 1]!);
  },
};

/** Whether there is still something to check. A subject that has yet to reach this phone proves nothing either way. */
export async function holds(sql: Sql, suspicion: Suspicion): Promise<boolean> {
  const { kind, subjectTable, subjectId } = suspicion;
  const row = await findRow(sql, subjectTable, subjectId);
  return !row || TESTS[kind](sql, tableRow(subjectTable, row), suspicion);
}
