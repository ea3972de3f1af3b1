import { afterAction } from '../../clock/clock';
import type { TableName } from '../../rows/types';
import { Action } from '../action';
import { rememberClock, type Books } from '../books';
import { reviewOwnChanges } from '../doubts/review';
import { enqueueRows } from '../outbox';
import { findRow } from '../readRows';

/** Runs what a user does as one transaction, with all that must follow from it. */
export function act(books: Books, work: (action: Action) => Promise<void>): Promise<void> {
  return books.database.write(async (transaction) => {
    const reading = books.clock();
    const memory = afterAction(books.clockMemory, reading);
    const guess = { reading, guessedAt: memory.lastActionAt };
    const action = new Action(transaction, books, guess.guessedAt);
    await work(action);
    await reviewOwnChanges(action);
    await enqueueRows(transaction, { guess }, action.changes);
    await rememberClock(transaction, books, memory);
  });
}

/** A form chooses its entry's id when it opens, so Save tapped twice makes one entry. */
export function actOnce(books: Books, table: TableName, id: string, work: (action: Action) => Promise<void>) {
  return act(books, async (action) => {
    if (!(await findRow(action.sql, table, id))) await work(action);
  });
}
