import { expect, test } from 'vitest';
import { testMill } from '../../../test/testMill';
import * as core from '../..';
import { DOUBT_KINDS } from '../../rows/types';
import { applyPulled } from '../../sync/phone/applyPull';
import { actForSync } from '../action';
import { reviewArrivals } from '../doubts/review';
import { saveRows } from '../saveRows';

test('a doubt that cannot be told yet, or at all, waits unlisted and does not hide the others', async () => {
  const { owner } = await testMill();
  const { books } = owner;
  const ramu = await owner.customer('Ramu');
  const payment = await owner.pay(ramu, 10);
  const { createdBy, paidAt: at } = await owner.row('payments', payment);
  const stamped = () => ({ id: books.newId(), updatedAt: at, stamps: null, history: null, createdBy });
  // A pull can end between a delivery and its order.
  const delivery = { ...stamped(), orderId: books.newId(), flourGrams: 1000, deliveredAt: at };
  const subjects = { customers: ramu, payments: payment, deliveries: delivery.id };
  const doubts = DOUBT_KINDS.flatMap((kind) =>
    Object.entries(subjects).map(([subjectTable, subjectId]) => ({
      ...stamped(),
      ...{ kind, subjectTable, subjectId, at, wanted: '', settled: false },
    })),
  );
  await books.database.write(async (transaction) => {
    await saveRows(transaction, 'deliveries', [{ ...delivery, completes: false, deleted: false, dayOnly: false }]);
    await saveRows(transaction, 'doubts', doubts);
  });

  const listed = (await core.listToCheck(books)).map(({ kind, subject }) => `${kind} ${subject.table}`);
  expect(listed.sort()).toEqual([
    'date deliveries',
    'date payments',
    'refused deliveries',
    'refused payments',
    'writeOff customers',
  ]);
  expect(await core.countToCheck(books)).toBe(listed.length);
});

test('a merge that arrives before the customer who remains is checked when they do', async () => {
  const { owner, staff, share, setTime } = await testMill();
  const { books } = owner;
  const ramu = await owner.customer('Ramu');
  await owner.intake(ramu, 40);
  await owner.adjust(ramu, 'writeOff', 100);
  await share();
  setTime('2026-01-30 11:00');
  const twin = await staff.customer('Ramu Patel');
  const payment = await staff.row('payments', await staff.pay(twin, 100));
  const merged = core.editRow('customers', await owner.row('customers', ramu), { mergedInto: twin }, core.nowIn(books));
  const pull = (table, row) =>
    actForSync(books, async (action) => reviewArrivals(action, await applyPulled(action.sql, [{ table, row }])));

  await pull('payments', payment);
  await pull('customers', merged);
  expect(await owner.toCheck()).toEqual([]);
  await pull('customers', await staff.row('customers', twin));
  expect(await owner.toCheck()).toEqual(['writeOff']);
});
