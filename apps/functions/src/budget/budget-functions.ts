import {
  buildBudgetContract,
  buildModelBudgetContract,
} from '@tallypaw/domain/budget/budget-contracts';
import {
  distributeBudget,
  getDistributableAmount,
} from '@tallypaw/domain/budget/distribute-budget';
import { buildModelBudget } from '@tallypaw/domain/budget/model-budget';
import { listLoggedPeriods } from '@tallypaw/domain/spending/spending-history';

import { defineCallable, type Callable } from '../callable/define-callable';
import { createRefusal } from '../callable/refusal';
import type { FunctionDependencies } from '../dependencies';
import { hasAllRates, readSpendingData } from '../spending/spending-data';

const OPTIONS = { rateLimit: { maxCalls: 60, windowSeconds: 3600 } };

/** Both functions only compute a preview. The app writes the budget when the user applies it. */
export function createBudgetFunctions(
  dependencies: FunctionDependencies,
): Record<string, Callable> {
  return {
    buildBudget: defineCallable(
      dependencies,
      buildBudgetContract,
      OPTIONS,
      async ({ uid, request: { today, currency, incomeMinor, fixedCosts } }) => {
        if (getDistributableAmount(incomeMinor, fixedCosts) <= 0) {
          throw createRefusal(buildBudgetContract, 'nothing-to-distribute');
        }
        const data = await readSpendingData(dependencies.firestore, uid, today);
        if (!hasAllRates(data, currency)) throw createRefusal(buildBudgetContract, 'missing-rate');

        const proposal = distributeBudget({
          incomeMinor,
          fixedCosts,
          categories: data.categories,
          periods: listLoggedPeriods(data.entries, today),
          demographics: data.profile,
          target: { ...data.profile, defaultCurrency: currency },
        });
        if (proposal === null) throw createRefusal(buildBudgetContract, 'no-categories');
        return proposal;
      },
    ),

    buildModelBudget: defineCallable(
      dependencies,
      buildModelBudgetContract,
      OPTIONS,
      async ({ uid, request: { today, currency, monthlyTotalMinor, ageBand, householdType } }) => {
        const data = await readSpendingData(dependencies.firestore, uid, today);
        if (!hasAllRates(data, currency)) {
          throw createRefusal(buildModelBudgetContract, 'missing-rate');
        }

        const model = buildModelBudget({
          monthlyTotalMinor,
          demographics: { ageBand, householdType },
          categories: data.categories,
          periods: listLoggedPeriods(data.entries, today),
          target: { ...data.profile, defaultCurrency: currency },
        });
        if (model === null) throw createRefusal(buildModelBudgetContract, 'no-categories');
        return model;
      },
    ),
  };
}
