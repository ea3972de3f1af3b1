import { TABLE_NAMES } from '../rows/tableLists';
import { TABLES } from '../rows/tables';
import type { TableName } from '../rows/types';
import type { Sql } from '../store/database';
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
