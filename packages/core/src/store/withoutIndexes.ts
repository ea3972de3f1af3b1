// A large write goes without the query indexes, and builds them afterwards: one sort is much cheaper than a million
// scattered inserts. Until then no query may run, since one that names its index would fail.
import type { Database, Sql } from './database';

/** Saving and sending a row need the unique indexes, the outbox's, and the one that finds an order's deliveries. */
const QUERY_INDEXES = `SELECT name, sql FROM sqlite_schema
  WHERE type = 'index' AND sql LIKE 'CREATE INDEX%' AND tbl_name != 'outbox' AND name != 'deliveries_by_order'`;

/** Their definitions wait in a table, so they outlast a kill. Safe to repeat. */
export async function dropIndexes(transaction: Sql): Promise<void> {
  const indexes = await transaction.all<{ name: string }>(QUERY_INDEXES);
  await transaction.script(`
    CREATE TABLE IF NOT EXISTS dropped_indexes (name TEXT NOT NULL, sql TEXT NOT NULL) STRICT;
    INSERT INTO dropped_indexes ${QUERY_INDEXES};
    ${indexes.map(({ name }) => `DROP INDEX ${name}`).join(';')}`);
}

async function buildIndexes(transaction: Sql): Promise<void> {
  const indexes = await transaction.all<{ sql: string }>('SELECT sql FROM dropped_indexes');
  await transaction.script([...indexes.map(({ sql }) => sql), 'DROP TABLE dropped_indexes'].join(';'));
}

/** Builds whatever `dropIndexes` has left unbuilt. */
export async function ensureIndexes(database: Database): Promise<void> {
  const waiting = await database.read((sql) => sql.all("SELECT 1 FROM sqlite_schema WHERE name = 'dropped_indexes'"));
  if (waiting.length) await database.write(buildIndexes);
}

/** For a write that is one transaction. */
export async function withoutIndexes(transaction: Sql, write: () => Promise<void>): Promise<void> {
  await dropIndexes(transaction);
  await write();
  await buildIndexes(transaction);
}
