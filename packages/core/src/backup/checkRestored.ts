// Faults between rows, which show only once the rows are saved. Throwing rolls the restore back.
import { TABLE_NAMES } from '../rows/tableLists';
import { TABLES } from '../rows/tables';
import type { Delivery, TableName } from '../rows/types';
import { MAX_DELIVERIES_AN_ORDER } from '../rules/orders';
import type { Sql } from '../store/database';
import { IN_LIST } from '../store/readRows';
import { damaged } from './faults';

/** Refuses a restore that added an entry without its customer or order. */
export async function checkParents(sql: Sql, lastOldRowids: Record<TableName, number>): Promise<void> {
  for (const table of TABLE_NAMES) {
    const { parent } = TABLES[table];
    if (!parent) continue;
    const { field: column, table: parents } = parent;
    // A delivery that has a customer has its order, which saves looking up nearly all of them.
    const [orphan] = await sql.all<{ id: string; parentId: string }>(
      `SELECT id, ${column} AS parentId FROM ${table} t WHERE rowid > ? ${table === 'deliveries' ? 'AND customerId IS NULL' : ''}
         AND NOT EXISTS (SELECT 1 FROM ${parents} WHERE id = t.${column}) LIMIT 1`,
      [lastOldRowids[table]],
    );
    if (orphan) throw damaged('no_parent', { table, parents }, `row ${orphan.id} has ${column} ${orphan.parentId}`);
  }
}

/** Asked after each piece: every delivery that is saved reads all of its order's, so a vast order would take hours. */
export async function checkDeliveryCounts(sql: Sql, deliveries: Delivery[]): Promise<void> {
  const [crowded] = await sql.all<{ orderId: string }>(
    `SELECT orderId FROM deliveries WHERE orderId ${IN_LIST} GROUP BY orderId HAVING count(*) > ${MAX_DELIVERIES_AN_ORDER}`,
    [JSON.stringify(deliveries.map(({ orderId }) => orderId))],
  );
  if (crowded) throw damaged('too_many_deliveries', { max: MAX_DELIVERIES_AN_ORDER }, `order ${crowded.orderId}`);
}
