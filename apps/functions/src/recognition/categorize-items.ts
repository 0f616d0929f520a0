import { CATEGORY_KEYS, categoryKeySchema } from '@tallypaw/domain/documents/category';
import type { Receipt } from '@tallypaw/domain/receipt/receipt';
import { z } from 'zod';

import type { AiService } from '../ai/ai-service';

const AI_TIMEOUT_MS = 4000;
const INSTRUCTIONS = `Assign a spending category to each of "labels", which are lines of a receipt from "merchant".
Answer with "categories": one value per label, in the same order, each one of ${CATEGORY_KEYS.join(', ')}, or null when unsure.`;

const answerSchema = z.object({ categories: z.array(categoryKeySchema.nullable()) });

/** Asks `aiService` about the items without a category. It receives only masked labels and the merchant. */
export async function categorizeRemainingItems(
  receipt: Receipt,
  aiService: AiService,
): Promise<Receipt> {
  const labels = receipt.items.flatMap(({ label, categoryKey }) =>
    label && !categoryKey ? label : [],
  );
  if (labels.length === 0) return receipt;

  const answer = await aiService.complete({
    instructions: INSTRUCTIONS,
    input: { merchant: receipt.merchant, labels },
    schema: answerSchema,
    timeoutMs: AI_TIMEOUT_MS,
  });
  if (answer?.categories.length !== labels.length) return receipt;
  const items = receipt.items.map((item) => ({
    ...item,
    categoryKey: item.categoryKey ?? answer.categories[labels.indexOf(item.label)] ?? null,
  }));
  return { ...receipt, items };
}
