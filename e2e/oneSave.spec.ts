import { tapsFor } from './support/taps';
import { expect, test } from './support/test';

/** Types as a keyboard does, into the field that already has the focus. */
async function type(phone, label, text) {
  await expect(phone.field(label)).toBeFocused();
  await expect(phone.field(label)).toHaveAttribute('inputmode', 'decimal');
  await phone.page.keyboard.type(text);
}

async function weighIn(phone, customer, wheatKg) {
  await phone.startIntake(customer);
  await type(phone, 'Wheat', wheatKg);
}

const OTHER_AMOUNT = 'Amount paid, if different';

const leaveBag = (phone, customer, wheatKg) =>
  tapsFor(phone, async () => {
    await weighIn(phone, customer, wheatKg);
    await phone.tap('Save');
    await phone.shows(`Took in ${wheatKg} kg of wheat`);
  });

const openWaitingBag = (phone, customer) => phone.row(customer).first().click();

for (const who of ['Owner', 'staff']) {
  test(`each job at the counter takes the ${who} few taps`, async ({ owner, newPhone }) => {
    const phone = who === 'Owner' ? owner : await (await newPhone()).joinAsStaff(owner);
    await phone.addCustomer('Ramu', 'Kheda');
    const waits = (customer, button, line) =>
      tapsFor(phone, async () => {
        await weighIn(phone, customer, '40.5');
        await expect(phone.text('₹0.25 rounded off · By UPI ₹101.25')).toBeVisible();
        await phone.tap(button);
        await phone.shows(line);
      });
    const collects = (line, pay) =>
      tapsFor(phone, async () => {
        await openWaitingBag(phone, 'Ramu');
        await pay();
        await phone.shows(line);
      });
    const taps = {};

    taps.regular = await waits('Ramu', 'Done, paid ₹101', 'Paid ₹101 in cash, Ramu owes nothing · ₹0.25 rounded off');
    taps.stranger = await waits('Walk-in', 'UPI', 'Paid ₹101.25 by UPI, Walk-in owes nothing');
    taps.leave = await leaveBag(phone, 'Ramu', '20');
    taps.oneInPart = await collects('Paid ₹30 in cash, Ramu owes ₹20.00', async () => {
      await phone.field(OTHER_AMOUNT).click();
      await type(phone, OTHER_AMOUNT, '30');
      await phone.tap('Done, paid ₹30');
    });

    for (const wheatKg of ['10', '12', '14.5']) await leaveBag(phone, 'Ramu', wheatKg);
    taps.severalInFull = await collects('Paid ₹111 in cash, Ramu owes nothing · ₹0.25 rounded off', async () => {
      await expect(phone.role('radio', 'All due: ₹111.25')).toBeInViewport({ ratio: 1 });
      // A keyboard would hide the bags.
      await expect(phone.page.locator('input:focus')).toHaveCount(0);
      await phone.tap('All 3 bags');
      await phone.shows('Earlier dues: ₹20.00');
      await expect(phone.role('radio', 'This job: ₹91.25')).toBeChecked();
      await expect(phone.text('Afterwards owes ₹20.00')).toBeVisible();
      await phone.choose('All due: ₹111.25');
      await phone.tap('Done, paid ₹111');
    });

    await leaveBag(phone, 'Ramu', '40.5');
    taps.smallChange = await collects('Paid ₹100 in cash, Ramu owes nothing · ₹1.25 rounded off', async () => {
      await phone.field(OTHER_AMOUNT).click();
      await type(phone, OTHER_AMOUNT, '100');
      await expect(phone.text('Afterwards owes ₹1.25')).toBeVisible();
      await phone.tap('Round off ₹1.25');
      await phone.tap('Done, paid ₹100');
    });

    expect(taps).toEqual({ regular: 3, stranger: 3, leave: 3, oneInPart: 3, severalInFull: 4, smallChange: 4 });
    await phone.syncNow();
    await phone.shows('Cash collected: ₹342.00', 'Wheat in: 178 kg', 'Flour out: 172.7 kg', 'Sync: Synced');
  });
}

