import { splitWords } from './words';

/** Prepositions, and the words that banks and payment processors put around a merchant's name. */
const FILLER_WORDS = new Set(
  `a an at for from in my of on to with ach card checkcard com contactless dd debit direct inc llc
   ltd payment paypal pos pp purchase recurring sp sq sumup tst visa www zettle`.split(/\s+/),
);

const MERCHANT_WORD_COUNT = 2;

export function isSignificantWord(word: string): boolean {
  return !FILLER_WORDS.has(word) && !/\d/.test(word);
}

/** Returns the leading name in `words`, without the branch number and town that banks append. */
export function getMerchantTerm(words: readonly string[]): string {
  const startIndex = words.findIndex(isSignificantWord);
  if (startIndex === -1) return '';
  const termWords: string[] = [];
  let significantCount = 0;
  for (const word of words.slice(startIndex)) {
    if (significantCount === MERCHANT_WORD_COUNT || /\d/.test(word)) break;
    termWords.push(word);
    if (isSignificantWord(word)) significantCount += 1;
  }
  return termWords.join(' ');
}

/** Returns a key that descriptions of one merchant share, or '' when `text` has no name. */
export function getMerchantKey(text: string): string {
  return getMerchantTerm(splitWords(text));
}
