import { expect, test } from 'vitest';
import { unlistedFaults } from '../../test/bookRules';
import { expectEqualities } from '../../test/equalities';
import { doAnything } from '../../test/randomCounterWork';
import { seeded } from '../../test/randomWork';
import { at, testMill } from '../../test/testMill';
import * as core from '..';

const SEEDS = (process.env.SEEDS ?? '1-3').split('-').map(Number);

test.each(Array.from({ length: SEEDS[1] - SEEDS[0] + 1 }, (_, index) => SEEDS[0] + index))(
  'seed %i: whole jobs, round-offs, walk-ins and merges keep every equality',
  async (seed) => {
    const random = seeded(seed);
    let now = at('2026-08-10 10:00');
    const { owner, setTime } = await testMill('2026-08-10 10:00', { newId: random.id });
    for (let count = 0; count < 12; count++) await owner.customer(`Regular ${count}`);
    for (let step = 0; step < 400; step++) {
      setTime((now += random.pick([0, 1, 60_000, 3_600_000, 30_000_000])));
      await doAnything(owner, random);
    }
    await expectEqualities(owner, ['2026-07', '2026-08', '2026-09']);
    expect(await unlistedFaults(owner)).toEqual([]);

    // Each payment of a stranger is for one stranger's job, and nothing of theirs is forgiven or brought forward.
    const ofWalkIn = async (table) => (await owner.rows(table)).filter((row) => core.isWalkIn(row.customerId));
    const jobIds = (await ofWalkIn('orders')).map(({ id }) => id);
    const paidFor = (await ofWalkIn('payments')).filter(({ deleted }) => !deleted).map(({ orderId }) => orderId);
    expect(paidFor.length).toBeGreaterThan(0);
    expect(jobIds).toEqual(expect.arrayContaining(paidFor));
    expect((await ofWalkIn('adjustments')).filter(({ kind }) => kind !== 'refund')).toEqual([]);
    expect((await owner.rows('payments')).filter(({ roundOffPaise }) => roundOffPaise).length).toBeGreaterThan(3);
    expect((await owner.rows('customers')).some(({ stamps }) => stamps?.mergedInto)).toBe(true);
  },
);
