import { execFile } from 'node:child_process';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { expect, test } from 'vitest';
import { makeBooks, withLaterFields, writeBooks } from '../../../packages/core/test/makeBooks';
import { recount } from '../../../packages/core/test/recount';
import { folderForTest } from './support/forTest';
import { cleanEnvironment, CLI } from './support/serverProcess';

async function report(options, zone = 'Asia/Kolkata') {
  const env = cleanEnvironment({ TZ: zone });
  const { stdout } = await promisify(execFile)(process.execPath, [CLI, 'report', ...options], { env });
  return stdout.match(/.+/g).map((line) => JSON.parse(line));
}

const saved = (backup) => writeBooks(join(folderForTest(), 'backup.json'), backup);

/** The days from the eve of the books to the day after them, and their months. */
function periodsOf({ firstDay, days }) {
  const dates = Array.from({ length: days + 2 }, (_, place) =>
    new Date(Date.parse(firstDay) + (place - 1) * 86_400_000).toISOString().slice(0, 10),
  );
  return [...new Set(dates.map((date) => date.slice(0, 7))), ...dates];
}

test.each([
  ['Asia/Kathmandu', 'an offset of 5:45, over a new year', '2025-12-27'],
  ['Pacific/Kiritimati', 'an offset of 14 hours, over a leap day', '2024-02-24'],
  ['America/Santiago', 'a day with no midnight', '2026-08-30'],
  ['America/Santiago', 'a last hour that comes twice', '2026-03-29'],
  ['America/Havana', 'a month whose first midnight comes twice', '2026-10-27'],
  ['Australia/Lord_Howe', 'a change of half an hour', '2026-09-28'],
  ['Africa/Cairo', 'a change two days before a month ends', '2026-10-25'],
])('report equals the recount in %s: %s', async (zone, _, firstDay) => {
  const options = { seed: Date.parse(firstDay) / 86_400_000, firstDay, days: 10, atEveryMidnight: true };
  const backup = makeBooks(options);
  const periods = periodsOf(options);
  expect(await report([saved(backup), ...periods], zone)).toMatchObject(periods.map(recount(backup, zone).period));
});

const SMALL_MILL = { seed: 7, firstDay: '2025-02-10', days: 400, jobsPerDay: 6 };

test('report equals the recount on every day and month of more than a year', async () => {
  const backup = withLaterFields(makeBooks(SMALL_MILL));
  const periods = periodsOf(SMALL_MILL);
  const expected = periods.map(recount(backup).period);
  // A figure that the books never have would be equal whatever core did with it.
  for (const figure of Object.keys(expected[0]))
    expect(new Set(expected.map((line) => JSON.stringify(line[figure]))).size, figure).toBeGreaterThan(2);
  expect(await report([saved(backup), ...periods])).toMatchObject(expected);
});

test('ledgers equal the recount, with each kind of line and each kind of deleted entry', async () => {
  const backup = makeBooks({ ...SMALL_MILL, days: 90 });
  const { customers, orders, payments, adjustments } = backup.tables;
  const customerIds = new Set([
    ...['opening', 'writeOff', 'refund'].map((kind) => adjustments.find((row) => row.kind === kind).customerId),
    ...[orders, payments, adjustments].map((rows) => rows.find((row) => row.deleted).customerId),
    orders.find((row) => row.cancelledAt).customerId,
    customers.find((row) => row.deleted).id,
  ]);
  const [file, { ledger }] = [saved(backup), recount(backup)];
  for (const id of customerIds) expect(await report([file, '--ledger', id])).toMatchObject(ledger(id));
});
