import { z } from 'zod';

import { budgetSchema, type Budget } from '../documents/budget';
import { selectCategoryLabels } from '../documents/category';
import { defineMutation, getLiveDocument, NO_CHANGES } from './handler';

const limitsSchema = budgetSchema.pick({ overallLimitMinor: true, categoryLimits: true });
type Limits = z.infer<typeof limitsSchema>;

/** Takes each limit from `edited` where it differs from `original`, and otherwise from `stored`. */
function mergeLimits(stored: Limits, original: Limits, edited: Limits): Limits {
  const categoryLimits = { ...stored.categoryLimits };
  for (const categoryId of Object.keys({ ...original.categoryLimits, ...edited.categoryLimits })) {
    const limitMinor = edited.categoryLimits[categoryId];
    if (limitMinor === undefined) delete categoryLimits[categoryId];
    else if (limitMinor !== original.categoryLimits[categoryId]) {
      categoryLimits[categoryId] = limitMinor;
    }
  }
  const isOverallEdited = edited.overallLimitMinor !== original.overallLimitMinor;
  const { overallLimitMinor } = isOverallEdited ? edited : stored;
  return { overallLimitMinor, categoryLimits };
}

/**
 * Saves one month's limits. `originalLimits` are those that the user started from, so that a limit
 * changed on another phone is kept.
 */
export const saveBudget = defineMutation({
  schema: z.object({ budget: budgetSchema, originalLimits: limitsSchema }),
  getReadKeys: ({ budget }) => [{ collection: 'budgets', id: budget.id }],
  apply({ budget, originalLimits }, reader) {
    const { householdId } = budget;
    if (householdId !== null && householdId !== reader.profile.householdId) return NO_CHANGES;

    const storedBudget = getLiveDocument(reader, 'budgets', budget.id);
    const limits =
      storedBudget?.currency === budget.currency
        ? mergeLimits(storedBudget, originalLimits, budget)
        : budget;
    const labels = [...(storedBudget?.categoryLabels ?? []), ...budget.categoryLabels];
    const document: Budget = {
      ...budget,
      ...limits,
      categoryLabels: selectCategoryLabels(labels, Object.keys(limits.categoryLimits)),
    };
    return { profileChanges: {}, writes: [{ collection: 'budgets', document }] };
  },
});
