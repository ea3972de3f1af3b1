import { cpSync, existsSync, mkdirSync, readdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { sql } from 'kysely';
import { describe, expect, onTestFinished, test } from 'vitest';
import { version } from '../../../package.json';
import { clerk, exported, millOn, phoneFor, playMonthEnd, signIn } from '../../../packages/core/test/testMill';
import { loadBackup } from '../src/report/loadBackup';
import { folderForTest, serverOn } from './support/forTest';
import { startServer } from './support/testServer';
import { withApi } from './support/withApi';

const FIXTURES = 'fixtures';
const NOW = '2026-02-01T09:00:00+05:30';

// The month end, with one last payment of ₹7 that only the phone and the backup have.
test.runIf(process.env.WRITE_FIXTURES)(`writes the fixtures of ${version}`, async () => {
  const folder = join(FIXTURES, version);
  expect(existsSync(folder)).toBe(false);
  mkdirSync(folder, { recursive: true });
  const server = await serverOn('SQLite');
  const { owner } = await millOn(server, server.now);
  const { sita } = await playMonthEnd({ owner, setTime: (time) => server.setTime(`${time.replace(' ', 'T')}+05:30`) });
  await owner.sync();
  await owner.pay(sita, 7);
  writeFileSync(join(folder, 'backup.json'), await exported(owner.books));
  await owner.books.database.read((phone) => phone.run('VACUUM INTO ?', [join(folder, 'phone.sqlite')]));
  await sql`VACUUM INTO ${join(folder, 'server.sqlite')}`.execute(server.db);
});

describe.each(existsSync(FIXTURES) ? readdirSync(FIXTURES) : [])('what release %s stored', (release) => {
  const entriesOf = (phone) =>
    Promise.all(['customers', 'orders', 'deliveries', 'payments', 'adjustments', 'expenses'].map(phone.rows));

  test('opens whole, and its phone still syncs with its server', async () => {
    const folder = folderForTest();
    cpSync(join(FIXTURES, release), folder, { recursive: true });
    const backup = clerk(await loadBackup(join(folder, 'backup.json')));
    const server = withApi(await startServer({ dataDir: folder }));
    onTestFinished(server.dispose);
    server.setTime(NOW);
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
      expect(await entriesOf(books)).toEqual(await entriesOf(phone));
    }
  });
});

test('this version has its fixtures', () => {
  expect(readdirSync(join(FIXTURES, version)).sort()).toEqual(['backup.json', 'phone.sqlite', 'server.sqlite']);
});
