import {
  getMonthOf,
  getMonthRange,
  type IsoDate,
  type YearMonth,
} from '@tallypaw/domain/calendar/dates';
import { type EntryListRow, listEntryRows } from '@tallypaw/domain/entries/list-rows';
import { useState } from 'react';

import { useToday } from '@/hooks/account/use-account';

import { type EntryCriteria, type EntryListingView, useEntryListing } from './use-entry-listing';

interface EntryCalendar extends EntryListingView {
  selectedDate: IsoDate;
  /** The rows of the selected day. */
  rows: EntryListRow[];
  selectDate: (date: IsoDate) => void;
  selectMonth: (month: YearMonth) => void;
}

export function useEntryCalendar(criteria: EntryCriteria): EntryCalendar {
  const today = useToday();
  const [chosenDate, setChosenDate] = useState<IsoDate | null>(null);
  const selectedDate = chosenDate ?? criteria.filter.range?.start ?? today;
  const range = getMonthRange(getMonthOf(selectedDate));
  const listing = useEntryListing(criteria, range);
  const result = listing.result?.range.start === range.start ? listing.result : null;
  const selectedDays = result?.days.filter(({ date }) => date === selectedDate) ?? [];

  return {
    ...listing,
    result,
    selectedDate,
    rows: listEntryRows(selectedDays, 1),
    selectDate: setChosenDate,
    selectMonth: (month) =>
      setChosenDate(month === getMonthOf(today) ? today : getMonthRange(month).start),
  };
}
