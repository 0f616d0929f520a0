import type { LedgerScope } from '@tallypaw/domain/spending/ledger';
import { useState } from 'react';

import { useAccount } from '@/hooks/account/use-account';

export function useIsHouseholdMember(): boolean {
  return useAccount((state) => state.profile.householdId !== null);
}

/** Returns the state of a Mine/Household switch. It is `mine` outside a household. */
export function useScope(
  initialScope: LedgerScope = 'mine',
): [LedgerScope, (scope: LedgerScope) => void] {
  const [scope, setScope] = useState(initialScope);
  return [useIsHouseholdMember() ? scope : 'mine', setScope];
}
