import { cpSync, readFileSync } from 'node:fs';
import { describe, expect, onTestFinished, test } from 'vitest';
import { NEW_MILL, signIn } from '../../../packages/core/test/testMill';
import { moveAccount } from '../src/auth/accounts';
import { DATABASES, folderForTest, serverOn } from './support/forTest';
import { failureOf, ownerOn, secondPhoneOf, staffOn } from './support/rows';
import { startServer } from './support/testServer';
import { withApi } from './support/withApi';

const idOf = async ({ api }) => (await api.listPhones()).find(({ isThis }) => isThis).id;
const accessOf = (...phones) => Promise.all(phones.map(({ api }) => failureOf(api.pull({}))));
const revocationsOn = async ({ api }) => (await api.pull({})).revocations;

async function joinWith(server, { code }, contact = 'thief@example.com') {
  const joiner = await signIn(server, contact);
  return { ...joiner, outcome: await failureOf(joiner.api.redeemInvite(code, 'Joiner')) };
}

describe.each(DATABASES)('lost phones on %s', (database) => {
  async function mill() {
    const server = await serverOn(database);
    const lost = await ownerOn(server);
    return { server, lost, staff: await staffOn(server, lost), owner: await secondPhoneOf(server, lost) };
  }

  test("the Owner sees every phone, staff see their own, and a sign-in mentions that person's others", async () => {
    const { server, lost, staff, owner } = await mill();
    await ownerOn(server, 'pali@example.com');
    const { serverTime } = await lost.api.pull({});
    const lostPhone = { id: await idOf(lost), memberId: lost.member.id, isThis: false, lastSyncedAt: serverTime };
    const staffPhone = { id: await idOf(staff), memberId: staff.member.id, isThis: false, lastSyncedAt: null };
    expect(await owner.api.listPhones()).toEqual([
      lostPhone,
      staffPhone,
      { id: expect.any(String), memberId: owner.member.id, isThis: true, lastSyncedAt: null },
    ]);
    expect(await staff.api.listPhones()).toEqual([{ ...staffPhone, isThis: true }]);
    expect([lost.otherPhones, owner.otherPhones]).toEqual([[], [{ ...lostPhone, lastSyncedAt: null }]]);
  });

  test('the Owner signs out any phone of the mill, and staff only their own', async () => {
    const { server, lost, staff, owner } = await mill();
    const [spare, pali] = [await secondPhoneOf(server, staff), await ownerOn(server, 'pali@example.com')];
    const [lostId, spareId] = [await idOf(lost), await idOf(spare)];
    expect(await failureOf(staff.api.signOutPhone(lostId))).toBe('owner_only');
    expect(await failureOf(pali.api.signOutPhone(lostId))).toBe('not_found');
    await staff.api.signOutPhone(spareId);
    expect(await accessOf(spare, staff, lost)).toEqual(['signed_out', 'succeeded', 'succeeded']);
    for (const id of [lostId, lostId, await idOf(staff)]) await owner.api.signOutPhone(id);
    expect(await accessOf(lost, staff, owner)).toEqual(['signed_out', 'signed_out', 'succeeded']);
  });

  test('a phone that is signed out takes its open invites with it, and no others', async () => {
    const { server, lost, staff, owner } = await mill();
    const leaving = await secondPhoneOf(server, owner);
    const [onLost, onOwn, onLeaving] = await Promise.all([lost, owner, leaving].map(({ api }) => api.createInvite()));
    await owner.api.signOutPhone(await idOf(lost));
    await leaving.api.signOut();
    expect((await joinWith(server, onLost)).outcome).toBe('bad_invite');
    expect((await joinWith(server, onOwn, 'a@example.com')).outcome).toBe('succeeded');
    expect((await joinWith(server, onLeaving, 'b@example.com')).outcome).toBe('succeeded');
    expect(await accessOf(staff)).toEqual(['succeeded']);
  });

  test("after a rollback any phone's revocations shut the lost phone out again, with whoever it let in", async () => {
    const { server, lost, staff, owner } = await mill();
    const putBack = await server.snapshot();
    await owner.api.signOutPhone(await idOf(lost));
    const { revocations, commit } = await staff.api.pull({});
    await putBack();

    const accomplice = await joinWith(server, await lost.api.createInvite());
    const spare = await lost.api.createInvite();
    expect(await failureOf(staff.api.pull({ commit }))).toBe('unknown_commit');
    // The lost phone cannot stop it by signing the others out.
    for (const phone of [owner, staff]) await lost.api.signOutPhone(await idOf(phone));
    await server.api().repeatRevocations(revocations);
    expect(await accessOf(lost, accomplice)).toEqual(['signed_out', 'member_removed']);
    expect((await joinWith(server, spare, 'a@example.com')).outcome).toBe('bad_invite');
    expect(await accessOf(await secondPhoneOf(server, staff))).toEqual(['succeeded']);
  });

  test('a rollback revives no spent or cancelled invite, and no token that signed out', async () => {
    const { server, lost, staff, owner } = await mill();
    const [spent, cancelled, raced, open] = await Promise.all([1, 2, 3, 4].map(() => owner.api.createInvite()));
    const putBack = await server.snapshot();
    await joinWith(server, spent, 'imran@example.com');
    for (const { id } of [cancelled, raced]) await owner.api.cancelInvite(id);
    await lost.api.signOut();
    const revocations = await revocationsOn(staff);
    await putBack();

    const racer = await joinWith(server, raced, 'racer@example.com');
    await staff.api.repeatRevocations(revocations);
    for (const invite of [spent, cancelled]) expect((await joinWith(server, invite)).outcome).toBe('bad_invite');
    expect(await accessOf(racer, lost, staff)).toEqual(['member_removed', 'signed_out', 'succeeded']);
    expect((await joinWith(server, open)).outcome).toBe('succeeded');
  });

  test('a removal holds after a rollback, and repeating it again changes nothing', async () => {
    const { server, staff, owner } = await mill();
    const putBack = await server.snapshot();
    await owner.api.removeMember(staff.member.id);
    const revocations = await revocationsOn(owner);
    await putBack();
    await owner.api.repeatRevocations(revocations);
    expect(await accessOf(staff)).toEqual(['member_removed']);

    const back = await staffOn(server, owner);
    const { commit } = await owner.api.pull({});
    await owner.api.repeatRevocations(Array(70).fill(revocations).flat());
    expect(await accessOf(staff, back)).toEqual(['member_removed', 'succeeded']);
    expect((await owner.api.pull({})).commit).toBe(commit);
  });

  test('a removal that is repeated late ends the old phone, and spares the new invite', async () => {
    const { server, owner } = await mill();
    const oldPhone = await signIn(server, 'imran@example.com');
    const putBack = await server.snapshot();
    const { member } = await oldPhone.api.redeemInvite((await owner.api.createInvite()).code, 'Imran');
    await owner.api.removeMember(member.id);
    const revocations = await revocationsOn(owner);
    await putBack();
    const newPhone = await staffOn(server, owner, 'imran@example.com');
    await owner.api.repeatRevocations(revocations);
    expect(await accessOf(oldPhone, newPhone)).toEqual(['member_removed', 'succeeded']);
  });

  test("a moved account's phones and their invites end, also after a rollback", async () => {
    const { server, lost, staff } = await mill();
    const invite = await lost.api.createInvite();
    const putBack = await server.snapshot();
    await moveAccount(server.db, lost.contact, '+919876543210');
    expect((await joinWith(server, invite)).outcome).toBe('bad_invite');
    const revocations = await revocationsOn(staff);
    await putBack();
    await staff.api.repeatRevocations(revocations);
    expect([await accessOf(lost), (await joinWith(server, invite)).outcome]).toEqual([['signed_out'], 'bad_invite']);
  });

  test('a copy from before the mill was made does not let the lost phone into the next one', async () => {
    const server = await serverOn(database);
    const lost = await signIn(server, 'hari@example.com');
    const putBack = await server.snapshot();
    await lost.api.createMill(NEW_MILL);
    const owner = await signIn(server, 'hari@example.com');
    await owner.api.signOutPhone(await idOf(lost));
    const revocations = await revocationsOn(owner);
    await putBack();
    await (await ownerOn(server)).api.repeatRevocations(revocations);
    expect(await accessOf(lost)).toEqual(['signed_out']);
  });

  test('each revocation comes once, with its page, and an altered one does nothing', async () => {
    const { lost, owner } = await mill();
    const lostId = await idOf(lost);
    await owner.api.signOutPhone(lostId);
    const paged = [];
    for (let page = { more: true }; page.more; paged.push(...(page.revocations ?? [])))
      page = await owner.api.pull({ since: page.cursor, limit: 1 });
    expect([paged.length, paged]).toEqual([2, await revocationsOn(owner)]);
    await owner.api.repeatRevocations([paged[1].replace(lostId, await idOf(owner)), '', 'a.b.c.d.e']);
    expect(await accessOf(owner)).toEqual(['succeeded']);
  });
});

test('a phone from 0.1.0 is signed out with its invite, also after a rollback to a copy that 0.1.0 made', async () => {
  const [fixtures, dataDir] = ['fixtures/0.1.0/sqlite', folderForTest()];
  const { phones, inviteCode } = JSON.parse(readFileSync(`${fixtures}/recorded.json`, 'utf8'));
  cpSync(fixtures, dataDir, { recursive: true });
  const server = withApi(await startServer({ dataDir }));
  onTestFinished(server.dispose);
  server.setTime('2026-02-06T09:00:00+05:30');
  const lost = { api: server.api(phones.owner.token) };
  const wayIn = async () => [...(await accessOf(lost)), (await joinWith(server, { code: inviteCode })).outcome];

  const owner = await signIn(server, phones.owner.contact);
  await owner.api.signOutPhone(await idOf(lost));
  expect(await wayIn()).toEqual(['signed_out', 'bad_invite']);
  const revocations = await revocationsOn(owner);
  await server.replaceData(fixtures);
  await owner.api.repeatRevocations(revocations);
  expect(await wayIn()).toEqual(['signed_out', 'bad_invite']);
});
