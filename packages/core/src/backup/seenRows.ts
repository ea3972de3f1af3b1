import type { TableName } from '../rows/types';
import type { Sql } from '../store/database';
import { IN_LIST } from '../store/readRows';
import { damaged } from './faults';

/** Finds an id that a file holds twice, with one byte for each row that the books had before, and none for new ones. */
export class SeenRows {
  private readonly seen: Uint8Array;

  constructor(
    private readonly table: TableName,
    lastRowid: number,
  ) {
    this.seen = new Uint8Array(lastRowid + 1);
  }

  /**
   * `heldIds` are those of `ids` that the table has now. An old row that is marked has been met before. So has one
   * whose rowid is past the end of `seen`, since only this restore can have added it.
   */
  async note(sql: Sql, ids: string[], heldIds: string[]): Promise<void> {
    const held = heldIds.length
      ? await sql.all<{ rowid: number }>(`SELECT rowid FROM ${this.table} WHERE id ${IN_LIST}`, [
          JSON.stringify(heldIds),
        ])
      : [];
    if (new Set(ids).size < ids.length || held.some(({ rowid }) => this.seen[rowid] !== 0)) {
      throw damaged('id_twice', { table: this.table });
    }
    for (const { rowid } of held) this.seen[rowid] = 1;
  }
}
