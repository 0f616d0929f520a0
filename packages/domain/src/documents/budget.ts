import { z } from 'zod';

import { yearMonthSchema, type YearMonth } from '../calendar/dates';
import { amountMinorSchema } from '../money/amount';
import { currencyCodeSchema } from '../money/currency';
import { categoryLabelSchema } from './category';
import { documentIdSchema } from './document-id';

/** The limits of one month, personal or of a household. Later months inherit them. */
export const budgetSchema = z.object({
  id: documentIdSchema,
  month: yearMonthSchema,
  householdId: documentIdSchema.nullable(),
  currency: currencyCodeSchema,
  overallLimitMinor: amountMinorSchema.nullable(),
  /** Limits in minor units by category id. */
  categoryLimits: z.record(documentIdSchema, amountMinorSchema),
  categoryLabels: z.array(categoryLabelSchema),
  source: z.enum(['manual', 'ai', 'model']),
});
export type Budget = z.infer<typeof budgetSchema>;

export function getBudgetId(month: YearMonth, householdId: string | null): string {
  return householdId === null ? month : `${householdId}_${month}`;
}
