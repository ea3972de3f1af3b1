import assert from 'node:assert/strict';
import { rmSync } from 'node:fs';
import { join } from 'node:path';
import * as core from '@mill/core';
import { FIELD_GROUPS } from '../../../../packages/core/src/rows/tableLists';
import { stampOf } from '../../../../packages/core/src/rows/stamps';
import { doSomething, seeded } from '../../../../packages/core/test/randomWork';
import { NEW_MILL, phoneFor, signIn } from '../../../../packages/core/test/testMill';
import { scratchFolder } from '../support/scratch';
import { startServer } from '../support/testServer';
import { withApi } from '../support/withApi';

const STEPS = 150;
const DAY_MS = 86_400_000;
const WRITTEN_TABLES = ['mills', 'customers', 'orders', 'deliveries', 'payments', 'adjustments', 'expenses'];

/** One user's books on a phone, over a network that fails. */
class Seat {
  isOffline = false;
  skewMs = 0;
  phone;

  constructor(
    readonly world,
    readonly contact,
  ) {}

  async signIn() {
    const { server, owner } = this.world;
    const { api, members } = await signIn(server, this.contact);
    const join = async () =>
      this === owner
        ? api.createMill(NEW_MILL)
        : api.redeemInvite((await owner.withToken((api) => api.createInvite())).code, this.contact);
    this.api = api;
    this.membership = members[0] ? { member: members[0] } : await join();
  }

  /** A token from after the server's copy is unknown to it, and the user signs in again. */
  async withToken(call) {
    return call(this.api).catch(async (error) => {
      if (error.code !== 'signed_out') throw error;
      await this.signIn();
      return call(this.api);
    });
  }

  async restart() {
    const { world } = this;
    await this.phone?.books.database.close();
    const unreliable =
      (name) =>
      (...values) =>
        this.overNetwork(() => this.api[name](...values));
    const api = world.tamper(
      {
        pull: (from) => unreliable('pull')({ ...from, limit: world.random.pick([3, 2000]) }),
        push: unreliable('push'),
        removeMember: unreliable('removeMember'),
      },
      world,
    );
    const device = { clock: () => world.now + this.skewMs, newId: world.random.id };
    this.phone = await phoneFor(api, this.membership, device, join(world.folder, this.contact));
  }

  async overNetwork(call) {
    const { random, isCalm } = this.world;
    if (isCalm) return call();
    if (this.isOffline || random.chance(0.05)) throw new core.ApiError('unreachable');
    if (random.chance(0.1)) await call();
    const reply = await call();
    if (random.chance(0.15)) await this.work();
    if (random.chance(0.1)) throw new core.ApiError('timed_out');
    return reply;
  }

  /** Does something as the user, and notes each field that it set. */
  async work() {
    const { phone, world } = this;
    const queued = (afterId) =>
      phone.books.database.read((sql) => sql.all('SELECT * FROM outbox WHERE id > ? ORDER BY id', [afterId]));
    const lastId = (await queued(0)).at(-1)?.id ?? 0;
    await doSomething(phone, world.random);
    for (const { tableName, payload } of await queued(lastId))
      world.written.push({ seat: this, table: tableName, row: JSON.parse(payload) });
  }

  async sync() {
    try {
      await this.phone.sync();
    } catch (error) {
      if (core.isApiFailure(error, 'unreachable', 'timed_out') && !this.world.isCalm) return;
      if (error.code === 'member_removed') await core.clearMillRows(this.phone.books);
      else if (!core.isApiFailure(error, 'signed_out', 'no_mill')) throw error;
      await this.signIn();
      await this.sync();
    }
  }
}

