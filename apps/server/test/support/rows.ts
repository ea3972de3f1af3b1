import { randomUUID } from 'node:crypto';
import { NEW_MILL, signIn } from '../../../../packages/core/test/testMill';

/** One member's raw access to the server, with makers of rows as they go over the wire. */
function memberOf(server, signedIn, { mill, member }) {
  const now = () => new Date(server.now?.() ?? Date.now()).toISOString();
  const maker =
    (table, fields) =>
    (more = {}) => ({
      table,
      row: { id: randomUUID(), millId: mill.id, ...fields(), updatedAt: now(), deleted: false, ...more },
    });
  const booked = { createdBy: member.id, note: '' };
  const { api } = signedIn;
  return {
    ...signedIn,
    mill,
    member,
    customer: maker('customers', () => ({
      name: 'Ramu',
      phone: null,
      village: null,
      notes: '',
      archived: false,
      createdAt: now(),
    })),
    order: maker('orders', () => ({
      ...booked,
      customerId: randomUUID(),
      receivedAt: now(),
      wheatKg: '40.000',
      ratePerKg: '2.500',
      extraCharge: '0.00',
    })),
    delivery: maker('deliveries', () => ({ createdBy: member.id, kg: '1.000', deliveredAt: now(), completes: false })),
    payment: maker('payments', () => ({
      ...booked,
      customerId: randomUUID(),
      amount: '10.00',
      method: 'cash',
      paidAt: now(),
    })),
    adjustment: maker('adjustments', () => ({
      ...booked,
      customerId: randomUUID(),
      kind: 'writeOff',
      amount: '1.00',
      madeAt: now(),
    })),
    expense: maker('expenses', () => ({ ...booked, category: 'wages', amount: '500.00', spentAt: now() })),
    /** The row with some fields edited a moment from now. */
    edit({ table, row }, changes) {
      const updatedAt = new Date(Date.parse(now()) + 1000).toISOString();
      const stamps = {
        base: row.updatedAt,
        ...row.stamps,
        ...Object.fromEntries(Object.keys(changes).map((field) => [field, updatedAt])),
      };
      return { table, row: { ...row, ...changes, updatedAt, stamps } };
    },
    outcomes: async (...rows) => (await api.push(rows)).results.map(({ status, code }) => code ?? status),
    async pullAll(limit = undefined, from = undefined) {
      const rows = [];
      for (let reply = { more: true, cursor: from }; reply.more; rows.push(...reply.rows))
        reply = await api.pull({ since: reply.cursor, limit });
      return rows;
    },
  };
}

export async function ownerOn(server, contact = 'hari@example.com') {
  const signedIn = await signIn(server, contact);
  return memberOf(server, signedIn, await signedIn.api.createMill(NEW_MILL));
}

export async function staffOn(server, owner, contact = 'geeta@example.com') {
  const signedIn = await signIn(server, contact);
  return memberOf(server, signedIn, await signedIn.api.redeemInvite((await owner.api.createInvite()).code, 'Geeta'));
}

/** The same member, signed in on one more phone. */
export const secondPhoneOf = async (server, { contact, mill, member }) =>
  memberOf(server, await signIn(server, contact), { mill, member });

export const failureOf = (call) =>
  call.then(
    () => 'succeeded',
    (error) => error.code,
  );
