import { shiftMonth, type YearMonth } from '../calendar/dates';
import type { CurrencyCode } from '../money/currency';
import type { SpendingTotal } from '../spending/summarize-spending';
import { listCategoryShares, type CategoryShare } from './category-shares';
import { compareMonths, type MonthComparison } from './compare-months';
import type { Delta } from './delta';
import { summarizeMonth } from './month-summary';
import type { ReportContext } from './report-context';

export interface CategoryReport extends CategoryShare {
  /** The change from the previous month, or null without a comparison. */
  delta: Delta | null;
}

export interface MonthReport extends SpendingTotal {
  month: YearMonth;
  /** Largest total first. */
  categories: CategoryReport[];
  /** With the previous month. Null when that month needs Premium. */
  comparison: MonthComparison | null;
  missingCurrencies: CurrencyCode[];
}

export function buildMonthReport(month: YearMonth, context: ReportContext): MonthReport {
  const summary = summarizeMonth(context.entriesByMonth, month, context.target);
  const comparison = compareMonths(month, shiftMonth(month, -1), context);
  const deltas = new Map(comparison?.categories.map((row) => [row.categoryId, row.delta]));

  return {
    month,
    totalMinor: summary.totalMinor,
    entryCount: summary.entryCount,
    categories: listCategoryShares(summary).map((share) => ({
      ...share,
      delta: deltas.get(share.categoryId) ?? null,
    })),
    comparison,
    missingCurrencies: [
      ...new Set([...summary.missingCurrencies, ...(comparison?.missingCurrencies ?? [])]),
    ],
  };
}
