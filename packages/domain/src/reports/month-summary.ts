import { getDayOfMonth, type YearMonth } from '../calendar/dates';
import type { Entry } from '../documents/entry';
import type { ConversionTarget } from '../money/conversion';
import type { EntriesByMonth } from '../spending/ledger';
import { summarizeSpending, type SpendingSummary } from '../spending/summarize-spending';

/** A month's array is replaced whenever one of its entries changes, so its identity is the key. */
const summaryCache = new WeakMap<
  readonly Entry[],
  ConversionTarget & { summary: SpendingSummary }
>();

/** Summarizes the whole of `month`, reusing the result while the month and the rates are unchanged. */
export function summarizeMonth(
  entriesByMonth: EntriesByMonth,
  month: YearMonth,
  target: ConversionTarget,
): SpendingSummary {
  const entries = entriesByMonth[month] ?? [];
  const { defaultCurrency, conversionRates } = target;
  const cached = summaryCache.get(entries);
  if (cached?.defaultCurrency === defaultCurrency && cached.conversionRates === conversionRates) {
    return cached.summary;
  }
  const summary = summarizeSpending(entries, target);
  summaryCache.set(entries, { defaultCurrency, conversionRates, summary });
  return summary;
}

/** Summarizes days 1 to `lastDay` of `month`, or the whole month when `lastDay` is null. */
export function summarizeMonthUntil(
  entriesByMonth: EntriesByMonth,
  month: YearMonth,
  lastDay: number | null,
  target: ConversionTarget,
): SpendingSummary {
  const entries = entriesByMonth[month] ?? [];
  const [newestEntry] = entries;
  if (lastDay === null || newestEntry === undefined || getDayOfMonth(newestEntry.date) <= lastDay) {
    return summarizeMonth(entriesByMonth, month, target);
  }
  return summarizeSpending(
    entries.filter((entry) => getDayOfMonth(entry.date) <= lastDay),
    target,
  );
}
