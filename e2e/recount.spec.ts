import { makeBooks, writeBooks } from '../packages/core/test/makeBooks';
import { recount } from '../packages/core/test/recount';
import { test } from './support/test';

const grouped = (decimal, minimumFractionDigits) =>
  Math.abs(decimal).toLocaleString('en-IN', { minimumFractionDigits, maximumFractionDigits: 3 });
const money = (decimal) => `${decimal < 0 ? '−' : ''}₹${grouped(decimal, 2)}`;
const kg = (decimal) => `${grouped(decimal, 0)} kg`;

/** Each figure of the recount, as the screen must say it. Lines that are empty are left out there. */
function figuresOf(recounted, period) {
  const line = recounted.period(period);
  const [cash, upi] = ['cash', 'upi'].map((method) => recounted.method(period, method));
  const unlessZero = (label, value, format) => (Number(value) ? [`${label}: ${format(value)}`] : []);
  return [
    `Net: ${money(line.net)}`,
    `Payments: ${money(line.payments)}`,
    `Expenses: ${money(line.expenses)}`,
    `Charges billed: ${money(line.charges)}`,
    `Wheat in: ${kg(line.wheatKg)}`,
    `Flour out: ${kg(line.flourDeliveredKg)}`,
    `Dues at the start: ${money(line.duesOpening)}`,
    `= Dues at the end: ${money(line.duesClosing)}`,
    ...unlessZero('Cash taken', cash.taken, money),
    ...unlessZero('= Net cash', line.netCash, money),
    ...unlessZero('− Cash refunds', cash.refunded, money),
    ...unlessZero('− Cash expenses', cash.spent, money),
    ...unlessZero('Taken by UPI', upi.taken, money),
    ...unlessZero('Refunded by UPI', upi.refunded, money),
    ...unlessZero('Spent by UPI', upi.spent, money),
    ...Object.entries(line.expensesByCategory).flatMap(([name, amount]) =>
      unlessZero(name[0].toUpperCase() + name.slice(1), amount, money),
    ),
    ...unlessZero('+ From the paper book', line.broughtForward, money),
    ...unlessZero('− Written off', line.writtenOff, money),
    ...unlessZero('Customers owe', line.owedClosing, money),
    ...unlessZero('Paid in advance', line.advanceClosing, money),
    ...unlessZero('Jobs', line.jobs, (count) => grouped(count, 0)),
    ...unlessZero('Cancelled jobs', line.cancelledJobs, String),
    ...unlessZero('Flour produced', line.flourProducedKg, kg),
    ...unlessZero('Yield', line.yieldPct, (percent) => `${Number(percent)}%`),
  ];
}

for (const [zone, options, periods] of [
  [
    'Asia/Kolkata',
    { seed: 21, firstDay: '2026-10-20', days: 73, jobsPerDay: 40 },
    ['2026-10', '2026-11', '2026-12', '2026-10-20', '2026-11-10', '2026-12-31'],
  ],
  // The first midnight of November comes twice there.
  [
    'America/Havana',
    { seed: 22, firstDay: '2026-10-30', days: 5, atEveryMidnight: true },
    ['2026-10', '2026-11', '2026-10-31', '2026-11-01', '2026-11-02'],
  ],
]) {
  test(`Reports equals the recount of a simulated mill in ${zone}`, async ({ owner, server }) => {
    server.setTime('2027-01-05T10:00:00+05:30');
    await owner.syncNow();
    await owner.context.setOffline(true);
    await owner.moveTo(zone);
    const backup = makeBooks(options);
    await owner.restore(writeBooks(test.info().outputPath('books.json'), backup));
    const recounted = recount(backup, zone);
    for (const period of periods) {
      const isMonth = period.length === 7;
      await owner.report(isMonth ? 'Month' : 'Day', isMonth ? `${period}-01` : period);
      await owner.shows(...figuresOf(recounted, period));
    }
  });
}
