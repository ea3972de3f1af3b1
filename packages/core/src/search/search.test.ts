import { copyFileSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { beforeEach, expect, onTestFinished, test } from 'vitest';
import { openNodeSql } from '../../../../apps/server/src/report/nodeSql';
import { allPages, testMill } from '../../test/testMill';
import * as core from '..';

let mill, owner;

beforeEach(async () => ({ owner } = mill = await testMill()));

const namesIn = ({ items }) => items.map(({ name }) => name);
const listed = async (search, filter = 'all') => namesIn(await core.listCustomers(owner.books, { search, filter }));
const offered = async (search) => namesIn(await core.listRecentCustomers(owner.books, search));
const inOrders = async (search) =>
  (await core.listOrders(owner.books, { search })).items.map(({ customerName }) => customerName);

// Model-labelled. Each is a name, village, phone, what is typed, and whether that finds them.
test.each([
  ['रामू यादव', null, null, 'ramu', true],
  ['सुरेश', null, null, 'suresh', true],
  ['Sita Patel', null, null, 'सीता', true],
  ['Sita Patel', null, null, 'seeta', true],
  ['Lakshmi', null, null, 'laxmi', true],
  ['ज़ाकिर', null, null, 'जाकिर', true],
  ['रामू यादव', 'खेड़ा', null, 'खेडा', true],
  ['रामू यादव', 'खेड़ा', null, 'kheda', true],
  ['चाँदनी', null, null, 'चांदनी', true],
  ['Ram Kumar', 'Kheda', null, 'Ram Kumar, Kheda', true],
  ['Sita Patel', null, '+91 55500 12345', '055500', true],
  ['Sita Patel', null, '55500 12345', '+91 55500', true],
  ['Dukan १२', null, null, '12', true],
  ['Ramu', 'Kheda', null, 'khe', true],
  ['Sita', 'Pali', null, 'khe', false],
  ['Gita', null, null, 'sita', false],

  ['Sita Patel', null, '55500 12345', 'sita +91 55500', true],
  ['Sita Patel', null, '055500-12345', '0091 55500 12345', true],
  ['Sita Patel', null, '55500 12345', '55501', false],
  ['राम प्रसाद', null, null, 'ramprasad', true],
  ['रामप्रसाद', null, null, 'ram prasad', true],
  ['कमला', null, null, 'kamla', true],
  ['नरेंद्र सिंह', null, null, 'narendra singh', true],
  ['ज्ञानचंद', null, null, 'gyanchand', true],
  ['मो. फ़ारूक़', null, null, 'Mohd Farooq', true],
  ['Krishna', null, null, 'कृष्ण', true],
  ['Sampat', null, null, 'संपत', true],
  ['રમેશ', null, null, 'ramesh', true],
  ['রমেশ', null, null, 'रमेश', true],
  ['Mohan', null, null, 'सोहन', false],
  ['Ram Kumar', 'Kheda', null, 'Ram Kumar, Pali', false],
])('%s of %s, %s, typed as %s: %s', async (name, village, phone, typed, isFound) => {
  await owner.intake(await owner.customer(name, { village, phone }), 10);
  for (const find of [listed, offered, inOrders]) expect(await find(typed)).toEqual(isFound ? [name] : []);
});

test('the name itself comes first, then names that start so, and the people of Rampur last', async () => {
  const inOrder = ['Ram', 'राम', 'Ram Kumar', 'Ramesh', 'रमेश', 'Sita Ram', 'Vikram'];
  for (const name of inOrder) await owner.customer(name);
  for (let count = 0; count < 12; count++) await owner.customer('Anil', { village: 'Rampur' });
  for (const find of [listed, offered]) expect(await find('ram')).toEqual([...inOrder, ...Array(12).fill('Anil')]);
  expect((await offered('राम')).slice(0, 3)).toEqual(['राम', 'Ram', 'Ram Kumar']);
});

test('each keystroke of a name in the other script finds it', async () => {
  await owner.customer('लक्ष्मण प्रसाद');
  await owner.customer('Sunita Devi');
  for (const [typed, name] of [
    ['lakshman prasad', 'लक्ष्मण प्रसाद'],
    ['सुनीता देवी', 'Sunita Devi'],
  ]) {
    for (let end = 1; end <= typed.length; end++) expect(await offered(typed.slice(0, end))).toContain(name);
  }
});

test('names that are merely alike are a last resort, and are marked so', async () => {
  for (const name of ['किशोरी', 'Ramu', 'एस. चोपड़ा']) await owner.customer(name);
  for (const [typed, name] of [
    ['Keshori', 'किशोरी'],
    ['ramu ji', 'Ramu'],
    ['Dr Chopra', 'एस. चोपड़ा'],
  ]) {
    expect((await core.listRecentCustomers(owner.books, typed)).items).toMatchObject([{ name, isRoughMatch: true }]);
  }
  await owner.customer('Keshori');
  const { items } = await core.listRecentCustomers(owner.books, 'Keshori');
  expect(items.map(({ name, isRoughMatch }) => [name, isRoughMatch])).toEqual([['Keshori', undefined]]);
});

test('a long result pages from the closest to the farthest, without gaps or repeats', async () => {
  const ids = [];
  for (let count = 100; count < 150; count++) ids.push(await owner.customer(`Ram ${count}`));
  for (let count = 100; count < 150; count++) ids.push(await owner.customer(`Anil ${count}`, { village: 'Rampur' }));
  const found = await allPages((offset) => core.listCustomers(owner.books, { search: 'ram', filter: 'all' }, offset));
  expect(found.map(({ id }) => id)).toEqual(ids);
});

test('a search that finds only archived customers shows them, and never a deleted one', async () => {
  await core.archiveCustomer(owner.books, await owner.customer('Ramu'));
  await core.deleteCustomer(owner.books, await owner.customer('Ramu Lal'));
  await owner.customer('Ramesh');
  await owner.customer('Rama');
  expect([await listed('ram'), await listed('रामू'), await listed('ramu', 'owing')]).toEqual([
    ['Rama', 'Ramesh'],
    ['Ramu'],
    [],
  ]);
});

test("a merged customer's name, village and phone find the survivor once, on every phone", async () => {
  const kept = await owner.customer('Ram Kumar', { phone: '55500 11111', village: 'Pali' });
  const merged = await owner.customer('Ramu Bhaiya', { phone: '55500 22222', village: 'Kheda' });
  await owner.customer('Ramu Bhaiya Sons');
  await core.mergeCustomer(owner.books, merged, kept);
  await mill.share();
  owner = mill.staff;
  for (const find of [listed, offered]) {
    for (const typed of ['22222', 'kheda', '55500']) expect(await find(typed)).toEqual(['Ram Kumar']);
    expect(await find('रामू भैया')).toEqual(['Ram Kumar', 'Ramu Bhaiya Sons']);
  }
});

test('books that 0.1.0 stored are found by the new keys', async () => {
  const folder = mkdtempSync(join(tmpdir(), 'search-'));
  onTestFinished(() => rmSync(folder, { recursive: true }));
  const file = join(folder, 'phone.sqlite');
  copyFileSync('fixtures/0.1.0/phone.sqlite', file);
  const sql = openNodeSql(file);
  // That release's key for a note was its letters as they stand.
  await sql.run('UPDATE orders SET note = ?1, searchKey = ?1 WHERE deleted = 0', ['बड़ी बोरी, पाँच']);
  owner = { books: await core.openBooks(sql, owner.books) };
  onTestFinished(() => owner.books.database.close());
  expect([await listed('रामू'), await offered('seeta')]).toEqual([['Ramu'], ['Sita']]);
  for (const typed of ['बड़ी', 'बडी', 'पाँच', 'पांच']) expect(await inOrders(typed)).toContain('Ramu');
});
