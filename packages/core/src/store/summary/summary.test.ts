import { afterEach, expect, test, vi } from 'vitest';
import { doSomething, seeded } from '../../../test/randomWork';
import { allPages, at, playMonthEnd, testMill } from '../../../test/testMill';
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

const sum = (rows, valueOf) => rows.reduce((total, row) => total + valueOf(row), 0);

/** The books counted the slow way, straight from the rows, with none of the stored totals. */
async function recounter(phone) {
  const live = async (table) => (await phone.rows(table)).filter((row) => !row.deleted);
  const [deliveries, payments, adjustments, expenses] = await Promise.all(
    ['deliveries', 'payments', 'adjustments', 'expenses'].map(live),
  );
  const everyOrder = await live('orders');
  const isCancelled = (order) =>
    order.cancelledAt !== null &&
    (order.groundAt === null || order.cancelsGrinding) &&
    !deliveries.some((each) => each.orderId === order.id);
  const orders = everyOrder.filter((order) => !isCancelled(order));
  const charge = (order) => Math.floor((order.wheatGrams * order.rateMilliPerKg + 5000) / 10_000) + order.extraPaise;
  const amount = (row) => row.amountPaise;
  const changes = [
    ...orders.map((row) => [row.customerId, row.receivedAt, charge(row)]),
    ...payments.map((row) => [row.customerId, row.paidAt, -row.amountPaise]),
    ...adjustments.map((row) => [
      row.customerId,
      row.madeAt,
      row.kind === 'writeOff' ? -row.amountPaise : row.amountPaise,
    ]),
  ];
  const balancesAt = (instant) =>
    [
      ...core.groupBy(
        changes.filter(([, time]) => time < instant),
        ([id]) => id,
      ),
    ].map(([id, own]) => ({ id, balancePaise: sum(own, (change) => change[2]) }));

  function recount({ from, until }) {
    const within = (rows, field, wanted = {}) =>
      rows.filter(
        (row) =>
          row[field] !== null &&
          row[field] >= from &&
          row[field] < until &&
          Object.keys(wanted).every((key) => row[key] === wanted[key]),
      );
    const paid = (wanted) =>
      sum(within(payments, 'paidAt', wanted), amount) -
      sum(within(adjustments, 'madeAt', { kind: 'refund', ...wanted }), amount);
    const spent = (wanted) => sum(within(expenses, 'spentAt', wanted), amount);
    const closing = balancesAt(until).map((each) => each.balancePaise);
    return {
      orders: within(orders, 'receivedAt').length,
      cancelledOrders: within(everyOrder.filter(isCancelled), 'receivedAt').length,
      wheatGrams: sum(within(orders, 'receivedAt'), (row) => row.wheatGrams),
      chargesPaise: sum(within(orders, 'receivedAt'), charge),
      flourProducedGrams: sum(within(orders, 'groundAt'), (row) => row.flourProducedGrams),
      flourDeliveredGrams: sum(
        within(deliveries, 'deliveredAt').filter((row) => orders.some(({ id }) => id === row.orderId)),
        (row) => row.flourGrams,
      ),
      paymentsPaise: paid(),
      expensesPaise: spent(),
      netPaise: paid() - spent(),
      broughtForwardPaise: sum(within(adjustments, 'madeAt', { kind: 'opening' }), amount),
      writtenOffPaise: sum(within(adjustments, 'madeAt', { kind: 'writeOff' }), amount),
      byMethod: Object.fromEntries(
        core.METHODS.map((method) => [
          method,
          { paymentsPaise: paid({ method }), netPaise: paid({ method }) - spent({ method }) },
        ]),
      ),
      expensesByCategory: Object.fromEntries(core.CATEGORIES.map((category) => [category, spent({ category })])),
      dues: {
        openingPaise: sum(balancesAt(from), (each) => each.balancePaise),
        closingPaise: sum(closing, (paise) => paise),
        owedPaise: sum(closing, (paise) => Math.max(0, paise)),
        advancePaise: sum(closing, (paise) => Math.max(0, -paise)),
        largestDebts: closing
          .filter((paise) => paise > 0)
          .sort((a, b) => b - a)
          .slice(0, 5)
          .map((balancePaise) => ({ balancePaise })),
      },
    };
  }
  return { recount, balancesAt };
}

const BEHIND = [
  ['chargesPaise', ['charge'], (entry) => entry.paise],
  ['wheatGrams', ['charge'], (entry) => entry.grams],
  ['cancelledOrders', ['cancelled'], () => 1],
  ['flourProducedGrams', ['ground'], (entry) => entry.grams],
  ['flourDeliveredGrams', ['delivery'], (entry) => entry.grams],
  ['netPaise', ['payment', 'refund', 'expense'], (entry) => (entry.kind === 'payment' ? entry.paise : -entry.paise)],
  ['broughtForwardPaise', ['opening'], (entry) => entry.paise],
  ['writtenOffPaise', ['writeOff', 'writeBack'], (entry) => entry.paise],
];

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
    const { recount, balancesAt } = await recounter(owner);

    for (const name of ['2026-07', '2026-08', '2026-09', '2026-10']) {
      const month = await owner.summary(name);
      expect(month).toMatchObject(recount(month.range));
      const days = await Promise.all(month.days.map(({ day }) => owner.summary(day)));
      for (const day of days) expect(day).toMatchObject(recount(day.range));
      expect(days.flatMap((day) => day.days)).toEqual(month.days);
      for (const [figure, kinds, valueOf] of BEHIND) {
        expect(sum(days, (day) => day[figure])).toBe(month[figure]);
        expect(
          sum(await allPages((after) => core.listEntries(owner.books, { kinds, range: month.range }, after)), valueOf),
        ).toBe(month[figure]);
      }
      const dues = await allPages((offset) => core.listDues(owner.books, month.range.until, 'both', offset));
      expect(sum(dues, (line) => line.balancePaise)).toBe(month.dues.closingPaise);
      expect(sum(month.takers, (taker) => taker.takenPaise)).toBe(month.takenPaise);
    }
    expect(balancesAt(Infinity).length).toBeGreaterThan(5);
    for (const { id, balancePaise } of balancesAt(Infinity)) {
      const ledger = (await allPages((after) => core.listLedger(owner.books, id, after))).reverse();
      expect([ledger.at(-1).balancePaise, ledger[0].balancePaise - ledger[0].changePaise]).toEqual([balancePaise, 0]);
      expect((await core.readStatement(owner.books, id)).lines).toEqual(ledger.filter((line) => !line.isDeleted));
    }
  },
);
