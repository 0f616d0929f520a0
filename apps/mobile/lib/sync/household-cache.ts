import {
  getMonthOf,
  mergeMonthsIntoRanges,
  timestampSchema,
  yearMonthSchema,
  type YearMonth,
} from '@tallypaw/domain/calendar/dates';
import { budgetSchema } from '@tallypaw/domain/documents/budget';
import { entrySchema, type Entry } from '@tallypaw/domain/documents/entry';
import {
  householdSchema,
  memberSchema,
  type Member,
  type MemberPet,
} from '@tallypaw/domain/documents/household';
import type { Profile } from '@tallypaw/domain/documents/profile';
import type { EntriesByMonth } from '@tallypaw/domain/spending/ledger';
import { Mutex } from 'async-mutex';
import { z } from 'zod';
import { createStore } from 'zustand/vanilla';

import type { Clock } from '@/lib/services/clock';
import type { HouseholdRemote, Remote } from '@/lib/services/remote';
import type { AccountStorage } from '@/lib/storage/account-storage';

const KEY_PREFIX = 'household/';
const OVERVIEW_KEY = `${KEY_PREFIX}overview`;
const MONTH_KEY_PREFIX = `${KEY_PREFIX}entries/`;

const overviewSchema = householdSchema.extend({
  /** Longest-standing first, former members included. */
  members: z.array(memberSchema),
  partnerBudgets: z.array(budgetSchema),
  /** No other member has a shared entry before this month. Null when they have none. */
  earliestMonth: yearMonthSchema.nullable(),
  fetchedAt: timestampSchema,
});
export type HouseholdOverview = z.infer<typeof overviewSchema>;

export interface HouseholdState {
  /** Null outside a household and before the first fetch. */
  household: HouseholdOverview | null;
  partnerEntriesByMonth: EntriesByMonth;
}

const EMPTY_STATE: HouseholdState = { household: null, partnerEntriesByMonth: {} };

/** The other members' rows, as last fetched. A fetched month replaces the cached one. */
export class HouseholdCache {
  readonly store = createStore<HouseholdState>(() => EMPTY_STATE);
  private readonly mutex = new Mutex();
  private readonly watchedMonthLists = new Set<readonly YearMonth[]>();

  constructor(
    private readonly storage: AccountStorage,
    private readonly remote: Remote,
    private readonly clock: Clock,
  ) {}

  /** Has `refresh` keep `months` current until the returned function is called. */
  watchMonths(months: readonly YearMonth[]): () => void {
    this.watchedMonthLists.add(months);
    return () => this.watchedMonthLists.delete(months);
  }

  /** Publishes the stored overview and those of `months` that are stored. Needs no connection. */
  load(months: readonly YearMonth[]): Promise<void> {
    return this.mutex.runExclusive(async () => {
      const state = this.store.getState();
      const household = state.household ?? (await this.storage.read(OVERVIEW_KEY, overviewSchema));
      if (household === undefined) return;
      const partnerEntriesByMonth = { ...state.partnerEntriesByMonth };
      for (const month of months.filter((month) => !(month in partnerEntriesByMonth))) {
        const entries = await this.storage.read(MONTH_KEY_PREFIX + month, z.array(entrySchema));
        if (entries !== undefined) partnerEntriesByMonth[month] = entries;
      }
      this.store.setState({ household, partnerEntriesByMonth });
    });
  }

  /**
   * Fetches the members, and the rows that are missing or whose owner's stamp has changed. Then
   * publishes `ownPet` to the other members, unless it is null.
   */
  async refresh(
    profile: Profile,
    ownPet: MemberPet | null,
    currentMonth: YearMonth,
  ): Promise<void> {
    const { ownerId, householdId } = profile;
    const months = [...new Set([currentMonth, ...[...this.watchedMonthLists].flat()])];
    await this.load(months);
    if (this.store.getState().household?.id !== householdId) await this.clear();
    if (householdId === null) return;

    const remote = this.remote.getHousehold(ownerId, householdId);
    const cached = this.store.getState();
    // The stamps are read first, so a row written during the refresh is fetched again next time.
    const members = await remote.fetchMembers();
    const details = await remote.fetchHousehold();
    members.sort((left, right) => left.joinedAt - right.joinedAt);
    const stamps = getPartnerStamps(members, ownerId);
    const current =
      cached.household && getPartnerStamps(cached.household.members, ownerId) === stamps
        ? cached.household
        : null;

    const missingMonths = months.filter(
      (month) => current === null || !(month in cached.partnerEntriesByMonth),
    );
    const partnerBudgets = current ? current.partnerBudgets : await remote.fetchPartnerBudgets();
    const earliestMonth = current ? current.earliestMonth : await remote.fetchEarliestMonth();
    const fetchedEntries = await fetchMonths(remote, missingMonths);
    const fetchedAt = this.clock.now().getTime();
    const household = { ...details, members, partnerBudgets, earliestMonth, fetchedAt };
    await this.save(household, fetchedEntries, current === null);

    if (ownPet === null) return;
    const publishedPet = members.find(({ userId }) => userId === ownerId)?.pet;
    if (JSON.stringify(publishedPet) !== JSON.stringify(ownPet)) await remote.updateOwnPet(ownPet);
  }

  /** The overview holds the stamps, so it is written after the months that they describe. */
  private save(
    household: HouseholdOverview,
    fetchedEntries: EntriesByMonth,
    isStale: boolean,
  ): Promise<void> {
    return this.mutex.runExclusive(async () => {
      const monthValues = Object.entries(fetchedEntries).map(([month, entries]) => [
        MONTH_KEY_PREFIX + month,
        entries,
      ]);
      if (isStale) await this.storage.remove(this.storage.listKeys(MONTH_KEY_PREFIX));
      await this.storage.write(Object.fromEntries(monthValues));
      await this.storage.write({ [OVERVIEW_KEY]: household });
      const keptEntries = isStale ? {} : this.store.getState().partnerEntriesByMonth;
      this.store.setState({
        household,
        partnerEntriesByMonth: { ...keptEntries, ...fetchedEntries },
      });
    });
  }

  private clear(): Promise<void> {
    return this.mutex.runExclusive(async () => {
      await this.storage.remove(this.storage.listKeys(KEY_PREFIX));
      this.store.setState(EMPTY_STATE, true);
    });
  }
}

/** Makes one query for each run of consecutive months. A month without entries gets an empty list. */
async function fetchMonths(
  remote: HouseholdRemote,
  months: readonly YearMonth[],
): Promise<EntriesByMonth> {
  const entriesByMonth = Object.fromEntries(months.map((month) => [month, [] as Entry[]]));
  for (const range of mergeMonthsIntoRanges(months)) {
    for (const entry of await remote.fetchPartnerEntries(range)) {
      entriesByMonth[getMonthOf(entry.date)]?.push(entry);
    }
  }
  return entriesByMonth;
}

function getPartnerStamps(members: readonly Member[], uid: string): string {
  return members
    .filter(({ userId }) => userId !== uid)
    .map(({ userId, role, sharedRevision }) => `${userId} ${role} ${sharedRevision}`)
    .join();
}
