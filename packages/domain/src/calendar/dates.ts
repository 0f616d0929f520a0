import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { getDaysInMonth } from 'date-fns/getDaysInMonth';
import { z } from 'zod';

/** A local calendar date, `YYYY-MM-DD`. String order is chronological order. */
export type IsoDate = string;

/** A calendar month, `YYYY-MM`. */
export type YearMonth = string;

/** Both bounds are inclusive. */
export interface DateRange {
  start: IsoDate;
  end: IsoDate;
}

export const isoDateSchema = z.iso.date();
export const yearMonthSchema = z.string().regex(/^\d{4}-(0[1-9]|1[0-2])$/);

/** Milliseconds since the Unix epoch. */
export const timestampSchema = z.int().nonnegative();

function padNumber(value: number, length: number): string {
  return String(value).padStart(length, '0');
}

/** Returns the calendar date of `instant` in the device's time zone. */
export function formatIsoDate(instant: Date): IsoDate {
  const year = padNumber(instant.getFullYear(), 4);
  return `${year}-${padNumber(instant.getMonth() + 1, 2)}-${padNumber(instant.getDate(), 2)}`;
}

/** Returns local noon of `date`, which exists on every day whatever the daylight-saving rules. */
export function parseIsoDate(date: IsoDate): Date {
  return new Date(Number(date.slice(0, 4)), Number(date.slice(5, 7)) - 1, getDayOfMonth(date), 12);
}

export function getMonthOf(date: IsoDate): YearMonth {
  return date.slice(0, 7);
}

export function getDayOfMonth(date: IsoDate): number {
  return Number(date.slice(8, 10));
}

export function shiftDate(date: IsoDate, dayCount: number): IsoDate {
  return formatIsoDate(addDays(parseIsoDate(date), dayCount));
}

export function shiftMonth(month: YearMonth, monthCount: number): YearMonth {
  const monthIndex = Number(month.slice(0, 4)) * 12 + Number(month.slice(5, 7)) - 1 + monthCount;
  return `${padNumber(Math.floor(monthIndex / 12), 4)}-${padNumber((monthIndex % 12) + 1, 2)}`;
}

/** Returns `end - start` in days. */
export function countDaysBetween(start: IsoDate, end: IsoDate): number {
  return differenceInCalendarDays(parseIsoDate(end), parseIsoDate(start));
}

export function countDaysInMonth(month: YearMonth): number {
  return getDaysInMonth(parseIsoDate(`${month}-01`));
}

/** Returns the date in `month`, clamping `dayOfMonth` to the month's length. */
export function getDateInMonth(month: YearMonth, dayOfMonth: number): IsoDate {
  return `${month}-${padNumber(Math.min(dayOfMonth, countDaysInMonth(month)), 2)}`;
}

export function getMonthRange(month: YearMonth): DateRange {
  return { start: `${month}-01`, end: getDateInMonth(month, 31) };
}

/** Lists the months from `firstMonth` to `lastMonth` inclusive, oldest first. */
export function listMonths(firstMonth: YearMonth, lastMonth: YearMonth): YearMonth[] {
  const months: YearMonth[] = [];
  for (let month = firstMonth; month <= lastMonth; month = shiftMonth(month, 1)) months.push(month);
  return months;
}

export function listMonthsInRange(range: DateRange): YearMonth[] {
  return listMonths(getMonthOf(range.start), getMonthOf(range.end));
}

/** Returns the fewest ranges that cover exactly the distinct `months`, oldest first. */
export function mergeMonthsIntoRanges(months: readonly YearMonth[]): DateRange[] {
  const ranges: DateRange[] = [];
  for (const month of [...months].sort()) {
    const lastRange = ranges.at(-1);
    const isAdjacent = lastRange && shiftMonth(getMonthOf(lastRange.end), 1) === month;
    if (isAdjacent) lastRange.end = getMonthRange(month).end;
    else ranges.push(getMonthRange(month));
  }
  return ranges;
}

export function isDateInRange(date: IsoDate, range: DateRange): boolean {
  return date >= range.start && date <= range.end;
}

/** Returns the range from `dayCount` days before `end` to `end`. */
export function getTrailingRange(end: IsoDate, dayCount: number): DateRange {
  return { start: shiftDate(end, -dayCount), end };
}
