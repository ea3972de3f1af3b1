import { randomUUID } from 'node:crypto';
import { ApiError, MILL_DEFAULTS, isTimeZone, tableRow, type Membership, type Mill } from '@mill/core';
import { refuseIfRemoved, type Session } from '../auth/sessions';
import type { Context } from '../context';
import { admitMember } from './members';
import { MillWriter } from './writer';

export async function createMill(
  { db, clock, settings }: Context,
  session: Session,
  details: Pick<Mill, 'name' | 'defaultRateMilliPerKg' | 'timeZone'>,
  displayName: string,
): Promise<Membership> {
  if (!isTimeZone(details.timeZone)) throw new ApiError('bad_request', 'timeZone is not a known time zone');
  await refuseIfRemoved(db, session);
  if (settings.SIGN_UP === 'invited')
    throw new ApiError('sign_up_closed', 'This server takes no new mills. Join one with an invite code.');
  const [id, now] = [randomUUID(), clock()];
  const mill: Mill = {
    ...details,
    id,
    ...MILL_DEFAULTS,
    createdAt: now,
    updatedAt: now,
    stamps: null,
  };
  return db.transaction().execute(async (transaction) => {
    await transaction.insertInto('mills').values({ id, cursor: 0, commit_token: '', size_bytes: 0 }).execute();
    const writer = await MillWriter.lock(transaction, id, now);
    await writer.store([tableRow('mills', mill)]);
    return admitMember(writer, session, 'owner', displayName);
  });
}
