import {
  getMonthRange,
  isDateInRange,
  listMonthsInRange,
  type DateRange,
  type YearMonth,
} from '../calendar/dates';
import type { Budget } from '../documents/budget';
import type { Category } from '../documents/category';
import type { Entry } from '../documents/entry';

export type LedgerScope = 'mine' | 'household';

/** Each month's entries, newest first. An array keeps its identity until its month changes. */
export type EntriesByMonth = Readonly<Record<YearMonth, readonly Entry[]>>;

/** The data that one scope's totals are computed from. */
export interface Ledger {
  entriesByMonth: EntriesByMonth;
  /** In the user's order, archived ones included. */
  categories: readonly Category[];
  budgets: readonly Budget[];
}

/** Returns the entries dated within `range`, newest first. */
export function selectEntries(entriesByMonth: EntriesByMonth, range: DateRange): readonly Entry[] {
  const monthEntries = listMonthsInRange(range)
    .reverse()
    .map((month) => {
      const entries = entriesByMonth[month] ?? [];
      const { start, end } = getMonthRange(month);
      const isWholeMonth = range.start <= start && range.end >= end;
      return isWholeMonth ? entries : entries.filter(({ date }) => isDateInRange(date, range));
    });
  return ([] as Entry[]).concat(...monthEntries);
}
