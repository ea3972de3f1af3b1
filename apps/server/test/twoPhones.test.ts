import * as core from '@mill/core';
import { beforeEach, describe, expect, test } from 'vitest';
import { millOn } from '../../../packages/core/test/testMill';
import { DATABASES, serverOn } from './support/forTest';

const HOUR_MS = 3_600_000;
const PAID = { payment: { amountPaise: 10_000, method: 'cash' } };

describe.each([
  [DATABASES[0], 'the Owner'],
  [DATABASES[1], 'staff'],
])('with both phones offline, through %s, when %s syncs first', (database, first) => {
  let server, owner, staff, ramu, order, meet;

  beforeEach(async () => {
    server = await serverOn(database);
    ({ owner, staff } = await millOn(server, server.now));
    const phones = first === 'staff' ? [staff, owner] : [owner, staff];
    meet = async () => {
      for (const phone of [...phones, ...phones, phones[0]]) await phone.sync();
      expect(await staff.rows('orders')).toEqual(await owner.rows('orders'));
      expect(await core.countToCheck(owner.books)).toBe((await owner.toCheck()).length);
      server.advance(60_000);
    };
    ramu = await owner.customer('Ramu');
    order = await owner.intake(ramu, 40);
    await meet();
  });

  const onlyItem = async () => {
    const items = await core.listToCheck(owner.books);
    expect(items).toHaveLength(1);
    return items[0];
  };
  const settled = async (settle, item) => {
    await settle(owner.books, item);
    await meet();
    expect(await owner.toCheck()).toEqual([]);
  };

  test('an ordinary day leaves nothing to check', async () => {
    await staff.grind(order, 39);
    await staff.deliver(order, 19.5);
    await staff.deliver(order, 19.5, PAID);
    await core.deleteEntry(staff.books, 'orders', await staff.intake(ramu, 5));
    await core.cancelOrder(staff.books, await staff.intake(ramu, 5));
    await owner.intake(ramu, 10, { rateMilliPerKg: 2000, day: '2026-01-02' });
    await meet();
    expect(await owner.toCheck()).toEqual([]);
  });

  test('work outranks a deletion that had not seen it, and a deletion that has seen it stands', async () => {
    await staff.grind(order, 39);
    await staff.deliver(order, 39, PAID);
    server.advance(HOUR_MS);
    await core.deleteEntry(owner.books, 'orders', order);
    await meet();
    expect(await owner.summary('2026-01')).toMatchObject({ chargesPaise: 10_000, flourDeliveredGrams: 39_000 });
    expect([await owner.balance(ramu), await owner.toCheck()]).toEqual([0, ['deletionOutranked']]);
    await core.deleteEntry(owner.books, 'orders', order);
    await meet();
    expect([(await staff.row('orders', order)).deleted, await owner.toCheck()]).toEqual([true, []]);
  });

  test('a payment for an order that was deleted meanwhile is listed', async () => {
    await staff.pay(ramu, 100, { orderId: order });
    await core.deleteEntry(owner.books, 'orders', order);
    await meet();
    await settled(core.putRight, await onlyItem());
    expect(await staff.balance(ramu)).toBe(0);
  });

  test('a ground order that is cancelled while it is delivered keeps its flour, and is open until it is checked', async () => {
    await owner.grind(order, 39);
    await meet();
    await staff.deliver(order, 39, PAID);
    await core.cancelOrder(owner.books, order);
    await meet();
    server.advance(20 * HOUR_MS);
    expect(await owner.row('orders', order)).toMatchObject({ status: 'delivered', flourProducedGrams: 39_000 });
    await core.editOrder(owner.books, order, { note: 'checked' });
    await settled(core.letStand, await onlyItem());
    await expect(core.editOrder(owner.books, order, { note: 'again' })).rejects.toThrow('order_finished');
  });

  test.each([
    ['deleted', core.deleteCustomer],
    ['archived', core.archiveCustomer],
  ])('a job makes a customer who was %s active again, before or after', async (standing, putAway) => {
    const sita = await owner.customer('Sita');
    await meet();
    const listed = async ({ books }) =>
      (await core.listRecentCustomers(books, '')).items.find(({ id }) => id === sita)?.standing;
    const prepaidJob = async () => (await staff.intake(sita, 10), await staff.pay(sita, 25));
    await prepaidJob();
    server.advance(HOUR_MS);
    await putAway(owner.books, sita);
    await meet();
    expect([await listed(owner), await listed(staff)]).toEqual(['active', 'active']);

    await putAway(owner.books, sita);
    await meet();
    expect((await core.readCustomer(staff.books, sita)).standing).toBe(standing);
    await prepaidJob();
    expect(await listed(staff)).toBe('active');
  });

  test('jobs at the old rate after the Owner raised it are listed, and one from before is not', async () => {
    await staff.intake(ramu, 10);
    server.advance(HOUR_MS);
    await core.editMill(owner.books, { defaultRateMilliPerKg: 3000 });
    server.advance(HOUR_MS);
    for (let count = 0; count < 3; count++) await staff.intake(ramu, 10);
    await meet();
    const items = await core.listToCheck(owner.books);
    expect(items).toMatchObject(Array(3).fill({ kind: 'offRate', memberName: 'Geeta', millRateMilliPerKg: 3000 }));
    await core.putRight(owner.books, items[0]);
    await core.letStand(owner.books, items[1]);
    await settled(core.letStand, items[2]);
    expect(await staff.balance(ramu)).toBe(205);
  });

  test.each([
    [39, 'deliveredTwice'],
    [10, 'sameFlour'],
  ])('%i kg handed over on both phones is listed', async (weight, kind) => {
    await owner.grind(order, 39);
    await meet();
    for (const phone of [owner, staff]) await phone.deliver(order, weight);
    await meet();
    const item = await onlyItem();
    expect(item.kind).toBe(kind);
    await settled(core.putRight, item);
    expect((await staff.row('orders', order)).flourDeliveredGrams).toBe(weight * 1000);
  });

  test('weights that no longer fit are listed until one is corrected', async () => {
    await core.editOrder(owner.books, order, { wheatGrams: 4000 });
    await staff.grind(order, 39);
    await meet();
    expect(await owner.toCheck()).toEqual(['flourAboveWheat']);
    await settled((books) => core.editOrder(books, order, { wheatGrams: 40_000 }));
  });

  test('steps that two phones put out of order are listed until one is corrected', async () => {
    await staff.grind(order, 39);
    server.advance(20 * HOUR_MS);
    await core.editOrder(owner.books, order, { day: '2026-01-31' });
    await meet();
    expect(await owner.toCheck()).toEqual(['stepsOutOfOrder']);
    await settled(() => owner.grind(order, 39, { day: '2026-01-31' }));
  });

  test('a payment for an order that moved meanwhile is listed', async () => {
    const sita = await owner.customer('Sita');
    await core.editOrder(owner.books, order, { customerId: sita });
    await staff.pay(ramu, 100, { orderId: order });
    await meet();
    await settled(core.putRight, await onlyItem());
    expect([await staff.balance(ramu), await staff.balance(sita)]).toEqual([0, 0]);
  });

  test('a write-off of what was paid meanwhile is listed', async () => {
    await staff.pay(ramu, 100);
    server.advance(HOUR_MS);
    await owner.adjust(ramu, 'writeOff', 100);
    await meet();
    await settled(core.putRight, await onlyItem());
    expect([await staff.balance(ramu), (await owner.summary('2026-01')).writtenOffPaise]).toEqual([0, 0]);
  });

  test('a refused correction is listed, and the Owner can make it', async () => {
    const own = await staff.intake(ramu, 10);
    await staff.grind(own, 9);
    await meet();
    await owner.deliver(own, 9);
    await owner.sync();
    server.advance(HOUR_MS);
    await core.editOrder(staff.books, own, { wheatGrams: 12_000 });
    await meet();
    server.advance(20 * HOUR_MS);
    const item = await onlyItem();
    expect(item.change).toMatchObject({
      byName: 'Geeta',
      fields: [{ field: 'wheatGrams', before: 10_000, after: 12_000 }],
    });
    await settled(core.putRight, item);
    expect((await staff.row('orders', own)).wheatGrams).toBe(12_000);
  });

  test("a paper-book balance that the Owner's two phones each enter counts once", async () => {
    const second = await owner.anotherPhone();
    for (const phone of [owner, second]) await phone.adjust(ramu, 'opening', 500);
    for (const phone of [second, owner]) await phone.sync();
    expect(await owner.balance(ramu)).toBe(600);
  });
});

