import { beforeEach, describe, expect, test } from 'vitest';
import { at, exported, playMonthEnd, sourceOf, testMill } from '../../test/testMill';
import * as core from '..';
import { MAX_HISTORY_RECORDS } from '../rows/history';
import { millRateFor } from '../rules/rates';
import { expectedYieldBpsOf } from '../rules/yield';

let mill, owner, ids;

beforeEach(async () => {
  ({ owner } = mill = await testMill());
  ids = await playMonthEnd(mill);
});

const restore = (phone, text) => core.restoreBackup(phone.books, sourceOf(text));
const originOf = async (phone, text) => core.readBackupOrigin(phone.books, await core.readBackupCover(sourceOf(text)));
const paymentOf = async (phone, rupees) =>
  (await phone.rows('payments')).find((row) => row.amountPaise === rupees * 100);
const withKeysSorted = (text) =>
  JSON.stringify(JSON.parse(text), (_, value) =>
    value?.constructor === Object ? Object.fromEntries(Object.entries(value).sort()) : value,
  );

describe('a restore says', () => {
  test('that it changed nothing, only when the books match the file', async () => {
    expect(await restore(owner, await exported(owner.books))).toEqual({ effects: {}, tookSettings: false });
  });

  test('what came back, what stayed deleted, and what stayed as it was changed', async () => {
    const text = await exported(owner.books);
    mill.setTime('2026-02-02 10:00');
    await core.deleteEntry(owner.books, 'payments', (await paymentOf(owner, 60)).id);
    await core.deleteEntry(owner.books, 'expenses', (await owner.rows('expenses'))[0].id);
    await core.editPayment(owner.books, (await paymentOf(owner, 200)).id, { amountPaise: 100 });
    await core.deleteCustomer(owner.books, ids.ramu);
    await core.archiveCustomer(owner.books, ids.mohan);
    expect((await restore(owner, text)).effects).toEqual({
      broughtBack: { customers: 2, entries: 0 },
      stayedDeleted: { customers: 0, entries: 2 },
      keptNewer: { customers: 0, entries: 1 },
    });
  });

  test('what a newer file added, changed and deleted', async () => {
    const behind = (await testMill('2026-02-02 09:00')).owner;
    await restore(behind, await exported(owner.books));
    mill.setTime('2026-02-02 10:00');
    const imran = await owner.customer('Imran');
    await owner.pay(imran, 5);
    await core.deleteEntry(owner.books, 'payments', await owner.pay(imran, 6));
    await core.editCustomer(owner.books, ids.sita, { name: 'Sita Devi' });
    await core.deleteEntry(owner.books, 'payments', (await paymentOf(owner, 60)).id);
    expect((await restore(behind, await exported(owner.books))).effects).toEqual({
      added: { customers: 1, entries: 1 },
      updated: { customers: 1, entries: 0 },
      deleted: { customers: 0, entries: 1 },
    });
  });
});

