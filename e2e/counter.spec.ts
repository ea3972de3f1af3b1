import { backupOf } from './support/books';
import { expect, test } from './support/test';

test('a bad value gets its message beside the field, and what was typed stays', async ({ owner }) => {
  await owner.addCustomer('Ramu');
  await owner.openCustomer('Ramu');
  await owner.tap('New intake');
  const cases = [
    [{ Wheat: '' }, 'Enter the weight in kg.'],
    [{ Wheat: '1,250' }, 'This could be 1250 or 1.25. Type one of those.'],
    [{ Wheat: '5000.001' }, 'This can be at most 5,000 kg.'],
    [{ Wheat: '4.0.5' }, 'This is not a number. Use digits and one dot, such as 12.5.'],
    [
      { Wheat: '5000', 'Rate per kg': '9000' },
      'The charge would be above ₹99,99,999.99. Check the weight and the rate.',
    ],
    [{ 'Rate per kg': '2,50', 'Extra charge (optional)': '10.005' }, 'Use at most 2 digits after the dot.'],
    [{ 'Extra charge (optional)': 'Rs. 10/-', 'Note (optional)': 'n'.repeat(1001) }, 'Use at most 1000 characters.'],
  ];
  for (const [typed, message] of cases) {
    await owner.fill(typed);
    await owner.tap('Save');
    await expect(owner.page.getByRole('alert')).toHaveText(message);
    for (const [label, value] of Object.entries(typed)) await expect(owner.field(label)).toHaveValue(value);
  }
  await owner.back();
  await owner.tap('Stay here');
  await owner.save({ Wheat: '४० kg', 'Note (optional)': 'n'.repeat(1000) });
  await owner.shows('Charge: ₹110.00');
  await owner.home();
  await owner.shows('Open orders: 1');
});

test('Save tapped twice makes one entry', async ({ owner }) => {
  await owner.addCustomer('Ramu');
  await owner.openCustomer('Ramu');
  await owner.tap('Record payment');
  await owner.fill({ Amount: 60 });
  await owner.button('Save').evaluate(async (button) => {
    for (const pauseMs of [0, 0, 5, 10, 20])
      await new Promise((resolve) => setTimeout(() => resolve(button.click()), pauseMs));
  });
  await owner.shows('Balance: ₹60.00, Advance: paid ahead');
});

test('a customer is added from inside an intake, and their name stays text', async ({ owner }) => {
  const name = `रमेश "<img src=x onerror=alert(1)>" O'Neil $t(appName) {{balance}}`;
  await owner.tap('New intake');
  await owner.fill({ 'Name, phone or village': name });
  await owner.tap('Add customer');
  await expect(owner.field('Name')).toHaveValue(name);
  await owner.tap('Save');
  await owner.save({ Wheat: 10 });
  await owner.row('Took in').click();
  await owner.row(name).click();
  await owner.tap('Edit');
  await expect(owner.button('Archive')).toBeDisabled();
  await owner.back();
  await owner.tap('More');
  await owner.tap('Delete');
  await expect(owner.role('heading', `Delete ${name}?`)).toBeVisible();
});

test('flour goes out in parts, no payment is recorded unchosen, and an order can be completed short', async ({
  owner,
}) => {
  await owner.addCustomer('Ramu');
  await owner.intake('Ramu', 40);
  await owner.grind(38.4);
  await owner.tap('Deliver');
  await expect(owner.field('Flour handed over')).toHaveValue('38.4');
  await owner.save({ 'Flour handed over': 10.3 });
  await owner.shows('Flour still at the mill: 28.1 kg', 'Ramu, ₹100.00, owes');
  await expect(owner.button('Cancel order')).toHaveCount(0);

  await owner.row('Flour out').click();
  await owner.tap('Change');
  await owner.save({ 'Flour handed over': 38 });
  await owner.home();
  await owner.shows('Flour held for customers: 0.4 kg', 'Cash collected: ₹0.00');
  await owner.tab('Orders');
  await owner.row('Ramu, Ground').click();
  await owner.tap('Deliver');
  await owner.fill({ 'Flour handed over': 0 });
  await owner.choose('Order is complete');
  await owner.save();
  await expect(owner.role('heading', 'Delivered')).toBeVisible();
  await owner.home();
  await owner.shows('Flour held for customers: 0 kg', 'Flour out: 38 kg');
});

