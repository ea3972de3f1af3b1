import { toWire, type SignIn } from '@mill/core';
import { listPhones } from '../access/phones';
import type { Context } from '../context';
import { readRows } from '../mills/rows';
import { userIdFor } from './accounts';
import type { CodeRequest } from './codeLimits';
import { spendCode } from './codes';
import { startSession } from './sessions';

export async function signIn(context: Context, request: CodeRequest, code: string): Promise<SignIn> {
  const { db } = context;
  const { contact } = request;
  await spendCode(context, request, code);
  const userId = await userIdFor(db, contact);
  const membership = await db
    .selectFrom('memberships')
    .select(['mill_id', 'member_id'])
    .where('user_id', '=', userId)
    .executeTakeFirst();
  const { token, session } = await startSession(context, userId, membership?.mill_id ?? null);
  if (!membership) return { token, userId, contact, members: [], otherPhones: [] };
  const { mill_id: millId, member_id: memberId } = membership;
  const members = await readRows(db, millId, [{ table: 'members', id: memberId }]);
  const phones = await listPhones(db, session);
  return {
    token,
    userId,
    contact,
    members: members.map((member) => toWire(member, millId)),
    otherPhones: phones.filter((phone) => phone.memberId === memberId && !phone.isThis),
  };
}
