import { z } from 'zod';

import { getMonthOf, shiftMonth, type IsoDate } from '../calendar/dates';
import { recurringRuleSchema, type RecurringRule } from '../documents/recurring-rule';
import { rateInputSchema, resolveRateInput, toRateInput } from '../logging/rate-input';
import { formatPlainAmount, parseAmount, type AmountError } from '../money/amount';
import type { DecimalMark } from '../money/decimal-text';

/** Bounds the number of entries that a new rule generates at once. */
export const MAX_BACKDATED_YEARS = 10;

export type RecurringFormError =
  AmountError | 'categoryMissing' | 'rateInvalid' | 'startTooEarly' | 'endBeforeStart';

const recurringFormValuesSchema = recurringRuleSchema
  .pick({ note: true, isPrivate: true, dayOfMonth: true, startMonth: true, endMonth: true })
  .extend({ amountText: z.string(), rate: rateInputSchema, categoryId: z.string().nullable() });
export type RecurringFormValues = z.infer<typeof recurringFormValuesSchema>;

/** The rule fields that the editor sets. */
export type RecurringFormFields = Omit<
  RecurringRule,
  'id' | 'householdId' | 'createdAt' | 'lastGeneratedMonth'
>;

/** Returns the schema that validates the typed values and converts them to rule fields. */
export function createRecurringFormSchema(
  today: IsoDate,
  decimalMark: DecimalMark,
  formatError: (error: RecurringFormError) => string,
  savedRule?: RecurringRule,
): z.ZodType<RecurringFormFields, RecurringFormValues> {
  const earliestMonth = shiftMonth(getMonthOf(today), -12 * MAX_BACKDATED_YEARS);

  return recurringFormValuesSchema.transform((values, context) => {
    function reportError(field: keyof RecurringFormValues, error: RecurringFormError): never {
      context.addIssue({ code: 'custom', path: [field], message: formatError(error) });
      return z.NEVER;
    }

    const { amountText, rate, categoryId, ...otherFields } = values;
    const { startMonth, endMonth } = values;
    if (startMonth < earliestMonth && startMonth !== savedRule?.startMonth) {
      reportError('startMonth', 'startTooEarly');
    }
    if (endMonth !== null && endMonth < startMonth) reportError('endMonth', 'endBeforeStart');
    const amount = parseAmount(amountText, rate.currency, decimalMark);
    return {
      ...otherFields,
      ...(resolveRateInput(rate, decimalMark) ?? reportError('rate', 'rateInvalid')),
      amountMinor: amount.isValid ? amount.amountMinor : reportError('amountText', amount.error),
      categoryId: categoryId ?? reportError('categoryId', 'categoryMissing'),
    };
  });
}

export function toRecurringFormValues(
  rule: RecurringFormFields,
  decimalMark: DecimalMark,
): RecurringFormValues {
  const { categoryId, note, isPrivate, dayOfMonth, startMonth, endMonth } = rule;
  return {
    amountText: formatPlainAmount(rule.amountMinor, rule.currency, decimalMark),
    rate: toRateInput(rule, decimalMark),
    categoryId,
    note,
    isPrivate,
    dayOfMonth,
    startMonth,
    endMonth,
  };
}
