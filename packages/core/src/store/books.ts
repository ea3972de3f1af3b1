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
}

/** The time by the server's clock, as last heard. */
export const nowIn = (books: Books): Instant => books.clock() + books.clockOffsetMs;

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
  const { clockOffsetMs } = await database.read(readDeviceState);
  return { ...holder, database, clockOffsetMs };
}
