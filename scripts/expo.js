// Runs Expo's command in the app's folder, with no account and no telemetry.
import { spawnSync } from 'node:child_process';
import { createRequire } from 'node:module';

const cli = createRequire(import.meta.url).resolve('expo/bin/cli');
const [command, ...options] = process.argv.slice(2);
// Hermes's compiler has no build for Linux on Arm.
const lacksHermes = command === 'export' && process.platform === 'linux' && process.arch === 'arm64';

const { status } = spawnSync(process.execPath, [cli, command, ...options, ...(lacksHermes ? ['--no-bytecode'] : [])], {
  cwd: 'apps/mobile',
  stdio: 'inherit',
  env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...process.env },
});
process.exit(status ?? 1);
