import { beforeEach, expect, test } from 'vitest';
import { allPages, at, playMonthEnd, testMill } from '../../../test/testMill';
import * as core from '../..';

let mill, owner;

beforeEach(async () => ({ owner } = mill = await testMill()));

const names = async (search, filter = 'all') =>
  (await core.listCustomers(owner.books, { search, filter })).items.map(({ name }) => name);

test.each([
  ['khe', ['Ramu']],
  ['  RAMU   kheda ', ['Ramu']],
  ['jose', ["José D'Souza"]],
  ['D’SOUZA', ["José D'Souza"]],
  ['ИВАН', ['Иван']],
  ['रमे', ['रमेश']],
  ['रमन', []],
  ['9876543210', ['Ramu']],
  ['+91 98765-43210', ['Ramu']],
  ['654 32', ['Ramu']],
  ['९८७६५', ['Ramu']],
  ['%', ['100% <b>"Atta"</b>']],
  ['_', []],
  ["'; DROP TABLE customers; --", []],
  ['a '.repeat(3000) + 'z', ['100% <b>"Atta"</b>', "José D'Souza", 'Ramu']],
])('search %#', async (search, found) => {
  await owner.customer('Ramu', { village: 'Kheda', phone: '98765 43210' });
  for (const name of ["José D'Souza", 'Иван', 'रमेश', '100% <b>"Atta"</b>']) await owner.customer(name);
  expect(await names(search)).toEqual(found);
});

test('archived and deleted customers leave the list, can be found, and come back', async () => {
  const [ramu, sita] = [await owner.customer('Ramu'), await owner.customer('Sita')];
  await owner.intake(sita, 10);
  await core.archiveCustomer(owner.books, ramu);
  await core.deleteCustomer(owner.books, sita);
  expect([await names(''), await names('', 'putAway'), await names('', 'owing')]).toEqual([
    [],
    ['Ramu', 'Sita'],
    ['Sita'],
  ]);
  expect((await core.listDues(owner.books, core.nowIn(owner.books) + 1, 'owed')).items).toMatchObject([
    { name: 'Sita', standing: 'deleted', balancePaise: 2500 },
  ]);

  await owner.intake(ramu, 10, { rateMilliPerKg: 0 });
  expect([await names(''), await names('', 'openOrders')]).toEqual([['Ramu'], ['Ramu']]);
  await core.bringBackCustomer(owner.books, sita);
  expect(await names('')).toEqual(['Ramu', 'Sita']);
});

test('pickers put the most recent customer first', async () => {
  const [zoya] = [await owner.customer('Zoya'), await owner.customer('Bala'), await owner.customer('Chand')];
  mill.setTime('2026-01-30 11:00');
  await owner.pay(zoya, 5);
  expect((await core.listRecentCustomers(owner.books, '')).items.map(({ name }) => name)).toEqual([
    'Zoya',
    'Chand',
    'Bala',
  ]);
});

test('orders are found by status, date, customer and note, and page without gaps or repeats', async () => {
  const many = [];
  for (let count = 0; count < 160; count++) many.push(await owner.intake(await owner.customer(`Patel ${count}`), 1));
  const noted = await owner.intake(await owner.customer('Sita'), 5, { note: 'Blue bag for PATEL', day: '2026-01-02' });
  await owner.grind(noted, 5);
  const ids = async (filter) =>
    (await allPages((after) => core.listOrders(owner.books, filter, after))).map(({ id }) => id);

  expect(await ids({ search: 'patel' })).toEqual([...many.sort().reverse(), noted]);
  for (const filter of [
    { search: 'blue BAG' },
    { search: 'sit' },
    { status: 'ground' },
    { range: core.rangeOfDays('2026-01-02', '2026-01-02') },
  ]) {
    expect(await ids(filter)).toEqual([noted]);
  }
  for (const status of ['delivered', 'cancelled']) expect(await ids({ status, search: 'patel' })).toEqual([]);
  expect(await ids({ status: 'open' })).toHaveLength(161);
});

test('entries of one instant have the same order on every phone', async () => {
  const { staff } = mill;
  const ramu = await owner.customer('Ramu');
  await owner.adjust(ramu, 'opening', 100);
  await owner.adjust(ramu, 'refund', 1, { isExcessConfirmed: true });
  await owner.adjust(ramu, 'writeOff', 1);
  await owner.sync();
  await staff.sync();
  await staff.pay(ramu, 5);
  await owner.pay(ramu, 6);
  await staff.intake(ramu, 10);
  for (const phone of [staff, owner, staff]) await phone.sync();
  const { lines } = await core.readStatement(owner.books, ramu);
  expect(lines.map(({ kind }) => kind)).toEqual(['opening', 'charge', 'payment', 'payment', 'writeOff', 'refund']);
  expect((await core.readStatement(staff.books, ramu)).lines).toEqual(lines);
});

test("a month's statement opens and closes on the right balances", async () => {
  const { ramu, mohan } = await playMonthEnd(mill);
  const statement = (id, month) => core.readStatement(owner.books, id, core.rangeOf(core.parsePeriod(month)));
  expect(await statement(ramu, '2026-01')).toMatchObject({
    openingPaise: 0,
    closingPaise: 5000,
    lines: [{ kind: 'charge' }, { kind: 'delivery', grams: 20_000 }, { kind: 'payment' }],
  });
  expect(await statement(ramu, '2026-02')).toMatchObject({
    openingPaise: 5000,
    closingPaise: 0,
    lines: [{ at: at('2026-02-01 00:10') }, {}],
  });
  expect(await statement(ramu, '2025-12')).toEqual({ openingPaise: 0, closingPaise: 0, lines: [] });
  expect((await statement(mohan, '2026-01')).lines).toMatchObject([
    { kind: 'cancelled', changePaise: 0 },
    { balancePaise: -2500 },
  ]);
});
