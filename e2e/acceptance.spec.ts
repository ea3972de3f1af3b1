import { OWNER, PIN } from './support/Phone';
import { expect, test } from './support/test';

test.use({ serviceWorkers: 'allow' });

test('acceptance 1: a new mill is empty, and offers to add the first customer', async ({ owner, server }) => {
  await owner.tab('Customers');
  await expect(owner.role('heading', 'No customers yet')).toBeVisible();
  await expect(owner.button('Add your first customer')).toBeVisible();
  await owner.tab('Orders');
  await expect(owner.role('heading', 'No orders yet')).toBeVisible();
  const stored = await server.db.selectFrom('mill_rows').select('table_name').orderBy('cursor').execute();
  expect(stored.map((row) => row.table_name)).toEqual(['mills', 'members']);
});

test('acceptance 2: 40 kg at 2.50 with 10 extra is a charge and a balance of 110.00', async ({ owner }) => {
  await owner.addCustomer('Ramu');
  await owner.openCustomer('Ramu');
  await owner.tap('New intake');
  await expect(owner.field('Rate per kg')).toHaveValue('2.50');
  await owner.fill({ Wheat: 40, 'Extra charge (optional)': 10 });
  await owner.shows('Charge: ₹110.00');
  await owner.save();
  await expect(owner.role('heading', 'Received')).toBeVisible();
  await owner.back();
  await owner.shows('Balance: ₹110.00, Owes the mill');
});

test('acceptance 3: a payment of 60 leaves a balance of 50, where the ledger ends', async ({ owner }) => {
  await owner.addCustomer('Ramu');
  await owner.intake('Ramu', 40, { 'Extra charge (optional)': 10 });
  await owner.pay('Ramu', 60);
  await owner.shows('Balance: ₹50.00');
  await expect(owner.row('Payment · Cash')).toHaveAccessibleName(/Paid ₹60\.00, Balance ₹50\.00$/);
  await expect(owner.row('Wheat in · 40 kg')).toHaveAccessibleName(/Charged ₹110\.00, Balance ₹110\.00$/);
});

test('acceptance 4: 42 kg of flour from 40 kg of wheat is blocked with a message', async ({ owner }) => {
  await owner.addCustomer('Ramu');
  await owner.intake('Ramu', 40);
  await owner.tap('Mark ground');
  await owner.fill({ 'Flour produced': 42 });
  await owner.tap('Save');
  await expect(owner.page.getByRole('alert')).toHaveText(
    'Flour cannot weigh more than the wheat. Enter at most 40 kg.',
  );
  await expect(owner.field('Flour produced')).toHaveValue('42');
  await owner.back();
  await owner.tap('Leave without saving');
  await expect(owner.role('heading', 'Received')).toBeVisible();
});

test('acceptance 5: 35 kg from 40 kg warns about the yield, and saves', async ({ owner }) => {
  await owner.addCustomer('Ramu');
  await owner.intake('Ramu', 40);
  await owner.tap('Mark ground');
  await owner.fill({ 'Flour produced': 35 });
  await expect(owner.page.getByRole('alert')).toContainText('Unusual yield: 87.5%, where 97% is expected');
  await owner.save();
  await expect(owner.role('heading', 'Ground')).toBeVisible();
  await owner.shows('Flour produced: 35 kg');
});

test('acceptance 6: two offline orders are pending 2, then sync by themselves to a second phone', async ({
  owner,
  staff,
}) => {
  await staff.addCustomer('Ramu');
  await staff.syncNow();
  await staff.context.setOffline(true);
  await staff.shows('Sync: Offline');
  await staff.intake('Ramu', 11);
  await staff.intake('Ramu', 22);
  await staff.home();
  await staff.shows('Sync: Pending 2');

  await staff.context.setOffline(false);
  await expect(staff.button('Sync: Synced')).toBeVisible({ timeout: 30_000 });
  await owner.tab('Orders');
  await expect(owner.row('Ramu, Received')).toHaveCount(2, { timeout: 35_000 });
});

