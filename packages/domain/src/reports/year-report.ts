import { getMonthOf, listMonths, shiftMonth, type YearMonth } from '../calendar/dates';
import type { CurrencyCode } from '../money/currency';
import type { SpendingTotal } from '../spending/summarize-spending';
import { summarizeMonth } from './month-summary';
import type { ReportContext } from './report-context';

interface MonthTotal extends SpendingTotal {
  month: YearMonth;
}

export interface YearReport extends SpendingTotal {
  /** Twelve months, oldest first. */
  months: MonthTotal[];
  averageMinor: number;
  missingCurrencies: CurrencyCode[];
}

function sumTotals(months: readonly MonthTotal[]): number {
  return months.reduce((sum, month) => sum + month.totalMinor, 0);
}

/** Months without entries and the month in progress would understate the average, so they are left out. */
function getMonthlyAverage(months: readonly MonthTotal[], currentMonth: YearMonth): number {
  const loggedMonths = months.filter(({ entryCount }) => entryCount > 0);
  const completeMonths = loggedMonths.filter(({ month }) => month !== currentMonth);
  const averagedMonths = completeMonths.length > 0 ? completeMonths : loggedMonths;
  return Math.round(sumTotals(averagedMonths) / Math.max(1, averagedMonths.length));
}

export function getFirstReportMonth(lastMonth: YearMonth): YearMonth {
  return shiftMonth(lastMonth, -11);
}

/** Reports on the 12 months that end with `lastMonth`. */
export function buildYearReport(lastMonth: YearMonth, context: ReportContext): YearReport {
  const summaries = listMonths(getFirstReportMonth(lastMonth), lastMonth).map((month) => ({
    month,
    ...summarizeMonth(context.entriesByMonth, month, context.target),
  }));
  return {
    months: summaries,
    totalMinor: sumTotals(summaries),
    entryCount: summaries.reduce((sum, summary) => sum + summary.entryCount, 0),
    averageMinor: getMonthlyAverage(summaries, getMonthOf(context.today)),
    missingCurrencies: [...new Set(summaries.flatMap((summary) => summary.missingCurrencies))],
  };
}
