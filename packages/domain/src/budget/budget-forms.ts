import { z } from 'zod';

import { AGE_BANDS, HOUSEHOLD_TYPES } from '../documents/profile';
import { parseAmount, type AmountError } from '../money/amount';
import type { CurrencyCode } from '../money/currency';
import type { DecimalMark } from '../money/decimal-text';
import { getDistributableAmount } from './distribute-budget';
import type { Demographics } from './survey-shares';

export type BudgetFormError = AmountError | 'nothingToDistribute' | 'notChosen';

export interface BudgetFormOptions {
  currency: CurrencyCode;
  decimalMark: DecimalMark;
  getErrorMessage: (error: BudgetFormError) => string;
}

interface AmountRow {
  categoryId: string;
  amountText: string;
}

/** One total, the overall limit or the income, above one amount per category. */
export interface AmountsFormValues {
  totalText: string;
  rows: AmountRow[];
}

export interface Limits {
  overallLimitMinor: number | null;
  categoryLimits: Record<string, number>;
}

export interface IncomeAndCosts {
  incomeMinor: number;
  fixedCosts: Record<string, number>;
}

export interface ModelFormValues extends Demographics {
  totalText: string;
}

export interface ModelFormFields {
  ageBand: NonNullable<Demographics['ageBand']>;
  householdType: NonNullable<Demographics['householdType']>;
  monthlyTotalMinor: number;
}

/** Parses typed text to minor units. Where `isOptional`, empty text and zero give 0. */
function createAmountSchema(
  { currency, decimalMark, getErrorMessage }: BudgetFormOptions,
  { isOptional }: { isOptional: boolean },
): z.ZodType<number, string> {
  return z.string().transform((text, context) => {
    const result = parseAmount(text, currency, decimalMark);
    if (result.isValid) return result.amountMinor;
    if (isOptional && result.error === 'notPositive') return 0;
    context.addIssue(getErrorMessage(result.error));
    return z.NEVER;
  });
}

function createRowsSchema(
  options: BudgetFormOptions,
): z.ZodType<Record<string, number>, AmountRow[]> {
  const amountText = createAmountSchema(options, { isOptional: true });
  return z
    .array(z.object({ categoryId: z.string(), amountText }))
    .transform((rows) =>
      Object.fromEntries(
        rows.flatMap(({ categoryId, amountText: amountMinor }) =>
          amountMinor > 0 ? [[categoryId, amountMinor]] : [],
        ),
      ),
    );
}

export function createLimitsFormSchema(
  options: BudgetFormOptions,
): z.ZodType<Limits, AmountsFormValues> {
  return z
    .object({
      totalText: createAmountSchema(options, { isOptional: true }),
      rows: createRowsSchema(options),
    })
    .transform(({ totalText: totalMinor, rows: categoryLimits }) => ({
      overallLimitMinor: totalMinor > 0 ? totalMinor : null,
      categoryLimits,
    }));
}

export function createIncomeFormSchema(
  options: BudgetFormOptions,
): z.ZodType<IncomeAndCosts, AmountsFormValues> {
  return z
    .object({
      totalText: createAmountSchema(options, { isOptional: false }),
      rows: createRowsSchema(options),
    })
    .transform(({ totalText: incomeMinor, rows: fixedCosts }, context) => {
      if (getDistributableAmount(incomeMinor, fixedCosts) > 0) return { incomeMinor, fixedCosts };
      const message = options.getErrorMessage('nothingToDistribute');
      context.addIssue({ code: 'custom', path: ['totalText'], message });
      return z.NEVER;
    });
}

export function createModelFormSchema(
  options: BudgetFormOptions,
): z.ZodType<ModelFormFields, ModelFormValues> {
  const error = options.getErrorMessage('notChosen');
  return z
    .object({
      ageBand: z.enum(AGE_BANDS).nullable().pipe(z.enum(AGE_BANDS, { error })),
      householdType: z.enum(HOUSEHOLD_TYPES).nullable().pipe(z.enum(HOUSEHOLD_TYPES, { error })),
      totalText: createAmountSchema(options, { isOptional: false }),
    })
    .transform(({ totalText: monthlyTotalMinor, ...demographics }) => ({
      ...demographics,
      monthlyTotalMinor,
    }));
}

/** Returns the overall limit less the category limits, or null unless there are both. */
export function getUnassignedAmount({ overallLimitMinor, categoryLimits }: Limits): number | null {
  const limits = Object.values(categoryLimits);
  if (overallLimitMinor === null || limits.length === 0) return null;
  return limits.reduce((rest, limitMinor) => rest - limitMinor, overallLimitMinor);
}
