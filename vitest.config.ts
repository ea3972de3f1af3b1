import { defineConfig } from 'vitest/config';

const SERVER_TESTS = 'apps/server/test/**/*.test.ts';

export default defineConfig({
  test: {
    env: { TZ: 'Asia/Kolkata' },
    testTimeout: 120_000,
    hookTimeout: 60_000,
    // A project's set-up runs only when one of its files does, so the pure tests start no PostgreSQL.
    projects: [
      {
        extends: true,
        test: { name: 'pure', include: ['{packages,apps}/*/{src,test}/**/*.test.ts'], exclude: [SERVER_TESTS] },
      },
      {
        extends: true,
        test: { name: 'server', include: [SERVER_TESTS], globalSetup: 'apps/server/test/support/postgres.ts' },
      },
    ],
  },
});
