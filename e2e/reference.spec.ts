import { readFileSync } from 'node:fs';
import { CLI } from '../apps/server/test/support/serverProcess';
import { hasReference, jsonLines, referenceFile, referenceLines } from './support/books';
import { expect, test } from './support/test';

test.skip(!hasReference, 'REFERENCE_BOOKS does not name the reference program');
test.setTimeout(600_000);

const months = (year, count) =>
  Array.from({ length: count }, (_, index) => new Date(Date.UTC(year, index)).toISOString().slice(0, 7));
const reportLines = (options, zone = undefined) => jsonLines(process.execPath, [CLI, 'report', ...options], zone);

function expectSameLedgers(file, places) {
  const { orders } = JSON.parse(readFileSync(file, 'utf8')).tables;
  for (const place of places) {
    const expected = referenceLines(['ledger', file, orders.at(place).customerId]);
    expect(expected.length).toBeGreaterThan(0);
    expect(reportLines([file, '--ledger', orders.at(place).customerId])).toEqual(expected);
  }
}

test('report equals the reference on 69,659 real purchases, for all 18 months', () => {
  const file = referenceFile(test.info().outputPath('real.json'), 'cdnow');
  const lines = reportLines([file, ...months(1997, 18)]);
  expect(lines).toEqual(referenceLines(['summary', file, ...months(1997, 18)]));
  expect(lines.reduce((paise, { charges }) => paise + Number(charges.replace('.', '')), 0)).toBe(250_031_563);
  expectSameLedgers(file, [5]);
});

for (const [seed, zone, years, clockChange] of [
  [11, 'Asia/Kathmandu', 0.1, '2026-12-15'],
  [12, 'America/Santiago', 0.8, '2026-09-06'],
  [13, 'America/Havana', 0.2, '2026-11-01'],
  [14, 'Australia/Lord_Howe', 0.3, '2026-10-04'],
  [15, 'Africa/Cairo', 0.2, '2026-10-29'],
]) {
  test(`report equals the reference on simulated mill ${seed} in ${zone}`, () => {
    const file = referenceFile(test.info().outputPath('mill.json'), 'mill', years, seed);
    const around = [-1, 0, 1].map((days) =>
      new Date(Date.parse(clockChange) + days * 86_400_000).toISOString().slice(0, 10),
    );
    const periods = [...months(2026, 13), ...around, '2026-04-04', '2026-04-05', '2026-12-16', '2026-12-31'];
    expect(reportLines([file, ...periods], zone)).toEqual(referenceLines(['summary', file, ...periods], zone));
    expectSameLedgers(file, years < 0.5 ? [0, -1] : []);
  });
}

const grouped = (decimal, minimumFractionDigits) =>
  Math.abs(decimal).toLocaleString('en-IN', { minimumFractionDigits, maximumFractionDigits: 3 });
const money = (decimal) => `${decimal < 0 ? '−' : ''}₹${grouped(decimal, 2)}`;
const kg = (decimal) => `${grouped(decimal, 0)} kg`;

/** Each figure of the reference, as the screen must say it. Lines that are empty are left out there. */
function figuresOf(line) {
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
    ...unlessZero('= Net cash', line.netCash, money),
    ...unlessZero('Taken by UPI', line.paymentsByMethod.upi, money),
    ...unlessZero('− Cash refunds', line.refunds, money),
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

for (const [name, options, periods] of [
  ['the real purchases', ['cdnow'], [...months(1997, 18), '1997-03-15']],
  ['a simulated mill', ['mill', 0.2, 21], ['2026-10', '2026-11', '2026-12', '2026-10-20', '2026-11-10', '2026-12-31']],
]) {
  test(`Reports in the browser equals the reference on ${name}`, async ({ owner, server }) => {
    server.setTime('2027-01-05T10:00:00+05:30');
    await owner.syncNow();
    await owner.context.setOffline(true);
    const file = referenceFile(test.info().outputPath('books.json'), ...options);
    await owner.restore(file);
    for (const line of referenceLines(['summary', file, ...periods])) {
      const isMonth = line.period.length === 7;
      await owner.report(isMonth ? 'Month' : 'Day', isMonth ? `${line.period}-01` : line.period);
      await owner.shows(...figuresOf(line));
    }
  });
}
