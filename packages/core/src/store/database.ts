import { Mutex } from 'async-mutex';

export type SqlValue = string | number | null;

/** All that the store asks of SQLite. The phone, the browser and Node each supply one. */
export interface Sql {
  all<Row>(statement: string, parameters?: SqlValue[]): Promise<Row[]>;
  run(statement: string, parameters?: SqlValue[]): Promise<void>;
  script(statements: string): Promise<void>;
  close(): Promise<void>;
}

/** What a transaction did, for those who refresh screens or start a sync. */
interface Effects {
  rowsChanged: boolean;
  queued: boolean;
}

export type Transaction = Sql & { effects: Effects; afterCommit: (() => unknown)[] };

/** One connection with one queue. Reads wait in it too, so they never see half a transaction. */
export class Database {
  private readonly queue = new Mutex();
  private readonly listeners = new Set<(effects: Effects) => void>();

  constructor(private readonly sql: Sql) {}

  read<Result>(work: (sql: Sql) => Promise<Result>): Promise<Result> {
    return this.queue.runExclusive(() => work(this.sql));
  }

  async write<Result>(work: (transaction: Transaction) => Promise<Result>): Promise<Result> {
    const effects: Effects = { rowsChanged: false, queued: false };
    const result = await this.queue.runExclusive(async () => {
      await this.sql.script('BEGIN IMMEDIATE');
      try {
        const transaction: Transaction = { ...this.sql, effects, afterCommit: [] };
        const value = await work(transaction);
        await this.sql.script('COMMIT');
        for (const finish of transaction.afterCommit) finish();
        return value;
      } catch (error) {
        // On a full disk SQLite has rolled back already, and refuses to do so twice.
        await this.sql.script('ROLLBACK').catch(() => undefined);
        throw error;
      }
    });
    for (const listener of this.listeners) listener(effects);
    return result;
  }

  onCommit(listener: (effects: Effects) => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  close(): Promise<void> {
    return this.queue.runExclusive(() => this.sql.close());
  }
}

/** The one row that a query always returns, such as an aggregate. */
export async function only<Row>(sql: Sql, statement: string, parameters?: SqlValue[]): Promise<Row> {
  return (await sql.all<Row>(statement, parameters))[0]!;
}
