import { subMonths } from 'date-fns/subMonths';

import {
  formatIsoDate,
  isDateInRange,
  parseIsoDate,
  shiftDate,
  type DateRange,
  type IsoDate,
} from '../calendar/dates';
import type { Entry } from '../documents/entry';
import type { ConversionTarget } from '../money/conversion';
import { summarizeSpending } from './summarize-spending';

const PERIOD_COUNT = 3;
const MIN_PERIOD_ENTRY_COUNT = 5;
/** Logging must have begun within this many days of a period's start for the period to count. */
const MAX_START_DELAY_DAYS = 6;

/** One month of entries. A period is a calendar month long, so it holds each monthly bill once. */
export interface HistoryPeriod {
  range: DateRange;
  entries: readonly Entry[];
}

/** Returns the month of dates that ends `periodIndex` months before `today`. */
export function getPeriodRange(today: IsoDate, periodIndex: number): DateRange {
  const todayDate = parseIsoDate(today);
  return {
    start: shiftDate(formatIsoDate(subMonths(todayDate, periodIndex + 1)), 1),
    end: formatIsoDate(subMonths(todayDate, periodIndex)),
  };
}

/** Returns the dates that recent habits are read from: the three months that end today. */
export function getHistoryRange(today: IsoDate): DateRange {
  return { start: getPeriodRange(today, PERIOD_COUNT - 1).start, end: today };
}

export function getPeriod(
  entries: readonly Entry[],
  today: IsoDate,
  periodIndex: number,
): HistoryPeriod {
  const range = getPeriodRange(today, periodIndex);
  return { range, entries: entries.filter((entry) => isDateInRange(entry.date, range)) };
}

export function isEverydayEntry(entry: Entry): boolean {
  return entry.recurringId === null;
}

/** Lists the recent periods that the user logged throughout, newest first. */
export function listLoggedPeriods(entries: readonly Entry[], today: IsoDate): HistoryPeriod[] {
  const everydayEntries = entries.filter(isEverydayEntry);
  return Array.from({ length: PERIOD_COUNT }, (_, index) =>
    getPeriod(entries, today, index),
  ).filter((period) => {
    const latestStart = shiftDate(period.range.start, MAX_START_DELAY_DAYS);
    return (
      period.entries.filter(isEverydayEntry).length >= MIN_PERIOD_ENTRY_COUNT &&
      everydayEntries.some((entry) => entry.date <= latestStart)
    );
  });
}

/** Returns each category's mean spend per period, never below zero, over the included entries. */
export function getMonthlyAverages(
  periods: readonly HistoryPeriod[],
  target: ConversionTarget,
  isIncluded: (entry: Entry) => boolean = () => true,
): Map<string, number> {
  const entries = periods.flatMap((period) => period.entries.filter(isIncluded));
  return new Map(
    [...summarizeSpending(entries, target).categories].map(([categoryId, { totalMinor }]) => [
      categoryId,
      Math.max(0, Math.round(totalMinor / periods.length)),
    ]),
  );
}
