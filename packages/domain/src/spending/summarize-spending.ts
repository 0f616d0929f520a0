import type { Entry } from '../documents/entry';
import { allocateAmount } from '../money/allocation';
import { convertRatedAmount, type ConversionTarget } from '../money/conversion';
import type { CurrencyCode } from '../money/currency';

export interface SpendingTotal {
  /** In the target's currency. Negative when refunds exceed expenses. */
  totalMinor: number;
  entryCount: number;
}

export interface SpendingSummary extends SpendingTotal {
  /** By category id. The totals sum exactly to `totalMinor`. */
  categories: ReadonlyMap<string, SpendingTotal>;
  /** Currencies without a saved rate. Their entries are in none of the totals. */
  missingCurrencies: CurrencyCode[];
}

/** Returns the entry's spend in the target's currency: negative for a refund, null without a rate. */
export function getEntrySpend(entry: Entry, target: ConversionTarget): number | null {
  const amountMinor = convertRatedAmount(entry, target);
  if (amountMinor === null) return null;
  return entry.isRefund ? 0 - amountMinor : amountMinor;
}

/** Splits `spendMinor` over the item categories of `entry`, in proportion to the item amounts. */
export function splitByCategory(entry: Entry, spendMinor: number): Map<string, number> {
  if (entry.items.length === 0) return new Map([[entry.categoryId, spendMinor]]);

  const weights = entry.items.map((item) => item.amountMinor);
  const amounts = allocateAmount(Math.abs(spendMinor), weights);
  const parts = new Map<string, number>();
  entry.items.forEach(({ categoryId }, index) => {
    const partMinor = Math.sign(spendMinor) * (amounts[index] ?? 0);
    parts.set(categoryId, (parts.get(categoryId) ?? 0) + partMinor);
  });
  return parts;
}

/** The one aggregation behind Home, Budget, Reports, the pet's tone and Export. */
export function summarizeSpending(
  entries: readonly Entry[],
  target: ConversionTarget,
): SpendingSummary {
  const categories = new Map<string, SpendingTotal>();
  const missingCurrencies = new Set<CurrencyCode>();
  let totalMinor = 0;
  let entryCount = 0;

  function addToCategory(amountMinor: number, categoryId: string): void {
    const total = categories.get(categoryId);
    if (total === undefined) {
      categories.set(categoryId, { totalMinor: amountMinor, entryCount: 1 });
    } else {
      total.totalMinor += amountMinor;
      total.entryCount += 1;
    }
  }

  for (const entry of entries) {
    const spendMinor = getEntrySpend(entry, target);
    if (spendMinor === null) {
      missingCurrencies.add(entry.rateCurrency);
      continue;
    }
    totalMinor += spendMinor;
    entryCount += 1;
    if (entry.items.length === 0) addToCategory(spendMinor, entry.categoryId);
    else splitByCategory(entry, spendMinor).forEach(addToCategory);
  }
  return { totalMinor, entryCount, categories, missingCurrencies: [...missingCurrencies] };
}
