import { z } from 'zod';

import { yearMonthSchema } from '../calendar/dates';
import { entrySchema } from './entry';

export const recurringRuleSchema = entrySchema
  .pick({
    id: true,
    amountMinor: true,
    currency: true,
    rateToDefault: true,
    rateCurrency: true,
    categoryId: true,
    note: true,
    isPrivate: true,
    householdId: true,
    createdAt: true,
  })
  .extend({
    dayOfMonth: z.int().min(1).max(31),
    startMonth: yearMonthSchema,
    /** Null when the payment has no end. */
    endMonth: yearMonthSchema.nullable(),
    /** Months up to this one are never generated again, so edits affect later months only. */
    lastGeneratedMonth: yearMonthSchema.nullable(),
  });
export type RecurringRule = z.infer<typeof recurringRuleSchema>;
