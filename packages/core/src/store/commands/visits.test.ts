import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, test } from 'vitest';
import { kg, refusalOn, rupees, testMill } from '../../../test/testMill';
import * as core from '../..';

const { WALK_IN_ID } = core;

let owner, staff, hire, setTime, share, ramu;

beforeEach(async () => {
  ({ owner, staff, hire, setTime, share } = await testMill());
  ramu = await owner.customer('Ramu');
  await share();
});

const cash = (amount, roundOff = 0) => ({
  amountPaise: rupees(amount),
  roundOffPaise: rupees(roundOff),
  method: 'cash',
});

/** 40.5 kg is charged ₹101.25. */
const job = (phone, customerId, payment, more = {}, id = randomUUID()) =>
  core.doWholeJob(phone.books, id, { customerId, wheatGrams: kg(40.5), extraPaise: 0, note: '', payment, ...more });

const give = (phone, orderIds, payment, more = {}, id = randomUUID()) =>
  core.giveFlour(phone.books, id, { bags: orderIds.map((orderId) => ({ orderId })), payment, ...more });

const live = async (phone, table) => (await phone.rows(table)).filter(({ deleted }) => !deleted);

const moneyOf = async (phone) =>
  (await live(phone, 'payments'))
    .map(({ amountPaise, roundOffPaise }) => [amountPaise / 100, roundOffPaise / 100])
    .sort(([a], [b]) => a - b);

async function expectInStep() {
  await share();
  for (const table of ['orders', 'deliveries', 'payments', 'adjustments'])
    expect(await staff.rows(table)).toEqual(await owner.rows(table));
  expect(await core.listRefusals(staff.books)).toEqual([]);
  expect(await owner.toCheck()).toEqual([]);
}

describe('the whole job in one save', () => {
  test('is one action, made once however often it is tapped, with flour that is assumed unless typed', async () => {
    const id = randomUUID();
    const [visit, again] = await Promise.all([0, 1].map(() => job(staff, ramu, cash(101, 0.25), {}, id)));
    expect([again, await staff.pending(), await staff.balance(ramu)]).toEqual([undefined, 1, 0]);
    expect(await core.readVisit(staff.books, visit)).toMatchObject({
      order: { status: 'delivered', flourDeliveredGrams: 39_300, assumedFlourGrams: 39_300 },
      ...cash(101, 0.25),
      owedPaise: 0,
      stands: true,
    });
    const weighed = await core.readVisit(staff.books, await job(staff, ramu, undefined, { flourGrams: 39_300 }));
    expect([core.isFlourAssumed(weighed.order), weighed.owedPaise]).toEqual([false, 10_125]);
    await expectInStep();
  });

  test('writes nothing when its last step is refused', async () => {
    expect(await refusalOn(staff, () => job(staff, ramu, cash(95, 6.25)))).toBe('round_off_above_limit at amountPaise');
    expect(await refusalOn(staff, () => job(staff, ramu, cash(101), { flourGrams: kg(41) }))).toMatch(/^flour_above/);
    expect(await refusalOn(staff, () => job(staff, ramu, cash(101), { day: '2026-01-29' }))).toBe('owner_only at day');
  });

  test('back-dated, has every step on that day, in order', async () => {
    await owner.intake(ramu, 2, { day: '2026-01-19' });
    await owner.pay(ramu, 5, { day: '2026-01-20' });
    await job(owner, ramu, cash(101, 0.25), { day: '2026-01-20' });
    const [delivery] = await owner.rows('deliveries');
    const order = await owner.row('orders', delivery.orderId);
    const payment = (await owner.rows('payments')).find(({ orderId }) => orderId);
    const times = [order.receivedAt, order.groundAt, delivery.deliveredAt, payment.paidAt];
    expect(times.map(core.dayOf)).toEqual(Array(4).fill('2026-01-20'));
    expect(times).toEqual([...times].sort());
    await expectInStep();
  });

  test.each([
    [40_500, 9700, 39_300],
    [10_700, 9000, 9650],
    [20, 9700, 19],
    [1030, 10_000, 1030],
    [1, 100, 1],
  ])('%i g of wheat at %i basis points is expected to give %i g', (wheatGrams, yieldBps, flourGrams) => {
    expect(core.expectedFlourGrams(wheatGrams, yieldBps)).toBe(flourGrams);
  });

  test('assumed flour and its hand-over follow a corrected wheat, and give way to a real weight', async () => {
    const [id] = (await job(owner, ramu, undefined, { wheatGrams: kg(400) })).orderIds;
    await core.editOrder(owner.books, id, { wheatGrams: kg(40) });
    const delivered = (flourDeliveredGrams, assumedFlourGrams) => ({
      status: 'delivered',
      flourDeliveredGrams,
      assumedFlourGrams,
    });
    expect(await owner.row('orders', id)).toMatchObject(delivered(38_800, 38_800));
    setTime('2026-01-31 10:00');
    const copy = randomUUID();
    await core.enterOrderAgain(owner.books, copy, id, { wheatGrams: kg(50) });
    expect(await owner.row('orders', copy)).toMatchObject(delivered(48_500, 48_500));

    const [today] = (await job(owner, ramu)).orderIds;
    await owner.grind(today, 39);
    expect(await owner.row('orders', today)).toMatchObject(delivered(39_000, null));
    const lighter = () => core.editOrder(owner.books, today, { wheatGrams: kg(30) });
    expect(await refusalOn(owner, lighter)).toBe('wheat_below_flour at wheatGrams');
    await expectInStep();
  });
});

