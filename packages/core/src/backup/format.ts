import { FORMAT_VERSION } from '../rows/tables';
import { BackupError } from './faults';

export const BACKUP_VERSION = FORMAT_VERSION;

const MAX_BACKUP_BYTES = 1024 ** 3;

/** A row is held whole while it is read. One with the longest history and note is about a fifth of this. */
export const MAX_ROW_MB = 1;

/** A history record, the deepest thing in a backup, is at level 6. */
export const MAX_DEPTH = 20;

/** The size of piece that a source should hand over: some hundreds of rows, which are saved as one batch. */
export const BACKUP_CHUNK_BYTES = 256 * 1024;

/** A file that can be read more than once, a piece at a time. */
export interface BackupSource {
  sizeBytes: number;
  chunks(): AsyncIterable<Uint8Array>;
}

export function checkBackupSize(sizeBytes: number): void {
  if (sizeBytes > MAX_BACKUP_BYTES) throw new BackupError('too_large');
}
