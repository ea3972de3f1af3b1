import { AssertionError } from 'node:assert';
import { afterAll, expect, test } from 'vitest';
import { doSomething } from '../../../../packages/core/test/randomWork';
import { simulate } from './simulate';

const [first, last] = (process.env.SEEDS ?? '1-10').split('-').map(Number);
const seeds = (from, to) => Array.from({ length: to - from + 1 }, (_, index) => from + index);

// Each of these once found a fault, with this kind of work.
const REGRESSIONS = [
  ...[76, 91, 140, 161, 298, 918, 1240, 1640].map((seed) => [seed, doSomething]),
  ...[252, 340].map((seed) => [seed, undefined]),
];

/** How many rows were written, and how each date that a phone gave ended. */
const tally = { writes: 0, right: 0, listed: 0 };

test.each([...seeds(first, last).map((seed) => [seed, undefined]), ...REGRESSIONS])(
  'seed %i ends with the same books on every phone, and nothing lost',
  async (seed, work) => {
    const { writes, days } = await simulate(seed, { work });
    expect(writes).toBeGreaterThan(2);
    tally.writes += writes;
    for (const day of days) tally[day]++;
  },
);

afterAll(() => console.log(tally));

const BROKEN_RULES = {
  'commit tokens are not echoed': (api) => ({
    ...api,
    pull: ({ since }) => api.pull({ since }),
    push: (rows) => api.push(rows),
  }),
  "the server's time is always the phone's own": (api, seat) => {
    const agreeing =
      (call) =>
      async (...values) => ({
        ...(await call(...values)),
        serverTime: new Date(seat.phone.books.clock()).toISOString(),
      });
    return { ...api, pull: agreeing(api.pull), push: agreeing(api.push) };
  },
  'pulls go by updatedAt': (api) => ({
    ...api,
    async pull(from) {
      const reply = await api.pull(from);
      return { ...reply, rows: reply.rows.filter(({ row }) => row.updatedAt > (from.since ?? '')) };
    },
  }),
  'whole rows win, not fields': (api) => ({
    ...api,
    push: (rows, commit) =>
      api.push(
        rows.map(({ table, row }) => ({ table, row: { ...row, stamps: undefined } })),
        commit,
      ),
  }),
  'an entry leaves the outbox unacknowledged': (api) => ({
    ...api,
    push: (rows, commit) =>
      api
        .push(rows, commit)
        .catch((error) =>
          error.code === 'unreachable' && rows.length
            ? { commit, results: rows.map(() => ({ status: 200 })) }
            : Promise.reject(error),
        ),
  }),
};

test.each(Object.keys(BROKEN_RULES))('the simulation fails when %s', async (rule) => {
  await expect(async () => {
    for (const seed of seeds(1, 20)) await simulate(seed, { tamper: BROKEN_RULES[rule] });
  }).rejects.toBeInstanceOf(AssertionError);
});
