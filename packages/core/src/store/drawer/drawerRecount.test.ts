import { afterEach, expect, test, vi } from 'vitest';
import { cashOf, recountDrawer, rowsOn } from '../../../test/drawerRecount';
import { doCashWork, doDrawerWork } from '../../../test/drawerWork';
import { seeded } from '../../../test/randomWork';
import { allPages, at, testMill } from '../../../test/testMill';
import * as core from '../..';
import { recountCashDays } from './cashDays';

afterEach(() => vi.unstubAllEnvs());

const ZONES = ['Asia/Kolkata', 'America/Santiago', 'Pacific/Chatham'];
// Santiago skips the midnight of 6 September.
const MONTHS = ['2026-08', '2026-09'];

const sum = (numbers) => numbers.reduce((total, each) => total + each, 0);

/** Two Owner's phones and a staff phone, each often offline. Returns the rows that each count's phone then held. */
async function play({ owner, staff, setTime }, random) {
  for (const name of ['Ramu', 'Sita']) await owner.customer(name);
  await owner.sync();
  await staff.sync();
  const phones = [owner, await owner.anotherPhone(), staff];
  const heldAtCount = new Map();
  let now = at('2026-08-27 10:00');
  for (let step = 0; step < 220; step++) {
    const midnight = core.rangeOf({ unit: 'day', day: core.dayOf(now) }).until;
    now = random.chance(0.02) ? midnight : now + random.pick([0, 1, core.HOUR_MS, 4 * core.HOUR_MS]);
    setTime(now);
    const phone = random.pick(phones);
    const isDrawerWork = phone !== staff && random.chance(0.35);
    await (isDrawerWork ? doDrawerWork : doCashWork)(phone, random);
    const rows = isDrawerWork ? await rowsOn(phone) : [];
    for (const { id, kind } of rows) if (kind === 'count' && !heldAtCount.has(id)) heldAtCount.set(id, rows);
    if (random.chance(0.3)) await random.pick(phones).sync();
  }
  for (const phone of [...phones, ...phones]) await phone.sync();
  return { heldAtCount, second: phones[1] };
}

async function expectEntriesBehind(books, period, side, flows) {
  for (const flow of core.CASH_FLOWS) {
    const figure = { period, flow, side };
    const items = await allPages((after) => core.listDrawerFigure(books, figure, after));
    const listedPaise = sum(items.map((item) => item.paise ?? item.amountPaise));
    expect([listedPaise, await core.readDrawerFigure(books, figure)]).toEqual(Array(2).fill(flows[`${flow}Paise`]));
  }
}

function expectChangesTold({ day, count, expectedPaise }, rowsThen, rowsNow, zone) {
  const [then, now] = [rowsThen, rowsNow].map((rows) => recountDrawer(rows, zone).day(day));
  const told = count.changes.map(({ id }) => id);
  const ids = new Set([...then.cashBefore.keys(), ...now.cashBefore.keys()]);
  const changedOnTheDay = [...ids].filter((id) => then.cashBefore.get(id) !== now.cashBefore.get(id));
  expect(told).toEqual(expect.arrayContaining(changedOnTheDay));
  const cashAndTime = (rows, id) =>
    rows.filter((row) => row.id === id && cashOf(row)).map((row) => [cashOf(row), row.at]);
  for (const id of told) expect(cashAndTime(rowsNow, id)).not.toEqual(cashAndTime(rowsThen, id));
  if (changedOnTheDay.length) expect(count.isCashChanged).toBe(true);

  expect(count.expectedThenPaise).toBe(then.figures.expectedPaise);
  if (expectedPaise === null || count.expectedThenPaise === null) return;
  const toldPaise = sum(count.changes.map(({ thenPaise, nowPaise }) => nowPaise - thenPaise));
  expect(toldPaise + count.earlierChangePaise).toBe(now.figures.expectedPaise - then.figures.expectedPaise);
  const readings = (rows) =>
    rows
      .filter((row) => ['count', 'morning'].includes(row.kind) && row.at < count.at && !row.deleted)
      .map((row) => `${row.id} ${row.amountPaise}`)
      .sort();
  if (String(readings(rowsThen)) === String(readings(rowsNow))) expect(count.earlierChangePaise).toBe(0);
}

test.each(Array.from({ length: 6 }, (_, seed) => [seed, ZONES[seed % ZONES.length]]))(
  'history %i in %s: the drawer equals its recount on each day and month, and tells what changed after each count',
  async (seed, zone) => {
    vi.stubEnv('TZ', zone);
    const random = seeded(seed);
    const mill = await testMill('2026-08-27 10:00', { newId: random.id });
    const { heldAtCount, second } = await play(mill, random);
    const { books } = mill.owner;
    const rows = await rowsOn(mill.owner);
    const recounted = recountDrawer(rows, zone);
    let changesTold = 0;
    for (const month of MONTHS) {
      const period = core.parsePeriod(month);
      const days = [];
      for (const day of core.daysOf(period)) {
        const drawer = await core.readDrawerDay(books, day);
        days.push(drawer);
        expect(drawer).toMatchObject(recounted.day(day).figures);
        expect(await core.readDrawerDay(second.books, day)).toMatchObject(recounted.day(day).figures);
        const { count, flows } = drawer;
        await expectEntriesBehind(books, { unit: 'day', day }, count ? 'before' : undefined, flows);
        if (!count) continue;
        await expectEntriesBehind(books, { unit: 'day', day }, 'after', count.after);
        expectChangesTold(drawer, heldAtCount.get(count.id), rows, zone);
        changesTold += count.changes.length;
      }
      const { flows, ...figures } = recounted.month(month);
      const drawer = await core.readDrawerMonth(books, period.day);
      expect(drawer).toMatchObject({ ...figures, takenHomePaise: flows.takenHomePaise, putInPaise: flows.putInPaise });
      expect(drawer.overPaise).toBe(sum(days.map(({ count }) => count?.overPaise ?? 0)));
      await expectEntriesBehind(books, period, undefined, flows);
    }
    expect(changesTold).toBeGreaterThan(3);
    expect(await books.database.write(recountCashDays)).toBe(false);
  },
);
