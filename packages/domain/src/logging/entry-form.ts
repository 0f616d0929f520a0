import { z } from 'zod';

import { isoDateSchema, type IsoDate } from '../calendar/dates';
import {
  isEntryDateAllowed,
  MAX_ITEM_COUNT,
  MAX_ITEM_LABEL_LENGTH,
  MAX_NOTE_LENGTH,
  PAYMENT_METHODS,
  type Entry,
} from '../documents/entry';
import { formatPlainAmount, parseAmount, type AmountError } from '../money/amount';
import type { DecimalMark } from '../money/decimal-text';
import { rateInputSchema, resolveRateInput, toRateInput } from './rate-input';

export type EntryFormError =
  AmountError | 'categoryMissing' | 'rateInvalid' | 'dateTooLate' | 'dateTooEarly';

const entryFormValuesSchema = z.object({
  amountText: z.string(),
  rate: rateInputSchema,
  categoryId: z.string().nullable(),
  date: isoDateSchema,
  note: z.string().max(MAX_NOTE_LENGTH),
  paymentMethod: z.enum(PAYMENT_METHODS).nullable(),
  items: z
    .array(
      z.object({
        label: z.string().max(MAX_ITEM_LABEL_LENGTH),
        amountText: z.string(),
        /** Null follows the entry's category. */
        categoryId: z.string().nullable(),
      }),
    )
    .max(MAX_ITEM_COUNT),
  isRefund: z.boolean(),
  isPrivate: z.boolean(),
});
export type EntryFormValues = z.infer<typeof entryFormValuesSchema>;

/** The entry fields that the detailed form sets. */
export type EntryFormFields = Pick<
  Entry,
  | 'amountMinor'
  | 'currency'
  | 'rateToDefault'
  | 'rateCurrency'
  | 'categoryId'
  | 'date'
  | 'note'
  | 'paymentMethod'
  | 'items'
  | 'isRefund'
  | 'isPrivate'
>;

/** Returns the schema that validates the typed values and converts them to entry fields. */
export function createEntryFormSchema(
  today: IsoDate,
  decimalMark: DecimalMark,
  getErrorMessage: (error: EntryFormError) => string,
): z.ZodType<EntryFormFields, EntryFormValues> {
  return entryFormValuesSchema.transform((values, context) => {
    function reportError(path: (string | number)[], error: EntryFormError): never {
      context.addIssue({ code: 'custom', path, message: getErrorMessage(error) });
      return z.NEVER;
    }

    function readAmount(text: string, path: (string | number)[]): number {
      const result = parseAmount(text, values.rate.currency, decimalMark);
      return result.isValid ? result.amountMinor : reportError(path, result.error);
    }

    const { date, paymentMethod, isRefund, isPrivate } = values;
    if (!isEntryDateAllowed(date, today)) {
      reportError(['date'], date > today ? 'dateTooLate' : 'dateTooEarly');
    }
    const amountMinor = readAmount(values.amountText, ['amountText']);
    const rate = resolveRateInput(values.rate, decimalMark) ?? reportError(['rate'], 'rateInvalid');
    const categoryId = values.categoryId ?? reportError(['categoryId'], 'categoryMissing');
    const items = values.items.flatMap((item, index) => {
      const label = item.label.trim();
      if (label === '' && item.amountText.trim() === '') return [];
      return {
        label,
        amountMinor: readAmount(item.amountText, ['items', index, 'amountText']),
        categoryId: item.categoryId ?? categoryId,
      };
    });
    const note = values.note.trim();
    return {
      ...rate,
      amountMinor,
      categoryId,
      date,
      note,
      paymentMethod,
      items,
      isRefund,
      isPrivate,
    };
  });
}

export function toEntryFormValues(
  entry: EntryFormFields,
  decimalMark: DecimalMark,
): EntryFormValues {
  const { categoryId, date, note, paymentMethod, isRefund, isPrivate } = entry;
  return {
    amountText: formatPlainAmount(entry.amountMinor, entry.currency, decimalMark),
    rate: toRateInput(entry, decimalMark),
    categoryId,
    date,
    note,
    paymentMethod,
    items: entry.items.map((item) => ({
      label: item.label,
      amountText: formatPlainAmount(item.amountMinor, entry.currency, decimalMark),
      categoryId: item.categoryId === categoryId ? null : item.categoryId,
    })),
    isRefund,
    isPrivate,
  };
}
