import { readdirSync, readFileSync } from 'node:fs';
import * as core from '@mill/core';
import { describe, expect, test } from 'vitest';
import { recoverFromRollback } from '../../../packages/core/src/sync/phone/rollback';
import { NEW_MILL, phoneFor, signIn } from '../../../packages/core/test/testMill';
import { DATABASES, folderForTest, serverOn } from './support/forTest';
import { failureOf } from './support/rows';

const DAY_MS = 86_400_000;

/** The same books, syncing as the app does, with this token. */
function usingToken(phone, api) {
  const engine = new core.SyncEngine(phone.books, api);
  return Object.assign(phone, { api, sync: () => engine.flush() });
}

/** Signs in as `name`, and enters a mill by `enter` unless they have one. */
async function admitted(server, name, enter) {
  const { api, members } = await signIn(server, `${name.toLowerCase()}@example.com`);
  return { api, membership: members[0] ? { member: members[0] } : await enter(api) };
}

async function newPhone(server, name, enter = undefined, { file = undefined, clock = server.now } = {}) {
  const { api, membership } = await admitted(server, name, enter);
  const phone = usingToken(await phoneFor(api, membership, { clock }, file), api);
  await phone.sync();
  return phone;
}

const creating = (api) => api.createMill(NEW_MILL);
const invitedBy = (owner, name) => async (api) => api.redeemInvite((await owner.api.createInvite()).code, name);

async function syncAll(...phones) {
  for (const phone of [...phones, ...phones]) await phone.sync();
}

async function millOn(database, staffOptions = {}) {
  const server = await serverOn(database);
  const putBackToNothing = await server.snapshot();
  const owner = await newPhone(server, 'Hari', creating);
  const staff = await newPhone(server, 'Geeta', invitedBy(owner, 'Geeta'), staffOptions);
  const ramu = await owner.customer('Ramu', { village: 'Kheda' });
  await syncAll(owner, staff);
  return { server, owner, staff, ramu, putBackToNothing };
}

async function expectSameBooks(first, ...others) {
  for (const phone of [first, ...others]) expect(await phone.pending()).toBe(0);
  for (const table of ['customers', 'orders', 'deliveries', 'payments'])
    for (const phone of others) expect(await phone.rows(table)).toEqual(await first.rows(table));
}

