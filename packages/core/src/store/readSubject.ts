import type { TableName } from '../rows/types';
import { subjectOf, type Subjects } from '../rules/deeds';
import { conflictsOf, type OrderWithState } from '../rules/orders';
import { only, type Sql } from './database';
import { requireRow } from './readRows';

/** Whether the order, or one of its deliveries or payments, is on the Owner's list. */
export async function isToCheck(sql: Sql, order: OrderWithState): Promise<boolean> {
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
  const subject = subjectOf(table, await requireRow(sql, table, id));
  // Being on the list keeps a finished order open to changes. An unfinished one is open anyway.
  const isFinished = subject.table === 'orders' && subject.row.finishedAt !== null;
  return (
    isFinished ? { ...subject.row, isToCheck: await isToCheck(sql, subject.row) } : subject.row
  ) as Subjects[Table];
}
