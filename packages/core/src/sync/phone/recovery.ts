import { TABLE_NAMES } from '../../rows/tableLists';
import { asNameOnly, isOwner, wasRemoved } from '../../rules/members';
import { mayWrite } from '../../rules/permissions';
import { nowIn, type Books } from '../../store/books';
import type { Transaction } from '../../store/database';
import { writeDeviceState } from '../../store/deviceState';
import { countPending, enqueue, enqueueStored, startAction } from '../../store/outbox';
import { forEachBatch, selectRows } from '../../store/readRows';
import { RUNNING_TOTALS } from '../../store/runningTotals';
import { saveRows } from '../../store/saveRows';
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
  // Staff need copies: a removal clears their rows, and keeps the outbox.
  const queue = isOwner(books.actor) ? enqueueStored : enqueue;
  for (const table of tables) await forEachBatch(transaction, table, (rows) => queue(transaction, batch, table, rows));
  await transaction.run('DELETE FROM invites WHERE usedBy IS NULL');
  await writeDeviceState(transaction, { cursor: null, commit: null });
}

/** The server was put back to an older copy: send it all that this phone holds, and pull from the start. */
export async function recoverFromRollback(books: Books, api: Api): Promise<void> {
  // Removals come first. If the app dies here, the old commit token brings it back to this point.
  const members = isOwner(books.actor) ? await books.database.read((sql) => selectRows(sql, 'members')) : [];
  for (const { id } of members.filter(wasRemoved)) {
    await api.removeMember(id).catch((error) => {
      if (!isApiFailure(error, 'not_found')) throw error;
    });
  }
  await books.database.write((transaction) => queueEverything(transaction, books));
}

/** If `books` hold another mill than the one they were opened as, they become this mill's and are sent to it. */
export function carryIntoNewMill(books: Books): Promise<void> {
  return books.database.write(async (transaction) => {
    const [old] = await selectRows(transaction, 'mills');
    if (!old || old.id === books.millId) return;
    await transaction.script(
      'DELETE FROM mills; DELETE FROM invites; DELETE FROM outbox; UPDATE members SET active = 0',
    );
    await saveRows(transaction, 'mills', [{ ...old, id: books.millId, updatedAt: nowIn(books), stamps: null }]);
    await queueEverything(transaction, books);
  });
}

/** After a removal: clears the mill's rows and keeps the outbox for a new invite. Returns how many entries are unsent. */
export async function clearMillRows(books: Books): Promise<number> {
  const tables = [...TABLE_NAMES, ...RUNNING_TOTALS, 'device_state'];
  return books.database.write(async (transaction) => {
    await transaction.script(tables.map((table) => `DELETE FROM ${table}`).join(';'));
    // Unsent entries are still to be dated against the last sync.
    await writeDeviceState(transaction, { clock: books.clockMemory });
    return countPending(transaction);
  });
}
