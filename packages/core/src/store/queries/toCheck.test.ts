import { expect, test } from 'vitest';
import { testMill } from '../../../test/testMill';
import * as core from '../..';
import { DOUBT_KINDS } from '../../rows/types';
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
