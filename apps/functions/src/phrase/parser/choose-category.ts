import type { CategoryKey } from '@tallypaw/domain/documents/category';
import type { CurrencyCode } from '@tallypaw/domain/money/currency';
import { findBuiltInCategory } from '@tallypaw/domain/suggestion/built-in-category';
import { splitWords } from '@tallypaw/domain/suggestion/words';

import type { Segment } from './split-purchases';
import { joinTokens } from './token';
import { createWordSet } from './word-patterns';

/** Frequent words that are long enough to stay unambiguous at an edit distance of 1. */
const CORRECTABLE_WORDS = createWordSet(`
  groceries grocery supermarket vegetables restaurant breakfast dinner coffee cappuccino espresso
  sandwich burrito takeaway starbucks mcdonalds chipotle parking petrol gasoline mortgage electricity
  electric internet utilities pharmacy medicine prescription dentist doctor vitamins haircut clothes
  clothing shopping amazon walmart cinema concert netflix spotify subscription flight airbnb tuition`);

/** The currencies for which the price thresholds below hold. */
const THRESHOLD_CURRENCIES = createWordSet('USD EUR GBP CAD AUD NZD CHF');
const MIN_WATER_BILL = 15;
const MAX_SUBWAY_FARE = 5;

/** Returns whether one inserted, deleted, replaced or transposed letter turns `typed` into `word`. */
function isOneEditApart(typed: string, word: string): boolean {
  const index = [...word].findIndex((letter, letterIndex) => letter !== typed[letterIndex]);
  if (index === -1) return typed.length === word.length + 1;
  const [typedRest, wordRest] = [typed.slice(index), word.slice(index)];
  const transposed = `${typedRest[1]}${typedRest[0]}${typedRest.slice(2)}`;
  return (
    index > 0 &&
    ([typedRest.slice(1), transposed].includes(wordRest) ||
      [typedRest, typedRest.slice(1)].includes(wordRest.slice(1)))
  );
}

function correctSpelling(note: string): string {
  return splitWords(note)
    .map((typed) => [...CORRECTABLE_WORDS].find((word) => isOneEditApart(typed, word)) ?? typed)
    .join(' ');
}

/** Resolves words whose meaning depends on the price or on words that the table drops. */
function resolveHomonym(
  note: string,
  segment: Segment,
  currency: CurrencyCode,
): CategoryKey | null {
  const text = joinTokens(segment.tokens);
  if (/\bthe subway\b|\bsubway (to|home)\b|\bto park\b/.test(text)) return 'transport';
  const price = THRESHOLD_CURRENCIES.has(currency) ? segment.amount?.value : undefined;
  if (note === 'Water' && price?.gte(MIN_WATER_BILL)) return 'utilities';
  const isFare =
    note === 'Subway' && price?.lte(MAX_SUBWAY_FARE) && !/\b(at|from) subway/.test(text);
  return isFare ? 'transport' : null;
}

/** Chooses a default category for `segment`, whose description is `note`. */
export function chooseCategory(
  note: string,
  segment: Segment,
  currency: CurrencyCode,
): CategoryKey | null {
  return (
    resolveHomonym(note, segment, currency) ??
    findBuiltInCategory(note) ??
    findBuiltInCategory(joinTokens(segment.tokens)) ??
    findBuiltInCategory(correctSpelling(note))
  );
}
