// Narrows a page of pulled rows to the few that two phones may have made wrong together, in a few queries.
import { fieldsOf, type TableName } from '../../rows/types';
import type { Sql } from '../database';
import { IN_LIST } from '../readRows';
import type { RowChange } from '../saveRows';
import type { Suspicion } from './holds';

/** The ids of a table's rows that are new, or in which one of these fields changed. */
function idsIn(changes: RowChange[], table: TableName, ...fields: string[]): string {
  const isChanged = ({ row, held }: RowChange) =>
    !held || fields.some((field) => fieldsOf(row)[field] !== fieldsOf(held)[field]);
  return JSON.stringify(
    changes.filter((change) => change.table === table && isChanged(change)).map(({ row }) => row.id),
  );
}

const SUSPECTS = `
  SELECT 'strayPayment' AS kind, 'payments' AS subjectTable, p.id AS subjectId, paidAt AS at
    FROM payments p CROSS JOIN orders o ON o.id = p.orderId
    WHERE p.id ${IN_LIST} AND (o.deleted OR o.customerId != p.customerId)
  UNION SELECT 'strayPayment', 'payments', p.id, paidAt
    FROM orders o CROSS JOIN payments p ON p.orderId = o.id AND p.deleted = 0
    WHERE o.id ${IN_LIST} AND NOT o.deleted AND o.customerId != p.customerId
  UNION SELECT 'sameFlour', 'deliveries', iif((d.deliveredAt, d.id) > (other.deliveredAt, other.id), d.id, other.id),
      max(d.deliveredAt, other.deliveredAt)
    FROM deliveries d CROSS JOIN deliveries other ON other.orderId = d.orderId
    WHERE d.id ${IN_LIST} AND other.flourGrams = d.flourGrams AND other.createdBy != d.createdBy
  UNION SELECT 'stepsOutOfOrder', 'orders', id, receivedAt FROM orders o
    WHERE id IN (SELECT value FROM json_each(?) UNION SELECT orderId FROM deliveries WHERE id ${IN_LIST})
      AND (groundAt < receivedAt OR EXISTS (SELECT 1 FROM deliveries
        WHERE orderId = o.id AND deliveredAt < ifnull(o.groundAt, o.receivedAt)))`;

export async function suspectsIn(sql: Sql, changes: RowChange[]): Promise<Suspicion[]> {
  const found = await sql.all<Omit<Suspicion, 'wanted'>>(SUSPECTS, [
    idsIn(changes, 'payments', 'customerId', 'orderId', 'deleted'),
    idsIn(changes, 'orders', 'customerId', 'deleted'),
    idsIn(changes, 'deliveries', 'flourGrams', 'deleted'),
    idsIn(changes, 'orders', 'receivedAt', 'groundAt', 'deleted'),
    idsIn(changes, 'deliveries', 'deliveredAt', 'deleted'),
  ]);
  return found.map((suspect) => ({ ...suspect, wanted: '' }));
}
