import { copyFileSync } from 'node:fs';
import { join } from 'node:path';
import * as core from '@mill/core';
import { describe, expect, test } from 'vitest';
import { makeBooks } from '../../../packages/core/test/makeBooks';
import { NEW_MILL, phoneFor, signIn, sourceOf } from '../../../packages/core/test/testMill';
import { DATABASES, folderForTest, serverOn } from './support/forTest';
import { failureOf } from './support/rows';

const OWNER = 'hari@example.com';
const PAGE_ROWS = 10;
const BOOKS = JSON.stringify(makeBooks({ seed: 1, firstDay: '2026-01-10', days: 15, jobsPerDay: 10 }));

const schemaOf = ({ books }) => books.database.read((sql) => sql.all('SELECT name, sql FROM sqlite_schema ORDER BY 1'));
const hasSynced = async ({ books }) => (await core.readSyncStanding(books)).lastSyncedAt !== null;

const contentsOf = async (phone) => ({
  schema: await schemaOf(phone),
  rows: await Promise.all(core.TABLE_NAMES.map(phone.rows)),
  month: await phone.summary('2026-01'),
});

/** A mill of some sixty small pages, and its Owner's new phone. `beforePull` can fail a pull, or act just ahead of it. */
async function millWithNewPhone(database = 'SQLite') {
  const server = await serverOn(database);
  const { api } = await signIn(server, OWNER);
  const membership = await api.createMill(NEW_MILL);
  const owner = await phoneFor(api, membership, { clock: server.now });
  await owner.sync();
  await core.restoreBackup(owner.books, sourceOf(BOOKS));
  await owner.sync();

  const newApi = (await signIn(server, OWNER)).api;
  async function openPhone(file = ':memory:') {
    // Its clock stands still, so that a slow machine brings no commit forward.
    const time = { now: server.now() };
    const opened = await phoneFor(newApi, membership, { clock: () => time.now }, file);
    const phone = { ...opened, time, pulls: [], fractions: [] };
    async function pull(from) {
      phone.pulls.push(from);
      await phone.beforePull?.(phone.pulls.length);
      return newApi.pull({ ...from, limit: PAGE_ROWS });
    }
    const engine = new core.SyncEngine(phone.books, { ...newApi, pull }, (now) => phone.fractions.push(now.fraction));
    return Object.assign(phone, { sync: () => engine.flush() });
  }
  return { server, owner, openPhone, phone: await openPhone() };
}

async function loseNetworkAt(phone, pullNumber) {
  phone.beforePull = (count) => count === pullNumber && Promise.reject(new core.ApiError('unreachable'));
  expect(await failureOf(phone.sync())).toBe('unreachable');
  expect(await hasSynced(phone)).toBe(false);
}

describe.each(DATABASES)('on %s', (database) => {
  test('a first sync that loses the network carries on from the page that failed, and so does its progress', async () => {
    const { owner, phone } = await millWithNewPhone(database);
    await loseNetworkAt(phone, 31);
    expect(await schemaOf(phone)).toEqual(await schemaOf(owner));
    await phone.sync();

    expect(phone.pulls[31].since).toBe(phone.pulls[30].since);
    expect(phone.fractions.slice(29, 31)).toEqual([0.3, 0.31]);
    expect(phone.fractions.at(-1)).toBe(1);
    expect(await contentsOf(phone)).toEqual(await contentsOf(owner));
  });
});

test('a first sync fetches ahead while it writes, and commits once for many pages', async () => {
  const { phone } = await millWithNewPhone();
  let commits = 0;
  let pagesAhead = 0;
  phone.books.database.onCommit(({ rowsChanged }) => (commits += Number(rowsChanged)));
  phone.beforePull = (count) => void (pagesAhead = Math.max(pagesAhead, count - 1 - phone.fractions.length));
  await phone.sync();

  expect(phone.pulls.length).toBeGreaterThan(50);
  expect(commits).toBeLessThan(6);
  expect(pagesAhead).toBeGreaterThan(0);
  expect(pagesAhead).toBeLessThan(5);
});

test('a first sync asks for the next page before it reads the rows of the last', async () => {
  const { phone } = await millWithNewPhone();
  const steps = [];
  async function pull(from) {
    const page = steps.filter((step) => step.startsWith('ask')).length + 1;
    steps.push(`ask ${page}`);
    const { rows, ...reply } = await phone.api.pull({ ...from, limit: PAGE_ROWS });
    return Object.defineProperty(reply, 'rows', { get: () => (steps.push(`read ${page}`), rows) });
  }
  await new core.SyncEngine(phone.books, { pull }).flush();
  expect(steps.slice(steps.indexOf('ask 20')).slice(0, 4)).toEqual(['ask 20', 'read 19', 'ask 21', 'read 20']);
});

