import { randomUUID } from 'node:crypto';
import { openBooks, readBackupCover, restoreBackup, type BackupPiece, type Books } from '@mill/core';
import { fileSource } from './fileSource';
import { openNodeSql } from './nodeSql';

/** Restores a backup into new, temporary books, with the phone's own code. */
export async function loadBackup(path: string, pieces?: AsyncIterable<BackupPiece>): Promise<Books> {
  const source = await fileSource(path);
  const cover = await readBackupCover(source);
  const books = await openBooks(openNodeSql(''), {
    millId: cover.mill.id,
    actor: { id: randomUUID(), role: 'owner' },
    clock: Date.now,
    newId: randomUUID,
  });
  await restoreBackup(books, source, { cover, pieces });
  return books;
}