test('staff undo a job that has synced, and mistakes at the counter lose nothing', async ({ owner, staff }) => {
  await staff.addCustomer('Ramu');
  await staff.home();
  await weighIn(staff, 'Ramu', '40.5');
  await staff.fill({ [OTHER_AMOUNT]: 95 });
  await expect(staff.button(/^Round off/)).toHaveCount(0);
  await staff.tap('Save');
  await expect(staff.page.getByRole('alert')).toContainText('Tap Done or UPI to take this money.');
  await staff.fill({ [OTHER_AMOUNT]: '', 'Flour, if you weighed it': 42 });
  await staff.tap('Done, paid ₹101');
  await expect(staff.page.getByRole('alert')).toContainText('Flour cannot weigh more than the wheat.');
  await staff.fill({ 'Flour, if you weighed it': '' });
  await staff.button('Done, paid ₹101').evaluate(async (button) => {
    for (const pauseMs of [0, 0, 5, 10, 20])
      await new Promise((resolve) => setTimeout(() => resolve(button.click()), pauseMs));
  });
  await staff.shows('Cash collected: ₹101.00', 'Wheat in: 40.5 kg');
  await staff.row('Paid ₹101').click();
  await staff.shows('Flour handed over: about 39.3 kg');

  await staff.syncNow();
  await owner.syncNow();
  await owner.shows('Cash collected: ₹101.00');
  await staff.tap('Undo');
  await expect(staff.button('Undo')).toHaveCount(0);
  await staff.syncNow();
  await owner.syncNow();
  for (const phone of [staff, owner]) await phone.shows('Cash collected: ₹0.00', 'Wheat in: 0 kg', 'Flour out: 0 kg');
  await expect(owner.button(/to check/)).toHaveCount(0);
});

test('a stranger sees only their own job, and gives a name to pay later', async ({ staff }) => {
  await staff.addCustomer('Ramu');
  for (const wheatKg of ['10', '20']) await leaveBag(staff, 'Walk-in', wheatKg);
  await staff.shows('Took in 20 kg of wheat, Walk-in owes ₹50.00');

  await openWaitingBag(staff, 'Walk-in');
  await staff.shows('To pay for this job: ₹25.00');
  await expect(staff.page.getByRole('checkbox')).toHaveCount(1);
  await expect(staff.text(/₹(50|75)/)).toHaveCount(0);
  await expect(staff.page.getByRole('checkbox')).toContainText('about');
  await staff.fill({ [OTHER_AMOUNT]: 10, 'Flour from the 10 kg, if you weighed it': 9.5 });
  await expect(staff.page.getByRole('checkbox')).not.toContainText('about');
  await staff.tap('Done, paid ₹10');
  await staff.role('heading', 'Which customer?').waitFor();
  await staff.back();
  await expect(staff.page.getByRole('alert')).toContainText('A walk-in pays in full.');
  await staff.tap('Done, paid ₹10');
  await staff.row('Ramu').click();
  await staff.shows('Paid ₹10 in cash, Ramu owes ₹15.00', 'Flour out: 9.5 kg');

  await weighIn(staff, 'Walk-in', '4');
  await staff.tap('Done, pay later');
  await staff.fill({ 'Name, phone or village': 'Sita' });
  await staff.tap('Add customer');
  await staff.tap('Save');
  await staff.shows('Flour given, no payment, Sita owes ₹10.00');

  await openWaitingBag(staff, 'Walk-in');
  await staff.tap('Open the order of 20 kg');
  await staff.tap('Record payment');
  await staff.tap('All due: ₹50.00');
  await staff.save();
  await staff.row('Payment,').waitFor();
  await staff.tap('Cancel order');
  await expect(staff.text('Hand back the ₹50.00 that was paid for it.')).toBeVisible();
  await staff.tap('Cancel order');
  await expect(staff.role('heading', 'Cancelled')).toBeVisible();
  await staff.syncNow();
  await staff.shows('Cash collected: ₹10.00', 'Sync: Synced');
});

