import {
  ApiError,
  readSyncStanding,
  SyncEngine,
  type Api,
  type Books,
  type Instant,
  type SyncProgress,
} from '@mill/core';
import { AppState } from 'react-native';
import { create } from 'zustand';
import { watchConnection } from '../native/network';
import { hearServerTime } from './pin';

const FLUSH_EVERY_MS = 30_000;
const FIRST_RETRY_MS = 4000;
/** Lets the screen show the save before the sync takes its turn at the database. */
const AFTER_SAVE_MS = 400;

export interface SyncStatus {
  pending: number;
  refused: number;
  lastSyncedAt: Instant | null;
  isConnected: boolean;
  /** Null unless a sync is running. */
  progress: SyncProgress | null;
  /** Why the last sync failed. */
  failure: unknown;
}

const AT_REST: SyncStatus = {
  pending: 0,
  refused: 0,
  lastSyncedAt: null,
  isConnected: true,
  progress: null,
  failure: null,
};

export const useSyncStatus = create<SyncStatus>(() => AT_REST);

export type LostAccess = 'signed_out' | 'member_removed';

/** Decides when to sync, and tells the badge. */
export class SyncRunner {
  private readonly engine: SyncEngine;
  private timer?: ReturnType<typeof setTimeout>;
  private retryMs = FIRST_RETRY_MS;
  private isStopped = false;
  private isPaused = false;
  private unsubscribers: (() => void)[] = [];

  constructor(
    private readonly books: Books,
    api: Api,
    private readonly onLostAccess: (cause: LostAccess) => Promise<void>,
  ) {
    const pull: Api['pull'] = async (from) => {
      const reply = await api.pull(from);
      hearServerTime(Date.parse(reply.serverTime));
      return reply;
    };
    this.engine = new SyncEngine(books, { ...api, pull }, (progress) => {
      const hasSentMore = progress.sentRows !== useSyncStatus.getState().progress?.sentRows;
      this.publish({ progress });
      if (hasSentMore) void this.publishStanding();
    });
  }

  async start(): Promise<void> {
    this.publish({ ...AT_REST, ...(await readSyncStanding(this.books)) });
    const appState = AppState.addEventListener(
      'change',
      (state) => state !== 'inactive' && this.syncSoon(AFTER_SAVE_MS),
    );
    this.unsubscribers = [
      () => appState.remove(),
      watchConnection((isConnected) => {
        this.publish({ isConnected });
        if (isConnected) this.syncSoon(0);
      }),
      this.books.database.onCommit(({ queued, rowsChanged }) => {
        if (queued || rowsChanged) void this.publishStanding();
        if (queued) this.syncSoon(AFTER_SAVE_MS);
      }),
    ];
    this.syncIn(0);
  }

  stop(): void {
    this.isStopped = true;
    clearTimeout(this.timer);
    for (const unsubscribe of this.unsubscribers) unsubscribe();
  }

  /** Returns the function that ends the pause. */
  pause(): () => void {
    this.isPaused = true;
    return () => {
      this.isPaused = false;
      void this.syncNow();
    };
  }

  /** Never rejects: the badge shows a failure. It is tried even when the phone says that it is offline, which may be wrong. */
  async syncNow(): Promise<void> {
    if (this.isStopped || this.isPaused) return;
    clearTimeout(this.timer);
    this.publish({ progress: useSyncStatus.getState().progress ?? { sentRows: 0, receivedRows: 0 } });
    const failure = await this.engine.flush().then(
      () => null,
      (error: unknown) => error,
    );
    if (this.isStopped) return;
    if (failure instanceof ApiError && (failure.code === 'signed_out' || failure.code === 'member_removed')) {
      this.stop();
      return this.onLostAccess(failure.code);
    }
    this.syncIn(failure ? this.retryMs : FLUSH_EVERY_MS);
    this.retryMs = failure ? Math.min(this.retryMs * 2, FLUSH_EVERY_MS) : FIRST_RETRY_MS;
    await this.publishStanding({ failure, progress: null });
  }

  /** Android stops timers in the background, so what was saved just before leaving would wait for the return. */
  private syncSoon(delayMs: number): void {
    if (AppState.currentState === 'background') void this.syncNow();
    else this.syncIn(delayMs);
  }

  private syncIn(delayMs: number): void {
    clearTimeout(this.timer);
    this.timer = setTimeout(() => void this.syncNow(), delayMs);
  }

  private publish(change: Partial<SyncStatus>): void {
    if (!this.isStopped) useSyncStatus.setState(change);
  }

  private async publishStanding(change?: Partial<SyncStatus>): Promise<void> {
    const standing = await readSyncStanding(this.books).catch((failure: unknown) => ({ failure }));
    this.publish({ ...change, ...standing });
  }
}
