import * as core from '@mill/core';
import { beforeEach, expect, test } from 'vitest';
import { millOn } from '../../../packages/core/test/testMill';
import { serverOn } from './support/forTest';

let server, owner, staff, share, ramu;

beforeEach(async () => {
  server = await serverOn('SQLite');
  ({ owner, staff, share } = await millOn(server, server.now));
  ramu = await owner.customer('Ramu');
  await owner.intake(ramu, 40);
  await share();
  server.advance(60_000);
});

/** As a program would that skips the app's own check. */
async function pushFromStaff(row) {
  const item = { table: 'payments', row: core.toWire({ table: 'payments', row }, staff.books.millId) };
  return (await staff.api.push([item])).results[0];
}

const newPayment = (roundOffPaise) => ({
  ...{ id: staff.books.newId(), updatedAt: server.now(), stamps: null, createdBy: staff.books.actor.id },
  ...{ customerId: ramu, orderId: null, amountPaise: 5000, roundOffPaise, method: 'cash', paidAt: server.now() },
  ...{ note: '', deleted: false, dayOnly: false },
});

test.each([
  [500, 45, []],
  [-500, 55, []],
  [501, 50, ['refused']],
  [-501, 50, ['refused']],
])('a staff payment of ₹50 with a round-off of %i paise leaves ₹%i owed', async (roundOffPaise, owed, toCheck) => {
  const payment = newPayment(roundOffPaise);
  // The second is the phone's repeat after a lost reply.
  for (const _ of [1, 2]) expect(await pushFromStaff(payment), `push ${_}`).toMatchObject({ status: 200 });
  await share();
  expect([await staff.balance(ramu), await owner.toCheck()]).toEqual([owed, toCheck]);
  expect(await owner.rows('doubts')).toHaveLength(toCheck.length);
});

test('an edit is held to the limit too, the Owner can agree to it, and staff can then still change the note', async () => {
  const payment = newPayment(0);
  await pushFromStaff(payment);
  await pushFromStaff(core.editRow('payments', payment, { roundOffPaise: 5000 }, server.now()));
  await share();
  expect(await owner.balance(ramu)).toBe(50);
  const [item] = await core.listToCheck(owner.books);
  expect(item.change.fields).toEqual([{ field: 'roundOffPaise', before: 0, after: 5000 }]);
  await core.putRight(owner.books, item);
  await share();
  await core.editPayment(staff.books, payment.id, { note: 'Agreed' });
  await share();
  expect([await staff.balance(ramu), await owner.toCheck()]).toEqual([0, []]);
});

test('a lowered limit binds a phone only once it has heard of it', async () => {
  await core.editMill(owner.books, { roundOffLimitPaise: 100 });
  await owner.sync();
  server.advance(60_000);
  await pushFromStaff(newPayment(400));
  await share();
  expect([await owner.balance(ramu), await owner.toCheck()]).toEqual([46, []]);
  server.advance(60_000);
  await pushFromStaff(newPayment(400));
  await share();
  expect([await owner.balance(ramu), await owner.toCheck()]).toEqual([-4, ['refused']]);
});