describe('Undo', () => {
  test.each([false, true])('by staff takes back the whole job, with nothing to check (synced: %s)', async (synced) => {
    await owner.intake(ramu, 10);
    await owner.adjust(ramu, 'writeOff', 25);
    await share();
    const before = await owner.summary('2026-01-30');
    const visit = await job(staff, ramu, cash(120));
    if (synced) await share();
    const pending = await staff.pending();
    await core.undoVisit(staff.books, visit);
    expect([await staff.pending(), (await core.readVisit(staff.books, visit)).stands]).toEqual([pending + 1, false]);
    await expectInStep();
    expect((await owner.summary('2026-01-30')).totals).toEqual(before.totals);
    expect([await owner.balance(ramu), await live(owner, 'deliveries')]).toEqual([0, []]);
  });

  test('of a bag that was left is refused once it has been worked on', async () => {
    const input = { customerId: ramu, wheatGrams: kg(10), extraPaise: 0, note: '' };
    const visit = await core.leaveBag(staff.books, randomUUID(), input);
    await staff.grind(visit.orderIds[0], 9.7);
    expect(await refusalOn(staff, () => core.undoVisit(staff.books, visit))).toBe('worked_on_since');
    expect((await core.readVisit(staff.books, visit)).stands).toBe(false);
  });
});

describe('bringing a job back', () => {
  const takings = async () => {
    const { chargesPaise, takenPaise, refundsPaise, roundedOffPaise, flourDeliveredGrams } =
      await owner.summary('2026-01');
    return { chargesPaise, takenPaise, refundsPaise, roundedOffPaise, flourDeliveredGrams };
  };

  test.each([
    ['undone', () => ramu, (visit) => core.undoVisit(staff.books, visit)],
    [
      'a stranger’s and deleted',
      () => WALK_IN_ID,
      (visit) => core.deleteEntry(staff.books, 'orders', visit.orderIds[0]),
    ],
  ])('brings back all that went with it, when it was %s', async (_, customer, remove) => {
    const visit = await job(staff, customer(), cash(101, 0.25));
    await share();
    const before = await takings();
    setTime('2026-01-30 10:01');
    await remove(visit);
    await share();
    setTime('2026-01-31 09:00');
    await core.bringBackEntry(owner.books, 'orders', visit.orderIds[0]);
    expect([await takings(), await owner.balance(customer())]).toEqual([before, 0]);
    await expectInStep();
  });

  async function deleteAndBringBack(table, id, meanwhile = async () => undefined) {
    setTime('2026-01-31 09:00');
    await core.deleteEntry(owner.books, table, id);
    setTime('2026-01-31 09:01');
    await meanwhile();
    setTime('2026-01-31 09:02');
    await core.bringBackEntry(owner.books, table, id);
  }

  test.each([
    ['let go for it', (orderId) => owner.pay(ramu, 101, { orderId, roundOffPaise: 25 })],
    ['kept for it', (orderId) => owner.pay(ramu, 102, { orderId, roundOffPaise: -75 })],
    ['let go for the whole balance', () => owner.pay(ramu, 100, { roundOffPaise: 125 })],
    ['written off', () => owner.adjust(ramu, 'writeOff', 101.25)],
    [
      'written off, with an older debt',
      () => owner.adjust(ramu, 'opening', 5).then(() => owner.adjust(ramu, 'writeOff', 106.25)),
    ],
    ['written off and then paid', () => owner.adjust(ramu, 'writeOff', 101.25).then(() => owner.pay(ramu, 60))],
  ])('owes nothing again of what was %s', async (_, settle) => {
    const orderId = await owner.intake(ramu, 40.5);
    await settle(orderId);
    await deleteAndBringBack('orders', orderId);
    expect(await owner.balance(ramu)).toBe(0);
    await expectInStep();
  });

  test('has its like in a paper-book balance that was written off', async () => {
    const id = await owner.adjust(ramu, 'opening', 500);
    await owner.adjust(ramu, 'writeOff', 500);
    await deleteAndBringBack('adjustments', id);
    expect(await owner.balance(ramu)).toBe(0);
  });

  test('leaves out the round-off of a payment whose amount has changed since', async () => {
    const { made } = await job(owner, ramu, cash(101, 0.25));
    const change = () => core.editPayment(owner.books, made.payments[0], { amountPaise: 5000 });
    await deleteAndBringBack('orders', made.orders[0], change);
    expect(await owner.balance(ramu)).toBe(51.25);
  });

  test('leaves out a payment that was deleted by itself', async () => {
    const { made } = await job(owner, ramu, cash(101, 0.25));
    await core.deleteEntry(owner.books, 'payments', made.payments[0]);
    setTime('2026-01-30 10:01');
    await core.deleteEntry(owner.books, 'orders', made.orders[0]);
    await core.bringBackEntry(owner.books, 'orders', made.orders[0]);
    expect(await owner.balance(ramu)).toBe(101.25);
  });
});

