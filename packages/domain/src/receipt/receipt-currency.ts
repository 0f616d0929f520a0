import type { CurrencyCode } from '../money/currency';
import { getRowText, type TextRow } from '../recognition/text-row';

/** Currencies whose own receipts print a bare dollar sign. */
const DOLLAR_SIGN_CURRENCIES =
  'USD CAD AUD NZD SGD HKD TWD MXN ARS CLP COP UYU BRL DOP JMD TTD BSD BBD BZD FJD NAD XCD BND';

/** The recogniser's alphabet has no euro, pound or rupee sign. */
const PATTERN_BY_CURRENCY: [CurrencyCode, RegExp][] = [
  ['EUR', /\bEURO?(?![a-z])/g],
  ['GBP', /\bGBP(?![a-z])/g],
  ['MYR', /\bRM(?=\s?\d+\.\d\d|\))|\bMYR\b/g],
  ['CHF', /\bCHF(?![a-z])/g],
  ['INR', /\bINR\b/g],
  ['JPY', /円|\bJPY\b/g],
  ['CAD', /\bCAD\b/g],
  ['AUD', /\bAUD\b/g],
  ['USD', /\$\s?\d|\bUSD\b/g],
];

const EURO_AREA_TAX = /\b(mwst|tva|btw)\b/i;
const BRITISH_POSTCODE = /\b[A-Z]{1,2}\d\d? \d[A-Z]{2}\b/;

/** Recognises a receipt from abroad by wording that the user's own country does not print. */
function findCurrencyAbroad(text: string, defaultCurrency: CurrencyCode): CurrencyCode | null {
  const isDollar = DOLLAR_SIGN_CURRENCIES.includes(defaultCurrency);
  if ((isDollar || defaultCurrency === 'GBP') && EURO_AREA_TAX.test(text)) return 'EUR';
  return /\bVAT\b/.test(text) && BRITISH_POSTCODE.test(text) ? 'GBP' : null;
}

/** Returns the currency that the receipt names most often, or null when it names none. */
export function findCurrency(rows: TextRow[], defaultCurrency: CurrencyCode): CurrencyCode | null {
  const text = rows.map(getRowText).join('\n');
  const [best] = PATTERN_BY_CURRENCY.map(([currency, pattern]) => ({
    currency,
    count: text.match(pattern)?.length ?? 0,
  })).sort((first, second) => second.count - first.count);
  if (!best || best.count === 0) return findCurrencyAbroad(text, defaultCurrency);
  const isOwnDollar = best.currency === 'USD' && DOLLAR_SIGN_CURRENCIES.includes(defaultCurrency);
  return isOwnDollar && !text.includes('USD') ? defaultCurrency : best.currency;
}
