import { expect, test } from 'vitest';
import { allPages, testMill } from '../../../test/testMill';
import * as core from '../..';

const labels = { upi: 'UPI', wages: 'मज़दूरी', expense: 'Expense' };

test('entries are found by every word of a customer, author, note, amount, weight or label', async () => {
  const { owner, staff, share } = await testMill();
  const ramu = await owner.customer('रामू', { village: 'Kheda', phone: '9876540250' });
  const sita = await owner.customer('Sita');
  await share();
  const ids = {
    wheat: await owner.intake(ramu, 40, { note: 'Fine, 100% for Café' }),
    byUpi: await owner.pay(ramu, 60, { method: 'upi' }),
    inCash: await staff.pay(sita, 250),
    wages: await owner.spend(1250.5, { category: 'wages', note: 'Mohan' }),
  };
  await share();
  const found = async (text) => {
    const { items } = await core.listEntries(owner.books, { kinds: core.ENTRY_KINDS, search: { text, labels } });
    return Object.keys(ids).filter((name) => items.some(({ id }) => id === ids[name]));
  };
  const cases = {
    ramu: ['wheat', 'byUpi'],
    'kheda upi': ['byUpi'],
    'ramu fine': ['wheat'],
    'sita fine': [],
    café: ['wheat'],
    GEETA: ['inCash'],
    mohan: ['wages'],
    मज़दूरी: ['wages'],
    expense: ['wages'],
    '₹1,250.50': ['wages'],
    '40 kg': ['wheat'],
    // Ramu's phone number holds these digits too.
    250: ['inCash'],
    40250: ['wheat', 'byUpi'],
    '%': ['wheat'],
    "' OR 1=1 --": [],
    ['many words '.repeat(500)]: [],
  };
  for (const [text, names] of Object.entries(cases)) expect(await found(text), text).toEqual(names);
});

test('a search goes on over pages', async () => {
  const { owner } = await testMill();
  const [ramu, sita] = [await owner.customer('Ramu'), await owner.customer('Sita')];
  for (let count = 0; count < 90; count++) await owner.pay(count % 2 ? ramu : sita, 1);
  const filter = { kinds: ['payment'], search: { text: 'sita', labels } };
  const entries = await allPages((after) => core.listEntries(owner.books, filter, after));
  expect(entries.map(({ customerId }) => customerId)).toEqual(Array(45).fill(sita));
});
