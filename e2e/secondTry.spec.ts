import { expect, test } from './support/test';

test('a slip at the counter is seen, and putting it right never counts money twice', async ({ owner }) => {
  await owner.addCustomer('Ramu');
  await owner.home();

  await test.step('a job on another day says so', async () => {
    await owner.startIntake('Ramu');
    await owner.fill({ Wheat: 20 });
    await owner.pickDate('Date', '2026-03-17');
    await owner.tap('Done, pay later');
    await owner.shows('Flour given, no payment, Ramu owes ₹50.00 · Entered for 17 Mar');
  });

  await test.step('after a payment, no Undo is left that would take back the job before it', async () => {
    await owner.tap('Record payment');
    await owner.role('heading', 'Which customer?').waitFor();
    await owner.row('Ramu').click();
    await owner.save({ Amount: 50 });
    await owner.shows('Cash collected: ₹50.00');
    await expect(owner.button('Undo')).toHaveCount(0);
  });

  for (const [answer, cash] of [
    ['Delete order and payment', '₹50.00'],
    ['Delete only the order', '₹151.00'],
  ]) {
    await test.step(answer, async () => {
      await owner.startIntake('Ramu');
      await owner.fill({ Wheat: 40.5 });
      await owner.tap('Done, paid ₹101');
      await owner.row('Paid ₹101').click();
      await owner.tap('Delete');
      await expect(owner.text('₹101.00 was paid for this order.')).toBeVisible();
      await owner.tap(answer);
      await owner.shows('Wheat in: 0 kg', `Cash collected: ${cash}`);
    });
  }
});
