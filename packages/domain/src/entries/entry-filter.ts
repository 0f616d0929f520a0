import { isDateInRange, type DateRange } from '../calendar/dates';
import type { Entry, PaymentMethod } from '../documents/entry';

/** An empty list or a null range does not restrict. */
export interface EntryFilter {
  categoryIds: readonly string[];
  paymentMethods: readonly PaymentMethod[];
  range: DateRange | null;
}

export const EMPTY_ENTRY_FILTER: EntryFilter = { categoryIds: [], paymentMethods: [], range: null };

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
