// `npm run demo`: the real server and app, on a throwaway mill.
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { buildApp } from '../apps/server/src/app';
import { codeSenderFor } from '../apps/server/src/auth/codeSender';
import { openDatabase } from '../apps/server/src/database/open';
import { readSettings } from '../apps/server/src/settings';
import { demoBooks } from './books';
import { fillMill, OWNER, STAFF } from './fillMill';

const WEB_ROOT = fileURLToPath(new URL('../web', import.meta.url));

const folder = mkdtempSync(join(tmpdir(), 'flour-mill-ledger-demo-'));
for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => process.exit(0));
process.on('exit', () => rmSync(folder, { recursive: true, force: true }));

// None of the environment's settings, which could name a real database or mail server.
const settings = readSettings({ DATA_DIR: folder });
const db = await openDatabase(settings);

console.log('Making the demo mill…');
await fillMill({ settings, db }, demoBooks(Date.now()));
const app = await buildApp({ settings, db, clock: Date.now, sendCode: codeSenderFor(settings) }, WEB_ROOT);

// A browser keeps books for each port apart, so on a spare one it cannot open those of a real server.
const address = await app.listen({ host: '127.0.0.1', port: 0 });
console.log(`
The demo is running at ${address}

  1. Open that address, and sign in as ${OWNER}. To see what staff see, use ${STAFF}.
  2. Type the code that then appears here, and choose any PIN.
  3. Open Reports.

The mill and its people are made up. Ctrl+C stops the demo and deletes the mill.
`);
