import {
  admitRows,
  ApiError,
  mayRead,
  TABLE_NAMES,
  toIso,
  toSyncRows,
  type Instant,
  type PullReply,
  type PushReply,
} from '@mill/core';
import { revocationsBetween } from '../access/revocations';
import { callerFor, type Caller, type Session } from '../auth/sessions';
import type { Context } from '../context';
import type { Db } from '../database/schema';
import { fromStored, millCopy } from './rows';
import { writeAs } from './writeAs';

/** A token that this database never issued shows that it was put back to an older copy. */
async function checkCommit(db: Db, millId: string, token: string | undefined): Promise<void> {
  if (!token) return;
  const known = await db
    .selectFrom('commits')
    .select('token')
    .where('mill_id', '=', millId)
    .where('token', '=', token)
    .executeTakeFirst();
  if (!known)
    throw new ApiError(
      'unknown_commit',
      'The server was put back to an older copy. Send every row, and pull from the start.',
    );
}

export function pushRows(context: Context, session: Session, rows: unknown[], commit?: string): Promise<PushReply> {
  return writeAs(context, session, callerFor, async (writer, sender) => {
    const { db, millId, now } = writer;
    await checkCommit(db, millId, commit);
    const { results, writes } = await admitRows(millCopy(db, millId), sender, rows, now);
    await writer.storeWithin(context.settings.MAX_MILL_MB, writes);
    return { results, serverTime: toIso(context.clock()), commit: writer.commit };
  });
}

/** Rounded up, or it would tell staff how many rows there are that they may not read. */
async function roughRowCount(db: Db, millId: string): Promise<number> {
  const { rows } = await db
    .selectFrom('mill_rows')
    .select(db.fn.countAll<number>().as('rows'))
    .where('mill_id', '=', millId)
    .executeTakeFirstOrThrow();
  return Math.ceil(rows / 1000) * 1000;
}

/** For the Owner's lists of members and phones, and as the earliest time of this phone's next edits. */
async function recordPull(db: Db, caller: Caller, now: Instant): Promise<void> {
  await db.transaction().execute(async (transaction) => {
    await transaction
      .updateTable('memberships')
      .set({ last_synced_at: now })
      .where('user_id', '=', caller.userId)
      .execute();
    await transaction
      .updateTable('sessions')
      .set({ last_pulled_at: now })
      .where('token_hash', '=', caller.tokenHash)
      .execute();
  });
}

export async function pullRows(
  { db, clock }: Context,
  caller: Caller,
  { since, commit, limit }: { since?: Instant; commit?: string; limit: number },
): Promise<PullReply> {
  const { millId } = caller;
  await checkCommit(db, millId, commit);
  // The head is read first. A row written after it has a later cursor, and comes with the next pull.
  const head = await db
    .selectFrom('mills')
    .select(['cursor', 'commit_token'])
    .where('id', '=', millId)
    .executeTakeFirstOrThrow();
  const found = await db
    .selectFrom('mill_rows')
    .select(['table_name', 'body', 'cursor'])
    .where('mill_id', '=', millId)
    .where('cursor', '>', since ?? -1)
    .where('cursor', '<=', head.cursor)
    .where(
      'table_name',
      'in',
      TABLE_NAMES.filter((table) => mayRead(caller, table)),
    )
    .orderBy('cursor')
    .limit(limit + 1)
    .execute();
  const page = found.slice(0, limit);
  const more = found.length > limit;
  const cursor = more ? page[limit - 1]!.cursor : head.cursor;

  const now = clock();
  await recordPull(db, caller, now);
  return {
    rows: await toSyncRows(millCopy(db, millId), page.map(fromStored)),
    revocations: await revocationsBetween(db, millId, since ?? -1, cursor),
    cursor: toIso(cursor),
    more,
    aboutRows: more && since === undefined ? await roughRowCount(db, millId) : undefined,
    serverTime: toIso(now),
    commit: head.commit_token,
  };
}