test('on a slow network a first sync commits every few pages', async () => {
  const { phone } = await millWithNewPhone();
  let commits = 0;
  phone.books.database.onCommit(({ rowsChanged }) => (commits += Number(rowsChanged)));
  phone.beforePull = () => void (phone.time.now += 4000);
  await phone.sync();
  expect(commits).toBeGreaterThan(10);
});

test('books that were killed in a first sync open with their indexes, and carry on from the last commit', async () => {
  const { owner, openPhone } = await millWithNewPhone();
  const [file, asKilled] = ['books.db', 'killed.db'].map((name) => join(folderForTest(), name));
  const first = await openPhone(file);
  first.beforePull = (count) => {
    if (count === 40) for (const ending of ['', '-wal']) copyFileSync(file + ending, asKilled + ending);
  };
  await first.sync();

  const phone = await openPhone(asKilled);
  expect(await hasSynced(phone)).toBe(false);
  expect(await schemaOf(phone)).toEqual(await schemaOf(owner));
  await phone.sync();
  expect(phone.pulls[0].since).toBe(first.pulls[26].since);
  expect(await contentsOf(phone)).toEqual(await contentsOf(owner));
});

test('a first sync does not end until its indexes could be built', async () => {
  const { owner, phone } = await millWithNewPhone();
  const { sql } = phone.books.database;
  const { script } = sql;
  sql.script = (text) => (text.startsWith('CREATE INDEX') ? Promise.reject(new Error('disk is full')) : script(text));
  for (let tries = 0; tries < 2; tries++) await expect(phone.sync()).rejects.toThrow('disk is full');
  expect(await hasSynced(phone)).toBe(false);

  sql.script = script;
  await phone.sync();
  expect(await contentsOf(phone)).toEqual(await contentsOf(owner));
});

test('a row that is changed after the first sync fetched it arrives again', async () => {
  const { owner, phone } = await millWithNewPhone();
  const [{ id }] = await owner.rows('customers');
  phone.beforePull = async (count) => {
    if (count !== 40) return;
    await core.editCustomer(owner.books, id, { notes: 'Moved to Pali' });
    await owner.sync();
  };
  await phone.sync();
  expect((await phone.row('customers', id)).notes).toBe('Moved to Pali');
  expect(await contentsOf(phone)).toEqual(await contentsOf(owner));
});

test('a server that is put back in the middle of a first sync gets back what the new phone had fetched', async () => {
  const { server, owner, phone, openPhone } = await millWithNewPhone();
  const putBack = await server.snapshot();
  const lost = await owner.customer('Lost with the server');
  await owner.sync();
  for (let count = 0; count < 100; count++) await owner.pay(lost, 1);
  await owner.sync();
  const rowCount = (await contentsOf(owner)).rows.flat().length;

  phone.beforePull = (count) => count === Math.floor(rowCount / PAGE_ROWS) - 3 && putBack();
  await phone.sync();
  const witness = await openPhone();
  await witness.sync();
  expect(await witness.balance(lost)).toBeLessThan(-50);

  await owner.sync();
  await phone.sync();
  expect(await phone.balance(lost)).toBe(-100);
  expect(await contentsOf(phone)).toEqual(await contentsOf(owner));
});

test('a first sync keeps the revocations of every page, and repeats them when it is shut out halfway', async () => {
  const { server, owner, phone } = await millWithNewPhone();
  await (await signIn(server, OWNER)).api.signOut();
  const [{ id }] = await owner.rows('customers');
  for (let count = 0; count < 50; count++) await owner.pay(id, 1);
  await owner.sync();
  const { revocations } = await owner.api.pull({});
  const rowCount = (await contentsOf(owner)).rows.flat().length;

  const repeated = [];
  const pull = (from) =>
    phone.pulls.push(from) > rowCount / PAGE_ROWS - 1
      ? Promise.reject(new core.ApiError('signed_out'))
      : phone.api.pull({ ...from, limit: PAGE_ROWS });
  const engine = new core.SyncEngine(phone.books, { pull, repeatRevocations: async (all) => repeated.push(...all) });
  expect(await failureOf(engine.flush())).toBe('signed_out');
  expect(revocations).toHaveLength(1);
  expect(repeated).toEqual(revocations);
});

test('entries that wait from before a first sync are sent once, and it ends with them', async () => {
  const { owner, phone } = await millWithNewPhone();
  await loseNetworkAt(phone, 31);
  const ramu = await phone.customer('Ramu of the new phone');
  await phone.pay(ramu, 60);
  await loseNetworkAt(phone, 40);
  await phone.sync();
  await owner.sync();

  expect([await phone.pending(), await owner.balance(ramu)]).toEqual([0, -60]);
  expect(await contentsOf(phone)).toEqual(await contentsOf(owner));
});
