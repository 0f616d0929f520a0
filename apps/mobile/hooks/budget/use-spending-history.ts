import type { CurrencyCode } from '@tallypaw/domain/money/currency';
import { getHistoryRange } from '@tallypaw/domain/spending/spending-history';
import { summarizeSpending } from '@tallypaw/domain/spending/summarize-spending';

import { useProfile, useToday } from '@/hooks/account/use-account';
import { useLedger, type LedgerView } from '@/hooks/account/use-ledger';

export interface SpendingHistory extends LedgerView {
  /** The functions refuse a request until each of these has a rate. */
  missingCurrencies: CurrencyCode[];
}

/** Loads the phone's copy of the entries that the budget and tips functions read. */
export function useSpendingHistory(): SpendingHistory {
  const profile = useProfile();
  const ledger = useLedger('mine', getHistoryRange(useToday()));
  return {
    ...ledger,
    missingCurrencies: summarizeSpending(ledger.entries, profile).missingCurrencies,
  };
}
