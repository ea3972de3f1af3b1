import fc from 'fast-check';
import { beforeEach, describe, expect, test } from 'vitest';
import { allPages, testMill } from '../../../test/testMill';
import * as core from '../..';

let mill, owner, ramu, minutes;

beforeEach(async () => {
  mill = await testMill();
  owner = mill.owner;
  ramu = await owner.customer('Ramu', { village: 'Kheda' });
  minutes = 0;
});

const later = () => mill.setTime(Date.parse('2026-01-30T11:00+05:30') + ++minutes * 60_000);
const list = (filter = {}) => allPages((after) => core.listOrders(owner.books, filter, after));
const ids = async (filter) => (await list(filter)).map(({ id }) => id);

/** A job of ₹50, newer than all before it. */
function job(customerId = ramu, more = {}) {
  later();
  return owner.intake(customerId, 20, more);
}

const standings = async (filter = {}) =>
  (await list({ ...filter, isOldestFirst: true })).map(({ payment, unpaidPaise }) => `${payment} ${unpaidPaise / 100}`);

describe('whether a job is paid', () => {
  test('money that names no job settles the paper book first, and then the oldest job', async () => {
    await owner.adjust(ramu, 'opening', 100);
    for (let count = 0; count < 3; count++) await job();
    await owner.pay(ramu, 100);
    expect(await standings()).toEqual(['unpaid 50', 'unpaid 50', 'unpaid 50']);
    await owner.pay(ramu, 70);
    expect(await standings()).toEqual(['paid 0', 'partPaid 30', 'unpaid 50']);
    expect(await standings({ pageRows: 1 })).toEqual(['paid 0', 'partPaid 30', 'unpaid 50']);
  });

  test('a job paid on the spot leaves an older bag unpaid, and only what is over goes to it', async () => {
    await job();
    const orderId = await job();
    const payment = await owner.pay(ramu, 50, { orderId });
    expect(await standings()).toEqual(['unpaid 50', 'paid 0']);
    await owner.pay(ramu, 20, { orderId });
    expect(await standings()).toEqual(['partPaid 30', 'paid 0']);
    await core.deleteEntry(owner.books, 'payments', payment);
    expect(await standings()).toEqual(['unpaid 50', 'partPaid 30']);
  });

  test('an advance pays the next job, unless it is refunded, and a cancelled job has nothing to pay', async () => {
    const orderId = await job();
    await owner.pay(ramu, 50, { orderId });
    await core.cancelOrder(owner.books, orderId);
    await job();
    expect(await standings()).toEqual(['null 0', 'paid 0']);
    await owner.adjust(ramu, 'refund', 50, { isExcessConfirmed: true });
    expect(await standings()).toEqual(['null 0', 'unpaid 50']);
  });

  test('a job that was written off is not called paid', async () => {
    await job();
    await owner.adjust(ramu, 'writeOff', 50);
    await job();
    expect(await standings()).toEqual(['settled 0', 'unpaid 50']);
  });

  test('a walk-in job counts only its own payments and their round-offs', async () => {
    const [, rounded, overpaid] = [await job(core.WALK_IN_ID), await job(core.WALK_IN_ID), await job(core.WALK_IN_ID)];
    await owner.pay(core.WALK_IN_ID, 49, { orderId: rounded, roundOffPaise: 100 });
    await owner.pay(core.WALK_IN_ID, 50, { orderId: overpaid });
    await core.editOrder(owner.books, overpaid, { wheatGrams: 10_000 });
    expect(await standings()).toEqual(['unpaid 50', 'paid 0', 'paid 0']);
  });

  test('what is unpaid of a customer’s jobs adds up to what they owe', async () => {
    const step = fc.record({ wheatKg: fc.integer({ min: 1, max: 40 }), paid: fc.nat(120), isLinked: fc.boolean() });
    const addsUp = async (steps) => {
      const customerId = await owner.customer('Sita');
      for (const { wheatKg, paid, isLinked } of steps) {
        const orderId = await owner.intake(customerId, wheatKg);
        if (paid) await owner.pay(customerId, paid, { orderId: isLinked ? orderId : null });
        if (paid % 2) later();
      }
      const unpaidPaise = (await list({ customerId, pageRows: 2 })).reduce((sum, line) => sum + line.unpaidPaise, 0);
      expect(unpaidPaise / 100).toBe(Math.max(0, await owner.balance(customerId)));
    };
    await fc.assert(fc.asyncProperty(fc.array(step, { maxLength: 7 }), addsUp), { seed: 1, numRuns: 30 });
  });
});

test('a search takes a customer and a word of the note together, in either order', async () => {
  const sita = await owner.customer('Sita', { phone: '9876543210' });
  const [blue, white, sitas] = [
    await job(ramu, { note: 'Blue bag' }),
    await job(ramu, { note: 'White tin' }),
    await job(sita, { note: 'Blue bag' }),
  ];
  for (const search of ['ramu blue', 'BLUE kheda ramu', 'रामू blue', 'raamoo, blue'])
    expect(await ids({ search })).toEqual([blue]);
  expect(await ids({ search: 'ramu blue', status: 'open' })).toEqual([blue]);
  expect(await ids({ search: '43210 blue' })).toEqual([sitas]);
  expect(await ids({ search: 'ramu kheda' })).toEqual([white, blue]);
  expect(await ids({ search: 'sita white' })).toEqual([]);
  expect(await ids({ search: 'ramu blue '.repeat(500) })).toEqual([blue]);
});

test('the waiting bags come oldest first, and page without gaps or repeats', async () => {
  const bags = [await job(), await job(), await job()];
  const atOneInstant = [bags.pop(), await owner.intake(ramu, 1), await owner.intake(ramu, 1)].sort();
  await core.cancelOrder(owner.books, await job());
  expect(await ids({ status: 'open', isOldestFirst: true, pageRows: 1 })).toEqual([...bags, ...atOneInstant]);
});

test('after a merge, orders go by the customer who remains', async () => {
  const twin = await owner.customer('Raamoo', { village: 'Pali' });
  await job(twin);
  await job();
  await owner.pay(ramu, 50);
  await core.mergeCustomer(owner.books, twin, ramu);
  const survivor = { customerId: ramu, customerName: 'Ramu', village: 'Kheda' };
  for (const filter of [{ customerId: twin }, { customerId: ramu }, { search: 'kheda' }, { search: 'pali' }]) {
    expect(await list(filter)).toMatchObject([survivor, survivor]);
  }
  expect(await standings()).toEqual(['paid 0', 'unpaid 50']);
});

test('a payment is offered the three latest charged orders, and the one that it is linked to', async () => {
  const jobs = [];
  for (let count = 0; count < 7; count++) jobs.push(await job());
  await job(await owner.customer('Sita'));
  await core.cancelOrder(owner.books, jobs[6]);
  await core.deleteEntry(owner.books, 'orders', jobs[4]);
  const offered = async (linkedId) => (await core.listLinkableOrders(owner.books, ramu, linkedId)).map(({ id }) => id);

  const latest = [jobs[5], jobs[3], jobs[2]];
  expect(await offered(null)).toEqual(latest);
  expect(await offered(jobs[3])).toEqual(latest);
  expect(await offered(jobs[0])).toEqual([...latest, jobs[0]]);
});
