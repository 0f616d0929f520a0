import { getRowText, type TextRow } from '../recognition/text-row';

/** An amount at the end of a row, in units of the last printed digit. */
export interface PrintedAmount {
  value: number;
  /** The row's text before the amount. */
  prefix: string;
  /** True when the decimal mark was inferred, as in "6 00". */
  isInferred: boolean;
}

/** What may follow a price: a sign, a currency and tax flags such as "A", "SR", "*" or "19". */
const SUFFIX = String.raw`(?<sign>\s?-|\))?(?:\s?(?:[€£$円]|eur|[a-z*#]{1,3}\d?|\s\d{1,2}(?![.,\d]))){0,2}[\s*.:-]*$`;
const SIGN_AND_CURRENCY = String.raw`(?<open>(?<![\d-])-\s?|\()?(?:[€£$¥₩₹]\s?|rm\s?)?(?<minus>-)?`;
const MAX_VALUE = 10_000_000_000;

function createAmountPattern(number: string): RegExp {
  return new RegExp(`${SIGN_AND_CURRENCY}(?<![\\d/]|\\d[.,:])(?<number>${number})${SUFFIX}`, 'i');
}

const GROUPED_INTEGER = String.raw`\d{1,3}(?:[.,']\d{3})+`;
const PATTERN_BY_FRACTION_DIGITS = [0, 1, 2, 3].map((digitCount) =>
  createAmountPattern(
    digitCount === 0
      ? String.raw`${GROUPED_INTEGER}|\d{1,8}`
      : String.raw`(?:${GROUPED_INTEGER}|\d{1,7})\s?[.,]\s?\d{${digitCount}}|(?<![a-z])\.\d{${digitCount}}`,
  ),
);
const MISSING_MARK_PATTERN = createAmountPattern(String.raw`\d{1,4}[ :;-]?\d\d`);

/** Replaces the letters that recognition confuses with digits inside a price: "1O.5O". */
function correctDigits(text: string): string {
  return text.replace(/(?<![a-z]{2})[\dOoUIl]+[.,][\dOoUIl]{2}(?![a-z\d])/g, (price) =>
    /\d/.test(price) ? price.replace(/[OoU]/g, '0').replace(/[Il]/g, '1') : price,
  );
}

function matchAmount(text: string, pattern: RegExp): Omit<PrintedAmount, 'isInferred'> | null {
  const match = pattern.exec(text);
  if (!match?.groups) return null;
  const { number = '', open, minus, sign } = match.groups;
  const magnitude = Number(number.replace(/\D/g, ''));
  if (magnitude > MAX_VALUE) return null;
  const isParenthesized = open === '(' && sign === ')';
  const isNegative = isParenthesized || [open, minus, sign].some((mark) => mark?.includes('-'));
  return { value: isNegative ? -magnitude : magnitude, prefix: text.slice(0, match.index).trim() };
}

/** Returns the amount that ends `row`, or null. */
export function findPrintedAmount(row: TextRow, fractionDigits: number): PrintedAmount | null {
  const text = correctDigits(getRowText(row));
  const pattern = PATTERN_BY_FRACTION_DIGITS[fractionDigits];
  const amount = pattern && matchAmount(text, pattern);
  if (amount) return { ...amount, isInferred: false };

  const lastCell = row.at(-1);
  if (fractionDigits !== 2 || row.length < 2 || !lastCell) return null;
  const inferredAmount = matchAmount(lastCell.text, MISSING_MARK_PATTERN);
  if (inferredAmount?.prefix !== '') return null;
  return { value: inferredAmount.value, prefix: getRowText(row.slice(0, -1)), isInferred: true };
}

/** Returns how many decimals the prices have. Some countries print none, whatever ISO 4217 says. */
export function detectFractionDigits(rows: TextRow[], currencyDigits: number): number {
  const countPrices = (digitCount: number): number =>
    rows.filter((row) => findPrintedAmount(row, digitCount)?.isInferred === false).length;
  if (currencyDigits === 3 && countPrices(3) > countPrices(2)) return 3;
  const minimumCount = currencyDigits === 0 ? 2 : 1;
  return countPrices(2) >= minimumCount ? 2 : 0;
}
