import { randomUUID } from 'node:crypto';
import {
  ApiError,
  CURRENCY,
  DEFAULT_YIELD_BPS,
  editRow,
  isOwner,
  tableRow,
  toIso,
  toWire,
  type Member,
  type Membership,
  type Mill,
  type Role,
} from '@mill/core';
import { v5 as uuidFromName } from 'uuid';
import type { Caller, Session } from '../auth/sessions';
import type { Context } from '../context';
import { MillWriter, readRow, writeToMill } from './rows';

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
    .values({ user_id: userId, mill_id: millId, member_id: id, role })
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
  const mill = (await readRow(db, millId, 'mills', millId))!;
  return { mill: toWire(tableRow('mills', mill), millId), member: toWire(tableRow('members', member), millId) };
}

export function createMill(
  { db, clock }: Context,
  session: Session,
  settings: Pick<Mill, 'name' | 'defaultRateMilliPerKg' | 'timeZone'>,
  displayName: string,
): Promise<Membership> {
  const [id, now] = [randomUUID(), clock()];
  const mill: Mill = {
    ...settings,
    id,
    expectedYieldBps: DEFAULT_YIELD_BPS,
    currency: CURRENCY,
    createdAt: now,
    updatedAt: now,
    stamps: null,
  };
  return db.transaction().execute(async (transaction) => {
    await transaction.insertInto('mills').values({ id, cursor: 0, commit_token: '' }).execute();
    const writer = await MillWriter.lock(transaction, id, now);
    await writer.store([tableRow('mills', mill)]);
    await writer.noteDefaultRates([mill.defaultRateMilliPerKg]);
    return admitMember(writer, session, 'owner', displayName);
  });
}

/** Removing someone who is already removed does nothing, so a phone can safely repeat it. */
export function removeMember(context: Context, { millId }: Caller, memberId: string): Promise<void> {
  return writeToMill(context, millId, async (writer) => {
    const { db, now } = writer;
    const member = await readRow(db, millId, 'members', memberId);
    if (!member) throw new ApiError('not_found', 'This mill has no such member.');
    if (!member.active) return;
    if (isOwner(member)) throw new ApiError('owner_stays', 'The Owner cannot be removed.');
    await db.deleteFrom('memberships').where('user_id', '=', member.userId).execute();
    await db
      .updateTable('sessions')
      .set({ removed: 1 })
      .where('user_id', '=', member.userId)
      .where('mill_id', '=', millId)
      .execute();
    await writer.store([tableRow('members', editRow('members', member, { active: false }, now))]);
  });
}

export async function lastSyncTimes({ db }: Context, { millId }: Caller) {
  const found = await db
    .selectFrom('memberships')
    .select(['member_id', 'last_synced_at'])
    .where('mill_id', '=', millId)
    .execute();
  return found.map(({ member_id, last_synced_at }) => ({
    id: member_id,
    lastSyncedAt: last_synced_at === null ? null : toIso(last_synced_at),
  }));
}
