import type Big from 'big.js';

import { isSmallInteger } from './classify-numbers';
import { hasDescription } from './filler-words';
import { isNumberToken, joinTokens, type NumberToken, type Token } from './token';

/** The tokens that describe one purchase. */
export interface Segment {
  tokens: Token[];
  amount: NumberToken | null;
}

/** Separators that end a sentence, unlike the "and" of "fish and chips". */
const STRONG_SEPARATOR = /^([.;!?\n]|then|but)$/;
/** A bare number after one of these is an hour, a head count or a label if another price is near. */
const LABEL_BEFORE =
  /^(at|for|around|by|number|no|size|room|route|line|gate|terminal|table|aisle|iphone|pump|season|chapter|grade)$/;
/** Introduces the sum that replaces the one before it: "dinner was 90, my share was 30". */
const REPLACEMENT =
  /\b(my (share|half|part|portion)|(i|only) (only )?paid|but|i mean|no wait|sorry|make (that|it)|total)\b/;
const SURCHARGE =
  /^(?:(?:an?|the|in|for|left|as|of|with) ?)*(?:tip(?:ped)?|tax|shipping|delivery(?: fee)?|service charge)(?: of)?$/;
const PERCENT_SURCHARGE =
  /^(?:plus|\+|and) (?:an? )?(\d+(?:\.\d+)?) (?:%|percent) (?:tip|tax|service)\b/;

function splitClauses(tokens: readonly Token[]): Token[][] {
  const clauses: Token[][] = [[]];
  for (const token of tokens) {
    const clause = clauses.at(-1) ?? [];
    const isNewClause =
      token.kind === 'separator' && clause.some(({ kind }) => kind !== 'separator');
    if (isNewClause) clauses.push([token]);
    else clause.push(token);
  }
  return clauses;
}

function isLabelNumber(token: NumberToken, tokens: readonly Token[]): boolean {
  const index = tokens.indexOf(token);
  const previous = tokens[index - 1]?.text ?? '';
  const isRouteNumber =
    /^(bus|tram|train|flight)$/.test(previous) &&
    /^(fare|ticket|to)$/.test(tokens[index + 1]?.text ?? '');
  if (isRouteNumber) return !token.isMoney;
  const isAmbiguous = /^(at|for|around|by)$/.test(previous)
    ? isSmallInteger(token)
    : !token.isMoney;
  return LABEL_BEFORE.test(previous) && isAmbiguous;
}

/** Of two numbers that share one description, returns the one that is less likely the price. */
function selectNonPrice(
  first: NumberToken,
  second: NumberToken,
  between: readonly Token[],
): NumberToken {
  if ((first.currency === null) !== (second.currency === null))
    return first.currency ? second : first;
  if (first.isMoney !== second.isMoney) return first.isMoney ? second : first;
  return hasDescription(between) && first.value.gt(second.value) ? second : first;
}

/** Returns the numbers of `tokens` that are prices: each needs a description of its own. */
function selectPrices(tokens: readonly Token[]): NumberToken[] {
  const numbers = tokens.filter(isNumberToken);
  const unlabelled = numbers.filter((token) => !isLabelNumber(token, tokens));
  let prices = unlabelled.length > 0 ? unlabelled : numbers;
  for (;;) {
    const bounds = [-1, ...prices.map((price) => tokens.indexOf(price)), tokens.length];
    const gaps = bounds.slice(1).map((end, index) => tokens.slice((bounds[index] ?? 0) + 1, end));
    if (prices.length <= 1 || gaps.filter(hasDescription).length >= prices.length) return prices;
    const emptyIndex = gaps.slice(1, -1).findIndex((gap) => !hasDescription(gap));
    const pairIndex = Math.max(0, emptyIndex);
    const [first, second] = prices.slice(pairIndex);
    if (!first || !second) return prices;
    const nonPrice = selectNonPrice(first, second, gaps[pairIndex + 1] ?? []);
    prices = prices.filter((price) => price !== nonPrice);
  }
}

