import { beforeEach, describe, expect, test } from 'vitest';
import { at, exported, refusalOn, sourceOf, testMill } from '../../../test/testMill';
import * as core from '../..';

let owner, staff, setTime, share, ramu, sita;

beforeEach(async () => {
  ({ owner, staff, setTime, share } = await testMill());
  [ramu, sita] = [await owner.customer('Ramu'), await owner.customer('Sita')];
  await share();
});

const balances = (phone = owner) => Promise.all([ramu, sita].map(phone.balance));
const ledger = async (id = ramu) =>
  (await core.readStatement(owner.books, id)).lines.map(({ kind, balancePaise }) => `${kind} ${balancePaise / 100}`);
const writtenOff = async (period) => (await owner.summary(period)).writtenOffPaise / 100;
const refusal = (work) => refusalOn(owner, work);

/** A job of ₹100, paid at the hand-over. */
async function paidOrder(phone = owner, more = {}) {
  const order = await phone.intake(ramu, 40, more);
  await phone.grind(order, 39, more);
  await phone.deliver(order, 39, { payment: { amountPaise: 10_000, method: 'cash' }, ...more });
  return order;
}

describe('a correction carries what hangs on it', () => {
  test('an order takes its payments to another customer', async () => {
    await core.editOrder(owner.books, await paidOrder(), { customerId: sita });
    expect([await balances(), await ledger(ramu)]).toEqual([[0, 0], []]);
  });

  test("staff move their own payment with it, and are sent to the Owner for someone else's", async () => {
    const [own, other] = [await staff.intake(ramu, 10), await staff.intake(ramu, 10)];
    await staff.pay(ramu, 25, { orderId: own });
    await share();
    await owner.pay(ramu, 25, { orderId: other });
    await share();
    await core.editOrder(staff.books, own, { customerId: sita });
    expect(await refusalOn(staff, () => core.editOrder(staff.books, other, { customerId: sita }))).toBe(
      'payment_not_yours',
    );
    await share();
    expect([await balances(), await owner.toCheck()]).toEqual([[0, 0], []]);
  });

  test('a payment that is brought back follows the order that moved meanwhile', async () => {
    const order = await owner.intake(ramu, 10);
    const paid = await owner.pay(ramu, 25, { orderId: order });
    await core.deleteEntry(owner.books, 'payments', paid);
    await core.editOrder(owner.books, order, { customerId: sita });
    await core.bringBackEntry(owner.books, 'payments', paid);
    expect(await balances()).toEqual([0, 0]);
  });

  test.each([
    ['nothing', 0, 0, 0],
    ['part', 0, 10, 10],
    ['more than its charge', 0, 30, 30],
    ['all, by someone with older dues', 20, 25, 5],
  ])('cancelling an order of which %s was paid offers that refund', async (_, owed, paid, refundable) => {
    if (owed) await owner.adjust(ramu, 'opening', owed);
    const order = await owner.intake(ramu, 10);
    if (paid) await owner.pay(ramu, paid, { orderId: order });
    expect(await core.cancelOrder(owner.books, order)).toEqual({ refundablePaise: refundable * 100 });
  });

  test('a refund above the advance is saved only once it is confirmed', async () => {
    await owner.pay(ramu, 25);
    expect(await refusal(() => owner.adjust(ramu, 'refund', 5000))).toBe('more_than_advance at amountPaise');
    const refund = await owner.adjust(ramu, 'refund', 25);
    const raise = (more) => core.editAdjustment(owner.books, refund, { amountPaise: 2501, ...more });
    expect(await refusal(raise)).toBe('more_than_advance at amountPaise');
    await raise({ isExcessConfirmed: true });
    expect(await owner.balance(ramu)).toBe(0.01);
  });

  test('a corrected delivery cannot exceed the flour, nor can one that is brought back', async () => {
    const order = await owner.intake(ramu, 10);
    await owner.grind(order, 9);
    const [first, second] = [await owner.deliver(order, 4), await owner.deliver(order, 4)];
    const correct = (flourGrams) => core.editDelivery(owner.books, second, { flourGrams });
    expect(await refusal(() => correct(5001))).toBe('more_than_held at flourGrams');
    await core.deleteEntry(owner.books, 'deliveries', first);
    await correct(9000);
    expect(await refusal(() => core.bringBackEntry(owner.books, 'deliveries', first))).toBe(
      'more_than_held at flourGrams',
    );
  });
});

