import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { openNodeSql } from '../../../apps/server/src/report/nodeSql';
import * as core from '../src';
import { selectRows } from '../src/store/readRows';
import { MemoryBackend } from './memoryBackend';

/** A time in India, such as '2026-01-31 23:59:59.5'. */
export const at = (time) => Date.parse(`${time.replace(' ', 'T')}+05:30`);

export const rupees = (amount) => Math.round(amount * 100);
export const kg = (weight) => Math.round(weight * 1000);

/** Everyday actions on one phone's books, in rupees and kg. Those that make a row return its id. */
export function clerk(books) {
  const making = (command) => async (input) => {
    const id = books.newId();
    await command(books, id, input);
    return id;
  };
  return {
    books,
    customer: (name, more = {}) => making(core.addCustomer)({ name, phone: null, village: null, notes: '', ...more }),
    intake: (customerId, wheat, more = {}) =>
      making(core.leaveBag)({ customerId, wheatGrams: kg(wheat), extraPaise: 0, note: '', ...more }),
    grind: (orderId, flour, more = {}) => core.grindOrder(books, orderId, { flourProducedGrams: kg(flour), ...more }),
    deliver: (orderId, flour, more = {}) =>
      making(core.deliverOrder)({ orderId, flourGrams: kg(flour), completes: false, ...more }),
    pay: (customerId, amount, more = {}) =>
      making(core.addPayment)({
        customerId,
        amountPaise: rupees(amount),
        method: 'cash',
        orderId: null,
        note: '',
        ...more,
      }),
    async adjust(customerId, kind, amount, more = {}) {
      const input = { customerId, kind, amountPaise: rupees(amount), method: null, note: '', ...more };
      const id = await making(core.addAdjustment)(input);
      return kind === 'opening' ? customerId : id;
    },
    spend: (amount, more = {}) =>
      making(core.addExpense)({ amountPaise: rupees(amount), category: 'other', method: 'cash', note: '', ...more }),
    row: (table, id) => core.readRow(books, table, id),
    rows: (table) => books.database.read((sql) => selectRows(sql, table, 'ORDER BY id')),
    balance: async (customerId) => (await core.readCustomer(books, customerId)).balancePaise / 100,
    summary: (period) => core.readSummary(books, core.parsePeriod(period)),
    toCheck: async () => (await core.listToCheck(books)).map(({ kind }) => kind),
    pending: async () => (await core.readSyncStanding(books)).pending,
  };
}

/** A phone with real SQLite, for a member whom `api` has just admitted. */
export async function phoneFor(api, membership, device, file = ':memory:') {
  const { row, millId } = core.fromWire('members', membership.member);
  const books = await core.openBooks(openNodeSql(file), {
    newId: randomUUID,
    ...device,
    millId,
    actor: { id: row.id, role: row.role },
  });
  const engine = new core.SyncEngine(books, api);
  return { ...clerk(books), api, sync: () => engine.flush() };
}

export async function signIn(backend, contact) {
  await backend.api().startAuth(contact);
  const signedIn = await backend.api().verify(contact, await backend.codeFor(contact));
  return { ...signedIn, api: backend.api(signedIn.token) };
}

export const NEW_MILL = {
  name: 'Kheda Flour Mill',
  defaultRatePerKg: '2.50',
  displayName: 'Hari',
  timeZone: 'Asia/Kolkata',
};

/** A mill at a rate of 2.50, with an Owner's phone and a staff phone that are in step. */
export async function millOn(backend, clock, { file = undefined, newId = randomUUID } = {}) {
  const { api } = await signIn(backend, 'hari@example.com');
  const membership = await api.createMill(NEW_MILL);
  async function anotherPhone() {
    const phone = await phoneFor((await signIn(backend, 'hari@example.com')).api, membership, { clock });
    await phone.sync();
    return phone;
  }
  const owner = { ...(await phoneFor(api, membership, { clock, newId }, file)), anotherPhone };
  const hire = async (name, device = { clock }) => {
    const joiner = await signIn(backend, `${name.toLowerCase()}@example.com`);
    const phone = await phoneFor(
      joiner.api,
      await joiner.api.redeemInvite((await api.createInvite()).code, name),
      device,
    );
    await phone.sync();
    return phone;
  };
  const staff = await hire('Geeta');
  await owner.sync();
  async function share() {
    for (const phone of [staff, owner, staff]) await phone.sync();
  }
  return { owner, staff, hire, share, backend };
}

export async function testMill(time = '2026-01-30 10:00', options = {}) {
  let now = at(time);
  const backend = new MemoryBackend({ clock: () => now, newId: randomUUID });
  return {
    ...(await millOn(backend, () => now, options)),
    setTime: (next) => void (now = typeof next === 'string' ? at(next) : next),
  };
}

/** The code and field of a command's refusal, once it is known to have written nothing. */
export async function refusalOn(phone, work) {
  const standing = async () => [await phone.pending(), ...(await Promise.all(core.TABLE_NAMES.map(phone.rows)))];
  const before = await standing();
  const error = await work().then(
    () => assert.fail('It was not refused.'),
    (thrown) => thrown,
  );
  if (!(error instanceof core.RuleError)) throw error;
  assert.deepEqual(await standing(), before);
  return [error.problem.code, error.field].filter(Boolean).join(' at ');
}

export async function exported(books) {
  let text = '';
  await core.exportBackup(books, (piece) => void (text += piece));
  return text;
}

export function sourceOf(content, chunkBytes = 4096) {
  const bytes = Buffer.from(content);
  return {
    sizeBytes: bytes.length,
    async *chunks() {
      for (let offset = 0; offset < bytes.length; offset += chunkBytes)
        yield bytes.subarray(offset, offset + chunkBytes);
    },
  };
}

export async function allPages(readPage) {
  const items = [];
  let page = { next: undefined };
  do {
    page = await readPage(page.next);
    items.push(...page.items);
  } while (page.next !== undefined);
  return items;
}

/** The month end that the docs explain. Ends at 00:10 on 1 February. */
export async function playMonthEnd({ owner, setTime }) {
  setTime('2026-01-30 10:00');
  const [ramu, sita, mohan] = [
    await owner.customer('Ramu', { village: 'Kheda' }),
    await owner.customer('Sita', { village: 'Pali' }),
    await owner.customer('Mohan'),
  ];
  const ramusOrder = await owner.intake(ramu, 40, { extraPaise: 1000 });
  await owner.pay(ramu, 60);
  await owner.grind(ramusOrder, 38.8);
  await owner.deliver(ramusOrder, 20);
  setTime('2026-01-31 11:00');
  await owner.intake(sita, 20);
  await owner.pay(sita, 200);
  setTime('2026-01-31 12:00');
  const mohansOrder = await owner.intake(mohan, 10);
  await owner.pay(mohan, 25, { orderId: mohansOrder });
  setTime('2026-01-31 18:00');
  await owner.spend(75, { category: 'repair' });
  setTime('2026-01-31 18:30');
  await owner.spend(500, { category: 'electricity', method: 'upi' });
  setTime('2026-02-01 00:10');
  await owner.deliver(ramusOrder, 18.8, { payment: { amountPaise: 5000, method: 'upi' } });
  await core.cancelOrder(owner.books, mohansOrder);
  await owner.adjust(mohan, 'refund', 25);
  return { ramu, sita, mohan };
}
