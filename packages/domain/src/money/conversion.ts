import Big from 'big.js';
import { z } from 'zod';

import { toMajorUnits, toMinorUnits } from './amount';
import type { CurrencyCode } from './currency';
import { parseDecimalText, type DecimalMark } from './decimal-text';

/** Major units of the target currency for one major unit of the source, as a decimal string. */
export type Rate = string;

export const rateSchema = z.string().regex(/^(?=.*[1-9])\d{1,12}(\.\d{1,20})?$/);

/** Rates keyed by `getRateKey`. */
export const rateTableSchema = z.record(z.string().regex(/^[A-Z]{3}_[A-Z]{3}$/), rateSchema);
export type RateTable = z.infer<typeof rateTableSchema>;

/** The currency in which totals are shown, with the viewer's saved rates. A `Profile` is one. */
export interface ConversionTarget {
  defaultCurrency: CurrencyCode;
  conversionRates: RateTable;
}

/** An amount with the rate at which it was logged. Entries and recurring rules are these. */
export interface RatedAmount {
  amountMinor: number;
  currency: CurrencyCode;
  rateToDefault: Rate;
  rateCurrency: CurrencyCode;
}

export const RATED_AMOUNT_FIELDS: readonly (keyof RatedAmount)[] = [
  'amountMinor',
  'currency',
  'rateToDefault',
  'rateCurrency',
];

export function getRateKey(sourceCurrency: CurrencyCode, targetCurrency: CurrencyCode): string {
  return `${sourceCurrency}_${targetCurrency}`;
}

/** Returns null when `text` is not a number above zero within the bounds of `rateSchema`. */
export function parseRate(text: string, decimalMark: DecimalMark): Rate | null {
  return rateSchema.safeParse(parseDecimalText(text, decimalMark)?.toFixed()).data ?? null;
}

export function invertRate(rate: Rate): Rate {
  return new Big(1).div(rate).prec(12).toFixed();
}

/** Converts at `rate` in decimal arithmetic, with each currency's own digits and one rounding. */
export function convertAtRate(
  amountMinor: number,
  sourceCurrency: CurrencyCode,
  targetCurrency: CurrencyCode,
  rate: Rate | Big,
): number {
  return toMinorUnits(toMajorUnits(amountMinor, sourceCurrency).times(rate), targetCurrency);
}

/** Returns the amount in the target's currency, or null when `rateCurrency` has no saved rate. */
export function convertRatedAmount(amount: RatedAmount, target: ConversionTarget): number | null {
  const { amountMinor, currency, rateToDefault, rateCurrency } = amount;
  const { defaultCurrency, conversionRates } = target;
  if (currency === defaultCurrency) return amountMinor;

  const savedRate =
    rateCurrency === defaultCurrency
      ? '1'
      : conversionRates[getRateKey(rateCurrency, defaultCurrency)];
  if (savedRate === undefined) return null;
  const combinedRate = new Big(rateToDefault).times(savedRate);
  return convertAtRate(amountMinor, currency, defaultCurrency, combinedRate);
}

/** Converts an amount that has no rate of its own, such as a limit. Null when no rate is saved. */
export function convertAmount(
  amountMinor: number,
  currency: CurrencyCode,
  target: ConversionTarget,
): number | null {
  const amount = { amountMinor, currency, rateToDefault: '1', rateCurrency: currency };
  return convertRatedAmount(amount, target);
}