test('acceptance 7: five wrong PINs disable entry for five minutes, through a restart', async ({ owner }) => {
  const { page } = owner;
  await page.clock.install();
  await page.reload();
  for (const left of ['4 tries', '3 tries', '2 tries', '1 try']) {
    await owner.unlock('0000');
    await expect(owner.text(`Wrong PIN. ${left} left.`)).toBeVisible();
  }
  await owner.unlock('0000');
  await expect(owner.text(/try again in (5:00|4:5\d)/)).toBeVisible();
  await expect(owner.field('PIN')).not.toBeEditable();
  await expect(owner.button('Unlock')).toBeDisabled();

  await page.reload();
  await expect(owner.text(/try again in (5:00|4:\d\d)/)).toBeVisible();
  // Until the button has its icon, a jump in time would run out the icon font's own timeout.
  await expect(owner.button('Unlock')).not.toHaveText('Unlock');
  await page.clock.fastForward('04:00');
  await expect(owner.text(/try again in (1:00|0:\d\d)/)).toBeVisible();
  await expect(owner.field('PIN')).not.toBeEditable();
  await page.clock.fastForward('01:00');
  await owner.unlock(PIN);
  await expect(owner.role('tab', 'Home')).toBeVisible();
});

test('acceptance 8: staff have no Reports, and cannot edit the rate', async ({ staff }) => {
  await expect(staff.page.getByRole('tab')).toHaveText([/Home/, /Customers/, /Orders/]);
  await staff.addCustomer('Ramu');
  await staff.openCustomer('Ramu');
  await expect(staff.button('More')).toHaveCount(0);
  await staff.tap('New intake');
  await expect(staff.field('Rate per kg')).toHaveValue('2.50');
  await expect(staff.field('Rate per kg')).not.toBeEditable();
  await staff.settings();
  await expect(staff.role('group', 'Rate per kg: ₹2.50')).toBeVisible();
  await expect(staff.button(/Members|Backup|Rate/)).toHaveCount(0);
});

test('acceptance 9: a restore brings a deleted customer back with their ledger, on both phones', async ({
  owner,
  newPhone,
}) => {
  await owner.addCustomer('Sita');
  await owner.addCustomer('Ramu');
  await owner.intake('Ramu', 40);
  await owner.pay('Ramu', 60);
  const backup = await owner.exportBackup();

  await owner.openCustomer('Ramu');
  await owner.tap('More');
  await owner.tap('Delete');
  await expect(owner.text('Their balance is ₹40.00.')).toBeVisible();
  await owner.tap('Delete');
  await expect(owner.row('Sita')).toBeVisible();
  await expect(owner.row('Ramu')).toHaveCount(0);
  await owner.syncNow();
  const second = await newPhone();
  await second.signIn(OWNER);
  await second.choosePin();
  await second.tab('Customers');
  await expect(second.row('Sita')).toBeVisible();
  await expect(second.row('Ramu')).toHaveCount(0);

  await owner.restore(backup);
  for (const phone of [owner, second]) {
    await phone.syncNow();
    await phone.openCustomer('Ramu');
    await phone.shows('Balance: ₹40.00', 'Payment · Cash', 'Wheat in · 40 kg');
  }
});

test('acceptance 10: payments of 100, 200 and 50 and an expense of 75 make a month’s net of 275', async ({ owner }) => {
  await owner.addCustomer('Ramu');
  for (const amount of [100, 200, 50]) await owner.pay('Ramu', amount);
  await owner.spend(75, 'Repair');
  await owner.report('Month');
  await expect(owner.role('heading', 'March 2026')).toBeVisible();
  await owner.shows('Payments: ₹350.00', 'Expenses: ₹75.00', 'Net: ₹275.00');
});

test('acceptance 11: searching "khe" lists only Ramu from Kheda', async ({ owner }) => {
  await owner.addCustomer('Ramu', 'Kheda');
  await owner.addCustomer('Sita', 'Pali');
  await expect(owner.row('Sita')).toBeVisible();
  await owner.fill({ 'Name, phone or village': 'khe' });
  await expect(owner.row('Sita')).toHaveCount(0);
  await expect(owner.row('Ramu, Kheda')).toBeVisible();
});
