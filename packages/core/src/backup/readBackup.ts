import type { Instant } from '../periods';
import { instant } from '../rows/fields';
import type { Member, Mill, TableRow } from '../rows/types';
import { fromWire, WireError } from '../rows/wire';
import { WIRE_SCHEMAS } from '../rows/wireSchemas';
import { isOwner } from '../rules/members';
import { damaged } from './faults';
import type { BackupSource } from './format';
import { parseBackup, type RawRow } from './parseBackup';

function readRow({ table, position, value }: RawRow) {
  try {
    return fromWire(table, value);
  } catch (error) {
    if (!(error instanceof WireError)) throw error;
    const field = WIRE_SCHEMAS[table].safeParse(value).error?.issues[0]?.path.join('.') ?? '';
    throw damaged(field ? 'bad_field' : 'bad_row', { table, position, field }, error.message);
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
        if (read.millId !== millId) throw damaged('other_mill', { table: raw.table, position: raw.position });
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
  if (!hasMill) throw damaged('no_mill');
}

/** Whose books a file holds. */
export interface BackupCover {
  mill: Mill;
  owner: Member | undefined;
  exportedAt: Instant | undefined;
}

/** Reads only as far as the mill's row and its Owner's. */
export async function readBackupCover(source: BackupSource): Promise<BackupCover> {
  const cover: Partial<BackupCover> = {};
  for await (const { rows, exportedAt } of readBackup(source)) {
    cover.exportedAt = exportedAt;
    for (const { table, row } of rows) {
      if (table === 'mills') cover.mill = row;
      if (table === 'members' && row.active && isOwner(row)) cover.owner = row;
    }
    if (cover.mill && cover.owner) break;
  }
  // `readBackup` refuses a file that ends with no mill.
  return cover as BackupCover;
}
