import { DAY_MS, type Instant } from '../periods';
import { nowIn, type Books } from '../store/books';
import { readDeviceState, writeDeviceState } from '../store/deviceState';
import { readMill } from '../store/readRows';

const REMINDER_AFTER_MS = 7 * DAY_MS;

/** Called only once the Owner has said that the file is saved. */
export function recordBackup(books: Books): Promise<void> {
  return books.database.write((transaction) => {
    transaction.effects.rowsChanged = true;
    return writeDeviceState(transaction, { lastBackupAt: nowIn(books) });
  });
}

export interface BackupStanding {
  lastBackupAt: Instant | null;
  /** It was dated by a clock that ran days ahead, so nobody knows how old it is. */
  isInFuture: boolean;
  isOverdue: boolean;
}

/** With no backup yet, the week counts from the day the mill was set up. */
export function readBackupStanding(books: Books): Promise<BackupStanding> {
  return books.database.read(async (sql) => {
    const { lastBackupAt } = await readDeviceState(sql);
    const ageMs = nowIn(books) - (lastBackupAt ?? (await readMill(sql)).createdAt);
    const isInFuture = ageMs < -DAY_MS;
    return { lastBackupAt, isInFuture, isOverdue: isInFuture || ageMs > REMINDER_AFTER_MS };
  });
}
