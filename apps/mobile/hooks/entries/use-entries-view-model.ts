import { useNavigation } from '@react-navigation/native';
import type { Category } from '@tallypaw/domain/documents/category';
import { EMPTY_ENTRY_FILTER, type EntryFilter } from '@tallypaw/domain/entries/entry-filter';
import type { LedgerScope } from '@tallypaw/domain/spending/ledger';
import { useState } from 'react';

import { useToday } from '@/hooks/account/use-account';
import { useLedger } from '@/hooks/account/use-ledger';
import { useScope } from '@/hooks/household/use-scope';

import type { EntryCriteria } from './use-entry-listing';

type EntriesSheet = 'menu' | 'filter';

interface EntriesViewModel {
  criteria: EntryCriteria;
  /** In a household, the other members' categories too. */
  categories: readonly Category[];
  isCalendarShown: boolean;
  openSheet: EntriesSheet | null;
  setScope: (scope: LedgerScope) => void;
  setQuery: (query: string) => void;
  applyFilter: (filter: EntryFilter) => void;
  clearSearch: () => void;
  toggleCalendar: () => void;
  setOpenSheet: (sheet: EntriesSheet | null) => void;
  openRecurring: () => void;
  openImport: () => void;
  openExport: () => void;
}

export function useEntriesViewModel(): EntriesViewModel {
  const navigation = useNavigation();
  const [scope, setScope] = useScope();
  const today = useToday();
  const { categories } = useLedger(scope, { start: today, end: today });
  const [query, setQuery] = useState('');
  const [filter, setFilter] = useState(EMPTY_ENTRY_FILTER);
  const [isCalendarShown, setIsCalendarShown] = useState(false);
  const [openSheet, setOpenSheet] = useState<EntriesSheet | null>(null);

  return {
    criteria: { scope, query, filter },
    categories,
    isCalendarShown,
    openSheet,
    setScope,
    setQuery: (newQuery) => {
      setQuery(newQuery);
      // A search covers all history, which one month of the calendar cannot show.
      if (newQuery !== '') setIsCalendarShown(false);
    },
    applyFilter: (newFilter) => {
      setFilter(newFilter);
      setOpenSheet(null);
    },
    clearSearch: () => {
      setQuery('');
      setFilter(EMPTY_ENTRY_FILTER);
    },
    toggleCalendar: () => setIsCalendarShown(!isCalendarShown),
    setOpenSheet,
    openRecurring: () => navigation.navigate('Recurring'),
    openImport: () => navigation.navigate('Import'),
    openExport: () => navigation.navigate('Export'),
  };
}
