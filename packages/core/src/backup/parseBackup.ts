import { JSONParser, TokenType } from '@streamparser/json';
import { isTableName, TABLE_NAMES } from '../rows/tableLists';
import { TABLES } from '../rows/tables';
import type { TableName } from '../rows/types';
import { BACKUP_VERSION, BackupError, MAX_BACKUP_BYTES, type BackupSource } from './format';

export interface RawRow {
  table: TableName;
  /** Counted from 1. */
  position: number;
  value: unknown;
}

/** Watches the tokens for the `tables` object and its lists, since an empty list yields no rows. */
class Outline {
  readonly tables = new Set<string>();
  hasStarted = false;
  private readonly path: string[] = [];
  private lastText = '';
  private depth = 0;

  see({ token, value }: { token: TokenType; value: unknown }): void {
    const opens = token === TokenType.LEFT_BRACE || token === TokenType.LEFT_BRACKET;
    if (!this.hasStarted && token !== TokenType.LEFT_BRACE) throw new BackupError('not_a_backup');
    this.hasStarted = true;
    if (token === TokenType.RIGHT_BRACE || token === TokenType.RIGHT_BRACKET) this.depth--;
    else if (token === TokenType.STRING && this.depth <= 2) this.lastText = value as string;
    else if (opens && ++this.depth <= 3) {
      this.path[this.depth] = this.lastText;
      if (this.depth !== 3 || this.path[2] !== 'tables' || token !== TokenType.LEFT_BRACKET) return;
      if (this.tables.has(this.lastText))
        throw new BackupError('damaged', `The table ${this.lastText} is there twice.`);
      this.tables.add(this.lastText);
    }
  }
}

function checkVersion(version: unknown): asserts version is number {
  if (typeof version === 'number' && version > BACKUP_VERSION)
    throw new BackupError('newer_version', `(version ${version})`);
  if (!Number.isInteger(version) || (version as number) < 1)
    throw new BackupError('not_a_backup', `Its version must be from 1 to ${BACKUP_VERSION}.`);
}

function checkTables(tables: Set<string>, version: number): void {
  const expected = TABLE_NAMES.filter((table) => TABLES[table].since <= version);
  const missing = expected.filter((table) => !tables.has(table));
  if (missing.length === expected.length) throw new BackupError('not_a_backup', 'It has no tables.');
  if (missing.length) throw new BackupError('damaged', `These tables are missing: ${missing.join(', ')}.`);
  const unknown = [...tables].filter((table) => !isTableName(table));
  if (unknown.length) throw new BackupError('damaged', `These tables are unknown: ${unknown.join(', ')}.`);
}

export interface Parsed {
  rows: RawRow[];
  readBytes: number;
  exportedAt: unknown;
  hasVersion: boolean;
}

/** Yields the rows of each piece of the file, whatever order its keys are in. Throws a `BackupError` at its first fault. */
export async function* parseBackup(source: BackupSource): AsyncGenerator<Parsed> {
  if (source.sizeBytes > MAX_BACKUP_BYTES) throw new BackupError('too_large');
  const parser = new JSONParser({ paths: ['$.version', '$.exportedAt', '$.tables.*.*'], keepStack: false });
  const outline = new Outline();
  const header: Record<string, unknown> = {};
  const positions = new Map<string, number>();
  let rows: RawRow[] = [];
  let readBytes = 0;

  parser.onToken = (token) => outline.see(token);
  parser.onValue = ({ key, value, stack }) => {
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
    try {
      parser.write(chunk);
    } catch (error) {
      if (error instanceof BackupError) throw error;
      if (error instanceof TypeError) throw new BackupError('not_utf8');
      if (!outline.hasStarted) throw new BackupError('not_a_backup', 'It is not JSON in UTF-8.');
      throw new BackupError('damaged', `It is not valid JSON: ${(error as Error).message}`);
    }
    readBytes += chunk.length;
    yield { rows, readBytes, exportedAt: header.exportedAt, hasVersion: 'version' in header };
    rows = [];
  }
  if (!outline.hasStarted) throw new BackupError(readBytes ? 'not_a_backup' : 'empty');
  if (!parser.isEnded) throw new BackupError('cut_short');
  checkVersion(header.version);
  checkTables(outline.tables, header.version);
}
