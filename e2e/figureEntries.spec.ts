import * as core from '../packages/core/src';
import { playMonthEnd } from '../packages/core/test/testMill';
import { backupOf } from './support/books';
import { unfold } from './support/reports';
import { expect, test } from './support/test';

/** The month end, and then a February with every other kind of figure. */
async function playFebruary(mill) {
  const { owner, setTime } = mill;
  await playMonthEnd(mill);
  setTime('2026-02-01 07:00');
  const gopal = await owner.customer('Gopal');
  await owner.adjust(gopal, 'opening', 30, { day: '2026-02-01' });
  await owner.grind(await owner.intake(gopal, 10.1), 9.6);
  await owner.pay(gopal, 25, { roundOffPaise: 25 });
  await owner.pay(gopal, 5, { method: 'other' });
  await owner.adjust(gopal, 'writeOff', 7);
  await owner.spend(12, { category: 'electricity', note: 'Meter rent' });
  await owner.spend(8, { category: 'wages', method: 'upi' });
  await core.cancelOrder(owner.books, await owner.intake(gopal, 3));
}

const NUMBER = /−?₹?[\d,]+(\.\d+)?/;
const numberIn = (text) => Number(text.match(NUMBER)[0].replace('−', '-').replace(/[₹,]/g, ''));

test('every figure opens entries that add up to it, and they can be searched', async ({ newPhone, server }) => {
  server.setTime('2026-03-02T09:00:00+05:30');
  const owner = await (await newPhone({ viewport: { width: 360, height: 2000 } })).signUpAsOwner();
  await owner.restore(await backupOf(test.info().outputPath('february.json'), playFebruary));
  await owner.report('Month', '2026-02-01');
  await owner.role('heading', 'February 2026').waitFor();
  await unfold(owner);

  /** Opens a figure, and returns the total over its list and its rows. */
  async function behind(region, figure) {
    await owner.role('region', region).getByRole('button', { name: figure, exact: true }).click();
    const heading = owner.role('group', /2026: /);
    await heading.waitFor();
    await owner
      .role('button', /, /)
      .or(owner.text(/^No(body| entries)/))
      .first()
      .waitFor();
    const total = numberIn((await heading.getAttribute('aria-label')).split(': ')[1]);
    const rows = (await owner.spoken()).filter((label) => label !== 'Back' && !label.includes('2026: '));
    await owner.back();
    return { total, rows };
  }
  function amountIn(row, figure) {
    if (/jobs/i.test(figure)) return 1;
    if (/^[^,]*kg/.test(figure)) return Number(row.match(/([\d.]+) kg/)[1]);
    const isAgainst = /advance$/.test(row) ? figure.includes('Dues') : /Net|Payments(:| then)/.test(figure);
    return (
      numberIn(row.replace(/ · Rounded off [^,]+/, '').match(/₹.*/)[0]) *
      (isAgainst && /Spent|Refunded|advance$/.test(row) ? -1 : 1)
    );
  }
  let opened = 0;
  for (const [region, skipped] of [
    ['Totals', 0],
    ['Against January 2026', 3],
    ['Dues', 0],
    ['Expenses', 0],
    ['For each kg ground', 3],
    ['Who took payments, before refunds', 0],
    ['Not through the drawer', 0],
  ]) {
    for (const figure of (await owner.spoken(region)).slice(skipped).filter((label) => !label.startsWith('Yield'))) {
      const { total, rows } = await behind(region, figure);
      const shown = numberIn(figure.split(': ')[1]);
      expect(total, figure).toBe(shown);
      expect(
        rows.reduce((sum, row) => sum + amountIn(row, figure), 0),
        figure,
      ).toBeCloseTo(shown, 3);
      opened++;
    }
  }
  expect(opened).toBeGreaterThan(28);

  const grain = (figure) => behind('For each kg ground', figure);
  expect(await grain('Charges: ₹2.50')).toEqual({
    total: 25.25,
    rows: ['Gopal, 1 Feb, 7:00 am · Ground, Charged ₹25.25, From 10.1 kg of wheat'],
  });
  expect((await grain('Electricity: ₹1.19')).rows).toEqual([
    'Electricity, 1 Feb, 7:00 am · by Hari, Meter rent, Spent ₹12.00, Cash',
  ]);
  expect((await grain('All expenses: ₹1.98')).total).toBe(20);
  expect((await grain('Yield: 95.05%, 97% expected')).total).toBe(9.6);
  expect((await behind('Against January 2026', 'Wheat in: 49.9 kg, ▼ less')).rows).toEqual([
    'Ramu, 30 Jan, 10:00 am · by Hari, 40 kg, Charged ₹110.00',
    'Sita, 31 Jan, 11:00 am · by Hari, 20 kg, Charged ₹50.00',
  ]);

  await owner.row('Net:').first().click();
  const rows = owner.role('button', / · by Hari/);
  for (const [typed, count] of Object.entries({ 'gopal ': 2, 'gopal cash': 1, meter: 1, '₹25': 2, nobody: 0 })) {
    await owner.fill({ 'Name, note or amount': typed });
    await expect(rows, typed).toHaveCount(count);
  }
  await expect(owner.text('No entry found')).toBeVisible();
  await expect(owner.role('group', /2026: /)).toHaveCount(0);
  await owner.tap('Clear search');
  await owner.shows('February 2026: ₹35.00', 'Gopal, 1 Feb, 7:00 am · by Hari · Rounded off ₹0.25, Paid ₹25.00');
  await owner.openCustomer('Gopal');
  await owner.shows('Payment · Cash, 1 Feb 2026, 7:00 am · Rounded off ₹0.25, Paid ₹25.00');
});
