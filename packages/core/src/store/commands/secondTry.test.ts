import { randomUUID } from 'node:crypto';
import { beforeEach, expect, test } from 'vitest';
import { testMill } from '../../../test/testMill';
import * as core from '../..';

let owner, staff, setTime, share, ramu, order;

beforeEach(async () => {
  ({ owner, staff, setTime, share } = await testMill());
  setTime('2026-03-18 09:00');
  ramu = await owner.customer('Ramu');
  await share();
  order = await staff.intake(ramu, 40.5);
  await share();
});

const CASH = { amountPaise: 10_100, roundOffPaise: 25, method: 'cash' };
const UPI = { amountPaise: 10_125, roundOffPaise: 0, method: 'upi' };

const give = (phone, payment) => core.giveFlour(phone.books, randomUUID(), { bags: [{ orderId: order }], payment });

test.each([
  ['both', CASH, UPI, { paymentsPaise: 10_100 }],
  ['the first', CASH, undefined, { paymentsPaise: 10_100 }],
  ['the second', undefined, UPI, { paymentsPaise: 10_125 }],
])('a bag given on two phones, with money on %s, is paid once when it is put right', async (_, first, second, day) => {
  await give(staff, first);
  setTime('2026-03-18 09:05');
  await give(owner, second);
  await share();
  const [item] = await core.listToCheck(owner.books);
  await core.putRight(owner.books, item);
  expect(await owner.summary('2026-03-18')).toMatchObject({ ...day, flourDeliveredGrams: 39_300 });
  expect([await owner.balance(ramu), await owner.toCheck()]).toEqual([0, []]);
});

test('staff delete a finished job with its payment, and the Owner brings both back', async () => {
  await give(staff, CASH);
  await core.deleteOrderAndPayments(staff.books, order);
  await share();
  expect(await owner.summary('2026-03-18')).toMatchObject({ chargesPaise: 0, paymentsPaise: 0 });
  expect([await core.listRefusals(staff.books), await owner.toCheck()]).toEqual([[], []]);

  await core.bringBackEntry(owner.books, 'orders', order);
  expect(await owner.summary('2026-03-18')).toMatchObject({ chargesPaise: 10_125, paymentsPaise: 10_100 });
  expect(await owner.balance(ramu)).toBe(0);
});
