import { playMonthEnd } from '../packages/core/test/testMill';
import { backupOf } from './support/books';
import { unfold } from './support/reports';
import { expect, test } from './support/test';

test.beforeEach(async ({ owner, server }) => {
  server.setTime('2026-02-01T09:00:00+05:30');
  await owner.restore(await backupOf(test.info().outputPath('month-end.json'), playMonthEnd));
  await owner.syncNow();
});

const block = (phone, title) => expect.poll(() => phone.spoken(title));

test('each block of January at the month end, and of 1 February', async ({ owner }) => {
  await owner.report('Month', '2026-01-31');
  await block(owner, 'Totals').toEqual([
    'Net: −₹290.00, Payments less expenses',
    'Charges billed: ₹160.00, Paid or not',
    'Payments: ₹285.00',
    'Expenses: ₹575.00',
    'Wheat in: 60 kg',
    'Flour out: 20 kg',
  ]);
  await expect(owner.role('heading', /^Against/)).toHaveCount(0);
  await block(owner, 'Dues').toEqual(['Customers owe: ₹50.00, Before advances']);
  await unfold(owner);
  await block(owner, 'Day by day').toEqual([
    'Chart of each day’s payments and expenses. Most paid: ₹225.00 on 31 Jan. Most spent: ₹575.00 on 31 Jan (bar cut)',
    'Fri 30 Jan: ₹60.00, Paid ₹60.00',
    'Sat 31 Jan: −₹350.00, Paid ₹225.00 · Spent ₹575.00',
    '= Net for the month: −₹290.00, Paid ₹285.00 · Spent ₹575.00',
  ]);
  await block(owner, 'Who took payments').toEqual(['Hari: ₹285.00, ₹285.00 in cash']);
  await block(owner, 'Not through the drawer').toEqual(['Spent by UPI: ₹500.00']);
  await block(owner, 'Expenses').toEqual(['Electricity: ₹500.00, 87%', 'Repair: ₹75.00, 13%']);
  await block(owner, 'Dues').toEqual([
    'Customers owe: ₹50.00, Before advances',
    'Dues at the start: ₹0.00',
    '+ Charges billed: ₹160.00',
    '− Payments taken: ₹285.00',
    '= Dues at the end: −₹125.00, After advances: what is owed, less what is paid ahead',
    'Paid in advance: ₹175.00',
  ]);
  await block(owner, 'For each kg ground').toEqual([
    'Charges: ₹2.75',
    'Electricity: ₹12.50',
    'All expenses: ₹14.38',
    'Jobs: 2',
    'Cancelled jobs: 1',
    'Flour produced: 38.8 kg, From 40 kg of wheat',
    'Yield: 97%, 97% expected',
  ]);
  await owner.tap('Share');
  await expect
    .poll(owner.clipboard)
    .toBe(
      [
        'Kheda Flour Mill\nJanuary 2026',
        'Net: −₹290.00\nPayments: ₹285.00\nExpenses: ₹575.00\nCharges billed: ₹160.00\nWheat in: 60 kg\nFlour out: 20 kg',
        'Cash in: ₹285.00\nCash out: ₹75.00',
        'Spent by UPI: ₹500.00',
        'Customers owe: ₹50.00 (Before advances)\nPaid in advance: ₹175.00',
        'Expense · Electricity: ₹500.00\nExpense · Repair: ₹75.00',
        'Jobs: 2\nCancelled jobs: 1\nFlour produced: 38.8 kg\nYield: 97%',
        'Charges for each kg ground: ₹2.75\nElectricity for each kg ground: ₹12.50\nAll expenses for each kg ground: ₹14.38',
      ].join('\n\n'),
    );
  await owner.tap('Today');
  await owner.shows('Payments: ₹25.00, After ₹25.00 refunded');
  await owner.tap('Share');
  await expect.poll(owner.clipboard).toContain('Kheda Flour Mill\nFebruary 2026, up to 1 Feb\n');

  await owner.choose('Day');
  await owner.role('heading', 'Today, 1 Feb').waitFor();
  await unfold(owner);
  // Nothing had been entered by this hour yesterday.
  await expect(owner.role('heading', /^Against/)).toHaveCount(0);
  await block(owner, 'Who took payments, before refunds').toEqual(['Hari: ₹50.00, ₹0.00 in cash']);
  await block(owner, 'Dues').toEqual([
    'Customers owe: ₹0.00, Before advances',
    'Dues at the start: −₹125.00, Advances are more than debts',
    '− Payments taken: ₹50.00',
    '+ Refunds: ₹25.00',
    '= Dues at the end: −₹150.00, After advances: what is owed, less what is paid ahead',
    'Paid in advance: ₹150.00',
  ]);
  await expect(owner.role('heading', /^(Grain|Day by day)$/)).toHaveCount(0);
  await owner.tap('The day’s entries');
  await owner.shows(
    'Ramu, 12:10 am · Flour out · by Hari, 18.8 kg',
    'Ramu, 12:10 am · by Hari, Paid ₹50.00, UPI',
    'Mohan, 12:10 am · by Hari, Refunded ₹25.00, Cash',
  );
});

