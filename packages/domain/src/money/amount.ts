import Big from 'big.js';
import { z } from 'zod';

import { getMinorDigits, type CurrencyCode } from './currency';
import { parseDecimalText, type DecimalMark } from './decimal-text';

export const MAX_AMOUNT_MINOR = 10_000_000_000;

export const amountMinorSchema = z.int().min(1).max(MAX_AMOUNT_MINOR);

export type AmountError = 'notANumber' | 'notPositive' | 'tooLarge' | 'tooManyDecimals';

export type AmountResult =
  { isValid: true; amountMinor: number } | { isValid: false; error: AmountError };

export function toMajorUnits(amountMinor: number, currency: CurrencyCode): Big {
  return new Big(amountMinor).times(`1e-${getMinorDigits(currency)}`);
}

/** Converts `amountMajor` to minor units, rounding half away from zero. */
export function toMinorUnits(amountMajor: Big | string | number, currency: CurrencyCode): number {
  return new Big(amountMajor)
    .times(10 ** getMinorDigits(currency))
    .round()
    .toNumber();
}

export function validateAmount(amountMinor: number): AmountResult {
  if (amountMinor <= 0) return { isValid: false, error: 'notPositive' };
  if (amountMinor > MAX_AMOUNT_MINOR) return { isValid: false, error: 'tooLarge' };
  return { isValid: true, amountMinor };
}

/** Parses the text of an amount field. Empty text counts as zero. */
export function parseAmount(
  text: string,
  currency: CurrencyCode,
  decimalMark: DecimalMark,
): AmountResult {
  const amountMajor = parseDecimalText(text.trim() || '0', decimalMark);
  if (amountMajor === null) return { isValid: false, error: 'notANumber' };
  if (!amountMajor.round(getMinorDigits(currency)).eq(amountMajor)) {
    return { isValid: false, error: 'tooManyDecimals' };
  }
  return validateAmount(toMinorUnits(amountMajor, currency));
}

/** Formats without symbol or grouping, for an input field or a file: `1234.50`. */
export function formatPlainAmount(
  amountMinor: number,
  currency: CurrencyCode,
  decimalMark: DecimalMark = '.',
): string {
  return toMajorUnits(amountMinor, currency)
    .toFixed(getMinorDigits(currency))
    .replace('.', decimalMark);
}

/** `always`: $5.00. `unlessZero`: $5 and $5.50. `never`: rounded to whole units. */
export type FractionDisplay = 'always' | 'unlessZero' | 'never';

const currencyFormats = new Map<string, Intl.NumberFormat>();

function getCurrencyFormat(
  locale: string,
  currency: CurrencyCode,
  digitCount: number,
): Intl.NumberFormat {
  const cacheKey = `${locale} ${currency} ${digitCount}`;
  const format =
    currencyFormats.get(cacheKey) ??
    new Intl.NumberFormat(locale, {
      style: 'currency',
      currency,
      minimumFractionDigits: digitCount,
      maximumFractionDigits: digitCount,
    });
  currencyFormats.set(cacheKey, format);
  return format;
}

/** Formats for display: `$1,234.50`, or `−$5.00` with a typographic minus sign. */
export function formatAmount(
  amountMinor: number,
  currency: CurrencyCode,
  locale: string,
  fractionDisplay: FractionDisplay = 'always',
): string {
  const minorDigits = getMinorDigits(currency);
  const amountMajor = Math.abs(amountMinor) / 10 ** minorDigits;
  const isFractionHidden =
    fractionDisplay === 'never' ||
    (fractionDisplay === 'unlessZero' && Number.isInteger(amountMajor));
  const format = getCurrencyFormat(locale, currency, isFractionHidden ? 0 : minorDigits);
  return `${amountMinor < 0 ? '−' : ''}${format.format(amountMajor)}`;
}
