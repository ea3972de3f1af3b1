import { setTimeout as wait } from 'node:timers/promises';
import { fileURLToPath } from 'node:url';
import { buildApp } from './app';
import { codeSenderFor } from './auth/codeSender';
import { openDatabase } from './database/open';
import { readSettings } from './settings';

/** The built app lies beside the built server. */
const WEB_ROOT = fileURLToPath(new URL('../web', import.meta.url));
const STOP_WITHIN_MS = 3000;

export async function serve(environment: NodeJS.ProcessEnv): Promise<void> {
  const settings = readSettings(environment);
  const db = await openDatabase(settings);
  const app = await buildApp({ settings, db, clock: Date.now, sendCode: codeSenderFor(settings) }, WEB_ROOT);
  app.addHook('onClose', () => db.destroy());
  // Closing waits for every open connection. Cutting one loses nothing: a phone sends again what was not answered.
  const stop = () => void Promise.race([app.close(), wait(STOP_WITHIN_MS)]).finally(() => process.exit(0));
  for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, stop);
  const address = await app.listen({ port: settings.PORT, host: settings.HOST });
  console.log(`Flour Mill Ledger is running at ${address}`);
}
