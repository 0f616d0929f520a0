import { isoDateSchema } from '@tallypaw/domain/calendar/dates';
import { categoryKeySchema } from '@tallypaw/domain/documents/category';
import { isEntryDateAllowed, MAX_NOTE_LENGTH } from '@tallypaw/domain/documents/entry';
import type { PhraseContext, Purchase } from '@tallypaw/domain/phrase/phrase-contracts';
import { z } from 'zod';

import type { AiService } from '../ai/ai-service';
import { parsePhrase } from './parser/parse-phrase';

const AI_TIMEOUT_MS = 6000;

const INSTRUCTIONS =
  'List the purchases that "message" reports as already made; for anything else, list none. ' +
  'amountText is the price with its currency, copied character for character from the message, or ' +
  'null when the message states none. date is the day of the purchase, given that it is now ' +
  '"today". note is a few words of the message that say what was bought or where. categoryKey is ' +
  'null unless the message makes it clear.';

const aiPurchaseSchema = z.object({
  amountText: z.string().nullable(),
  date: isoDateSchema,
  note: z.string().max(MAX_NOTE_LENGTH),
  categoryKey: categoryKeySchema.nullable(),
  isRefund: z.boolean(),
});
const aiAnswerSchema = z.object({ purchases: z.array(aiPurchaseSchema).max(20) });

/** `amountText` must be a substring of `text`, so the AI service cannot supply a new amount. */
function toPurchase(
  { amountText, date, ...fields }: z.infer<typeof aiPurchaseSchema>,
  text: string,
  context: PhraseContext,
): Purchase {
  const [price] =
    amountText && isExactQuote(amountText, text) ? parsePhrase(amountText, context) : [];
  return {
    ...fields,
    amountMinor: price?.amountMinor ?? null,
    currency: price?.currency ?? context.currency,
    date: isEntryDateAllowed(date, context.today) ? date : context.today,
  };
}

/** Returns whether `quote` occurs in `text` without cutting a number, as "5" would cut "15.50". */
function isExactQuote(quote: string, text: string): boolean {
  const parts = text.split(quote);
  return parts
    .slice(1)
    .some((after, index) => !/\d[.,]?$/.test(parts[index] ?? '') && !/^[.,]?\d/.test(after));
}

function countPricedPurchases(purchases: readonly Purchase[]): number {
  return purchases.filter((purchase) => purchase.amountMinor !== null).length;
}

/** Parses the masked `text`, and asks the AI service only when the parser could not read all of it. */
export async function extractPurchases(
  text: string,
  context: PhraseContext,
  getAiService: () => Promise<AiService | null>,
): Promise<Purchase[]> {
  const parsedPurchases = parsePhrase(text, context);
  const isComplete = ({ amountMinor, categoryKey }: Purchase): boolean =>
    amountMinor !== null && categoryKey !== null;
  if (parsedPurchases.length > 0 && parsedPurchases.every(isComplete)) return parsedPurchases;

  const aiService = await getAiService();
  const answer = await aiService?.complete({
    instructions: INSTRUCTIONS,
    input: { message: text, today: context.today },
    schema: aiAnswerSchema,
    timeoutMs: AI_TIMEOUT_MS,
  });
  const aiPurchases =
    answer?.purchases.map((purchase) => toPurchase(purchase, text, context)) ?? [];
  const hasEveryAmount =
    aiPurchases.length > 0 &&
    countPricedPurchases(aiPurchases) >= countPricedPurchases(parsedPurchases);
  return hasEveryAmount ? aiPurchases : parsedPurchases;
}
