import { getDateInMonth, shiftDate, shiftMonth, type IsoDate } from '../calendar/dates';
import type { RecurringRule } from '../documents/recurring-rule';
import { convertRatedAmount, type ConversionTarget } from '../money/conversion';
import type { CurrencyCode } from '../money/currency';
import { listUngeneratedDates, type Schedule } from './schedule';

export const UPCOMING_DAY_COUNT = 30;

interface UpcomingPayment {
  rule: RecurringRule;
  date: IsoDate;
}

export interface UpcomingSummary {
  /** Soonest first. */
  payments: UpcomingPayment[];
  /** Excludes the payments that need a rate for one of `missingCurrencies`. */
  totalMinor: number;
  missingCurrencies: CurrencyCode[];
}

/** Returns the first due date of `schedule` that has not been generated, or null once it has ended. */
export function getNextDueDate(schedule: Schedule): IsoDate | null {
  const { startMonth, endMonth, lastGeneratedMonth, dayOfMonth } = schedule;
  const hasStarted = lastGeneratedMonth !== null && lastGeneratedMonth >= startMonth;
  const month = hasStarted ? shiftMonth(lastGeneratedMonth, 1) : startMonth;
  return endMonth !== null && month > endMonth ? null : getDateInMonth(month, dayOfMonth);
}

/** Lists and totals the payments of `rules` that fall due within `UPCOMING_DAY_COUNT` days. */
export function summarizeUpcomingPayments(
  rules: readonly RecurringRule[],
  today: IsoDate,
  target: ConversionTarget,
): UpcomingSummary {
  const lastDate = shiftDate(today, UPCOMING_DAY_COUNT);
  const payments = rules
    .flatMap((rule) => listUngeneratedDates(rule, lastDate).map((date) => ({ rule, date })))
    .sort((left, right) => left.date.localeCompare(right.date));

  const missingCurrencies = new Set<CurrencyCode>();
  let totalMinor = 0;
  for (const { rule } of payments) {
    const amountMinor = convertRatedAmount(rule, target);
    if (amountMinor === null) missingCurrencies.add(rule.rateCurrency);
    else totalMinor += amountMinor;
  }
  return { payments, totalMinor, missingCurrencies: [...missingCurrencies] };
}
