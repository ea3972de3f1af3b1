import { cpSync, rmSync } from 'node:fs';
import { globalAgent } from 'node:http';
import { buildApp } from '../../src/app';
import { readContact } from '../../src/auth/contact';
import { openDatabase } from '../../src/database/open';
import { readSettings } from '../../src/settings';
import { copyPostgresDatabase } from './postgres';
import { scratchFolder } from './scratch';

/** The real server on a loopback port, with a clock that a test can set and the codes that it would have sent. */
export async function startServer({
  databaseUrl = undefined,
  webRoot = undefined,
  clock = undefined,
  dataDir = scratchFolder(),
  environment = {},
} = {}) {
  const settings = readSettings({ DATA_DIR: dataDir, DATABASE_URL: databaseUrl, ...environment });
  const codes = new Map();
  const copies = [];
  let aheadMs = 0;
  let app;

  function fillDataDir(folder) {
    rmSync(dataDir, { recursive: true });
    if (folder) cpSync(folder, dataDir, { recursive: true });
  }

  function copyDataDir() {
    const copy = scratchFolder();
    copies.push(copy);
    cpSync(dataDir, copy, { recursive: true });
    return () => fillDataDir(copy);
  }

  async function whileStopped(work) {
    await server.stop();
    const result = await work();
    await server.start();
    return result;
  }

  const server = {
    url: '',
    dataDir,
    db: undefined,
    /** Set this to make a send fail or wait. */
    afterSend: undefined,
    now: clock ?? (() => Date.now() + aheadMs),
    setTime: (iso) => void (aheadMs = Date.parse(iso) - Date.now()),
    advance: (ms) => void (aheadMs += ms),
    codeFor: (contact) => codes.get(readContact(contact)),

    async start() {
      server.db = await openDatabase(settings);
      const sendCode = async (contact, code) => {
        codes.set(contact, code);
        await server.afterSend?.();
        return 'console' as const;
      };
      app = await buildApp({ settings, db: server.db, clock: server.now, sendCode }, webRoot);
      server.url = await app.listen({ host: '127.0.0.1', port: server.url ? Number(new URL(server.url).port) : 0 });
    },

    async stop() {
      const closing = app.close();
      app.server.closeAllConnections();
      await closing;
      // Or the next call would reuse a socket that has just been closed.
      for (const socket of Object.values(globalAgent.freeSockets).flat()) socket.destroy();
      await server.db.destroy();
    },

    /** Copies the database, and returns a function that puts the server back to that copy. */
    async snapshot() {
      const putBack = await whileStopped(() => (databaseUrl ? copyPostgresDatabase(databaseUrl) : copyDataDir()));
      return () => whileStopped(putBack);
    },

    replaceData: (folder = undefined) => whileStopped(() => fillDataDir(folder)),

    async dispose() {
      await server.stop();
      for (const folder of [dataDir, ...copies]) rmSync(folder, { recursive: true, force: true });
    },
  };
  await server.start();
  return server;
}
