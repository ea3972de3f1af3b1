// Simulated books for the tests, the benchmark and the demo.
import { appendFileSync, writeFileSync } from 'node:fs';
import { seeded } from './randomWork';
import { DAY_MS, HOUR_MS, iso, QUARTER_MS, SimulatedMill, TABLES } from './simulatedMill';

/** From six in the morning, for about twelve hours. */
const shopHours = ({ below }, jobsPerDay) =>
  Array.from(
    { length: Math.round(jobsPerDay * 0.6) + below(jobsPerDay * 0.8) },
    () => 6 * HOUR_MS + below(12 * HOUR_MS),
  );

/** Every zone's midnight is on a quarter of an hour, so these are the last and the first instant of each day anywhere. */
const EDGES_OF_QUARTERS = Array.from({ length: 96 }, (_, place) => [
  place * QUARTER_MS,
  (place + 1) * QUARTER_MS - 1,
]).flat();

/**
 * The backup of a mill that opens on `firstDay`, in India unless `utcOffset` is given, and works up to the instant
 * `until` at most. The same options give the same books.
 * `atEveryMidnight` takes wheat round the clock, in place of `jobsPerDay` in shop hours.
 */
export function makeBooks({
  seed,
  firstDay,
  days,
  jobsPerDay = 100,
  atEveryMidnight = false,
  utcOffset = '+05:30',
  until = Infinity,
}) {
  const random = seeded(seed);
  const openedAt = Date.parse(`${firstDay}T00:00:00${utcOffset}`);
  const mill = new SimulatedMill(random, openedAt);
  mill.open(days && Math.min(5000, 15 * jobsPerDay + days));
  for (let day = 0; day < days; day++) {
    const midnight = openedAt + day * DAY_MS;
    const times = atEveryMidnight ? EDGES_OF_QUARTERS : shopHours(random, jobsPerDay);
    for (const time of times) mill.plan(midnight + time, () => mill.takeWheat());
    for (const time of [random.pick(times), random.pick(times)])
      mill.plan(midnight + time, () => mill.doOwnersChores());

    const evening = midnight + 21 * HOUR_MS;
    if (day % 180 === 10) mill.plan(evening, () => mill.raiseRate());
    if (day % 7 === 6) mill.plan(evening, () => mill.dropCustomer());
    if (day === days >> 1) mill.plan(evening, () => mill.removeMember());
    mill.runUntil(Math.min(midnight + DAY_MS, until));
  }
  return { version: 1, exportedAt: iso(openedAt + days * DAY_MS), tables: mill.tables };
}

/** Gives version 1 books round-offs, flour that was not weighed, and merges: a chain, a ring and one to nobody. */
export function withLaterFields({ tables, ...cover }) {
  const every = (step, rows) => rows.filter((_, place) => place % step === 0);
  every(3, tables.payments).forEach((row, place) => (row.roundOff = ['0.25', '-0.40', '1.50'][place % 3]));
  for (const row of every(2, tables.orders)) row.assumedFlourKg = '20.000';
  for (const row of every(3, tables.orders)) row.assumedFlourKg = row.flourProducedKg;
  const ids = [...tables.customers.slice(0, 7).map(({ id }) => id), tables.mills[0].id];
  for (const [place, into] of Object.entries({ 0: 1, 1: 2, 3: 4, 4: 5, 5: 4, 6: 7 }))
    tables.customers[place].mergedInto = ids[into];
  return { ...cover, tables };
}

const ROWS_PER_WRITE = 10_000;

/** A piece at a time, since ten years of books are nearly the longest string that Node can hold. */
export function writeBooks(file, { version, exportedAt, tables }) {
  writeFileSync(file, `{"version":${version},"exportedAt":"${exportedAt}","tables":{`);
  for (const [place, table] of TABLES.entries()) {
    appendFileSync(file, `${place ? ',' : ''}\n"${table}":[`);
    for (let from = 0; from < tables[table].length; from += ROWS_PER_WRITE) {
      const rows = JSON.stringify(tables[table].slice(from, from + ROWS_PER_WRITE)).slice(1, -1);
      appendFileSync(file, from ? `,${rows}` : rows);
    }
    appendFileSync(file, ']');
  }
  appendFileSync(file, '}}\n');
  return file;
}