describe('a write-off forgives only what is owed', () => {
  let order, writeOff;
  beforeEach(async () => {
    order = await owner.intake(ramu, 40);
    setTime('2026-01-31 10:00');
    writeOff = await owner.adjust(ramu, 'writeOff', 100);
    setTime('2026-02-05 10:00');
  });

  test.each([
    ['the job is cancelled', () => core.cancelOrder(owner.books, order), 0],
    ['the job is deleted', () => core.deleteEntry(owner.books, 'orders', order), 0],
    ["the job was someone else's", () => core.editOrder(owner.books, order, { customerId: sita }), 0],
    ['the debt is corrected down', () => core.editOrder(owner.books, order, { wheatGrams: 16_000 }), 40],
    ['a forgotten payment came before it', () => owner.pay(ramu, 30, { day: '2026-01-30' }), 70],
  ])('it shrinks when %s', async (_, correct, forgiven) => {
    await correct();
    expect([await owner.balance(ramu), await writtenOff('2026-01'), await writtenOff('2026-02')]).toEqual([
      0,
      forgiven,
      0,
    ]);
    expect((await ledger()).join()).not.toContain('-');
  });

  test('a payment takes it back on its own day, and that follows the payment wherever it goes', async () => {
    const paid = await owner.pay(ramu, 60);
    expect(await ledger()).toEqual(['charge 100', 'writeOff 0', 'writeBack 60', 'payment 0']);
    expect([await writtenOff('2026-01'), await writtenOff('2026-02-05')]).toEqual([100, -60]);
    expect(await refusal(() => core.deleteEntry(owner.books, 'adjustments', paid))).toBe('follows_payment');
    await core.editPayment(owner.books, paid, { amountPaise: 13_000, day: '2026-02-03' });
    expect([await owner.balance(ramu), await writtenOff('2026-02-03'), await writtenOff('2026-02-05')]).toEqual([
      -30, -100, 0,
    ]);
    await core.editPayment(owner.books, paid, { customerId: sita });
    expect([await balances(), await writtenOff('2026-02')]).toEqual([[0, -130], 0]);
  });

  test('deleting it takes away what a payment took back', async () => {
    await owner.pay(ramu, 100);
    await core.deleteEntry(owner.books, 'adjustments', writeOff);
    expect(await ledger()).toEqual(['charge 100', 'payment 0']);
  });

  test('paying for a later job leaves it alone', async () => {
    await paidOrder();
    expect([await owner.balance(ramu), await writtenOff('2026-02')]).toEqual([0, 0]);
  });

  test('it cannot be dated before the debt', async () => {
    await owner.intake(sita, 40);
    expect(await refusal(() => owner.adjust(sita, 'writeOff', 100, { day: '2026-02-04' }))).toBe(
      'not_owed_then at day',
    );
    expect(await refusal(() => core.editAdjustment(owner.books, writeOff, { day: '2026-01-29' }))).toBe(
      'not_owed_then at day',
    );
  });

  test('when staff take the payment it is listed, even after a new job has used the advance up', async () => {
    await share();
    await staff.pay(ramu, 100);
    setTime('2026-02-05 11:00');
    await staff.intake(ramu, 40);
    await share();
    const [item, ...others] = await core.listToCheck(owner.books);
    expect([item, others]).toMatchObject([{ kind: 'writeOff', customerName: 'Ramu', paise: 10_000 }, []]);
    await core.putRight(owner.books, item);
    await share();
    expect([await staff.balance(ramu), await writtenOff('2026-02'), await core.countToCheck(owner.books)]).toEqual([
      100, -100, 0,
    ]);
  });
});

