import * as core from '@mill/core';
import { beforeEach, describe, expect, test } from 'vitest';
import { expectEqualities } from '../../../packages/core/test/equalities';
import { exported, millOn, refusalOn, sourceOf, testMill } from '../../../packages/core/test/testMill';
import { serverOn } from './support/forTest';

describe('one man, added on two offline phones', () => {
  let server, owner, staff, share, ramu, twin;
  const totals = async () => {
    const { dues, comparison, ...takings } = await owner.summary('2026-01');
    return { ...takings, closingPaise: dues.closingPaise };
  };
  const names = async (phone) =>
    (await core.listCustomers(phone.books, { search: '', filter: 'all' })).items.map(({ name }) => name);

  beforeEach(async () => {
    server = await serverOn('SQLite');
    ({ owner, staff, share } = await millOn(server, server.now));
    ramu = await owner.customer('Ramu');
    twin = await staff.customer('रामू', { village: 'Kheda' });
    await owner.intake(ramu, 40);
    const order = await staff.intake(twin, 20);
    await staff.grind(order, 19);
    await staff.deliver(order, 19, { payment: { amountPaise: 2000, method: 'cash' } });
    await share();
    server.advance(86_400_000);
  });

  test('is merged with no change of totals, and what an offline phone enters for either still counts', async () => {
    const before = await totals();
    await core.mergeCustomer(owner.books, twin, ramu);
    expect(await totals()).toEqual(before);
    await staff.pay(twin, 10);
    await staff.intake(ramu, 2);
    await share();
    for (const phone of [owner, staff, await owner.anotherPhone()]) {
      expect(await core.readCustomer(phone.books, twin)).toMatchObject({ id: ramu, village: 'Kheda' });
      expect([await phone.balance(ramu), await names(phone)]).toEqual([125, ['Ramu']]);
      const { lines } = await core.readStatement(phone.books, ramu);
      expect(lines.filter(({ isChanged }) => !isChanged)).toHaveLength(6);
    }
    expect([await owner.toCheck(), await core.listRefusals(staff.books)]).toEqual([[], []]);
    await expectEqualities(owner, ['2026-01']);
  });

  test('is separated again with each entry where it was entered, also after a restore', async () => {
    await core.mergeCustomer(owner.books, twin, ramu);
    const { owner: restored } = await testMill('2026-02-01 10:00');
    await core.restoreBackup(restored.books, sourceOf(await exported(owner.books)));
    for (const phone of [owner, restored]) {
      expect(await phone.balance(ramu)).toBe(130);
      await core.separateCustomer(phone.books, twin);
      expect([await phone.balance(ramu), await phone.balance(twin)]).toEqual([100, 30]);
      expect((await core.readStatement(phone.books, twin)).lines.map(({ kind }) => kind)).toContain('delivery');
    }
  });

  test('merged each way on two phones, is one customer, and the same one everywhere', async () => {
    const second = await owner.anotherPhone();
    await core.mergeCustomer(owner.books, twin, ramu);
    await core.mergeCustomer(second.books, ramu, twin);
    for (const phone of [second, owner, second, staff]) await phone.sync();
    for (const phone of [owner, second, staff]) {
      expect(await core.readCustomer(phone.books, ramu)).toMatchObject({
        id: [ramu, twin].sort()[0],
        balancePaise: 13_000,
      });
      expect(await names(phone)).toHaveLength(1);
    }
  });

  test('has a write-off listed when the other had paid it, until the merge is undone', async () => {
    await owner.adjust(ramu, 'writeOff', 100);
    server.advance(1000);
    await owner.pay(twin, 130);
    const before = await totals();
    await core.mergeCustomer(owner.books, twin, ramu);
    expect(await totals()).toEqual(before);
    expect(await core.listToCheck(owner.books)).toMatchObject([{ kind: 'writeOff', paise: 10_000 }]);
    await core.separateCustomer(owner.books, twin);
    expect(await owner.toCheck()).toEqual([]);
  });

  test("has a payment for the other's order listed only while they are apart", async () => {
    const orderId = await owner.intake(twin, 4);
    await core.mergeCustomer(owner.books, twin, ramu);
    await owner.pay(ramu, 10, { orderId });
    expect(await owner.toCheck()).toEqual([]);
    await core.separateCustomer(owner.books, twin);
    expect(await owner.toCheck()).toEqual(['strayPayment']);
    await core.mergeCustomer(owner.books, twin, ramu);
    expect(await owner.toCheck()).toEqual([]);
  });

  test('is not merged by staff, into himself, or with Walk-in', async () => {
    await owner.intake(core.WALK_IN_ID, 5);
    const merging = (phone, ...ids) => refusalOn(phone, () => core.mergeCustomer(phone.books, ...ids));
    expect(await merging(staff, twin, ramu)).toBe('owner_only');
    expect(await merging(owner, ramu, ramu)).toBe('same_customer');
    expect(await merging(owner, ramu, core.WALK_IN_ID)).toBe('walk_in_fixed');
    expect(await merging(owner, core.WALK_IN_ID, ramu)).toBe('walk_in_fixed');

    const held = await staff.row('customers', twin);
    const sent = [held, { ...held, id: staff.books.newId() }].map((row) => ({
      table: 'customers',
      row: core.toWire(
        { table: 'customers', row: core.editRow('customers', row, { mergedInto: ramu }, server.now()) },
        staff.books.millId,
      ),
    }));
    expect((await staff.api.push(sent)).results.map(({ code }) => code)).toEqual(['owner_only', 'owner_only']);
  });
});

test('two offline phones make one Walk-in, and neither is refused', async () => {
  const server = await serverOn('SQLite');
  const { owner, staff, share } = await millOn(server, server.now);
  await owner.intake(core.WALK_IN_ID, 5);
  server.advance(60_000);
  await staff.intake(core.WALK_IN_ID, 6);
  await share();
  expect(await staff.rows('customers')).toEqual(await owner.rows('customers'));
  expect([(await owner.rows('customers')).length, (await owner.rows('orders')).length]).toEqual([1, 2]);
  for (const phone of [owner, staff]) expect(await core.listRefusals(phone.books)).toEqual([]);
});