test('stepping and toggling keep the place, and never reach the future', async ({ owner, server }) => {
  server.setTime('2026-03-31T09:00:00+05:30');
  await owner.syncNow();
  const expectTitle = (title) => expect(owner.role('heading', title)).toBeVisible();
  await owner.report('Month');
  await expect(owner.button('Next month')).toBeDisabled();
  await expect(owner.text('Nothing was entered for this month.')).toBeVisible();
  await owner.shows('Net: ₹0.00', 'Wheat in: 0 kg');
  await owner.tap('Previous month');
  await expectTitle('February 2026');
  await expectTitle('Against January 2026');
  await owner.tap('Previous month');
  await owner.choose('Day');
  await expectTitle('Sat, 31 Jan 2026');
  await owner.choose('Month');

  await owner.pickDate('Pick a date', '2026-01-05');
  await expectTitle('January 2026');
  await unfold(owner);
  await owner.row('Fri 30 Jan').click();
  await expectTitle('Fri, 30 Jan 2026');
  await owner.choose('Month');
  await owner.choose('Day');
  await expectTitle('Fri, 30 Jan 2026');
  await owner.tap('Today');
  await expectTitle('Today, 31 Mar');

  // All in one turn of the page's script, so that every answer is still on its way.
  await owner.button('Previous day').evaluate(async (button) => {
    for (let step = 0; step < 59; step++) await button.click();
  });
  await expectTitle('Sat, 31 Jan 2026');
  await owner.shows('Net: −₹350.00');

  server.setTime('2026-04-06T09:00:00+05:30');
  await owner.syncNow();
  await owner.report('Month', '2026-03-20');
  await owner.tap('Next month');
  await expectTitle('April 2026');
  await owner.tap('Previous month');
  await owner.choose('Day');
  await expectTitle('Fri, 20 Mar 2026');
});

test('a total opens its entries, where a correction or a deletion restates its own day', async ({ owner }) => {
  await owner.report('Month', '2026-01-31');
  await owner.row('Payments: ₹285.00').click();
  await owner.shows('January 2026: ₹285.00');
  await expect(owner.role('button', /, Paid ₹/)).toHaveCount(3);
  await owner.row('Sita').click();
  await owner.tap('Change');
  await owner.save({ Amount: 150 });
  await owner.back();
  await owner.shows('January 2026: ₹235.00');
  await owner.row('Ramu').click();
  await owner.tap('Delete');
  await owner.tap('Delete');
  await owner.shows('January 2026: ₹175.00');
  await owner.back();
  await owner.shows('Net: −₹400.00', 'Customers owe: ₹110.00');

  await unfold(owner);
  await owner.row('Paid in advance').click();
  await owner.shows('At the end of January 2026: ₹125.00', 'Sita, Pali, ₹100.00, advance', 'Mohan, ₹25.00, advance');
  await owner.back();
  await owner.row('Customers owe').click();
  await owner.row('Ramu, Kheda').click();
  await owner.shows('Balance: ₹60.00');
});

