import type { Instant } from '../../periods';
import { fromWire, toWire } from '../../rows/wire';
import type { Books } from '../../store/books';
import { readDeviceState, writeDeviceState, type DeviceState } from '../../store/deviceState';
import { countPending, entriesAfter, recordAttempt } from '../../store/outbox';
import { countRefusals } from '../../store/refusals';
import { ApiError, isApiFailure, MAX_PULL_ROWS, type Api } from '../protocol';
import { applyPulled } from './applyPull';
import { applyPushResults } from './applyPushResults';
import { recoverFromRollback } from './recovery';

const MAX_BATCH_ROWS = 500;
const MIN_BATCH_ROWS = 10;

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
  private running?: Promise<void>;
  private isAskedAgain = false;
  private progress: SyncProgress = { sentRows: 0, receivedRows: 0 };
  /** Shrinks on a network too slow for a full batch to beat the timeout. */
  private batchRows = MAX_BATCH_ROWS;

  constructor(
    private readonly books: Books,
    private readonly api: Api,
    private readonly onProgress?: (progress: SyncProgress) => void,
  ) {}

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
        if (!isApiFailure(error, 'unknown_commit')) throw error;
        await recoverFromRollback(this.books, this.api);
        this.isAskedAgain = true;
      }
    }
  }

  private async pushAll(): Promise<void> {
    const { database, millId, actor } = this.books;
    for (let afterId = 0; ;) {
      const entries = await database.read((sql) => entriesAfter(sql, afterId, this.batchRows));
      if (!entries.length) return;
      const { commit } = await database.read(readDeviceState);
      const rows = entries.map((entry) => ({ table: entry.table, row: toWire(entry, millId) }));
      const reply = await this.api.push(rows, commit ?? undefined).catch(async (error: Error) => {
        await database.write((transaction) => recordAttempt(transaction, entries, error.message));
        throw error;
      });
      if (reply.results.length !== entries.length)
        throw new ApiError('server_error', 'The reply does not match the rows sent.');
      await database.write(async (transaction) => {
        await applyPushResults(transaction, actor, entries, reply.results);
        await writeDeviceState(transaction, { commit: reply.commit });
      });
      afterId = entries[entries.length - 1]!.id;
      this.report({ sentRows: this.progress.sentRows + entries.length });
    }
  }

  private async pullAll(): Promise<void> {
    const { database, millId } = this.books;
    for (let more = true; more;) {
      const { cursor, commit } = await database.read(readDeviceState);
      const limit = (this.batchRows * MAX_PULL_ROWS) / MAX_BATCH_ROWS;
      const askedAt = this.books.clock();
      const reply = await this.api.pull({ since: cursor ?? undefined, commit: commit ?? undefined, limit });
      const state: Partial<DeviceState> = {
        cursor: reply.cursor,
        commit: reply.commit,
        ...this.learnClock(askedAt, Date.parse(reply.serverTime)),
      };
      const rows = reply.rows.map(({ table, row }) => fromWire(table, row));
      if (rows.some((row) => row.millId !== millId))
        throw new ApiError('signed_out', 'This sign-in is for another mill.');
      more = reply.more;
      await database.write(async (transaction) => {
        await applyPulled(transaction, rows);
        await writeDeviceState(transaction, more ? state : { ...state, lastSyncedAt: this.books.earliestNow });
        this.isAskedAgain ||= transaction.effects.queued;
      });
      this.report({ receivedRows: this.progress.receivedRows + rows.length });
    }
  }

  /**
   * The server read its clock some time between the asking and now, which is hours if the phone slept meanwhile.
   * So the offset moves only as far as that proves it wrong.
   */
  private learnClock(askedAt: Instant, serverAt: Instant): Pick<DeviceState, 'clockOffsetMs'> {
    const { books } = this;
    books.clockOffsetMs = Math.max(serverAt - books.clock(), Math.min(books.clockOffsetMs, serverAt - askedAt));
    books.earliestNow = serverAt;
    return { clockOffsetMs: books.clockOffsetMs };
  }

  private report(change: Partial<SyncProgress>): void {
    this.progress = { ...this.progress, ...change };
    this.onProgress?.(this.progress);
  }
}
