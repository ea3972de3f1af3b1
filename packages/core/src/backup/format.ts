import { FORMAT_VERSION } from '../rows/tables';

export const BACKUP_VERSION = FORMAT_VERSION;
export const MAX_BACKUP_BYTES = 1024 ** 3;

/** The size of piece that a source should hand over: some hundreds of rows, which are saved as one batch. */
export const BACKUP_CHUNK_BYTES = 256 * 1024;

/** A file that can be read more than once, a piece at a time. */
export interface BackupSource {
  sizeBytes: number;
  chunks(): AsyncIterable<Uint8Array>;
}

const FAULTS = {
  too_large: 'The file is larger than the limit of 1 GB.',
  empty: 'The file is empty.',
  not_a_backup: 'The file is not a Flour Mill Ledger backup.',
  not_utf8: 'The file is not UTF-8 text. Save it again as UTF-8.',
  cut_short: 'The file is cut short: its end is missing.',
  newer_version: 'The backup was made by a newer version of the app. Update the app, then try again.',
  damaged: 'The backup is damaged.',
};

export type BackupFault = keyof typeof FAULTS;

/** `detail` says where in the file the fault is. */
export class BackupError extends Error {
  constructor(
    readonly fault: BackupFault,
    readonly detail?: string,
  ) {
    super(detail ? `${FAULTS[fault]} ${detail}` : FAULTS[fault]);
  }
}