test('orders are corrected, cancelled, filtered and searched', async ({ owner }) => {
  await owner.addCustomer('Ramu');
  await owner.addCustomer('Sita');
  await owner.intake('Ramu', 10, { 'Note (optional)': 'Blue bag' });
  await owner.tap('Change');
  await owner.pickDate('Date', '2026-03-02');
  await owner.save({ Wheat: 12, 'Rate per kg': 3 });
  await owner.shows('Charge: ₹36.00');
  await owner.intake('Sita', 20);
  await owner.tap('Cancel order');
  await owner.tap('Cancel order');
  await owner.shows('Sita, ₹0.00', 'Charge: ₹50.00, Not charged');

  await owner.home('Orders');
  const expectListed = (...names) =>
    expect(owner.role('button', /kg, ₹/)).toHaveText(names.map((name) => new RegExp(name)));
  await expectListed('Sita', 'Ramu');
  await owner.tap('Filter');
  await owner.choose('Cancelled');
  await expectListed('Sita');
  await owner.choose('All');
  await owner.pickDate('To date', '2026-03-02');
  await expectListed('Ramu');
  await owner.tap('Any date');
  await owner.pickDate('From date', '2026-03-03');
  await expectListed('Sita');
  await owner.tap('Any date');
  await owner.fill({ 'Customer or note': 'BLUE' });
  await expectListed('Ramu');

  await owner.tab('Customers');
  for (const filter of ['Owes money', 'Has open orders']) {
    await owner.choose('All');
    await expect(owner.row('Sita')).toBeVisible();
    await owner.choose(filter);
    await expect(owner.role('button', /^(Ramu|Sita)/)).toHaveText([/Ramu/]);
  }
});

test('a settled customer is archived, found and brought back', async ({ owner }) => {
  await owner.addCustomer('Ramu');
  await owner.openCustomer('Ramu');
  await owner.tap('Edit');
  await owner.tap('Archive');
  await expect(owner.role('heading', 'No customer found')).toBeVisible();
  await owner.tap('Archived and deleted');
  await owner.row('Ramu, Archived').click();
  await owner.tap('Bring back');
  await owner.home('Customers');
  await owner.shows('Ramu, ₹0.00');
});

test('a new rate and yield apply to new intakes', async ({ owner }) => {
  await owner.addCustomer('Ramu');
  await owner.settings('Mill and rate');
  await owner.save({ 'Mill name': 'Hari Atta Chakki', 'Rate per kg': '2.75', 'Expected flour yield': '90' });
  await owner.intake('Ramu', 10.7);
  await owner.shows('Charge: ₹29.43');
  await owner.tap('Mark ground');
  await owner.tap('As expected: 9.65 kg');
  await owner.save();
  await owner.shows('Flour produced: about 9.65 kg');
  await owner.tap('Change flour');
  await owner.save({ 'Flour produced': '9.650' });
  await owner.shows('Flour produced: 9.65 kg');
  await owner.home();
  await expect(owner.role('heading', 'Hari Atta Chakki')).toBeVisible();
});

test('a ledger opens on its newest entries and pages back through thousands', async ({ owner }) => {
  const file = await backupOf(test.info().outputPath('long.json'), async ({ owner: clerk, setTime }) => {
    const ramu = await clerk.customer('Ramu');
    for (let count = 0; count < 2000; count++) {
      setTime(Date.parse('2025-01-01') + count * 3_600_000);
      await clerk.intake(ramu, 1, { rateMilliPerKg: 1000 });
    }
  });
  await owner.restore(file);
  await owner.openCustomer('Ramu');
  await expect(owner.role('button', /Balance ₹2,000\.00$/)).toBeVisible();
  await owner.page.mouse.move(180, 600);
  await expect(async () => {
    await owner.page.mouse.wheel(0, 20_000);
    expect(await owner.role('button', /Balance ₹1\.00$/).count()).toBe(1);
  }).toPass({ intervals: [50], timeout: 90_000 });
});
