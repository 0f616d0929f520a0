import type { TextRow } from '@tallypaw/domain/recognition/text-row';

const CHARACTER_WIDTH = 10;

/** Turns text laid out with spaces into recognised rows. Two or more spaces separate cells. */
export function buildTextRows(page: string): TextRow[] {
  return page
    .split('\n')
    .map((line) =>
      [...line.matchAll(/\S+(?: \S+)*/g)].map(({ 0: text, index }) => ({
        text,
        left: index * CHARACTER_WIDTH,
        right: (index + text.length) * CHARACTER_WIDTH,
        height: 2 * CHARACTER_WIDTH,
        confidence: 0.99,
      })),
    )
    .filter((row) => row.length > 0);
}
