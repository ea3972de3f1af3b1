import { randomUUID } from 'node:crypto';
import { createReadStream } from 'node:fs';
import { stat } from 'node:fs/promises';
import {
  BACKUP_CHUNK_BYTES,
  openBooks,
  readBackupCover,
  restoreBackup,
  type BackupSource,
  type Books,
} from '@mill/core';
import { openNodeSql } from './nodeSql';

export async function fileSource(path: string): Promise<BackupSource> {
  const file = await stat(path);
  if (!file.isFile()) throw new Error(`${path} is not a file.`);
  return { sizeBytes: file.size, chunks: () => createReadStream(path, { highWaterMark: BACKUP_CHUNK_BYTES }) };
}

/** Restores a backup into new, temporary books, with the phone's own code. */
export async function loadBackup(path: string): Promise<Books> {
  const source = await fileSource(path);
  const { mill } = await readBackupCover(source);
  const books = await openBooks(openNodeSql(''), {
    millId: mill.id,
    actor: { id: randomUUID(), role: 'owner' },
    clock: Date.now,
    newId: randomUUID,
  });
  // A computer can spare twice a phone's cache.
  await books.database.read((sql) => sql.script('PRAGMA cache_size = -65536'));
  await restoreBackup(books, source);
  return books;
}
