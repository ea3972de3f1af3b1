import { createHash } from 'node:crypto';
import { readdirSync, readFileSync, statSync } from 'node:fs';
import { join, sep } from 'node:path';
import { buildSync } from 'esbuild';

const WORKER_FILE = 'service-worker.js';

/** Writes the worker that keeps every file of the browser build in `folder`. */
export function writeServiceWorker(folder) {
  const names = readdirSync(folder, { recursive: true }).filter(
    (name) => name !== WORKER_FILE && statSync(join(folder, name)).isFile(),
  );
  const files = names.sort().map((name) => {
    const hash = createHash('sha256')
      .update(readFileSync(join(folder, name)))
      .digest('base64');
    // With `integrity` the browser refuses a file of another version, which a server sends while it is being upgraded.
    return { url: name.replaceAll(sep, '/'), revision: hash, integrity: `sha256-${hash}` };
  });
  buildSync({
    entryPoints: ['apps/mobile/src/native/serviceWorker.ts'],
    outfile: join(folder, WORKER_FILE),
    bundle: true,
    minify: true,
    define: { BUILD_FILES: JSON.stringify(files) },
  });
}
