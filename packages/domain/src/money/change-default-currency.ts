import Big from 'big.js';

import type { Mutation } from '../mutations/mutation';
import {
  getRateKey,
  rateSchema,
  type ConversionTarget,
  type Rate,
  type RateTable,
} from './conversion';
import type { CurrencyCode } from './currency';

export interface SavedRate {
  sourceCurrency: CurrencyCode;
  rate: Rate;
}

/** Lists the rates in `table` that convert to `targetCurrency`, by source currency. */
export function listSavedRates(table: RateTable, targetCurrency: CurrencyCode): SavedRate[] {
  return Object.entries(table)
    .map(([rateKey, rate]) => ({ rateKey, rate, sourceCurrency: rateKey.slice(0, 3) }))
    .filter(({ rateKey, sourceCurrency }) => rateKey === getRateKey(sourceCurrency, targetCurrency))
    .map(({ sourceCurrency, rate }) => ({ sourceCurrency, rate }))
    .sort((left, right) => left.sourceCurrency.localeCompare(right.sourceCurrency));
}

/**
 * Returns the mutations that make `newCurrency` the default, where `rate` converts the current
 * default to it, or is null when nothing needs converting. Currencies that convert to the current
 * default are chained through `rate` unless they have a rate already. The setting comes last, so no
 * total is ever without its rate.
 */
export function listCurrencyChangeMutations(
  { defaultCurrency, conversionRates }: ConversionTarget,
  newCurrency: CurrencyCode,
  rate: Rate | null,
): Mutation[] {
  const settingMutation: Mutation = {
    type: 'updateSettings',
    changes: { defaultCurrency: newCurrency },
  };
  if (rate === null) return [settingMutation];

  const chainedRates = listSavedRates(conversionRates, defaultCurrency)
    .filter(({ sourceCurrency }) => sourceCurrency !== newCurrency)
    .filter(({ sourceCurrency }) => !(getRateKey(sourceCurrency, newCurrency) in conversionRates))
    .map((saved) => ({ ...saved, rate: new Big(saved.rate).times(rate).prec(12).toFixed() }))
    .filter((chained) => rateSchema.safeParse(chained.rate).success);

  const rateMutations = [{ sourceCurrency: defaultCurrency, rate }, ...chainedRates].map(
    (saved): Mutation => ({
      type: 'setRate',
      table: 'conversionRates',
      targetCurrency: newCurrency,
      ...saved,
    }),
  );
  return [...rateMutations, settingMutation];
}
