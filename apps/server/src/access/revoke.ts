import { editRow, tableRow, type Instant } from '@mill/core';
import type { Context } from '../context';
import type { Db, RevocationKind } from '../database/schema';
import { readRow } from '../mills/rows';
import { writeToMill, type MillWriter } from '../mills/writer';
import { isRecorded, readRevocations, recordRevocation } from './revocations';

// Each of these runs when access is ended, and again if a phone repeats that after a rollback. `at` is the first time.

const endToken = (db: Db, phoneId: string) => db.deleteFrom('sessions').where('phone_id', '=', phoneId).execute();

async function endPhone(writer: MillWriter, phoneId: string, at: Instant): Promise<void> {
  const { db, millId } = writer;
  const isOwnersPhone = await db
    .selectFrom('sessions as s')
    .innerJoin('memberships as m', 'm.user_id', 's.user_id')
    .select('m.role')
    .where('s.phone_id', '=', phoneId)
    .where('m.role', '=', 'owner')
    .executeTakeFirst();
  const invites = await db
    .selectFrom('invite_codes')
    .select(['invite_id', 'phone_id', 'used_at'])
    .where('mill_id', '=', millId)
    .where((invite) => invite.or([invite('used_at', 'is', null), invite('used_at', '>', at)]))
    .execute();
  for (const { invite_id, phone_id } of invites) {
    // An invite whose phone is not known may have been made on any of the Owner's.
    const isFromThisPhone = phone_id === null ? isOwnersPhone : phone_id === phoneId;
    if (isFromThisPhone) await revoke(writer, 'invite', invite_id, at);
  }
  await endToken(db, phoneId);
}

async function endInvite(writer: MillWriter, inviteId: string): Promise<void> {
  const { db, millId, now } = writer;
  const code = await db
    .deleteFrom('invite_codes')
    .where('mill_id', '=', millId)
    .where('invite_id', '=', inviteId)
    .returning(['used_by', 'used_at'])
    .executeTakeFirst();
  if (!code) return;
  // They joined while the server had forgotten that the invite was closed.
  if (code.used_by) return revoke(writer, 'member', code.used_by, code.used_at!);
  const invite = (await readRow(db, millId, 'invites', inviteId))!;
  const expiresAt = Math.min(invite.expiresAt, now);
  await writer.store([tableRow('invites', editRow('invites', invite, { expiresAt }, now))]);
}

/** Someone who was invited again after `at` stays, but their tokens from before it do not come back. */
async function endMember(writer: MillWriter, userId: string, at: Instant): Promise<void> {
  const { db, millId, now } = writer;
  const ended = await db
    .deleteFrom('memberships')
    .where('user_id', '=', userId)
    .where('mill_id', '=', millId)
    .where('joined_at', '<=', at)
    .returning('member_id')
    .executeTakeFirst();
  await db
    .updateTable('sessions')
    .set({ mill_id: millId, removed: 1 })
    .where('user_id', '=', userId)
    .where((session) => session('mill_id', '=', millId).or('mill_id', 'is', null))
    .$if(!ended, (sessions) => sessions.where('signed_in_at', '<=', at))
    .execute();
  if (!ended) return;
  const member = (await readRow(db, millId, 'members', ended.member_id))!;
  await writer.store([tableRow('members', editRow('members', member, { active: false }, now))]);
}

const ENDINGS: Record<RevocationKind, (writer: MillWriter, subjectId: string, at: Instant) => Promise<unknown>> = {
  token: ({ db }, phoneId) => endToken(db, phoneId),
  phone: endPhone,
  invite: endInvite,
  member: endMember,
};

export async function revoke(writer: MillWriter, kind: RevocationKind, subjectId: string, at = writer.now) {
  await recordRevocation(writer, { kind, subjectId, at });
  await ENDINGS[kind](writer, subjectId, at);
}

/** Signs a phone out in whichever mill it is in by now, if any. */
export async function revokePhone(context: Context, kind: 'token' | 'phone', phoneId: string, at: Instant) {
  const { db } = context;
  const session = await db.selectFrom('sessions').select('mill_id').where('phone_id', '=', phoneId).executeTakeFirst();
  if (session?.mill_id) await writeToMill(context, session.mill_id, (writer) => revoke(writer, kind, phoneId, at));
  else await endToken(db, phoneId);
}

export async function repeatRevocations(context: Context, lines: string[]): Promise<void> {
  const { db } = context;
  for (const revocation of await readRevocations(db, lines)) {
    const { millId, kind, subjectId, at } = revocation;
    if (await isRecorded(db, revocation)) continue;
    const mill = await db.selectFrom('mills').select('id').where('id', '=', millId).executeTakeFirst();
    if (mill) await writeToMill(context, millId, (writer) => revoke(writer, kind, subjectId, at));
    // A copy from before the mill was made can still hold the phone's token, which would open the next mill.
    else if (kind === 'token' || kind === 'phone') await revokePhone(context, kind, subjectId, at);
  }
}
