import { getTrailingRange } from '@tallypaw/domain/calendar/dates';
import { getLatestEntryDate } from '@tallypaw/domain/documents/entry';
import {
  createCategorySuggester,
  type CategorySuggester,
} from '@tallypaw/domain/suggestion/category-suggester';
import { listCategorizedTexts } from '@tallypaw/domain/suggestion/history';

import { useCategories, useToday } from '@/hooks/account/use-account';
import { useLedger } from '@/hooks/account/use-ledger';

const HISTORY_DAY_COUNT = 120;

/** Returns a suggester that has learned from the user's recent entries, corrections included. */
export function useCategorySuggester(): CategorySuggester {
  const categories = useCategories();
  const range = getTrailingRange(getLatestEntryDate(useToday()), HISTORY_DAY_COUNT);
  const { entries } = useLedger('mine', range);
  return createCategorySuggester({ categories, history: listCategorizedTexts(entries) });
}
