import { createStore, type StoreApi } from 'zustand/vanilla';

const FIRST_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 60_000;

export interface SyncState {
  isOnline: boolean;
  isSyncing: boolean;
  /** The error of the latest run, or null when it succeeded. */
  syncError: unknown;
}

/** Runs one sync at a time while online, merges waiting requests, and retries with backoff. */
export class SyncLoop {
  readonly store: StoreApi<SyncState>;
  private latestRun = Promise.resolve(true);
  private isRunWaiting = false;
  private isPullRequested = false;
  private isStopped = false;
  private failureCount = 0;
  private retryTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(
    private readonly runSync: (shouldPull: boolean) => Promise<void>,
    isOnline: boolean,
  ) {
    this.store = createStore<SyncState>(() => ({ isOnline, isSyncing: false, syncError: null }));
  }

  /** Pushes and pulls. Resolves to whether a run that began after this call succeeded. */
  sync(): Promise<boolean> {
    this.isPullRequested = true;
    return this.push();
  }

  /** Like `sync`, but reads nothing when the outbox is empty. */
  push(): Promise<boolean> {
    if (!this.isRunWaiting) {
      this.isRunWaiting = true;
      this.latestRun = this.latestRun.then(() => this.executeRun());
    }
    return this.latestRun;
  }

  setOnline(isOnline: boolean): void {
    if (isOnline === this.store.getState().isOnline) return;
    this.store.setState({ isOnline });
    this.failureCount = 0;
    if (isOnline) void this.sync();
  }

  stop(): void {
    this.isStopped = true;
    clearTimeout(this.retryTimer);
  }

  private async executeRun(): Promise<boolean> {
    const shouldPull = this.isPullRequested;
    this.isRunWaiting = false;
    this.isPullRequested = false;
    clearTimeout(this.retryTimer);
    if (this.isStopped || !this.store.getState().isOnline) return false;

    this.store.setState({ isSyncing: true });
    try {
      await this.runSync(shouldPull || this.failureCount > 0);
      this.failureCount = 0;
      this.store.setState({ isSyncing: false, syncError: null });
      return true;
    } catch (syncError) {
      this.scheduleRetry();
      this.store.setState({ isSyncing: false, syncError });
      return false;
    }
  }

  private scheduleRetry(): void {
    if (this.isStopped) return;
    const delayMs = Math.min(FIRST_RETRY_DELAY_MS * 2 ** this.failureCount, MAX_RETRY_DELAY_MS);
    this.failureCount += 1;
    this.retryTimer = setTimeout(() => void this.sync(), delayMs);
  }
}
