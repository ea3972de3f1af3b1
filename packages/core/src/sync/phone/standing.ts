import type { Instant } from '../../periods';
import { WORK_TABLES } from '../../rows/tableLists';
import type { Books } from '../../store/books';
import { only } from '../../store/database';
import { deviceValue } from '../../store/deviceState';
import { PENDING_COUNT } from '../../store/outbox';
import { lastRowids, selectRows } from '../../store/readRows';

/** One statement, because it is read after every save, ahead of the screen. */
export function readSyncStanding(books: Books) {
  return books.database.read((sql) =>
    only<{ pending: number; refused: number; lastSyncedAt: Instant | null }>(
      sql,
      `SELECT ${PENDING_COUNT} AS pending, (SELECT count(*) FROM refusals) AS refused,
         ${deviceValue('lastSyncedAt')} AS lastSyncedAt`,
    ),
  );
}

/** Whether its Owner can still leave the mill for another: they are alone in it, and have entered nothing. */
export function isUnusedMill(books: Books): Promise<boolean> {
  return books.database.read(async (sql) => {
    const sizes = await lastRowids(sql);
    const active = await selectRows(sql, 'members', 'WHERE active');
    return active.length === 1 && WORK_TABLES.every((table) => sizes[table] === 0);
  });
}
