import * as core from '@mill/core';
import { describe, expect, test } from 'vitest';
import { millOn, NEW_MILL, phoneFor, signIn, testMill } from '../../../packages/core/test/testMill';
import { DATABASES, serverOn } from './support/forTest';
import { failureOf } from './support/rows';

const HOUR_MS = 3_600_000;

async function millWithRamu(database, options = {}) {
  const server = await serverOn(database);
  const mill = await millOn(server, server.now, options);
  const ramu = await mill.owner.customer('Ramu');
  const syncAll = async () => {
    for (const phone of [mill.owner, mill.staff, mill.owner]) await phone.sync();
  };
  await syncAll();
  return { ...mill, server, ramu, syncAll };
}

/** Runs `work` after the server has answered the next call, and before the phone hears the answer. */
function duringNext(phone, call, work) {
  const original = phone.api[call];
  phone.api[call] = async (...values) => {
    phone.api[call] = original;
    const reply = await original(...values);
    await work();
    return reply;
  };
}

describe.each(DATABASES)('phones syncing through %s', (database) => {
  test('an entry written at 10:00 and uploaded at 18:00 reaches a phone that synced at 17:00', async () => {
    const { server, owner, staff, ramu } = await millWithRamu(database);
    await staff.pay(ramu, 60);
    server.advance(7 * HOUR_MS);
    await owner.sync();
    server.advance(HOUR_MS);
    await staff.sync();
    await owner.sync();
    expect(await owner.balance(ramu)).toBe(-60);
  });

  test("a correction stands over the edit of a phone a day fast, a staff member's too", async () => {
    const { owner, staff, ramu, syncAll } = await millWithRamu(database);
    const payment = await staff.pay(ramu, 60);
    await syncAll();
    const { clock } = owner.books;
    owner.books.clock = () => clock() + 24 * HOUR_MS;
    await core.editPayment(owner.books, payment, { amountPaise: 1 });
    await syncAll();
    await core.editPayment(staff.books, payment, { amountPaise: 6500 });
    await syncAll();
    expect([await owner.balance(ramu), await staff.balance(ramu)]).toEqual([-65, -65]);
  });

  test("a phone with a wrong clock dates its entries by the server's", async () => {
    const { server, hire, ramu } = await millWithRamu(database);
    const slow = await hire('Imran', { clock: () => server.now() - 72 * HOUR_MS });
    expect(core.dayOf((await slow.row('payments', await slow.pay(ramu, 5))).paidAt)).toBe('2026-01-30');
  });

  test('a clock that jumps back offline, or a sleep during a sync, misdates nothing', async () => {
    const { server, hire, ramu } = await millWithRamu(database);
    let skewMs = 0;
    const phone = await hire('Imran', { clock: () => server.now() + skewMs });
    const dayOfPayment = async () => core.dayOf((await phone.row('payments', await phone.pay(ramu, 5))).paidAt);
    duringNext(phone, 'pull', () => server.advance(24 * HOUR_MS));
    await phone.sync();
    expect(await dayOfPayment()).toBe('2026-01-31');
    await phone.sync();
    skewMs = -server.now();
    expect(await dayOfPayment()).toBe('2026-01-31');
  });

  test.each(['pull', 'push'])('an edit made during a %s survives it', async (call) => {
    const { owner, staff, ramu, syncAll } = await millWithRamu(database);
    await core.editCustomer(owner.books, ramu, { village: 'Kheda' });
    await owner.sync();
    await core.editCustomer(staff.books, ramu, { name: 'Ram' });
    duringNext(staff, call, () => core.editCustomer(staff.books, ramu, { name: 'Ramu Patel' }));
    await staff.sync();
    expect(await staff.row('customers', ramu)).toMatchObject({ name: 'Ramu Patel', village: 'Kheda' });
    await syncAll();
    expect(await owner.rows('customers')).toEqual(await staff.rows('customers'));
  });

  test("the Owner's rate edit and a grinding both survive, and a cancellation yields to work done", async () => {
    const { owner, staff, ramu, syncAll } = await millWithRamu(database);
    const [repriced, cancelled] = [await owner.intake(ramu, 10), await owner.intake(ramu, 10)];
    await syncAll();
    await core.editOrder(owner.books, repriced, { rateMilliPerKg: 3000 });
    await staff.grind(repriced, 9.7);
    await owner.grind(cancelled, 9.7);
    await core.cancelOrder(staff.books, cancelled);
    await syncAll();
    expect((await staff.rows('orders')).map(({ status }) => status)).toEqual(['ground', 'ground']);
    expect([await owner.balance(ramu), await core.listRefusals(staff.books)]).toEqual([55, []]);
  });

  test('a refused edit is undone and kept readable, and takes nothing else with it', async () => {
    const { server, owner, staff, ramu, syncAll } = await millWithRamu(database);
    const order = await staff.intake(ramu, 10);
    await syncAll();
    await core.editOrder(owner.books, order, { day: '2026-01-29' });
    await owner.sync();
    server.advance(HOUR_MS);
    await core.editOrder(staff.books, order, { extraPaise: 900 });
    await staff.grind(order, 9.7);
    await staff.pay(ramu, 5);
    await syncAll();
    expect(await staff.row('orders', order)).toMatchObject({ extraPaise: 0, flourProducedGrams: 9700 });
    expect(await owner.rows('orders')).toEqual(await staff.rows('orders'));
    const refusals = await core.listRefusals(staff.books);
    expect(refusals).toMatchObject([{ code: 'not_today', customerName: 'Ramu', row: { extraPaise: 900 } }]);
    await core.dismissRefusal(staff.books, refusals[0].id);
    expect(await core.readSyncStanding(staff.books)).toMatchObject({ pending: 0, refused: 0 });
    expect(await owner.balance(ramu)).toBe(20);
  });
});

