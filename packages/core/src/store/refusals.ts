import type { ProblemCode } from '../problem';
import { readStoredRow } from '../rows/stored';
import type { TableName, TableRow } from '../rows/types';
import type { Books } from './books';
import type { Sql } from './database';

/** A change that the server would not take, kept readable until it is dismissed. */
export type Refusal = TableRow & { id: number; code: ProblemCode; customerName: string | null };

export function recordRefusal(sql: Sql, { table, row }: TableRow, code: string): Promise<void> {
  return sql.run('INSERT OR IGNORE INTO refusals (tableName, rowId, stamp, payload, code) VALUES (?, ?, ?, ?, ?)', [
    table,
    row.id,
    row.updatedAt,
    JSON.stringify(row),
    code,
  ]);
}

export function listRefusals(books: Books): Promise<Refusal[]> {
  return books.database.read(async (sql) => {
    const found = await sql.all<Omit<Refusal, 'table' | 'row'> & { tableName: TableName; payload: string }>(
      `SELECT id, code, tableName, payload, (SELECT name FROM customers WHERE id = coalesce(payload ->> 'customerId',
         (SELECT customerId FROM orders WHERE id = payload ->> 'orderId'))) AS customerName
       FROM refusals ORDER BY id DESC`,
    );
    return found.map(({ tableName, payload, ...rest }) => ({ ...rest, ...readStoredRow(tableName, payload) }));
  });
}

export function dismissRefusal(books: Books, id: number): Promise<void> {
  return books.database.write((transaction) => {
    transaction.effects.rowsChanged = true;
    return transaction.run('DELETE FROM refusals WHERE id = ?', [id]);
  });
}
