import { timeAt, type ClockMemory, type Reading } from '../clock/clock';
import type { Instant } from '../periods';
import type { Actor } from '../rules/members';
import { onThisPhone } from '../rules/permissions';
import { Database, type Sql, type Transaction } from './database';
import { readDeviceState, writeDeviceState } from './deviceState';
import { migrate } from './migrations';
import { ensureIndexes } from './withoutIndexes';

export interface Device {
  /** The phone's own clock, which may be wrong. */
  clock(): Reading;
  /** For a row. It may tell when it was made, so it is no secret. */
  newId(): string;
}

/** One mill's books on one device, in one member's hands. */
export interface Books extends Device {
  database: Database;
  millId: string;
  actor: Actor;
  /** A copy of what is stored, so that the time can be told without a read. */
  clockMemory: ClockMemory;
}

export const nowIn = (books: Books): Instant => timeAt(books.clockMemory, books.clock());

/** What permissions are judged by, at this moment. */
export const occasionIn = (books: Books) => onThisPhone(books.actor, nowIn(books));

export async function rememberClock(transaction: Transaction, books: Books, clock: ClockMemory): Promise<void> {
  await writeDeviceState(transaction, { clock });
  // Only once it is stored. A copy that ran ahead of a failed write would date unsent entries against the wrong sync.
  transaction.afterCommit.push(() => (books.clockMemory = clock));
}

// A browser pays for each write, however small, so a new file's pages are twice the usual size. Larger ones would make
// each save write more on a phone. Temporary data stays in memory: Android gives SQLite no folder for it, and the
// browser's build has only six files in all.
const SETTINGS = `
  PRAGMA page_size = 8192;
  PRAGMA journal_mode = WAL;
  PRAGMA synchronous = FULL;
  PRAGMA journal_size_limit = 8388608;
  PRAGMA cache_size = -32768;
  PRAGMA temp_store = MEMORY`;

export async function openBooks(sql: Sql, holder: Device & Pick<Books, 'millId' | 'actor'>): Promise<Books> {
  await sql.script(SETTINGS);
  const database = new Database(sql);
  // A first sync may have been killed halfway, and a migration expects the schema that the last one left.
  await ensureIndexes(database);
  await migrate(database);
  return { ...holder, database, clockMemory: (await database.read(readDeviceState)).clock };
}
