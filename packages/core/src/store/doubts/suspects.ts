// Narrows many changed rows to the few that may now be wrong, in one query for each kind. `holds` then tests each.
import { fieldsOf, type TableName } from '../../rows/types';
import type { Sql } from '../database';
import { survivorOf } from '../merges';
import type { RowChange } from '../saveRows';
import type { Suspicion } from './holds';
import type { AccountsSince } from './writeOffs';

/** The ids of a table's rows that are new, or in which one of these fields changed. */
function idsIn(changes: RowChange[], table: TableName, ...fields: string[]): string[] {
  const isChanged = ({ row, held }: RowChange) =>
    !held || fields.some((field) => fieldsOf(row)[field] !== fieldsOf(held)[field]);
  return changes.filter((change) => change.table === table && isChanged(change)).map(({ row }) => row.id);
}

/** Each parameter of the statement is a list of ids. */
async function selectSuspects(sql: Sql, statement: string, lists: string[][]): Promise<Suspicion[]> {
  if (lists.every((ids) => !ids.length)) return [];
  const found = await sql.all<Omit<Suspicion, 'wanted'>>(
    statement,
    lists.map((ids) => JSON.stringify(ids)),
  );
  return found.map((suspect) => ({ ...suspect, wanted: '' }));
}

// Deleting an order leaves its payments as an advance, on purpose. Only a payment that changed after that is suspect.
const STRAY_PAYMENTS = `
  SELECT 'strayPayment' AS kind, 'payments' AS subjectTable, p.id AS subjectId, paidAt AS at
  FROM payments p CROSS JOIN orders o ON o.id = p.orderId
  WHERE p.id IN (SELECT value FROM json_each(?1)
      UNION SELECT id FROM payments WHERE deleted = 0 AND orderId IN (SELECT value FROM json_each(?2))
      UNION SELECT id FROM payments WHERE deleted = 0 AND customerId IN (SELECT ${survivorOf('value')} FROM json_each(?3)))
    AND iif(o.deleted, p.id IN (SELECT value FROM json_each(?1)), o.customerId != p.customerId)`;

/** Payments that these changes, or a merge or separation of these customers, may have parted from their orders. */
export const strayPaymentSuspects = (sql: Sql, changes: RowChange[], regroupedIds: string[]) =>
  selectSuspects(sql, STRAY_PAYMENTS, [
    idsIn(changes, 'payments', 'customerId', 'orderId', 'deleted'),
    idsIn(changes, 'orders', 'customerId', 'deleted'),
    regroupedIds,
  ]);

// The later of the two is the subject, so that every phone names the same one.
const SAME_FLOUR = `
  SELECT DISTINCT 'sameFlour' AS kind, 'deliveries' AS subjectTable, max(d.deliveredAt, other.deliveredAt) AS at,
    iif((d.deliveredAt, d.id) > (other.deliveredAt, other.id), d.id, other.id) AS subjectId
  FROM deliveries d CROSS JOIN deliveries other ON other.orderId = d.orderId
  WHERE d.id IN (SELECT value FROM json_each(?1)) AND other.flourGrams = d.flourGrams AND other.createdBy != d.createdBy`;

export const sameFlourSuspects = (sql: Sql, changes: RowChange[]) =>
  selectSuspects(sql, SAME_FLOUR, [idsIn(changes, 'deliveries', 'flourGrams', 'deleted')]);

const STEPS_OUT_OF_ORDER = `
  SELECT 'stepsOutOfOrder' AS kind, 'orders' AS subjectTable, id AS subjectId, receivedAt AS at FROM orders o
  WHERE id IN (SELECT value FROM json_each(?1)
      UNION SELECT orderId FROM deliveries WHERE id IN (SELECT value FROM json_each(?2)))
    AND (groundAt < receivedAt
      OR EXISTS (SELECT 1 FROM deliveries WHERE orderId = o.id AND deliveredAt < ifnull(o.groundAt, o.receivedAt)))`;

export const stepsOutOfOrderSuspects = (sql: Sql, changes: RowChange[]) =>
  selectSuspects(sql, STEPS_OUT_OF_ORDER, [
    idsIn(changes, 'orders', 'receivedAt', 'groundAt', 'deleted'),
    idsIn(changes, 'deliveries', 'deliveredAt', 'deleted'),
  ]);

export const writeOffSuspects = (accounts: AccountsSince): Suspicion[] =>
  [...accounts].map(([subjectId, at]) => ({ kind: 'writeOff', subjectTable: 'customers', subjectId, at, wanted: '' }));
