import { makeBooks, withLaterFields, writeBooks } from '../packages/core/test/makeBooks';
import { recount } from '../packages/core/test/recount';
import { unfold } from './support/reports';
import { expect, test } from './support/test';

const grouped = (decimal, minimumFractionDigits) =>
  Math.abs(decimal).toLocaleString('en-IN', { minimumFractionDigits, maximumFractionDigits: 3 });
const money = (decimal) => `${decimal < 0 ? '−' : ''}₹${grouped(decimal, 2)}`;
const kg = (decimal) => `${grouped(decimal, 0)} kg`;

const ifAny = (label, value, format = money) => (value > 0 ? [`${label}: ${format(value)}`] : []);

function duesOf(line) {
  return [
    `Dues at the start: ${money(line.duesOpening)}`,
    `= Dues at the end: ${money(line.duesClosing)}`,
    `Customers owe: ${money(line.owedClosing)}`,
    ...ifAny('Paid in advance', line.advanceClosing),
    ...ifAny('+ From the paper book', line.broughtForward),
    ...ifAny('− Advances from the paper book', -line.broughtForward),
    ...ifAny('− Payments taken', Number(line.payments) + Number(line.refunds)),
    ...ifAny('+ Refunds', line.refunds),
    ...ifAny('− Written off', line.writtenOff),
    ...ifAny('− Rounded off', line.roundedOff),
    ...ifAny('+ Rounded up', -line.roundedOff),
  ];
}

function grainOf(line, grinding) {
  const isPartlyWeighed = grinding?.notWeighedKg > 0;
  const source = grinding && `From ${kg(grinding.wheatKg)} of wheat`;
  const note = isPartlyWeighed ? `${source} · ${kg(grinding.notWeighedKg)} of the flour was not weighed` : source;
  return [
    ...ifAny('Jobs', line.jobs, (count) => grouped(count, 0)),
    ...ifAny('Cancelled jobs', line.cancelledJobs, String),
    ...ifAny('Flour produced', line.flourProducedKg, (flour) => `${kg(flour)}, ${note}`),
    ...ifAny(isPartlyWeighed ? 'Yield of weighed flour' : 'Yield', line.yieldPct, (percent) => `${Number(percent)}%`),
  ];
}

/** Each figure of the recount, as the screen must say it. Lines that are empty are left out there. */
function figuresOf(recounted, period, members) {
  const line = recounted.period(period);
  const upi = recounted.method(period, 'upi');
  const withShare = (amount) => `${money(amount)}, ${Math.round((100 * amount) / line.expenses)}%`;
  return [
    `Net: ${money(line.net)}`,
    `Payments: ${money(line.payments)}${line.refunds > 0 ? `, After ${money(line.refunds)} refunded` : ''}`,
    `Expenses: ${money(line.expenses)}`,
    `Charges billed: ${money(line.charges)}`,
    `Wheat in: ${kg(line.wheatKg)}`,
    `Flour out: ${kg(line.flourDeliveredKg)}`,
    ...ifAny('Taken by UPI', upi.taken),
    ...ifAny('Refunded by UPI', upi.refunded),
    ...ifAny('Spent by UPI', upi.spent),
    ...members.flatMap(({ id, displayName }) => ifAny(displayName, recounted.takenBy(period, id))),
    ...Object.entries(line.expensesByCategory).flatMap(([name, amount]) =>
      ifAny(name[0].toUpperCase() + name.slice(1), amount, withShare),
    ),
    ...duesOf(line),
    ...grainOf(line, recounted.grinding(period)),
  ];
}

const COMPARED = [
  ['Wheat in', 'wheatKg', kg],
  ['Charges billed', 'charges', money],
  ['Payments', 'payments', money],
  ['Expenses', 'expenses', money],
  ['Net', 'net', money],
];

/** The strip's three changes, and then its five earlier figures. */
function comparisonOf(line, earlier) {
  const parts = COMPARED.map(([label, name, format]) => {
    const change = line[name] - earlier[name];
    const [amount, arrow, word] = [format(Math.abs(change)), ...(change > 0 ? ['▲', 'more'] : ['▼', 'less'])];
    return {
      stat: `${label}: ${amount}, ${arrow} ${word}`,
      line: `${label} then: ${format(earlier[name])}, ${arrow} ${amount} ${word} this time`,
    };
  });
  return [...[0, 2, 4].map((place) => parts[place].stat), ...parts.map((part) => part.line)];
}

