import type { DateRange, YearMonth } from '@tallypaw/domain/calendar/dates';
import type { Budget } from '@tallypaw/domain/documents/budget';
import type { CollectionName, DocumentWrite } from '@tallypaw/domain/documents/collections';
import type { Entry } from '@tallypaw/domain/documents/entry';
import type { Household, Member, MemberPet } from '@tallypaw/domain/documents/household';
import type { Profile } from '@tallypaw/domain/documents/profile';
import type { Mutation } from '@tallypaw/domain/mutations/mutation';

export interface RemoteProfile {
  profile: Profile;
  revision: number;
}

export type PushResult =
  | ({ status: 'applied'; writes: DocumentWrite[] } & RemoteProfile)
  | { status: 'alreadyApplied' }
  | { status: 'refused' }
  | { status: 'accountDeleted' };

/** One user's documents on the server. Every method rejects when the server cannot be reached. */
export interface AccountRemote {
  /** Applies `mutation` in a transaction, at most once for a `mutationId`. */
  pushMutation(mutationId: string, mutation: Mutation): Promise<PushResult>;
  /** Resolves to null before onboarding and after deletion. */
  fetchProfile(): Promise<RemoteProfile | null>;
  /** Passes the documents stamped above `revision` to `handlePage`, one page at a time. */
  fetchChanges(
    collection: CollectionName,
    revision: number,
    handlePage: (writes: DocumentWrite[]) => Promise<void>,
  ): Promise<void>;
}

/** A household as one member reads it. Rows are those of other members; malformed ones are left out. */
export interface HouseholdRemote {
  fetchHousehold(): Promise<Household>;
  fetchMembers(): Promise<Member[]>;
  fetchPartnerBudgets(): Promise<Budget[]>;
  fetchPartnerEntries(range: DateRange): Promise<Entry[]>;
  /** Resolves to the month of the oldest shared entry, or null when there is none. */
  fetchEarliestMonth(): Promise<YearMonth | null>;
  updateOwnPet(pet: MemberPet): Promise<void>;
  /** Calls `listener` when a member document changes or access ends. Returns the unsubscriber. */
  subscribeToMembers(listener: () => void): () => void;
}

export interface Remote {
  getAccount(uid: string): AccountRemote;
  getHousehold(uid: string, householdId: string): HouseholdRemote;
}
