import { randomInt, randomUUID } from 'node:crypto';
import { ApiError, DAY_MS, tableRow, toWire, type Invite, type WireRow } from '@mill/core';
import { revoke } from '../access/revoke';
import { ownerFor, type Session } from '../auth/sessions';
import type { Context } from '../context';
import { readRow } from './rows';
import { writeAs } from './writeAs';

/** Without the characters that are mistaken for each other: 0 O, 1 I L, 2 Z, 5 S, 8 B, U V. */
const ALPHABET = '34679ACDEFGHJKMNPQRTWXY';
const CODE_LENGTH = 8;
const INVITE_LIFE_MS = 7 * DAY_MS;

export function createInvite(context: Context, session: Session): Promise<WireRow> {
  return writeAs(context, session, ownerFor, async (writer) => {
    const { db, millId, now } = writer;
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
      .values({ code, mill_id: millId, invite_id: invite.id, expires_at: invite.expiresAt, phone_id: session.phoneId })
      .execute();
    await writer.storeWithin(context.settings.MAX_MILL_MB, [tableRow('invites', invite)]);
    return toWire(tableRow('invites', invite), millId);
  });
}

export function cancelInvite(context: Context, session: Session, inviteId: string): Promise<void> {
  return writeAs(context, session, ownerFor, async (writer) => {
    const invite = await readRow(writer.db, writer.millId, 'invites', inviteId);
    if (!invite) throw new ApiError('not_found', 'This mill has no such invite.');
    if (invite.usedBy) throw new ApiError('invite_spent', 'Someone has joined with this invite. Remove them instead.');
    if (invite.expiresAt > writer.now) await revoke(writer, 'invite', inviteId);
  });
}
