import { CARD_NUMBER_MASK, maskCardNumbers } from '../text/mask-card-numbers';

export interface TextRange {
  start: number;
  /** Exclusive. */
  end: number;
}

/**
 * Twelve or more digits, however grouped. Unlike typed text, recognised text can have a letter in
 * place of a digit. The lookarounds leave an adjacent price, date or time outside the match.
 */
const DIGIT_RUN_PATTERN =
  /\d{4}(?:\s?[.·]\s?\d{4}){2,}|(?<!\d[.,:/]\d?)\d(?:[ -]{0,3}(?:\d|[a-z?!|](?=[ -]?\d))){11,}(?!\d{0,3}[.,:/]\d\d(?!\d))/gi;

/** Returns the ranges of recognised `text` that could be a card number. */
export function findDigitRuns(text: string): TextRange[] {
  return [...text.matchAll(DIGIT_RUN_PATTERN)].map((match) => ({
    start: match.index,
    end: match.index + match[0].length,
  }));
}

/** Tells a payment card's number from the shorter barcodes and tax numbers that are hidden too. */
export function isCardNumber(digitRun: string): boolean {
  return /^[2-6]\w{14,18}$/.test(digitRun.replace(/\W/g, ''));
}

export function maskRecognizedText(text: string): string {
  return maskCardNumbers(text.replace(DIGIT_RUN_PATTERN, CARD_NUMBER_MASK));
}
