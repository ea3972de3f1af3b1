import type { EntryTable } from '../../rows/types';
import type { Books } from '../books';
import { requireRow } from '../readRows';
import { act } from './action';

/** The row stays, marked deleted, so that the deletion reaches the other phones. */
export const deleteEntry = (books: Books, table: EntryTable, id: string) =>
  act(books, async (action) => action.edit(table, await requireRow(action.sql, table, id), { deleted: true }));
