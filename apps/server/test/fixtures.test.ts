import { cpSync, existsSync, readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { WORK_TABLES } from '@mill/core';
import pg from 'pg';
import { describe, expect, onTestFinished, test } from 'vitest';
import { version } from '../../../package.json';
import { clerk, exported, phoneFor, signIn } from '../../../packages/core/test/testMill';
import { loadBackup } from '../src/report/loadBackup';
import { figuresOf, refusalsOf } from './fixtures/figures';
import { writeFixtures } from './fixtures/writeFixtures';
import { DATABASES, databaseUrlFor, folderForTest } from './support/forTest';
import { failureOf } from './support/rows';
import { startServer } from './support/testServer';
import { withApi } from './support/withApi';

const FIXTURES = 'fixtures';
/** Days after the entries were made, as an update would come. */
const NOW = '2026-02-06T09:00:00+05:30';
/** Doubts are checked apart, since a later release may raise its own. */
const ENTERED_TABLES = WORK_TABLES.filter((table) => table !== 'doubts');

const folderOf = (release, database) => join(FIXTURES, release, database.toLowerCase());

function copyOf(fixtures) {
  const folder = folderForTest();
  cpSync(fixtures, folder, { recursive: true });
  return folder;
}

async function serverFrom(folder, database) {
  const databaseUrl = await databaseUrlFor(database);
  if (databaseUrl) {
    const client = new pg.Client(databaseUrl);
    await client.connect();
    await client.query(readFileSync(join(folder, 'server.sql'), 'utf8'));
    await client.end();
  }
  const server = withApi(await startServer({ dataDir: folder, databaseUrl }));
  onTestFinished(server.dispose);
  server.setTime(NOW);
  return server;
}

const byId = (rows) => rows.toSorted((a, b) => a.id.localeCompare(b.id));

/** Every field that the file has is the same on the phone. A later release may have more. */
async function expectSameRows(phone, file, tables) {
  const [held, stored] = [await exported(phone.books), readFileSync(file, 'utf8')].map(
    (text) => JSON.parse(text).tables,
  );
  for (const table of tables) expect(byId(held[table]), table).toMatchObject(byId(stored[table] ?? []));
}

async function expectFigures(phone, recorded) {
  const { periods, ledgers, counts } = await figuresOf(phone);
  expect(periods).toMatchObject(recorded.periods);
  expect(ledgers).toEqual(recorded.ledgers);
  expect(counts).toEqual(recorded.counts ?? []);
}

async function expectToOpenWhole(folder, database) {
  const recorded = JSON.parse(readFileSync(join(folder, 'recorded.json'), 'utf8'));
  const [beforeSync, afterSync] = ['before', 'after'].map((when) => join(folder, `backup-${when}-sync.json`));
  const server = await serverFrom(folder, database);
  const phoneOf = (stored, file) => phoneFor(server.api(stored.token), stored, { clock: server.now }, file);
  const phones = [];
  for (const [name, stored] of Object.entries(recorded.phones))
    phones.push({ stored, ...(await phoneOf(stored, join(folder, `${name}.sqlite`))) });
  const [owner, staff] = phones;

  for (const phone of phones) {
    expect(phone.stored.pending).toBeGreaterThan(0);
    expect(phone.stored.refusals).not.toEqual([]);
    expect(await phone.pending()).toBe(phone.stored.pending);
    expect(await refusalsOf(phone)).toMatchObject(phone.stored.refusals);
    await expectFigures(phone, phone.stored.beforeSync);
  }
  await expectSameRows(owner, beforeSync, ['mills', 'members', 'invites', ...ENTERED_TABLES]);
  const restored = clerk(await loadBackup(beforeSync));
  await expectFigures(restored, owner.stored.beforeSync);
  await expectSameRows(restored, beforeSync, ['mills', ...ENTERED_TABLES]);

  const { token, members } = await signIn(server, owner.stored.contact);
  const newPhone = await phoneOf({ token, member: members[0] });
  await newPhone.sync();
  await expectFigures(newPhone, recorded.onServer);

  for (const phone of [owner, staff, owner, newPhone]) await phone.sync();
  for (const phone of phones) {
    expect(await phone.pending()).toBe(0);
    expect(await refusalsOf(phone)).toMatchObject(phone.stored.refusals);
    await expectFigures(phone, phone.stored.afterSync);
  }
  // Apart from its refusals nothing in this mill is doubtful, so an update must give its Owner nothing to check.
  expect((await owner.rows('doubts')).filter(({ kind }) => kind !== 'refused')).toEqual([]);
  for (const phone of [owner, newPhone])
    await expectSameRows(phone, afterSync, ['mills', 'members', ...ENTERED_TABLES]);

  expect(await failureOf(server.api(recorded.removedToken).pull({}))).toBe('member_removed');
  const joiner = await signIn(server, 'kiran@example.com');
  expect((await joiner.api.redeemInvite(recorded.inviteCode, 'Kiran')).mill.id).toBe(owner.books.millId);
}

describe.each(DATABASES)('on %s', (database) => {
  test.runIf(process.env.WRITE_FIXTURES)(`writes the fixtures of ${version}`, async () => {
    expect(existsSync(folderOf(version, database))).toBe(false);
    await writeFixtures(folderOf(version, database), await databaseUrlFor(database));
  });

  // This version is named too, so that a release without its fixtures fails.
  test.each([...new Set([...readdirSync(FIXTURES), version])])(
    'what %s stored opens with the same figures and refusals, and syncs with its stored tokens',
    (release) => expectToOpenWhole(copyOf(folderOf(release, database)), database),
  );

  test('the fixtures that this code would write open too', async () => {
    const folder = folderForTest();
    await writeFixtures(folder, await databaseUrlFor(database));
    await expectToOpenWhole(folder, database);
  });
});

// The month end in docs/reports.md, with one last payment of ₹7 that only the phone and the backup have.
test("0.1.0's month end opens whole, and its phone syncs after a new sign-in", async () => {
  const folder = copyOf(join(FIXTURES, '0.1.0'));
  const backup = clerk(await loadBackup(join(folder, 'backup.json')));
  const server = await serverFrom(folder, 'SQLite');
  const { api, members } = await signIn(server, 'hari@example.com');
  const phone = await phoneFor(api, { member: members[0] }, { clock: server.now }, join(folder, 'phone.sqlite'));
  const newPhone = await phoneFor(api, { member: members[0] }, { clock: server.now });
  await newPhone.sync();
  expect([await phone.pending(), (await newPhone.summary('2026-02')).paymentsPaise]).toEqual([1, 2500]);

  for (const each of [phone, newPhone]) await each.sync();
  for (const books of [backup, phone, newPhone]) {
    expect(await books.summary('2026-01')).toMatchObject({
      netPaise: -29_000,
      dues: { owedPaise: 5000, advancePaise: 17_500 },
    });
    expect((await books.summary('2026-02')).paymentsPaise).toBe(3200);
    await expectSameRows(books, join(folder, 'backup.json'), ENTERED_TABLES);
  }
});
