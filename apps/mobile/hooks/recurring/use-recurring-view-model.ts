import { useNavigation } from '@react-navigation/native';
import { countDaysBetween, type IsoDate } from '@tallypaw/domain/calendar/dates';
import type { RecurringRule } from '@tallypaw/domain/documents/recurring-rule';
import {
  getNextDueDate,
  summarizeUpcomingPayments,
  type UpcomingSummary,
} from '@tallypaw/domain/recurring/upcoming-payments';
import { useTranslation } from 'react-i18next';

import { useAccount, useProfile, useToday } from '@/hooks/account/use-account';
import { useDateFormat } from '@/hooks/ui/use-date-format';

interface RecurringViewModel {
  hasRules: boolean;
  upcoming: UpcomingSummary;
  /** The rules whose next payment is beyond the upcoming ones. */
  laterRules: RecurringRule[];
  endedRules: RecurringRule[];
  /** `Apr 1 · in 11 days`. */
  describeDueDate: (date: IsoDate) => string;
  /** `Day 1 · from January 2027`. */
  describeSchedule: (rule: RecurringRule) => string;
  addRule: () => void;
  editRule: (rule: RecurringRule) => void;
}

export function useRecurringViewModel(): RecurringViewModel {
  const { t } = useTranslation('recurring');
  const navigation = useNavigation();
  const rules = useAccount((state) => state.recurringRules);
  const profile = useProfile();
  const today = useToday();
  const { formatDay, formatShortDate, formatMonth } = useDateFormat();
  const upcoming = summarizeUpcomingPayments(rules, today, profile);
  const upcomingRules = new Set(upcoming.payments.map(({ rule }) => rule));

  return {
    hasRules: rules.length > 0,
    upcoming,
    laterRules: rules.filter((rule) => !upcomingRules.has(rule) && getNextDueDate(rule) !== null),
    endedRules: rules.filter((rule) => getNextDueDate(rule) === null),
    describeDueDate: (date) => {
      const dayCount = countDaysBetween(today, date);
      return dayCount > 1
        ? t('upcoming.dueIn', { date: formatShortDate(date), dayCount })
        : formatDay(date, today);
    },
    describeSchedule: ({ dayOfMonth: day, startMonth, endMonth }) => {
      const start = formatMonth(startMonth);
      return endMonth === null
        ? t('schedule.open', { day, start })
        : t('schedule.range', { day, start, end: formatMonth(endMonth) });
    },
    addRule: () => navigation.navigate('RecurringEditor', {}),
    editRule: ({ id }) => navigation.navigate('RecurringEditor', { ruleId: id }),
  };
}
