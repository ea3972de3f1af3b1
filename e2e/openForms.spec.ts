import { expect, test } from './support/test';

test('a staff member’s open intake form follows a new rate that a sync brings', async ({ owner, staff }) => {
  await staff.addCustomer('Ramu');
  await staff.openCustomer('Ramu');
  await staff.tap('New intake');
  await staff.fill({ Wheat: 10 });
  await staff.shows('Charge: ₹25.00');

  await owner.settings('Mill and rate');
  await owner.save({ 'Rate per kg': 3 });

  // Reconnecting starts a sync, which otherwise waits for up to 30 seconds.
  await expect(async () => {
    await staff.context.setOffline(true);
    await staff.context.setOffline(false);
    await expect(staff.field('Rate per kg')).toHaveValue(/^3/, { timeout: 2000 });
  }).toPass();
  await staff.shows('Charge: ₹30.00');
  await expect(staff.field('Wheat')).toHaveValue('10');
});
