import { rmSync } from 'node:fs';
import { doAnything } from '../../../../packages/core/test/randomCounterWork';
import { seeded } from '../../../../packages/core/test/randomWork';
import { scratchFolder } from '../support/scratch';
import { startServer } from '../support/testServer';
import { withApi } from '../support/withApi';
import { checkOutcome } from './outcome';
import { Seat } from './seat';

const STEPS = 150;
const HOUR_MS = 3_600_000;
const DAY_MS = 24 * HOUR_MS;
const CLOCK_JUMPS_MS = [40_000, 5 * HOUR_MS, ...[1, -1, 3, -3, 30, 365, -2555].map((days) => days * DAY_MS)];

/**
 * Three phones, the third shared by two users, drive the real engine, store and server through a seeded run of faults.
 * Throws unless they all end with the same, true books and nothing lost. `tamper` breaks a rule on purpose.
 */
export async function simulate(seed, { tamper = (api) => api, work = doAnything } = {}) {
  const random = seeded(seed);
  const world = {
    random,
    tamper,
    work,
    /** The true time. */
    now: Date.parse('2026-01-30T04:00:00Z'),
    folder: scratchFolder(),
    written: [],
    /** The rows that the server took with other stamps than they were sent with. */
    restamped: new Set(),
    isCalm: true,
  };
  let serverErrorMs = 0;
  const server = (world.server = withApi(await startServer({ clock: () => world.now + serverErrorMs })));
  const seats = (world.seats = ['hari', 'geeta', 'imran', 'lakshmi'].map(
    (name) => new Seat(world, `${name}@example.com`),
  ));
  const owner = (world.owner = seats[0]);
  const inUse = seats.slice(0, 3);
  const copies = [];

  /** A new phone finishes its first sync before it opens. */
  async function open(seat) {
    const { isCalm } = world;
    world.isCalm ||= !seat.phone;
    await seat.signIn();
    await seat.restart();
    await seat.sync();
    world.isCalm = isCalm;
  }

  async function syncWithWrongServer(seat) {
    serverErrorMs = random.pick([400 * DAY_MS, -world.now]);
    await seat.phone.sync().catch(() => undefined);
    serverErrorMs = 0;
  }

  async function remove(seat) {
    if (seat === owner) return;
    // After a rollback the server may not know them.
    await owner
      .withToken((api) => api.removeMember(seat.phone.books.actor.id))
      .catch((error) => error.code === 'not_found' || Promise.reject(error));
  }

  async function changeUser() {
    await inUse[2].api.signOut().catch(() => undefined);
    inUse[2] = seats[inUse[2] === seats[2] ? 3 : 2];
    await open(inUse[2]);
  }

  try {
    for (const seat of inUse) await open(seat);
    world.isCalm = false;
    for (let step = 0; step < STEPS; step++) {
      world.now += random.chance(0.03) ? DAY_MS : random.pick([0, 1, 60_000, 600_000]);
      const seat = random.pick(inUse);
      const roll = random.below(100);
      if (step < 3) await seat.work((phone) => phone.customer('Regular'));
      else if (roll < 51) await seat.work();
      else if (roll < 76) await seat.sync();
      else if (roll < 77) await syncWithWrongServer(seat);
      else if (roll < 82) seat.isOffline = !seat.isOffline;
      else if (roll < 89) await seat.changeClock(seat.clockErrorMs ? 0 : random.pick(CLOCK_JUMPS_MS));
      else if (roll < 91) await seat.restart();
      else if (roll < 93) await changeUser();
      else if (roll < 95) await remove(seat);
      else if (copies.length && roll < 98) await random.pick(copies)();
      else copies.push(await server.snapshot());
    }

    world.isCalm = true;
    for (const seat of seats) if (!seat.phone) await open(seat);
    for (let round = 0; round < 4; round++) for (const seat of seats) await seat.sync();
    return await checkOutcome(world);
  } finally {
    for (const seat of seats) await seat.phone?.books.database.close();
    await server.dispose();
    rmSync(world.folder, { recursive: true });
  }
}
