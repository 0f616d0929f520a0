import { randomInt } from 'node:crypto';

import { CODE_ALPHABET } from '@tallypaw/domain/text/invitation-code';

/** Returns a random join or share code of `length` characters. */
export function generateCode(length: number): string {
  return Array.from({ length }, () => CODE_ALPHABET.charAt(randomInt(CODE_ALPHABET.length))).join(
    '',
  );
}