describe.each(DATABASES)('recovery on %s', (database) => {
  test.each(['owner', 'staff'])(
    "the %s's phone keeps out a lost phone and closed invites after a rollback",
    async (who) => {
      const mill = await millOn(database);
      const { server, owner, staff } = mill;
      const lost = await newPhone(server, 'Hari');
      const [cancelled, spent] = [await owner.api.createInvite(), await owner.api.createInvite()];
      const putBack = await server.snapshot();
      await owner.api.signOutPhone((await lost.api.listPhones()).find(({ isThis }) => isThis).id);
      await owner.api.cancelInvite(cancelled.id);
      await newPhone(server, 'Imran', (api) => api.redeemInvite(spent.code, 'Imran'));
      await syncAll(owner, staff);
      await putBack();

      await mill[who].sync();
      const { api } = await signIn(server, 'thief@example.com');
      const tries = [lost.api.pull({}), ...[cancelled, spent].map(({ code }) => api.redeemInvite(code, 'Thief'))];
      expect(await Promise.all(tries.map(failureOf))).toEqual(['signed_out', 'bad_invite', 'bad_invite']);
    },
  );

  test('a new phone that the copy does not know still keeps the lost one out', async () => {
    const { server, owner: lost } = await millOn(database);
    const putBack = await server.snapshot();
    const owner = await newPhone(server, 'Hari');
    await owner.api.signOutPhone((await lost.api.listPhones()).find(({ isThis }) => isThis).id);
    await owner.sync();
    await putBack();
    expect([await failureOf(owner.sync()), await failureOf(lost.sync())]).toEqual(['signed_out', 'signed_out']);
  });

  test('a member removed after a rollback keeps the work that only their phone had, for a new invite', async () => {
    const { server, owner, staff, ramu } = await millOn(database);
    const imran = await newPhone(server, 'Imran', invitedBy(owner, 'Imran'));
    const ownersOrder = await owner.intake(ramu, 10);
    await syncAll(owner, staff, imran);
    const putBack = await server.snapshot();
    const imransOrder = await imran.intake(ramu, 20);
    await syncAll(imran, staff);
    const sita = await staff.customer('Sita');
    await staff.pay(sita, 60);
    await staff.grind(ownersOrder, 9.7);
    await staff.grind(imransOrder, 19.4);
    await staff.deliver(ownersOrder, 5);
    await staff.sync();
    await putBack();
    await owner.api.removeMember(staff.books.actor.id);
    expect(await failureOf(staff.sync())).toBe('member_removed');
    // Twice, as after a kill.
    expect([await core.clearMillRows(staff.books), await core.clearMillRows(staff.books)]).toEqual([0, 0]);

    // Imran's order comes back only after the grinding of it was sent.
    await usingToken(staff, (await admitted(server, 'Geeta', invitedBy(owner, 'Geeta'))).api).sync();
    await syncAll(imran, staff, owner);
    expect([await owner.balance(ramu), await owner.balance(sita), await staff.balance(ramu)]).toEqual([75, -60, 75]);
    expect(await owner.row('orders', ownersOrder)).toMatchObject({
      flourProducedGrams: 9700,
      flourDeliveredGrams: 5000,
    });
    expect(await owner.row('orders', imransOrder)).toMatchObject({ flourProducedGrams: 19_400 });
    await expectSameBooks(owner, staff, imran);
  });

  test.each(['before', 'after'])(
    "staff carry their work into a new mill %s the Owner's arrives, once",
    async (when) => {
      const { server, owner, staff, ramu, putBackToNothing } = await millOn(database);
      const ownersOrder = await owner.intake(ramu, 10);
      await owner.spend(5);
      await staff.pay(ramu, 1);
      const staffOrder = await staff.intake(ramu, 20);
      await syncAll(staff, owner);
      await owner.grind(staffOrder, 19);
      await staff.grind(ownersOrder, 9.7);
      const sita = await staff.customer('Sita');
      await staff.intake(sita, 40);
      await staff.pay(sita, 20);
      await staff.sync();
      await staff.pay(ramu, 300);
      await putBackToNothing();
      server.advance(DAY_MS / 4);

      const newOwner = await newPhone(server, 'Hari', (api) => api.createMill({ ...NEW_MILL, defaultRatePerKg: '9' }));
      const newStaff = await newPhone(server, 'Geeta', invitedBy(newOwner, 'Geeta'));
      await core.carryIntoNewMill(owner.books, newOwner.books);
      if (when === 'after') await syncAll(newOwner, newStaff);
      for (let repeat = 0; repeat < 2; repeat++) await core.carryIntoNewMill(staff.books, newStaff.books);
      await syncAll(newStaff, newOwner);

      const fresh = await newPhone(server, 'Hari');
      expect([await fresh.balance(ramu), await fresh.balance(sita)]).toEqual([25 + 50 - 301, 100 - 20]);
      expect(await fresh.summary('2026-01')).toMatchObject({ paymentsPaise: 32_100, netPaise: 31_600 });
      expect(await fresh.row('orders', ownersOrder)).toMatchObject({ flourProducedGrams: 9700 });
      expect(await fresh.row('orders', staffOrder)).toMatchObject({ flourProducedGrams: 19_000 });
      expect(await fresh.rows('mills')).toMatchObject([{ defaultRateMilliPerKg: 2500 }]);
      await expectSameBooks(fresh, newOwner, newStaff);
      expect([await core.listRefusals(newOwner.books), await core.listRefusals(newStaff.books)]).toEqual([[], []]);
      if (when === 'after') expect(await fresh.toCheck()).toEqual([]);
    },
  );
});

test("a staff correction that the Owner's copy lacks is put to the Owner", async () => {
  const { server, owner, staff, ramu } = await millOn('SQLite');
  const payment = await staff.pay(ramu, 60);
  await syncAll(staff, owner);
  await core.editPayment(staff.books, payment, { amountPaise: 6500 });
  await staff.sync();
  await server.replaceData();

  const newOwner = await newPhone(server, 'Hari', creating);
  await core.carryIntoNewMill(owner.books, newOwner.books);
  await newOwner.sync();
  const newStaff = await newPhone(server, 'Geeta', invitedBy(newOwner, 'Geeta'));
  await core.carryIntoNewMill(staff.books, newStaff.books);
  await syncAll(newStaff, newOwner);
  expect(await newOwner.toCheck()).toEqual(['refused']);
  expect(await newOwner.rows('doubts')).toMatchObject([{ wanted: expect.stringContaining('65.00') }]);
  await expectSameBooks(newOwner, newStaff);
});

