import { z } from 'zod';

import {
  isoDateSchema,
  shiftDate,
  timestampSchema,
  yearMonthSchema,
  type IsoDate,
} from '../calendar/dates';
import { amountMinorSchema } from '../money/amount';
import { rateSchema } from '../money/conversion';
import { currencyCodeSchema } from '../money/currency';
import { createUserTextSchema } from '../text/mask-card-numbers';
import { categoryLabelSchema } from './category';
import { documentIdSchema } from './document-id';

export const MAX_NOTE_LENGTH = 200;
export const MAX_ITEM_LABEL_LENGTH = 80;
export const MAX_ITEM_COUNT = 100;
export const EARLIEST_ENTRY_DATE: IsoDate = '1970-01-01';

export const PAYMENT_METHODS = ['cash', 'card', 'transfer', 'other'] as const;
export type PaymentMethod = (typeof PAYMENT_METHODS)[number];

const entryItemSchema = z.object({
  label: createUserTextSchema(MAX_ITEM_LABEL_LENGTH),
  amountMinor: amountMinorSchema,
  categoryId: documentIdSchema,
});
export type EntryItem = z.infer<typeof entryItemSchema>;

const entryFieldsSchema = z.object({
  id: documentIdSchema,
  ownerId: z.string().min(1),
  amountMinor: amountMinorSchema,
  currency: currencyCodeSchema,
  /** Converts `currency` to `rateCurrency`, the owner's default currency when the rate was set. */
  rateToDefault: rateSchema,
  rateCurrency: currencyCodeSchema,
  isRefund: z.boolean(),
  categoryId: documentIdSchema,
  date: isoDateSchema,
  note: createUserTextSchema(MAX_NOTE_LENGTH),
  paymentMethod: z.enum(PAYMENT_METHODS).nullable(),
  /** The item amounts need not sum to `amountMinor`: the difference is tax, tip or discount. */
  items: z.array(entryItemSchema).max(MAX_ITEM_COUNT),
  receiptKey: z.string().min(1).max(200).nullable(),
  isPrivate: z.boolean(),
  /** The household that can read this entry. Always null when `isPrivate` is true. */
  householdId: documentIdSchema.nullable(),
  categoryLabels: z.array(categoryLabelSchema).max(MAX_ITEM_COUNT + 1),
  mode: z.enum([
    'simple',
    'calculator',
    'chat',
    'detailed',
    'voice',
    'receipt',
    'import',
    'recurring',
  ]),
  recurringId: documentIdSchema.nullable(),
  importBatchId: documentIdSchema.nullable(),
  createdAt: timestampSchema,
  /** Every month that `date` has been in, the current one last. */
  months: z.array(yearMonthSchema).min(1),
});

/** Compiled, because every entry is validated each time its month is loaded. */
export const entrySchema = z.compile(entryFieldsSchema);
export type Entry = z.infer<typeof entrySchema>;

/** The fields that the owner can edit. */
export const entryChangesSchema = entrySchema
  .omit({
    id: true,
    ownerId: true,
    mode: true,
    recurringId: true,
    importBatchId: true,
    createdAt: true,
    months: true,
  })
  .partial();
export type EntryChanges = z.infer<typeof entryChangesSchema>;

/** What an entry mode supplies. `createEntry` documents the defaults of the other fields. */
export type EntryDraft = Pick<Entry, 'amountMinor' | 'categoryId' | 'mode'> &
  Omit<EntryChanges, 'householdId' | 'categoryLabels'>;

export function getLatestEntryDate(today: IsoDate): IsoDate {
  return shiftDate(today, 1);
}

export function isEntryDateAllowed(date: IsoDate, today: IsoDate): boolean {
  return date >= EARLIEST_ENTRY_DATE && date <= getLatestEntryDate(today);
}

export function listEntryCategoryIds(entry: Pick<Entry, 'categoryId' | 'items'>): string[] {
  return [entry.categoryId, ...entry.items.map((item) => item.categoryId)];
}

/** Orders entries by date and then by creation, newest first. */
export function compareEntries(left: Entry, right: Entry): number {
  if (left.date !== right.date) return left.date < right.date ? 1 : -1;
  return right.createdAt - left.createdAt || (left.id < right.id ? 1 : -1);
}