describe('a new, empty mill', () => {
  const SETTINGS = {
    name: 'Pali Mill',
    defaultRateMilliPerKg: 3125,
    expectedYieldBps: 9000,
    timeZone: 'Asia/Kathmandu',
  };
  let text, fresh;

  beforeEach(async () => {
    await core.editMill(owner.books, SETTINGS);
    await core.editPayment(owner.books, (await paymentOf(owner, 50)).id, { amountPaise: 5500 });
    await mill.staff.sync();
    await owner.sync();
    await mill.staff.sync();
    await mill.staff.pay(ids.sita, 3);
    for (const phone of [mill.staff, owner]) await phone.sync();
    text = await exported(owner.books);
    // As on a new server, where nobody has the id that they had.
    text = text.replaceAll('@example.com', '@old.example.com');
    fresh = await testMill('2026-02-03 09:00');
  });

  test.each([
    ['as exported', (file) => file],
    ['with its members after its entries', withKeysSorted],
  ])('takes the settings of a file %s, and its Owner is one person', async (_, saved) => {
    expect(await originOf(fresh.owner, saved(text))).toBe('former');
    expect(await restore(fresh.owner, saved(text))).toEqual({
      effects: { added: { customers: 3, entries: 13 } },
      tookSettings: true,
    });
    await fresh.owner.pay(ids.ramu, 10);
    for (const phone of [fresh.owner, fresh.staff, fresh.owner]) await phone.sync();

    expect(await core.readMillSettings(fresh.staff.books)).toMatchObject(SETTINGS);
    expect(await core.readSyncStanding(fresh.owner.books)).toMatchObject({ pending: 0, refused: 0 });
    const { takers } = await fresh.owner.summary('2026-02');
    expect(takers.map(({ name, takenPaise }) => [name, takenPaise])).toEqual([
      ['Hari', 6500],
      ['Geeta', 300],
    ]);
    expect((await fresh.owner.rows('members')).filter(core.isOwner)).toHaveLength(1);
    expect((await paymentOf(fresh.owner, 55)).history.at(-1).by).toBe(fresh.owner.books.actor.id);
  });

  test('judges old orders by the rate and yield of their time', async () => {
    const file = JSON.parse(text);
    delete file.tables.mills[0].history;
    delete file.tables.mills[0].stamps;
    await restore(fresh.owner, JSON.stringify(file));
    const settings = await core.readMillSettings(fresh.owner.books);
    const old = { receivedAt: at('2026-02-02 10:00'), groundAt: at('2026-02-02 11:00'), expectedYieldBps: null };
    expect([millRateFor(old, settings), expectedYieldBpsOf(old, settings)]).toEqual([3125, 9000]);
  });

  test('knows later files of the former mill as its own, and keeps the settings that it has by then', async () => {
    await restore(fresh.owner, text);
    await core.editMill(fresh.owner.books, { defaultRateMilliPerKg: 4000 });
    const payment = await owner.pay(ids.ramu, 9);
    const later = (await exported(owner.books)).replaceAll('@example.com', '@old.example.com');
    expect(await originOf(fresh.owner, later)).toBe('own');
    expect(await restore(fresh.owner, later)).toEqual({
      effects: { added: { customers: 0, entries: 1 } },
      tookSettings: false,
    });
    expect((await fresh.owner.row('payments', payment)).createdBy).toBe(fresh.owner.books.actor.id);
    expect((await core.readMillSettings(fresh.owner.books)).defaultRateMilliPerKg).toBe(4000);
  });

  test('keeps its own settings if the file is faulty', async () => {
    const before = await core.readMillSettings(fresh.owner.books);
    await expect(restore(fresh.owner, text.slice(0, -9))).rejects.toThrow('cut short');
    expect([await core.readMillSettings(fresh.owner.books), await fresh.owner.pending()]).toEqual([before, 0]);
  });

  test("is another mill once it has a customer, and the file's Owner is then someone else", async () => {
    await fresh.owner.customer('Imran');
    expect(await originOf(fresh.owner, text)).toBe('other');
    expect((await restore(fresh.owner, text)).tookSettings).toBe(false);
    expect((await paymentOf(fresh.owner, 55)).createdBy).toBe(owner.books.actor.id);
  });
});

test('a row with the longest history and note is within the limit, even indented and escaped', async () => {
  const file = JSON.parse(await exported(owner.books));
  const [payment] = file.tables.payments;
  payment.note = '🌾'.repeat(1000);
  payment.history = Array.from({ length: MAX_HISTORY_RECORDS }, (_, place) => ({
    field: 'customerId',
    value: payment.customerId,
    at: core.toIso(Date.parse(payment.updatedAt) - place),
    by: payment.createdBy,
  }));
  const text = JSON.stringify(file, null, 8).replaceAll('🌾', '\\ud83c\\udf3e');
  const other = (await testMill('2026-02-03 09:00')).owner;
  await core.restoreBackup(other.books, sourceOf(text, core.BACKUP_CHUNK_BYTES));
  expect((await other.row('payments', payment.id)).history).toHaveLength(MAX_HISTORY_RECORDS);
});
