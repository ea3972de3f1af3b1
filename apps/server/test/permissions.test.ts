import { randomUUID } from 'node:crypto';
import * as core from '@mill/core';
import { describe, expect, test } from 'vitest';
import { exported, millOn, signIn, sourceOf } from '../../../packages/core/test/testMill';
import { writeToMill } from '../src/mills/writer';
import { DATABASES, serverOn } from './support/forTest';
import { failureOf, ownerOn, staffOn } from './support/rows';

const DAY_MS = 86_400_000;
const YESTERDAY = '2026-01-20';
const EARLIER = Date.parse(`${YESTERDAY}T12:00+05:30`);

// Each maker runs on the phone of Geeta, a staff member, and the Owner finishes what only the Owner can.
const order = ({ geeta, ramu }) => geeta.intake(ramu, 10);
const ground = async (mill, id = undefined) => (await mill.geeta.grind((id ??= await order(mill)), 9), id);
const delivered = async (mill, id = undefined) => (await mill.geeta.deliver((id ??= await ground(mill)), 9), id);
const byOwner = (make, finish) => async (mill) => {
  const id = await make(mill);
  for (const phone of [mill.geeta, mill.owner]) await phone.sync();
  await finish(mill.owner.books, id);
  return id;
};
const customer = ({ geeta }) => geeta.customer('Sita');
const payment = ({ geeta, ramu }) => geeta.pay(ramu, 10);
const delivery = async (mill) => mill.geeta.deliver(await ground(mill), 4);
const refund = ({ owner, ramu }) => owner.adjust(ramu, 'refund', 1, { isExcessConfirmed: true });
const expense = ({ owner }) => owner.spend(5);
const deleted = (table, make) => byOwner(make, (books, id) => core.deleteEntry(books, table, id));

const edit = (command, changes, fields = changes) => ({ command: (books, id) => command(books, id, changes), fields });
const remove = (table) => ({ command: (books, id) => core.deleteEntry(books, table, id), fields: { deleted: true } });
const undelete = (table) => ({
  command: (books, id) => core.bringBackEntry(books, table, id),
  fields: { deleted: false },
});
const cancel = { command: core.cancelOrder, fields: { cancelledAt: EARLIER } };
const regrind = edit(core.grindOrder, { flourProducedGrams: 9500 });

// Who may: the Owner, the staff member who made the entry, and another staff member. On its day, then on the next.
const [ALL, OWN, OWNER] = ['Ogi Ogi', 'Og- O--', 'O-- O--'];
const MATRIX = [
  ['customers', 'a customer', 'change', customer, edit(core.editCustomer, { name: 'Seeta' }), ALL],
  ['customers', 'a customer', 'archive', customer, { command: core.archiveCustomer, fields: { archived: true } }, ALL],
  ['customers', 'a customer', 'delete', customer, { command: core.deleteCustomer, fields: { deleted: true } }, OWNER],
  [
    'customers',
    'an archived customer',
    'bringBack',
    byOwner(customer, core.archiveCustomer),
    { command: core.bringBackCustomer, fields: { archived: false } },
    OWNER,
  ],
  [
    'customers',
    'a deleted customer',
    'bringBack',
    byOwner(customer, core.deleteCustomer),
    { command: core.bringBackCustomer, fields: { deleted: false } },
    OWNER,
  ],
  ['orders', 'an order', 'change', order, edit(core.editOrder, { wheatGrams: 11_000 }), OWN],
  ['orders', 'an order', 'reprice', order, edit(core.editOrder, { rateMilliPerKg: 1000 }), OWNER],
  ['orders', 'an order', 'redate', order, edit(core.editOrder, { day: YESTERDAY }, { receivedAt: EARLIER }), OWNER],
  [
    'orders',
    'an order',
    'grind',
    order,
    edit(core.grindOrder, { flourProducedGrams: 9000 }, { flourProducedGrams: 9000, groundAt: EARLIER }),
    ALL,
  ],
  ['orders', 'an order', 'cancel', order, cancel, ALL],
  ['orders', 'an order', 'delete', order, remove('orders'), OWN],
  ['orders', 'a deleted order', 'bringBack', deleted('orders', order), undelete('orders'), OWNER],
  ['orders', 'a ground order', 'regrind', ground, regrind, ALL],
  ['orders', 'a ground order', 'cancelGround', ground, cancel, OWNER],
  // 'o' is refused on the Owner's phone alone. The server cannot tell it from a restore, and takes it.
  ['orders', 'a delivered order', 'change', delivered, edit(core.editOrder, { extraPaise: 5 }), 'O-- o--'],
  ['orders', 'a delivered order', 'regrind', delivered, regrind, 'O-- o--'],
  ['orders', 'a delivered order', 'delete', delivered, remove('orders'), OWN],
  ['deliveries', 'a delivery', 'change', delivery, edit(core.editDelivery, { flourGrams: 5000 }), OWN],
  ['deliveries', 'a delivery', 'delete', delivery, remove('deliveries'), OWN],
  ['deliveries', 'a deleted delivery', 'bringBack', deleted('deliveries', delivery), undelete('deliveries'), OWNER],
  ['payments', 'a payment', 'change', payment, edit(core.editPayment, { amountPaise: 1 }), OWN],
  ['payments', 'a payment', 'redate', payment, edit(core.editPayment, { day: YESTERDAY }, { paidAt: EARLIER }), OWNER],
  ['payments', 'a payment', 'delete', payment, remove('payments'), OWN],
  ['payments', 'a deleted payment', 'bringBack', deleted('payments', payment), undelete('payments'), OWNER],
  ['adjustments', 'a refund', 'change', refund, edit(core.editAdjustment, { amountPaise: 1 }), OWNER],
  ['adjustments', 'a refund', 'delete', refund, remove('adjustments'), OWNER],
  ['expenses', 'an expense', 'change', expense, edit(core.editExpense, { amountPaise: 1 }), OWNER],
  ['expenses', 'an expense', 'delete', expense, remove('expenses'), OWNER],
  [
    'mills',
    'the mill',
    'change',
    ({ owner }) => owner.books.millId,
    { command: (books) => core.editMill(books, { name: books.newId() }), fields: { currency: 'Rs' } },
    OWNER,
  ],
];

