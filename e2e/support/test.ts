import { resolve } from 'node:path';
import { test as base, expect } from '@playwright/test';
import { startServer } from '../../apps/server/test/support/testServer';
import { findLightChromium } from '../../scripts/programs.js';
import { Phone } from './Phone';

export { expect };

export const WEB_ROOT = resolve('dist/web');

/** Every test starts a browser, and with these it starts two processes fewer. */
const FEWER_PROCESSES = ['--in-process-gpu', '--enable-features=NetworkServiceInProcess2'];

export const test = base.extend({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
  server: async ({}, provide) => {
    const server = await startServer({ webRoot: WEB_ROOT });
    // The app goes by the server's clock, so no test meets a real midnight.
    server.setTime('2026-03-18T10:00:00+05:30');
    await provide(server);
    await server.dispose();
  },

  newPhone: async ({ server, serviceWorkers }, provide) => {
    const usual = { executablePath: findLightChromium(), args: FEWER_PROCESSES, serviceWorkers };
    const phones = [];
    await provide((options) => {
      phones.push(new Phone(server, { ...usual, ...options }));
      return phones.at(-1).launch();
    });
    for (const phone of phones) await phone.dispose();
    expect(phones.flatMap((phone) => phone.pageErrors)).toEqual([]);
  },

  owner: async ({ newPhone }, provide) => provide(await (await newPhone()).signUpAsOwner()),

  staff: async ({ newPhone, owner }, provide) => provide(await (await newPhone()).joinAsStaff(owner)),
});