async function checkOutcome({ seats, owner, written }) {
  for (const seat of seats) assert.equal(await seat.phone.pending(), 0, `${seat.contact} still has entries pending`);
  for (const table of WRITTEN_TABLES) {
    const final = await owner.phone.rows(table);
    for (const seat of seats.filter((each) => each !== owner)) {
      assert.deepEqual(
        await seat.phone.rows(table),
        table === 'expenses' ? [] : final,
        `${seat.contact} has other ${table} than the Owner`,
      );
    }
    for (const { seat, row } of written.filter((each) => each.table === table)) {
      const kept = final.find(({ id }) => id === row.id);
      assert.ok(kept, `an entry of ${seat.contact} in ${table} is lost: ${row.id}`);
      const edited = FIELD_GROUPS[table].filter((group) => stampOf(row, group) === row.updatedAt);
      if (edited.every((group) => stampOf(kept, group) >= row.updatedAt)) continue;
      // A cancellation yields to a grinding, so nothing follows from it.
      if (edited.every(([{ name }]) => name === 'cancelledAt') && kept.status !== 'received') continue;
      const isRefused = (await core.listRefusals(seat.phone.books)).some((refusal) => refusal.row.id === row.id);
      assert.ok(
        isRefused && seat !== owner,
        `an edit of ${seat.contact} to ${table} ${edited} is lost, and was not refused: ${row.id}`,
      );
    }
    // Each field that stands was set to that value, at that stamp, by somebody.
    for (const kept of table === 'mills' ? [] : final) {
      for (const group of FIELD_GROUPS[table].filter(([{ name }]) => name !== 'rateFlagged')) {
        const isSource = ({ row }) =>
          row.id === kept.id &&
          stampOf(row, group) === stampOf(kept, group) &&
          group.every(({ name }) => row[name] === kept[name]);
        assert.ok(written.some(isSource), `${table} ${group} has a stamp that nobody gave it`);
      }
    }
  }
  for (const { id } of await owner.phone.rows('customers')) {
    assert.equal(new Set(await Promise.all(seats.map((seat) => seat.phone.balance(id)))).size, 1, 'balances differ');
  }
}

/**
 * Three phones, the third shared by two users, drive the real engine, store and server through a seeded run of faults.
 * Throws unless they all end with the same books and nothing lost. `tamper` breaks a rule on purpose.
 */
export async function simulate(seed, tamper = (api) => api) {
  const random = seeded(seed);
  const world = {
    random,
    tamper,
    now: Date.parse('2026-01-30T04:00:00Z'),
    folder: scratchFolder(),
    written: [],
    isCalm: true,
  };
  const server = (world.server = withApi(await startServer({ clock: () => world.now })));
  const seats = (world.seats = ['hari', 'geeta', 'imran', 'lakshmi'].map(
    (name) => new Seat(world, `${name}@example.com`),
  ));
  const owner = (world.owner = seats[0]);
  const inUse = seats.slice(0, 3);
  const open = async (seat) => {
    await seat.signIn();
    await seat.restart();
    await seat.sync();
  };
  // A removal clears a phone. With the server's copy gone too, nothing could bring those entries back.
  const losesData = seed % 4 !== 0;
  const copies = [];

  try {
    for (const seat of inUse) await open(seat);
    world.isCalm = false;
    for (let step = 0; step < STEPS; step++) {
      world.now += random.chance(0.02) ? DAY_MS : random.pick([0, 1, 60_000, 600_000]);
      const seat = random.pick(inUse);
      const roll = random.below(100);
      if (step < 3)
        await seat.phone
          .customer('Regular')
          .then(async (id) =>
            world.written.push({ seat, table: 'customers', row: await seat.phone.row('customers', id) }),
          );
      else if (roll < 56) await seat.work();
      else if (roll < 82) await seat.sync();
      else if (roll < 88) seat.isOffline = !seat.isOffline;
      else if (roll < 91) seat.skewMs = random.pick([0, -3 * DAY_MS, DAY_MS, 5 * DAY_MS, 40_000]);
      else if (roll < 94) await seat.restart();
      else if (roll < 96) {
        await inUse[2].api.signOut().catch(() => undefined);
        inUse[2] = seats[inUse[2] === seats[2] ? 3 : 2];
        await open(inUse[2]);
      } else if (!losesData) {
        if (seat !== owner && roll < 98) await owner.api.removeMember(seat.phone.books.actor.id);
      } else if (copies.length && roll < 98) await random.pick(copies)();
      else copies.push(await server.snapshot());
    }

    world.isCalm = true;
    for (const seat of seats) if (!seat.phone) await open(seat);
    for (let round = 0; round < 3; round++) for (const seat of seats) await seat.sync();
    await checkOutcome(world);
    return world.written.length;
  } finally {
    for (const seat of seats) await seat.phone?.books.database.close();
    await server.dispose();
    rmSync(world.folder, { recursive: true });
  }
}
