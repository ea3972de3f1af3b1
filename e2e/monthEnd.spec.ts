import { unfold } from './support/reports';
import { expect, test } from './support/test';

test('an Owner and their staff work through a month end, with the network coming and going', async ({
  newPhone,
  server,
}) => {
  server.setTime('2026-01-30T10:00:00+05:30');
  const owner = await (await newPhone()).signUpAsOwner();
  const staff = await (await newPhone()).joinAsStaff(owner);
  const meetAt = async (time) => {
    const passedMs = Date.parse(`${time}:00+05:30`) - server.now();
    server.advance(passedMs);
    for (const phone of [staff, owner]) await phone.moveClockBy(passedMs);
    for (const phone of [staff, owner, staff]) {
      await phone.context.setOffline(false);
      await phone.syncNow();
    }
    for (const phone of [staff, owner]) await phone.context.setOffline(true);
  };

  await staff.context.setOffline(true);
  for (const name of ['Ramu', 'Sita', 'Mohan']) await staff.addCustomer(name);
  await staff.intake('Ramu', 40, { 'Extra charge (optional)': 10 });
  await staff.grind(38.8);
  await staff.tap('Deliver');
  await staff.save({ 'Flour handed over': 20, 'Payment now (optional)': 60 });

  await meetAt('2026-01-31T11:00');
  await staff.intake('Sita', 20);
  await staff.pay('Sita', 200);
  await owner.intake('Mohan', 10);
  await owner.pay('Mohan', 25);
  await owner.spend(75, 'Repair');
  await owner.spend(500, 'Electricity', 'UPI');

  await meetAt('2026-02-01T00:10');
  await staff.home('Orders');
  await staff.row('Ramu').click();
  await staff.tap('Deliver');
  await staff.tap('All due: ₹50.00');
  await staff.choose('UPI');
  await staff.save();
  await owner.home('Orders');
  await owner.row('Mohan').click();
  await owner.tap('Cancel order');
  await owner.tap('Cancel order');
  await owner.tap('Refund in cash');

  await meetAt('2026-02-01T09:00');
  await staff.home();
  await staff.shows('Cash collected: −₹25.00', 'UPI: ₹50.00', 'Flour out: 18.8 kg');
  await owner.report('Month', '2026-01-31');
  await owner.shows('Net: −₹290.00');
  await unfold(owner);
  await owner.shows('Charges billed: ₹160.00', 'Cash in: ₹285.00', 'Customers owe: ₹50.00', 'Paid in advance: ₹175.00');
  expect(await owner.spoken('Who took payments')).toEqual([
    'Geeta: ₹260.00, ₹260.00 in cash',
    'Hari: ₹25.00, ₹25.00 in cash',
  ]);
});
