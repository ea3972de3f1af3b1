import { bundle } from './bundle.js';

await bundle(['apps/server/src/cli.ts'], 'dist/server');
