import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, test } from 'vitest';
import { at, exported, refusalOn, testMill } from '../../../test/testMill';
import * as core from '../..';

let owner, staff, setTime, share, ramu;

beforeEach(async () => {
  ({ owner, staff, setTime, share } = await testMill());
  ramu = await owner.customer('Ramu');
  await share();
});

describe('money and weights', () => {
  test('charges of 10.10 and 20.20, paid with 30.30, leave exactly 0, and Archive is allowed', async () => {
    for (const extraPaise of [1010, 2020]) await owner.intake(ramu, 1, { rateMilliPerKg: 0, extraPaise });
    expect(await refusalOn(owner, () => core.archiveCustomer(owner.books, ramu))).toBe('balance_not_zero');
    await owner.pay(ramu, 30.3);
    await core.archiveCustomer(owner.books, ramu);
    expect(await core.readCustomer(owner.books, ramu)).toMatchObject({ balancePaise: 0, archived: true });
  });

  test('38.4 kg delivered as 10.3 and 28.1 finishes the order', async () => {
    const order = await staff.intake(ramu, 40);
    await staff.grind(order, 38.4);
    await staff.deliver(order, 10.3);
    expect(await core.readStock(staff.books)).toMatchObject({
      openOrders: 1,
      flourHeldGrams: 28_100,
      wheatWaitingGrams: 0,
    });
    expect(await refusalOn(staff, () => staff.deliver(order, 28.101))).toBe('more_than_held at flourGrams');
    await staff.deliver(order, 28.1);
    expect((await staff.row('orders', order)).status).toBe('delivered');
  });

  test('each limit holds from both sides', async () => {
    const order = await owner.intake(ramu, 5000);
    await owner.grind(order, 5000);
    await owner.pay(ramu, 9_999_999.99, { note: 'न'.repeat(1000) });
    await owner.customer('🌾'.repeat(100));
    expect(await refusalOn(owner, () => owner.intake(ramu, 5000.001))).toBe('too_large at wheatGrams');
    expect(await refusalOn(owner, () => owner.intake(ramu, 0))).toBe('not_above_zero at wheatGrams');
    expect(await refusalOn(owner, () => owner.intake(ramu, 5000, { rateMilliPerKg: 2_000_000 }))).toBe(
      'charge_too_large at wheatGrams',
    );
    expect(await refusalOn(owner, () => owner.grind(order, 5000.001))).toBe('flour_above_wheat at flourProducedGrams');
    expect(await refusalOn(owner, () => core.editOrder(owner.books, order, { wheatGrams: 10 }))).toBe(
      'wheat_below_flour at wheatGrams',
    );
    expect(await refusalOn(owner, () => owner.pay(ramu, 10_000_000))).toBe('too_large at amountPaise');
    expect(await refusalOn(owner, () => owner.pay(ramu, 0))).toBe('not_above_zero at amountPaise');
    expect(await refusalOn(owner, () => owner.pay(ramu, 1, { note: 'n'.repeat(1001) }))).toBe('too_long at note');
    expect(await refusalOn(owner, () => owner.pay(ramu, 1, { day: '2026-01-31' }))).toBe('future_date at day');
    expect(await refusalOn(owner, () => owner.customer('🌾'.repeat(101)))).toBe('too_long at name');
    expect(await refusalOn(owner, () => owner.customer(' '))).toBe('required at name');
    expect(await refusalOn(owner, () => owner.customer('Ra\0mu'))).toBe('unreadable_text at name');
    expect(await refusalOn(owner, () => owner.pay(randomUUID(), 1))).toBe('not_found at customerId');
  });

  test('a hand-over with a bad payment writes neither', async () => {
    const order = await owner.intake(ramu, 10);
    await owner.grind(order, 9);
    expect(
      await refusalOn(owner, () => owner.deliver(order, 9, { payment: { amountPaise: -1, method: 'cash' } })),
    ).toBe('not_above_zero at amountPaise');
    expect(await refusalOn(owner, () => owner.deliver(order, 0))).toBe('nothing_handed_over at flourGrams');
  });

  test('the paper book, a write-off and a refund move the balance', async () => {
    await owner.adjust(ramu, 'opening', 100);
    expect(await refusalOn(owner, () => owner.adjust(ramu, 'writeOff', 100.01))).toBe('more_than_owed at amountPaise');
    await owner.adjust(ramu, 'writeOff', 30);
    await owner.pay(ramu, 120);
    expect(await owner.balance(ramu)).toBe(-20);
    await owner.adjust(ramu, 'refund', 20);
    expect(await owner.balance(ramu)).toBe(0);
  });
});

test('Save tapped twice makes one entry and one pending', async () => {
  const id = randomUUID();
  const save = () =>
    core.addPayment(staff.books, id, { customerId: ramu, orderId: null, amountPaise: 500, method: 'cash', note: '' });
  await Promise.all([save(), save()]);
  expect([await staff.balance(ramu), await staff.pending()]).toEqual([-5, 1]);
});

