import { code as findIsoCurrency } from 'currency-codes';

import { foldText } from '../text/fold-text';
import { CURRENCIES, type Currency, type CurrencyCode } from './currency';

/**
 * Lists the currencies whose code, name or countries contain `query`. An exact code comes first,
 * then `preferredCodes` in their order, then the rest by code.
 */
export function searchCurrencies(
  query: string,
  preferredCodes: readonly CurrencyCode[],
): Currency[] {
  const term = foldText(query);

  function getRank({ code }: Currency): number {
    if (code.toLowerCase() === term) return -1;
    return preferredCodes.includes(code) ? preferredCodes.indexOf(code) : preferredCodes.length;
  }

  return CURRENCIES.filter(({ code, name }) =>
    [code, name, ...(findIsoCurrency(code)?.countries ?? [])].some((text) =>
      foldText(text).includes(term),
    ),
  ).sort((left, right) => getRank(left) - getRank(right) || (left.code < right.code ? -1 : 1));
}

/** Falls back to the code for a currency that ISO 4217 has withdrawn. */
export function getCurrencyName(code: CurrencyCode): string {
  return findIsoCurrency(code)?.currency ?? code;
}
