import { getEffectiveBudget } from '@tallypaw/domain/budget/effective-budget';
import { getBudgetId, type Budget } from '@tallypaw/domain/documents/budget';
import { selectCategoryLabels } from '@tallypaw/domain/documents/category';
import type { LedgerScope } from '@tallypaw/domain/spending/ledger';

import type { AccountSession } from './account-session';
import { getHouseholdLedger } from './account-store';

export type BudgetLimits = Pick<
  Budget,
  'month' | 'overallLimitMinor' | 'categoryLimits' | 'source'
>;

/** Replaces one month's limits with `limits`, which are in the user's default currency. */
export async function saveBudget(
  session: AccountSession,
  scope: LedgerScope,
  limits: BudgetLimits,
): Promise<void> {
  const state = session.getState();
  const ledger = scope === 'household' ? getHouseholdLedger(state) : state;
  if (ledger === null) throw new Error('scope is household, but no household has been fetched');

  const householdId = scope === 'household' ? state.profile.householdId : null;
  const ownBudgets = scope === 'household' ? state.ownHouseholdBudgets : state.budgets;
  const sharedCategoryIds = householdId === null ? [] : Object.keys(limits.categoryLimits);
  await session.dispatch({
    type: 'saveBudget',
    budget: {
      ...limits,
      id: getBudgetId(limits.month, householdId),
      householdId,
      currency: state.profile.defaultCurrency,
      categoryLabels: selectCategoryLabels(ledger.categories, sharedCategoryIds),
    },
    originalLimits: getEffectiveBudget(ownBudgets, limits.month) ?? {
      overallLimitMinor: null,
      categoryLimits: {},
    },
  });
}
