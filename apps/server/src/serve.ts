import { fileURLToPath } from 'node:url';
import { buildApp } from './app';
import { codeSenderFor } from './auth/codeSender';
import { openDatabase } from './database/open';
import { readSettings } from './settings';

/** The built app lies beside the built server. */
const WEB_ROOT = fileURLToPath(new URL('../web', import.meta.url));

export async function serve(environment: NodeJS.ProcessEnv): Promise<void> {
  const settings = readSettings(environment);
  const db = await openDatabase(settings);
  const app = await buildApp(
    { settings, db, clock: Date.now, sendCode: codeSenderFor(settings) },
    { webRoot: WEB_ROOT, trustProxy: settings.TRUST_PROXY },
  );
  app.addHook('onClose', () => db.destroy());
  for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => void app.close());
  const address = await app.listen({ port: settings.PORT, host: settings.HOST });
  console.log(`Flour Mill Ledger is running at ${address}`);
}
