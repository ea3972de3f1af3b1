import { AssertionError } from 'node:assert';
import { expect, test } from 'vitest';
import { simulate } from './simulate';

const [first, last] = (process.env.SEEDS ?? '1-20').split('-').map(Number);
const seeds = (from, to) => Array.from({ length: to - from + 1 }, (_, index) => from + index);

// Each of these once found a fault.
const REGRESSIONS = [26, 221, 356, 1659];

test.each([...new Set([...seeds(first, last), ...REGRESSIONS])])(
  'seed %i ends with the same books on every phone, and nothing lost',
  async (seed) => {
    expect(await simulate(seed)).toBeGreaterThan(2);
  },
);

const BROKEN_RULES = {
  'commit tokens are not echoed': (api) => ({
    ...api,
    pull: ({ since }) => api.pull({ since }),
    push: (rows) => api.push(rows),
  }),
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
          error.code === 'unreachable' ? { commit, results: rows.map(() => ({ status: 200 })) } : Promise.reject(error),
        ),
  }),
};

test.each(Object.keys(BROKEN_RULES))('the simulation fails when %s', async (rule) => {
  await expect(async () => {
    for (const seed of seeds(1, 20)) await simulate(seed, BROKEN_RULES[rule]);
  }).rejects.toBeInstanceOf(AssertionError);
});
