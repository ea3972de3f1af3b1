import { ApiError, isOwner, toIso, type Phone } from '@mill/core';
import { callerFor, type Caller, type Session } from '../auth/sessions';
import type { Context } from '../context';
import type { Db } from '../database/schema';
import { writeAs } from '../mills/writeAs';
import { isRecorded } from './revocations';
import { revoke } from './revoke';

async function phonesOfMill(db: Db, caller: Caller): Promise<Phone[]> {
  const found = await db
    .selectFrom('memberships as m')
    .innerJoin('sessions as s', (join) =>
      join.onRef('s.user_id', '=', 'm.user_id').onRef('s.mill_id', '=', 'm.mill_id'),
    )
    .select(['s.phone_id', 'm.member_id', 's.last_pulled_at'])
    .where('m.mill_id', '=', caller.millId)
    .where('s.removed', '=', 0)
    .orderBy('s.signed_in_at')
    .orderBy('s.phone_id')
    .execute();
  return found.map(({ phone_id, member_id, last_pulled_at }) => ({
    id: phone_id,
    memberId: member_id,
    isThis: phone_id === caller.phoneId,
    lastSyncedAt: last_pulled_at === null ? null : toIso(last_pulled_at),
  }));
}

const mayManage = (caller: Caller, phone: Phone) => isOwner(caller) || phone.memberId === caller.id;

export async function listPhones(db: Db, session: Session): Promise<Phone[]> {
  const caller = await callerFor(db, session);
  return (await phonesOfMill(db, caller)).filter((phone) => mayManage(caller, phone));
}

export function signOutPhone(context: Context, session: Session, phoneId: string): Promise<void> {
  return writeAs(context, session, callerFor, async (writer, caller) => {
    const { db, millId } = writer;
    if (await isRecorded(db, { millId, kind: 'phone', subjectId: phoneId })) return;
    const phone = (await phonesOfMill(db, caller)).find(({ id }) => id === phoneId);
    if (!phone) throw new ApiError('not_found', 'This mill has no such phone.');
    if (!mayManage(caller, phone))
      throw new ApiError('owner_only', "Only the Owner may sign out someone else's phone.");
    await revoke(writer, 'phone', phoneId);
  });
}
