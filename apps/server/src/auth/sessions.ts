import { createHash, randomBytes } from 'node:crypto';
import { ApiError, isOwner, phoneIdOf, type Sender } from '@mill/core';
import type { Context } from '../context';
import type { Db } from '../database/schema';

export interface Session {
  tokenHash: string;
  phoneId: string;
  userId: string;
}

/** A signed-in member of a mill. */
export type Caller = Session & Sender & { millId: string };

export const sha256 = (text: string) => createHash('sha256').update(text).digest('hex');

const signedOut = () => new ApiError('signed_out', 'Sign in first.');

export async function startSession({ db, clock }: Context, userId: string, millId: string | null) {
  const token = randomBytes(32).toString('base64url');
  const tokenHash = sha256(token);
  const session: Session = { tokenHash, phoneId: phoneIdOf(tokenHash), userId };
  await db
    .insertInto('sessions')
    .values({
      token_hash: tokenHash,
      phone_id: session.phoneId,
      user_id: userId,
      mill_id: millId,
      removed: 0,
      signed_in_at: clock(),
    })
    .execute();
  return { token, session };
}

export async function sessionFor(db: Db, authorization: string | undefined): Promise<Session> {
  const tokenHash = sha256(/^Bearer +(\S+)$/i.exec(authorization ?? '')?.[1] ?? '');
  return db
    .selectFrom('sessions')
    .select(['token_hash as tokenHash', 'phone_id as phoneId', 'user_id as userId'])
    .where('token_hash', '=', tokenHash)
    .executeTakeFirstOrThrow(signedOut);
}

/** The member whom a session stands for, or why there is none. */
async function standingOf(db: Db, session: Session): Promise<Caller | 'removed' | 'no_mill'> {
  const found = await db
    .selectFrom('sessions as s')
    .leftJoin('memberships as m', (join) =>
      join.onRef('m.user_id', '=', 's.user_id').onRef('m.mill_id', '=', 's.mill_id'),
    )
    .select(['s.removed', 's.signed_in_at', 's.last_pulled_at', 'm.mill_id', 'm.member_id', 'm.role'])
    .where('s.token_hash', '=', session.tokenHash)
    .executeTakeFirstOrThrow(signedOut);
  if (found.removed) return 'removed';
  if (!found.mill_id) return 'no_mill';
  return {
    ...session,
    millId: found.mill_id,
    id: found.member_id!,
    role: found.role!,
    signedInAt: found.signed_in_at,
    lastPulledAt: found.last_pulled_at,
  };
}

const memberRemoved = () => new ApiError('member_removed', 'The Owner has removed you from this mill.');

export async function refuseIfRemoved(db: Db, session: Session): Promise<void> {
  if ((await standingOf(db, session)) === 'removed') throw memberRemoved();
}

export async function findCaller(db: Db, session: Session): Promise<Caller | undefined> {
  const standing = await standingOf(db, session);
  return typeof standing === 'string' ? undefined : standing;
}

export async function callerFor(db: Db, session: Session): Promise<Caller> {
  const standing = await standingOf(db, session);
  if (standing === 'removed') throw memberRemoved();
  if (standing === 'no_mill') throw new ApiError('no_mill', 'Create a mill or join one first.');
  return standing;
}

export async function ownerFor(db: Db, session: Session): Promise<Caller> {
  const caller = await callerFor(db, session);
  if (!isOwner(caller)) throw new ApiError('owner_only', 'Only the Owner may do this.');
  return caller;
}
