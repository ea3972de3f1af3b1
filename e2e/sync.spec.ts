import { rmSync } from 'node:fs';
import { scratchFolder } from '../apps/server/test/support/scratch';
import { startServerProcess } from '../apps/server/test/support/serverProcess';
import { OWNER, Phone, STAFF } from './support/Phone';
import { expect, test } from './support/test';

test.use({ serviceWorkers: 'allow' });

test('the built command serves a working sign-in, with the code on its console', async () => {
  const folder = scratchFolder();
  const server = await startServerProcess({ DATA_DIR: folder });
  const phone = await new Phone(server).launch();
  try {
    await phone.signUpAsOwner();
    await phone.shows('Sync: Synced');
  } finally {
    await phone.dispose();
    await server.kill();
    rmSync(folder, { recursive: true });
  }
});

test('the first sign-in needs a connection, and says so', async ({ newPhone }) => {
  const phone = await newPhone();
  await phone.fill({ 'Phone number or e-mail': '12345' });
  await phone.tap('Send code');
  await expect(phone.page.getByRole('alert')).toContainText('Enter a ten-digit mobile number');
  await phone.context.setOffline(true);
  await phone.fill({ 'Phone number or e-mail': OWNER });
  await phone.tap('Send code');
  await expect(phone.page.getByRole('alert')).toContainText('The server cannot be reached');
});

test('a later launch works with the backend out of reach, and keeps what is pending', async ({ owner }) => {
  await owner.context.route('**/sync*', (route) => route.abort());
  await owner.addCustomer('Ramu');
  await owner.page.reload();
  await owner.unlock();
  await owner.pay('Ramu', 5);
  await owner.home();
  await owner.shows('Sync: Pending 2', 'Cash collected: ₹5.00');
});

test('after one 503 the entry syncs within 30 seconds, with no tap', async ({ owner }) => {
  let refusals = 0;
  await owner.context.route('**/sync', (route) => (refusals++ ? route.continue() : route.fulfill({ status: 503 })));
  await owner.addCustomer('Ramu');
  await owner.shows('Sync: Pending 1');
  await expect(owner.button('Sync: Synced')).toBeVisible({ timeout: 30_000 });
  expect(refusals).toBe(2);
});

test('an app that is too old is told to update, and loses nothing', async ({ owner }) => {
  await owner.context.route('**/sync*', (route) =>
    route.continue({ headers: { ...route.request().headers(), 'x-protocol-version': '0' } }),
  );
  await owner.addCustomer('Ramu');
  await owner.tap('Sync: Pending 1');
  await expect(owner.page.getByRole('alert')).toContainText('Update the app');
  await owner.context.unroute('**/sync*');
  await owner.syncNow();
  await owner.shows('Sync: Synced');
});

test('staff correct only their own entries from today, and a refused change stays readable', async ({
  owner,
  staff,
}) => {
  await owner.addCustomer('Ramu');
  await owner.pay('Ramu', 10, 'UPI');
  await owner.syncNow();
  await staff.syncNow();
  await staff.pay('Ramu', 2);
  await staff.row('Payment · Cash').click();
  await staff.tap('Change');
  await staff.save({ Amount: 20 });
  await staff.back();
  await staff.row('Payment · UPI').click();
  await expect(staff.text('Ask the Owner.')).toBeVisible();
  await expect(staff.button(/^(Change|Delete)$/)).toHaveCount(0);

  await staff.intake('Ramu', 10);
  await staff.syncNow();
  await staff.context.setOffline(true);
  await owner.syncNow();
  await owner.tab('Orders');
  await owner.row('Ramu, Received').click();
  await owner.tap('Cancel order');
  await owner.tap('Cancel order');
  await owner.tap('Keep it as an advance');
  await owner.syncNow();
  await staff.tab('Orders');
  await staff.row('Ramu, Received').click();
  await staff.tap('Change');
  await staff.save({ Wheat: 12 });
  await staff.context.setOffline(false);
  await staff.home();
  await staff.tap('Sync: Refused 1');
  await expect(staff.text(/Ramu · Order · 12\skg at ₹2\.50/)).toBeVisible();
  await expect(staff.text('This order is already delivered or cancelled.')).toBeVisible();
  await staff.tap('Dismiss');
  await staff.openCustomer('Ramu');
  await staff.shows('Balance: ₹30.00');
});

