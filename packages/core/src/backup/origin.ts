// How a backup stands to the books that it is restored into, and what follows from that.
import { WORK_TABLES } from '../rows/tableLists';
import type { Books } from '../store/books';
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
  if (WORK_TABLES.every((table) => sizes[table] === 0)) return 'former';
  // A mill that carries on another gets a new id from the server, but keeps the instant at which that one was made.
  return mill.createdAt === (await findRow(sql, 'mills', books.millId))?.createdAt ? 'own' : 'other';
}

export const readBackupOrigin = (books: Books, cover: BackupCover) =>
  books.database.read((sql) => selectOrigin(sql, books, cover));

/** The id that the person who is restoring has in the file. A member's id is different in each mill. */
export async function ownIdIn(sql: Sql, books: Books, { mill, owner }: BackupCover, origin: BackupOrigin) {
  if (mill.id === books.millId) return undefined;
  if (origin !== 'other') return owner?.id;
  return owner?.userId === (await findRow(sql, 'members', books.actor.id))?.userId ? owner?.id : undefined;
}
