import type { YearMonth } from '../calendar/dates';
import type { Budget } from '../documents/budget';
import { convertAmount, type ConversionTarget } from '../money/conversion';
import type { CurrencyCode } from '../money/currency';
import type { SpendingSummary } from '../spending/summarize-spending';

/** All amounts are in the target's currency. */
export interface LimitStatus {
  limitMinor: number;
  spentMinor: number;
  /** Negative when the limit is exceeded. */
  remainingMinor: number;
}

export interface BudgetStatus {
  /** The overall limit, or without one the sum of the category limits. Null without any limit. */
  overall: LimitStatus | null;
  hasOverallLimit: boolean;
  /** By category id, for the categories that have a limit. */
  categories: ReadonlyMap<string, LimitStatus>;
  /** Currencies of limits or entries that have no saved rate and are left out. */
  missingCurrencies: CurrencyCode[];
}

/** Returns the budget of `month`, or else of the latest earlier month, among one scope's `budgets`. */
export function getEffectiveBudget(budgets: readonly Budget[], month: YearMonth): Budget | null {
  return budgets
    .filter((budget) => budget.month <= month)
    .reduce<Budget | null>(
      (latest, budget) => (latest === null || budget.month > latest.month ? budget : latest),
      null,
    );
}

function createLimitStatus(limitMinor: number, spentMinor: number): LimitStatus {
  return { limitMinor, spentMinor, remainingMinor: limitMinor - spentMinor };
}

function sumLimitStatuses(statuses: readonly LimitStatus[]): LimitStatus | null {
  if (statuses.length === 0) return null;
  return createLimitStatus(
    statuses.reduce((sum, status) => sum + status.limitMinor, 0),
    statuses.reduce((sum, status) => sum + status.spentMinor, 0),
  );
}

/** Compares one month's `summary` with the limits of `budget`. */
export function getBudgetStatus(
  budget: Budget | null,
  summary: SpendingSummary,
  target: ConversionTarget,
): BudgetStatus {
  const missingCurrencies = new Set(summary.missingCurrencies);

  function compareWithLimit(limitMinor: number | null, spentMinor: number): LimitStatus | null {
    if (budget === null || limitMinor === null) return null;
    const convertedLimitMinor = convertAmount(limitMinor, budget.currency, target);
    if (convertedLimitMinor !== null) return createLimitStatus(convertedLimitMinor, spentMinor);
    missingCurrencies.add(budget.currency);
    return null;
  }

  const categories = new Map<string, LimitStatus>();
  for (const [categoryId, limitMinor] of Object.entries(budget?.categoryLimits ?? {})) {
    const status = compareWithLimit(
      limitMinor,
      summary.categories.get(categoryId)?.totalMinor ?? 0,
    );
    if (status !== null) categories.set(categoryId, status);
  }
  const overall = compareWithLimit(budget?.overallLimitMinor ?? null, summary.totalMinor);
  return {
    overall: overall ?? sumLimitStatuses([...categories.values()]),
    hasOverallLimit: overall !== null,
    categories,
    missingCurrencies: [...missingCurrencies],
  };
}
