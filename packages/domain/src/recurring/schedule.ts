import {
  getDateInMonth,
  getMonthOf,
  listMonths,
  type IsoDate,
  type YearMonth,
} from '../calendar/dates';
import type { RecurringRule } from '../documents/recurring-rule';

export type Schedule = Pick<
  RecurringRule,
  'dayOfMonth' | 'startMonth' | 'endMonth' | 'lastGeneratedMonth'
>;

/** Returns the due dates of `rule` up to `lastDate` that have not been generated, oldest first. */
export function listUngeneratedDates(rule: Schedule, lastDate: IsoDate): IsoDate[] {
  return listMonths(rule.startMonth, getMonthOf(lastDate))
    .filter((month) => rule.lastGeneratedMonth === null || month > rule.lastGeneratedMonth)
    .filter((month) => rule.endMonth === null || month <= rule.endMonth)
    .map((month) => getDateInMonth(month, rule.dayOfMonth))
    .filter((date) => date <= lastDate);
}

/** Every phone derives the same id, so a payment is generated once. */
export function getRecurringEntryId(ruleId: string, month: YearMonth): string {
  return `${ruleId}_${month}`;
}
