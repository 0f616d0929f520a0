import {
  getMonthOf,
  listMonths,
  listMonthsInRange,
  type DateRange,
} from '@tallypaw/domain/calendar/dates';
import type { Entry } from '@tallypaw/domain/documents/entry';
import { selectEntries, type Ledger, type LedgerScope } from '@tallypaw/domain/spending/ledger';
import { useEffect, useState } from 'react';
import { useShallow } from 'zustand/react/shallow';

import { getHouseholdLedger } from '@/stores/account-store';

import { useAccount, useAccountSession, useIsOnline } from './use-account';

export interface LedgerView extends Ledger {
  /** The entries dated within the range, newest first. Incomplete until `status` is `ready`. */
  entries: readonly Entry[];
  /** `offline` means that a month of the household has never been fetched. */
  status: 'loading' | 'ready' | 'offline' | 'error';
  retry: () => void;
}

function useScopedLedger(scope: LedgerScope): Ledger {
  const categories = useAccount((state) => state.categories);
  const budgets = useAccount((state) => state.budgets);
  const entriesByMonth = useAccount((state) => state.entriesByMonth);
  const householdSources = useAccount(
    useShallow(({ household, partnerEntriesByMonth, ownHouseholdBudgets }) =>
      scope === 'mine' ? null : { household, partnerEntriesByMonth, ownHouseholdBudgets },
    ),
  );
  if (householdSources === null) return { entriesByMonth, categories, budgets };
  const ledger = getHouseholdLedger({ ...householdSources, entriesByMonth, categories });
  return ledger ?? { entriesByMonth: {}, categories, budgets: [] };
}

/** Loads the months of `range` in `scope`. A household's months stay current while this is mounted. */
export function useLedger(scope: LedgerScope, range: DateRange): LedgerView {
  const session = useAccountSession();
  const isOnline = useIsOnline();
  const ledger = useScopedLedger(scope);
  const ownEntriesByMonth = useAccount((state) => state.entriesByMonth);
  const householdId = useAccount((state) => (scope === 'mine' ? null : state.profile.householdId));
  const [attemptNumber, setAttemptNumber] = useState(0);
  const [finishedRequest, setFinishedRequest] = useState<string | null>(null);
  const firstMonth = getMonthOf(range.start);
  const lastMonth = getMonthOf(range.end);
  const request = [householdId, firstMonth, lastMonth, isOnline, attemptNumber].join();

  useEffect(() => {
    const months = listMonths(firstMonth, lastMonth);
    const loading =
      householdId === null ? session.loadMonths(months) : session.loadHouseholdMonths(months);
    const finishRequest = (): void => setFinishedRequest(request);
    loading.then(householdId === null ? undefined : finishRequest, finishRequest);
    return householdId !== null && isOnline
      ? session.watchHousehold(householdId, months)
      : undefined;
  }, [session, householdId, firstMonth, lastMonth, isOnline, request]);

  const isComplete = listMonthsInRange(range).every(
    (month) => month in ledger.entriesByMonth && month in ownEntriesByMonth,
  );
  const failure = householdId !== null && !isOnline ? 'offline' : 'error';
  const incompleteStatus = finishedRequest === request ? failure : 'loading';
  return {
    ...ledger,
    entries: selectEntries(ledger.entriesByMonth, range),
    status: isComplete ? 'ready' : incompleteStatus,
    retry: () => setAttemptNumber(attemptNumber + 1),
  };
}