// In UTC the first pair is two days, and the second pair one.
const DAYS = [
  ['on its day', '2026-01-30T00:10', '2026-01-30T09:00'],
  ['on the next day', '2026-01-30T23:50', '2026-01-31T00:10'],
];

const isAllowed = (work) =>
  work.then(
    () => true,
    (error) => (error instanceof core.RuleError ? false : Promise.reject(error)),
  );

test.each(DAYS)('%s, buttons, commands and the server agree on who may do what', async (when, madeAt, doneAt) => {
  const server = await serverOn('SQLite', `${madeAt}:00+05:30`);
  const { owner, staff: geeta, hire } = await millOn(server, server.now);
  const phones = [owner, geeta, await hire('Imran')];
  const syncAll = async () => {
    for (const phone of [geeta, ...phones]) await phone.sync();
  };
  const mill = { owner, geeta, ramu: await owner.customer('Ramu') };
  await syncAll();
  const trials = [];
  for (const [table, what, deed, make, how, who] of MATRIX) {
    for (const [index, phone] of phones.entries()) {
      const mark = who.split(' ')[when === 'on its day' ? 0 : 1][index];
      const name = `${['the Owner', 'its author', 'other staff'][index]}: ${deed} ${what}`;
      trials.push({ name, table, deed, phone, mark, ...how, ids: [await make(mill), await make(mill)] });
    }
  }
  await syncAll();
  server.setTime(`${doneAt}:00+05:30`);

  const [found, expected] = [{}, {}];
  for (const { name, table, deed, phone, mark, command, fields, ids } of trials) {
    const { books } = phone;
    const held = await owner.row(table, ids[1]);
    const sent = core.editRow(table, held, fields, server.now(), books.actor.id);
    const { results } = await phone.api.push([{ table, row: core.toWire({ table, row: sent }, books.millId) }]);
    found[name] = {
      button: !core.whyNot(core.occasionIn(books), deed, { table, row: await owner.row(table, ids[0]) }),
      command: await isAllowed(command(books, ids[0])),
      server: results[0].status === 200,
    };
    const onPhone = !'-o'.includes(mark);
    expected[name] = { button: onPhone, command: onPhone, server: mark !== '-' };
  }
  expect(found).toEqual(expected);
  // All that a command allowed is taken by the server too.
  await syncAll();
  for (const phone of phones) expect(await core.listRefusals(phone.books)).toEqual([]);
});

test.each([
  ['customers', 'customer', true],
  ['orders', 'order', true],
  ['deliveries', 'delivery', true],
  ['payments', 'payment', true],
  ['adjustments', 'adjustment', false],
  ['expenses', 'expense', false],
])('the server takes new %s from the Owner, and from staff only where they write', async (table, maker, isStaffs) => {
  const server = await serverOn('SQLite');
  const owner = await ownerOn(server);
  const staff = await staffOn(server, owner);
  const more = table === 'deliveries' ? { orderId: owner.mill.id } : {};
  expect(await owner.outcomes(owner[maker](more))).toEqual([200]);
  expect(await staff.outcomes(staff[maker](more))).toEqual([isStaffs ? 200 : 'owner_only']);
  expect(core.mayWrite({ role: 'staff' }, table)).toBe(isStaffs);
});

