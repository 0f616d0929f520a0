import Big from 'big.js';
import { z } from 'zod';

import type { Profile } from '../documents/profile';
import { convertAtRate, getRateKey, invertRate, parseRate, rateSchema } from '../money/conversion';
import type { RatedAmount } from '../money/conversion';
import { currencyCodeSchema, type CurrencyCode } from '../money/currency';
import type { DecimalMark } from '../money/decimal-text';

/** The state of the currency-and-rate control. */
export const rateInputSchema = z.object({
  currency: currencyCodeSchema,
  rateCurrency: currencyCodeSchema,
  rateText: z.string(),
  /** True when `rateText` is units of `currency` for one unit of `rateCurrency`. */
  isInverted: z.boolean(),
});
export type RateInput = z.infer<typeof rateInputSchema>;

export type CurrencyRate = Omit<RatedAmount, 'amountMinor'>;

type RateProfile = Pick<Profile, 'defaultCurrency' | 'lastUsedRates'>;

/** Shows `rate` in the direction that has fewer digits, which is how the user typed it. */
export function toRateInput(rate: CurrencyRate, decimalMark: DecimalMark): RateInput {
  const { currency, rateCurrency, rateToDefault } = rate;
  const inverse = new Big(invertRate(rateToDefault)).prec(10).toFixed();
  const isInverted =
    inverse.length < rateToDefault.length &&
    rateSchema.safeParse(inverse).success &&
    invertRate(inverse) === rateToDefault;
  const rateText = (isInverted ? inverse : rateToDefault).replace('.', decimalMark);
  return { currency, rateCurrency, rateText, isInverted };
}

/** Prefills the last rate used for `currency`. A foreign currency without one starts empty. */
export function createRateInput(
  currency: CurrencyCode,
  profile: RateProfile,
  decimalMark: DecimalMark,
): RateInput {
  const rateCurrency = profile.defaultCurrency;
  const rateToDefault = profile.lastUsedRates[getRateKey(currency, rateCurrency)];
  return rateToDefault === undefined
    ? { currency, rateCurrency, rateText: '', isInverted: false }
    : toRateInput({ currency, rateCurrency, rateToDefault }, decimalMark);
}

/** Returns null when the currency is foreign and `rateText` is not a number above zero. */
export function resolveRateInput(input: RateInput, decimalMark: DecimalMark): CurrencyRate | null {
  const { currency, rateCurrency } = input;
  if (currency === rateCurrency) return { currency, rateCurrency, rateToDefault: '1' };

  const typedRate = parseRate(input.rateText, decimalMark);
  if (typedRate === null) return null;
  const rateToDefault = input.isInverted ? invertRate(typedRate) : typedRate;
  return rateSchema.safeParse(rateToDefault).success
    ? { currency, rateCurrency, rateToDefault }
    : null;
}

/** Returns `amountMinor` in `rateCurrency`, or null without a foreign currency and a valid rate. */
export function convertRateInput(
  amountMinor: number,
  input: RateInput,
  decimalMark: DecimalMark,
): number | null {
  const rate = resolveRateInput(input, decimalMark);
  if (rate === null || rate.currency === rate.rateCurrency) return null;
  return convertAtRate(amountMinor, rate.currency, rate.rateCurrency, rate.rateToDefault);
}

/** Switches the direction and converts the typed rate with it. */
export function invertRateInput(input: RateInput, decimalMark: DecimalMark): RateInput {
  const typedRate = parseRate(input.rateText, decimalMark);
  const rateText =
    typedRate === null
      ? input.rateText
      : new Big(invertRate(typedRate)).prec(8).toFixed().replace('.', decimalMark);
  return { ...input, rateText, isInverted: !input.isInverted };
}

/** Lists the default currency, then every currency that has a last-used rate. */
export function listUsedCurrencies(profile: RateProfile): CurrencyCode[] {
  const ratedCurrencies = Object.keys(profile.lastUsedRates).flatMap((key) => key.split('_'));
  return [...new Set([profile.defaultCurrency, ...ratedCurrencies])];
}