test("an adjustment's kind and amount merge as one", async () => {
  const server = await serverOn('SQLite');
  const { owner } = await millOn(server, server.now);
  const held = await owner.row('adjustments', await owner.adjust(await owner.customer('Ramu'), 'opening', 50));
  const edits = [{ amountPaise: -5000 }, { kind: 'refund', method: 'cash' }].map((changes, index) =>
    core.editRow('adjustments', held, changes, held.updatedAt + 1 + index),
  );
  await owner.api.push(
    edits.map((row) => ({ table: 'adjustments', row: core.toWire({ table: 'adjustments', row }, owner.books.millId) })),
  );
  await owner.sync();
  expect(await owner.row('adjustments', held.id)).toMatchObject({ kind: 'refund', amountPaise: 5000 });
});

test.each(['the Owner', 'staff'])('history survives a rollback when only %s had synced', async (who) => {
  const server = await serverOn('SQLite');
  const { owner, staff, share } = await millOn(server, server.now);
  const putBack = await server.snapshot();
  const paid = await staff.pay(await staff.customer('Ramu'), 500);
  for (const amountPaise of [30_000, 3000]) await core.editPayment(staff.books, paid, { amountPaise });
  await staff.sync();
  if (who === 'the Owner') await owner.sync();
  await putBack();
  await (who === 'the Owner' ? owner.sync() : share());
  const history = await core.readHistory((await owner.anotherPhone()).books, 'payments', paid);
  expect(history.map(({ byName, fields }) => [byName, fields[0].before, fields[0].after])).toEqual([
    ['Geeta', 50_000, 30_000],
    ['Geeta', 30_000, 3000],
  ]);
});

