import type { Instant } from '../periods';
import type { Actor } from '../rules/permissions';
import { Database, type Sql } from './database';
import { readDeviceState } from './deviceState';
import { migrate } from './migrations';

export interface Device {
  /** The phone's own clock, which may be wrong. */
  clock(): Instant;
  newId(): string;
}

/** One mill's books on one device, in one member's hands. */
export interface Books extends Device {
  database: Database;
  millId: string;
  actor: Actor;
  clockOffsetMs: number;
  /** The server's time at the last sync. */
  earliestNow: Instant;
}

/** The time by the server's clock, as last heard. A phone whose clock jumps back, as after a flat battery, waits at that. */
export const nowIn = (books: Books): Instant => Math.max(books.clock() + books.clockOffsetMs, books.earliestNow);

const SETTINGS = `
  PRAGMA journal_mode = WAL;
  PRAGMA synchronous = FULL;
  PRAGMA journal_size_limit = 8388608;
  PRAGMA cache_size = -32768;
  PRAGMA temp_store = MEMORY`;

export async function openBooks(sql: Sql, holder: Device & Pick<Books, 'millId' | 'actor'>): Promise<Books> {
  await sql.script(SETTINGS);
  const database = new Database(sql);
  await migrate(database);
  const { clockOffsetMs, lastSyncedAt } = await database.read(readDeviceState);
  return { ...holder, database, clockOffsetMs, earliestNow: lastSyncedAt ?? 0 };
}
