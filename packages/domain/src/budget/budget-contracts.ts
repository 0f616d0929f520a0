import { z } from 'zod';

import { isoDateSchema } from '../calendar/dates';
import { defineContract } from '../callable/contract';
import { documentIdSchema } from '../documents/document-id';
import { AGE_BANDS, HOUSEHOLD_TYPES } from '../documents/profile';
import { amountMinorSchema } from '../money/amount';
import { currencyCodeSchema } from '../money/currency';

const proposedLimitSchema = z.object({
  categoryId: documentIdSchema,
  /** Includes `fixedMinor`. Zero means that the category gets no limit. */
  limitMinor: z.int().nonnegative(),
  fixedMinor: z.int().nonnegative(),
  /** The expected monthly spend apart from fixed costs, by the proposal's basis. */
  baselineMinor: z.int().nonnegative(),
  reason: z.enum(['fixedOnly', 'covered', 'protected', 'trimmed']),
});
export type ProposedLimit = z.infer<typeof proposedLimitSchema>;

const budgetProposalSchema = z.object({
  basis: z.enum(['habits', 'statistics']),
  distributableMinor: amountMinorSchema,
  /** The limits sum exactly to the income. */
  limits: z.array(proposedLimitSchema),
});
export type BudgetProposal = z.infer<typeof budgetProposalSchema>;

export const buildBudgetContract = defineContract({
  name: 'buildBudget',
  request: z.object({
    today: isoDateSchema,
    currency: currencyCodeSchema,
    incomeMinor: amountMinorSchema,
    /** Monthly amounts by category id. */
    fixedCosts: z.record(documentIdSchema, amountMinorSchema),
  }),
  response: budgetProposalSchema,
  reasons: ['nothing-to-distribute', 'no-categories', 'missing-rate'],
});

const modelBudgetSchema = z.object({
  /** The model amounts sum exactly to the requested total. */
  lines: z.array(
    z.object({
      categoryId: documentIdSchema,
      /** Zero for a category that the survey does not cover. */
      modelMinor: z.int().nonnegative(),
      /** The user's monthly average, or null with less than a month of history. */
      ownMinor: z.int().nonnegative().nullable(),
    }),
  ),
});
export type ModelBudget = z.infer<typeof modelBudgetSchema>;

export const buildModelBudgetContract = defineContract({
  name: 'buildModelBudget',
  request: z.object({
    today: isoDateSchema,
    currency: currencyCodeSchema,
    ageBand: z.enum(AGE_BANDS),
    householdType: z.enum(HOUSEHOLD_TYPES),
    monthlyTotalMinor: amountMinorSchema,
  }),
  response: modelBudgetSchema,
  reasons: ['no-categories', 'missing-rate'],
});
