import {
  countDaysInMonth,
  getDayOfMonth,
  getMonthOf,
  getMonthRange,
  type IsoDate,
  type YearMonth,
} from '../calendar/dates';
import type { RecurringRule } from '../documents/recurring-rule';
import { convertRatedAmount, type ConversionTarget } from '../money/conversion';
import type { CurrencyCode } from '../money/currency';
import { listUngeneratedDates } from '../recurring/schedule';
import { summarizeMonth } from '../reports/month-summary';
import type { Ledger } from '../spending/ledger';
import { summarizeSpending, type SpendingSummary } from '../spending/summarize-spending';
import {
  getBudgetStatus,
  getEffectiveBudget,
  type BudgetStatus,
  type LimitStatus,
} from './effective-budget';

/** Everyday spending may lead an even pace by this fraction of its limit and stay on track. */
const PACE_TOLERANCE = 0.1;

export type Pace = 'onTrack' | 'fast' | 'over';

interface MonthProgress {
  /** Includes today. */
  remainingDayCount: number;
  /** Recurring payments that will still count against the budget this month. */
  dueMinor: number;
  dailyAllowanceMinor: number;
  pace: Pace;
}

export interface BudgetOverview {
  summary: SpendingSummary;
  status: BudgetStatus;
  /** Null without a limit, and for any month but the current one. */
  progress: MonthProgress | null;
  missingCurrencies: CurrencyCode[];
}

interface OverviewInput {
  ledger: Pick<Ledger, 'entriesByMonth' | 'budgets'>;
  /** The rules whose entries will belong to the ledger's scope. */
  recurringRules: readonly RecurringRule[];
  month: YearMonth;
  today: IsoDate;
  target: ConversionTarget;
}

function isRuleDue(rule: RecurringRule, month: YearMonth): boolean {
  const dueDates = listUngeneratedDates(rule, getMonthRange(month).end);
  return dueDates.some((date) => getMonthOf(date) === month);
}

/** Recurring payments fall on single days, so only the rest of the limit is prorated by day. */
function getPace(overall: LimitStatus, paidMinor: number, dueMinor: number, today: IsoDate): Pace {
  if (overall.remainingMinor < 0) return 'over';
  const elapsedShare = getDayOfMonth(today) / countDaysInMonth(getMonthOf(today));
  const everydayLimitMinor = overall.limitMinor - paidMinor - dueMinor;
  const expectedMinor = everydayLimitMinor * Math.min(1, elapsedShare + PACE_TOLERANCE);
  return overall.spentMinor - paidMinor > expectedMinor ? 'fast' : 'onTrack';
}

/** Computes the figures of Home's card and of the Budget screen for one month. */
export function getBudgetOverview(input: OverviewInput): BudgetOverview {
  const { ledger, recurringRules, month, today, target } = input;
  const budget = getEffectiveBudget(ledger.budgets, month);
  const summary = summarizeMonth(ledger.entriesByMonth, month, target);
  const status = getBudgetStatus(budget, summary, target);
  const { overall } = status;
  if (overall === null || month !== getMonthOf(today)) {
    return { summary, status, progress: null, missingCurrencies: status.missingCurrencies };
  }

  const missingCurrencies = new Set(status.missingCurrencies);
  let dueMinor = 0;
  for (const rule of recurringRules) {
    const isLimited = status.hasOverallLimit || status.categories.has(rule.categoryId);
    if (!isLimited || !isRuleDue(rule, month)) continue;
    const amountMinor = convertRatedAmount(rule, target);
    if (amountMinor === null) missingCurrencies.add(rule.rateCurrency);
    else dueMinor += amountMinor;
  }

  const recurringEntries = (ledger.entriesByMonth[month] ?? []).filter(
    (entry) => entry.recurringId !== null,
  );
  const recurringStatus = getBudgetStatus(
    budget,
    summarizeSpending(recurringEntries, target),
    target,
  );
  const remainingDayCount = countDaysInMonth(month) - getDayOfMonth(today) + 1;
  const spendableMinor = Math.max(0, overall.remainingMinor - dueMinor);
  const progress = {
    remainingDayCount,
    dueMinor,
    dailyAllowanceMinor: Math.floor(spendableMinor / remainingDayCount),
    pace: getPace(overall, recurringStatus.overall?.spentMinor ?? 0, dueMinor, today),
  };
  return { summary, status, progress, missingCurrencies: [...missingCurrencies] };
}
