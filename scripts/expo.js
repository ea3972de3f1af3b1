// Runs Expo's command in the app's folder, with no account and no telemetry.
import { spawnSync } from 'node:child_process';
import { createRequire } from 'node:module';
import { resolve } from 'node:path';
import { parseArgs } from 'node:util';
import { writeServiceWorker } from './serviceWorker.js';

const APP = 'apps/mobile';

const cli = createRequire(import.meta.url).resolve('expo/bin/cli');
const [command, ...options] = process.argv.slice(2);
// Hermes's compiler has no build for Linux on Arm.
const lacksHermes = command === 'export' && process.platform === 'linux' && process.arch === 'arm64';

const { status } = spawnSync(process.execPath, [cli, command, ...options, ...(lacksHermes ? ['--no-bytecode'] : [])], {
  cwd: APP,
  stdio: 'inherit',
  env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...process.env },
});
if (status !== 0) process.exit(status ?? 1);

const { values } = parseArgs({
  args: options,
  options: { platform: { type: 'string' }, 'output-dir': { type: 'string', default: 'dist' } },
  strict: false,
});
if (command === 'export' && values.platform === 'web') writeServiceWorker(resolve(APP, values['output-dir']));
