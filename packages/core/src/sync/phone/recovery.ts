// How a phone loses nothing when the server loses something. The engine sees to rollbacks. Its caller must:
//
// 1. Call `clearMillRows(books)` on `member_removed`, and when staff sign in as the same user and have no seat in that
//    mill. After a new invite to it, the same books sync as before.
// 2. When a sign-in leads to another mill that takes the old one's place, open that mill's books in a new file, sync
//    them, and call `carryIntoNewMill(earlier, books)`. Then discard `earlier`. The Owner and staff may do so in any order.
import { TABLE_NAMES } from '../../rows/tableLists';
import { asNameOnly, isOwner, wasRemoved } from '../../rules/members';
import { mayWrite } from '../../rules/permissions';
import type { Books } from '../../store/books';
import type { Transaction } from '../../store/database';
import { writeDeviceState } from '../../store/deviceState';
import { enqueue, enqueueStored, startAction } from '../../store/outbox';
import { forEachBatch, lastRowids, selectRows } from '../../store/readRows';
import { isApiFailure, type Api } from '../protocol';

export { carryIntoNewMill, continuesMill } from './carry';
export { clearMillRows } from './ownWork';

/** Members go as names without access: only a new invite gives that back. */
async function queueFormerMembers(transaction: Transaction, books: Books): Promise<void> {
  const others = await selectRows(transaction, 'members', 'WHERE id != ?', [books.actor.id]);
  const names = others.map((member) => (member.active ? asNameOnly(member) : member));
  await enqueue(transaction, await startAction(transaction, true), 'members', names);
}

async function queueEverything(transaction: Transaction, books: Books): Promise<void> {
  const batch = await startAction(transaction, true);
  const tables = TABLE_NAMES.filter((table) => mayWrite(books.actor, table));
  if (isOwner(books.actor)) await queueFormerMembers(transaction, books);
  // Staff need copies: a removal goes by each copy's author.
  const queue = isOwner(books.actor) ? enqueueStored : enqueue;
  for (const table of tables) await forEachBatch(transaction, table, (rows) => queue(transaction, batch, table, rows));
  await transaction.run('DELETE FROM invites WHERE usedBy IS NULL');
  await writeDeviceState(transaction, { cursor: null, commit: null });
}

/** The server was put back to an older copy: send it all that this phone holds, and pull from the start. */
export async function recoverFromRollback(books: Books, api: Api): Promise<void> {
  // A removal under 0.1.0 left no revocation to repeat. If the app dies here, the old commit token brings it back.
  const members = isOwner(books.actor) ? await books.database.read((sql) => selectRows(sql, 'members')) : [];
  for (const { id } of members.filter(wasRemoved)) {
    await api.removeMember(id).catch((error) => {
      if (!isApiFailure(error, 'not_found')) throw error;
    });
  }
  await books.database.write((transaction) => queueEverything(transaction, books));
}

/** Whether its Owner can still leave the mill for another: they are alone in it, and have entered nothing. */
export function isUnusedMill(books: Books): Promise<boolean> {
  return books.database.read(async (sql) => {
    const { mills, members, invites, ...entered } = await lastRowids(sql);
    const active = await selectRows(sql, 'members', 'WHERE active');
    return active.length === 1 && Object.values(entered).every((size) => size === 0);
  });
}