describe.each(DATABASES)('a staff member who calls the API on %s', (database) => {
  async function mill() {
    const server = await serverOn(database);
    const owner = await ownerOn(server);
    const stored = async ({ table, row }) =>
      (await owner.pullAll()).find((each) => each.table === table && each.row.id === row.id).row;
    const iso = (ms) => new Date(server.now() + ms).toISOString();
    return { server, owner, staff: await staffOn(server, owner), stored, iso };
  }

  test.each([
    ['payment', { amount: '99.00' }],
    ['customer', { name: 'Ramu Patel' }],
  ])("cannot bury the Owner's pending edit of a %s by sending it back with a later stamp", async (maker, change) => {
    const { server, owner, staff, stored, iso } = await mill();
    const made = owner[maker]();
    await owner.api.push([made]);
    const pending = owner.edit(made, change);
    server.advance(60_000);
    for (const updatedAt of [iso(0), '9999-12-31T23:59:59.999Z']) {
      await staff.api.push([{ ...made, row: { ...made.row, updatedAt } }]);
      expect(await stored(made)).toMatchObject(made.row);
    }
    await owner.api.push([pending]);
    expect(await stored(made)).toMatchObject(change);
  });

  test('cannot stamp a row so late that it can never be deleted, or backed up', async () => {
    const { server, owner, staff, stored } = await mill();
    const customer = owner.customer();
    const paid = staff.payment({ customerId: customer.row.id, updatedAt: '9999-12-31T23:59:59.999Z' });
    await owner.api.push([customer]);
    const { results } = await staff.api.push([paid]);
    expect(Date.parse(results[0].row.updatedAt)).toBeLessThanOrEqual(server.now());
    await owner.api.push([owner.edit({ ...paid, row: await stored(paid) }, { deleted: true })]);
    expect(await stored(paid)).toMatchObject({ deleted: true });
  });

  test('cannot sign in afresh a month later, and change old entries by stamping the edit on their day', async () => {
    const { server, staff } = await mill();
    const [first, second, third] = [staff.payment(), staff.payment(), staff.payment({ deleted: true })];
    await staff.api.push([first, second, third]);
    const edits = [
      staff.edit(first, { deleted: true }),
      staff.edit(second, { amount: '1.00' }),
      staff.edit(third, { deleted: false }),
    ];
    server.advance(30 * DAY_MS);
    const { results } = await (await signIn(server, 'geeta@example.com')).api.push(edits);
    expect(results.map(({ code }) => code)).toEqual(['not_today', 'not_today', 'owner_only']);
  });

  test('cannot rewrite the grinding of an old delivered order by stamping before it was finished', async () => {
    const { server, owner, staff, iso } = await mill();
    const made = owner.order({ flourProducedKg: '39.000', groundAt: iso(0) });
    const edits = [{ flourProducedKg: '30.000' }, { groundAt: iso(-9 * DAY_MS) }].map((change) =>
      staff.edit(made, change),
    );
    server.advance(60_000);
    await owner.api.push([made, owner.delivery({ orderId: made.row.id, kg: '39.000' })]);
    server.advance(30 * DAY_MS);
    await staff.api.pull({});
    expect(await staff.outcomes(...edits)).toEqual(['order_finished', 'order_finished']);
  });

  test('cannot move a grinding to an earlier day', async () => {
    const { owner, staff, iso } = await mill();
    const made = owner.order({ flourProducedKg: '39.000', groundAt: iso(0) });
    await owner.api.push([made]);
    expect(await staff.outcomes(staff.edit(made, { groundAt: iso(-9 * DAY_MS) }))).toEqual(['not_today']);
  });

  test('cannot skip, erase or forge the history of a change', async () => {
    const { server, owner, staff, stored, iso } = await mill();
    const paid = staff.payment({ amount: '300.00' });
    await staff.api.push([paid]);
    server.advance(5000);
    const cut = staff.edit(paid, { amount: '30.00' });
    const record = (value, at, by) => ({ field: 'amount', value, at, by });
    const forged = [
      record('30.00', iso(-9000), null),
      record('30.00', iso(-8000), staff.member.id),
      record('31.00', iso(0), owner.member.id),
      record('30.00', cut.row.updatedAt, owner.member.id),
    ];
    expect(await staff.outcomes({ ...cut, row: { ...cut.row, history: forged } })).toEqual([200]);
    await staff.api.push([{ ...cut, row: { ...cut.row, history: [] } }]);
    expect((await stored(paid)).history).toEqual([
      record('300.00', paid.row.updatedAt, null),
      record('30.00', cut.row.updatedAt, staff.member.id),
    ]);
  });

  test("cannot read or settle the Owner's doubts, and an entry dated last week is kept as one", async () => {
    const { owner, staff, iso } = await mill();
    await staff.api.pull({});
    const late = staff.payment({ paidAt: iso(-7 * DAY_MS) });
    expect(await staff.outcomes(late, late)).toEqual([200, 200]);
    const doubts = (await owner.pullAll()).filter(({ table }) => table === 'doubts');
    expect(doubts).toMatchObject([{ row: { kind: 'date', subjectId: late.row.id, settled: false } }]);
    const { results } = await staff.api.push([staff.edit(doubts[0], { settled: true })]);
    expect(results).toEqual([expect.not.objectContaining({ row: expect.anything() })]);
    expect(results[0].code).toBe('owner_only');
    expect((await staff.pullAll()).map(({ table }) => table)).not.toContain('doubts');
  });

  test('finds that an order with 130,000 deliveries from an earlier release still pulls, and can be deleted', async () => {
    const { server, owner } = await mill();
    const made = owner.order();
    await owner.api.push([made]);
    const { row } = core.fromWire('deliveries', owner.delivery({ orderId: made.row.id }).row);
    for (let count = 0; count < 130_000; count += 10_000) {
      const rows = Array.from({ length: 10_000 }, () => ({ table: 'deliveries', row: { ...row, id: randomUUID() } }));
      await writeToMill({ db: server.db, clock: server.now }, owner.mill.id, (writer) => writer.store(rows));
    }
    expect(await owner.outcomes(owner.edit(made, { deleted: true }))).toEqual([200]);
    const head = await server.db.selectFrom('mills').select('cursor').executeTakeFirst();
    const { rows } = await owner.api.pull({ since: new Date(head.cursor - 1).toISOString() });
    expect(rows).toMatchObject([{ row: { deleted: true, flourDeliveredKg: '130000.000' } }]);
  });

  test('cannot give an order more deliveries than its limit', async () => {
    const { owner, staff, stored } = await mill();
    const made = owner.order();
    await owner.api.push([made]);
    const many = (count) => Array.from({ length: count }, () => staff.delivery({ orderId: made.row.id }));
    const first = many(core.MAX_DELIVERIES_AN_ORDER);
    expect(new Set(await staff.outcomes(...first))).toEqual(new Set([200]));
    expect(await staff.outcomes(first[0], ...many(1))).toEqual([200, 'too_many_deliveries']);
    await owner.api.push([owner.edit(made, { deleted: true })]);
    expect(await stored(made)).toMatchObject({ deleted: true });
  });
});

