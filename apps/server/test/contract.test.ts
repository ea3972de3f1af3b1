import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { MemoryBackend } from '../../../packages/core/test/memoryBackend';
import { signIn } from '../../../packages/core/test/testMill';
import { DATABASES, serverOn } from './support/forTest';
import { failureOf, ownerOn, staffOn } from './support/rows';

const DAY_MS = 86_400_000;

function inMemory() {
  let now = Date.parse('2026-01-30T10:00:00+05:30');
  return Object.assign(new MemoryBackend({ clock: () => now, newId: randomUUID }), {
    now: () => now,
    advance: (ms) => (now += ms),
  });
}

describe.each(['memory', ...DATABASES])('the Api contract, on %s', (kind) => {
  async function mill() {
    const server = kind === 'memory' ? inMemory() : await serverOn(kind);
    const owner = await ownerOn(server);
    return { server, owner, staff: await staffOn(server, owner) };
  }
  const find = async (member, { row }) => (await member.pullAll()).find((each) => each.row.id === row.id)?.row;

  test('a code works once, and a later sign-in finds the membership', async () => {
    const { server, owner } = await mill();
    await server.api().startAuth('hari@example.com');
    const code = server.codeFor('hari@example.com');
    expect(await failureOf(server.api().verify('hari@example.com', 'wrong'))).toBe('bad_code');
    expect(await server.api().verify('hari@example.com', code)).toMatchObject({
      userId: owner.userId,
      members: [owner.member],
    });
    expect(await failureOf(server.api().verify('hari@example.com', code))).toBe('bad_code');
  });

  test('a signed-out token, a stranger and a removed member each hear why', async () => {
    const { server, owner, staff } = await mill();
    expect(await failureOf((await signIn(server, 'new@example.com')).api.pull({}))).toBe('no_mill');
    expect(await failureOf(staff.api.removeMember(owner.member.id))).toBe('owner_only');
    expect(await failureOf(staff.api.createInvite())).toBe('owner_only');
    expect(await failureOf(owner.api.removeMember(owner.member.id))).toBe('owner_stays');
    await owner.api.removeMember(staff.member.id);
    expect([await failureOf(staff.api.pull({})), await failureOf(staff.api.push([]))]).toEqual([
      'member_removed',
      'member_removed',
    ]);
    await owner.api.signOut();
    expect(await failureOf(owner.api.pull({}))).toBe('signed_out');
  });

  test('the Owner sees when each member last synced', async () => {
    const { owner, staff } = await mill();
    const { serverTime } = await staff.api.pull({});
    expect(await owner.api.listMembers()).toEqual(
      expect.arrayContaining([
        { id: owner.member.id, contact: 'hari@example.com', lastSyncedAt: null },
        { id: staff.member.id, contact: 'geeta@example.com', lastSyncedAt: serverTime },
      ]),
    );
  });

  test('pulls are paged, honour the cursor and ignore updatedAt', async () => {
    const { owner } = await mill();
    const { cursor } = await owner.api.pull({});
    const rows = Array.from({ length: 25 }, () => owner.customer({ updatedAt: '2001-01-01T00:00:00.000Z' }));
    await owner.api.push(rows);
    expect(await owner.pullAll(7, cursor)).toEqual(rows);
    const last = await owner.api.pull({ since: cursor });
    expect(await owner.api.pull({ since: last.cursor, commit: last.commit })).toMatchObject({
      rows: [],
      more: false,
      cursor: last.cursor,
    });
    expect(await failureOf(owner.api.pull({ commit: 'from-a-lost-write' }))).toBe('unknown_commit');
    expect(await failureOf(owner.api.push(rows, 'from-a-lost-write'))).toBe('unknown_commit');
  });

  test('a bad row is refused alone, and repeats change nothing', async () => {
    const { owner } = await mill();
    const good = owner.payment();
    const { results, commit } = await owner.api.push([
      owner.payment({ amount: '-5' }),
      null,
      { table: 'users', row: {} },
      good,
      good,
    ]);
    expect(results.map(({ status }) => status)).toEqual([400, 400, 400, 200, 200]);
    expect(results[0].error).toBe('amount must be above 0');
    expect(await owner.api.push([good])).toMatchObject({ results: [{ status: 200 }], commit });
  });

  test("an order's charge and status are worked out, whatever it says and whichever row comes first", async () => {
    const { server, owner } = await mill();
    const order = owner.order({
      wheatKg: '10.7',
      ratePerKg: '2.75',
      flourProducedKg: '10',
      groundAt: '2026-01-30T05:00:00Z',
      charge: '1.00',
      status: 'cancelled',
    });
    const [first, second] = ['4', '6'].map((kg) => owner.delivery({ orderId: order.row.id, kg }));
    await owner.api.push([first]);
    await owner.api.push([order]);
    expect(await find(owner, order)).toMatchObject({ charge: '29.43', status: 'ground', flourDeliveredKg: '4.000' });
    await owner.api.push([second]);
    expect(await find(owner, order)).toMatchObject({ status: 'delivered', flourDeliveredKg: '10.000' });
    server.advance(1000);
    await owner.api.push([owner.edit(first, { deleted: true })]);
    expect(await find(owner, order)).toMatchObject({ status: 'ground', flourDeliveredKg: '6.000' });
  });

  test('expenses and invites never reach staff, not even in a refusal', async () => {
    const { owner, staff } = await mill();
    const expense = owner.expense();
    await owner.api.push([expense]);
    expect(new Set((await staff.pullAll(1)).map(({ table }) => table))).toEqual(new Set(['mills', 'members']));
    const { results } = await staff.api.push([expense, staff.edit(expense, { amount: '1.00' })]);
    expect(results.map(({ status, row }) => [status, row])).toEqual([
      [403, undefined],
      [403, undefined],
    ]);
  });

  test('staff are held to the permissions, and get the server’s row back', async () => {
    const { server, owner, staff } = await mill();
    const groundNow = { flourProducedKg: '39.000', groundAt: new Date(server.now()).toISOString() };
    const [customer, order, ground, payment] = [
      owner.customer(),
      owner.order(),
      owner.order(groundNow),
      owner.payment(),
    ];
    const [ownOrder, ownPayment] = [staff.order(), staff.payment()];
    await owner.api.push([customer, order, ground, payment]);
    await staff.api.push([ownOrder, ownPayment]);
    const forbidden = [
      [staff.edit(customer, { deleted: true }), 'owner_only'],
      [staff.edit(order, { wheatKg: '1.000' }), 'not_yours'],
      [staff.edit(payment, { deleted: true }), 'not_yours'],
      [staff.edit(ownOrder, { ratePerKg: '1.000' }), 'owner_only'],
      [staff.edit(ground, { cancelledAt: groundNow.groundAt }), 'owner_only'],
      [staff.edit(ground, { cancelledAt: groundNow.groundAt, flourProducedKg: null, groundAt: null }), 'owner_only'],
      [staff.edit(ownPayment, { paidAt: '2026-01-01T00:00:00.000Z' }), 'owner_only'],
      [staff.edit(payment, { createdBy: staff.member.id }), 'fixed_field'],
      [owner.payment(), 'not_yours'],
      [staff.adjustment(), 'owner_only'],
      [staff.edit({ table: 'mills', row: owner.mill }, { defaultRatePerKg: '0' }), 'owner_only'],
      [staff.edit({ table: 'members', row: staff.member }, { role: 'owner' }), 'owner_only'],
      [staff.payment({ millId: randomUUID() }), 'other_mill'],
    ];
    const before = await owner.pullAll();
    expect(await staff.outcomes(...forbidden.map(([row]) => row))).toEqual(forbidden.map(([, code]) => code));
    expect(await owner.pullAll()).toEqual(before);
    expect((await staff.api.push([forbidden[0][0]])).results[0].row).toEqual(customer.row);

    const allowed = [
      staff.edit(customer, { name: 'Ram', archived: true }),
      staff.edit(order, groundNow),
      staff.edit(ownOrder, { wheatKg: '41' }),
      staff.edit(ownPayment, { deleted: true }),
    ];
    expect(await staff.outcomes(...allowed)).toEqual([200, 200, 200, 200]);
  });

  test('even the Owner cannot give access or change an author through a sync', async () => {
    const { owner, staff } = await mill();
    const payment = staff.payment();
    await staff.api.push([payment]);
    const stranger = (active) => ({ table: 'members', row: { ...staff.member, id: randomUUID(), active } });
    const rows = [
      owner.edit(payment, { createdBy: owner.member.id }),
      owner.edit({ table: 'members', row: staff.member }, { role: 'owner' }),
      stranger(true),
      stranger(false),
    ];
    expect(await owner.outcomes(...rows)).toEqual(['fixed_field', 'fixed_field', 'fixed_field', 200]);
  });

  test("a staff edit from the entry's own day counts however late it comes, unless that phone pulled on a later day", async () => {
    const { server, staff } = await mill();
    const [first, second, late] = [staff.payment(), staff.payment(), staff.payment()];
    await staff.api.push([first, second]);
    const [firstEdit, secondEdit] = [first, second].map((row) => staff.edit(row, { amount: '11.00' }));
    server.advance(3 * DAY_MS);
    expect(await staff.outcomes(firstEdit, staff.edit(second, { deleted: true }))).toEqual([200, 'not_today']);
    await staff.api.pull({});
    expect(await staff.outcomes(secondEdit, late)).toEqual(['not_today', 200]);
  });

  test("a staff order at a rate that was not the mill's at the time is kept and flagged", async () => {
    const { server, owner, staff } = await mill();
    const before = staff.order();
    await owner.api.push([owner.edit({ table: 'mills', row: owner.mill }, { defaultRatePerKg: '3.000' })]);
    server.advance(2000);
    const orders = [before, ...['2.500', '3.000', '1.000'].map((ratePerKg) => staff.order({ ratePerKg }))];
    await staff.api.push(orders);
    server.advance(1000);
    await staff.api.push([staff.edit(orders[3], { rateFlagged: false, note: 'fine' })]);
    const kept = await Promise.all(orders.map((order) => find(owner, order)));
    expect(kept.map(({ charge, rateFlagged }) => [charge, rateFlagged])).toEqual([
      ['100.00', undefined],
      ['100.00', true],
      ['120.00', undefined],
      ['40.00', true],
    ]);
  });
});
