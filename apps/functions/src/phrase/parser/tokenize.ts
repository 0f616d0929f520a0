import type { PhraseContext } from '@tallypaw/domain/phrase/phrase-contracts';

import { findDateTokens } from './find-dates';
import type { Token } from './token';
import { createWordSet } from './word-patterns';

/** Names that contain a number. Each becomes one word. */
const NUMBERED_NAME_PATTERN = new RegExp(
  `\\b(?:${[
    '(?<!on |[\\d/.-])(?:7|seven)[ /-]?(?:11|eleven)(?![.,/-]\\d)',
    'five (?:guys|below)|six flags|pier 1|motel 6|super 8|forever 21|phillips 66|99 ranch',
    '24 hour fitness|(?:office|microsoft) 365|(?:google|apple|capital|xbox) one|1password',
    '(?:six|twelve)[ -]pack|one[ -]way|7[ -]?up|covid[ -]19',
    '\\d+k(?= (?:race|run|monitor|tv|screen|gold))',
  ].join('|')})\\b`,
  'g',
);

const HOUR = '(?:1[0-2]|0?[1-9]|one|two|three|four|five|six|seven|eight|nine|ten|eleven|twelve)';
const TIME_PATTERN = new RegExp(
  `(?<![\\w$€£.,])(?:${HOUR}(?:[.:][0-5]\\d)? ?(?:[ap]\\.?m\\b\\.?|o'?clock)|\\d\\d?:[0-5]\\d)`,
  'g',
);

const TOKEN_PATTERN = new RegExp(
  [
    // Thousands grouped by commas, apostrophes or spaces, else digits with either decimal mark.
    "(?<numeral>\\d{1,3}(?:,\\d\\d)*(?:[,']\\d{3})+(?:\\.\\d+)?(?!\\d)|" +
      '\\d{1,3}(?:\\.\\d{3})+,\\d+|\\d{1,3}(?:\\.\\d{3}){2,}|' +
      '\\d{1,2}(?: \\d{3})+,\\d\\d|\\d{1,3}(?: 000)+(?!\\d)|(?<!for )\\d \\d{3}(?![\\d\\p{L}])|' +
      '\\d+(?:\\.\\d+|,\\d\\d?(?!\\d))?|(?<![\\w.])\\.\\d\\d?)',
    '(?<separator>[,;!?\\n+]|\\.(?=\\s|$))',
    // "lunch15" and "x2" are two tokens, whereas "ps5" and "b12" are one.
    '(?:[a-z]{3,}|rs|rm|rp|x)(?=\\d)|(?<=\\d)[a-z]+|\\b(?:us|au?|ca?|nz|hk|s|r|mx)\\$|#\\d+|' +
      "\\p{L}[\\p{L}\\p{M}\\d]*(?:['.&]\\p{L}+)*|[\\p{Sc}&%@×*]",
  ].join('|'),
  'gu',
);

const SEPARATOR_WORDS = createWordSet('and & then plus also but');

function findSpans(text: string, pattern: RegExp, kind: 'word' | 'ignored'): Token[] {
  return [...text.matchAll(pattern)].map(({ 0: matchText, index: start }) => ({
    kind,
    text: matchText,
    start,
    end: start + matchText.length,
  }));
}

function blankSpans(text: string, spans: readonly Token[]): string {
  return spans.reduce(
    (result, { start, end }) =>
      result.slice(0, start) + ' '.repeat(end - start) + result.slice(end),
    text,
  );
}

/** Splits `phrase` into words, numerals, separators, dates and times, in order. */
export function tokenizePhrase(phrase: string, context: PhraseContext): Token[] {
  // Only ASCII is lower-cased here, which keeps every offset valid in `phrase`.
  let text = phrase.replace(/[A-Z]/g, (letter) => letter.toLowerCase()).replaceAll('’', "'");
  const tokens: Token[] = [];
  const spanFinders = [
    (): Token[] => findSpans(text, NUMBERED_NAME_PATTERN, 'word'),
    (): Token[] => findSpans(text, TIME_PATTERN, 'ignored'),
    (): Token[] => findDateTokens(text, context),
  ];
  for (const findTokens of spanFinders) {
    tokens.push(...findTokens());
    text = blankSpans(text, tokens);
  }

  for (const { 0: matchText, index: start, groups } of text.matchAll(TOKEN_PATTERN)) {
    const isSeparator = groups?.separator !== undefined || SEPARATOR_WORDS.has(matchText);
    const textKind = isSeparator ? 'separator' : 'word';
    const kind = groups?.numeral === undefined ? textKind : 'numeral';
    tokens.push({ kind, text: matchText, start, end: start + matchText.length });
  }
  return tokens.sort((left, right) => left.start - right.start);
}
