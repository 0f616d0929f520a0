import { isKnownCurrency, type CurrencyCode } from '@tallypaw/domain/money/currency';

import { createWordSet } from './word-patterns';

/** Names and symbols, with their currencies. A shared name means the user's own, else the first. */
const NAMES_AND_CODES: [names: string, codes: string][] = [
  ['$', 'USD CAD AUD NZD SGD HKD TWD MXN ARS CLP COP'],
  ['dollar|buck', 'USD CAD AUD NZD SGD HKD TWD'],
  ['us$|us dollar|american dollar', 'USD'],
  ['c$|ca$|canadian|canadian dollar', 'CAD'],
  ['a$|au$|australian dollar|aussie dollar', 'AUD'],
  ['nz$|new zealand dollar', 'NZD'],
  ['s$|singapore dollar', 'SGD'],
  ['hk$|hong kong dollar', 'HKD'],
  ['€|euro', 'EUR'],
  ['£|pound', 'GBP EGP'],
  ['quid|sterling|british pound|pounds sterling', 'GBP'],
  ['¥', 'JPY CNY'],
  ['yen|円|japanese yen', 'JPY'],
  ['yuan|rmb|renminbi|元|chinese yuan', 'CNY'],
  ['₩|won|korean won', 'KRW'],
  ['₹|rs|rupee|indian rupee', 'INR PKR LKR NPR'],
  ['peso', 'MXN ARS CLP COP PHP'],
  ['mx$|mexican peso', 'MXN'],
  ['₱|philippine peso', 'PHP'],
  ['franc|swiss franc', 'CHF XOF XAF'],
  ['kr|krona|kronor|swedish krona|swedish kronor', 'SEK NOK DKK ISK'],
  ['krone|kroner|norwegian kroner', 'NOK DKK'],
  ['danish kroner', 'DKK'],
  ['r$|reais', 'BRL'],
  ['฿|baht|thai baht', 'THB'],
  ['₫|dong', 'VND'],
  ['rm|ringgit', 'MYR'],
  ['rp|rupiah', 'IDR'],
  ['zł|zl|zloty', 'PLN'],
  ['koruna', 'CZK'],
  ['forint', 'HUF'],
  ['₺|lira', 'TRY'],
  ['₽|ruble|rouble', 'RUB'],
  ['₴|hryvnia', 'UAH'],
  ['₪|shekel', 'ILS'],
  ['₦|naira', 'NGN'],
  ['rand', 'ZAR'],
  ['dirham', 'AED MAD'],
  ['riyal', 'SAR QAR'],
  ['dinar', 'KWD BHD JOD TND'],
  ['shilling', 'KES TZS UGX'],
];

const CODES_BY_NAME = new Map(
  NAMES_AND_CODES.flatMap(([names, codes]) =>
    names.split('|').map((name) => [name, codes.split(' ')] as const),
  ),
);

/** ISO 4217 codes that are more often an English word or a brand. */
const AMBIGUOUS_CODES = createWordSet(
  'all amd bam bob cop cup gel kgs mad mop pen ron sos top try',
);

/** Returns the currency that the lower-case `name`, symbol or ISO code denotes, or null. */
export function findCurrency(name: string, defaultCurrency: CurrencyCode): CurrencyCode | null {
  const codes = CODES_BY_NAME.get(name) ?? CODES_BY_NAME.get(name.replace(/s$/, ''));
  if (codes) return codes.includes(defaultCurrency) ? defaultCurrency : (codes[0] ?? null);
  const code = name.toUpperCase();
  const isCode = code === defaultCurrency || (isKnownCurrency(code) && !AMBIGUOUS_CODES.has(name));
  return isCode ? code : null;
}
