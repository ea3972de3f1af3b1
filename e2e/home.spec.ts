import { backupOf } from './support/books';
import { expect, test } from './support/test';

/** Six bags are waiting, two of them for namesakes, and today's money came three ways. */
async function playMorning({ owner, setTime }) {
  const [ramu, otherRamu] = [
    await owner.customer('Ramu', { village: 'Kheda' }),
    await owner.customer('Ramu', { village: 'Pali', phone: '9876512345' }),
  ];
  setTime('2026-03-16 09:00');
  await owner.grind(await owner.intake(ramu, 20, { note: 'Blue bag' }), 19.4);
  setTime('2026-03-18 07:00');
  await owner.intake(otherRamu, 10, { note: 'Blue tin' });
  await owner.pay(otherRamu, 10, { method: 'upi' });
  for (const [minute, name] of ['Sita', 'Mohan', 'Geeta', 'Zoya'].entries()) {
    setTime(`2026-03-18 08:0${minute}`);
    const customerId = await owner.customer(name);
    const orderId = await owner.intake(customerId, 40);
    if (minute < 2) await owner.pay(customerId, 100, { orderId, method: minute ? 'other' : 'cash' });
  }
}

const orderRows = (phone) => phone.role('button', /kg, ₹/);
const expectListed = (phone, ...names) => expect(orderRows(phone)).toHaveText(names.map((name) => new RegExp(name)));

async function expectInFirstScreenful(...targets) {
  // A card hides the hairline of its first row.
  for (const target of targets) await expect(target).toBeInViewport({ ratio: 0.98 });
}

/** The bottom edge of the scrolling part that holds an element. Nothing above it may be covered. */
const endOfScroller = (target) =>
  target.evaluate((element) => {
    let scroller = element;
    while (getComputedStyle(scroller).overflowY !== 'auto') scroller = scroller.parentElement;
    return scroller.getBoundingClientRect().bottom;
  });

