// The browser build as an installed app: with no server, and across a new version.
import { execSync } from 'node:child_process';
import { cpSync, readFileSync, renameSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { scratchFolder } from '../apps/server/test/support/scratch';
import { startServer } from '../apps/server/test/support/testServer';
import { findChromium } from '../scripts/programs.js';
import { writeServiceWorker } from '../scripts/serviceWorker.js';
import { expect, test as base, WEB_ROOT } from './support/test';

const test = base.extend({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
  webRoot: async ({}, provide) => {
    const copy = scratchFolder();
    cpSync(WEB_ROOT, copy, { recursive: true });
    await provide(copy);
    rmSync(copy, { recursive: true });
  },

  server: async ({ webRoot }, provide) => {
    const server = await startServer({ webRoot });
    server.setTime('2026-03-18T10:00:00+05:30');
    await provide(server);
    await server.dispose();
  },
});

/** Turns the build into one whose page and script both name `version`. As after an upgrade, the old script is gone. */
function release(webRoot, version) {
  const page = readFileSync(join(webRoot, 'index.html'), 'utf8');
  const [, oldScript] = page.match(/<script src="(.+?)"/);
  const script = oldScript.replace(/[0-9a-f]{32}/, String(version).repeat(32));
  renameSync(join(webRoot, oldScript), join(webRoot, script));
  writeFileSync(join(webRoot, script), `\n;globalThis.version = '${version}';`, { flag: 'a' });
  writeFileSync(
    join(webRoot, 'index.html'),
    page.replace(oldScript, script).replace('<html', `<html data-version="${version}"`),
  );
  writeServiceWorker(webRoot);
}

/** Of the page, then of its script. Nothing while the page is reloading. */
const versionsOf = (page) =>
  page.evaluate(() => [document.documentElement.dataset.version ?? '1', globalThis.version ?? '1']).catch(() => []);

const whenKept = ({ page }) => page.waitForFunction(() => navigator.serviceWorker.controller?.state === 'activated');

const keptPaths = ({ page }) =>
  page.evaluate(async () => {
    const lists = await Promise.all((await caches.keys()).map(async (name) => (await caches.open(name)).keys()));
    return lists.flat().map(({ url }) => new URL(url).pathname);
  });

/** Comes back to the app, which then looks for a new version. Resolves to how the download ended. */
const comeBack = ({ page }) =>
  page.evaluate(async () => {
    const registration = await navigator.serviceWorker.ready;
    const next = (target, event) => new Promise((resolve) => target.addEventListener(event, resolve));
    const found = next(registration, 'updatefound');
    document.dispatchEvent(new Event('visibilitychange'));
    await found;
    return (await next(registration.installing, 'statechange')).target.state;
  });

async function restart(phone) {
  // So that no file can come from the browser's ordinary cache.
  await phone.devTools.send('Network.clearBrowserCache');
  await phone.context.close();
  await phone.launch();
}

test.use({ serviceWorkers: 'allow' });

test('after one visit it opens, unlocks and takes an entry with the server stopped, and syncs later', async ({
  owner,
  server,
  newPhone,
}) => {
  await owner.addCustomer('Ramu');
  await owner.syncNow();
  await whenKept(owner);
  await server.stop();
  try {
    await restart(owner);
    await owner.page.goto(`${server.url}/?from=chat`);
    await owner.unlock();
    await owner.pay('Ramu', 60);
    await owner.home();
    await owner.shows('Sync: Pending 1', 'Cash collected: ₹60.00');
    const iconFonts = await owner.page.evaluate(() => [...document.fonts].map(({ status }) => status));
    expect(iconFonts).toEqual(['loaded']);
  } finally {
    await server.start();
  }
  await owner.syncNow();
  await owner.shows('Sync: Synced');
  await (await (await newPhone()).joinAsStaff(owner)).shows('Cash collected: ₹60.00');
});

test('it can be installed, asks to keep its storage, and keeps no answer of the API', async ({ newPhone, server }) => {
  // Only the whole browser checks whether a page can be installed.
  const owner = await (await newPhone({ executablePath: findChromium() })).signUpAsOwner();
  await whenKept(owner);
  expect(await owner.devTools.send('Page.getInstallabilityErrors')).toEqual({ installabilityErrors: [] });

  await owner.page.addInitScript(() => (navigator.storage.persist = async () => (globalThis.hasAskedToKeep = true)));
  expect((await owner.page.reload()).fromServiceWorker()).toBe(true);
  await owner.unlock();
  expect(await owner.page.evaluate(() => globalThis.hasAskedToKeep)).toBe(true);

  const keptBefore = await keptPaths(owner);
  const pull = owner.page.waitForResponse(/\/sync\?/);
  await owner.syncNow();
  expect((await pull).fromServiceWorker()).toBe(false);
  expect(await keptPaths(owner)).toEqual(keptBefore);
  expect(await (await owner.page.goto(`${server.url}/health`)).json()).toMatchObject({ status: 'ok' });
});

test('the npm package holds the worker and every file that it keeps', async ({ newPhone }) => {
  const phone = await newPhone();
  await whenKept(phone);
  const listing = execSync('npm pack --dry-run --json', {
    env: { ...process.env, LEDGER_INSTALL_ONLY: '1' },
    stdio: 'pipe',
  });
  const packed = JSON.parse(listing)[0].files.map(({ path }) => path);
  const needed = ['/service-worker.js', '/manifest.json', ...(await keptPaths(phone))];
  expect(packed).toEqual(expect.arrayContaining(needed.map((path) => `dist/web${path}`)));
});

test('a new version waits for an open form, whatever another tab does, and then replaces the old one whole', async ({
  owner,
  server,
  webRoot,
}) => {
  await whenKept(owner);
  await owner.addCustomer('Ramu');
  await owner.openCustomer('Ramu');
  await owner.tap('Record payment');
  await owner.fill({ Amount: 60 });

  release(webRoot, 2);
  expect(await comeBack(owner)).toBe('installed');
  const spareTab = await owner.context.newPage();
  await spareTab.goto(server.url);
  await spareTab.getByRole('button', { name: 'Try again' }).waitFor();
  expect([await versionsOf(owner.page), await versionsOf(spareTab)].flat()).toEqual(['1', '1', '1', '1']);
  await expect(owner.button('Update')).toHaveCount(0);
  await expect(owner.field('Amount')).toHaveValue('60');

  await owner.page.bringToFront();
  await owner.save();
  await owner.tap('Update');
  await expect.poll(() => versionsOf(owner.page)).toEqual(['2', '2']);
  await owner.unlock();
  await owner.shows('Cash collected: ₹60.00');
  await expect(owner.button('Update')).toHaveCount(0);
  const scripts = (await keptPaths(owner)).filter((path) => /index-\w+\.js$/.test(path));
  expect(scripts).toEqual([expect.stringContaining('2'.repeat(32))]);

  await owner.page.close();
  await spareTab.getByRole('button', { name: 'Try again' }).click();
  await expect.poll(() => versionsOf(spareTab)).toEqual(['2', '2']);
});

test('a half-upgraded server changes nothing, and a whole one’s version takes over as the app opens', async ({
  owner,
  webRoot,
}) => {
  await whenKept(owner);
  const oldPage = readFileSync(join(webRoot, 'index.html'));
  release(webRoot, 2);
  const newPage = readFileSync(join(webRoot, 'index.html'));
  writeFileSync(join(webRoot, 'index.html'), oldPage);
  expect(await comeBack(owner)).toBe('redundant');
  await restart(owner);
  await owner.unlock();
  await owner.shows('Sync: Synced');
  expect(await versionsOf(owner.page)).toEqual(['1', '1']);

  writeFileSync(join(webRoot, 'index.html'), newPage);
  await restart(owner);
  await expect.poll(() => versionsOf(owner.page)).toEqual(['2', '2']);
});

test('statements and summaries go to the share sheet, and are copied only if it cannot open', async ({ owner }) => {
  // Chromium has no share sheet on Linux.
  const sheetAnswers = (errorName) =>
    owner.page.evaluate((name) => {
      navigator.share = async ({ text }) => {
        globalThis.shared = text;
        if (name) throw new DOMException('', name);
      };
    }, errorName);
  const shared = () => owner.page.evaluate(() => globalThis.shared);
  await owner.page.evaluate(() => navigator.clipboard.writeText('untouched'));

  await sheetAnswers(undefined);
  await owner.addCustomer('Ramu');
  await owner.openCustomer('Ramu');
  await owner.tap('Share statement');
  await owner.tap('This month');
  await expect.poll(shared).toContain('Ramu');

  await sheetAnswers('AbortError');
  await owner.report('Day');
  await owner.tap('Share');
  await expect.poll(shared).toContain('Net: ₹0.00');
  expect(await owner.clipboard()).toBe('untouched');

  await sheetAnswers('NotAllowedError');
  await owner.tap('Share');
  await expect.poll(owner.clipboard).toContain('Net: ₹0.00');
});