test('a failed push keeps its entry, with the attempt and the error', async () => {
  const { owner, backend } = await testMill();
  await owner.customer('Ramu');
  backend.failure = 'timed_out';
  expect([await failureOf(owner.sync()), await failureOf(owner.sync())]).toEqual(['timed_out', 'timed_out']);
  expect(await owner.books.database.read((sql) => sql.all('SELECT attempts, lastError FROM outbox'))).toEqual([
    { attempts: 2, lastError: 'timed_out' },
  ]);
  backend.failure = undefined;
  await owner.sync();
  expect(await owner.pending()).toBe(0);
});

test('on a network too slow for full batches, smaller ones get through', async () => {
  const { owner, staff, syncAll } = await millWithRamu('SQLite');
  for (let count = 0; count < 200; count++) await owner.customer(`Customer ${count}`);
  const { push } = owner.api;
  owner.api.push = (rows, commit) =>
    rows.length > 40 ? Promise.reject(new core.ApiError('timed_out')) : push(rows, commit);
  expect([await failureOf(owner.sync()), await failureOf(owner.sync())]).toEqual(['timed_out', 'timed_out']);
  await syncAll();
  expect(await staff.rows('customers')).toHaveLength(201);
});

test('a server put back to an older copy gets everything again, and the removals too', async () => {
  const { server, owner, staff, hire, ramu, syncAll } = await millWithRamu('SQLite');
  const leaver = await hire('Imran');
  const putBack = await server.snapshot();
  const order = await owner.intake(ramu, 10);
  await owner.api.removeMember(leaver.books.actor.id);
  await syncAll();
  await staff.grind(order, 9.7);
  await staff.sync();
  await putBack();

  await staff.sync();
  expect(await staff.row('orders', order)).toMatchObject({ status: 'ground' });
  await syncAll();
  expect(await owner.row('orders', order)).toMatchObject({ status: 'ground' });
  expect([await failureOf(leaver.sync()), await core.listRefusals(staff.books)]).toEqual(['member_removed', []]);
});

test('a removed member keeps only their own rows, and their unsent entries arrive after a new invite', async () => {
  const { server, owner, staff, ramu } = await millWithRamu('SQLite');
  await staff.pay(ramu, 60);
  await owner.api.removeMember(staff.books.actor.id);
  expect(await failureOf(staff.sync())).toBe('member_removed');
  expect(await core.clearMillRows(staff.books)).toBe(1);
  expect((await Promise.all(core.TABLE_NAMES.map(staff.rows))).flat()).toMatchObject([{ amountPaise: 6000 }]);

  const { api } = await signIn(server, 'geeta@example.com');
  await api.redeemInvite((await owner.api.createInvite()).code, 'Geeta');
  await new core.SyncEngine(staff.books, api).flush();
  await owner.sync();
  expect([await owner.balance(ramu), await staff.balance(ramu)]).toEqual([-60, -60]);
});

test("an Owner whose server lost the mill carries the phone's books into a new one", async () => {
  const { server, owner, staff, ramu, syncAll } = await millWithRamu('SQLite');
  await staff.pay(ramu, 60);
  await syncAll();
  await owner.spend(5);
  await server.replaceData();

  const { api } = await signIn(server, 'hari@example.com');
  const membership = await api.createMill({ ...NEW_MILL, name: 'Placeholder' });
  server.advance(5000);
  const carrier = await phoneFor(api, membership, { clock: server.now });
  await carrier.sync();
  await core.carryIntoNewMill(owner.books, carrier.books);
  await carrier.sync();
  const second = await phoneFor(api, membership, { clock: server.now });
  await second.sync();
  expect(await second.summary('2026-01')).toMatchObject({ netPaise: 5500, takers: [{ name: 'Geeta' }] });
  expect(await second.rows('mills')).toMatchObject([{ name: 'Kheda Flour Mill' }]);
});
