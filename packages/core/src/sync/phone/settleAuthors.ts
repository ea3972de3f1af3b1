import { groupBy } from '../../groupBy';
import { authorOf, withAuthorOf } from '../../rows/authors';
import { fromWire } from '../../rows/wire';
import type { Books } from '../../store/books';
import { enqueue, entriesForRows } from '../../store/outbox';
import type { PushResult, SyncRow } from '../protocol';

/**
 * Two phones can carry one row into a new mill, one under its author's old id and one under the new. The first to
 * arrive stands. The second is queued again under that author, so the edits that it holds are not refused with it.
 */
export async function settleAuthors(books: Books, sent: SyncRow[], results: PushResult[]): Promise<PushResult[]> {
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
