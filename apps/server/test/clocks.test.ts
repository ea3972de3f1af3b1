import * as core from '@mill/core';
import { beforeEach, expect, onTestFinished, test } from 'vitest';
import { at, millOn } from '../../../packages/core/test/testMill';
import { startServer } from './support/testServer';
import { withApi } from './support/withApi';

const HOUR_MS = 3_600_000;
const DAY_MS = 24 * HOUR_MS;
const YEAR_MS = 365 * DAY_MS;

let now, phoneErrorMs, serverErrorMs, owner, staff, ramu;

beforeEach(async () => {
  [now, phoneErrorMs, serverErrorMs] = [at('2026-01-30 10:00'), 0, 0];
  const server = withApi(await startServer({ clock: () => now + serverErrorMs }));
  onTestFinished(server.dispose);
  const mill = await millOn(server, () => now);
  ({ owner } = mill);
  ramu = await owner.customer('Ramu');
  await owner.sync();
  staff = await mill.hire('Imran', { clock: () => now + phoneErrorMs });
  now += HOUR_MS;
});

const isAsked = (phone) =>
  phone.sync().then(
    () => false,
    (error) => error instanceof core.DateDisputeError || Promise.reject(error),
  );

/** Syncs, and if the phone asks which date is right, answers with the server's. */
async function syncTruly(phone) {
  if (!(await isAsked(phone))) return;
  await core.settleDateDispute(phone.books, 'server');
  await phone.sync();
}

/** A payment on the staff phone, with the time that it was really made. */
const pay = async () => ({ id: await staff.pay(ramu, 5), paidAt: now });

async function expectBooked(payments, listed = []) {
  await syncTruly(staff);
  await owner.sync();
  for (const phone of [staff, owner]) {
    for (const payment of payments) expect(await phone.row('payments', payment.id)).toMatchObject(payment);
  }
  expect((await core.listToCheck(owner.books)).map(({ kind, subject }) => [kind, subject.row.id])).toEqual(
    listed.map(({ id }) => ['date', id]),
  );
}

test('a phone that was 7 years slow at a sync, and is put right, dates today, and staff can delete it', async () => {
  phoneErrorMs = -7 * YEAR_MS;
  expect(await isAsked(staff)).toBe(false);
  const whileSlow = await pay();
  [now, phoneErrorMs] = [now + HOUR_MS, 0];
  const afterwards = await pay();
  expect((await staff.summary('2026-01-30')).paymentsPaise).toBe(1000);
  await core.deleteEntry(staff.books, 'payments', afterwards.id);
  await expectBooked([whileSlow, { ...afterwards, deleted: true }]);
});

test('a phone that was 3 days fast at a sync, and is put right offline, dates each entry of the next week', async () => {
  phoneErrorMs = 3 * DAY_MS;
  await syncTruly(staff);
  phoneErrorMs = 0;
  const payments = [];
  for (const hours of [1, 5, 20, 72, 72]) {
    now += hours * HOUR_MS;
    payments.push(await pay());
    expect(await staff.row('payments', payments.at(-1).id)).toMatchObject(payments.at(-1));
  }
  await expectBooked(payments);
});

test('a phone that jumps 30 days ahead offline asks, sends nothing meanwhile, and dates a whole job again', async () => {
  phoneErrorMs = 30 * DAY_MS;
  const receivedAt = now;
  const order = await staff.intake(ramu, 10);
  now += DAY_MS;
  await staff.grind(order, 9);
  const payment = await pay();
  expect([await isAsked(staff), await isAsked(staff), await staff.pending()]).toEqual([true, true, 3]);
  expect(core.dateDisputeIn(staff.books)).toEqual({ phoneAt: now + phoneErrorMs, serverAt: now });
  await expectBooked([payment]);
  expect(await owner.row('orders', order)).toMatchObject({ receivedAt, groundAt: now, updatedAt: now });
});

test('a jump that is put right before the sync is settled within one day, and listed across two', async () => {
  const payDuringJump = async (laterMs) => {
    phoneErrorMs = 30 * DAY_MS;
    const { id } = await pay();
    [now, phoneErrorMs] = [now + laterMs, 0];
    return { id };
  };
  await expectBooked([await payDuringJump(HOUR_MS)]);
  expect((await owner.summary('2026-01-30')).paymentsPaise).toBe(500);
  now += DAY_MS;
  const unsure = await payDuringJump(DAY_MS);
  await expectBooked([unsure], [unsure]);
  await core.editPayment(owner.books, unsure.id, { day: '2026-01-31' });
  expect(await owner.toCheck()).toEqual([]);
});

test('a clock that was a day ahead for part of a week offline is noticed, although its reading looks true', async () => {
  const { pull, push } = staff.api;
  const offline = () => Promise.reject(new core.ApiError('unreachable'));
  Object.assign(staff.api, { pull: offline, push: offline });
  phoneErrorMs = DAY_MS;
  const { id } = await pay();
  phoneErrorMs = 0;
  await staff.sync().catch(() => undefined);
  now += 7 * DAY_MS;
  Object.assign(staff.api, { pull, push });
  await expectBooked([], [{ id }]);
});

test('after a flat battery, entries keep their order and get their true times', async () => {
  phoneErrorMs = -now;
  const payments = [await pay(), ((now += DAY_MS), await pay())];
  expect(await isAsked(staff)).toBe(false);
  await expectBooked(payments);
});

test.each([
  ['a year ahead', () => YEAR_MS],
  ['at 1970', () => -now],
])("a phone keeps its own date when the server's clock is %s for one sync", async (_, errorMs) => {
  const before = await pay();
  serverErrorMs = errorMs();
  expect([await isAsked(staff), await isAsked(owner)]).toEqual([true, true]);
  const during = await pay();
  expect(await staff.row('payments', during.id)).toMatchObject(during);
  [now, serverErrorMs] = [now + HOUR_MS, 0];
  await core.editPayment(staff.books, before.id, { amountPaise: 600 });
  expect(await isAsked(staff)).toBe(false);
  await expectBooked([{ ...before, amountPaise: 600 }, during]);
});

test("a user who picks the phone's date is not asked again, and if that was wrong the Owner is told", async () => {
  phoneErrorMs = 30 * DAY_MS;
  const wrong = { id: (await pay()).id };
  await isAsked(staff);
  await core.settleDateDispute(staff.books, 'phone');
  expect([await isAsked(staff), await staff.pending()]).toEqual([false, 0]);
  await expectBooked([], [wrong]);
});

test.each([
  ['still ahead', YEAR_MS],
  ['put right', 0],
])('an edit under a clock a year ahead, %s at the sync, loses to a later correction', async (_, errorAtSyncMs) => {
  const payment = await pay();
  await expectBooked([payment]);
  [now, phoneErrorMs] = [now + HOUR_MS, YEAR_MS];
  await core.editCustomer(staff.books, ramu, { name: 'Earlier' });
  await core.editCustomer(staff.books, ramu, { village: 'Kheda' });
  now += HOUR_MS;
  phoneErrorMs = errorAtSyncMs;
  await core.editCustomer(owner.books, ramu, { name: 'Later' });
  await owner.sync();
  now += HOUR_MS;
  await expectBooked([]);
  for (const phone of [staff, owner])
    expect(await phone.row('customers', ramu)).toMatchObject({ name: 'Later', village: 'Kheda' });
});
