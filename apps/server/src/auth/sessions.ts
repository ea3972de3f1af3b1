import { createHash, randomBytes } from 'node:crypto';
import { ApiError, isOwner, type Instant, type Sender } from '@mill/core';
import type { Context } from '../context';
import type { Db } from '../database/schema';

export interface Session {
  tokenHash: string;
  userId: string;
}

/** A signed-in member of a mill. */
export type Caller = Session & Sender & { millId: string; signedInAt: Instant };

const hashOf = (token: string) => createHash('sha256').update(token).digest('hex');

const signedOut = () => new ApiError('signed_out', 'Sign in first.');

export async function startSession({ db, clock }: Context, userId: string, millId: string | null): Promise<string> {
  const token = randomBytes(32).toString('base64url');
  await db
    .insertInto('sessions')
    .values({ token_hash: hashOf(token), user_id: userId, mill_id: millId, removed: 0, signed_in_at: clock() })
    .execute();
  return token;
}

export async function sessionFor(db: Db, authorization: string | undefined): Promise<Session> {
  const tokenHash = hashOf(/^Bearer +(\S+)$/i.exec(authorization ?? '')?.[1] ?? '');
  const session = await db
    .selectFrom('sessions')
    .select('user_id')
    .where('token_hash', '=', tokenHash)
    .executeTakeFirst();
  if (!session) throw signedOut();
  return { tokenHash, userId: session.user_id };
}

export async function endSession(db: Db, { tokenHash }: Session): Promise<void> {
  await db.deleteFrom('sessions').where('token_hash', '=', tokenHash).execute();
}

export async function callerFor(db: Db, session: Session): Promise<Caller> {
  const found = await db
    .selectFrom('sessions as s')
    .leftJoin('memberships as m', (join) =>
      join.onRef('m.user_id', '=', 's.user_id').onRef('m.mill_id', '=', 's.mill_id'),
    )
    .select(['s.removed', 's.signed_in_at', 's.last_pulled_at', 'm.mill_id', 'm.member_id', 'm.role'])
    .where('s.token_hash', '=', session.tokenHash)
    .executeTakeFirst();
  if (!found) throw signedOut();
  if (found.removed) throw new ApiError('member_removed', 'The Owner has removed you from this mill.');
  if (!found.mill_id) throw new ApiError('no_mill', 'Create a mill or join one first.');
  return {
    ...session,
    millId: found.mill_id,
    id: found.member_id!,
    role: found.role!,
    signedInAt: found.signed_in_at,
    lastPulledAt: found.last_pulled_at,
  };
}

export async function ownerFor(db: Db, session: Session): Promise<Caller> {
  const caller = await callerFor(db, session);
  if (!isOwner(caller)) throw new ApiError('owner_only', 'Only the Owner may do this.');
  return caller;
}