describe('Give flour', () => {
  test('hands over the chosen bags of any day, pays each, and can be undone by staff', async () => {
    await owner.adjust(ramu, 'opening', 1285);
    const bags = [await owner.intake(ramu, 10.5), await owner.intake(ramu, 10.2), await owner.intake(ramu, 8)];
    await owner.grind(bags[1], 9.9);
    await owner.deliver(bags[1], 4);
    setTime('2026-02-02 10:00');
    await share();
    const open = await core.readOpenBags(staff.books, ramu);
    const chosen = open.bags.filter(({ id }) => id !== bags[2]);
    expect(core.duesForBags(ramu, open.balancePaise, chosen)).toEqual({ job: 5175, all: 135_675 });

    const id = randomUUID();
    const [visit] = await Promise.all([0, 1].map(() => give(staff, bags.slice(0, 2), cash(52, -0.25), {}, id)));
    expect(await moneyOf(staff)).toEqual([
      [25.75, -0.25],
      [26.25, 0],
    ]);
    expect(await core.readStock(staff.books)).toMatchObject({ openOrders: 1, flourHeldGrams: 0 });
    expect(await staff.balance(ramu)).toBe(1305);
    await expectInStep();
    expect(await refusalOn(staff, () => give(staff, [bags[2], bags[0]]))).toBe('order_finished');

    await core.undoVisit(staff.books, visit);
    await expectInStep();
    expect(await core.readStock(owner.books)).toMatchObject({ openOrders: 3, flourHeldGrams: 10_200 + 5900 });
    expect(await owner.balance(ramu)).toBe(1356.75);
  });

  test('asks nothing for an older bag that a payment with no order has covered', async () => {
    const older = await owner.intake(ramu, 20);
    setTime('2026-01-31 10:00');
    await owner.intake(ramu, 24);
    await owner.pay(ramu, 50);
    expect(await core.readPayersDues(owner.books, { customerId: ramu, orderId: older })).toEqual({ job: 0, all: 6000 });
  });

  test('refuses no bags, and the bags of two customers', async () => {
    const bags = [await owner.intake(ramu, 10), await owner.intake(await owner.customer('Sita'), 10)];
    expect(await refusalOn(owner, () => give(owner, []))).toBe('no_bag_chosen');
    expect(await refusalOn(owner, () => give(owner, bags))).toBe('order_of_another_customer');
  });
});

