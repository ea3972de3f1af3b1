import { ApiError, editRow, isOwner, plainCharacters, tableRow, WORK_TABLES, type Membership } from '@mill/core';
import { recordRevocation } from '../access/revocations';
import { findCaller, type Caller, type Session } from '../auth/sessions';
import type { Context } from '../context';
import type { Db } from '../database/schema';
import { admitMember, readMembership } from './members';
import { readRow } from './rows';
import { MillWriter, writeToMill } from './writer';

/** Frees someone who chose "I own a mill" by mistake. A mill with staff stays, as their phones may hold unsent entries. */
async function leaveMillIfEmpty({ db, now }: MillWriter, { millId, userId, tokenHash }: Caller): Promise<void> {
  // Without the lock, a push that is under way could add entries to a mill that nobody can open.
  await MillWriter.lock(db, millId, now);
  const members = await db.selectFrom('memberships').select('user_id').where('mill_id', '=', millId).execute();
  if (members.length > 1) return;
  const entry = await db
    .selectFrom('mill_rows')
    .select('id')
    .where('mill_id', '=', millId)
    .where('table_name', 'in', WORK_TABLES)
    .limit(1)
    .executeTakeFirst();
  if (entry) return;
  await db.deleteFrom('invite_codes').where('mill_id', '=', millId).execute();
  await db.deleteFrom('memberships').where('user_id', '=', userId).execute();
  await db
    .deleteFrom('sessions')
    .where('user_id', '=', userId)
    .where('mill_id', '=', millId)
    .where('token_hash', '!=', tokenHash)
    .execute();
}

const badInvite = () => new ApiError('bad_invite', 'The invite code is wrong, used or more than seven days old.');

const findCode = (db: Db, code: string) =>
  db.selectFrom('invite_codes').selectAll().where('code', '=', code).executeTakeFirstOrThrow(badInvite);

async function joinMill(writer: MillWriter, session: Session, code: string, displayName: string) {
  const { db, millId, now } = writer;
  const { invite_id: inviteId, expires_at, used_by } = await findCode(db, code);
  const caller = await findCaller(db, session);
  const isInThisMill = caller?.millId === millId;
  // The first reply was lost on the way.
  if (isInThisMill && used_by === session.userId) return readMembership(writer, caller.id);
  if (used_by || expires_at <= now) throw badInvite();
  if (caller && isOwner(caller) && !isInThisMill) await leaveMillIfEmpty(writer, caller);

  await db
    .updateTable('invite_codes')
    .set({ used_by: session.userId, used_at: now })
    .where('code', '=', code)
    .execute();
  await recordRevocation(writer, { kind: 'invite', subjectId: inviteId, at: now });
  const invite = (await readRow(db, millId, 'invites', inviteId))!;
  await writer.store([tableRow('invites', editRow('invites', invite, { usedBy: session.userId }, now))]);
  return admitMember(writer, session, 'staff', displayName);
}

export async function redeemInvite(
  context: Context,
  session: Session,
  typedCode: string,
  displayName: string,
): Promise<Membership> {
  const code = plainCharacters(typedCode)
    .toUpperCase()
    .replace(/[^A-Z0-9]/g, '');
  const { mill_id: millId } = await findCode(context.db, code);
  return writeToMill(context, millId, (writer) => joinMill(writer, session, code, displayName));
}