test('an expense is dated to the day shown, and the six totals keep their shape in crores', async ({ owner }) => {
  await owner.report('Day', '2026-01-30');
  await owner.spend(40, 'Wages');
  await owner.shows('Net: ₹20.00', 'Wages: ₹40.00');

  await owner.page.setViewportSize({ width: 320, height: 740 });
  for (let count = 0; count < 2; count++) await owner.spend('99,99,999.99', 'Repair');
  await owner.shows('Net: −₹1,99,99,979.98');
  const totals = await owner.role('region', 'Totals').getByRole('button', { name: /: / }).all();
  const boxes = await Promise.all(totals.map((total) => total.boundingBox()));
  const placesOn = (axis) => boxes.map((box) => [...new Set(boxes.map((each) => each[axis]))].indexOf(box[axis]));
  expect([placesOn('x'), placesOn('y')]).toEqual([
    [0, 1, 0, 1, 0, 1],
    [0, 0, 1, 1, 2, 2],
  ]);
  await owner.tap('Today');
  await owner.shows('Expenses: ₹0.00');
});

test('figures follow midnight and a change of time zone, and say when they may lag', async ({ owner }) => {
  await owner.context.setOffline(true);
  await owner.pay('Sita', 5);
  await owner.report('Day');
  await expect(owner.page.getByRole('alert')).toHaveText(/Offline · 1 entry pending · Last synced 9:0\d\sam/);
  await owner.shows('Payments: ₹30.00');

  await owner.page.clock.setFixedTime(Date.now() + 16 * 3_600_000);
  await expect(owner.role('heading', 'Today, 2 Feb')).toBeVisible();
  await owner.shows('Payments: ₹0.00');
  await owner.home();
  await expect(owner.text('Today, 2 Feb')).toBeVisible();
  await owner.shows('Cash collected: ₹0.00');

  await owner.report('Month', '2026-01-31');
  await owner.shows('Payments: ₹285.00');
  await owner.moveTo('UTC');
  await owner.shows('Payments: ₹310.00');
});

test('an open ledger shows its times in a new time zone', async ({ owner }) => {
  await owner.openCustomer('Mohan');
  await owner.shows('Refund · Cash, 1 Feb 2026, 12:10 am');
  await owner.moveTo('UTC');
  await owner.shows('Refund · Cash, 31 Jan 2026, 6:40 pm');
});

test('the ledger shows hand-overs, a cancelled job struck through, and advances', async ({ owner }) => {
  await owner.openCustomer('Mohan');
  await owner.shows(
    'Refund · Cash, 1 Feb 2026, 12:10 am, Refunded ₹25.00, Balance ₹0.00',
    'Payment · Cash, 31 Jan 2026, 12:00 pm, Paid ₹25.00, Balance ₹25.00 advance',
  );
  await expect(owner.text('Cancelled job')).toHaveCSS('text-decoration-line', 'line-through');

  await owner.openCustomer('Ramu');
  await owner.shows('Flour out · 18.8 kg, 1 Feb 2026, 12:10 am, Balance ₹50.00');
});

test('the Owner brings a balance from the paper book, writes off, refunds and back-dates', async ({ owner }) => {
  const adjust = async (kind, enter) => {
    await owner.tap('More');
    await owner.tap(kind);
    await enter();
    await owner.save();
  };
  await owner.openCustomer('Ramu');
  await adjust('Balance from paper book', () => owner.fill({ Amount: '1,250' }));
  await owner.shows('Balance: ₹1,250.00', 'From the paper book, Before the app');
  await adjust('Write off dues', () => owner.tap('All due: ₹1,250.00'));
  await owner.shows('Balance: ₹0.00, Nothing owed');
  await owner.openCustomer('Mohan');
  await adjust('Balance from paper book', async () => {
    await owner.fill({ Amount: 50 });
    await owner.choose('They paid ahead');
  });
  await owner.shows('Balance: ₹50.00, Advance: paid ahead');
  await adjust('Record refund', () => owner.tap('All of the advance: ₹50.00'));
  await owner.tap('New intake');
  await owner.pickDate('Date', '2026-01-15');
  await owner.save({ Wheat: 4 });
  await owner.report('Month', '2026-01-15');
  await owner.shows('Charges billed: ₹170.00');
  await unfold(owner);
  await owner.shows('Dues at the start: ₹1,200.00');
  await owner.tap('Today');
  await owner.shows('− Written off: ₹1,250.00', '+ Refunds: ₹75.00');
});
