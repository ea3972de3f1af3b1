import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { openNodeSql } from '../../../../../apps/server/src/report/nodeSql';
import { record } from '../../../test/drawerWork';
import { exported, refusalOn, sourceOf, testMill } from '../../../test/testMill';
import * as core from '../..';
import { MIGRATIONS } from '../migrations';

let owner, staff, share, setTime, ramu;

beforeEach(async () => {
  ({ owner, staff, share, setTime } = await testMill('2026-01-30 09:00'));
  ramu = await owner.customer('Ramu');
  await share();
});

afterEach(() => vi.unstubAllEnvs());

const inRupees = (paise) => (paise === null || paise === undefined ? paise : paise / 100);

/** Morning, should be, over and left. */
async function figuresOf(day, phone = owner) {
  const { morningPaise, expectedPaise, count, leftPaise } = await core.readDrawerDay(phone.books, `2026-${day}`);
  return [morningPaise, expectedPaise, count?.overPaise, leftPaise].map(inRupees);
}

/** Each entry that changed after the count, as its id and the rupees that it then and now adds. */
async function changesOn(day) {
  const { drawer, changes } = await core.readClosingDay(owner.books, `2026-${day}`);
  expect(drawer.count.isCashChanged).toBe(changes.length > 0);
  return changes.map(({ entry, record, thenPaise, nowPaise }) => [
    (entry ?? record).id,
    thenPaise / 100,
    nowPaise / 100,
  ]);
}

/** ₹500 in the morning, ₹100 paid at 10, and ₹600 counted at 7 in the evening. */
async function closeRight() {
  await record(owner, 'morning', 500);
  setTime('2026-01-30 10:00');
  const payment = await owner.pay(ramu, 100);
  setTime('2026-01-30 19:00');
  const count = await record(owner, 'count', 600);
  setTime('2026-01-30 19:30');
  return { payment, count };
}

test('the first count is neither short nor over, and is carried across days that nobody counted', async () => {
  await owner.pay(ramu, 100);
  expect(await figuresOf('01-30')).toEqual([null, null, undefined, null]);
  await record(owner, 'count', 700);
  await record(owner, 'takenHome', 400);
  expect(await figuresOf('01-30')).toEqual([null, null, null, 300]);
  setTime('2026-01-31 12:00');
  await owner.spend(20);
  await owner.spend(999, { method: 'upi' });
  setTime('2029-02-02 12:00');
  await record(owner, 'count', 0);
  expect(await core.readDrawerDay(owner.books, '2029-02-02')).toMatchObject({
    morningPaise: 28_000,
    count: { overPaise: -28_000 },
  });
  expect(await core.readDrawerMonth(owner.books, '2026-01-01')).toMatchObject({
    checkedDays: 0,
    takenHomePaise: 40_000,
  });
  expect(await owner.summary('2026-01-30')).toMatchObject({ netPaise: 10_000, expensesPaise: 0 });
});

test('a round-off is no cash', async () => {
  await record(owner, 'morning', 0);
  await owner.intake(ramu, 40);
  await owner.pay(ramu, 98, { roundOffPaise: 200 });
  expect(await figuresOf('01-30')).toEqual([0, 98, undefined, 98]);
});

test('money is taken home on either side of the count, and can be moved, changed and deleted', async () => {
  await closeRight();
  const taken = await record(owner, 'takenHome', 450);
  expect([await figuresOf('01-30'), await changesOn('01-30')]).toEqual([[500, 600, 0, 150], []]);
  await core.editDrawerRecord(owner.books, taken, { isBeforeCount: true, amountPaise: 5000 });
  expect([await figuresOf('01-30'), await changesOn('01-30')]).toEqual([[500, 550, 50, 600], [[taken, 0, -50]]]);
  await core.deleteDrawerRecord(owner.books, taken);
  expect([await figuresOf('01-30'), await changesOn('01-30')]).toEqual([[500, 600, 0, 600], []]);
});