/** Splits a clause without separators, such as "coffee 4 bus 3" or "4 coffee 3 bus", by price. */
function splitAtPrices(tokens: Token[]): Segment[] {
  const prices = selectPrices(tokens);
  if (prices.length <= 1) return [{ tokens, amount: prices[0] ?? null }];
  const indexes = prices.map((price) => tokens.indexOf(price));
  const isPriceLast = hasDescription(tokens.slice(0, indexes[0]));
  const cutIndexes = isPriceLast
    ? indexes.slice(0, -1).map((index) => index + (tokens[index + 1]?.kind === 'date' ? 2 : 1))
    : indexes.slice(1);
  return prices.map((amount, index) => ({
    tokens: tokens.slice(cutIndexes[index - 1] ?? 0, cutIndexes[index]),
    amount,
  }));
}

function startsNewSentence({ tokens }: Segment): boolean {
  return tokens.some((token) => token.kind === 'separator' && STRONG_SEPARATOR.test(token.text));
}

function hasWordsAfterAmount({ tokens, amount }: Segment): boolean {
  return amount !== null && hasDescription(tokens.slice(tokens.indexOf(amount)));
}

function joinSegments(first: Segment, second: Segment, amount: NumberToken | null): Segment {
  return { tokens: [...first.tokens, ...second.tokens], amount };
}

function addSurcharge(tokens: readonly Token[], amount: NumberToken, surcharge: Big): Segment {
  const total = { ...amount, value: amount.value.plus(surcharge) };
  return { tokens: tokens.map((token) => (token === amount ? total : token)), amount: total };
}

/** Joins two priced segments that describe one purchase, or returns null. */
function joinPriced(first: Segment, second: Segment): Segment | null {
  if (!first.amount || !second.amount) return null;
  const words = second.tokens.filter((token) => token.kind === 'word');
  if (SURCHARGE.test(joinTokens(words))) {
    return addSurcharge(first.tokens, first.amount, second.amount.value);
  }
  const text = joinTokens(second.tokens);
  const otherWords = words.filter(
    (word) => !/^(share|half|part|portion|mean|no|wait|sorry|make)$/.test(word.text),
  );
  if (hasDescription(otherWords)) return null;
  if (REPLACEMENT.test(text))
    return { tokens: [...first.tokens, second.amount], amount: second.amount };
  // "Dinner for two, 85".
  const isFirstLabel = isLabelNumber(first.amount, first.tokens) && !/^and\b/.test(text);
  return isFirstLabel ? joinSegments(first, second, second.amount) : null;
}

/** Returns `first` and `second` as one segment when they describe one purchase, or null. */
function joinNeighbors(first: Segment, second: Segment, next: Segment | undefined): Segment | null {
  if (first.amount && second.amount) return joinPriced(first, second);
  if (!first.amount) {
    const isSeparate =
      startsNewSentence(second) && hasDescription(first.tokens) && hasDescription(second.tokens);
    return isSeparate ? null : joinSegments(first, second, second.amount);
  }
  const percentText = PERCENT_SURCHARGE.exec(joinTokens(second.tokens))?.[1];
  if (percentText) {
    return addSurcharge(first.tokens, first.amount, first.amount.value.times(percentText).div(100));
  }
  // `second` has no price: "20 on bread (and milk)", but "bread 3, (fish) and chips 11".
  const isListContinued = hasWordsAfterAmount(first) && !startsNewSentence(second);
  const isBareAmountNext = next?.amount != null && !hasDescription(next.tokens);
  if (isBareAmountNext && hasDescription(first.tokens)) return null;
  const belongsToFirst =
    isListContinued || !hasDescription(first.tokens) || (!hasDescription(second.tokens) && !next);
  return belongsToFirst ? joinSegments(first, second, first.amount) : null;
}

function isGrandTotal({ tokens }: Segment): boolean {
  return /\b(total|altogether|in all)\b/.test(joinTokens(tokens)) && !hasDescription(tokens);
}

/** Groups `tokens` by purchase. A segment without an amount is other text or an unpriced purchase. */
export function splitPurchases(tokens: readonly Token[]): Segment[] {
  const clauses = splitClauses(tokens).flatMap(splitAtPrices);
  const segments: Segment[] = [];
  for (const [index, clause] of clauses.entries()) {
    if (segments.length > 1 && isGrandTotal(clause)) continue;
    const previous = segments.at(-1);
    const joined = previous && joinNeighbors(previous, clause, clauses[index + 1]);
    if (joined) segments[segments.length - 1] = joined;
    else segments.push(clause);
  }
  return segments;
}