test('two phones that hand over the same flour both count, and the Owner settles it in a tap', async ({
  owner,
  staff,
}) => {
  await owner.addCustomer('Ramu');
  await owner.intake('Ramu', 10);
  await owner.grind(9.7);
  await owner.syncNow();
  await staff.syncNow();
  for (const phone of [owner, staff]) {
    await phone.context.setOffline(true);
    await phone.tab('Orders');
    await phone.row('Ramu, Ground').click();
    await phone.tap('Deliver');
    await phone.save();
  }
  for (const phone of [staff, owner]) {
    await phone.context.setOffline(false);
    await phone.syncNow();
  }
  await owner.shows('Flour held for customers: 0 kg', 'Flour out: 19.4 kg');
  await owner.tap(/1 thing to check/);
  await expect(owner.text(/Ramu’s hand-overs add up to 19.4\skg, but only 9.7\skg was ground/)).toBeVisible();
  await owner.tap(/Delete the last 9.7/);
  await owner.home();
  await owner.shows('Flour out: 9.7 kg');
});

test('the Owner sees a staff order at a rate that was never the mill’s', async ({ owner, staff }) => {
  await staff.context.route('**/sync', (route) =>
    route.continue({ postData: route.request().postData().replace('"2.500"', '"1.000"') }),
  );
  await staff.addCustomer('Ramu');
  await staff.intake('Ramu', 10);
  await staff.syncNow();
  await owner.syncNow();
  await owner.tap(/1 thing to check/);
  await owner.tap('Keep ₹1.00');
  await expect(owner.role('heading', 'Nothing to check')).toBeVisible();
});

test('a removed member is signed out, hears what was unsent, and it arrives after a new invite', async ({
  owner,
  staff,
}) => {
  await staff.context.setOffline(true);
  await staff.addCustomer('Ramu');
  await owner.syncNow();
  await owner.settings('Members and invites');
  await expect(owner.text(`Staff · ${STAFF}`)).toBeVisible();
  await owner.tap('Remove');
  await owner.tap('Remove');
  await expect(owner.text('Geeta')).toHaveCount(0);

  await staff.context.setOffline(false);
  await expect(staff.page.getByRole('alert')).toContainText('removed you from the mill. 1 entry was not sent.');
  await staff.joinAsStaff(owner);
  await owner.syncNow();
  await owner.tab('Customers');
  await expect(owner.row('Ramu')).toBeVisible();
});

test('a 401 signs out and keeps the outbox', async ({ staff, server }) => {
  await staff.context.setOffline(true);
  await staff.addCustomer('Ramu');
  await server.db.deleteFrom('sessions').execute();
  await staff.context.setOffline(false);
  await expect(staff.page.getByRole('alert')).toContainText('You were signed out');
  await staff.signIn(STAFF);
  await staff.choosePin();
  await staff.tab('Customers');
  await staff.shows('Ramu, ₹0.00', 'Sync: Synced');
});

test('an Owner whose server lost the mill carries the books into a new one', async ({ owner, server, newPhone }) => {
  await owner.addCustomer('Ramu');
  await owner.pay('Ramu', 60);
  await owner.syncNow();
  await server.replaceData();
  await owner.page.reload();
  await owner.signIn(OWNER);
  await owner.createMill();
  await owner.carryEarlierBooks();
  await owner.syncNow();

  const second = await newPhone();
  await second.signIn(OWNER);
  await second.choosePin();
  await second.shows('Cash collected: ₹60.00');
});

test('a kill during a save leaves the whole entry or none of it, on the phone and the server alike', async ({
  owner,
  server,
}) => {
  await owner.addCustomer('Ramu');
  await owner.pay('Ramu', 10);
  for (const delayMs of [0, 4, 10, 25]) {
    await owner.openCustomer('Ramu');
    await owner.tap('Record payment');
    await owner.fill({ Amount: 10 });
    await owner
      .button('Save')
      .evaluate((button, ms) => new Promise((resolve) => setTimeout(resolve, ms, button.click())), delayMs);
    await owner.killAndRelaunch();
    await owner.unlock();
    await owner.role('tab', 'Home').waitFor();
  }
  await owner.syncNow();
  const { length } = await server.db
    .selectFrom('mill_rows')
    .select('id')
    .where('table_name', '=', 'payments')
    .execute();
  await owner.openCustomer('Ramu');
  await owner.shows(`Balance: ₹${10 * length}.00`);
  await expect(owner.row('Payment · Cash')).toHaveCount(length);
});
