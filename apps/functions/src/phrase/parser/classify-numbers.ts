import {
  findBuiltInCategory,
  isPurchasableWord,
} from '@tallypaw/domain/suggestion/built-in-category';
import type Big from 'big.js';

import { hasDescription, isFillerToken } from './filler-words';
import { isNumberToken, joinTokens, type NumberToken, type Token } from './token';
import { createAlternation, createWordSet } from './word-patterns';

const MAX_BARE_COUNT = 12;
const MAX_HEAD_COUNT = 4;

/** A number before one of these is a measure or a count, whatever its size. */
export const UNIT_WORDS = createWordSet(`
  % percent st nd rd th g gram grams kg kgs kilo kilos lb lbs pound pounds oz ounce ounces ml
  l litre litres liter liters gal gallon gallons km mile miles inch inches ft gb tb mg min mins
  minute minutes h hr hrs hour hours day days night nights week weeks month months year years yr
  people person persons ppl friends guests adults pack packs pk piece pieces pc pcs pair pairs dozen
  items bottle bottles cans boxes cups slices scoops rolls loaves times star d steps calories points degrees`);

/** Plurals that are not counted, so that "8 groceries" is an amount. */
const UNCOUNTED_PLURALS = createWordSet(`
  groceries utilities clothes shoes jeans pants shorts glasses sunglasses headphones fees taxes
  toiletries supplies veggies vegetables snacks sweets chips crisps fries noodles meds vitamins
  flowers cigarettes tolls subscriptions electronics socks berries strawberries grapes oats nuts`);

/** The context of a sum that was mentioned but not paid: a discount, a former price, an income. */
const NOT_PAID_BEFORE = createAlternation(
  '(?:saved?|saving|instead of|down from|originally|normally|usually|including|includes|incl|' +
    'paid with|out of|coupon for|discount of)(?: an?| the)?$',
  '(?:ending(?: in| with)?|in room|(?:order|invoice|receipt|account|ref) (?:number|no))$',
  '(?:budget|balance|salary|paycheck|payday|income|bonus)(?: is| was| of| \\W)?$',
  '(?:got paid|earned|made|received|won|found|sold .*for|(?:paid|gave|owes?|sent) me(?: back)?)$',
);
const NOT_PAID_AFTER =
  /^(off|discount|coupon|voucher|(in )?change|left|remaining|cashback|salary|paycheck|bonus)\b/;
const UNIT_PRICE_AFTER =
  /^(each|ea|apiece|a piece|a pop|(per|an?) (gallon|lit(er|re)|night|day|hour|month|pound|kilo|ticket))\b/;

function isTimesSign(token: Token | undefined): boolean {
  return /^[x×*]$/.test(token?.text ?? '');
}

export function isSmallInteger({ value, isMoney }: NumberToken): boolean {
  return !isMoney && value.lte(MAX_BARE_COUNT);
}

function isCountedPlural({ text }: Token): boolean {
  const isPlural = /[^su']s$/.test(text) && !UNCOUNTED_PLURALS.has(text);
  // "9 Starbucks" names a merchant.
  return isPlural && (isPurchasableWord(text) || findBuiltInCategory(text) === null);
}

/** "Dinner for 2" counts people, whereas "dinner for 20" is a price. */
function isHeadCount({ value, isMoney }: NumberToken, before: readonly Token[]): boolean {
  const isAfterBooking =
    /\b((table|dinner|lunch|brunch|meal|room|reservation) for|between|among|party of)$/.test(
      joinTokens(before),
    );
  return isAfterBooking && !isMoney && value.lte(MAX_HEAD_COUNT);
}

/** Returns whether the number between `before` and `after` counts or measures what was bought. */
function isQuantity(
  token: NumberToken,
  before: readonly Token[],
  after: readonly Token[],
): boolean {
  const [next] = after;
  const previous = before.at(-1);
  if (token.currency !== null) return false;
  // In "2 x 15" the quantity comes first; in "coffee x2" and "4.50 x 2" it comes last.
  if (isTimesSign(previous)) {
    const factor = before.at(-2);
    return !token.isMoney && (!isNumberToken(factor) || factor.isMoney);
  }
  if (isHeadCount(token, before)) return true;
  if (next?.kind !== 'word') return false;
  if (isTimesSign(next)) return !token.isMoney;
  if (UNIT_WORDS.has(next.text))
    return !/^(pass|ticket)$/.test(after[1]?.text ?? '') || !token.isMoney;
  if (token.isMoney) return false;
  if (/^of (us|them)/.test(joinTokens(after))) return true;
  // "Milk 3 eggs 4": the number prices the word before it.
  if (isFillerToken(next) || (previous && isPurchasableWord(previous.text))) return false;

  const fillerIndex = after.findIndex(isFillerToken);
  const nounPhrase = after.slice(0, fillerIndex === -1 ? 3 : Math.min(fillerIndex, 3));
  const hasLaterNumber = after.some(isNumberToken);
  if (token.value.eq(1)) return token.isSpelled || hasLaterNumber;
  if (token.isSpelled && isSmallInteger(token) && /s$/.test(next.text)) return true;
  // "50 envelopes 14": a last number without words of its own must be the price.
  const lastTokens = after.slice(after.findIndex(isNumberToken) + 1);
  const isPricedLater = hasLaterNumber && !hasDescription(lastTokens);
  return (isSmallInteger(token) || isPricedLater) && nounPhrase.some(isCountedPlural);
}

function isUnpaid(token: NumberToken, before: readonly Token[], after: readonly Token[]): boolean {
  const isCardSuffix = /\b(on|with|my) (card|visa|amex|mastercard) \d{4}$/.test(
    joinTokens([...before, token]),
  );
  if (isCardSuffix) return true;
  if (/^(refund|back)\b/.test(joinTokens(after))) return false;
  return NOT_PAID_BEFORE.test(joinTokens(before)) || NOT_PAID_AFTER.test(joinTokens(after));
}

/** Returns the count that follows a unit price: "4.50 x 2", "28 a night for 3 nights". */
function findLaterCount(after: readonly Token[]): Big | null {
  const countIndex = after.findIndex(isNumberToken);
  const count = after[countIndex];
  if (!isNumberToken(count)) return null;
  const link = joinTokens(after.slice(0, countIndex));
  return /^([x×*]|(each|(per|an?) \w+) for)$/.test(link) && !count.isMoney ? count.value : null;
}

function isUnitPrice(before: readonly Token[], after: readonly Token[]): boolean {
  const followsTimesSign = isNumberToken(before.at(-2)) && isTimesSign(before.at(-1));
  return (
    followsTimesSign || before.at(-1)?.text === '@' || UNIT_PRICE_AFTER.test(joinTokens(after))
  );
}

/**
 * Turns quantities into words and sums that were not paid into ignored tokens, so that the remaining
 * `number` tokens can be prices. A unit price is multiplied by the quantity before it.
 */
export function classifyNumbers(tokens: readonly Token[]): Token[] {
  let quantity: Big | null = null;
  return tokens.map((token, index): Token => {
    if (!isNumberToken(token)) return token;
    const before = tokens.slice(0, index);
    const after = tokens.slice(index + 1);
    const { text, start, end } = token;
    if (isQuantity(token, before, after)) {
      quantity = token.value;
      return { kind: 'word', text, start, end };
    }
    if (isUnpaid(token, before, after)) return { kind: 'ignored', text, start, end };

    const count = findLaterCount(after) ?? (isUnitPrice(before, after) ? quantity : null);
    quantity = null;
    return count ? { ...token, value: token.value.times(count), isMoney: true } : token;
  });
}