test('a payment after the count goes on top of it, until the drawer is counted again', async () => {
  const { count } = await closeRight();
  const late = await owner.pay(ramu, 40);
  expect(await figuresOf('01-30')).toEqual([500, 600, 0, 640]);
  expect(await core.readClosingDay(owner.books, '2026-01-30')).toMatchObject({
    drawer: { count: { isCashChanged: true } },
    entriesAfterCount: [{ id: late }],
  });
  const second = await record(owner, 'count', 630);
  expect([await figuresOf('01-30'), await changesOn('01-30')]).toEqual([[500, 640, -10, 630], []]);
  await core.deleteDrawerRecord(owner.books, second);
  await core.editDrawerRecord(owner.books, count, { amountPaise: 60_500 });
  expect(await figuresOf('01-30')).toEqual([500, 600, 5, 645]);
});

test('cash from an offline phone counts before the count that had not seen it, and is shown', async () => {
  await record(owner, 'morning', 500);
  setTime('2026-01-30 15:00');
  const offline = await staff.pay(ramu, 70);
  setTime('2026-01-30 19:00');
  await record(owner, 'count', 570);
  expect(await figuresOf('01-30')).toEqual([500, 500, 70, 570]);
  await share();
  expect([await figuresOf('01-30'), await changesOn('01-30')]).toEqual([[500, 570, 0, 570], [[offline, 0, 70]]]);
});

test.each([
  ['changed', (id) => core.editPayment(owner.books, id, { amountPaise: 1000 }), 10],
  ['deleted', (id) => core.deleteEntry(owner.books, 'payments', id), 0],
  ['switched to UPI', (id) => core.editPayment(owner.books, id, { method: 'upi' }), 0],
  ['moved to the next day', (id) => core.editPayment(owner.books, id, { day: '2026-01-31' }), 0],
])('a counted payment that is %s is shown, and restates its day', async (_, change, nowRupees) => {
  const { payment } = await closeRight();
  setTime('2026-01-31 08:00');
  await change(payment);
  expect(await changesOn('01-30')).toEqual([[payment, 100, nowRupees]]);
  expect((await core.readDrawerMonth(owner.books, '2026-01-01')).unevenDays).toEqual([
    { day: '2026-01-30', countedPaise: 60_000, overPaise: (100 - nowRupees) * 100, isRestated: true },
  ]);
});

test('an expense that is added next day explains the shortage, though its time is after the count', async () => {
  const { count } = await closeRight();
  await core.editDrawerRecord(owner.books, count, { amountPaise: 57_000 });
  setTime('2026-01-31 08:00');
  const forgotten = await owner.spend(30, { day: '2026-01-30' });
  expect([await figuresOf('01-30'), await changesOn('01-30')]).toEqual([[500, 570, 0, 570], [[forgotten, 0, -30]]]);
});

test('a change to an earlier day is shown on the next count', async () => {
  const { count } = await closeRight();
  setTime('2026-01-31 12:00');
  const uncounted = await owner.pay(ramu, 25);
  setTime('2026-02-01 19:00');
  await record(owner, 'count', 625);
  await core.deleteEntry(owner.books, 'payments', uncounted);
  await core.editDrawerRecord(owner.books, count, { amountPaise: 59_000 });
  expect((await core.readDrawerDay(owner.books, '2026-02-01')).count).toMatchObject({
    changes: [{ id: uncounted, thenPaise: 2500, nowPaise: 0 }],
    earlierChangePaise: -1000,
    overPaise: 3500,
  });
});

test('closing yesterday this morning covers all of yesterday, and none of today', async () => {
  await record(owner, 'morning', 500);
  setTime('2026-01-30 23:30');
  await staff.pay(ramu, 70);
  setTime('2026-01-31 08:00');
  await owner.pay(ramu, 5);
  await record(owner, 'count', 570, { day: '2026-01-30' });
  await record(owner, 'takenHome', 300, { day: '2026-01-30' });
  await share();
  expect(await figuresOf('01-30')).toEqual([500, 570, 0, 270]);
  expect(await figuresOf('01-31')).toEqual([270, 275, undefined, 275]);
});

test('of two offline phones’ counts the later stands, on both', async () => {
  await record(owner, 'morning', 500);
  const second = await owner.anotherPhone();
  setTime('2026-01-31 08:00');
  await record(second, 'count', 490, { day: '2026-01-30' });
  setTime('2026-01-31 08:05');
  await record(owner, 'count', 480, { day: '2026-01-30' });
  for (const phone of [owner, second, owner]) await phone.sync();
  for (const phone of [owner, second]) expect(await figuresOf('01-30', phone)).toEqual([500, 500, -20, 480]);
});

