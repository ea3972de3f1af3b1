import { MAX_PUSH_ROWS, PROTOCOL_HEADER, PROTOCOL_VERSION } from '@mill/core';
import { buildApp } from '../apps/server/src/app';

export const OWNER = 'owner@example.com';
export const STAFF = 'staff@example.com';

/** Gives a new database a mill with these books, an Owner and one of the staff, by the calls that phones would make. */
export async function fillMill({ settings, db }, { mills, members, invites, ...entered }) {
  const [[mill], [owner, staff, ...formerStaff]] = [mills, members];
  // The mill is made on its first day, so that its later change of rate is the later edit.
  let now = Date.parse(mill.createdAt);
  let lastCode;
  const sendCode = async (_, code) => ((lastCode = code), 'console');
  const app = await buildApp({ settings, db, clock: () => now, sendCode });

  async function post(url, token, body = {}) {
    const headers = { [PROTOCOL_HEADER]: PROTOCOL_VERSION, ...(token && { authorization: `Bearer ${token}` }) };
    const reply = await app.inject({ method: 'POST', url, headers, body });
    if (reply.statusCode >= 300) throw new Error(`${url} failed: ${reply.body}`);
    return reply.body && reply.json();
  }

  async function signIn(contact) {
    await post('/auth/start', null, { contact });
    return (await post('/auth/verify', null, { contact, code: lastCode })).token;
  }

  const [ownerToken, staffToken] = [await signIn(OWNER), await signIn(STAFF)];
  const founded = await post('/mills', ownerToken, {
    name: mill.name,
    defaultRatePerKg: entered.orders[0].ratePerKg,
    displayName: owner.displayName,
    timeZone: Intl.DateTimeFormat().resolvedOptions().timeZone,
  });
  const { code } = await post('/invites', ownerToken);
  const joined = await post('/invites/redeem', staffToken, { code, displayName: staff.displayName });
  now = Date.now();

  const millId = founded.mill.id;
  const memberIds = { [owner.id]: founded.member.id, [staff.id]: joined.member.id };
  const memberIdFor = (id) => memberIds[id] ?? id;
  const inThisMill = (row) => ({
    ...row,
    millId,
    createdBy: memberIdFor(row.createdBy),
    history: row.history?.map((record) => ({ ...record, by: memberIdFor(record.by) })),
  });
  const rows = [
    { table: 'mills', row: { ...mill, id: millId, timeZone: founded.mill.timeZone } },
    ...formerStaff.map((member) => ({ table: 'members', row: { ...member, millId, active: false } })),
    ...Object.entries(entered).flatMap(([table, each]) => each.map((row) => ({ table, row: inThisMill(row) }))),
  ];
  for (let from = 0; from < rows.length; from += MAX_PUSH_ROWS) {
    const { results } = await post('/sync', ownerToken, { rows: rows.slice(from, from + MAX_PUSH_ROWS) });
    const refused = results.find(({ status }) => status !== 200);
    if (refused) throw new Error(`A row of the demo was refused: ${refused.error}`);
  }
  // Or the app would warn of another phone that is signed in.
  for (const token of [ownerToken, staffToken]) await post('/auth/sign-out', token);
  await app.close();
}