test('a round-off follows its payment and its charge, and a cancelled order is not offered for one', async ({
  owner,
}) => {
  await owner.addCustomer('Ramu');
  await owner.intake('Ramu', 8);
  await owner.tap('Cancel order');
  await owner.tap('Cancel order');
  await owner.intake('Ramu', 40.5);
  await owner.tap('Record payment');
  await expect(owner.role('radiogroup', 'For an order (optional)').getByRole('radio')).toHaveText([/None/, /40\.5/]);
  await owner.tap('All due: ₹101.25');
  await expect(owner.field('Amount')).toHaveValue(/^101(\.00)?$/);
  await owner.save();
  await owner.shows('Ramu, ₹0.00');

  await owner.row('Payment,').click();
  await owner.shows('Round-off: ₹0.25 rounded off');
  await owner.tap('Change');
  await owner.save({ 'Note (optional)': 'Paid by his son' });
  await owner.shows('Round-off: ₹0.25 rounded off', 'Note: Paid by his son');
  await owner.tap('Change');
  await owner.choose('UPI');
  await expect(owner.field('Amount')).toHaveValue('101.25');
  await owner.fill({ Amount: 102 });
  await owner.tap('Round off: keep ₹0.75');
  await owner.save();
  await expect(owner.text('Round-off: ₹0.25 rounded off → ₹0.75 rounded up')).toBeVisible();
  await owner.tap('Change');
  await owner.save({ Amount: 100 });
  await owner.back();
  await owner.shows('Ramu, ₹1.25, owes');

  await owner.home();
  await weighIn(owner, 'Walk-in', '40.5');
  await owner.tap('Done, paid ₹101');
  await owner.row('Paid ₹101').click();
  await owner.tap('Change');
  await owner.row('Walk-in').click();
  await owner.row('Ramu').click();
  await owner.shows('Ramu, ₹1.25, owes');
  await owner.back();
  await owner.tap('Leave without saving');
  await owner.tap('Change');
  await owner.save({ Wheat: 40 });
  await expect(owner.page.getByRole('alert')).toContainText('₹1.00 too much was paid');
  await owner.tap('Record refund');
  await expect(owner.button(/Refunded ₹1\.00/)).toBeVisible();
  await owner.shows('Flour handed over: about 38.8 kg');
});

test('a kill during a one-save job leaves all of it or none, on the phone and the server alike', async ({
  owner,
  server,
}) => {
  await owner.addCustomer('Ramu');
  await owner.home();
  await weighIn(owner, 'Ramu', '40.5');
  const startedAt = Date.now();
  await owner.tap('Done, paid ₹101');
  await owner.button('Undo').waitFor();
  const saveMs = Date.now() - startedAt;
  // Spread over the time that a save takes on this machine.
  for (const share of [0, 0.1, 0.25, 0.5]) {
    await weighIn(owner, 'Ramu', '40.5');
    await owner
      .button('Done, paid ₹101')
      .evaluate((button, ms) => new Promise((resolve) => setTimeout(resolve, ms, button.click())), share * saveMs);
    await owner.killAndRelaunch();
    await owner.unlock();
  }
  await owner.role('tab', 'Home').waitFor();
  await owner.syncNow();
  const stored = await server.db.selectFrom('mill_rows').select('table_name').execute();
  const count = (table) => stored.filter((row) => row.table_name === table).length;
  const jobs = count('orders');
  expect([count('deliveries'), count('payments')]).toEqual([jobs, jobs]);
  await owner.shows(`Cash collected: ₹${101 * jobs}.00`, `Flour out: ${(393 * jobs) / 10} kg`);
  await owner.openCustomer('Ramu');
  await owner.shows('Balance: ₹0.00');
});
