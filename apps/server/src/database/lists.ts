import { PostgresAdapter, sql } from 'kysely';
import type { Db } from './schema';

/**
 * A list as a table with one JSON column, `value`. It is the only SQL that differs between the two databases.
 * One parameter costs far less to build, send and plan than thousands. The LIMIT makes SQLite parse each item once,
 * and not once for each column that is read from it.
 */
export function listTable(db: Db, items: unknown[]) {
  const list = JSON.stringify(items);
  return db.getExecutor().adapter instanceof PostgresAdapter
    ? sql`jsonb_array_elements(${list}) AS list`
    : sql`(SELECT jsonb(value) AS value FROM json_each(${list}) LIMIT -1 OFFSET 0) AS list`;
}

export const isInList = (db: Db, column: string, values: string[]) =>
  sql<boolean>`${sql.ref(column)} IN (SELECT value ->> 0 FROM ${listTable(
    db,
    values.map((value) => [value]),
  )})`;
