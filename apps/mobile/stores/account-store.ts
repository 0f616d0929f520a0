import type { IsoDate } from '@tallypaw/domain/calendar/dates';
import { buildHouseholdLedger } from '@tallypaw/domain/household/household-ledger';
import type { Ledger } from '@tallypaw/domain/spending/ledger';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { AccountStorage } from '@/lib/storage/account-storage';
import { listStoredEntryMonths } from '@/lib/storage/monthly-storage';
import type { OutboxRecord } from '@/lib/storage/outbox';
import type { HouseholdCache, HouseholdState } from '@/lib/sync/household-cache';
import type { Replica } from '@/lib/sync/replica';
import type { SyncLoop, SyncState } from '@/lib/sync/sync-loop';

import { getAccountDocuments, type AccountDocuments } from './account-documents';

interface ReplicaFields extends AccountDocuments {
  /** The changes that the server has not confirmed, oldest first, refused ones included. */
  outbox: readonly OutboxRecord[];
  /** The storage keys whose values could not be read. The values are kept on the phone. */
  unreadableKeys: readonly string[];
}

/** Everything that screens read about the signed-in account. It is also the user's own `Ledger`. */
export interface AccountState extends ReplicaFields, HouseholdState, SyncState {
  today: IsoDate;
}

interface AccountSources {
  storage: AccountStorage;
  replica: Replica;
  householdCache: HouseholdCache;
  syncLoop: SyncLoop;
}

/** Creates the store that mirrors the replica, the household cache and the sync loop. */
export function createAccountStore(
  { storage, replica, householdCache, syncLoop }: AccountSources,
  today: IsoDate,
): StoreApi<AccountState> {
  function getReplicaFields(previous?: ReplicaFields): ReplicaFields {
    const { view, outbox } = replica.store.getState();
    const unreadableKeys = storage.listUnreadableKeys();
    return {
      ...getAccountDocuments(view, listStoredEntryMonths(storage), previous),
      outbox,
      unreadableKeys:
        previous?.unreadableKeys.length === unreadableKeys.length
          ? previous.unreadableKeys
          : unreadableKeys,
    };
  }

  const store = createStore<AccountState>(() => ({
    ...getReplicaFields(),
    ...householdCache.store.getState(),
    ...syncLoop.store.getState(),
    today,
  }));
  replica.store.subscribe(() => store.setState(getReplicaFields));
  householdCache.store.subscribe((state) => store.setState(state));
  syncLoop.store.subscribe((state) => store.setState(state));
  return store;
}

export type HouseholdLedgerSources = Pick<
  AccountState,
  'household' | 'partnerEntriesByMonth' | 'entriesByMonth' | 'categories' | 'ownHouseholdBudgets'
>;

/** Returns the household's ledger for the fetched months, or null before the first fetch. */
export function getHouseholdLedger(sources: HouseholdLedgerSources): Ledger | null {
  const { household, entriesByMonth, categories, ownHouseholdBudgets } = sources;
  if (household === null) return null;
  return buildHouseholdLedger(
    household.id,
    { entriesByMonth, categories, budgets: ownHouseholdBudgets },
    { entriesByMonth: sources.partnerEntriesByMonth, budgets: household.partnerBudgets },
  );
}
