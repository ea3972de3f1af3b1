import { beforeEach, expect, test } from 'vitest';
import { refusalOn, testMill } from '../../../test/testMill';
import * as core from '../..';

const { WALK_IN_ID } = core;
let mill, owner, staff;

beforeEach(async () => ({ owner, staff } = mill = await testMill()));

test.each([
  ['owner', 'staff'],
  ['staff', 'owner'],
])('phones that are offline make one Walk-in, first the %s and then the %s', async (first, second) => {
  expect(await core.readCustomer(staff.books, WALK_IN_ID)).toMatchObject({ standing: 'active', balancePaise: 0 });
  await mill[first].intake(WALK_IN_ID, 10);
  mill.setTime('2026-01-30 11:00');
  await mill[second].intake(WALK_IN_ID, 20);
  await mill[second].intake(WALK_IN_ID, 20);
  await mill.share();
  expect(await owner.rows('customers')).toMatchObject([{ id: WALK_IN_ID, name: 'Walk-in', createdAt: 0 }]);
  for (const phone of [owner, staff]) {
    expect([await core.listRefusals(phone.books), await phone.pending()]).toEqual([[], 0]);
    expect(await phone.rows('orders')).toHaveLength(3);
  }
});

test('Walk-in is not a customer to pick, and leaves a mill with no customers empty', async () => {
  await owner.intake(WALK_IN_ID, 10);
  for (const search of ['', 'walk']) expect((await core.listRecentCustomers(owner.books, search)).items).toEqual([]);
  expect(await core.readCustomerTotals(owner.books)).toMatchObject({ hasAny: 0 });
});

test('Walk-in takes no paper-book balance or write-off, and cannot be changed or put away', async () => {
  await owner.intake(WALK_IN_ID, 10, { rateMilliPerKg: 0 });
  for (const work of [
    () => owner.adjust(WALK_IN_ID, 'opening', 5),
    () => owner.adjust(WALK_IN_ID, 'writeOff', 5),
    () => core.editCustomer(owner.books, WALK_IN_ID, { name: 'Ramu' }),
    () => core.archiveCustomer(owner.books, WALK_IN_ID),
    () => core.deleteCustomer(owner.books, WALK_IN_ID),
  ]) {
    expect(await refusalOn(owner, work)).toBe('walk_in_fixed');
  }
});

test("a cancelled job's refund may be all that was paid for it, whatever another stranger's bag will cost", async () => {
  const orderId = await owner.intake(WALK_IN_ID, 10);
  await owner.pay(WALK_IN_ID, 25, { orderId });
  await owner.intake(WALK_IN_ID, 40);
  await core.cancelOrder(owner.books, orderId);
  const refund = (amountPaise) => core.editAdjustment(owner.books, orderId, { amountPaise, isExcessConfirmed: true });
  await refund(2000);
  await refund(2500);
  expect(await refusalOn(owner, () => refund(2501))).toBe('too_large at amountPaise');
  const loose = () => owner.adjust(WALK_IN_ID, 'refund', 1, { isExcessConfirmed: true });
  expect(await refusalOn(owner, loose)).toBe('walk_in_needs_order');
});

test('jobs that do not come out even are listed, even when they cancel each other out', async () => {
  const paidJob = async () => {
    const orderId = await owner.intake(WALK_IN_ID, 10);
    return { orderId, paymentId: await owner.pay(WALK_IN_ID, 25, { orderId }) };
  };
  const [even, owing, refunded] = [await paidJob(), await paidJob(), await paidJob()];
  for (const { orderId } of [even, owing]) {
    await owner.grind(orderId, 10);
    await owner.deliver(orderId, 10);
  }
  await core.cancelOrder(owner.books, refunded.orderId);
  await owner.intake(WALK_IN_ID, 40);
  expect(await core.listUnevenWalkInJobs(owner.books)).toEqual([]);

  mill.setTime('2026-01-30 11:00');
  const paidTwice = await owner.intake(WALK_IN_ID, 10);
  await mill.share();
  for (const phone of [owner, staff]) await phone.pay(WALK_IN_ID, 25, { orderId: paidTwice });
  await core.deleteEntry(owner.books, 'payments', owing.paymentId);
  await mill.share();
  expect(await core.listUnevenWalkInJobs(owner.books)).toMatchObject([
    { id: paidTwice, unpaidPaise: -2500 },
    { id: owing.orderId, unpaidPaise: 2500 },
  ]);
});