test('a carry does not hide a rollback of the new mill', async () => {
  const { server, owner } = await millOn('SQLite');
  await server.replaceData();
  const newOwner = await newPhone(server, 'Hari', creating);
  const putBack = await server.snapshot();
  await newOwner.customer('Sita');
  await newOwner.sync();
  await putBack();
  await core.carryIntoNewMill(owner.books, newOwner.books);
  await newOwner.sync();
  expect(await (await newPhone(server, 'Hari')).rows('customers')).toHaveLength(2);
});

test('a phone that was signed out of the lost mill does not get the books that are carried', async () => {
  const server = await serverOn('SQLite');
  const lost = await signIn(server, 'hari@example.com');
  const putBack = await server.snapshot();
  await creating(lost.api);
  const owner = await newPhone(server, 'Hari');
  await owner.api.signOutPhone((await lost.api.listPhones()).find(({ isThis }) => isThis).id);
  await owner.sync();
  await putBack();
  const newOwner = await newPhone(server, 'Hari', creating);
  expect(await failureOf(lost.api.pull({}))).toBe('succeeded');
  await core.carryIntoNewMill(owner.books, newOwner.books);
  await newOwner.sync();
  expect(await failureOf(lost.api.pull({}))).toBe('signed_out');
});

test('an entry made under a flat clock gets its true day when it is carried', async () => {
  let behindMs = 0;
  const clock = () => Date.now() - behindMs;
  const { server, staff, ramu } = await millOn('SQLite', { clock });
  server.advance(2 * DAY_MS);
  behindMs = 400 * DAY_MS;
  const payment = await staff.pay(ramu, 60);
  await server.replaceData();
  const newOwner = await newPhone(server, 'Hari', creating);
  const newStaff = await newPhone(server, 'Geeta', invitedBy(newOwner, 'Geeta'), { clock });
  await core.carryIntoNewMill(staff.books, newStaff.books);
  await syncAll(newStaff, newOwner);
  expect(core.dayOf((await newOwner.row('payments', payment)).paidAt)).toBe('2026-02-01');
});

test("after a removal, nobody else's words are in the file or its journal, also when a resend was waiting", async () => {
  const folder = folderForTest();
  const { server, owner, staff, ramu } = await millOn('SQLite', { file: `${folder}/books.db` });
  const putBack = await server.snapshot();
  await owner.pay(ramu, 5, { note: 'Wedding' });
  await syncAll(owner, staff);
  await staff.pay(ramu, 60, { note: 'Mine' });
  await putBack();
  await recoverFromRollback(staff.books, staff.api);
  const readable = () => {
    const bytes = readdirSync(folder).map((file) => readFileSync(`${folder}/${file}`, 'latin1'));
    return ['Ramu', 'Kheda', 'Hari', 'Geeta', 'Wedding', 'Mine'].filter((word) => RegExp(word, 'i').test(bytes.join()));
  };
  expect(readable()).toHaveLength(6);
  expect(await core.clearMillRows(staff.books)).toBe(1);
  expect(readable()).toEqual(['Mine']);
});

test("a removed member's books continue only in the mill that the Owner carried theirs into", async () => {
  const { server, owner, staff, ramu } = await millOn('SQLite');
  await staff.pay(ramu, 60);
  await core.clearMillRows(staff.books);
  // As 0.1.0 left a removed member's books.
  await staff.books.database.write((sql) => sql.script('DELETE FROM payments; DELETE FROM accounts'));
  await server.replaceData();
  const newOwner = await newPhone(server, 'Hari', creating);
  const newStaff = await newPhone(server, 'Geeta', invitedBy(newOwner, 'Geeta'));
  expect(await core.continuesMill(staff.books, newStaff.books)).toBe(false);
  await core.carryIntoNewMill(owner.books, newOwner.books);
  await syncAll(newOwner, newStaff);
  expect(await core.continuesMill(staff.books, newStaff.books)).toBe(true);
  await core.carryIntoNewMill(staff.books, newStaff.books);
  await syncAll(newStaff, newOwner);
  expect(await newOwner.balance(ramu)).toBe(-60);
});

test("walk-in jobs in two mills do not make one the other's continuation", async () => {
  const { server, staff } = await millOn('SQLite');
  await staff.intake(core.WALK_IN_ID, 10);
  await core.clearMillRows(staff.books);
  await server.replaceData();
  const otherOwner = await newPhone(server, 'Salim', creating);
  await otherOwner.intake(core.WALK_IN_ID, 5);
  await otherOwner.sync();
  const newStaff = await newPhone(server, 'Geeta', invitedBy(otherOwner, 'Geeta'));
  expect(await core.continuesMill(staff.books, newStaff.books)).toBe(false);
});
