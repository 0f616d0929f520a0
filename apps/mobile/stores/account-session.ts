import {
  formatIsoDate,
  getMonthOf,
  listMonthsInRange,
  type DateRange,
  type YearMonth,
} from '@tallypaw/domain/calendar/dates';
import type { Entry } from '@tallypaw/domain/documents/entry';
import { memberPetSchema } from '@tallypaw/domain/documents/household';
import { getReplyMonth, type Reply } from '@tallypaw/domain/documents/reply';
import type { Mutation } from '@tallypaw/domain/mutations/mutation';
import { selectEntries } from '@tallypaw/domain/spending/ledger';
import type { StoreApi } from 'zustand/vanilla';

import type { AppServices } from '@/lib/services/app-services';
import { AccountStorage } from '@/lib/storage/account-storage';
import { DeviceValues } from '@/lib/storage/device-values';
import { getMonthlyPartitionName } from '@/lib/storage/partitions';
import { HouseholdCache } from '@/lib/sync/household-cache';
import { downloadAccount } from '@/lib/sync/pull';
import { Replica } from '@/lib/sync/replica';
import { findDocument } from '@/lib/sync/snapshot';
import { SyncLoop } from '@/lib/sync/sync-loop';
import { synchronize } from '@/lib/sync/synchronize';

import { createAccountStore, type AccountState } from './account-store';

export type SessionServices = Pick<
  AppServices,
  'storage' | 'remote' | 'clock' | 'connectivity' | 'appLifecycle' | 'createId'
>;

interface OpenOptions {
  onDownloadProgress?: (entryCount: number) => void;
  /** Aborting closes the account's storage, which ends a download at its next write. */
  signal?: AbortSignal;
}

/** One signed-in account on this phone: its state, its changes and its sync. */
export class AccountSession {
  readonly store: StoreApi<AccountState>;
  private readonly householdCache: HouseholdCache;
  private readonly syncLoop: SyncLoop;

  private constructor(
    readonly uid: string,
    readonly services: SessionServices,
    readonly deviceValues: DeviceValues,
    private readonly storage: AccountStorage,
    private readonly replica: Replica,
    isOnline: boolean,
  ) {
    const householdCache = new HouseholdCache(storage, services.remote, services.clock);
    const syncLoop = new SyncLoop((shouldPull) => this.runSync(shouldPull), isOnline);
    this.householdCache = householdCache;
    this.syncLoop = syncLoop;
    const today = formatIsoDate(services.clock.now());
    this.store = createAccountStore({ storage, replica, householdCache, syncLoop }, today);
  }

  /**
   * Opens the phone's copy with the current month loaded. Only a phone without a copy needs the
   * server. Resolves to null when the user has not onboarded.
   */
  static async open(
    services: SessionServices,
    uid: string,
    { onDownloadProgress = () => {}, signal }: OpenOptions = {},
  ): Promise<AccountSession | null> {
    const storage = await AccountStorage.open(services.storage, uid);
    if (signal?.aborted) storage.close();
    signal?.addEventListener('abort', () => storage.close());
    let replica = await Replica.open(storage, services.createId);
    if (replica === null) {
      await downloadAccount(services.remote.getAccount(uid), storage, onDownloadProgress);
      replica = await Replica.open(storage, services.createId);
    }
    if (replica === null) return null;

    const [deviceValues, isOnline] = await Promise.all([
      DeviceValues.open(storage),
      services.connectivity.isOnline(),
    ]);
    const session = new AccountSession(uid, services, deviceValues, storage, replica, isOnline);
    const months = [getMonthOf(session.getState().today)];
    await Promise.all([session.loadMonths(months), session.loadCachedHouseholdMonths(months)]);
    return session;
  }

  getState(): AccountState {
    return this.store.getState();
  }

