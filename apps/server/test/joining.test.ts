import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { NEW_MILL, signIn } from '../../../packages/core/test/testMill';
import { DATABASES, serverOn } from './support/forTest';
import { failureOf, ownerOn, secondPhoneOf, staffOn } from './support/rows';

describe.each(DATABASES)('joining on %s', (database) => {
  async function millWithInvite() {
    const server = await serverOn(database);
    const owner = await ownerOn(server);
    const invite = await owner.api.createInvite();
    return { server, owner, invite, join: ({ api }) => api.redeemInvite(invite.code, 'Geeta') };
  }

  test('an invite replaces a mill that has no entries', async () => {
    const { server, owner, join } = await millWithInvite();
    const mistaken = await ownerOn(server, 'geeta@example.com');
    const [otherPhone, oldInvite] = [await secondPhoneOf(server, mistaken), await mistaken.api.createInvite()];
    const { mill, member } = await join(mistaken);
    expect([mill.id, member.role]).toEqual([owner.mill.id, 'staff']);
    expect((await mistaken.pullAll()).find(({ table }) => table === 'mills').row.id).toBe(owner.mill.id);
    expect(await failureOf(otherPhone.api.pull({}))).toBe('signed_out');
    const stranger = await signIn(server, 'a@example.com');
    expect(await failureOf(stranger.api.redeemInvite(oldInvite.code, 'A'))).toBe('bad_invite');
  });

  test('a mill with an entry or with staff stays, and so does the invite', async () => {
    const { server, join } = await millWithInvite();
    const [busy, employer] = [await ownerOn(server, 'a@example.com'), await ownerOn(server, 'b@example.com')];
    await busy.api.push([busy.customer()]);
    const staff = await staffOn(server, employer);
    for (const phone of [busy, employer, staff]) {
      expect([await failureOf(join(phone)), await failureOf(phone.api.pull({}))]).toEqual(['has_mill', 'succeeded']);
    }
    expect(await failureOf(join(await signIn(server, 'c@example.com')))).toBe('succeeded');
  });

  test("a removed member's token creates no mill, and cannot give up the one that they made later", async () => {
    const { server, owner, join } = await millWithInvite();
    const removed = await staffOn(server, owner);
    await owner.api.removeMember(removed.member.id);
    expect(await failureOf(removed.api.createMill(NEW_MILL))).toBe('member_removed');
    await ownerOn(server, removed.contact);
    expect(await failureOf(join(removed))).toBe('has_mill');
  });

  test('a Join that is sent again succeeds, but not for a phone that was removed since', async () => {
    const { server, owner, join } = await millWithInvite();
    const geeta = await signIn(server, 'geeta@example.com');
    const [first, second] = await Promise.all([join(geeta), join(geeta)]);
    expect([second, await join(geeta)]).toEqual([first, first]);
    await owner.api.removeMember(first.member.id);
    expect(await failureOf(join(await signIn(server, 'geeta@example.com')))).toBe('bad_invite');
    await staffOn(server, owner);
    expect(await failureOf(join(geeta))).toBe('bad_invite');
  });

  test('the Owner cancels an invite, and hears when it is too late', async () => {
    const { server, owner, invite, join } = await millWithInvite();
    const [staff, pali] = [await staffOn(server, owner), await ownerOn(server, 'pali@example.com')];
    expect(await failureOf(staff.api.cancelInvite(invite.id))).toBe('owner_only');
    expect(await failureOf(pali.api.cancelInvite(invite.id))).toBe('not_found');
    expect(await failureOf(owner.api.cancelInvite(randomUUID()))).toBe('not_found');
    await owner.api.cancelInvite(invite.id);
    await owner.api.cancelInvite(invite.id);
    expect(await failureOf(join(await signIn(server, 'a@example.com')))).toBe('bad_invite');

    const invites = (await owner.pullAll()).filter(({ table }) => table === 'invites').map(({ row }) => row);
    expect(Date.parse(invites.find(({ id }) => id === invite.id).expiresAt)).toBeLessThanOrEqual(server.now());
    expect(await failureOf(owner.api.cancelInvite(invites.find(({ usedBy }) => usedBy).id))).toBe('invite_spent');
  });

  test("a removal holds when the server's clock has been set back", async () => {
    const { server, owner } = await millWithInvite();
    const staff = await staffOn(server, owner);
    server.advance(-3_600_000);
    await owner.api.removeMember(staff.member.id);
    expect(await failureOf(staff.api.pull({}))).toBe('member_removed');
  });
});
