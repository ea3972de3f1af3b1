import { defineConfig } from '@playwright/test';

export default defineConfig({
  testDir: 'e2e',
  reporter: 'list',
  fullyParallel: true,
  forbidOnly: true,
  // A test often waits for a frame or a timer, so it takes three to keep two cores busy.
  workers: 3,
  // The worker has every new phone fetch and compile the app again. Tests of sync and of opening offline allow it.
  use: { serviceWorkers: 'block' },
  timeout: 180_000,
  expect: { timeout: 15_000 },
});
