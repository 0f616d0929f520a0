import { countDaysBetween } from '../calendar/dates';
import { roundToWholeUnits } from '../money/whole-units';
import { getPeriod } from '../spending/spending-history';
import { findPriceRises, findStackedSubscriptions } from './bill-patterns';
import {
  findFrequentMerchants,
  findRisingCategories,
  findSmallPurchases,
  findWeekendSpikes,
} from './habit-patterns';
import { findLimitOverruns } from './limit-patterns';
import type { Pattern, PatternInput } from './pattern';

export const MIN_TIP_ENTRY_COUNT = 10;
const MIN_HISTORY_DAY_COUNT = 7;

const DETECTORS = [
  findRisingCategories,
  findSmallPurchases,
  findFrequentMerchants,
  findWeekendSpikes,
  findStackedSubscriptions,
  findPriceRises,
  findLimitOverruns,
];

/** Tips need ten entries in the last month, and a history that spans at least a week. */
export function hasEnoughData({
  entries,
  today,
}: Pick<PatternInput, 'entries' | 'today'>): boolean {
  return (
    getPeriod(entries, today, 0).entries.length >= MIN_TIP_ENTRY_COUNT &&
    entries.some((entry) => countDaysBetween(entry.date, today) + 1 >= MIN_HISTORY_DAY_COUNT)
  );
}

/** Returns the pattern of each kind that saves the most, largest saving first. */
export function findPatterns(input: PatternInput): Pattern[] {
  const patterns = DETECTORS.flatMap((detectPatterns) => detectPatterns(input))
    .map((pattern) => ({
      ...pattern,
      monthlySavingMinor: roundToWholeUnits(
        pattern.monthlySavingMinor,
        input.target.defaultCurrency,
      ),
    }))
    .filter(({ monthlySavingMinor }) => monthlySavingMinor > 0)
    .sort((left, right) => right.monthlySavingMinor - left.monthlySavingMinor);
  return patterns.filter(
    (pattern) => pattern === patterns.find(({ kind }) => kind === pattern.kind),
  );
}
