import {
  getMonthOf,
  getMonthRange,
  isDateInRange,
  shiftMonth,
  type DateRange,
  type IsoDate,
} from '../calendar/dates';
import type { Entry, PaymentMethod } from '../documents/entry';

/** An empty list or a null range does not restrict. */
export interface EntryFilter {
  categoryIds: readonly string[];
  paymentMethods: readonly PaymentMethod[];
  range: DateRange | null;
}

export const EMPTY_ENTRY_FILTER: EntryFilter = { categoryIds: [], paymentMethods: [], range: null };

export const RANGE_PRESETS = ['thisMonth', 'lastMonth', 'thisYear', 'lastYear'] as const;
export type RangePreset = (typeof RANGE_PRESETS)[number];

export function getPresetRange(preset: RangePreset, today: IsoDate): DateRange {
  const year = Number(today.slice(0, 4));
  switch (preset) {
    case 'thisMonth':
      return getMonthRange(getMonthOf(today));
    case 'lastMonth':
      return getMonthRange(shiftMonth(getMonthOf(today), -1));
    case 'thisYear':
      return { start: `${year}-01-01`, end: `${year}-12-31` };
    case 'lastYear':
      return { start: `${year - 1}-01-01`, end: `${year - 1}-12-31` };
  }
}

export function findRangePreset(range: DateRange, today: IsoDate): RangePreset | undefined {
  return RANGE_PRESETS.find((preset) => {
    const { start, end } = getPresetRange(preset, today);
    return start === range.start && end === range.end;
  });
}

export function isFilterActive(filter: EntryFilter): boolean {
  return filter.categoryIds.length > 0 || filter.paymentMethods.length > 0 || filter.range !== null;
}

/** An entry with items counts under the items' categories only, as it does in reports. */
function matchesCategories(entry: Entry, categoryIds: readonly string[]): boolean {
  if (entry.items.length === 0) return categoryIds.includes(entry.categoryId);
  return entry.items.some((item) => categoryIds.includes(item.categoryId));
}

export function matchesFilter(entry: Entry, filter: EntryFilter): boolean {
  const { categoryIds, paymentMethods, range } = filter;
  return (
    (range === null || isDateInRange(entry.date, range)) &&
    (categoryIds.length === 0 || matchesCategories(entry, categoryIds)) &&
    (paymentMethods.length === 0 || paymentMethods.some((method) => method === entry.paymentMethod))
  );
}

/** Adds `value` to `values`, or removes it when it is present. */
export function toggleValue<Value>(values: readonly Value[], value: Value): Value[] {
  return values.includes(value) ? values.filter((other) => other !== value) : [...values, value];
}
