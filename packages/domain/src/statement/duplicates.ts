import { millisecondsInDay } from 'date-fns/constants';

import { shiftDate, type DateRange } from '../calendar/dates';
import type { Entry } from '../documents/entry';
import { mapInSlices } from '../scheduling/map-in-slices';
import type { StatementTransaction } from './read-transactions';

export interface DuplicateMatch {
  /** `exact`: same date, amount and description prefix. `possible`: same amount, logged by hand nearby. */
  kind: 'exact' | 'possible';
  entry: Entry;
}

const DESCRIPTION_PREFIX_LENGTH = 10;
const MAX_DAY_DISTANCE = 3;
/** Nearest first; earlier before later, because a bank books a purchase after it is made. */
const DAY_OFFSETS = [0, -1, 1, -2, 2, -MAX_DAY_DISTANCE, MAX_DAY_DISTANCE];

/** Returns the dates of the entries that can match a transaction in `range`. */
export function getMatchingRange({ start, end }: DateRange): DateRange {
  return { start: shiftDate(start, -MAX_DAY_DISTANCE), end: shiftDate(end, MAX_DAY_DISTANCE) };
}

function getDescriptionPrefix(text: string): string {
  return text
    .replace(/\s+/g, ' ')
    .trim()
    .toLowerCase()
    .slice(0, DESCRIPTION_PREFIX_LENGTH)
    .trimEnd();
}

/** The date parses as UTC midnight, so daylight saving has no effect on `dayOffset`. */
function getIndexKey(
  { amountMinor, currency, date }: Pick<Entry, 'amountMinor' | 'currency' | 'date'>,
  isCredit: boolean,
  dayOffset: number,
): string {
  const dayNumber = Date.parse(date) / millisecondsInDay + dayOffset;
  return `${isCredit ? -amountMinor : amountMinor} ${currency} ${dayNumber}`;
}

async function indexEntries(
  entries: readonly Entry[],
  amounts: Set<number>,
): Promise<Map<string, Entry[]>> {
  const entriesByKey = new Map<string, Entry[]>();
  const candidates = entries.filter(({ amountMinor }) => amounts.has(amountMinor));
  await mapInSlices(candidates, (entry) => {
    const key = getIndexKey(entry, entry.isRefund, 0);
    entriesByKey.set(key, [...(entriesByKey.get(key) ?? []), entry]);
  });
  return entriesByKey;
}

/**
 * Returns, parallel to `transactions`, the entry that each one duplicates. An entry matches at most
 * one transaction: exact matches are assigned first, then possible ones from the nearest date outwards.
 */
export async function matchDuplicates(
  transactions: StatementTransaction[],
  entries: readonly Entry[],
): Promise<(DuplicateMatch | null)[]> {
  const amounts = new Set(transactions.map(({ amountMinor }) => amountMinor));
  const unmatchedEntries = await indexEntries(entries, amounts);

  function claimEntry(
    transaction: StatementTransaction,
    dayOffset: number,
    isMatch: (entry: Entry) => boolean,
  ): Entry | undefined {
    const candidates =
      unmatchedEntries.get(getIndexKey(transaction, transaction.isCredit, dayOffset)) ?? [];
    const index = candidates.findIndex(isMatch);
    return index < 0 ? undefined : candidates.splice(index, 1)[0];
  }

  const matches = await mapInSlices(transactions, (transaction): DuplicateMatch | null => {
    const prefix = getDescriptionPrefix(transaction.description);
    const entry = claimEntry(transaction, 0, ({ note }) => getDescriptionPrefix(note) === prefix);
    return entry ? { kind: 'exact', entry } : null;
  });
  for (const dayOffset of DAY_OFFSETS) {
    await mapInSlices(transactions, (transaction, index) => {
      if (matches[index]) return;
      const entry = claimEntry(transaction, dayOffset, ({ mode }) => mode !== 'import');
      if (entry) matches[index] = { kind: 'possible', entry };
    });
  }
  return matches;
}
