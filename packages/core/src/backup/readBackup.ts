import type { Instant } from '../periods';
import { instant } from '../rows/fields';
import type { Mill, TableRow } from '../rows/types';
import { fromWire, WireError } from '../rows/wire';
import { BackupError, type BackupSource } from './format';
import { parseBackup, type RawRow } from './parseBackup';

export const rowFault = ({ table, position }: Omit<RawRow, 'value'>, cause: string) =>
  new BackupError('damaged', `In ${table}, row ${position}: ${cause}.`);

function readRow(raw: RawRow) {
  try {
    return fromWire(raw.table, raw.value);
  } catch (error) {
    throw error instanceof WireError ? rowFault(raw, error.message) : error;
  }
}

export interface BackupPiece {
  rows: TableRow[];
  readBytes: number;
  exportedAt: Instant | undefined;
}

/** A backup's checked rows. Invites are left out: a restore gives nobody access. */
export async function* readBackup(source: BackupSource): AsyncGenerator<BackupPiece> {
  let millId: string | undefined;
  let hasMill = false;
  let fault: unknown;
  for await (const { rows: raws, readBytes, exportedAt, hasVersion } of parseBackup(source)) {
    const rows: TableRow[] = [];
    try {
      for (const raw of fault ? [] : raws) {
        if (raw.table === 'invites') continue;
        const read = readRow(raw);
        millId ??= read.millId;
        if (read.millId !== millId) throw rowFault(raw, 'it belongs to another mill than the rows before it');
        hasMill ||= read.table === 'mills';
        rows.push(read);
      }
    } catch (error) {
      fault = error;
    }
    // With the version still to come, a row that looks wrong may only be from a newer app.
    if (fault && hasVersion) break;
    if (!fault) yield { rows, readBytes, exportedAt: instant.schema.safeParse(exportedAt).data };
  }
  if (fault) throw fault;
  if (!hasMill) throw new BackupError('damaged', 'It has no row in mills.');
}

export interface BackupCover {
  mill: Mill;
  exportedAt: Instant | undefined;
}

/** Reads only as far as the mill's row, to name it in the confirmation. */
export async function readBackupCover(source: BackupSource): Promise<BackupCover> {
  for await (const { rows, exportedAt } of readBackup(source)) {
    for (const { table, row } of rows) if (table === 'mills') return { mill: row, exportedAt };
  }
  throw new BackupError('damaged', 'It has no row in mills.');
}
