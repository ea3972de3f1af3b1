import type { TableName } from '../rows/types';
import type { Subjects } from '../rules/deeds';
import { conflictsOf, type OrderWithState } from '../rules/orders';
import { only, type Sql } from './database';
import { requireRow } from './readRows';

async function isToCheck(sql: Sql, order: OrderWithState): Promise<boolean> {
  if (conflictsOf(order).length) return true;
  const { found } = await only<{ found: number }>(
    sql,
    `SELECT EXISTS (SELECT 1 FROM doubts WHERE settled = 0 AND subjectId IN (SELECT ?1
       UNION ALL SELECT id FROM deliveries WHERE orderId = ?1 AND NOT deleted
       UNION ALL SELECT id FROM payments WHERE orderId = ?1 AND deleted = 0)) AS found`,
    [order.id],
  );
  return found === 1;
}

/** A row, with all that the permissions need to know of it. */
export async function readSubject<Table extends TableName>(sql: Sql, table: Table, id: string) {
  const row = await requireRow(sql, table, id);
  const more = table === 'orders' && { isToCheck: await isToCheck(sql, row as OrderWithState) };
  return { ...row, ...more } as Subjects[Table];
}
