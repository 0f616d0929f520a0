import { z } from 'zod';

import { isoDateSchema } from '../calendar/dates';
import { categoryKeySchema } from '../documents/category';
import { MAX_ITEM_COUNT } from '../documents/entry';
import { currencyCodeSchema } from '../money/currency';

/** As printed, such as "12.50". Minor units would depend on a currency that the user may correct. */
const decimalTextSchema = z.string().regex(/^\d+(\.\d+)?$/);

const receiptItemSchema = z.object({
  label: z.string(),
  amount: decimalTextSchema,
  isDoubtful: z.boolean(),
  categoryKey: categoryKeySchema.nullable(),
});

export const receiptSchema = z.object({
  merchant: z.string().nullable(),
  isRestaurant: z.boolean(),
  date: isoDateSchema.nullable(),
  isDateDoubtful: z.boolean(),
  /** Null when the receipt names no currency. */
  currency: currencyCodeSchema.nullable(),
  items: z.array(receiptItemSchema).max(MAX_ITEM_COUNT),
  /** Tax and fees that were added to the items' prices; null when there are none. */
  tax: decimalTextSchema.nullable(),
  tip: decimalTextSchema.nullable(),
  discount: decimalTextSchema.nullable(),
  /** Null when no total is visible. */
  total: decimalTextSchema.nullable(),
  isTotalDoubtful: z.boolean(),
});

export type Receipt = z.infer<typeof receiptSchema>;