describe('dates keep their order', () => {
  test('a forgotten December job is all in December, in its natural order and with no time of day', async () => {
    await paidOrder(owner, { day: '2025-12-20' });
    expect(await owner.summary('2025-12')).toMatchObject({
      flourProducedGrams: 39_000,
      yieldBps: 9750,
      paymentsPaise: 10_000,
    });
    expect((await owner.summary('2026-01')).hasEntries).toBe(false);
    expect(await ledger()).toEqual(['charge 100', 'delivery 100', 'payment 0']);
    expect((await core.readStatement(owner.books, ramu)).lines.map(({ dayOnly }) => dayOnly)).toEqual([
      true,
      true,
      true,
    ]);
  });

  test.each(['00:00', '02:00', '15:00', '23:59:59.999'])(
    'a back-dated payment follows a job from %s, and a back-dated job precedes a payment from then',
    async (time) => {
      setTime(`2026-01-31 ${time}`);
      await owner.intake(ramu, 40);
      await owner.pay(sita, 100);
      setTime('2026-02-01 09:00');
      await owner.pay(ramu, 100, { day: '2026-01-31' });
      await owner.intake(sita, 40, { day: '2026-01-31' });
      for (const id of [ramu, sita]) expect(await ledger(id)).toEqual(['charge 100', 'payment 0']);
      expect(await owner.summary('2026-01-31')).toMatchObject({ chargesPaise: 20_000, paymentsPaise: 20_000 });
    },
  );

  test('no step can be dated on the wrong side of another', async () => {
    const order = await owner.intake(ramu, 40, { day: '2026-01-10' });
    expect(await refusal(() => owner.grind(order, 39, { day: '2026-01-09' }))).toBe('before_intake at day');
    await owner.grind(order, 39, { day: '2026-01-12' });
    expect(await refusal(() => owner.deliver(order, 1, { day: '2026-01-11' }))).toBe('before_grinding at day');
    const delivery = await owner.deliver(order, 1, { day: '2026-01-14' });
    expect(await refusal(() => core.editDelivery(owner.books, delivery, { day: '2026-01-01' }))).toBe(
      'before_intake at day',
    );
    expect(await refusal(() => owner.grind(order, 39, { day: '2026-01-15' }))).toBe('after_delivery at day');
    expect(await refusal(() => owner.grind(order, 39, { day: '2026-01-30' }))).toBe('after_delivery at day');
    expect(await refusal(() => core.editOrder(owner.books, order, { day: '2026-01-13' }))).toBe(
      'after_grinding at day',
    );
  });

  test('a paper-book balance stands first, in past reports too, and there is only one', async () => {
    await owner.pay(ramu, 100, { day: '2026-01-05' });
    const opening = await owner.adjust(ramu, 'opening', 500);
    await owner.pay(ramu, 50, { day: '2025-06-05' });
    expect(await ledger()).toEqual(['opening 500', 'payment 450', 'payment 350']);
    expect((await owner.summary('2025-06')).dues).toMatchObject({ openingPaise: 50_000, advancePaise: 0 });
    expect(await refusal(() => owner.adjust(ramu, 'opening', 500))).toBe('has_opening');
    await core.deleteEntry(owner.books, 'adjustments', opening);
    await owner.adjust(ramu, 'opening', 200);
    expect(await core.readOpening(owner.books, ramu)).toMatchObject({ amountPaise: 20_000 });
  });

  test('a closed order that is entered again keeps its dates, its work and who took its money', async () => {
    const closed = await paidOrder(staff);
    await share();
    setTime('2026-02-09 10:00');
    const before = await owner.summary('2026-01-30');
    const id = owner.books.newId();
    for (let tap = 0; tap < 2; tap++) await core.enterOrderAgain(owner.books, id, closed, { customerId: sita });
    await share();
    expect(await staff.row('orders', id)).toMatchObject({ status: 'delivered', groundAt: at('2026-01-30 10:00') });
    expect([await balances(staff), await ledger(ramu), await owner.toCheck()]).toEqual([[0, 0], [], []]);
    expect(await owner.summary('2026-01-30')).toEqual({ ...before, changes: expect.anything() });
  });
});

test('a new expected yield applies from then on', async () => {
  const order = await owner.intake(ramu, 100);
  await owner.grind(order, 97);
  const file = JSON.parse(await exported(owner.books));
  const { expectedYieldPct, stamps, ...fromAnEarlierRelease } = file.tables.orders[0];
  file.tables.orders.push({ ...fromAnEarlierRelease, id: owner.books.newId() });
  await core.restoreBackup(owner.books, sourceOf(JSON.stringify(file)));
  setTime('2026-02-02 10:00');
  await core.editMill(owner.books, { expectedYieldBps: 9000 });
  await owner.grind(await owner.intake(ramu, 100), 90);
  await owner.grind(order, 96);

  const mill = await core.readMillSettings(owner.books);
  const expected = (await owner.rows('orders')).map((each) => core.expectedYieldBpsOf(each, mill));
  expect(expected.sort()).toEqual([9000, 9700, 9700]);
  for (const [month, bps] of [
    ['2026-01', 9700],
    ['2026-02', 9000],
  ])
    expect((await owner.summary(month)).expectedYieldBps).toBe(bps);
});

test('each change is traced on every phone and in a backup, and a deletion can be undone', async () => {
  const [first, second] = [await staff.pay(ramu, 500), await staff.pay(ramu, 300)];
  await share();
  setTime('2026-01-30 11:00');
  await core.deleteEntry(staff.books, 'payments', first);
  await core.editPayment(staff.books, second, { amountPaise: 3000, note: 'not traced' });
  await share();
  const restored = (await testMill()).owner;
  await core.restoreBackup(restored.books, sourceOf(await exported(owner.books)));

  for (const { books } of [staff, owner, restored]) {
    const change = (field, before, after) => [
      { at: at('2026-01-30 11:00'), byName: 'Geeta', fields: [{ field, before, after }] },
    ];
    expect(await core.readHistory(books, 'payments', first)).toMatchObject(change('deleted', false, true));
    expect(await core.readHistory(books, 'payments', second)).toMatchObject(change('amountPaise', 30_000, 3000));
    const lines = (await core.listLedger(books, ramu)).items.map(({ id, isDeleted, isChanged }) => [
      id,
      { isDeleted, isChanged },
    ]);
    expect(Object.fromEntries(lines)).toEqual({
      [first]: { isDeleted: true, isChanged: false },
      [second]: { isDeleted: false, isChanged: true },
    });
  }
  expect(await ledger()).toEqual(['payment -30']);
  await core.bringBackEntry(owner.books, 'payments', first);
  await share();
  expect(await staff.balance(ramu)).toBe(-530);
});
