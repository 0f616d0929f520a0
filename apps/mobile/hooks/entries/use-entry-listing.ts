import type { DateRange } from '@tallypaw/domain/calendar/dates';
import type { Category } from '@tallypaw/domain/documents/category';
import type { EntryFilter } from '@tallypaw/domain/entries/entry-filter';
import { type EntryListing, searchEntries } from '@tallypaw/domain/entries/search-entries';
import type { LedgerScope } from '@tallypaw/domain/spending/ledger';
import { useEffect, useEffectEvent, useState } from 'react';
import { useShallow } from 'zustand/react/shallow';

import { useAccount, useProfile } from '@/hooks/account/use-account';
import { type LedgerView, useLedger } from '@/hooks/account/use-ledger';
import { useMoneyFormat } from '@/hooks/ui/use-money-format';

const SEARCH_DEBOUNCE_MS = 150;

export interface EntryCriteria {
  scope: LedgerScope;
  query: string;
  filter: EntryFilter;
}

export interface ListingResult extends EntryListing {
  /** The criteria and range that produced this result, which can lag behind the requested ones. */
  criteria: EntryCriteria;
  range: DateRange;
}

export interface EntryListingView extends Pick<LedgerView, 'status' | 'retry'> {
  /** Partial when `status` is `offline` or `error`. */
  result: ListingResult | null;
  /** Whether `result` is for the requested criteria and range. */
  isCurrent: boolean;
  categories: readonly Category[];
}

function isEqual(left: unknown, right: unknown): boolean {
  return JSON.stringify(left) === JSON.stringify(right);
}

/** Loads `range` and searches it off the render path, again whenever its entries change. */
export function useEntryListing(criteria: EntryCriteria, range: DateRange): EntryListingView {
  const { entries, categories, status, retry } = useLedger(criteria.scope, range);
  const target = useProfile();
  const { decimalMark } = useMoneyFormat();
  const [result, setResult] = useState<ListingResult | null>(null);
  const isLoading = status === 'loading';
  const debounceMs = criteria.query === '' ? 0 : SEARCH_DEBOUNCE_MS;
  const requestKey = JSON.stringify([criteria, range]);
  const sourceData = useAccount(
    useShallow((state) => [
      state.entriesByMonth,
      state.partnerEntriesByMonth,
      state.categories,
      state.profile.defaultCurrency,
      state.profile.conversionRates,
    ]),
  );

  const runSearch = useEffectEvent(async (): Promise<ListingResult> => {
    const categoryNames = new Map(categories.map(({ id, name }) => [id, name]));
    const search = { ...criteria, target, categoryNames, decimalMark };
    return { ...(await searchEntries(entries, search)), criteria, range };
  });

  useEffect(() => {
    if (isLoading) return;
    let isSuperseded = false;
    const timer = setTimeout(async () => {
      const newResult = await runSearch();
      if (!isSuperseded) setResult(newResult);
    }, debounceMs);
    return () => {
      isSuperseded = true;
      clearTimeout(timer);
    };
  }, [isLoading, debounceMs, requestKey, sourceData]);

  // The previous result stays on screen between keystrokes and while older months load.
  const hasSameCriteria = isEqual(result?.criteria, criteria);
  const isResultShown =
    hasSameCriteria || (!isLoading && result?.criteria.scope === criteria.scope);
  return {
    result: isResultShown ? result : null,
    isCurrent: hasSameCriteria && isEqual(result?.range, range),
    categories,
    status,
    retry,
  };
}
