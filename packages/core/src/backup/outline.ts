import { TokenType } from '@streamparser/json';
import { isTableName, TABLE_NAMES } from '../rows/tableLists';
import { TABLES } from '../rows/tables';
import type { TableName } from '../rows/types';
import { BackupError, damaged } from './faults';
import { MAX_DEPTH } from './format';

/** The file's own object is level 1, `tables` is level 2, and each table's list is level 3. */
const LIST_DEPTH = 3;

const MAX_SHOWN_NAME_CHARACTERS = 40;

/** Follows a backup's tokens for what its rows cannot show: how deep it goes, and which lists it has, empty ones too. */
export class Outline {
  hasStarted = false;
  /** Where the last token that could be read began. */
  offsetBytes = 0;
  private readonly tables = new Set<TableName>();
  /** Only the first is kept, since a file could name millions. */
  private unknownTable?: string;
  private isInTables = false;
  private lastText = '';
  private depth = 0;

  /** What to call a file that goes wrong here. Until it shows one of our tables, it may be any other JSON. */
  get fault() {
    return this.tables.size ? 'damaged' : 'not_a_backup';
  }

  see({ token, value, offset }: { token: TokenType; value: unknown; offset: number }): void {
    if (!this.hasStarted && token !== TokenType.LEFT_BRACE) throw new BackupError('not_a_backup');
    this.hasStarted = true;
    this.offsetBytes = offset;
    if (token === TokenType.STRING) this.lastText = value as string;
    else if (token === TokenType.LEFT_BRACE || token === TokenType.LEFT_BRACKET) this.open(token);
    else if (token === TokenType.RIGHT_BRACE || token === TokenType.RIGHT_BRACKET) this.depth--;
  }

  private open(token: TokenType): void {
    if (++this.depth > MAX_DEPTH)
      throw new BackupError(this.fault, { code: 'too_deep', values: { maxDepth: MAX_DEPTH } });
    if (this.depth === LIST_DEPTH - 1) this.isInTables = this.lastText === 'tables';
    const isList = this.depth === LIST_DEPTH && token === TokenType.LEFT_BRACKET;
    if (isList && this.isInTables) this.noteTable(this.lastText);
  }

  private noteTable(table: string): void {
    if (!isTableName(table)) this.unknownTable ??= table.slice(0, MAX_SHOWN_NAME_CHARACTERS);
    else if (this.tables.has(table)) throw damaged('table_twice', { table });
    else this.tables.add(table);
  }

  checkTables(version: number): void {
    if (!this.tables.size) throw new BackupError('not_a_backup', { code: 'no_tables' });
    const missing = TABLE_NAMES.filter((table) => TABLES[table].since <= version && !this.tables.has(table));
    if (missing.length) throw damaged('tables_missing', { tables: missing.join(', ') });
    if (this.unknownTable !== undefined) throw damaged('table_unknown', { table: this.unknownTable });
  }
}
