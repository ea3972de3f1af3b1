import { afterEach, expect, test, vi } from 'vitest';
import { randomDebts } from '../../../test/debtBooks';
import { recountDebts } from '../../../test/recountDebts';
import { allPages, at, exported, testMill } from '../../../test/testMill';
import * as core from '../..';

afterEach(() => vi.unstubAllEnvs());

const debtorsOf = ({ books }, today, filter = {}) =>
  allPages((offset) => core.listDebtors(books, today, { order: 'largest', ...filter }, offset));

const rupeesByAge = ({ paiseByAge }) => Object.values(paiseByAge).map((paise) => paise / 100);

test('a debt is up to 30 days old until the 30th day after it has ended, and money settles the oldest', async () => {
  const { owner, setTime } = await testMill('2026-01-01 00:00');
  const ramu = await owner.customer('Ramu');
  await owner.adjust(ramu, 'opening', 500);
  await owner.intake(ramu, 40);
  const on = async (day) => rupeesByAge(await core.readAgeing(owner.books, day));
  expect(await on('2026-01-31')).toEqual([100, 0, 0, 500]);
  expect(await on('2026-02-01')).toEqual([0, 100, 0, 500]);
  expect(await on('2026-03-02')).toEqual([0, 100, 0, 500]);
  expect(await on('2026-03-03')).toEqual([0, 0, 100, 500]);
  expect(await on('2026-04-01')).toEqual([0, 0, 100, 500]);
  expect(await on('2026-04-02')).toEqual([0, 0, 0, 600]);
  expect(await debtorsOf(owner, '2026-02-10')).toMatchObject([
    { owingSince: core.BEFORE_ALL_ENTRIES, lastPaidAt: null },
  ]);

  setTime('2026-02-10 09:00');
  await owner.intake(ramu, 8);
  await owner.pay(ramu, 530);
  expect(await on('2026-02-10')).toEqual([20, 70, 0, 0]);
  expect(await debtorsOf(owner, '2026-02-10')).toMatchObject([
    { balancePaise: 9000, owingSince: at('2026-01-01 00:00'), lastPaidAt: at('2026-02-10 09:00') },
  ]);
  await owner.pay(ramu, 69, { roundOffPaise: 100 });
  expect(await debtorsOf(owner, '2026-02-10')).toMatchObject([
    { balancePaise: 2000, owingSince: at('2026-02-10 09:00') },
  ]);
});

test('a stranger’s waiting bag grows old, however many other strangers pay', async () => {
  const { owner, setTime } = await testMill('2026-01-01 10:00');
  const waiting = await owner.intake(core.WALK_IN_ID, 40);
  await owner.pay(core.WALK_IN_ID, 30, { orderId: waiting });
  setTime('2026-02-10 10:00');
  await owner.pay(core.WALK_IN_ID, 125, { orderId: await owner.intake(core.WALK_IN_ID, 50) });
  const cancelled = await owner.intake(core.WALK_IN_ID, 10);
  await owner.pay(core.WALK_IN_ID, 25, { orderId: cancelled });
  await core.cancelOrder(owner.books, cancelled);
  expect(rupeesByAge(await core.readAgeing(owner.books, '2026-02-10'))).toEqual([0, 70, 0, 0]);
  expect(await debtorsOf(owner, '2026-02-10')).toMatchObject([{ owingSince: at('2026-01-01 10:00') }]);
});

test('pages hold each debtor once, though many owe the same since the same time', async () => {
  const { owner } = await testMill();
  for (let count = 0; count < 85; count++) await owner.intake(await owner.customer(`Customer ${count}`), 10);
  for (const order of core.DEBTOR_ORDERS) {
    const ids = (await debtorsOf(owner, '2026-01-30', { order })).map(({ id }) => id);
    expect([ids.length, new Set(ids).size]).toEqual([85, 85]);
  }
});

const ZONES = ['Asia/Kolkata', 'America/Santiago', 'Pacific/Chatham', 'America/Havana'];

test.each(Array.from({ length: 8 }, (_, seed) => [seed, ZONES[seed % ZONES.length]]))(
  'history %i in %s: ages and debtors equal the recount',
  async (seed, zone) => {
    vi.stubEnv('TZ', zone);
    const { owner, today } = await randomDebts(seed);
    const recounted = recountDebts(JSON.parse(await exported(owner.books)), zone);

    for (let back = 0; back < 250; back += 3) {
      const period = core.stepPeriod({ unit: 'day', day: today }, -back, today);
      expect((await core.readClosingAgeing(owner.books, period)).paiseByAge).toEqual(recounted.ageing(period.day));
    }
    const debtors = recounted.debtors(today);
    expect(debtors.length).toBeGreaterThan(3);
    expect(await core.readAgeing(owner.books, today)).toEqual({
      debtors: debtors.length,
      owedPaise: (await owner.summary(today)).dues.owedPaise,
      paiseByAge: recounted.ageing(today),
    });

    for (const age of [undefined, ...core.DEBT_AGES]) {
      const expected = debtors
        .map(({ id, balance, byAge, owingSince, lastPaidAt }) => ({
          id,
          balancePaise: balance,
          partPaise: age ? byAge[age] : balance,
          owingSince,
          lastPaidAt,
        }))
        .filter(({ partPaise }) => partPaise);
      for (const [order, keyOf] of [
        ['largest', ({ partPaise }) => -partPaise],
        ['oldest', ({ owingSince }) => owingSince],
      ]) {
        const listed = await debtorsOf(owner, today, { order, age });
        expect(listed.map(keyOf)).toEqual(expected.map(keyOf).sort((a, b) => a - b));
        for (const debtor of expected) expect(listed.find(({ id }) => id === debtor.id)).toMatchObject(debtor);
      }
    }
  },
);
