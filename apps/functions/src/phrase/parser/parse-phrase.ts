import type { IsoDate } from '@tallypaw/domain/calendar/dates';
import { toMinorUnits, validateAmount } from '@tallypaw/domain/money/amount';
import type { PhraseContext, Purchase } from '@tallypaw/domain/phrase/phrase-contracts';
import { maskCardNumbers } from '@tallypaw/domain/text/mask-card-numbers';

import { chooseCategory } from './choose-category';
import { classifyNumbers } from './classify-numbers';
import { createNote } from './create-note';
import { hasDescription } from './filler-words';
import { hasSpendingVerb, isHypothetical, isRefund, isConversation } from './intent';
import { readNumbers } from './read-numbers';
import { resolvePrice } from './resolve-price';
import { splitPurchases, type Segment } from './split-purchases';
import type { DateToken } from './token';
import { tokenizePhrase } from './tokenize';

function findDateToken(segment: Segment | undefined): DateToken | undefined {
  return segment?.tokens.find((token) => token.kind === 'date');
}

/** A date carries forward to later purchases. One after its amount also covers earlier ones. */
function resolveDate(segments: readonly Segment[], index: number): IsoDate | undefined {
  const earlierDate = findDateToken(segments.slice(0, index + 1).findLast(findDateToken));
  if (earlierDate) return earlierDate.date;
  const laterSegment = segments.slice(index + 1).find(findDateToken);
  const laterDate = findDateToken(laterSegment);
  const isTrailing = laterDate && laterDate.start > (laterSegment?.amount?.start ?? 0);
  return isTrailing ? laterDate.date : undefined;
}

/** Returns whether `segment` reports a purchase, with or without an amount. */
function isPurchase(segment: Segment, hasCategory: boolean, isOnlySegment: boolean): boolean {
  if (segment.amount) return hasCategory || !isConversation(segment);
  if (segment.tokens.some(({ kind }) => kind === 'ignored') && !hasCategory) return false;
  if (isOnlySegment) return hasCategory || hasSpendingVerb(segment);
  return hasCategory && (hasSpendingVerb(segment) || segment.tokens[0]?.text === 'and');
}

/** Reads the purchases in an English phrase. It reports a missing amount and never guesses one. */
export function parsePhrase(text: string, context: PhraseContext): Purchase[] {
  const phrase = maskCardNumbers(text.normalize('NFKC'));
  const tokens = classifyNumbers(readNumbers(tokenizePhrase(phrase, context), context.currency));
  const segments = splitPurchases(tokens).filter((segment) => !isHypothetical(segment));

  const purchases: Purchase[] = [];
  for (const [index, segment] of segments.entries()) {
    const previous = purchases.at(-1);
    const currency = segment.amount?.currency ?? previous?.currency ?? context.currency;
    // "Two taxis, 12 and 15": a bare amount repeats the description before it.
    const note = hasDescription(segment.tokens)
      ? createNote(phrase, segment)
      : (previous?.note ?? '');
    const price = segment.amount && resolvePrice(segment.amount, note);
    const amount = price && validateAmount(toMinorUnits(price, currency));
    const categoryKey = chooseCategory(note, segment, currency);
    if (!isPurchase(segment, categoryKey !== null, segments.length === 1)) continue;
    purchases.push({
      amountMinor: amount?.isValid ? amount.amountMinor : null,
      currency,
      date: resolveDate(segments, index) ?? context.today,
      note,
      categoryKey,
      isRefund: isRefund(segment),
    });
  }
  return purchases;
}