test.each(['UTC', 'America/Los_Angeles', 'Asia/Kathmandu', 'Pacific/Auckland'])(
  'in %s the same cash is short, the same is left, and no count says that it changed',
  async (zone) => {
    await closeRight();
    await record(owner, 'takenHome', 400);
    setTime('2026-01-31 02:00');
    await owner.pay(ramu, 50);
    setTime('2026-02-01 08:00');
    await record(owner, 'count', 243, { day: '2026-01-31' });
    vi.stubEnv('TZ', zone);
    const days = await Promise.all(
      ['01-29', '01-30', '01-31', '02-01', '02-02'].map((day) => core.readDrawerDay(owner.books, `2026-${day}`)),
    );
    const counts = days.flatMap(({ count }) => count ?? []);
    expect(
      counts.map(({ overPaise, changes, earlierChangePaise }) => [overPaise, changes, earlierChangePaise]),
    ).toEqual([
      [0, [], 0],
      [-700, [], 0],
    ]);
    expect(days.at(-1).morningPaise).toBe(24_300);
  },
);

test('past the entries that a count lists, a change is still told as an amount', async () => {
  await record(owner, 'morning', 0);
  const oldest = await owner.spend(9_999_999.99);
  for (let count = 0; count < 400; count++) await owner.spend(9_999_999.99);
  await record(owner, 'count', 0);
  await owner.sync();
  await core.deleteEntry(owner.books, 'expenses', oldest);
  expect((await core.readDrawerDay(owner.books, '2026-01-30')).count).toMatchObject({
    changes: [],
    earlierChangePaise: 999_999_999,
    isCashChanged: true,
  });
  expect(await (await owner.anotherPhone()).rows('drawerRecords')).toEqual(await owner.rows('drawerRecords'));
});

test('a count whose list is unreadable still counts', async () => {
  await closeRight();
  for (const seen of ['', '{', '{"from":1,"lines":[7]}']) {
    await owner.books.database.write((sql) => sql.run('UPDATE drawerRecords SET seen = ?', [seen]));
    expect([await figuresOf('01-30'), await changesOn('01-30')]).toEqual([[500, 600, 0, 600], []]);
  }
});

test('refusals, and Save tapped twice', async () => {
  expect(await refusalOn(staff, () => record(staff, 'count', 5))).toBe('owner_only');
  expect(await refusalOn(owner, () => record(owner, 'count', 5, { day: '2026-01-31' }))).toBe('future_date at day');
  expect(await refusalOn(owner, () => record(owner, 'count', -5))).toBe('below_zero at amountPaise');
  expect(await refusalOn(owner, () => record(owner, 'takenHome', 0))).toBe('not_above_zero at amountPaise');
  const input = { kind: 'takenHome', amountPaise: 500, note: '', day: '2026-01-30' };
  await Promise.all([ramu, ramu].map((id) => core.addDrawerRecord(owner.books, id, input)));
  expect(await owner.rows('drawerRecords')).toHaveLength(1);
});

test('a restore puts the sums of cash right', async () => {
  await closeRight();
  const backup = await exported(owner.books);
  await owner.books.database.write((sql) => sql.run('UPDATE cash_days SET changePaise = 1'));
  await core.restoreBackup(owner.books, sourceOf(backup));
  expect((await core.readDrawerMonth(owner.books, '2026-01-01')).overPaise).toBe(0);
});

test('cash from before the upgrade is carried', async () => {
  const sql = openNodeSql(':memory:');
  const paidAt = core.startOfDay('2026-01-20') + 12 * core.HOUR_MS;
  await sql.script(`${MIGRATIONS[0]}; PRAGMA user_version = 1;
    INSERT INTO payments VALUES ('paid', 1, NULL, 'hari', 0, 'ramu', NULL, 500, 'cash', ${paidAt}, '', -500)`);
  const phone = { books: await core.openBooks(sql, owner.books) };
  await record(phone, 'morning', 100, { day: '2026-01-10' });
  expect(await figuresOf('01-30', phone)).toEqual([105, 105, undefined, 105]);
});
