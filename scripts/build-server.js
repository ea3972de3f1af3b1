import { rmSync } from 'node:fs';
import { build } from 'esbuild';

// One bundle, so that the installed command needs only the SQLite addon beside it.
rmSync('dist/server', { recursive: true, force: true });
await build({
  entryPoints: ['apps/server/src/cli.ts'],
  outdir: 'dist/server',
  bundle: true,
  splitting: true,
  format: 'esm',
  platform: 'node',
  target: 'node20',
  external: ['better-sqlite3', 'pg-native'],
  banner: {
    js: "import { createRequire as requireFrom } from 'node:module'; const require = requireFrom(import.meta.url);",
  },
  logLevel: 'warning',
});