async function restored({ owner, server }, zone, now, options) {
  server.setTime(now);
  await owner.syncNow();
  await owner.context.setOffline(true);
  await owner.moveTo(zone);
  const backup = withLaterFields(makeBooks(options));
  await owner.restore(writeBooks(test.info().outputPath('books.json'), backup));
  const recounted = recount(backup, zone);
  async function check(period) {
    const isMonth = period.length === 7;
    await owner.report(isMonth ? 'Month' : 'Day', isMonth ? `${period}-01` : period);
    const figures = figuresOf(recounted, period, backup.tables.members);
    await owner.shows(figures[0]);
    await unfold(owner);
    await owner.shows(...figures);
    if (!isMonth) return;
    const { chargesPerKg, electricityPerKg, expensesPerKg } = recounted.grinding(period);
    expect((await owner.spoken('For each kg ground')).slice(0, 3)).toEqual([
      `Charges: ${money(chargesPerKg)}`,
      `Electricity: ${money(electricityPerKg)}`,
      `All expenses: ${money(expensesPerKg)}`,
    ]);
  }
  return { recounted, check };
}

/** From the totals down, so without the line that says that the phone is offline. */
const screensOf = (phone) =>
  phone.role('region', 'Totals').evaluate((totals) => {
    const page = totals.parentElement.parentElement;
    return (page.scrollHeight - totals.offsetTop) / page.clientHeight;
  });

test('Reports equals the recount of a mill in its second year, and fits three screens', async ({ owner, server }) => {
  const options = { seed: 21, firstDay: '2025-11-01', days: 415, jobsPerDay: 8 };
  const { recounted, check } = await restored({ owner, server }, 'Asia/Kolkata', '2026-12-20T14:10:00+05:30', options);

  for (const unit of ['Day', 'Month']) {
    await owner.report(unit);
    await owner.role('region', unit === 'Day' ? 'Against yesterday' : 'Against December 2025').waitFor();
    await owner.button('For the accountant').waitFor();
    expect(await screensOf(owner), unit).toBeGreaterThan(2);
    expect(await screensOf(owner), unit).toBeLessThanOrEqual(3);
    for (const name of ['Add expense', 'Share']) await expect(owner.button(name)).toBeInViewport({ ratio: 1 });
    await owner.button('Export backup').scrollIntoViewIfNeeded();
    await expect(owner.role('radio', 'Day')).toBeInViewport({ ratio: 1 });
    await expect(owner.button(`Previous ${unit.toLowerCase()}`)).toBeInViewport({ ratio: 1 });
  }

  // The clock runs on during the test, so the minute is the one that the card names.
  async function cutOn(day, title) {
    const [, minute] = (await owner.role('region', title).innerText()).match(/Up to .*2:(1\d)\spm/);
    return Date.parse(`${day}T14:${minute}:00+05:30`) + 60_000;
  }
  const expectComparison = async (title, period, earlier, cutDay = undefined) => {
    const until = cutDay ? await cutOn(cutDay, title) : Infinity;
    const expected = comparisonOf(recounted.period(period), recounted.periodBefore(earlier, until));
    await expect.poll(() => owner.spoken(title)).toEqual(expected);
  };
  await check('2026-12');
  await expectComparison('Against November 2026', '2026-12', '2026-11', '2026-11-20');
  await expectComparison('Against December 2025', '2026-12', '2025-12', '2025-12-20');
  await check('2026-12-20');
  await expectComparison('Against yesterday', '2026-12-20', '2026-12-19', '2026-12-19');
  await check('2026-11');
  await expectComparison('Against October 2026', '2026-11', '2026-10');
  await expectComparison('Against November 2025', '2026-11', '2025-11');
  for (const period of ['2025-11', '2025-11-02', '2026-06-10']) await check(period);
});

test('Reports equals the recount where the first midnight of November comes twice', async ({ owner, server }) => {
  const options = { seed: 22, firstDay: '2026-10-30', days: 5, atEveryMidnight: true };
  const { check } = await restored({ owner, server }, 'America/Havana', '2027-01-05T10:00:00+05:30', options);
  for (const period of ['2026-10', '2026-11', '2026-10-31', '2026-11-01', '2026-11-02']) await check(period);
});
