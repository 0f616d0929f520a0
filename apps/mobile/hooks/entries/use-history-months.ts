import { getMonthOf, listMonths, type YearMonth } from '@tallypaw/domain/calendar/dates';
import { getLatestEntryDate } from '@tallypaw/domain/documents/entry';
import type { LedgerScope } from '@tallypaw/domain/spending/ledger';

import { useAccount, useToday } from '@/hooks/account/use-account';

/** Returns the months that can hold entries of `scope`, newest first. */
export function useHistoryMonths(scope: LedgerScope): readonly YearMonth[] {
  const ownMonths = useAccount((state) => state.entryMonths);
  const firstPartnerMonth = useAccount((state) => state.household?.earliestMonth);
  const lastMonth = getMonthOf(getLatestEntryDate(useToday()));
  if (scope === 'mine') return ownMonths;

  const [firstMonth = lastMonth] = [firstPartnerMonth ?? lastMonth, ...ownMonths].sort();
  return listMonths(firstMonth, lastMonth).reverse();
}
