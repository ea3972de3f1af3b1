import { fromWire, toWire } from '../../rows/wire';
import { actForSync } from '../../store/action';
import type { Books } from '../../store/books';
import { readDeviceState, writeDeviceState } from '../../store/deviceState';
import { reviewArrivals } from '../../store/doubts/review';
import { countPending, entriesAfter, recordAttempt, type OutboxEntry } from '../../store/outbox';
import { countRefusals } from '../../store/refusals';
import { confirmRecentTimes, hearServer, watchClock } from '../../store/timekeeping';
import { ApiError, isApiFailure, MAX_PULL_ROWS, type Api } from '../protocol';
import { applyPulled } from './applyPull';
import { applyPushResults } from './applyPushResults';
import { recoverFromRollback } from './recovery';
import { withRecovery } from './withRecovery';

const MAX_BATCH_ROWS = 500;
const MIN_BATCH_ROWS = 10;

const anotherMill = () => new ApiError('signed_out', 'This sign-in is for another mill.');

export interface SyncProgress {
  sentRows: number;
  receivedRows: number;
}

export function readSyncStanding(books: Books) {
  return books.database.read(async (sql) => ({
    pending: await countPending(sql),
    refused: await countRefusals(sql),
    lastSyncedAt: (await readDeviceState(sql)).lastSyncedAt,
  }));
}

/** Sends the outbox, then fetches what is new. One flush runs at a time. */
export class SyncEngine {
  private readonly api: Api;
  private running?: Promise<void>;
  private isAskedAgain = false;
  private progress: SyncProgress = { sentRows: 0, receivedRows: 0 };
  /** Shrinks on a network too slow for a full batch to beat the timeout. */
  private batchRows = MAX_BATCH_ROWS;

  constructor(
    private readonly books: Books,
    api: Api,
    private readonly onProgress?: (progress: SyncProgress) => void,
  ) {
    this.api = withRecovery(books, api);
  }

  /** Resolves once everything saved before the call is sent. A failure leaves the outbox as it was. */
  flush(): Promise<void> {
    this.isAskedAgain = true;
    this.running ??= this.flushWhileAsked().finally(() => (this.running = undefined));
    return this.running;
  }

  private async flushWhileAsked(): Promise<void> {
    this.progress = { sentRows: 0, receivedRows: 0 };
    while (this.isAskedAgain) {
      this.isAskedAgain = false;
      try {
        await this.pushAll();
        await this.pullAll();
        this.batchRows = Math.min(MAX_BATCH_ROWS, this.batchRows * 2);
      } catch (error) {
        if (isApiFailure(error, 'timed_out', 'too_large'))
          this.batchRows = Math.max(MIN_BATCH_ROWS, this.batchRows >> 2);
        await watchClock(this.books);
        if (!isApiFailure(error, 'unknown_commit')) throw error;
        await recoverFromRollback(this.books, this.api);
        this.isAskedAgain = true;
      }
    }
  }

  private async pushAll(): Promise<void> {
    const { database } = this.books;
    for (let afterId = 0; ;) {
      const entries = await database.read((sql) => entriesAfter(sql, afterId, this.batchRows));
      if (!entries.length) return;
      const isUndated = entries.some(({ guess }) => guess);
      await (isUndated ? this.confirmTimes() : this.push(entries)).catch(async (error: Error) => {
        await database.write((transaction) => recordAttempt(transaction, entries, error.message));
        throw error;
      });
      if (!isUndated) afterId = entries[entries.length - 1]!.id;
    }
  }

  /** An entry cannot be dated again once the server may have it. So its time is confirmed first, by an empty push if need be. */
  private async confirmTimes(): Promise<void> {
    if (await confirmRecentTimes(this.books)) return;
    const { commit } = await this.books.database.read(readDeviceState);
    await hearServer(this.books, () => this.api.push([], commit ?? undefined));
  }

  private async push(entries: OutboxEntry[]): Promise<void> {
    const { database, millId } = this.books;
    const { commit } = await database.read(readDeviceState);
    const rows = entries.map((entry) => ({ table: entry.table, row: toWire(entry, millId) }));
    const reply = await this.api.push(rows, commit ?? undefined);
    // Taken as refusals, these would empty the outbox.
    if (reply.results.some(({ code }) => code === 'other_mill')) throw anotherMill();
    if (reply.results.length !== entries.length)
      throw new ApiError('server_error', 'The reply does not match the rows sent.');
    await actForSync(this.books, async (action) => {
      await applyPushResults(action, entries, reply.results);
      await writeDeviceState(action.sql, { commit: reply.commit });
    });
    this.report({ sentRows: this.progress.sentRows + entries.length });
  }

  private async pullAll(): Promise<void> {
    const { books } = this;
    for (let more = true; more;) {
      const { cursor, commit, lastSyncedAt } = await books.database.read(readDeviceState);
      const limit = (this.batchRows * MAX_PULL_ROWS) / MAX_BATCH_ROWS;
      const from = { since: cursor ?? undefined, commit: commit ?? undefined, limit };
      const reply = await hearServer(books, () => this.api.pull(from));
      const rows = reply.rows.map(({ table, row }) => fromWire(table, row));
      if (rows.some((row) => row.millId !== books.millId)) throw anotherMill();
      more = reply.more;
      await actForSync(books, async (action) => {
        const changes = await applyPulled(action.sql, rows);
        // A new phone gets the books with their doubts. Asking again would bring back those that were settled.
        if (lastSyncedAt !== null) await reviewArrivals(action, changes);
        const state = { cursor: reply.cursor, commit: reply.commit };
        await writeDeviceState(action.sql, more ? state : { ...state, lastSyncedAt: books.clockMemory.agreedAt });
        this.isAskedAgain ||= action.sql.effects.queued;
      });
      this.report({ receivedRows: this.progress.receivedRows + rows.length });
    }
  }

  private report(change: Partial<SyncProgress>): void {
    this.progress = { ...this.progress, ...change };
    this.onProgress?.(this.progress);
  }
}
