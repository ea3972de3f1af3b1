import { afterEach, expect, test, vi } from 'vitest';
import { brokenRules } from '../../../test/bookRules';
import { expectEqualities } from '../../../test/equalities';
import { doSomething, seeded } from '../../../test/randomWork';
import { at, playMonthEnd, testMill } from '../../../test/testMill';
import * as core from '../..';

afterEach(() => vi.unstubAllEnvs());

const columnsOf = (s) => [
  s.orders,
  s.cancelledOrders,
  ...[s.wheatGrams, s.flourDeliveredGrams].map((grams) => grams / 1000),
  ...[
    s.chargesPaise,
    s.paymentsPaise,
    s.expensesPaise,
    s.netPaise,
    s.byMethod.cash.netPaise,
    s.dues.owedPaise,
    s.dues.advancePaise,
  ].map((paise) => paise / 100),
];

test('a month end', async () => {
  const mill = await testMill();
  await playMonthEnd(mill);
  const [january, first] = [await mill.owner.summary('2026-01'), await mill.owner.summary('2026-02-01')];
  expect(columnsOf(january)).toEqual([2, 1, 60, 20, 160, 285, 575, -290, 210, 50, 175]);
  expect(columnsOf(first)).toEqual([0, 0, 0, 18.8, 0, 25, 0, 25, -25, 0, 150]);
  expect(january).toMatchObject({
    yieldBps: 9700,
    comparison: null,
    dues: { largestDebts: [{ name: 'Ramu', balancePaise: 5000 }] },
  });
  expect(first.comparison).toMatchObject({ first: '2026-01-31', paymentsChangePaise: -20_000, netChangePaise: 37_500 });
});

test('payments at 23:59:59.5 and 00:10 fall in January and February, until the time zone changes', async () => {
  const { owner, setTime } = await testMill();
  const ramu = await owner.customer('Ramu');
  setTime('2026-01-31 23:59:59.5');
  await owner.pay(ramu, 1);
  setTime('2026-02-01 00:10');
  await owner.pay(ramu, 2);
  const paid = async () => [
    (await owner.summary('2026-01')).paymentsPaise,
    (await owner.summary('2026-02')).paymentsPaise,
  ];
  expect(await paid()).toEqual([100, 200]);
  vi.stubEnv('TZ', 'UTC');
  expect(await paid()).toEqual([300, 0]);
});

test('a running month is compared with only the same days of the month before', async () => {
  const { owner } = await testMill('2026-03-10 10:00');
  const ramu = await owner.customer('Ramu');
  for (const [amount, day] of [
    [1, '2026-02-10'],
    [20, '2026-02-11'],
    [300, '2026-03-02'],
  ])
    await owner.pay(ramu, amount, { day });
  expect((await owner.summary('2026-03')).comparison).toMatchObject({
    isPartOfMonth: true,
    paymentsChangePaise: 29_900,
  });
});

const ZONES = ['Asia/Kolkata', 'America/Santiago', 'Pacific/Chatham', 'America/St_Johns', 'UTC'];

test.each(Array.from({ length: 15 }, (_, seed) => [seed, ZONES[seed % ZONES.length]]))(
  'history %i in %s: a month is its days, dues are the balances, and each total is its entries',
  async (seed, zone) => {
    vi.stubEnv('TZ', zone);
    const random = seeded(seed);
    const { owner, setTime } = await testMill('2026-08-10 10:00', { newId: random.id });
    for (let count = 0; count < 7; count++) await owner.customer(`Regular ${count}`);
    let now = at('2026-08-10 10:00');
    for (let step = 0; step < 400; step++) {
      // Often the same instant, and now and then exactly midnight.
      now = random.chance(0.05)
        ? core.rangeOf({ unit: 'day', day: core.dayOf(now) }).until
        : now + random.pick([0, 0, 1, 3_600_000, 40_000_000]);
      setTime(now);
      await doSomething(owner, random);
    }
    expect(await expectEqualities(owner, ['2026-07', '2026-08', '2026-09', '2026-10'])).toBeGreaterThan(5);
    // One phone can put everything right at once.
    expect(await brokenRules(owner)).toEqual([]);
    expect(await owner.toCheck()).toEqual([]);
  },
);
