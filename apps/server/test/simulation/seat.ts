import { join } from 'node:path';
import * as core from '@mill/core';
import { watchClock } from '../../../../packages/core/src/store/timekeeping';
import { NEW_MILL, phoneFor, signIn } from '../../../../packages/core/test/testMill';

const DAY_MS = 86_400_000;

/** One user's books on a phone, with a clock that may be wrong, over a network that fails. */
export class Seat {
  isOffline = false;
  clockErrorMs = 0;
  /** The app shows nothing but its progress then. */
  isInFirstSync = false;
  phone;
  /** What the user wrote, by its place in the outbox. */
  private readonly written = new Map();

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
    if (!members[0] && this.phone) await core.clearMillRows(this.phone.books);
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
    const calls = Object.fromEntries(Object.keys(this.api).map((name) => [name, unreliable(name)]));
    const pull = (from) => calls.pull({ ...from, limit: world.random.pick([3, 2000]) });
    const push = async (rows, commit) => {
      await this.noteOutbox();
      const reply = await calls.push(rows, commit);
      for (const { status, row } of reply.results) if (status === 200 && row) world.restamped.add(row.id);
      return reply;
    };
    const device = { clock: () => world.now + this.clockErrorMs, newId: world.random.id };
    const api = world.tamper({ ...calls, pull, push }, this);
    this.phone = await phoneFor(api, this.membership, device, join(world.folder, this.contact));
  }

  /** The app tries to sync, with or without a network, as the user leaves it for the phone's settings and on return. */
  async changeClock(errorMs) {
    await watchClock(this.phone.books);
    this.clockErrorMs = errorMs;
    await watchClock(this.phone.books);
  }

  async overNetwork(call) {
    const { random, isCalm } = this.world;
    if (isCalm) return call();
    if (this.isOffline || random.chance(0.05)) throw new core.ApiError('unreachable');
    if (random.chance(0.1)) await call();
    const reply = await call();
    if (random.chance(0.15) && !this.isInFirstSync) await this.work();
    if (random.chance(0.1)) throw new core.ApiError('timed_out');
    return reply;
  }

  private outbox = () => this.phone.books.database.read((sql) => sql.all('SELECT * FROM outbox ORDER BY id'));

  /** An entry may be dated again until it is sent, so what was written is read once more just before. */
  private async noteOutbox() {
    for (const { id, payload } of await this.outbox()) {
      if (this.written.has(id)) this.written.get(id).row = JSON.parse(payload);
    }
  }

  /** Does something as the user, and notes each row that it wrote, with the true time. */
  async work(doIt = this.world.work) {
    const { world } = this;
    const lastId = (await this.outbox()).at(-1)?.id ?? 0;
    await doIt(this.phone, world.random);
    for (const { id, tableName: table, payload, guessedAt } of await this.outbox()) {
      if (id <= lastId) continue;
      const row = JSON.parse(payload);
      const datedNow = Object.keys(row).filter((field) => field !== 'updatedAt' && row[field] === guessedAt);
      const write = { seat: this, table, row, datedNow, trueAt: world.now };
      this.written.set(id, write);
      world.written.push(write);
    }
  }

  /** The user knows the date, and picks it if it is offered. */
  private async answerDateQuestion() {
    const { books } = this.phone;
    const dispute = core.dateDisputeIn(books);
    const right = ['server', 'phone'].find((side) => Math.abs(dispute[`${side}At`] - this.world.now) < DAY_MS / 2);
    if (!right || (!this.world.isCalm && this.world.random.chance(0.3))) return;
    await core.settleDateDispute(books, right);
    await this.sync();
  }

  async sync() {
    this.isInFirstSync = (await core.readSyncStanding(this.phone.books)).lastSyncedAt === null;
    try {
      await this.phone.sync();
    } catch (error) {
      if (error instanceof core.DateDisputeError) return this.answerDateQuestion();
      if (core.isApiFailure(error, 'unreachable', 'timed_out') && !this.world.isCalm) return;
      if (error.code === 'member_removed') await core.clearMillRows(this.phone.books);
      else if (!core.isApiFailure(error, 'signed_out', 'no_mill')) throw error;
      await this.signIn();
      await this.sync();
    }
  }
}