describe('round-offs', () => {
  const asStaff = (limitPaise = 500) => ({ actor: { role: 'staff' }, limitPaise });

  test.each([
    [10_125, 'cash', 500, [10_100, 25]],
    [10_150, 'cash', 500, [10_200, -50]],
    [10_125, 'upi', 500, [10_125, 0]],
    [10_125, 'cash', 0, [10_125, 0]],
    [30, 'cash', 500, [100, -70]],
    [0, 'cash', 500, [0, 0]],
    [-2000, 'cash', 500, [0, 0]],
  ])('%i paise due by %s, with a limit of %i, is proposed as %j', (duePaise, method, limitPaise, expected) => {
    expect(Object.values(core.proposedTender(duePaise, method, asStaff(limitPaise)))).toEqual(expected);
  });

  test('are offered to staff up to the limit, either way', () => {
    const offers = [9625, 9624, 10_625, 10_626, 0].map((paise) => core.roundOffTo(10_125, paise, asStaff()));
    expect(offers).toEqual([500, 0, -500, 0, 0]);
  });

  test('never invent an advance or a debt', async () => {
    const refusal = (amount, roundOff) => refusalOn(owner, () => owner.pay(ramu, amount, cash(amount, roundOff)));
    const notDue = 'round_off_not_due at amountPaise';
    expect([await refusal(10, 1), await refusal(10, -1)]).toEqual([notDue, notDue]);
    await owner.intake(ramu, 40);
    expect([await refusal(99, 1.01), await refusal(101, -1.01)]).toEqual([notDue, notDue]);
    await owner.pay(ramu, 120);
    expect(await refusalOn(owner, () => job(owner, ramu, cash(101, 0.25)))).toBe(notDue);
    await job(owner, ramu, cash(81, 0.25));
    expect(await owner.balance(ramu)).toBe(0);
  });

  test('go when the amount or the customer is changed, and stay with the method', async () => {
    const sita = await owner.customer('Sita');
    await owner.intake(ramu, 40.5);
    const id = await owner.pay(ramu, 100, cash(100, 1.25));
    const after = async (changes) => {
      await core.editPayment(owner.books, id, changes);
      return [await owner.balance(ramu), await owner.balance(sita)];
    };
    expect(await after({ method: 'upi' })).toEqual([0, 0]);
    expect(await after({ amountPaise: 10_100 })).toEqual([0.25, 0]);
    expect(await after({ roundOffPaise: 25 })).toEqual([0, 0]);
    expect(await after({ customerId: sita })).toEqual([101.25, -101]);
  });

  test.each([
    ['cancelled', (id) => core.cancelOrder(owner.books, id), -101],
    ['deleted', (id) => core.deleteEntry(owner.books, 'orders', id), -101],
    ['made cheaper', (id) => core.editOrder(owner.books, id, { wheatGrams: kg(40) }), -1],
  ])('go when their order is %s, so the advance is what was really paid', async (_, change, balance) => {
    for (const isLinked of [true, false]) {
      const customer = await owner.customer('Sita');
      const id = await owner.intake(customer, 40.5);
      await owner.pay(customer, 101, { roundOffPaise: 25, orderId: isLinked ? id : null });
      await change(id);
      expect(await owner.balance(customer)).toBe(balance);
    }
  });

  test('go when another job that the same payment cleared is cancelled', async () => {
    const waiting = await owner.intake(ramu, 4.1);
    await job(owner, ramu, cash(60, 0.25), { wheatGrams: kg(20) });
    expect(await core.cancelOrder(owner.books, waiting)).toEqual({ refundablePaise: 1000 });
  });

  test('stay when an earlier job that was already cancelled is deleted', async () => {
    const cancelled = await owner.intake(ramu, 10);
    await core.cancelOrder(owner.books, cancelled);
    await owner.intake(ramu, 40.5);
    await owner.pay(ramu, 101, { roundOffPaise: 25 });
    await owner.pay(ramu, 500);
    await core.deleteEntry(owner.books, 'orders', cancelled);
    expect(await owner.balance(ramu)).toBe(-500);
  });

  test('stay when a forgotten job from before them is entered and undone', async () => {
    await owner.intake(ramu, 40.5);
    await owner.pay(ramu, 101, { roundOffPaise: 25 });
    await owner.pay(ramu, 500);
    setTime('2026-01-31 10:00');
    await core.undoVisit(owner.books, await job(owner, ramu, undefined, { day: '2026-01-20' }));
    expect(await owner.balance(ramu)).toBe(-500);
  });

  test('stay out of a payment that is brought back after its debt was paid again', async () => {
    await owner.intake(ramu, 40.5);
    const first = await owner.pay(ramu, 101, { roundOffPaise: 25 });
    await core.deleteEntry(owner.books, 'payments', first);
    await owner.pay(ramu, 101, { roundOffPaise: 25 });
    await core.bringBackEntry(owner.books, 'payments', first);
    expect(await owner.balance(ramu)).toBe(-101);
  });
});

