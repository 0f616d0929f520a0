import { getMinorDigits, type CurrencyCode } from '@tallypaw/domain/money/currency';
import { parseDecimalText } from '@tallypaw/domain/money/decimal-text';
import { findBuiltInCategory } from '@tallypaw/domain/suggestion/built-in-category';
import Big from 'big.js';

import { UNIT_WORDS } from './classify-numbers';
import { findCurrency } from './currency-names';
import {
  readBelowHundred,
  readDigitPair,
  readFraction,
  readMultiples,
  readSpelledNumber,
  type Reading,
} from './spelled-numbers';
import type { NumberToken, Token } from './token';

const CENT_PATTERN = /^(cents?|c|¢|pence|p)$/;
const COUNT_PREFIX = /^(for|at|of|x|size|number|iphone)$/;
const BANKNOTE_VALUES = new Map([
  ['fiver', 5],
  ['tenner', 10],
]);

interface NumberSource {
  tokens: readonly Token[];
  words: readonly string[];
  defaultCurrency: CurrencyCode;
}

interface CurrencyReading {
  currency: CurrencyCode;
  endIndex: number;
}

type MoneyReading = Reading & Pick<NumberToken, 'currency' | 'isMoney' | 'hasImpliedCents'>;

const EXPLICIT_MONEY = { isMoney: true, hasImpliedCents: false };

function areAdjacent(left: Token | undefined, right: Token | undefined): boolean {
  return left !== undefined && left.end === right?.start;
}

/** Reads a currency that precedes its number: "$5", "USD 20". */
function readCurrencyPrefix(source: NumberSource, index: number): CurrencyReading | null {
  const word = source.words[index] ?? '';
  const isPrefixForm = /\p{Sc}$/u.test(word) || (word.length <= 3 && word !== 'won');
  const currency = isPrefixForm ? findCurrency(word, source.defaultCurrency) : null;
  const endIndex = word === 'rs' && source.words[index + 1] === '.' ? index + 2 : index + 1;
  return currency ? { currency, endIndex } : null;
}

/** Whether `words[index]` is "pounds" as a weight: "2 pounds of beef", "3 pounds apples 6". */
function isWeightUnit({ tokens, words, defaultCurrency }: NumberSource, index: number): boolean {
  if (!/^pounds?$/.test(words[index] ?? '')) return false;
  if (words[index + 1] === 'of') return true;
  const nextIndex = tokens.findIndex(({ kind }, other) => other > index && kind !== 'word');
  return (
    defaultCurrency === 'USD' &&
    tokens[nextIndex]?.kind === 'numeral' &&
    !/^pounds?$/.test(words[nextIndex + 1] ?? '') &&
    findBuiltInCategory(words.slice(index + 1, nextIndex).join(' ')) === 'groceries'
  );
}

function readCurrencySuffix(source: NumberSource, index: number): CurrencyReading | null {
  const { tokens, words, defaultCurrency } = source;
  const isPrefixOfNextNumber =
    tokens[index + 1]?.kind === 'numeral' &&
    areAdjacent(tokens[index], tokens[index + 1]) &&
    !areAdjacent(tokens[index - 1], tokens[index]);
  if (isPrefixOfNextNumber || isWeightUnit(source, index)) return null;
  for (let endIndex = Math.min(index + 3, words.length); endIndex > index; endIndex -= 1) {
    const currency = findCurrency(words.slice(index, endIndex).join(' '), defaultCurrency);
    if (currency) return { currency, endIndex };
  }
  return null;
}

/** Reads a mark before three digits as thousands, except in dinars and in prices like $3.459. */
function parseNumeral(text: string, currency: CurrencyCode): Big | null {
  const isLastMarkComma = text.lastIndexOf(',') > text.lastIndexOf('.');
  const isUnitPrice = /^(USD|GBP)$/.test(currency) && /^\d+\.\d\d[1-9]$/.test(text);
  const isLastGroupThousands =
    /[.,]\d{3}$/.test(text) && getMinorDigits(currency) !== 3 && !isUnitPrice;
  return parseDecimalText(text, isLastMarkComma === isLastGroupThousands ? '.' : ',');
}

function readNumeral(source: NumberSource, index: number, currency: CurrencyCode): Reading | null {
  const { words } = source;
  const suffixCurrency = readCurrencySuffix(source, index + 1)?.currency;
  const value = parseNumeral(words[index] ?? '', suffixCurrency ?? currency);
  return value && readMultiples(words, readFraction(words, { value, endIndex: index + 1 }));
}

/** Reads the minor units after a whole amount: "(twelve) fifty", "(9 dollars) and 5 cents". */
function readCents(source: NumberSource, index: number): Reading | null {
  const { tokens, words } = source;
  const centsIndex = words[index] === 'and' ? index + 1 : index;
  const digits = tokens[centsIndex]?.kind === 'numeral' ? (words[centsIndex] ?? '') : '';
  const numeral = /^\d\d?$/.test(digits)
    ? { value: new Big(digits), endIndex: centsIndex + 1 }
    : null;
  const cents = numeral ?? readBelowHundred(words, centsIndex);
  if (cents && CENT_PATTERN.test(words[cents.endIndex] ?? '')) {
    return { value: cents.value, endIndex: cents.endIndex + 1 };
  }
  if (centsIndex !== index) return null;
  if (digits.length !== 2) return readDigitPair(words, index);
  // In "sweater 40 20% off", 20 is a separate measure.
  const isMeasure =
    UNIT_WORDS.has(words[index + 1] ?? '') && !readCurrencySuffix(source, index + 1);
  return isMeasure ? null : numeral;
}

