import { TABLE_NAMES } from '../../rows/tableLists';
import { asNameOnly, isOwner, wasRemoved } from '../../rules/members';
import { mayWrite } from '../../rules/permissions';
import type { Books } from '../../store/books';
import type { Transaction } from '../../store/database';
import { writeDeviceState } from '../../store/deviceState';
import { enqueue, enqueueStored, startAction } from '../../store/outbox';
import { forEachBatch, selectRows } from '../../store/readRows';
import { isApiFailure, type Api } from '../protocol';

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
  // Staff queue a copy of each row: if they are removed, the copy's author decides whether its entry stays.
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