describe('walk-ins', () => {
  test('each job stands alone, and is paid exactly by its hand-over', async () => {
    const waiting = await staff.intake(WALK_IN_ID, 100);
    expect(await refusalOn(staff, () => job(staff, WALK_IN_ID))).toBe('walk_in_unpaid at amountPaise');
    expect(await refusalOn(staff, () => job(staff, WALK_IN_ID, cash(101)))).toBe('walk_in_unpaid at amountPaise');
    expect(await refusalOn(staff, () => job(staff, WALK_IN_ID, cash(110)))).toBe('walk_in_overpaid at amountPaise');
    expect(await refusalOn(staff, () => staff.pay(WALK_IN_ID, 10))).toBe('walk_in_needs_order');
    const visit = await job(staff, WALK_IN_ID, cash(101, 0.25));
    expect((await core.readVisit(staff.books, visit)).owedPaise).toBe(0);
    const raise = () => core.editPayment(staff.books, visit.made.payments[0], { amountPaise: 11_000 });
    expect(await refusalOn(staff, raise)).toBe('walk_in_overpaid at amountPaise');

    await staff.grind(waiting, 97);
    expect(await refusalOn(staff, () => staff.deliver(waiting, 10))).toBe('walk_in_unpaid at amountPaise');
    await job(staff, WALK_IN_ID, undefined, { wheatGrams: 1 });
    await expectInStep();
  });

  test('any staff move an earlier day’s job, with its payment, to a name', async () => {
    const [first, second] = [await owner.intake(WALK_IN_ID, 40), await owner.intake(WALK_IN_ID, 20)];
    await owner.pay(WALK_IN_ID, 30, { orderId: first });
    setTime('2026-02-02 10:00');
    await share();
    await give(staff, [first], cash(10), { namedCustomerId: ramu });
    expect(await staff.balance(ramu)).toBe(60);
    await core.nameWalkIn(staff.books, second, ramu);
    const sita = await staff.customer('Sita');
    expect(await refusalOn(staff, () => core.nameWalkIn(staff.books, second, sita))).toBe('already_named');
    await expectInStep();
    expect([await owner.balance(ramu), await owner.balance(WALK_IN_ID)]).toEqual([110, 0]);
  });

  test('an unpaid job that is handed over cannot be moved to Walk-in', async () => {
    const [id] = (await job(owner, ramu)).orderIds;
    const move = () => core.editOrder(owner.books, id, { customerId: WALK_IN_ID });
    expect(await refusalOn(owner, move)).toBe('walk_in_unpaid at amountPaise');
  });

  test('a closed job that two phones took money for is refunded what was really paid, once', async () => {
    const orderId = await owner.intake(WALK_IN_ID, 40.5);
    await share();
    await owner.pay(WALK_IN_ID, 101, { orderId, roundOffPaise: 25 });
    await give(staff, [orderId], cash(101, 0.25));
    await share();
    setTime('2026-02-02 10:00');
    expect(await refusalOn(staff, () => core.refundWalkIn(staff.books, orderId))).toMatch(/not_yours|not_today/);
    for (const paise of [10_100, 0]) expect(await core.refundWalkIn(owner.books, orderId)).toBe(paise);
    expect(await core.readWalkInJob(owner.books, orderId)).toEqual({ unpaidPaise: 0, refundedPaise: 10_100 });
    await expectInStep();
  });

  test('a closed job that is left owing is paid, or entered again under a name', async () => {
    const visit = await job(owner, WALK_IN_ID, cash(101, 0.25));
    const [orderId] = visit.orderIds;
    await core.deleteEntry(owner.books, 'payments', visit.made.payments[0]);
    setTime('2026-02-02 10:00');
    await owner.pay(WALK_IN_ID, 50, { orderId });
    await core.enterOrderAgain(owner.books, randomUUID(), orderId, { customerId: ramu });
    expect([await owner.balance(ramu), await owner.balance(WALK_IN_ID)]).toEqual([51.25, 0]);
  });

  test('a cancelled or deleted job leaves none of its money behind', async () => {
    const paidBag = async (phone) => {
      const orderId = await phone.intake(WALK_IN_ID, 40.5);
      await phone.pay(WALK_IN_ID, 101, { orderId, roundOffPaise: 25, method: 'upi' });
      return orderId;
    };
    await core.cancelOrder(staff.books, await paidBag(staff));
    await core.deleteEntry(staff.books, 'orders', await paidBag(staff));
    const id = await paidBag(staff);
    await share();
    const mohan = await hire('Mohan');
    expect(await refusalOn(mohan, () => core.cancelOrder(mohan.books, id))).toBe('walk_in_paid');

    expect(await core.cancelOrder(owner.books, id)).toEqual({ refundablePaise: 0 });
    expect(await live(owner, 'adjustments')).toMatchObject([{ kind: 'refund', amountPaise: 10_100, method: 'upi' }]);
    await expectInStep();
    expect(await owner.balance(WALK_IN_ID)).toBe(0);

    setTime('2026-02-02 10:00');
    const orderId = randomUUID();
    await core.enterOrderAgain(owner.books, orderId, id, {});
    expect((await core.readPayersDues(owner.books, { customerId: WALK_IN_ID, orderId })).job).toBe(10_125);
  });
});
