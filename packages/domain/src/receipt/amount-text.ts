import { z } from 'zod';

import { formatPlainAmount, parseAmount, toMinorUnits, type AmountError } from '../money/amount';
import type { CurrencyCode } from '../money/currency';
import type { DecimalMark } from '../money/decimal-text';

/** Converts between a draft's decimal amounts and the text of the review's fields. */
export interface AmountTextCodec {
  formatText(amount: string | null): string;
  requiredSchema: z.ZodType<string, string>;
  /** Reads an empty field or zero as null. */
  optionalSchema: z.ZodType<string | null, string>;
}

export function createAmountTextCodec(
  currency: CurrencyCode,
  decimalMark: DecimalMark,
  formatError: (error: AmountError) => string,
): AmountTextCodec {
  function parseText(text: string, context: z.RefinementCtx): string {
    const result = parseAmount(text, currency, decimalMark);
    if (result.isValid) return formatPlainAmount(result.amountMinor, currency);
    context.addIssue({ code: 'custom', message: formatError(result.error) });
    return z.NEVER;
  }

  return {
    formatText: (amount) =>
      amount === null
        ? ''
        : formatPlainAmount(toMinorUnits(amount, currency), currency, decimalMark),
    requiredSchema: z.string().transform(parseText),
    optionalSchema: z
      .string()
      .transform((text, context) => (/^[\s0.,]*$/.test(text) ? null : parseText(text, context))),
  };
}
