import { afterEach, expect, test, vi } from 'vitest';
import { playWatched } from '../../../test/drawerWork';
import { makeBooks } from '../../../test/makeBooks';
import { seeded } from '../../../test/randomWork';
import { allPages, sourceOf, testMill } from '../../../test/testMill';
import * as core from '../..';

afterEach(() => vi.unstubAllEnvs());

async function byPerson({ books }, period) {
  const changes = await core.readChanges(books, core.parsePeriod(period));
  const kindsOf = (kinds) => Object.fromEntries(kinds.map(({ kind, ...totals }) => [kind, totals]));
  return Object.fromEntries(changes?.people.map(({ name, kinds }) => [name, kindsOf(kinds)]) ?? []);
}

const listed = ({ books }, period, filter = undefined) =>
  allPages((offset) => core.listChanges(books, core.parsePeriod(period), filter, offset));

const one = (rupees, roundOffPaise = 0) => ({ count: 1, cashPaise: rupees * 100, roundOffPaise });

const sum = (items, name) => items.reduce((total, item) => total + item[name], 0);

const JOB = { wheatGrams: 40_000, extraPaise: 0, note: '' };

test('ordinary work, a note and a cancelled job are no changes', async () => {
  const { owner } = await testMill();
  const ramu = await owner.customer('Ramu');
  await owner.adjust(ramu, 'opening', 500);
  await owner.grind(await owner.intake(ramu, 40), 38);
  await core.cancelOrder(owner.books, await owner.intake(ramu, 5));
  await core.editPayment(owner.books, await owner.pay(ramu, 60), { note: 'Thanks' });
  expect(await core.readChanges(owner.books, core.parsePeriod('2026-01'))).toBeNull();
});

test('each change is the doer’s, and an entry that is re-dated shows in the period that it left', async () => {
  const { owner, staff, share, setTime } = await testMill('2026-02-01 10:00');
  const payment = await staff.pay(await staff.customer('Ramu'), 300);
  setTime('2026-02-01 11:00');
  await core.editPayment(staff.books, payment, { amountPaise: 3000 });
  await share();
  setTime('2026-02-02 09:00');
  await core.editPayment(owner.books, payment, { day: '2026-01-31' });
  expect(await byPerson(owner, '2026-02')).toEqual({ Geeta: { changed: one(-270) }, Hari: { changed: one(-30) } });
  expect(await byPerson(owner, '2026-01')).toEqual({ Hari: { changed: one(30) } });
  expect(await byPerson(owner, '2026-02-02')).toEqual({});
});

test('an undone job is one deletion, and its round-off goes with it', async () => {
  const { owner, staff, share, setTime } = await testMill();
  const payment = { amountPaise: 9800, roundOffPaise: 200, method: 'cash' };
  const input = { ...JOB, customerId: await staff.customer('Ramu'), payment };
  const visit = await core.doWholeJob(staff.books, staff.books.newId(), input);
  await share();
  expect(await byPerson(owner, '2026-01-30')).toEqual({ Geeta: { roundedOff: one(0, 200) } });
  setTime('2026-01-30 10:00:05');
  await core.undoVisit(staff.books, visit);
  await share();
  expect(await listed(owner, '2026-01-30')).toMatchObject([
    { kind: 'deleted', byName: 'Geeta', cashPaise: -9800, entry: { kind: 'charge' }, along: { length: 2 } },
  ]);
});

test('the first release’s deletions name nobody', async () => {
  const backup = makeBooks({ seed: 5, firstDay: '2025-12-01', days: 25, jobsPerDay: 40 });
  backup.tables.expenses[0].deleted = true;
  const deletedIn = (table) => backup.tables[table].filter((row) => row.deleted);
  const cashIn = (table) =>
    deletedIn(table).reduce((paise, row) => paise + (row.method === 'cash' ? Math.round(row.amount * 100) : 0), 0);
  const deleted = {
    count: ['orders', 'deliveries', 'payments', 'adjustments', 'expenses'].flatMap(deletedIn).length,
    cashPaise: cashIn('adjustments') + cashIn('expenses') - cashIn('payments'),
    roundOffPaise: 0,
  };
  expect(cashIn('payments')).toBeGreaterThan(0);
  const { owner } = await testMill();
  await core.restoreBackup(owner.books, sourceOf(JSON.stringify(backup)));
  expect(await byPerson(owner, '2025-12')).toEqual({ null: { deleted } });
  const items = await listed(owner, '2025-12');
  expect([items.length, sum(items, 'cashPaise')]).toEqual([deleted.count, deleted.cashPaise]);
});

test.each([
  [1, 'Asia/Kolkata'],
  [2, 'America/Santiago'],
  [3, 'Asia/Kolkata'],
  [4, 'Pacific/Chatham'],
])('history %i in %s: each period’s changes are what a witness saw, and open their entries', async (seed, zone) => {
  vi.stubEnv('TZ', zone);
  const random = seeded(seed);
  const mill = await testMill('2026-08-27 10:00', { newId: random.id });
  const { owner } = mill;
  await core.editMill(owner.books, { timeZone: zone });
  const witness = await playWatched(mill, random, { steps: 180, zone });
  const kindsSeen = new Set();
  for (const month of ['2026-08', '2026-09']) {
    const days = core.daysOf(core.parsePeriod(month));
    const totals = [];
    for (const period of [month, ...days]) {
      expect(await byPerson(owner, period), period).toEqual(witness.changesIn(period));
      const changes = await core.readChanges(owner.books, core.parsePeriod(period));
      totals.push(changes ?? { cashPaise: 0, roundOffPaise: 0 });
      for (const { memberId, kinds } of changes?.people ?? []) {
        for (const { kind, count, cashPaise, roundOffPaise } of kinds) {
          const items = await listed(owner, period, { by: memberId, kind });
          const behind = [items.length, sum(items, 'cashPaise'), sum(items, 'roundOffPaise')];
          expect(behind).toEqual([count, cashPaise, roundOffPaise]);
          kindsSeen.add(kind);
        }
      }
    }
    const [ofMonth, ...ofDays] = totals;
    for (const name of ['cashPaise', 'roundOffPaise']) expect(ofMonth[name]).toBe(sum(ofDays, name));
  }
  expect(kindsSeen.size).toBe(4);
});
