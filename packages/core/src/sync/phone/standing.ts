import { WORK_TABLES } from '../../rows/tableLists';
import type { Books } from '../../store/books';
import { readDeviceState } from '../../store/deviceState';
import { countPending } from '../../store/outbox';
import { lastRowids, selectRows } from '../../store/readRows';
import { countRefusals } from '../../store/refusals';

export function readSyncStanding(books: Books) {
  return books.database.read(async (sql) => ({
    pending: await countPending(sql),
    refused: await countRefusals(sql),
    lastSyncedAt: (await readDeviceState(sql)).lastSyncedAt,
  }));
}

/** Whether its Owner can still leave the mill for another: they are alone in it, and have entered nothing. */
export function isUnusedMill(books: Books): Promise<boolean> {
  return books.database.read(async (sql) => {
    const sizes = await lastRowids(sql);
    const active = await selectRows(sql, 'members', 'WHERE active');
    return active.length === 1 && WORK_TABLES.every((table) => sizes[table] === 0);
  });
}
