import { ApiError } from '@mill/core';
import { describe, expect, test } from 'vitest';
import { NEW_MILL, signIn } from '../../../packages/core/test/testMill';
import { makeOperatorCode } from '../src/auth/codes';
import { call } from './support/call';
import { DATABASES, folderForTest, processForTest, serverOn } from './support/forTest';
import { failureOf, ownerOn, staffOn } from './support/rows';

const HARI = 'hari@example.com';
const MINUTE_MS = 60_000;

const times = (count, work) => Promise.all(Array.from({ length: count }, (_, index) => work(index)));

describe.each(DATABASES)('strangers on %s', (database) => {
  async function mill() {
    const server = await serverOn(database, undefined, { TRUST_PROXY: 'loopback' });
    await ownerOn(server);
    /** A client whose address the proxy reports. */
    const client = (address) => {
      const post = (path, body) => call(server, 'POST', path, { body, headers: { 'x-forwarded-for': address } });
      return {
        start: (contact = HARI) => post('/auth/start', { contact }),
        verify: async (code = server.codeFor(HARI)) => (await post('/auth/verify', { contact: HARI, code })).status,
      };
    };
    return { server, client, owner: client('198.51.100.1'), stranger: client('192.0.2.1') };
  }

  test("a stranger's requests, before and after, neither stop the Owner's code nor spoil it", async () => {
    const { server, owner, stranger } = await mill();
    for (let count = 0; count < 5; count++) await stranger.start();
    await times(5, () => stranger.verify('wrong'));
    expect(await stranger.start()).toMatchObject({ status: 429 });
    expect(await owner.start()).toEqual({ status: 204 });
    const code = server.codeFor(HARI);
    expect(code).toMatch(/^\d{6}$/);
    await times(20, () => stranger.verify('wrong'));
    expect([await owner.verify('typo'), await owner.verify('typo'), await owner.verify(code)]).toEqual([401, 401, 200]);
  });

  test('a code works once, also after the phone has changed its address', async () => {
    const { server, client, owner, stranger } = await mill();
    await owner.start();
    const code = server.codeFor(HARI);
    await stranger.start();
    expect((await times(2, () => client('198.51.100.2').verify(code))).sort()).toEqual([200, 401]);
  });

  test('other addresses get two of the five tries, and no more', async () => {
    const { client, owner, stranger } = await mill();
    await owner.start();
    await times(2, (index) => client(`192.0.2.${10 + index}`).verify('wrong'));
    expect(await stranger.verify()).toBe(401);
    await times(3, () => owner.verify('wrong'));
    expect(await owner.verify()).toBe(401);
  });

  test('guessing from many addresses has odds under 25 in a million an hour', async () => {
    const { server, client } = await mill();
    const digits = [];
    for (let count = 0; count < 55; count++) {
      const guesser = client(`192.0.2.${Math.floor(count / 5)}`);
      if ((await guesser.start()).status !== 204) continue;
      digits.push(server.codeFor(HARI).length);
      await times(5, () => guesser.verify('wrong'));
    }
    expect(digits).toEqual([...Array(4).fill(6), ...Array(46).fill(8)]);
    expect(digits.reduce((odds, length) => odds + 5 / 10 ** length, 0)).toBeLessThan(25e-6);

    const code = await makeOperatorCode(server.db, HARI, server.now());
    await times(30, () => client('192.0.2.1').verify('wrong'));
    expect(await client('198.51.100.1').verify(code)).toBe(200);
  });

  test('an IPv6 block counts as one address', async () => {
    const { client } = await mill();
    const replies = await times(6, (index) => client(`2001:db8::${index + 1}`).start());
    expect(replies.filter(({ status }) => status === 429)).toHaveLength(1);
  });

  test('a refusal says how long the wait is, and that is long enough', async () => {
    const { server } = await mill();
    await times(5, () => server.api().startAuth(HARI));
    server.advance(20 * MINUTE_MS);
    const refusal = await server
      .api()
      .startAuth(HARI)
      .catch((error) => error);
    expect(refusal).toMatchObject({ code: 'too_many_requests', message: expect.stringContaining('in 40 min') });
    expect(Math.ceil(refusal.retryAfterSeconds / 60)).toBe(40);
    server.advance(refusal.retryAfterSeconds * 1000);
    expect(await failureOf(server.api().startAuth(HARI))).toBe('succeeded');
  });

  test('a send that fails is not counted, cannot be guessed at, and leaves the last code working', async () => {
    const { server, owner } = await mill();
    await owner.start();
    const [sent, whileSending] = [server.codeFor(HARI), []];
    server.afterSend = async () => {
      if (!whileSending.length) whileSending.push(await owner.verify());
      throw new ApiError('code_not_sent');
    };
    for (let count = 0; count < 8; count++) expect((await owner.start()).code).toBe('code_not_sent');
    expect([whileSending, await owner.verify(), await owner.verify(sent)]).toEqual([[401], 401, 200]);
  });

  test('a mill stops at its size, counting an edited row once, and its Owner can still read and remove', async () => {
    const server = await serverOn(database, undefined, { MAX_MILL_MB: '1' });
    const [owner, pali] = [await ownerOn(server), await ownerOn(server, 'pali@example.com')];
    const staff = await staffOn(server, owner);
    const kilobytes = (count) => Array.from({ length: count }, () => owner.customer({ notes: 'क'.repeat(250) }));
    const kept = kilobytes(700);
    await owner.api.push(kept);
    const renamed = kept.map((row) => owner.edit(row, { name: 'Sita' }));
    expect(new Set(await owner.outcomes(...renamed))).toEqual(new Set([200]));
    await expect(owner.api.push(kilobytes(400))).rejects.toMatchObject({
      code: 'mill_full',
      message: expect.stringContaining('1 MB'),
    });
    expect((await owner.pullAll()).filter(({ table }) => table === 'customers')).toHaveLength(700);

    await server.db.updateTable('mills').set({ size_bytes: 1_000_000 }).where('id', '=', owner.mill.id).execute();
    expect(await failureOf(owner.api.createInvite())).toBe('mill_full');
    expect(await failureOf(owner.api.removeMember(staff.member.id))).toBe('succeeded');
    expect([await owner.outcomes(renamed[0]), await pali.outcomes(pali.customer())]).toEqual([[200], [200]]);
  });

  test('contacts in no mill get 200 codes a day, 50 from one address, and members still get theirs', async () => {
    const { server, client, owner } = await mill();
    server.advance(24 * 60 * MINUTE_MS);
    const sentFrom = async (host) => {
      const replies = await times(52, (index) => client(`192.0.2.${host}`).start(`${host}-${index}@example.com`));
      return replies.filter(({ status }) => status === 204).length;
    };
    const counts = [];
    for (const host of [1, 2, 3, 4, 5]) counts.push(await sentFrom(host));
    expect([counts, await owner.start()]).toEqual([[50, 50, 50, 50, 0], { status: 204 }]);
    server.advance(24 * 60 * MINUTE_MS);
    expect(await sentFrom(6)).toBe(50);
  });
});

test('with sign-up closed, the invited join and nobody creates a mill', async () => {
  const settings = { DATA_DIR: folderForTest() };
  const owner = await ownerOn(await processForTest(settings));
  const closed = await processForTest({ ...settings, SIGN_UP: 'invited' });
  expect(await failureOf((await signIn(closed, 'a@example.com')).api.createMill(NEW_MILL))).toBe('sign_up_closed');
  expect((await staffOn(closed, owner)).mill.id).toBe(owner.mill.id);
});
