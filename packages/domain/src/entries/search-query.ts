import type { Entry } from '../documents/entry';
import { convertRatedAmount, type ConversionTarget } from '../money/conversion';
import { getMinorDigits, type CurrencyCode } from '../money/currency';
import { parseDecimalText, type DecimalMark } from '../money/decimal-text';
import { foldText } from '../text/fold-text';

export interface SearchContext {
  target: ConversionTarget;
  /** Category names by id. */
  categoryNames: ReadonlyMap<string, string>;
  decimalMark: DecimalMark;
}

/** A typed number at the precision that it was typed with: "12.5" is 125 with 1 fraction digit. */
interface AmountPrefix {
  scaledAmount: number;
  fractionDigitCount: number;
}

interface SearchTerm {
  text: string;
  amountPrefix: AmountPrefix | null;
  /** The categories whose name contains `text`. */
  categoryIds: ReadonlySet<string>;
}

const CURRENCY_SYMBOLS = /[$£¥\u20a0-\u20bf]/g;

function parseAmountPrefix(text: string, decimalMark: DecimalMark): AmountPrefix | null {
  const numberText = text.replace(CURRENCY_SYMBOLS, '');
  const amountMajor = parseDecimalText(numberText, decimalMark);
  if (amountMajor === null) return null;

  const wholeDigitCount = amountMajor.round(0, 0).toFixed().length;
  const typedDigitCount = numberText.replace(/^0+/, '').replace(/\D/g, '').length;
  const fractionDigitCount = typedDigitCount - (amountMajor.lt(1) ? 0 : wholeDigitCount);
  return {
    scaledAmount: amountMajor.times(`1e${fractionDigitCount}`).toNumber(),
    fractionDigitCount,
  };
}

function parseSearchTerm(text: string, context: SearchContext): SearchTerm {
  const categoryIds = [...context.categoryNames]
    .filter(([, name]) => foldText(name).includes(text))
    .map(([categoryId]) => categoryId);
  return {
    text,
    amountPrefix: parseAmountPrefix(text, context.decimalMark),
    categoryIds: new Set(categoryIds),
  };
}

function matchesAmount(entry: Entry, prefix: AmountPrefix, target: ConversionTarget): boolean {
  function hasPrefix(amountMinor: number, currency: CurrencyCode): boolean {
    const scaledMinor = amountMinor * 10 ** prefix.fractionDigitCount;
    return Math.floor(scaledMinor / 10 ** getMinorDigits(currency)) === prefix.scaledAmount;
  }

  if (hasPrefix(entry.amountMinor, entry.currency)) return true;
  if (entry.items.some((item) => hasPrefix(item.amountMinor, entry.currency))) return true;
  const convertedMinor = convertRatedAmount(entry, target);
  return convertedMinor !== null && hasPrefix(convertedMinor, target.defaultCurrency);
}

function matchesTerm(entry: Entry, term: SearchTerm, target: ConversionTarget): boolean {
  function matchesLine(text: string, categoryId: string): boolean {
    return term.categoryIds.has(categoryId) || foldText(text).includes(term.text);
  }

  return (
    matchesLine(entry.note, entry.categoryId) ||
    entry.items.some((item) => matchesLine(item.label, item.categoryId)) ||
    (term.amountPrefix !== null && matchesAmount(entry, term.amountPrefix, target))
  );
}

/**
 * Returns a predicate that holds when every word of `query` occurs in an entry's note, item labels
 * or category names, or starts one of its amounts: "12" matches 12.00 to 12.99, but not 120.00.
 */
export function createQueryMatcher(
  query: string,
  context: SearchContext,
): (entry: Entry) => boolean {
  const words = foldText(query).match(/\S+/g) ?? [];
  const terms = words.map((word) => parseSearchTerm(word, context));
  return (entry) => terms.every((term) => matchesTerm(entry, term, context.target));
}
