import { NEW_CLOCK, type ClockMemory } from '../clock/clock';
import type { Instant } from '../periods';
import type { Sql } from './database';

/** What this phone alone knows about its books. It is never synced or exported. */
interface DeviceState {
  cursor: string | null;
  commit: string | null;
  clock: ClockMemory;
  /** Null until the first sync has fetched everything. */
  lastSyncedAt: Instant | null;
  /** How far a first sync of several pages has come. */
  download: { fetchedRows: number; aboutRows: number } | null;
  lastBackupAt: Instant | null;
  /** Some came with an earlier mill's books, and the server is yet to hear them. */
  hasCarriedRevocations: boolean;
}

const NEW_DEVICE: DeviceState = {
  cursor: null,
  commit: null,
  clock: NEW_CLOCK,
  lastSyncedAt: null,
  download: null,
  lastBackupAt: null,
  hasCarriedRevocations: false,
};

const IS_STATE = `name IN ('${Object.keys(NEW_DEVICE).join("', '")}')`;

export async function readDeviceState(sql: Sql): Promise<DeviceState> {
  const rows = await sql.all<{ name: string; value: string }>(`SELECT name, value FROM device_state WHERE ${IS_STATE}`);
  return { ...NEW_DEVICE, ...Object.fromEntries(rows.map(({ name, value }) => [name, JSON.parse(value)])) };
}

/** SQL for one part of the state. It is NULL on a new phone. */
export const deviceValue = (name: keyof DeviceState) =>
  `(SELECT value ->> '$' FROM device_state WHERE name = '${name}')`;

export function writeDeviceState(sql: Sql, changes: Partial<DeviceState>): Promise<void> {
  return sql.run('REPLACE INTO device_state SELECT key, json_quote(value) FROM json_each(?)', [
    JSON.stringify(changes),
  ]);
}

/** The lists stay. */
export const resetDeviceState = (sql: Sql) => sql.run(`DELETE FROM device_state WHERE ${IS_STATE}`);

/**
 * Sets that only grow. Each item has a row of its own, named "list item", so that a sync need not read or rewrite them.
 * - `revocations`: the server's signed lines, each of which says that some access has ended.
 * - `changedRows`: "table id" of each row that staff changed on this phone, if it does not name them as its author.
 */
export const DEVICE_LISTS = ['revocations', 'changedRows'] as const;

type DeviceList = (typeof DEVICE_LISTS)[number];

export async function readDeviceList(sql: Sql, list: DeviceList): Promise<string[]> {
  const rows = await sql.all<{ name: string }>('SELECT name FROM device_state WHERE name GLOB ?', [`${list} *`]);
  return rows.map(({ name }) => name.slice(list.length + 1));
}

export function addToDeviceList(sql: Sql, list: DeviceList, items: string[]): Promise<void> {
  return sql.run("INSERT OR IGNORE INTO device_state SELECT ? || ' ' || value, 'true' FROM json_each(?)", [
    list,
    JSON.stringify(items),
  ]);
}
