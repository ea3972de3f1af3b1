import { createReadStream } from 'node:fs';
import { stat } from 'node:fs/promises';
import { BACKUP_CHUNK_BYTES, type BackupSource } from '@mill/core';

export async function fileSource(path: string): Promise<BackupSource> {
  const file = await stat(path);
  if (!file.isFile()) throw new Error(`${path} is not a file.`);
  return { sizeBytes: file.size, chunks: () => createReadStream(path, { highWaterMark: BACKUP_CHUNK_BYTES }) };
}