test('a hand-over with its payment is one pending', async () => {
  const order = await staff.intake(ramu, 10);
  await staff.grind(order, 9);
  await staff.deliver(order, 9, { payment: { amountPaise: 2500, method: 'cash' } });
  expect(await staff.pending()).toBe(3);
});

test('a deleted payment is gone from the balance, the statement and every summary', async () => {
  await core.deleteEntry(owner.books, 'payments', await owner.pay(ramu, 60));
  expect(await owner.balance(ramu)).toBe(0);
  expect((await core.readStatement(owner.books, ramu)).lines).toEqual([]);
  expect((await core.listLedger(owner.books, ramu)).items).toMatchObject([{ isDeleted: true, changePaise: 0 }]);
  for (const period of ['2026-01', '2026-01-30']) {
    expect(await owner.summary(period)).toMatchObject({
      paymentsPaise: 0,
      hasEntries: false,
      takers: [],
      dues: { advancePaise: 0 },
    });
  }
});

test('a payment on a cancelled or deleted order stays as an advance', async () => {
  const [cancelled, deleted] = [await owner.intake(ramu, 10), await owner.intake(ramu, 20)];
  for (const orderId of [cancelled, deleted]) await owner.pay(ramu, 25, { orderId });
  await core.cancelOrder(owner.books, cancelled);
  await core.deleteEntry(owner.books, 'orders', deleted);
  expect(await owner.balance(ramu)).toBe(-50);
});

describe('who may do what', () => {
  test("staff cannot do the Owner's work", async () => {
    const order = await staff.intake(ramu, 10);
    const attempts = [
      () => staff.intake(ramu, 10, { rateMilliPerKg: 1000 }),
      () => core.editOrder(staff.books, order, { rateMilliPerKg: 1000 }),
      () => staff.pay(ramu, 5, { day: '2026-01-29' }),
      () => staff.spend(5),
      () => staff.adjust(ramu, 'opening', 5),
      () => core.editMill(staff.books, { name: 'Mine' }),
      () => core.deleteCustomer(staff.books, ramu),
      () => exported(staff.books),
    ];
    for (const attempt of attempts) expect(await refusalOn(staff, attempt)).toMatch(/^owner_only/);
  });

  test('staff correct and delete only their own entries, until midnight', async () => {
    const [mine, theirs] = [await staff.pay(ramu, 10), await owner.pay(ramu, 20)];
    await share();
    expect(await refusalOn(staff, () => core.deleteEntry(staff.books, 'payments', theirs))).toBe('not_yours');
    setTime('2026-01-30 23:59:59.999');
    await core.editPayment(staff.books, mine, { amountPaise: 1100 });
    setTime('2026-01-31 00:00');
    expect(await refusalOn(staff, () => core.editPayment(staff.books, mine, { amountPaise: 1 }))).toBe('not_today');
    expect(await refusalOn(staff, () => core.deleteEntry(staff.books, 'payments', mine))).toBe('not_today');
    expect(await staff.balance(ramu)).toBe(-31);
  });

  test('anyone cancels a received order, only the Owner a ground one, and nobody one with flour out', async () => {
    const [received, ground, started] = [
      await owner.intake(ramu, 10),
      await owner.intake(ramu, 10),
      await owner.intake(ramu, 10),
    ];
    for (const order of [ground, started]) await owner.grind(order, 9);
    await owner.deliver(started, 1);
    await share();
    await core.cancelOrder(staff.books, received);
    expect(await refusalOn(staff, () => core.cancelOrder(staff.books, ground))).toBe('owner_only');
    expect(await refusalOn(owner, () => core.cancelOrder(owner.books, started))).toBe('order_has_deliveries');
    await core.cancelOrder(owner.books, ground);
    await share();
    expect(await owner.row('orders', ground)).toMatchObject({ status: 'cancelled' });
    expect((await owner.summary('2026-01')).flourProducedGrams).toBe(9000);
    expect(await owner.balance(ramu)).toBe(25);
  });

  test('a finished order is open to the Owner alone, on the day it was finished', async () => {
    const order = await staff.intake(ramu, 10);
    await staff.grind(order, 9);
    setTime('2026-02-02 09:00');
    await staff.deliver(order, 9);
    await share();
    expect(await refusalOn(staff, () => staff.grind(order, 9.5))).toBe('order_finished');
    await core.editOrder(owner.books, order, { extraPaise: 500 });
    setTime('2026-02-03 00:00');
    expect(await refusalOn(owner, () => core.editOrder(owner.books, order, { extraPaise: 0 }))).toBe('order_finished');
    expect(await owner.row('orders', order)).toMatchObject({ chargePaise: 3000, receivedAt: at('2026-01-30 10:00') });
  });
});
