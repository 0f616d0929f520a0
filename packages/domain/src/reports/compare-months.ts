import {
  getDateInMonth,
  getDayOfMonth,
  getMonthOf,
  type DateRange,
  type YearMonth,
} from '../calendar/dates';
import type { CurrencyCode } from '../money/currency';
import { getDelta, type Delta } from './delta';
import { summarizeMonthUntil } from './month-summary';
import { isMonthLocked, type ReportContext } from './report-context';

interface ComparedAmounts {
  currentMinor: number;
  baseMinor: number;
  delta: Delta;
}

export interface MonthComparison extends ComparedAmounts {
  currentRange: DateRange;
  baseRange: DateRange;
  /** True for the month in progress, which is compared with the same days of the base month. */
  isPartial: boolean;
  /** The categories of either month, largest absolute change first. */
  categories: (ComparedAmounts & { categoryId: string })[];
  missingCurrencies: CurrencyCode[];
}

function compareAmounts(currentMinor = 0, baseMinor = 0): ComparedAmounts {
  return { currentMinor, baseMinor, delta: getDelta(currentMinor, baseMinor) };
}

function getAbsoluteChange({ currentMinor, baseMinor }: ComparedAmounts): number {
  return Math.abs(currentMinor - baseMinor);
}

function getRangeUntil(month: YearMonth, lastDay: number | null): DateRange {
  return { start: getDateInMonth(month, 1), end: getDateInMonth(month, lastDay ?? 31) };
}

/** Compares `month` with the earlier `baseMonth`. Returns null when `baseMonth` needs Premium. */
export function compareMonths(
  month: YearMonth,
  baseMonth: YearMonth,
  context: ReportContext,
): MonthComparison | null {
  if (isMonthLocked(baseMonth, context)) return null;

  const { entriesByMonth, target, today } = context;
  const lastDay = month === getMonthOf(today) ? getDayOfMonth(today) : null;
  const current = summarizeMonthUntil(entriesByMonth, month, lastDay, target);
  const base = summarizeMonthUntil(entriesByMonth, baseMonth, lastDay, target);
  const categoryIds = new Set([...current.categories.keys(), ...base.categories.keys()]);

  return {
    ...compareAmounts(current.totalMinor, base.totalMinor),
    currentRange: getRangeUntil(month, lastDay),
    baseRange: getRangeUntil(baseMonth, lastDay),
    isPartial: lastDay !== null,
    categories: [...categoryIds]
      .map((categoryId) => ({
        categoryId,
        ...compareAmounts(
          current.categories.get(categoryId)?.totalMinor,
          base.categories.get(categoryId)?.totalMinor,
        ),
      }))
      .sort((left, right) => getAbsoluteChange(right) - getAbsoluteChange(left)),
    missingCurrencies: [...new Set([...current.missingCurrencies, ...base.missingCurrencies])],
  };
}
