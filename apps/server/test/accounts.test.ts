import { describe, expect, test } from 'vitest';
import { NEW_MILL, signIn } from '../../../packages/core/test/testMill';
import { moveAccount } from '../src/auth/accounts';
import { DATABASES, serverOn } from './support/forTest';
import { failureOf, ownerOn, staffOn } from './support/rows';

const MINUTE_MS = 60_000;

describe.each(DATABASES)('accounts on %s', (database) => {
  test('each way of writing a contact is one user', async () => {
    const server = await serverOn(database);
    const usersOf = async (...contacts) => {
      const ids = new Set();
      for (const contact of contacts) ids.add((await signIn(server, contact)).userId);
      return ids.size;
    };
    expect(await usersOf('98765 43210', '098765-43210', '+91 9876543210', '९८७६५४३२१०')).toBe(1);
    expect(await usersOf('Hari@Example.com ', 'hari@example.com', 'geeta@example.com')).toBe(2);
    for (const contact of [
      '',
      '12345',
      'hari@',
      'a@example.com\r\nBcc: b@example.com',
      'a@example.com, b@example.com',
    ]) {
      expect(await failureOf(server.api().startAuth(contact))).toBe('bad_contact');
    }
  });

  test('a code lasts ten minutes and five tries, however fast they come', async () => {
    const server = await serverOn(database);
    const api = server.api();
    const verifyAfter = async (contact, meanwhile) => {
      await api.startAuth(contact);
      await meanwhile(contact);
      return failureOf(api.verify(contact, server.codeFor(contact)));
    };
    const guessing = (count) => (contact) =>
      Promise.allSettled(Array.from({ length: count }, () => api.verify(contact, 'x')));
    expect(await verifyAfter('a@example.com', guessing(4))).toBe('succeeded');
    expect(await verifyAfter('b@example.com', guessing(5))).toBe('bad_code');
    expect(await verifyAfter('c@example.com', () => server.advance(9.9 * MINUTE_MS))).toBe('succeeded');
    expect(await verifyAfter('d@example.com', () => server.advance(10 * MINUTE_MS))).toBe('bad_code');
  });

  test('a contact gets five unused codes an hour', async () => {
    const server = await serverOn(database);
    const start = () => failureOf(server.api().startAuth('a@example.com'));
    expect((await Promise.all(Array.from({ length: 6 }, start))).sort()).toEqual([
      ...Array(5).fill('succeeded'),
      'too_many_requests',
    ]);
    server.advance(60 * MINUTE_MS);
    expect(await start()).toBe('succeeded');
  });

  test('codes and tokens are stored only as hashes, and a token outlasts a year', async () => {
    const server = await serverOn(database);
    const owner = await ownerOn(server);
    await server.api().startAuth('a@example.com');
    const stored = [
      ...(await server.db.selectFrom('sessions').selectAll().execute()),
      ...(await server.db.selectFrom('sign_in_codes').selectAll().execute()),
    ];
    expect(stored).toHaveLength(2);
    for (const secret of [owner.token, server.codeFor('a@example.com')])
      expect(stored.flatMap(Object.values)).not.toContain(secret);
    server.advance(400 * 24 * 60 * MINUTE_MS);
    expect(await failureOf(owner.api.pull({}))).toBe('succeeded');
  });

  test('an invite works once, for seven days, in any letter case', async () => {
    const server = await serverOn(database);
    const owner = await ownerOn(server);
    const [{ code }, old] = [await owner.api.createInvite(), await owner.api.createInvite()];
    expect(code).toMatch(/^[^01258BILOSUVZ]{8}$/);
    expect(await failureOf(owner.api.redeemInvite(code, 'Hari'))).toBe('has_mill');
    expect(await failureOf(owner.api.createMill(NEW_MILL))).toBe('has_mill');

    server.advance(7 * 24 * 60 * MINUTE_MS - MINUTE_MS);
    const joiners = [await signIn(server, 'a@example.com'), await signIn(server, 'b@example.com')];
    const typed = ` ${code.slice(0, 4)}-${code.slice(4)}`.toLowerCase();
    expect((await Promise.all(joiners.map(({ api }) => failureOf(api.redeemInvite(typed, 'A'))))).sort()).toEqual([
      'bad_invite',
      'succeeded',
    ]);
    server.advance(MINUTE_MS);
    expect(await failureOf((await signIn(server, 'c@example.com')).api.redeemInvite(old.code, 'C'))).toBe('bad_invite');
  });

  test("a new invite gives back the member's id, but not a lost phone's token", async () => {
    const server = await serverOn(database);
    const owner = await ownerOn(server);
    const lost = await staffOn(server, owner);
    await owner.api.removeMember(lost.member.id);
    expect((await staffOn(server, owner)).member).toMatchObject({ id: lost.member.id, active: true });
    expect(await failureOf(lost.api.pull({}))).toBe('member_removed');
  });

  test("no mill reads or writes another's rows, even with the same ids", async () => {
    const server = await serverOn(database);
    const [kheda, pali] = [await ownerOn(server), await ownerOn(server, 'pali@example.com')];
    const staff = await staffOn(server, kheda);
    const order = kheda.order({ note: 'private' });
    const { commit } = await kheda.api.push([order]);
    const before = await kheda.pullAll();

    const { results } = await pali.api.push([
      pali.edit(order, { deleted: true }),
      pali.edit({ table: 'mills', row: kheda.mill }, { name: 'Mine' }),
    ]);
    expect(results.map(({ status, row }) => [status, row])).toEqual([
      [403, undefined],
      [403, undefined],
    ]);
    expect(await pali.outcomes(pali.delivery({ orderId: order.row.id }), pali.order({ id: order.row.id }))).toEqual([
      200, 200,
    ]);
    expect(await failureOf(pali.api.removeMember(staff.member.id))).toBe('not_found');
    expect(await failureOf(pali.api.pull({ commit }))).toBe('unknown_commit');
    expect(JSON.stringify(await pali.pullAll())).not.toMatch(new RegExp(`private|${kheda.mill.id}`));
    expect(await kheda.pullAll()).toEqual(before);
  });

  test('a moved account keeps its mill, and its old contact and phones get nothing', async () => {
    const server = await serverOn(database);
    const owner = await ownerOn(server);
    await staffOn(server, owner);
    await expect(moveAccount(server.db, 'hari@example.com', 'geeta@example.com')).rejects.toThrow(
      'already belongs to a mill',
    );
    await moveAccount(server.db, 'hari@example.com', '+919876543210');
    expect(await failureOf(owner.api.pull({}))).toBe('signed_out');
    expect(await signIn(server, '9876543210')).toMatchObject({ userId: owner.userId, members: [owner.member] });
    expect((await signIn(server, 'hari@example.com')).members).toEqual([]);
  });
});
