import { getEffectiveBudget } from '@tallypaw/domain/budget/effective-budget';
import { getBudgetId, type Budget } from '@tallypaw/domain/documents/budget';
import { selectCategoryLabels } from '@tallypaw/domain/documents/category';
import type { LedgerScope } from '@tallypaw/domain/spending/ledger';

import type { AccountSession } from './account-session';
import { getHouseholdLedger, type AccountState } from './account-store';

export type BudgetLimits = Pick<
  Budget,
  'month' | 'overallLimitMinor' | 'categoryLimits' | 'source'
>;

/**
 * Saves `limits`, which are in the user's default currency. Only those that differ from `baseline`,
 * the state that the user started from, replace the month's stored ones.
 */
export async function saveBudget(
  session: AccountSession,
  scope: LedgerScope,
  limits: BudgetLimits,
  baseline: AccountState = session.getState(),
): Promise<void> {
  const state = session.getState();
  const ledger = scope === 'household' ? getHouseholdLedger(state) : state;
  if (ledger === null) throw new Error('scope is household, but no household has been fetched');

  const householdId = scope === 'household' ? state.profile.householdId : null;
  const ownBudgets = scope === 'household' ? baseline.ownHouseholdBudgets : baseline.budgets;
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
