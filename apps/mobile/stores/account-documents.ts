import type { YearMonth } from '@tallypaw/domain/calendar/dates';
import type { Budget } from '@tallypaw/domain/documents/budget';
import type { Category } from '@tallypaw/domain/documents/category';
import { compareEntries, type Entry } from '@tallypaw/domain/documents/entry';
import type { ImportBatch } from '@tallypaw/domain/documents/import-batch';
import type { Pet } from '@tallypaw/domain/documents/pet';
import type { Profile } from '@tallypaw/domain/documents/profile';
import type { RecurringRule } from '@tallypaw/domain/documents/recurring-rule';
import type { EntriesByMonth } from '@tallypaw/domain/spending/ledger';
import { shallow } from 'zustand/vanilla/shallow';

import type { Partition } from '@/lib/storage/partitions';
import type { Snapshot } from '@/lib/sync/snapshot';

/** The user's own documents as sorted lists. A list keeps its identity until it changes. */
export interface AccountDocuments {
  profile: Profile;
  /** Oldest first. */
  pets: readonly Pet[];
  activePet: Pet;
  /** In the user's order, archived ones included. */
  categories: readonly Category[];
  /** The personal budgets, oldest first. */
  budgets: readonly Budget[];
  /** The household's budgets when this user is its owner. */
  ownHouseholdBudgets: readonly Budget[];
  recurringRules: readonly RecurringRule[];
  /** Newest first. */
  importBatches: readonly ImportBatch[];
  /** The months that have been loaded. */
  entriesByMonth: EntriesByMonth;
  /** The months that hold entries, loaded or not, newest first. */
  entryMonths: readonly YearMonth[];
}

const sortedLists = new WeakMap<Partition, unknown[]>();

function getSortedList<Document>(
  partition: Partition | undefined,
  compare: (left: Document, right: Document) => number,
): Document[] {
  if (partition === undefined) return [];
  const list = sortedLists.get(partition) ?? ([...partition.values()] as Document[]).sort(compare);
  sortedLists.set(partition, list);
  return list as Document[];
}

function reuseIfEqual<Value>(previous: Value | undefined, next: Value): Value {
  return previous !== undefined && shallow(previous, next) ? previous : next;
}

export function getAccountDocuments(
  { profile, partitions }: Snapshot,
  storedEntryMonths: readonly YearMonth[],
  previous?: AccountDocuments,
): AccountDocuments {
  const pets = getSortedList<Pet>(
    partitions.get('pets'),
    (left, right) => left.createdAt - right.createdAt,
  );
  const activePet = pets.find(({ id }) => id === profile.activePetId) ?? pets[0];
  if (activePet === undefined) throw new Error(`account ${profile.ownerId} has no pet`);

  const allBudgets = getSortedList<Budget>(partitions.get('budgets'), (left, right) =>
    left.month < right.month ? -1 : 1,
  );
  const budgets = allBudgets.filter(({ householdId }) => householdId === null);
  const ownHouseholdBudgets = allBudgets.filter(
    ({ householdId }) => householdId !== null && householdId === profile.householdId,
  );

  const entriesByMonth: Record<YearMonth, Entry[]> = {};
  for (const [name, partition] of partitions) {
    const [collection, month = ''] = name.split('/');
    if (collection === 'entries') entriesByMonth[month] = getSortedList(partition, compareEntries);
  }
  const entryMonths = [...new Set([...storedEntryMonths, ...Object.keys(entriesByMonth)])]
    .filter((month) => entriesByMonth[month]?.length !== 0)
    .sort()
    .reverse();

  return {
    profile,
    pets,
    activePet,
    categories: getSortedList<Category>(
      partitions.get('categories'),
      (left, right) => left.sortOrder - right.sortOrder || (left.id < right.id ? -1 : 1),
    ),
    budgets: reuseIfEqual(previous?.budgets, budgets),
    ownHouseholdBudgets: reuseIfEqual(previous?.ownHouseholdBudgets, ownHouseholdBudgets),
    recurringRules: getSortedList<RecurringRule>(
      partitions.get('recurringRules'),
      (left, right) => left.dayOfMonth - right.dayOfMonth || left.createdAt - right.createdAt,
    ),
    importBatches: getSortedList<ImportBatch>(
      partitions.get('importBatches'),
      (left, right) => right.createdAt - left.createdAt,
    ),
    entriesByMonth: reuseIfEqual(previous?.entriesByMonth, entriesByMonth),
    entryMonths: reuseIfEqual(previous?.entryMonths, entryMonths),
  };
}
