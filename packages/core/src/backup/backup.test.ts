import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, test } from 'vitest';
import { exported, playMonthEnd, sourceOf, testMill } from '../../test/testMill';
import * as core from '..';

let mill, owner, ids, text;

beforeEach(async () => {
  ({ owner } = mill = await testMill());
  ids = await playMonthEnd(mill);
  await owner.customer('रमेश "R" <b>\\ 🌾', { notes: 'two\nlines' });
  await owner.api.createInvite();
  await owner.sync();
  text = await exported(owner.books);
});

const ENTRY_TABLES = ['customers', 'orders', 'deliveries', 'payments', 'adjustments', 'expenses'];
const entriesOf = (phone) => Promise.all(ENTRY_TABLES.map(phone.rows));
/** A restore into a new mill gives the file's Owner's entries to its own. */
const withOwnerUnnamed = async (phone, read) =>
  JSON.parse(JSON.stringify(await read(phone)).replaceAll(phone.books.actor.id, 'Owner'));
const otherMill = async () => (await testMill('2026-02-01 09:00')).owner;
const edited = (change) => {
  const file = JSON.parse(text);
  change(file.tables, file);
  return JSON.stringify(file);
};
const reversed = (value) =>
  value?.constructor === Object
    ? Object.fromEntries(
        Object.entries(value)
          .reverse()
          .map(([key, each]) => [key, reversed(each)]),
      )
    : Array.isArray(value)
      ? value.map(reversed)
      : value;

test('a backup has every table, decimal strings, and only spent invites', () => {
  const { version, exportedAt, tables } = JSON.parse(text);
  expect([version, exportedAt, Object.keys(tables)]).toEqual([2, '2026-01-31T18:40:00.000Z', core.TABLE_NAMES]);
  expect(tables.orders[0]).toMatchObject({
    wheatKg: '40.000',
    ratePerKg: '2.500',
    charge: '110.00',
    flourDeliveredKg: '38.800',
    status: 'delivered',
  });
  expect(tables.orders[0]).not.toHaveProperty('rateFlagged');
  expect(tables.invites.map(({ usedBy }) => usedBy)).toEqual(['geeta@example.com']);
});

test.each([
  ['as exported, a byte at a time', () => sourceOf(text, 1)],
  [
    'with a byte-order mark, indentation and CRLF',
    () => sourceOf(`\ufeff${JSON.stringify(JSON.parse(text), null, '\t').replaceAll('\n', '\r\n')}\r\n`),
  ],
  ['with megabytes of blank lines in a row', () => sourceOf(text.replace('"wheatKg"', `${'\n'.repeat(2 ** 21)}$&`))],
  ['with its keys in reverse', () => sourceOf(JSON.stringify(reversed(JSON.parse(text))), 300)],
  [
    'with escapes for all but ASCII',
    () =>
      sourceOf(text.replace(/[\u0080-\uffff]/g, (unit) => `\\u${unit.charCodeAt(0).toString(16).padStart(4, '0')}`)),
  ],
  [
    'with wrong derived fields',
    () =>
      sourceOf(
        edited(({ orders }) => Object.assign(orders[0], { charge: '1.00', status: 'cancelled', flourDeliveredKg: 7 })),
      ),
  ],
])('a file %s restores the same', async (_, source) => {
  const other = await otherMill();
  await core.restoreBackup(other.books, source());
  expect(await withOwnerUnnamed(other, entriesOf)).toEqual(await withOwnerUnnamed(owner, entriesOf));
  const january = (phone) => phone.summary('2026-01');
  expect(await withOwnerUnnamed(other, january)).toEqual(await withOwnerUnnamed(owner, january));
});

