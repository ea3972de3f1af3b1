import { bundle } from './bundle.js';

await bundle(['demo/main.ts'], 'dist/demo');
