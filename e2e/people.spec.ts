import { backupOf } from './support/books';
import { expect, test } from './support/test';

const SEARCH = 'Name, phone or village';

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

test('namesakes are told apart, merged and separated, with the ledger in view', async ({ owner }, testInfo) => {
  const books = await backupOf(testInfo.outputPath('namesakes.json'), async (mill) => {
    const details = { village: 'Kheda', notes: 'Near the temple' };
    const ramu = await mill.owner.customer('Ramu', { ...details, phone: '55500 12345', openingPaise: 50000 });
    await mill.owner.customer('रामू', { village: 'Kheda', notes: 'Son of Hari', openingPaise: 20000 });
    await mill.owner.customer('Sita', { village: 'Pali', phone: '55500 99999' });
    for (const wheat of [10, 20, 30]) await mill.owner.intake(ramu, wheat, { note: 'Blue bag' });
  });
  await owner.restore(books);
  await owner.home('Customers');
  await owner.shows(
    'Ramu, Kheda · Phone ends 2345 · Near the temple, ₹650.00',
    'रामू, Kheda · Son of Hari, ₹200.00',
    'Sita, Pali, ₹0.00',
  );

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