describe('a faulty file names its cause and changes nothing', () => {
  test.each([
    ['empty', () => '', /is empty/],
    ['cut', () => text.slice(0, -40), /cut short/],
    ['a picture', () => Buffer.from([0x89, 0x50, 0x4e, 0x47]), /not a Flour Mill Ledger backup/],
    ['UTF-16', () => Buffer.from(`\ufeff${text}`, 'utf16le'), /UTF-8/],
    [
      'Latin-1',
      () =>
        Buffer.from(
          edited(({ customers }) => customers.forEach((row) => (row.name = 'José Kumar'))),
          'latin1',
        ),
      /not UTF-8/,
    ],
    ['a list', () => '[1]', /not a Flour Mill Ledger backup/],
    ["another app's", () => '{"version":1,"bills":[]}', /not a Flour Mill Ledger backup/],
    ['followed by more', () => text + text, /^This backup is damaged\. It cannot be read past byte \d+\.$/],
    ['newer', () => edited((_, file) => (file.version = 3)), /newer version/],
    [
      'newer, saying so last',
      () =>
        JSON.stringify(
          reversed(JSON.parse(edited(({ expenses }, file) => ((file.version = 3), (expenses[0].amount = {}))))),
        ),
      /newer version/,
    ],
    ['missing a table', () => edited((tables) => delete tables.payments), /tables are missing: payments/],
    ['with a table twice', () => text.replace('"expenses":[', '"expenses":[],"expenses":['), /expenses is there twice/],
    ['with an unknown table', () => edited((tables) => (tables['x'.repeat(9999)] = [])), /table “x{40}” is unknown/],
    ['with a row that never ends', () => `${text.slice(0, -3)},"x":["${' '.repeat(2 ** 20 + 999)}`, /limit of 1 MB/],
    ['nested too deep', () => `{"a":${'['.repeat(20)}`, /not a Flour Mill Ledger backup. It is nested more than 20/],
    ['missing its mill', () => edited(({ mills }) => mills.pop()), /no row in mills/],
    [
      'with a bad amount',
      () => edited(({ expenses }) => (expenses[1].amount = '10.005')),
      /In expenses, row 2, amount is missing or wrong. \(amount has more than 2 decimals\)/,
    ],
    [
      'with a number for a decimal',
      () => edited(({ payments }) => (payments[0].amount = 60)),
      /amount must be a decimal in quotes/,
    ],
    [
      'with an impossible date',
      () => edited(({ payments }) => (payments[0].paidAt = '2026-02-30T00:00:00Z')),
      /paidAt must be an ISO 8601 time/,
    ],
    ['with a null row', () => edited(({ payments }) => payments.push(null)), /the row is not an object/],
    [
      'with a repeated id',
      () => edited(({ payments }) => payments.push(payments[0])),
      /In payments, two rows have the same id/,
    ],
    ['with a missing customer', () => edited(({ customers }) => customers.shift()), /is not in customers/],
    ['with a missing order', () => edited(({ orders }) => orders.shift()), /is not in orders/],
    [
      'with 1,001 deliveries on one order',
      () =>
        edited(({ deliveries }) =>
          deliveries.push(...Array.from({ length: 999 }, () => ({ ...deliveries[0], id: randomUUID() }))),
        ),
      /An order has more than 1000 hand-overs/,
    ],
    ['from two mills', () => edited(({ expenses }) => (expenses[0].millId = randomUUID())), /another mill/],
  ])('%s', async (_, content, cause) => {
    const other = await otherMill();
    await expect(core.restoreBackup(other.books, sourceOf(content(), 500))).rejects.toThrow(cause);
    expect([(await entriesOf(other)).flat(), await other.pending()]).toEqual([[], 0]);
    await core.restoreBackup(other.books, sourceOf(text));
    expect((await other.summary('2026-01')).netPaise).toBe(-29_000);
  });

  test('a repeated id that the books already hold', async () => {
    const repeated = edited(({ payments }) => payments.push({ ...payments[0], amount: '1.00' }));
    await expect(core.restoreBackup(owner.books, sourceOf(repeated, 500))).rejects.toThrow('same id');
  });

  test('past 1 GB, without reading it', async () => {
    await expect(core.restoreBackup(owner.books, { sizeBytes: 1024 ** 3 + 1 })).rejects.toThrow('limit of 1 GB');
    expect(await core.restoreBackup(owner.books, { ...sourceOf(text), sizeBytes: 1024 ** 3 })).toEqual({
      effects: {},
      tookSettings: false,
    });
  });
});

test('a restore brings a customer back on both phones, and undoes nothing else that is newer', async () => {
  mill.setTime('2026-02-02 10:00');
  const [payment] = await owner.rows('payments');
  await core.deleteEntry(owner.books, 'payments', payment.id);
  await core.editCustomer(owner.books, ids.ramu, { name: 'Ramu Patel' });
  await core.deleteCustomer(owner.books, ids.ramu);
  const newer = await owner.pay(ids.sita, 7);
  for (const phone of [owner, mill.staff]) await phone.sync();

  await core.restoreBackup(owner.books, sourceOf(text));
  for (const phone of [owner, mill.staff]) {
    await phone.sync();
    expect(await phone.row('customers', ids.ramu)).toMatchObject({ name: 'Ramu Patel', deleted: false });
    expect([(await phone.row('payments', payment.id)).deleted, (await phone.row('payments', newer)).deleted]).toEqual([
      true,
      false,
    ]);
  }
});

test("another mill's file gives nobody access, leaves the settings, and syncs", async () => {
  const other = await testMill('2026-02-01 09:00');
  await core.editMill(other.owner.books, { name: 'Pali Mill' });
  await other.owner.customer('Imran');
  await other.owner.sync();
  await core.restoreBackup(other.owner.books, sourceOf(text));
  expect(await other.owner.pending()).toBe(1);
  await other.owner.sync();
  await other.staff.sync();
  expect((await other.staff.rows('members')).map(({ active }) => active).sort()).toEqual([false, true, true]);
  expect([(await other.staff.rows('mills'))[0].name, (await other.owner.rows('invites')).length]).toEqual([
    'Pali Mill',
    1,
  ]);
  expect(await other.staff.balance(ids.sita)).toBe(-150);
});

test('a backup taken when a sync broke off halfway can still be restored', async () => {
  const { payments, deliveries } = JSON.parse(text).tables;
  const early = [
    { table: 'payments', row: { ...payments[0], id: randomUUID(), customerId: randomUUID() } },
    { table: 'deliveries', row: { ...deliveries[0], id: randomUUID(), orderId: randomUUID() } },
  ];
  await owner.api.push(early);
  await owner.sync();
  const other = await otherMill();
  await core.restoreBackup(other.books, sourceOf(await exported(owner.books)));
  expect(await other.summary('2026-01')).toMatchObject({ paymentsPaise: 34_500, flourDeliveredGrams: 20_000 });
});

test('the reminder comes when the last backup is over seven days old', async () => {
  const isOverdue = async (time) => (mill.setTime(time), (await core.readBackupStanding(owner.books)).isOverdue);
  expect([await isOverdue('2026-02-06 10:00'), await isOverdue('2026-02-06 10:01')]).toEqual([false, true]);
  await core.recordBackup(owner.books);
  expect([await isOverdue('2026-02-13 10:01'), await isOverdue('2026-02-13 10:02')]).toEqual([false, true]);
});

test('a backup that is dated in the future does not silence the reminder', async () => {
  mill.setTime('2027-02-03 10:00');
  await core.recordBackup(owner.books);
  mill.setTime('2026-02-03 10:00');
  expect(await core.readBackupStanding(owner.books)).toMatchObject({ isInFuture: true, isOverdue: true });
  await core.recordBackup(owner.books);
  expect(await core.readBackupStanding(owner.books)).toMatchObject({ isInFuture: false, isOverdue: false });
});
