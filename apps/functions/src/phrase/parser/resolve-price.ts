import type Big from 'big.js';

import type { NumberToken } from './token';

/** Matches a note whose head noun is one of `nouns`: "Flight to Rome", but not "Hotel breakfast". */
function createHeadNounPattern(nouns: string): RegExp {
  const suffix = '(?: (?:appointment|bill|payment|room|session|ticket|visit))?';
  const modifier = '(?:(?!at |in |on )\\w+ )?';
  return new RegExp(`^${modifier}(?:${nouns})s?${suffix}(?:$| (?:at|for|in|to|with) )`, 'i');
}

/** Purchases that never cost less than the given number of major units. */
const MIN_PRICES: [RegExp, number][] = [
  [createHeadNounPattern('rent|mortgage|tuition'), 100],
  [
    createHeadNounPattern(
      'airbnb|airfare|flight|hotel|dentist|doctor|therapist|therapy|vet|electrician|mechanic|' +
        'plumber|laptop|mattress|sofa',
    ),
    10,
  ],
];

/** Returns the price in major units: "nine fifty" is 9.50, but 950 when `note` is "Rent". */
export function resolvePrice({ value, hasImpliedCents }: NumberToken, note: string): Big {
  const minPrice = MIN_PRICES.find(([pattern]) => pattern.test(note))?.[1] ?? 0;
  return hasImpliedCents && value.lt(minPrice) ? value.times(100) : value;
}
