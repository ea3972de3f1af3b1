import { changesOf, type Change } from '../../rows/history';
import type { EntryTable } from '../../rows/types';
import type { Books } from '../books';
import type { Sql } from '../database';
import { requireRow, rowsById } from '../readRows';

/** A change with names in place of ids: the member's who made it, and the customers' that it moved between. */
export type NamedChange = Change & { byName: string | null };

export async function namesFor(sql: Sql, changes: Change[]): Promise<NamedChange[]> {
  if (!changes.length) return [];
  const moves = changes.flatMap(({ fields }) => fields.filter(({ field }) => field === 'customerId'));
  const customers = await rowsById(sql, 'customers', moves.flatMap(({ before, after }) => [before, after]) as string[]);
  const members = await rowsById(
    sql,
    'members',
    changes.flatMap(({ by }) => by ?? []),
  );
  const nameOf = (id: unknown) => customers.get(id as string)?.name ?? null;
  return changes.map((change) => ({
    ...change,
    byName: members.get(change.by ?? '')?.displayName ?? null,
    fields: change.fields.map((each) =>
      each.field === 'customerId' ? { ...each, before: nameOf(each.before), after: nameOf(each.after) } : each,
    ),
  }));
}

/** Each change to an entry's money, weight, date or customer, oldest first. */
export const readHistory = (books: Books, table: EntryTable, id: string) =>
  books.database.read(async (sql) => namesFor(sql, changesOf(await requireRow(sql, table, id))));
