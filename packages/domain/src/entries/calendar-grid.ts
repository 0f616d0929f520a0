import {
  countDaysInMonth,
  getDateInMonth,
  parseIsoDate,
  type IsoDate,
  type YearMonth,
} from '../calendar/dates';

const DAYS_PER_WEEK = 7;
const MAX_SPEND_LEVEL = 3;

/** Seven cells. A null cell lies outside the month. */
export type CalendarWeek = (IsoDate | null)[];

/** Lays `month` out in weeks that start on `firstWeekday`, where 0 is Sunday. */
export function listCalendarWeeks(month: YearMonth, firstWeekday: number): CalendarWeek[] {
  const dayCount = countDaysInMonth(month);
  const startWeekday = parseIsoDate(`${month}-01`).getDay();
  const leadingCellCount = (startWeekday - firstWeekday + DAYS_PER_WEEK) % DAYS_PER_WEEK;
  const weekCount = Math.ceil((leadingCellCount + dayCount) / DAYS_PER_WEEK);

  return Array.from({ length: weekCount }, (_week, weekIndex) =>
    Array.from({ length: DAYS_PER_WEEK }, (_cell, cellIndex) => {
      const dayOfMonth = weekIndex * DAYS_PER_WEEK + cellIndex - leadingCellCount + 1;
      return dayOfMonth >= 1 && dayOfMonth <= dayCount ? getDateInMonth(month, dayOfMonth) : null;
    }),
  );
}

/**
 * Returns 0 for a day without spending, else 1 to 3 by the rank of `totalMinor` in `dayTotals`.
 * Ranking keeps one large payment, such as rent, from flattening the other days.
 */
export function getSpendLevel(totalMinor: number, dayTotals: readonly number[]): number {
  if (totalMinor <= 0) return 0;
  const positiveTotals = dayTotals.filter((dayTotal) => dayTotal > 0);
  const rank = positiveTotals.filter((dayTotal) => dayTotal <= totalMinor).length;
  return Math.ceil((rank * MAX_SPEND_LEVEL) / positiveTotals.length);
}