  /** Brings `today` up to date with the clock and the time zone, and returns the state. */
  refreshToday(): AccountState {
    const today = formatIsoDate(this.services.clock.now());
    if (today !== this.getState().today) this.store.setState({ today });
    return this.getState();
  }

  /** Resolves once the mutations are stored on the phone and shown. Rejects when storage fails. */
  async dispatch(...mutations: Mutation[]): Promise<void> {
    await this.replica.dispatch(mutations);
    void this.syncLoop.push();
  }

  /** Pushes and pulls. Resolves to false, without rejecting, when offline or failing. */
  sync(): Promise<boolean> {
    return this.syncLoop.sync();
  }

  setOnline(isOnline: boolean): void {
    this.syncLoop.setOnline(isOnline);
  }

  async retryRefusedChange(recordId: string): Promise<void> {
    await this.replica.setRefused(recordId, false);
    await this.syncLoop.push();
  }

  async discardRefusedChange(recordId: string): Promise<void> {
    await this.replica.discard(recordId);
    void this.syncLoop.push();
  }

  /** Adds the user's own entries of `months` to `entriesByMonth`. */
  loadMonths(months: readonly YearMonth[]): Promise<void> {
    const names = months.map((month) => getMonthlyPartitionName('entries', month));
    return this.replica.loadPartitions(names);
  }

  /** Returns the user's own entries in `range`, or in the whole history, newest first. */
  async loadEntries(range?: DateRange): Promise<readonly Entry[]> {
    const months = range ? listMonthsInRange(range) : this.getState().entryMonths;
    await this.loadMonths(months);
    const { entriesByMonth } = this.getState();
    return range
      ? selectEntries(entriesByMonth, range)
      : months.flatMap((month) => entriesByMonth[month] ?? []);
  }

  /** Finds one of the user's own entries among the loaded months. */
  findEntry(entryId: string): Entry | undefined {
    return findDocument(this.replica.store.getState().view, 'entries', entryId);
  }

  async loadReply(entry: Entry): Promise<Reply | null> {
    await this.replica.loadPartitions([getMonthlyPartitionName('replies', getReplyMonth(entry))]);
    return findDocument(this.replica.store.getState().view, 'replies', entry.id) ?? null;
  }

  /** Adds those of the household's `months` that are on the phone to `partnerEntriesByMonth`. */
  loadCachedHouseholdMonths(months: readonly YearMonth[]): Promise<void> {
    return this.householdCache.load(months);
  }

  /** Loads the household's `months`, from the server where it can be reached. */
  async loadHouseholdMonths(months: readonly YearMonth[]): Promise<void> {
    const stopWatching = this.householdCache.watchMonths([...months]);
    try {
      await Promise.all([this.loadMonths(months), this.loadCachedHouseholdMonths(months)]);
      await this.sync();
    } finally {
      stopWatching();
    }
  }

  /** Keeps the household's `months` current until the returned function is called. */
  watchHousehold(householdId: string, months: readonly YearMonth[]): () => void {
    const stopWatching = this.householdCache.watchMonths([...months]);
    const unsubscribe = this.services.remote
      .getHousehold(this.uid, householdId)
      .subscribeToMembers(() => void this.sync());
    return () => {
      stopWatching();
      unsubscribe();
    };
  }

  /** Stops syncing and keeps the stored data. */
  close(): void {
    this.syncLoop.stop();
    this.storage.close();
  }

  private async runSync(shouldPull: boolean): Promise<void> {
    await synchronize(this.replica, this.services.remote.getAccount(this.uid), shouldPull);
    const { profile, activePet, today, household, outbox } = this.getState();
    // After a save, only a change of membership calls for reading the household.
    if (!shouldPull && profile.householdId === (household?.id ?? null)) return;
    // An unconfirmed change can evolve the pet, and the rules deny a form that is not collected yet.
    const ownPet = outbox.length === 0 ? memberPetSchema.parse(activePet) : null;
    await this.householdCache.refresh(profile, ownPet, getMonthOf(today));
  }
}
