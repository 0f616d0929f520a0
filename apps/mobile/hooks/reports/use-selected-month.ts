import { getMonthOf, type YearMonth } from '@tallypaw/domain/calendar/dates';
import { useState } from 'react';

import { useToday } from '@/hooks/account/use-account';

export interface MonthSelection {
  month: YearMonth;
  currentMonth: YearMonth;
  setMonth: (month: YearMonth) => void;
}

/** Holds a month stepper's value. At the current month it follows the calendar into the next. */
export function useSelectedMonth(): MonthSelection {
  const currentMonth = getMonthOf(useToday());
  const [pastMonth, setPastMonth] = useState<YearMonth | null>(null);
  return {
    month: pastMonth ?? currentMonth,
    currentMonth,
    setMonth: (month) => setPastMonth(month < currentMonth ? month : null),
  };
}
