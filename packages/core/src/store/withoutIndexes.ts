import type { Sql } from './database';

/**
 * Runs a large write with the query indexes gone, and builds them afterwards: one sort is much cheaper than a million
 * scattered inserts. Only for use inside a transaction, whose rollback brings them back.
 */
export async function withoutIndexes(transaction: Sql, write: () => Promise<void>): Promise<void> {
  // Saving a row needs the unique indexes, which have no SQL of their own, and an order's deliveries.
  const indexes = await transaction.all<{ name: string; sql: string }>(
    "SELECT name, sql FROM sqlite_schema WHERE type = 'index' AND sql IS NOT NULL AND name != 'deliveries_by_order'",
  );
  await transaction.script(indexes.map(({ name }) => `DROP INDEX ${name}`).join(';'));
  await write();
  await transaction.script(indexes.map(({ sql }) => sql).join(';'));
}
