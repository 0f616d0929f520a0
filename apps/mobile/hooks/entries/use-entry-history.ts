import { type DateRange, getMonthOf, getMonthRange } from '@tallypaw/domain/calendar/dates';
import { isFilterActive } from '@tallypaw/domain/entries/entry-filter';
import { type EntryListRow, listEntryRows } from '@tallypaw/domain/entries/list-rows';
import { useState } from 'react';

import { useToday } from '@/hooks/account/use-account';

import { type EntryCriteria, type EntryListingView, useEntryListing } from './use-entry-listing';
import { useHistoryMonths } from './use-history-months';

const ROWS_PER_PAGE = 40;
const MONTHS_PER_PAGE = 2;

export interface EntryHistory extends EntryListingView {
  rows: EntryListRow[];
  /** Whether earlier months remain to be loaded. */
  hasEarlierMonths: boolean;
  showMoreRows: () => void;
}

export function isSearching({ query, filter }: EntryCriteria): boolean {
  return query.trim() !== '' || isFilterActive(filter);
}

/** Lists entries page by page. A search loads its whole range; otherwise months load as needed. */
export function useEntryHistory(criteria: EntryCriteria): EntryHistory {
  const currentMonth = getMonthOf(useToday());
  const historyMonths = useHistoryMonths(criteria.scope);
  const [monthCount, setMonthCount] = useState(MONTHS_PER_PAGE);
  const [minRowCount, setMinRowCount] = useState(ROWS_PER_PAGE);

  const months = isSearching(criteria) ? historyMonths : historyMonths.slice(0, monthCount);
  const range: DateRange = criteria.filter.range ?? {
    start: getMonthRange(months.at(-1) ?? currentMonth).start,
    end: getMonthRange(months[0] ?? currentMonth).end,
  };
  const listing = useEntryListing(criteria, range);
  const rows = listEntryRows(listing.result?.days ?? [], minRowCount);

  const hasEarlierMonths = months.length < historyMonths.length;
  const isPageShort = listing.isCurrent && listing.status === 'ready' && rows.length < minRowCount;
  if (hasEarlierMonths && isPageShort) setMonthCount(monthCount + MONTHS_PER_PAGE);

  return {
    ...listing,
    rows,
    hasEarlierMonths,
    showMoreRows: () => setMinRowCount(rows.length + ROWS_PER_PAGE),
  };
}
