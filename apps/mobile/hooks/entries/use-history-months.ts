import {
  formatIsoDate,
  getMonthOf,
  listMonths,
  type YearMonth,
} from '@tallypaw/domain/calendar/dates';
import { getLatestEntryDate } from '@tallypaw/domain/documents/entry';
import type { LedgerScope } from '@tallypaw/domain/spending/ledger';

import { useAccount, useToday } from '@/hooks/account/use-account';

/** Returns the months that can hold entries of `scope`, newest first. */
export function useHistoryMonths(scope: LedgerScope): readonly YearMonth[] {
  const ownMonths = useAccount((state) => state.entryMonths);
  const firstJoinedAt = useAccount((state) => state.household?.members[0]?.joinedAt);
  const lastMonth = getMonthOf(getLatestEntryDate(useToday()));
  if (scope === 'mine') return ownMonths;

  const joinMonths = firstJoinedAt ? [getMonthOf(formatIsoDate(new Date(firstJoinedAt)))] : [];
  const [firstMonth = lastMonth] = [lastMonth, ...joinMonths, ...ownMonths].sort();
  return listMonths(firstMonth, lastMonth).reverse();
}
