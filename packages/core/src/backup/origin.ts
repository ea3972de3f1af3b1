// How a backup stands to the books that it is restored into, and what follows from that.
import { withRecords } from '../rows/history';
import { editRow } from '../rows/merge';
import { stampOf } from '../rows/stamps';
import { FIELD_LISTS, groupOf, isServerKept, TABLE_NAMES } from '../rows/tableLists';
import { fieldsOf, type Mill, type Stamped } from '../rows/types';
import { nowIn, type Books } from '../store/books';
import type { Sql } from '../store/database';
import { findRow, lastRowids } from '../store/readRows';
import type { BackupCover } from './readBackup';

/**
 * - `own`: from this mill, or from the one that it carries on.
 * - `former`: this mill is new and empty, and will carry on the file's.
 * - `other`: two mills, each with books of its own.
 */
export type BackupOrigin = 'own' | 'former' | 'other';

export async function selectOrigin(sql: Sql, books: Books, { mill }: BackupCover): Promise<BackupOrigin> {
  if (mill.id === books.millId) return 'own';
  const sizes = await lastRowids(sql);
  const bookTables = TABLE_NAMES.filter((table) => table !== 'mills' && !isServerKept(table));
  if (bookTables.every((table) => sizes[table] === 0)) return 'former';
  // A mill that carries on another gets a new id from the server, but keeps the instant at which that one was made.
  return mill.createdAt === (await findRow(sql, 'mills', books.millId))?.createdAt ? 'own' : 'other';
}

export const readBackupOrigin = (books: Books, cover: BackupCover) =>
  books.database.read((sql) => selectOrigin(sql, books, cover));

/** The new mill with all of the former one's settings. */
export function withSettingsOf(books: Books, held: Mill, former: Mill): Mill {
  const settings = Object.fromEntries(FIELD_LISTS.mills.map(({ name }) => [name, fieldsOf(former)[name]]));
  // Old orders are judged by the rate and yield of their own time. Without these, that would be the new mill's first.
  const lastSet = FIELD_LISTS.mills
    .filter(({ traced }) => traced)
    .map(({ name }) => ({ field: name, value: settings[name], at: stampOf(former, groupOf('mills', name)), by: null }));
  const edited = editRow('mills', held, settings, nowIn(books), books.actor.id);
  return withRecords(edited, [...(former.history ?? []), ...lastSet]);
}

/** The id that the person who is restoring has in the file. A member's id is different in each mill. */
export async function ownIdIn(sql: Sql, books: Books, { mill, owner }: BackupCover, origin: BackupOrigin) {
  if (mill.id === books.millId) return undefined;
  if (origin !== 'other') return owner?.id;
  return owner?.userId === (await findRow(sql, 'members', books.actor.id))?.userId ? owner?.id : undefined;
}

/** The row with one member's part in it given to another. */
export function withMemberReplaced<Row extends Stamped>(row: Row, oldId: string, newId: string): Row {
  const replaced = { ...row };
  if (fieldsOf(row).createdBy === oldId) fieldsOf(replaced).createdBy = newId;
  if (row.history) replaced.history = row.history.map((each) => (each.by === oldId ? { ...each, by: newId } : each));
  return replaced;
}
