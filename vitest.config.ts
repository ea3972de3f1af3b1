import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    env: { TZ: 'Asia/Kolkata' },
    testTimeout: 120_000,
    hookTimeout: 60_000,
    // Loading core afresh for every file takes longer than most files' tests.
    isolate: false,
    // No core is left spare, because the tests often wait for the disk or a timeout.
    maxWorkers: '100%',
    // A project's set-up runs only when one of its files does, so only the server's tests start PostgreSQL.
    projects: [
      { extends: true, test: { name: 'core', include: ['packages/*/{src,test}/**/*.test.ts'] } },
      {
        extends: true,
        test: {
          name: 'server',
          include: ['apps/server/{src,test}/**/*.test.ts'],
          globalSetup: 'apps/server/test/support/postgres.ts',
        },
      },
      // These replace modules, and so cannot share them.
      { extends: true, test: { name: 'app', include: ['apps/mobile/{src,test}/**/*.test.ts'], isolate: true } },
    ],
  },
});
