import type { IsoDate } from '../calendar/dates';
import type { Entry } from '../documents/entry';
import type { ConversionTarget } from '../money/conversion';
import type { CurrencyCode } from '../money/currency';
import type { MemberTotal } from '../reports/member-totals';
import { mapInSlices } from '../scheduling/map-in-slices';
import { getEntrySpend, splitByCategory } from '../spending/summarize-spending';
import { matchesFilter, type EntryFilter } from './entry-filter';
import { createQueryMatcher, type SearchContext } from './search-query';

export interface EntrySearch extends SearchContext {
  query: string;
  filter: EntryFilter;
}

export interface EntryMatch {
  entry: Entry;
  /** The filtered categories' share in the target's currency, or null when a rate is missing. */
  spendMinor: number | null;
}

export interface EntryDay {
  date: IsoDate;
  matches: EntryMatch[];
  /** Null when an entry of the day cannot be converted. */
  totalMinor: number | null;
}

export interface EntryListing {
  days: EntryDay[];
  entryCount: number;
  /** Excludes the entries that need a rate for one of `missingCurrencies`. */
  totalMinor: number;
  missingCurrencies: Set<CurrencyCode>;
}

function getFilteredSpend(
  entry: Entry,
  categoryIds: readonly string[],
  target: ConversionTarget,
): number | null {
  const spendMinor = getEntrySpend(entry, target);
  if (spendMinor === null || categoryIds.length === 0 || entry.items.length === 0) {
    return spendMinor;
  }
  const parts = splitByCategory(entry, spendMinor);
  return categoryIds.reduce((sum, categoryId) => sum + (parts.get(categoryId) ?? 0), 0);
}

function appendMatch(listing: EntryListing, match: EntryMatch): void {
  const { entry, spendMinor } = match;
  let day = listing.days.at(-1);
  if (day?.date !== entry.date) {
    day = { date: entry.date, matches: [], totalMinor: 0 };
    listing.days.push(day);
  }
  day.matches.push(match);
  listing.entryCount += 1;

  if (spendMinor === null) {
    day.totalMinor = null;
    listing.missingCurrencies.add(entry.rateCurrency);
    return;
  }
  if (day.totalMinor !== null) day.totalMinor += spendMinor;
  listing.totalMinor += spendMinor;
}

/** Groups the matching `entries`, which must be ordered by date, by day without blocking the thread. */
export async function searchEntries(
  entries: readonly Entry[],
  search: EntrySearch,
): Promise<EntryListing> {
  const { query, filter, target } = search;
  const matchesQuery = createQueryMatcher(query, search);
  const matches = await mapInSlices(entries, (entry) =>
    matchesFilter(entry, filter) && matchesQuery(entry)
      ? { entry, spendMinor: getFilteredSpend(entry, filter.categoryIds, target) }
      : null,
  );

  const listing: EntryListing = {
    days: [],
    entryCount: 0,
    totalMinor: 0,
    missingCurrencies: new Set(),
  };
  for (const match of matches) {
    if (match !== null) appendMatch(listing, match);
  }
  return listing;
}

/** Returns what each owner paid over `days`, largest first. */
export function sumByOwner(days: readonly EntryDay[]): MemberTotal[] {
  const totals = new Map<string, MemberTotal>();
  for (const { entry, spendMinor } of days.flatMap((day) => day.matches)) {
    const { ownerId } = entry;
    const total = totals.get(ownerId) ?? { ownerId, totalMinor: 0, entryCount: 0 };
    total.totalMinor += spendMinor ?? 0;
    total.entryCount += 1;
    totals.set(ownerId, total);
  }
  return [...totals.values()].sort((left, right) => right.totalMinor - left.totalMinor);
}
