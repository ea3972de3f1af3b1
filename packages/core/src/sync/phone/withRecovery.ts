import { groupBy } from '../../groupBy';
import { fromWire } from '../../rows/wire';
import { isOwner } from '../../rules/members';
import type { Books } from '../../store/books';
import { addToDeviceList, readDeviceList, readDeviceState, writeDeviceState } from '../../store/deviceState';
import { enqueue, entriesForRows } from '../../store/outbox';
import { isApiFailure, MAX_PUSH_ROWS, type Api, type PushResult, type SyncRow } from '../protocol';
import { authorOf, withAuthorOf } from './carry';
import { noteChangedRows } from './ownWork';

async function repeatRevocations(books: Books, api: Api): Promise<void> {
  const revocations = await books.database.read((sql) => readDeviceList(sql, 'revocations'));
  if (revocations.length) await api.repeatRevocations(revocations);
}

/** A server that no longer knows this phone may have been put back to a copy, and must hear whose access has ended. */
export function repeatingIfShutOut<Reply>(books: Books, api: Api, call: () => Promise<Reply>): Promise<Reply> {
  return call().catch(async (error: unknown) => {
    if (isApiFailure(error, 'signed_out', 'no_mill')) await repeatRevocations(books, api);
    throw error;
  });
}

/** Makes a sync call, and tells a server that may have been put back to a copy whose access has ended. */
async function repeatingRevocations<Reply>(books: Books, api: Api, commit: unknown, call: () => Promise<Reply>) {
  const { hasCarriedRevocations } = await books.database.read(readDeviceState);
  if (!commit || hasCarriedRevocations) await repeatRevocations(books, api);
  if (hasCarriedRevocations)
    await books.database.write((sql) => writeDeviceState(sql, { hasCarriedRevocations: false }));
  return repeatingIfShutOut(books, api, call);
}

/**
 * Two phones can carry one row into a new mill, one under its author's old id and one under the new. The first to
 * arrive stands. The second is queued again under that author, so the edits that it holds are not refused with it.
 */
async function settleAuthors(books: Books, sent: SyncRow[], results: PushResult[]): Promise<PushResult[]> {
  const clashes = ({ code, row }: PushResult, index: number) =>
    code === 'fixed_field' && !!row && authorOf(row) !== authorOf(sent[index]!.row);
  const held = results.flatMap((result, index) =>
    clashes(result, index) ? fromWire(sent[index]!.table, result.row) : [],
  );
  if (!held.length) return results;
  await books.database.write(async (transaction) => {
    for (const [table, group] of groupBy(held, (each) => each.table)) {
      const heldRows = new Map(group.map(({ row }) => [row.id, row]));
      for (const entry of await entriesForRows(transaction, table, [...heldRows.keys()])) {
        const heldRow = heldRows.get(entry.row.id)!;
        if (authorOf(entry.row) === authorOf(heldRow)) continue;
        await enqueue(transaction, entry, table, [withAuthorOf(heldRow, entry.row)]);
      }
    }
  });
  return results.map((result, index) => (clashes(result, index) ? { status: 200, row: result.row } : result));
}

/** The `Api` for a `SyncEngine`. It keeps what a recovery will need, as the sync goes by. */
export function withRecovery(books: Books, api: Api): Api {
  return {
    ...api,
    async pull(from) {
      const reply = await repeatingRevocations(books, api, from.commit, () => api.pull(from));
      const { revocations } = reply;
      if (revocations) await books.database.write((sql) => addToDeviceList(sql, 'revocations', revocations));
      return reply;
    },
    async push(rows, commit) {
      if (!isOwner(books.actor)) await books.database.write((sql) => noteChangedRows(sql, books, MAX_PUSH_ROWS));
      const reply = await repeatingRevocations(books, api, commit, () => api.push(rows, commit));
      return { ...reply, results: await settleAuthors(books, rows, reply.results) };
    },
  };
}
