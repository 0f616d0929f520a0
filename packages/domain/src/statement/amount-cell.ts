import Big from 'big.js';

import { toMinorUnits, validateAmount, type AmountResult } from '../money/amount';
import { getMinorDigits, isKnownCurrency, type CurrencyCode } from '../money/currency';
import type { DecimalMark } from '../money/decimal-text';
import { foldText } from '../text/fold-text';
import { parseDirectionMarker, type Direction } from './direction-terms';

export interface AmountCell {
  /** Digits with their "." and "," separators, which only the whole file can disambiguate. */
  numberText: string;
  isNegative: boolean;
  /** From a marker in the cell, such as "CR" or "DR". */
  direction: Direction | null;
  currency: CurrencyCode | null;
}

const MAX_CELL_LENGTH = 40;
/** A fraction this long is a binary floating-point artefact, such as 12.340000000000002. */
const FLOAT_ARTEFACT_DIGIT_COUNT = 8;

const AMOUNT_SHAPE = /^(\D*?)([.,]?\d(?:[\d.,'’ ]*\d)?)(\D*)$/;
const SCIENTIFIC_NOTATION = /\b\d([.,]\d+)?e[+-]0?\d$/;
const CURRENCY_SYMBOL =
  /(?:\b[a-z]{1,3})?\$|(?<![a-z])z?ł(?![a-z])|[£¢¤¥\u20a0-\u20bf฿\\円元원」]/g;
const CURRENCY_ABBREVIATION =
  /^(kr|zl|ft|kc|lei|rs|rp|rm|r|s?fr|tl|kn|ksh|rmb|euros?|руб|р|грн|лв|đ)$/;
/** Symbols of exactly one currency, after `foldText`. "$" and "¥" have several. */
const CURRENCY_BY_SYMBOL: Record<string, CurrencyCode> = {
  '€': 'EUR',
  '£': 'GBP',
  // The byte of "£" in Windows-1252 is "Ł" in ISO-8859-2 and "｣" in Shift_JIS. A file with no other
  // non-ASCII byte is equally valid in all three.
  ł: 'GBP',
  '」': 'GBP',
  '₹': 'INR',
  '₩': 'KRW',
  円: 'JPY',
  us$: 'USD',
  ca$: 'CAD',
  au$: 'AUD',
  nz$: 'NZD',
  hk$: 'HKD',
  r$: 'BRL',
};
const GROUPED_INTEGER = /^(\d*|\d{1,3}([.,]\d{2,3})*[.,]\d{3})$/;

/** Returns the currency that the first symbol in `text` identifies, or null. */
export function findSymbolCurrency(text: string): CurrencyCode | null {
  const [symbol = ''] = foldText(text).match(CURRENCY_SYMBOL) ?? [];
  return CURRENCY_BY_SYMBOL[symbol] ?? null;
}

function expandExponent(numberText: string): string {
  const decimalText = new Big(numberText.replace(',', '.')).toFixed();
  return numberText.includes(',') ? decimalText.replace('.', ',') : decimalText;
}

/** Splits `text` into its number, sign, marker and currency. Returns null when it contains anything else. */
export function parseAmountCell(text: string): AmountCell | null {
  if (text.length > MAX_CELL_LENGTH) return null;
  const amountText = foldText(text)
    .replace(SCIENTIFIC_NOTATION, expandExponent)
    .replace(/(\d)[.,]-{1,2}(?!\d)/, '$1') // "12,-" means 12.00, not minus 12.
    .replace(/([a-zа-я])\./g, '$1 ');
  const [, prefix = '', digits, suffix = ''] = AMOUNT_SHAPE.exec(amountText) ?? [];
  if (digits === undefined || /['’ ](?!\d{3}(?!\d)|\d\d[ '’])/.test(digits)) return null;

  const affixes = `${prefix} ${suffix}`;
  const cell: AmountCell = {
    numberText: digits.replace(/['’ ]/g, ''),
    isNegative: /[-▲△]|\(.*\)/.test(affixes.replace(/\([a-z]+\)/, '')),
    direction: null,
    currency: findSymbolCurrency(affixes),
  };
  for (const word of affixes.replace(CURRENCY_SYMBOL, ' ').match(/[^\s()+▲△'"=*-]+/g) ?? []) {
    const code = word.toUpperCase();
    const direction = parseDirectionMarker(word);
    if (isKnownCurrency(code)) cell.currency = code;
    else if (direction && word.length <= 6) cell.direction = direction;
    else if (!CURRENCY_ABBREVIATION.test(word)) return null;
  }
  return cell;
}

export function isZeroAmount({ numberText }: AmountCell): boolean {
  return !/[1-9]/.test(numberText);
}

/** Returns the decimal mark that `numberText` proves, or null for "12" and "1.234". */
function getEvidentDecimalMark(numberText: string): DecimalMark | null {
  const [lastSeparator, ...otherSeparators] = (numberText.match(/[.,]/g) ?? []).reverse();
  if (lastSeparator === undefined || /^[1-9]\d{0,2}[.,]\d{3}$/.test(numberText)) return null;
  const isGroupSeparator = otherSeparators.includes(lastSeparator);
  return (lastSeparator === '.') === isGroupSeparator ? ',' : '.';
}

/** Returns the decimal mark that most of `cells` prove, or null when none does. */
export function detectDecimalMark(cells: AmountCell[]): DecimalMark | null {
  const marks = cells.flatMap(({ numberText }) => getEvidentDecimalMark(numberText) ?? []);
  if (marks.length === 0) return null;
  return marks.filter((mark) => mark === ',').length * 2 > marks.length ? ',' : '.';
}

/** Converts the unsigned amount. Separators that contradict `decimalMark` are an error, not reinterpreted. */
export function convertCellToMinor(
  { numberText }: AmountCell,
  decimalMark: DecimalMark,
  currency: CurrencyCode,
): AmountResult {
  const [integerText = '', fractionText = '', ...rest] = numberText.split(decimalMark);
  if (rest.length > 0 || !GROUPED_INTEGER.test(integerText) || /\D/.test(fractionText)) {
    return { isValid: false, error: 'notANumber' };
  }
  const digitCount = fractionText.replace(/0+$/, '').length;
  if (digitCount > getMinorDigits(currency) && digitCount < FLOAT_ARTEFACT_DIGIT_COUNT) {
    return { isValid: false, error: 'tooManyDecimals' };
  }
  const decimalText = `0${integerText.replace(/\D/g, '')}.${fractionText}0`;
  return validateAmount(toMinorUnits(decimalText, currency));
}
