import { rangeOf, type Period } from '../../periods';
import type { Books } from '../books';
import { selectChanged } from '../changes/facts';
import { changesIn, type ChangeKind, type EntryChange } from '../changes/replay';
import { selectChanges } from '../summary/changes';
import { PAGE_ROWS, pageOf, type Page } from './conditions';
import { namesFor, type NamedChange } from './history';

export const readChanges = (books: Books, period: Period) =>
  books.database.read((sql) => selectChanges(sql, rangeOf(period)));

/** One person's changes of one kind. */
export interface ChangeFilter {
  by: string | null;
  kind: ChangeKind;
}

export type ListedChange = EntryChange & NamedChange & { id: string };

/** The latest first. */
export function listChanges(
  books: Books,
  period: Period,
  filter?: ChangeFilter,
  offset = 0,
): Promise<Page<ListedChange, number>> {
  return books.database.read(async (sql) => {
    const range = rangeOf(period);
    const found = changesIn(await selectChanged(sql, range), range)
      .filter(({ by, kind }) => !filter || (by === filter.by && kind === filter.kind))
      .sort((a, b) => b.at - a.at || (a.entry.id < b.entry.id ? -1 : 1))
      .slice(offset, offset + PAGE_ROWS + 1);
    const named = await namesFor(sql, found);
    const listed = found.map((change, index) => ({
      ...change,
      ...named[index]!,
      id: `${change.entry.id} ${change.at}`,
    }));
    return pageOf(listed, () => offset + PAGE_ROWS);
  });
}
