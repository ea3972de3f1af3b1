import { afterAction } from '../../clock/clock';
import type { TableName } from '../../rows/types';
import { Action } from '../action';
import { rememberClock, type Books } from '../books';
import { reviewOwnChanges } from '../doubts/review';
import { enqueueRows } from '../outbox';
import { findRow } from '../readRows';

/** Runs what a user does as one transaction, with all that must follow from it. */
export function act<Result>(books: Books, work: (action: Action) => Promise<Result>): Promise<Result> {
  return books.database.write(async (transaction) => {
    const reading = books.clock();
    const memory = afterAction(books.clockMemory, reading);
    const guess = { reading, guessedAt: memory.lastActionAt };
    const action = new Action(transaction, books, guess.guessedAt);
    const result = await work(action);
    await reviewOwnChanges(action);
    await enqueueRows(transaction, { guess }, action.changes);
    await rememberClock(transaction, books, memory);
    return result;
  });
}

/** A form chooses its entry's id when it opens, so Save tapped twice makes one entry. The second resolves to undefined. */
export function actOnce<Result>(books: Books, table: TableName, id: string, work: (action: Action) => Promise<Result>) {
  return act(books, async (action) => ((await findRow(action.sql, table, id)) ? undefined : work(action)));
}