test('Home leads from an empty mill to its waiting bags, and Orders opens with clean filters', async ({
  owner,
  server,
  newPhone,
}) => {
  // A fake clock reads 1970 for a moment as it is installed, which a running app would take for a flat battery.
  await owner.page.goto('about:blank');
  await owner.page.clock.install();
  await owner.page.goto(server.url);
  await owner.unlock();

  await test.step('an empty Home points to the customer form', async () => {
    await expectInFirstScreenful(owner.button('Add customers'));
    await owner.tap('Add customers');
    await expect(owner.role('heading', 'New customer')).toBeVisible();
    await owner.back();
  });

  await owner.restore(await backupOf(test.info().outputPath('morning.json'), playMorning));
  await owner.home();

  await test.step('cash stands alone, and the oldest bags say whose they are and what is paid', async () => {
    await owner.shows(
      'Cash collected: ₹100.00',
      'UPI: ₹10.00',
      'Other: ₹100.00',
      'Charges billed: ₹425.00',
      'Open orders: 6',
      'Ramu, Ground · 16 Mar 2026, Kheda · Blue bag, 20 kg, ₹50.00, Not paid',
      'Ramu, Received · 7:00 am, Pali · Phone ends 2345 · Blue tin, 10 kg, ₹25.00, ₹15.00 to pay',
      'Sita, Received · 8:00 am, 40 kg, ₹100.00, Paid',
    );
    await expectListed(owner, 'Kheda', 'Pali', 'Sita', 'Mohan');
  });

  await test.step('an expense is added from Home, and its toast covers nothing and stays off the next form', async () => {
    await owner.tap('Add expense');
    await owner.role('radiogroup', 'Spent on').getByRole('radio', { name: 'Repair' }).click();
    await owner.fill({ Amount: 75 });
    // A clock that stands still keeps the toast up.
    await owner.page.clock.pauseAt((await owner.page.evaluate(() => Date.now())) + 10_000);
    await owner.tap('Save');
    const toast = owner.page.getByRole('status').filter({ hasText: 'Saved', visible: true });
    await owner.role('tab', 'Home').waitFor();
    const { y, height } = await toast.boundingBox();
    expect(y).toBeGreaterThanOrEqual(await endOfScroller(orderRows(owner).first()));
    expect(y + height).toBeLessThanOrEqual((await owner.role('tab', 'Home').boundingBox()).y);
    await owner.tap('Add expense');
    await expect(async () => {
      await owner.page.clock.runFor(10);
      expect(await owner.button('Save').isVisible()).toBe(true);
    }).toPass();
    expect(await toast.count()).toBe(0);
    await owner.page.clock.resume();
    await owner.back();
  });

  await test.step('Orders’ filters take one line, and its button covers no row', async () => {
    await owner.tab('Orders');
    await expectListed(owner, 'Zoya', 'Geeta', 'Mohan', 'Sita', 'Pali', 'Kheda');
    expect((await orderRows(owner).first().boundingBox()).y).toBeLessThan(740 / 4);
    const button = await owner.button('New intake').boundingBox();
    expect(button.y).toBeGreaterThanOrEqual(await endOfScroller(orderRows(owner).first()));
  });

  await test.step('a stock line clears the search and the dates, each time', async () => {
    for (let visit = 0; visit < 2; visit++) {
      await owner.fill({ 'Customer or note': 'ramu tin' });
      await owner.tap('Filter');
      await owner.pickDate('From date', '2026-03-17');
      await owner.tap('Hide');
      await expect(owner.button('From 17 Mar 2026')).toBeVisible();
      await owner.tab('Home');
      await owner.row('Flour held for customers').click();
      await expectListed(owner, 'Kheda');
      await expect(owner.field('Customer or note')).toHaveValue('');
    }
    await owner.tap('Ground');
    await owner.fill({ 'Customer or note': 'ramu tin' });
    await expectListed(owner, 'Pali');
  });

  await test.step('the mill takes a round-off limit and a pasted UPI ID', async () => {
    await owner.settings('Mill and rate');
    const upiId = 'The mill’s UPI ID (optional)';
    await owner.fill({ 'Most that staff may round off': '2', [upiId]: 'hari@gmail.com' });
    await owner.tap('Save');
    await expect(owner.text('This is not a UPI ID')).toBeVisible();
    await owner.save({ [upiId]: 'UPI ID: Hari@okaxis ' });
    await owner.row('Mill and rate').click();
    await expect(owner.field(upiId)).toHaveValue('hari@okaxis');
    await expect(owner.field('Most that staff may round off')).toHaveValue('2');
  });

  await test.step('staff reach any waiting bag, and have none of the Owner’s buttons', async () => {
    await owner.syncNow();
    const staff = await (await newPhone()).joinAsStaff(owner);
    await expectInFirstScreenful(staff.button('New intake'), orderRows(staff).nth(3));
    await expect(staff.role('button', /Add expense|To collect|Close the day/)).toHaveCount(0);
    await staff.tap('View all 6');
    await expectListed(staff, 'Kheda', 'Pali', 'Sita', 'Mohan', 'Geeta', 'Zoya');
    await staff.fill({ 'Customer or note': 'zoy' });
    await expectListed(staff, 'Zoya');
    await staff.row('Zoya').click();
    await expect(staff.role('heading', /Give flour/)).toBeVisible();
  });

  await test.step('the actions and the oldest bags stay in view under a banner', async () => {
    server.setTime('2026-03-28T10:00:00+05:30');
    await owner.syncNow();
    const actions = ['New intake', 'Record payment', 'Add expense', 'To collect', 'Close the day', 'View all 6'];
    await expectInFirstScreenful(...actions.map(owner.button), owner.button(/backup/), orderRows(owner).nth(1));
  });

  await test.step('Home comes back at its top, where the last job leaves room for a bag', async () => {
    await owner.tap('Add customer');
    await owner.back();
    await expectInFirstScreenful(owner.button('New intake'));
    await owner.startIntake('Sita');
    await owner.save({ Wheat: 10 });
    await expectInFirstScreenful(owner.button('Undo'), owner.button(/backup/), orderRows(owner).first());
  });
});
