import { NEW_CLOCK, type ClockMemory } from '../clock/clock';
import type { Instant } from '../periods';
import type { Sql } from './database';

/** What this phone alone knows about its books. It is never synced or exported. */
export interface DeviceState {
  cursor: string | null;
  commit: string | null;
  clock: ClockMemory;
  /** Null until the first sync has fetched everything. */
  lastSyncedAt: Instant | null;
  lastBackupAt: Instant | null;
}

const NEW_DEVICE: DeviceState = {
  cursor: null,
  commit: null,
  clock: NEW_CLOCK,
  lastSyncedAt: null,
  lastBackupAt: null,
};

export async function readDeviceState(sql: Sql): Promise<DeviceState> {
  const rows = await sql.all<{ name: string; value: string }>('SELECT name, value FROM device_state');
  return { ...NEW_DEVICE, ...Object.fromEntries(rows.map(({ name, value }) => [name, JSON.parse(value)])) };
}

export function writeDeviceState(sql: Sql, changes: Partial<DeviceState>): Promise<void> {
  return sql.run('REPLACE INTO device_state SELECT key, json_quote(value) FROM json_each(?)', [
    JSON.stringify(changes),
  ]);
}