describe('a row that the server cannot read leaves the phones the same', () => {
  test.each([
    ['Nowhere/Land', 'Asia/Kolkata', 1],
    ['GMT+05:30', 'GMT+05:30', 0],
  ])('with the zone %s', async (timeZone, kept, refused) => {
    const server = await serverOn('SQLite');
    const { owner, staff, share } = await millOn(server, server.now);
    await core.editMill(owner.books, { defaultRateMilliPerKg: 3000, timeZone });
    await share();
    expect(await owner.rows('mills')).toEqual(await staff.rows('mills'));
    expect(await staff.rows('mills')).toMatchObject([{ defaultRateMilliPerKg: 3000, timeZone: kept }]);
    expect(await core.listRefusals(owner.books)).toHaveLength(refused);
  });

  test('with a new entry, which stays readable', async () => {
    const server = await serverOn('SQLite');
    const { staff } = await millOn(server, server.now);
    const ramu = await staff.customer('Ramu');
    await staff.pay(ramu, 5);
    const { push } = staff.api;
    staff.api.push = (rows, commit) => push(JSON.parse(JSON.stringify(rows).replace('"5.00"', '"five"')), commit);
    await staff.sync();
    expect([await staff.balance(ramu), await core.listRefusals(staff.books)]).toMatchObject([
      0,
      [{ row: { amountPaise: 500 } }],
    ]);
  });
});
