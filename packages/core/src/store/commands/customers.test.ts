import { beforeEach, expect, test } from 'vitest';
import { refusalOn, testMill } from '../../../test/testMill';
import * as core from '../..';

let mill, owner, staff;

beforeEach(async () => ({ owner, staff } = mill = await testMill()));

const details = (name, more = {}) => ({ name, phone: null, village: null, notes: '', ...more });

test('a customer and their paper-book balance are saved together, once, or not at all', async () => {
  const id = owner.books.newId();
  for (let tap = 0; tap < 2; tap++) await core.addCustomer(owner.books, id, details('Ramu', { openingPaise: 125050 }));
  expect([await owner.balance(id), await owner.pending()]).toEqual([1250.5, 1]);
  expect(await owner.balance(await owner.customer('Sita', { openingPaise: -5000 }))).toBe(-50);
  await owner.customer('Mohan', { openingPaise: 0 });
  expect(await owner.rows('adjustments')).toHaveLength(2);
  expect(await refusalOn(staff, () => staff.customer('Gita', { openingPaise: 100 }))).toBe('owner_only');
  expect(await refusalOn(owner, () => owner.customer('Gita', { openingPaise: 1e12 }))).toBe('too_large at amountPaise');
});

test('someone who is already a customer is known by sound or phone, but not from another village', async () => {
  const ramu = await owner.customer('रामू यादव', { village: 'खेड़ा', phone: '+91 55500 12345' });
  const gone = await owner.customer('Sita');
  await core.deleteCustomer(owner.books, gone);
  const doublesOf = async (...given) =>
    (await core.listPossibleDoubles(owner.books, details(...given))).map(({ id }) => id);
  expect(await doublesOf('Ramoo Yadav')).toEqual([ramu]);
  expect(await doublesOf('ramu  yadav', { village: 'Kheda' })).toEqual([ramu]);
  expect(await doublesOf('Bhaiya', { village: 'Pali', phone: '05550012345' })).toEqual([ramu]);
  expect(await doublesOf('Ramu Yadav', { village: 'Pali' })).toEqual([]);
  expect(await doublesOf('Ramu', { phone: '123' })).toEqual([]);
  expect(await doublesOf('Sita')).toEqual([]);

  const kept = await owner.customer('Ram Lal');
  await core.mergeCustomer(owner.books, ramu, kept);
  expect(await doublesOf('Ramu Yadav')).toEqual([kept]);
});

test('they keep their own details, and gain those that they lack and one paper-book balance', async () => {
  const ramu = await owner.customer('Ramu', { village: 'Kheda' });
  await core.archiveCustomer(owner.books, ramu);
  const typed = details('Ramoo', { village: 'Khera', phone: '55500 12345', openingPaise: 50000 });
  await core.addToCustomer(owner.books, ramu, typed);
  expect(await core.readCustomer(owner.books, ramu)).toMatchObject({
    ...details('Ramu', { village: 'Kheda', phone: '55500 12345' }),
    standing: 'active',
    balancePaise: 50000,
  });
  expect(await refusalOn(owner, () => core.addToCustomer(owner.books, ramu, typed))).toBe('has_opening');
});

test('a name repeats across scripts, until the two are merged', async () => {
  const [ramu, twin] = [await owner.customer('Ramu'), await owner.customer('रामू'), await owner.customer('Ramu 2')];
  const namesakes = async () =>
    (await core.listCustomers(owner.books, { search: '', filter: 'all' })).items
      .filter(({ isNamesake }) => isNamesake)
      .map(({ name }) => name);
  expect(await namesakes()).toEqual(['Ramu', 'रामू']);
  await core.mergeCustomer(owner.books, twin, ramu);
  expect(await namesakes()).toEqual([]);
});

test('two paper-book balances both count after a merge; one can be deleted and brought back, and no third added', async () => {
  const kept = await owner.customer('Ramu', { openingPaise: 50000 });
  const merged = await owner.customer('Ramoo', { openingPaise: 20000 });
  await core.mergeCustomer(owner.books, merged, kept);
  expect(await owner.balance(kept)).toBe(700);
  await core.deleteEntry(owner.books, 'adjustments', merged);
  expect(await owner.balance(kept)).toBe(500);
  for (const id of [kept, merged])
    expect(await refusalOn(owner, () => owner.adjust(id, 'opening', 1))).toBe('has_opening');
  await core.bringBackEntry(owner.books, 'adjustments', merged);
  await core.separateCustomer(owner.books, merged);
  expect([await owner.balance(kept), await owner.balance(merged)]).toEqual([500, 200]);
});

test('what is done from a screen that was open during a merge is done to the survivor', async () => {
  const [kept, merged] = [await owner.customer('Ramu'), await owner.customer('Ramoo')];
  await owner.intake(kept, 10);
  await core.mergeCustomer(owner.books, merged, kept);
  await mill.share();
  const survivor = (phone) => core.readCustomer(phone.books, kept);

  await core.editCustomer(staff.books, merged, { village: 'Kheda' });
  expect(await survivor(staff)).toMatchObject({ name: 'Ramu', village: 'Kheda' });
  expect(await refusalOn(owner, () => core.archiveCustomer(owner.books, merged))).toBe('balance_not_zero');
  await owner.pay(merged, 25);
  for (const [command, standing] of [
    [core.archiveCustomer, 'archived'],
    [core.deleteCustomer, 'deleted'],
    [core.bringBackCustomer, 'active'],
  ]) {
    await command(owner.books, merged);
    expect(await survivor(owner)).toMatchObject({ standing });
  }
});
