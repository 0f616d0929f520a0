import { MAX_NOTE_LENGTH } from '@tallypaw/domain/documents/entry';

import { isFillerToken } from './filler-words';
import type { Segment } from './split-purchases';
import type { Token } from './token';

const LINK_WORD = /^(at|from|for|on|with|to|in)$/;
/** Filler that belongs to the description that it follows: "phone bill", "top up". */
const TRAILING_WORD = /^(bill|card|charge|credit|up|out|set|cash)$/;

function trimFiller(tokens: readonly Token[]): Token[] {
  const firstIndex = tokens.findIndex((token) => !isFillerToken(token));
  if (firstIndex === -1) return [];
  const lastIndex = tokens.findLastIndex((token) => !isFillerToken(token));
  const hasTrailingWord = TRAILING_WORD.test(tokens[lastIndex + 1]?.text ?? '');
  return tokens.slice(firstIndex, lastIndex + (hasTrailingWord ? 2 : 1));
}

/** Splits `tokens` into the token runs between the amount, dates and times. */
function splitRuns({ tokens, amount }: Segment): Token[][] {
  const runs: Token[][] = [[]];
  for (const token of tokens) {
    const isOmitted = token === amount || token.kind === 'date' || token.kind === 'ignored';
    if (isOmitted) runs.push([]);
    else runs.at(-1)?.push(token);
  }
  return runs;
}

/** Returns what `segment` says was bought, in the user's spelling: "Lunch at Okafor & Sons". */
export function createNote(phrase: string, segment: Segment): string {
  const parts: string[] = [];
  for (const run of splitRuns(segment)) {
    const words = trimFiller(run);
    const [firstWord] = words;
    if (!firstWord) continue;
    const linkWord = run
      .slice(0, run.indexOf(firstWord))
      .findLast((token) => LINK_WORD.test(token.text));
    const start = parts.length > 0 && linkWord ? linkWord.start : firstWord.start;
    parts.push(phrase.slice(start, words.at(-1)?.end));
  }
  const note = parts
    .join(' ')
    .replace(/[\s()]+/g, ' ')
    .trim()
    .slice(0, MAX_NOTE_LENGTH);
  return note.replace(/^\p{Ll}(?!\p{Lu})/u, (letter) => letter.toUpperCase());
}
