import { foldText } from '../text/fold-text';

const APOSTROPHES = /['’`]/g;
const WORD = /[a-z0-9\u00df-\u1fff\u3040-\ud7ff]+/g;

/**
 * Splits `text` into lower-case words without accents or apostrophes. "and" and "the" are dropped,
 * so "Barnes & Noble" and "barnes and noble" give the same words.
 */
export function splitWords(text: string): string[] {
  const words = foldText(text).replace(APOSTROPHES, '').match(WORD) ?? [];
  return words.filter((word) => word !== 'and' && word !== 'the');
}

/** Returns the regular English plural of `term`'s last word. */
export function pluralizeTerm(term: string): string {
  if (/[^aeiou]y$/.test(term)) return `${term.slice(0, -1)}ies`;
  return /(s|x|ch|sh|ato)$/.test(term) ? `${term}es` : `${term}s`;
}
