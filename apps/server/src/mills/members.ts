import {
  ApiError,
  editRow,
  isOwner,
  tableRow,
  toIso,
  toWire,
  type Member,
  type MemberContact,
  type Membership,
  type Role,
} from '@mill/core';
import { v5 as uuidFromName } from 'uuid';
import { revoke } from '../access/revoke';
import { ownerFor, type Caller, type Session } from '../auth/sessions';
import type { Context } from '../context';
import { readRow } from './rows';
import { writeAs } from './writeAs';
import type { MillWriter } from './writer';

export async function readMembership({ db, millId }: MillWriter, memberId: string): Promise<Membership> {
  const mill = (await readRow(db, millId, 'mills', millId))!;
  const member = (await readRow(db, millId, 'members', memberId))!;
  return { mill: toWire(tableRow('mills', mill), millId), member: toWire(tableRow('members', member), millId) };
}

/** A user's member id in a mill is always the same, so their unsent entries are still theirs after a new invite. */
export async function admitMember(
  writer: MillWriter,
  session: Session,
  role: Role,
  displayName: string,
): Promise<Membership> {
  const { db, millId, now } = writer;
  const { userId, tokenHash } = session;
  const id = uuidFromName(userId, millId);
  const admitted = await db
    .insertInto('memberships')
    .values({ user_id: userId, mill_id: millId, member_id: id, role, joined_at: now })
    .onConflict((conflict) => conflict.doNothing())
    .returning('user_id')
    .executeTakeFirst();
  if (!admitted) throw new ApiError('has_mill', 'You already belong to a mill.');
  await db
    .updateTable('sessions')
    .set({ mill_id: millId, removed: 0 })
    .where('user_id', '=', userId)
    .where((either) => either('token_hash', '=', tokenHash).or('mill_id', 'is', null))
    .execute();

  const values = { userId, role, displayName, active: true };
  const former = await readRow(db, millId, 'members', id);
  const member: Member = former
    ? editRow('members', former, values, now)
    : { ...values, id, updatedAt: now, stamps: null };
  await writer.store([tableRow('members', member)]);
  return readMembership(writer, id);
}

/** Removing someone who is already removed does nothing, so a phone can safely repeat it. */
export function removeMember(context: Context, session: Session, memberId: string): Promise<void> {
  return writeAs(context, session, ownerFor, async (writer) => {
    const { db, millId, now } = writer;
    const member = await readRow(db, millId, 'members', memberId);
    if (!member) throw new ApiError('not_found', 'This mill has no such member.');
    if (!member.active) return;
    if (isOwner(member)) throw new ApiError('owner_stays', 'The Owner cannot be removed.');
    // A removal ends a membership that began before it, also when the server's clock has been set back.
    await revoke(writer, 'member', member.userId, Math.max(now, member.updatedAt));
  });
}

export async function listMembers({ db }: Context, { millId }: Caller): Promise<MemberContact[]> {
  const found = await db
    .selectFrom('memberships')
    .innerJoin('users', 'users.id', 'user_id')
    .select(['member_id', 'contact', 'last_synced_at'])
    .where('mill_id', '=', millId)
    .execute();
  return found.map(({ member_id, contact, last_synced_at }) => ({
    id: member_id,
    contact,
    lastSyncedAt: last_synced_at === null ? null : toIso(last_synced_at),
  }));
}
