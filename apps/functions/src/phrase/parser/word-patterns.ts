export function createWordSet(words: string): ReadonlySet<string> {
  return new Set(words.trim().split(/\s+/));
}

/** Creates a pattern that matches any of `sources` from the start of a word. */
export function createAlternation(...sources: string[]): RegExp {
  return new RegExp(`\\b(?:${sources.join('|')})`);
}
