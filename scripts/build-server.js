import { bundle } from './bundle.js';

await bundle(['apps/server/src/cli.ts', 'apps/server/src/report/readWorker.ts'], 'dist/server');
