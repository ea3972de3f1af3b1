import { randomInt, randomUUID } from 'node:crypto';
import {
  ApiError,
  editRow,
  plainCharacters,
  tableRow,
  toWire,
  type Invite,
  type Membership,
  type WireRow,
} from '@mill/core';
import type { Caller, Session } from '../auth/sessions';
import type { Context } from '../context';
import { admitMember } from './members';
import { readRow, writeToMill } from './rows';

/** Without the characters that are mistaken for each other: 0 O, 1 I L, 2 Z, 5 S, 8 B, U V. */
const ALPHABET = '34679ACDEFGHJKMNPQRTWXY';
const CODE_LENGTH = 8;
const INVITE_LIFE_MS = 7 * 24 * 60 * 60_000;

export function createInvite(context: Context, { millId }: Caller): Promise<WireRow> {
  return writeToMill(context, millId, async (writer) => {
    const { db, now } = writer;
    const code = Array.from({ length: CODE_LENGTH }, () => ALPHABET[randomInt(ALPHABET.length)]).join('');
    const invite: Invite = {
      id: randomUUID(),
      code,
      role: 'staff',
      expiresAt: now + INVITE_LIFE_MS,
      usedBy: null,
      updatedAt: now,
      stamps: null,
    };
    await db
      .insertInto('invite_codes')
      .values({ code, mill_id: millId, invite_id: invite.id, expires_at: invite.expiresAt })
      .execute();
    await writer.store([tableRow('invites', invite)]);
    return toWire(tableRow('invites', invite), millId);
  });
}

const badInvite = () => new ApiError('bad_invite', 'The invite code is wrong, used or more than seven days old.');

export async function redeemInvite(
  context: Context,
  session: Session,
  typedCode: string,
  displayName: string,
): Promise<Membership> {
  const code = plainCharacters(typedCode)
    .toUpperCase()
    .replace(/[^A-Z0-9]/g, '');
  const open = await context.db
    .selectFrom('invite_codes')
    .selectAll()
    .where('code', '=', code)
    .where('expires_at', '>', context.clock())
    .executeTakeFirst();
  if (!open) throw badInvite();
  return writeToMill(context, open.mill_id, async (writer) => {
    const { db, millId, now } = writer;
    if (!(await db.deleteFrom('invite_codes').where('code', '=', code).returning('code').executeTakeFirst()))
      throw badInvite();
    const invite = (await readRow(db, millId, 'invites', open.invite_id))!;
    await writer.store([tableRow('invites', editRow('invites', invite, { usedBy: session.userId }, now))]);
    return admitMember(writer, session, 'staff', displayName);
  });
}
