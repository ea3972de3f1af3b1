import { rmSync } from 'node:fs';
import { inject, onTestFinished } from 'vitest';
import { newPostgresDatabase } from './postgres';
import { scratchFolder } from './scratch';
import { startServerProcess } from './serverProcess';
import { startServer } from './testServer';
import { withApi } from './withApi';

// Each of these cleans up when its test ends.

export const DATABASES = ['SQLite', 'PostgreSQL'];

export const databaseUrlFor = async (database) =>
  database === 'PostgreSQL' ? newPostgresDatabase(inject('postgresFolder')) : undefined;

export async function serverOn(database, time = '2026-01-30T10:00:00+05:30', environment = {}) {
  const server = await startServer({ databaseUrl: await databaseUrlFor(database), environment });
  server.setTime(time);
  onTestFinished(server.dispose);
  return withApi(server);
}

/** Starts a stand-in for someone else's server, and returns its host and port. */
export async function listening(server) {
  const socket = await new Promise((resolve) => {
    const started = server.listen(0, '127.0.0.1', () => resolve(started));
  });
  onTestFinished(() => {
    server.close();
    server.closeAllConnections?.();
  });
  return `127.0.0.1:${socket.address().port}`;
}

export function folderForTest() {
  const folder = scratchFolder();
  onTestFinished(() => rmSync(folder, { recursive: true, force: true }));
  return folder;
}

export async function processForTest(settings) {
  const server = await startServerProcess({ DATA_DIR: folderForTest(), ...settings });
  onTestFinished(server.kill);
  return withApi(server);
}
