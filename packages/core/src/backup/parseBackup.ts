import { JSONParser } from '@streamparser/json';
import { isTableName } from '../rows/tableLists';
import type { TableName } from '../rows/types';
import { BackupError } from './faults';
import { BACKUP_VERSION, checkBackupSize, MAX_ROW_MB, type BackupSource } from './format';
import { Outline } from './outline';

export interface RawRow {
  table: TableName;
  /** Counted from 1. */
  position: number;
  value: unknown;
}

function checkVersion(version: unknown): asserts version is number {
  if (typeof version === 'number' && version > BACKUP_VERSION) throw new BackupError('newer_version');
  if (!Number.isInteger(version) || (version as number) < 1)
    throw new BackupError('not_a_backup', { code: 'bad_version', values: { newest: BACKUP_VERSION } });
}

/** The parser's own message is left out: it names tokens and states, which tell a person nothing. */
function faultFor(error: unknown, outline: Outline): BackupError {
  if (error instanceof BackupError) return error;
  if (error instanceof TypeError) return new BackupError('not_utf8');
  if (!outline.hasStarted) return new BackupError('not_a_backup', { code: 'not_json' });
  return new BackupError(outline.fault, { code: 'broken_text', values: { offset: outline.offsetBytes } });
}

const isWhiteSpace = (byte: number) => byte <= 0x20;

export interface Parsed {
  rows: RawRow[];
  readBytes: number;
  exportedAt: unknown;
  hasVersion: boolean;
}

/** Yields the rows of each piece of the file, whatever order its keys are in. Throws a `BackupError` at its first fault. */
export async function* parseBackup(source: BackupSource): AsyncGenerator<Parsed> {
  checkBackupSize(source.sizeBytes);
  const parser = new JSONParser({
    paths: ['$.version', '$.exportedAt', '$.tables.*.*'],
    keepStack: false,
    emitPartialTokens: true,
  });
  const outline = new Outline();
  const header: Record<string, unknown> = {};
  const positions = new Map<string, number>();
  let rows: RawRow[] = [];
  let readBytes = 0;
  let rowBytes = 0;
  let chunkHasToken: boolean;

  parser.onToken = (token) => {
    chunkHasToken = true;
    if (!token.partial) outline.see(token);
  };
  parser.onValue = ({ key, value, stack }) => {
    rowBytes = 0;
    if (stack.length === 1) {
      header[String(key)] = value;
      if (key === 'version') checkVersion(value);
      return;
    }
    const table = stack[2]?.key;
    if (!isTableName(table)) return;
    positions.set(table, (positions.get(table) ?? 0) + 1);
    rows.push({ table, position: positions.get(table)!, value });
  };

  for await (const chunk of source.chunks()) {
    rowBytes += chunk.length;
    chunkHasToken = false;
    try {
      parser.write(chunk);
    } catch (error) {
      throw faultFor(error, outline);
    }
    // White space between values is free. Spaces inside a string are not: they come as a partial token.
    if (!chunkHasToken && chunk.every(isWhiteSpace)) rowBytes -= chunk.length;
    // The parser holds all of a row or a string until it ends, so one that never ends would fill the memory.
    if (rowBytes > MAX_ROW_MB * 1024 ** 2)
      throw new BackupError(outline.fault, { code: 'row_too_large', values: { maxMb: MAX_ROW_MB } });
    readBytes += chunk.length;
    yield { rows, readBytes, exportedAt: header.exportedAt, hasVersion: 'version' in header };
    rows = [];
  }
  if (!outline.hasStarted) throw new BackupError(readBytes ? 'not_a_backup' : 'empty');
  if (!parser.isEnded) throw new BackupError('cut_short');
  checkVersion(header.version);
  outline.checkTables(header.version);
}
