import { expect } from 'vitest';
import * as core from '../src';
import { accountOf } from './recount';
import { sum } from './recountDebts';
import { allPages } from './testMill';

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
  const pointers = new Map((await phone.rows('customers')).map(({ id, mergedInto }) => [id, mergedInto]));
  const changes = [
    ...orders.map((row) => [row.customerId, row.receivedAt, charge(row)]),
    ...payments.map((row) => [row.customerId, row.paidAt, -row.amountPaise - row.roundOffPaise]),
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
        ([id]) => accountOf(pointers, id),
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
    const ground = within(orders, 'groundAt');
    const weighed = ground.filter((row) => row.assumedFlourGrams !== row.flourProducedGrams);
    const wheatGroundGrams = sum(ground, (row) => row.wheatGrams);
    const perKg = (paise) => Math.round((1000 * paise) / wheatGroundGrams);
    const weighedFlourGrams = sum(weighed, (row) => row.flourProducedGrams);
    const weighedWheatGrams = sum(weighed, (row) => row.wheatGrams);
    return {
      orders: within(orders, 'receivedAt').length,
      cancelledOrders: within(everyOrder.filter(isCancelled), 'receivedAt').length,
      wheatGrams: sum(within(orders, 'receivedAt'), (row) => row.wheatGrams),
      chargesPaise: sum(within(orders, 'receivedAt'), charge),
      flourProducedGrams: sum(ground, (row) => row.flourProducedGrams),
      wheatGroundGrams,
      perKg: ground.length
        ? {
            chargesPaise: perKg(sum(ground, charge)),
            electricityPaise: perKg(spent({ category: 'electricity' })),
            expensesPaise: perKg(spent()),
          }
        : null,
      weighedFlourGrams,
      weighedWheatGrams,
      yieldBps: weighed.length ? Math.round((10_000 * weighedFlourGrams) / weighedWheatGrams) : null,
      flourDeliveredGrams: sum(
        within(deliveries, 'deliveredAt').filter((row) => orders.some(({ id }) => id === row.orderId)),
        (row) => row.flourGrams,
      ),
      paymentsPaise: paid(),
      expensesPaise: spent(),
      netPaise: paid() - spent(),
      broughtForwardPaise: sum(within(adjustments, 'madeAt', { kind: 'opening' }), amount),
      writtenOffPaise: sum(within(adjustments, 'madeAt', { kind: 'writeOff' }), amount),
      roundedOffPaise: sum(within(payments, 'paidAt'), (row) => row.roundOffPaise),
      takers: [...core.groupBy(within(payments, 'paidAt'), (row) => row.createdBy)]
        .map(([memberId, own]) => ({
          takenPaise: sum(own, amount),
          cashPaise: sum(within(payments, 'paidAt', { createdBy: memberId, method: 'cash' }), amount),
        }))
        .sort((a, b) => b.takenPaise - a.takenPaise),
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
  ['roundedOffPaise', ['payment'], (entry) => entry.roundOffPaise, 'rounded'],
  ['weighedFlourGrams', ['ground'], (entry) => entry.grams, 'weighed'],
  ['wheatGroundGrams', ['ground'], (entry) => entry.groundWheatGrams],
  ['groundChargesPaise', ['ground'], (entry) => entry.paise],
  ['broughtForwardPaise', ['opening'], (entry) => entry.paise],
  ['writtenOffPaise', ['writeOff', 'writeBack'], (entry) => entry.paise],
];

const COMPARED = ['wheatGrams', 'chargesPaise', 'paymentsPaise', 'expensesPaise', 'netPaise'];

/** The earlier periods' own limits are tested with the calendar. */
function comparisonsOf(summary, recount, now) {
  const figures = (valueOf) => Object.fromEntries(COMPARED.map((name) => [name, valueOf(name)]));
  return (summary.period.unit === 'day' ? [1] : [1, 12])
    .map((stepsBack) => recount(core.rangeOfCut(core.earlierPeriod(summary.period, stepsBack, now))))
    .filter((then) => COMPARED.some((name) => then[name]))
    .map((then) => ({ earlier: figures((name) => then[name]), change: figures((name) => summary[name] - then[name]) }));
}

/** A month is its days, dues are the balances, and each total is its entries. Returns how many ledgers it added up. */
export async function expectEqualities(phone, months) {
  const { recount, balancesAt } = await recounter(phone);

  for (const name of months) {
    const month = await phone.summary(name);
    const days = await Promise.all(month.days.map(({ day }) => phone.summary(day)));
    for (const summary of [month, ...days]) {
      const comparisons = comparisonsOf(summary, recount, core.nowIn(phone.books));
      expect(summary).toMatchObject({ ...recount(summary.range), comparisons });
    }
    expect(days.flatMap((day) => day.days)).toEqual(month.days);
    for (const [figure, kinds, valueOf, only] of BEHIND) {
      expect(sum(days, (day) => day[figure])).toBe(month[figure]);
      expect(
        sum(
          await allPages((after) => core.listEntries(phone.books, { kinds, only, range: month.range }, after)),
          valueOf,
        ),
      ).toBe(month[figure]);
    }
    const dues = await allPages((offset) => core.listDues(phone.books, month.range.until, 'both', offset));
    expect(sum(dues, (line) => line.balancePaise)).toBe(month.dues.closingPaise);
  }
  for (const { id, balancePaise } of balancesAt(Infinity)) {
    const ledger = (await allPages((after) => core.listLedger(phone.books, id, after))).reverse();
    expect([ledger.at(-1).balancePaise, ledger[0].balancePaise - ledger[0].changePaise]).toEqual([balancePaise, 0]);
    expect((await core.readStatement(phone.books, id)).lines).toEqual(ledger.filter((line) => !line.isDeleted));
  }
  return balancesAt(Infinity).length;
}
