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
const DAY_MS = 86_400_000;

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

/** Both dates parse as UTC midnight, so daylight saving has no effect. */
function getDayDistance(entry: Entry, transaction: StatementTransaction): number {
  return Math.abs(Date.parse(entry.date) - Date.parse(transaction.date)) / DAY_MS;
}

function groupByAmount(
  entries: readonly Entry[],
  transactions: StatementTransaction[],
): Map<number, Set<Entry>> {
  const entriesByAmount = new Map(
    transactions.map(({ amountMinor }) => [amountMinor, new Set<Entry>()]),
  );
  for (const entry of entries) entriesByAmount.get(entry.amountMinor)?.add(entry);
  return entriesByAmount;
}

function isExactMatch(entry: Entry, transaction: StatementTransaction): boolean {
  return (
    entry.date === transaction.date &&
    getDescriptionPrefix(entry.note) === getDescriptionPrefix(transaction.description)
  );
}

/**
 * Returns, parallel to `transactions`, the entry that each one duplicates. An entry matches at most
 * one transaction: exact matches are assigned first, then possible ones from the nearest date outwards.
 */
export async function matchDuplicates(
  transactions: StatementTransaction[],
  entries: readonly Entry[],
): Promise<(DuplicateMatch | null)[]> {
  const unmatchedEntries = groupByAmount(entries, transactions);
  const claimEntry = (
    transaction: StatementTransaction,
    kind: DuplicateMatch['kind'],
    isMatch: (entry: Entry) => boolean,
  ): DuplicateMatch | null => {
    const candidates = unmatchedEntries.get(transaction.amountMinor) ?? new Set<Entry>();
    for (const entry of candidates) {
      const isSameMoney =
        entry.currency === transaction.currency && entry.isRefund === transaction.isCredit;
      if (isSameMoney && isMatch(entry)) {
        candidates.delete(entry);
        return { kind, entry };
      }
    }
    return null;
  };

  let matches = await mapInSlices(transactions, (transaction) =>
    claimEntry(transaction, 'exact', (entry) => isExactMatch(entry, transaction)),
  );
  for (let distance = 0; distance <= MAX_DAY_DISTANCE; distance++) {
    const earlierMatches = matches;
    matches = await mapInSlices(
      transactions,
      (transaction, index) =>
        earlierMatches[index] ??
        claimEntry(
          transaction,
          'possible',
          (entry) => entry.mode !== 'import' && getDayDistance(entry, transaction) === distance,
        ),
    );
  }
  return matches;
}