test("a delivery that has a payment's id and no order drops nothing from an export", async () => {
  const server = await serverOn('SQLite');
  const { owner, staff } = await millOn(server, server.now);
  const paid = await owner.row('payments', await owner.pay(await owner.customer('Ramu'), 60));
  const stray = {
    ...paid,
    createdBy: staff.books.actor.id,
    orderId: staff.books.newId(),
    flourGrams: 1,
    deliveredAt: paid.paidAt,
    completes: false,
  };
  await staff.api.push([
    { table: 'deliveries', row: core.toWire({ table: 'deliveries', row: stray }, owner.books.millId) },
  ]);
  await owner.sync();
  expect(await owner.rows('deliveries')).toHaveLength(1);
  const backup = await exported(owner.books);
  expect(JSON.parse(backup).tables).toMatchObject({ payments: [{ id: paid.id }], deliveries: [] });
  await core.restoreBackup(owner.books, sourceOf(backup));
});

test('with a sign-in for another mill, a phone takes none of its rows and keeps its own outbox', async () => {
  const server = await serverOn('SQLite');
  const { owner } = await millOn(server, server.now);
  const stranger = await ownerOn(server, 'other@example.com');
  await stranger.api.push([stranger.customer()]);
  owner.api.pull = () => stranger.api.pull({});
  expect(await failureOf(owner.sync())).toBe('signed_out');
  expect(await owner.rows('customers')).toEqual([]);
  await owner.spend(5);
  owner.api.push = (rows) => stranger.api.push(rows);
  expect([await failureOf(owner.sync()), await owner.pending()]).toEqual(['signed_out', 1]);
});
