import { deleteEntry, WALK_IN_ID } from '../packages/core/src';
import { backupOf } from './support/books';
import { tapsFor } from './support/taps';
import { expect, test } from './support/test';

const OPENING = 'Balance from paper book (optional)';
const SEARCH = 'Name, phone or village';

const addFromHome = (phone) => phone.button(/^Add customers?$/).click();

test('the paper book is brought over in a few taps, and nobody is added twice by mistake', async ({ owner, staff }) => {
  const first = await tapsFor(owner, async () => {
    await addFromHome(owner);
    await owner.save({ Name: 'Ramu', 'Village (optional)': 'Kheda', [OPENING]: '1,250.50' });
  });
  expect(first).toBeLessThanOrEqual(3);

  const later = await tapsFor(owner, async () => {
    await addFromHome(owner);
    await owner.fill({ Name: 'Sita', [OPENING]: '40' });
    await owner.choose('They paid ahead');
    await owner.save();
  });
  expect(later).toBeLessThanOrEqual(3);

  const names = ['Mohan', 'Gita', 'Hari'];
  const several = await tapsFor(owner, async () => {
    await addFromHome(owner);
    for (const name of names) {
      await owner.fill({ Name: name, [OPENING]: name === 'Hari' ? '' : '10' });
      await owner.tap('Save and add next');
      await expect(owner.field('Name')).toHaveValue('');
      await expect(owner.field('Name')).toBeFocused();
    }
    await owner.back();
  });
  expect(several).toBe(names.length + 2);

  await addFromHome(owner);
  await owner.fill({ Name: 'रामू', [OPENING]: '99' });
  await owner.tap('Save');
  await owner.tap('Go back');
  await expect(owner.text('Not saved yet: Ramu is already a customer.')).toBeVisible();
  await owner.tap('Save');
  await owner.row('Ramu, Kheda, ₹1,250.50').click();
  await expect(owner.page.getByRole('alert').filter({ hasText: 'paper book' })).toBeVisible();
  await owner.fill({ Name: 'हरि' });
  await owner.tap('Save');
  await owner.row('Hari, ₹0.00').click();
  await owner.shows('Balance: ₹99.00');

  await owner.home('Customers');
  await owner.shows('Ramu, Kheda, ₹1,250.50, owes', 'Sita, ₹40.00, advance', 'Mohan, ₹10.00', 'Gita, ₹10.00');

  await staff.home('Customers');
  await staff.button(/^Add (your first )?customer$/).click();
  await expect(staff.field('Name')).toBeVisible();
  await expect(staff.field(OPENING)).toHaveCount(0);
});

test('the picker finds, adds and changes a customer without losing the form', async ({ owner }) => {
  await owner.addCustomer('रामू यादव', 'खेड़ा');
  await owner.home();
  await owner.tap('New intake');
  await owner.row('रामू यादव').waitFor();
  expect((await owner.spoken()).filter((label) => /^(Walk-in|रामू)/.test(label))).toEqual([
    'Walk-in, A stranger, with no account',
    'रामू यादव, खेड़ा, ₹0.00',
  ]);

  await owner.fill({ [SEARCH]: '+91 55500 12345' });
  await owner.tap('Add customer');
  await expect(owner.field('Phone (optional)')).toHaveValue('+91 55500 12345');
  await expect(owner.field('Name')).toHaveValue('');
  await owner.fill({ Name: 'Sita' });
  await owner.tap('Save');
  await owner.fill({ Wheat: '40' });

  await owner.row('Sita, ₹0.00').click();
  await owner.role('heading', 'Which customer?').waitFor();
  await owner.back();
  await expect(owner.field('Wheat')).toHaveValue('40');

  await owner.row('Sita, ₹0.00').click();
  await owner.fill({ [SEARCH]: 'Ramu Yadav' });
  await owner.tap('Add customer');
  await owner.tap('Save');
  await owner.row('रामू यादव, खेड़ा').click();
  await expect(owner.field('Wheat')).toHaveValue('40');
  await owner.shows('रामू यादव, खेड़ा');
  await owner.save();

  await owner.openCustomer('Sita');
  await owner.tap('Record payment');
  await owner.row('Sita, ₹0.00').click();
  await owner.row('रामू यादव').click();
  await owner.field('Amount').waitFor();
  await owner.back();
  await owner.tap('Leave without saving');
  await owner.shows('Balance: ₹0.00');
});

test('namesakes are told apart, merged and separated, and strangers share no balance', async ({ owner }, testInfo) => {
  const books = await backupOf(testInfo.outputPath('namesakes.json'), async (mill) => {
    const details = { village: 'Kheda', notes: 'Near the temple' };
    const ramu = await mill.owner.customer('Ramu', { ...details, phone: '55500 12345', openingPaise: 50000 });
    await mill.owner.customer('रामू', { village: 'Kheda', notes: 'Son of Hari', openingPaise: 20000 });
    await mill.owner.customer('Sita', { village: 'Pali', phone: '55500 99999' });
    for (const wheat of [10, 20, 30]) await mill.owner.intake(ramu, wheat, { note: 'Blue bag' });
    const orderId = await mill.owner.intake(WALK_IN_ID, 10);
    const paymentId = await mill.owner.pay(WALK_IN_ID, 25, { orderId });
    await mill.owner.grind(orderId, 10);
    await mill.owner.deliver(orderId, 10);
    await deleteEntry(mill.owner.books, 'payments', paymentId);
    await mill.owner.intake(WALK_IN_ID, 40);
  });
  await owner.restore(books);
  await owner.home('Customers');
  await owner.shows(
    'Ramu, Kheda · Phone ends 2345 · Near the temple, ₹650.00',
    'रामू, Kheda · Son of Hari, ₹200.00',
    'Sita, Pali, ₹0.00',
  );

  await owner.row('Walk-in').click();
  await owner.shows('10 kg, 30 Jan 2026, ₹25.00, not paid');
  await expect(owner.text('₹125.00')).toHaveCount(0);
  await expect(owner.button(/^(Edit|More|Share statement|Record payment)$/)).toHaveCount(0);
  await owner.back();

  await owner.row('Ramu').click();
  await expect(owner.button('3 open orders')).toBeVisible();
  await expect(owner.button(/Balance ₹650.00/)).toBeInViewport({ ratio: 1 });
  await expect(owner.role('heading', 'Ramu')).toBeInViewport();

  await owner.tap('More');
  await owner.tap('Merge with another customer');
  await owner.row('रामू').click();
  await owner.shows('+ रामू: ₹200.00, Kheda · Son of Hari', '= Balance after merging: ₹850.00');
  await expect(owner.text('Both have a balance from the paper book, ₹500.00 and ₹200.00')).toBeVisible();
  await owner.choose('रामू · Kheda');
  await owner.tap('Merge');
  await owner.shows('Balance: ₹850.00');
  await expect(owner.role('heading', 'रामू')).toBeVisible();
  await expect(owner.button(/Balance ₹850.00/)).toBeVisible();

  await owner.openCustomer('रामू, Kheda, ₹850.00');
  await owner.tap('More');
  await owner.tap('Undo a merge');
  await owner.row('Separate Ramu').click();
  await owner.shows('Balance: ₹200.00');
});
