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
    comparisons: [],
    // Only Ramu's 40 kg was ground, so Sita's charge is not in it.
    perKg: { chargesPaise: 275, electricityPaise: 1250, expensesPaise: 1438 },
  });
  expect((await mill.owner.summary('2026-01-31')).comparisons).toMatchObject([
    { span: { day: '2026-01-30' }, change: { wheatGrams: -20_000, paymentsPaise: 16_500, netPaise: -41_000 } },
  ]);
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

test('a running day or month is compared only up to the same time, and a month with last year too', async () => {
  const { owner, setTime } = await testMill('2025-03-01 10:00');
  const ramu = await owner.customer('Ramu');
  const early = ['2025-03-10 12:30', '2026-02-10 12:30', '2026-03-09 12:30'];
  for (const time of early) {
    setTime(`${time}:59`);
    await owner.intake(ramu, 10);
    await owner.pay(ramu, 1);
    setTime(at(time) + 60_000);
    await owner.intake(ramu, 500);
    await owner.pay(ramu, 20);
  }
  setTime('2026-03-10 12:30');
  const earlier = { wheatGrams: 10_000, paymentsPaise: 100 };
  expect((await owner.summary('2026-03-10')).comparisons).toMatchObject([{ earlier, firstJobDay: null }]);
  expect((await owner.summary('2026-03')).comparisons).toMatchObject([
    { span: { day: '2026-02-01' }, earlier, change: { wheatGrams: 500_000, netPaise: 2000 }, firstJobDay: null },
    { span: { day: '2025-03-01' }, earlier, firstJobDay: '2025-03-10' },
  ]);
});

const ZONES = ['Asia/Kolkata', 'America/Santiago', 'Pacific/Chatham', 'America/St_Johns', 'UTC'];

test.each(Array.from({ length: 15 }, (_, seed) => [seed, ZONES[seed % ZONES.length]]))(
  'history %i in %s: a month is its days, dues are the balances, and each total is its entries',
  async (seed, zone) => {
    vi.stubEnv('TZ', zone);
    const random = seeded(seed);
    const { owner, setTime } = await testMill('2026-08-10 10:00', { newId: random.id });
    for (let count = 0; count < 7; count++) await owner.customer(`Regular ${count}`);
    // Dues are added up from the closer end of the books. An old first job makes that the last end, for every month.
    if (seed % 2) await owner.intake(await owner.customer('First'), 1, { day: '2024-01-01' });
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
