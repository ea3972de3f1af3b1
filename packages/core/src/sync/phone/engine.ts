import { toWire } from '../../rows/wire';
import { actForSync } from '../../store/action';
import type { Books } from '../../store/books';
import type { Transaction } from '../../store/database';
import { readDeviceState, writeDeviceState } from '../../store/deviceState';
import { reviewArrivals } from '../../store/doubts/review';
import { entriesAfter, hasUndatedEntries, recordAttempt, type OutboxEntry } from '../../store/outbox';
import { confirmRecentTimes, hearServer, watchClock } from '../../store/timekeeping';
import { ensureIndexes } from '../../store/withoutIndexes';
import { ApiError, isApiFailure, MAX_PULL_ROWS, type Api } from '../protocol';
import { applyPulled } from './applyPull';
import { applyPushResults } from './applyPushResults';
import { countPage, downloadAfter } from './download';
import { anotherMill, readPage, type Page } from './page';
import { repeatingIfShutOut } from './revocations';
import { recoverFromRollback } from './rollback';
import { withRecovery } from './withRecovery';

const MAX_BATCH_ROWS = 500;
const MIN_BATCH_ROWS = 10;

export interface SyncProgress {
  sentRows: number;
  receivedRows: number;
  /** How much of a long first sync is here, from 0 to 1, with what earlier tries fetched. */
  fraction?: number;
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
    /** For a download, which holds the database that `withRecovery` would wait for. */
    private readonly plainApi: Api,
    private readonly onProgress?: (progress: SyncProgress) => void,
  ) {
    this.api = withRecovery(books, plainApi);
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
        // A full disk may have kept the last download from building the indexes.
        await ensureIndexes(this.books.database);
        await this.pushAll();
        await this.pullAll();
        this.batchRows = Math.min(MAX_BATCH_ROWS, this.batchRows * 2);
      } catch (error) {
        if (isApiFailure(error, 'timed_out', 'too_large'))
          this.batchRows = Math.max(MIN_BATCH_ROWS, Math.floor(this.batchRows / 4));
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
      const { entries, isUndated } = await database.read(async (sql) => ({
        entries: await entriesAfter(sql, afterId, this.batchRows),
        // Of the whole outbox: an early entry may send the stored row, and with it a later edit's unconfirmed time.
        isUndated: await hasUndatedEntries(sql),
      }));
      if (!entries.length) return;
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
    for (;;) {
      const { cursor, commit, lastSyncedAt } = await this.books.database.read(readDeviceState);
      const from = { since: cursor ?? undefined, commit: commit ?? undefined, limit: this.pageRows };
      const page = readPage(this.books, await hearServer(this.books, () => this.api.pull(from)));
      const isFirstSync = lastSyncedAt === null;
      await this.store(page, isFirstSync);
      if (!page.more) return;
      // The pull that follows hears the server's time again, and ends the first sync.
      if (isFirstSync) await this.downloadAfter(page);
    }
  }

  private get pageRows(): number {
    return (this.batchRows * MAX_PULL_ROWS) / MAX_BATCH_ROWS;
  }

  private async store(page: Page, isFirstSync: boolean): Promise<void> {
    const { books } = this;
    await actForSync(books, async (action) => {
      const changes = await applyPulled(action.sql, page.rows);
      // A new phone gets the books with their doubts. Asking again would bring back those that were settled.
      if (!isFirstSync) await reviewArrivals(action, changes);
      const state = { cursor: page.cursor, commit: page.commit };
      await writeDeviceState(action.sql, page.more ? state : { ...state, lastSyncedAt: books.clockMemory.agreedAt });
      await this.noteStored(action.sql, page, isFirstSync);
    });
  }

  private downloadAfter(page: Page): Promise<void> {
    const { books, plainApi: api } = this;
    const noteStored = (transaction: Transaction, each: Page) => this.noteStored(transaction, each, true);
    return repeatingIfShutOut(books, api, () => downloadAfter(page, { books, api, limit: this.pageRows }, noteStored));
  }

  private async noteStored(transaction: Transaction, page: Page, isFirstSync: boolean): Promise<void> {
    // A pull can queue rows, such as a doubt that it raised, and they go out in this same flush.
    this.isAskedAgain ||= transaction.effects.queued;
    const fraction = isFirstSync ? await countPage(transaction, page) : undefined;
    this.report({ receivedRows: this.progress.receivedRows + page.rows.length, fraction });
  }

  private report(change: Partial<SyncProgress>): void {
    this.progress = { ...this.progress, ...change };
    this.onProgress?.(this.progress);
  }
}