/** Adds spoken digit pairs: "twelve fifty" is 12.50, "one twenty nine ninety nine" is 129.99. */
function addCents(source: NumberSource, whole: Reading, currency: CurrencyCode): Reading {
  const first = whole.value.mod(1).eq(0) ? readCents(source, whole.endIndex) : null;
  if (!first) return whole;
  const hundreds = { value: whole.value.times(100).plus(first.value), endIndex: first.endIndex };
  const suffixCurrency = readCurrencySuffix(source, first.endIndex)?.currency;
  if (getMinorDigits(suffixCurrency ?? currency) === 0) return hundreds;
  const second = readDigitPair(source.words, first.endIndex);
  return second
    ? { value: hundreds.value.plus(second.value.div(100)), endIndex: second.endIndex }
    : { value: hundreds.value.div(100), endIndex: first.endIndex };
}

function readMoney(source: NumberSource, startIndex: number): MoneyReading | null {
  const { tokens, words, defaultCurrency } = source;
  const banknoteValue = BANKNOTE_VALUES.get(words[startIndex] ?? '');
  if (banknoteValue) {
    const currency = defaultCurrency === 'EUR' ? 'EUR' : 'GBP';
    return { value: new Big(banknoteValue), endIndex: startIndex + 1, currency, ...EXPLICIT_MONEY };
  }

  const prefix = readCurrencyPrefix(source, startIndex);
  const index = prefix?.endIndex ?? startIndex;
  const isNumeral = tokens[index]?.kind === 'numeral';
  const isCurrencyName = (word: string): boolean =>
    findCurrency(word, defaultCurrency) !== null &&
    !/^(tree|store|general|of)$/.test(words[index + 2] ?? '');
  const whole = isNumeral
    ? readNumeral(source, index, prefix?.currency ?? defaultCurrency)
    : readSpelledNumber(words, index, isCurrencyName);
  if (!whole) return null;

  const unit = words[whole.endIndex] ?? '';
  if (CENT_PATTERN.test(unit)) {
    const currency = unit.startsWith('p') ? 'GBP' : null;
    return {
      value: whole.value.div(100),
      endIndex: whole.endIndex + 1,
      currency,
      ...EXPLICIT_MONEY,
    };
  }

  // The currency follows the whole part ("5 pounds 50") or the cents ("five fifty dollars").
  const infix = readCurrencySuffix(source, whole.endIndex);
  const wholeWithUnit = { value: whole.value, endIndex: infix?.endIndex ?? whole.endIndex };
  const knownCurrency = infix?.currency ?? prefix?.currency;
  // Dictation writes "twelve fifty" as "12 50", but "lunch for 2 45" holds two numbers.
  const mayBeCount =
    COUNT_PREFIX.test(words[startIndex - 1] ?? '') && tokens[whole.endIndex]?.kind === 'numeral';
  const canTakeCents = knownCurrency !== undefined || !mayBeCount;
  const { value, endIndex } = canTakeCents
    ? addCents(source, wholeWithUnit, knownCurrency ?? defaultCurrency)
    : wholeWithUnit;
  const suffix = readCurrencySuffix(source, endIndex);
  const currency = suffix?.currency ?? knownCurrency ?? null;
  const hasMoneyForm = isNumeral
    ? /\D/.test(words.slice(index, endIndex).join(' '))
    : !value.mod(1).eq(0);
  return {
    value,
    endIndex: suffix?.endIndex ?? endIndex,
    currency,
    isMoney: currency !== null || hasMoneyForm,
    hasImpliedCents:
      !infix && endIndex > whole.endIndex && !CENT_PATTERN.test(words[endIndex - 1] ?? ''),
  };
}

/** Replaces each number in digits or words, with its currency and cents, by one `number` token. */
export function readNumbers(tokens: readonly Token[], defaultCurrency: CurrencyCode): Token[] {
  const source = { tokens, words: tokens.map((token) => token.text), defaultCurrency };
  const result: Token[] = [];
  let nextIndex = 0;
  for (const [index, token] of tokens.entries()) {
    if (index < nextIndex) continue;
    const money = readMoney(source, index);
    if (!money) {
      result.push(token);
      continue;
    }
    const { endIndex, ...fields } = money;
    const text = source.words.slice(index, endIndex).join(' ');
    const end = tokens[endIndex - 1]?.end ?? token.end;
    result.push({
      kind: 'number',
      text,
      start: token.start,
      end,
      isSpelled: !/\d/.test(text),
      ...fields,
    });
    nextIndex = endIndex;
  }
  return result;
}
