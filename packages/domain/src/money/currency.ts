import { data as isoCurrencies } from 'currency-codes';
import { z } from 'zod';

/** An ISO 4217 alphabetic code. */
export type CurrencyCode = string;

export interface Currency {
  code: CurrencyCode;
  name: string;
}

/** Checks the shape only, so that stored amounts stay readable after ISO withdraws a code. */
export const currencyCodeSchema = z.string().regex(/^[A-Z]{3}$/);

export const CURRENCIES: readonly Currency[] = isoCurrencies.map(({ code, currency }) => ({
  code,
  name: currency,
}));

const minorDigitsByCode = new Map(isoCurrencies.map(({ code, digits }) => [code, digits]));

export function isKnownCurrency(code: string): boolean {
  return minorDigitsByCode.has(code);
}

/** Returns the ISO 4217 minor-unit digits, from which Intl differs for several currencies. */
export function getMinorDigits(currency: CurrencyCode): number {
  return minorDigitsByCode.get(currency) ?? 2;
}
