import { expect, test } from 'vitest';
import { testMill } from '../../test/testMill';
import * as core from '..';
import { migrate } from './migrations';

test('on a full disk a save fails whole, and works again once there is room', async () => {
  const { owner } = await testMill();
  const ramu = await owner.customer('Ramu');
  const limitPages = (pages) => owner.books.database.read((sql) => sql.all(`PRAGMA max_page_count = ${pages}`));
  const pay = () => owner.pay(ramu, 1, { note: 'n'.repeat(1000) });
  await limitPages(1);
  let saved = 0;
  await expect(async () => {
    for (; saved < 100; saved++) await pay();
  }).rejects.toThrow('disk is full');
  expect([await owner.balance(ramu), await owner.pending()]).toEqual([0 - saved, saved + 1]);
  await limitPages(100_000);
  await pay();
  expect(await owner.balance(ramu)).toBe(-saved - 1);
});

test('a read never sees half a transaction', async () => {
  const { owner } = await testMill();
  const ramu = await owner.customer('Ramu');
  const refused = owner.intake(ramu, 5000, { rateMilliPerKg: 9_000_000 }).catch((error) => error.problem.code);
  const seen = [];
  for (let turn = 0; turn < 50; turn++) seen.push(owner.balance(ramu), await 0);
  expect([await refused, new Set(await Promise.all(seen))]).toEqual(['charge_too_large', new Set([0])]);
});

test('books from a newer app are refused', async () => {
  const { database } = (await testMill()).owner.books;
  await database.write((transaction) => transaction.script('PRAGMA user_version = 999'));
  await expect(migrate(database)).rejects.toBeInstanceOf(core.NewerDatabaseError);
});
