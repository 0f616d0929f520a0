import { z } from 'zod';

export const CARD_NUMBER_MASK = '••••';

/** Twelve or more digits, ASCII or full-width, optionally grouped by spaces or hyphens. */
const DIGIT_RUN_PATTERN =
  /[\d０-９](?:[ \u00a0\u2009\u202f\u3000\u2010-\u2013-]{0,3}[\d０-９]){11,}/g;
const UNGROUPED_LONG_RUN_PATTERN = /^[\d０-９]{20,}$/;

/**
 * Masks each run of 12 to 19 digits. A longer grouped run is masked too, since it can be a card
 * number followed by its expiry date.
 */
export function maskCardNumbers(text: string): string {
  return text.replace(DIGIT_RUN_PATTERN, (digitRun) =>
    UNGROUPED_LONG_RUN_PATTERN.test(digitRun) ? digitRun : CARD_NUMBER_MASK,
  );
}

/** The schema of all text that a user supplies: parsing trims it and masks card numbers. */
export function createUserTextSchema(maxLength: number): z.ZodString {
  return z.string().trim().max(maxLength).overwrite(maskCardNumbers);
}
