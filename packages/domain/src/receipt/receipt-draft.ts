import type { IsoDate } from '../calendar/dates';
import type { EntryFormValues } from '../logging/entry-form';
import type { RateInput } from '../logging/rate-input';
import { formatPlainAmount, toMinorUnits } from '../money/amount';
import type { CurrencyCode } from '../money/currency';
import type { DecimalMark } from '../money/decimal-text';
import type { CategorySuggester } from '../suggestion/category-suggester';
import { findDominantCategory, getSuggestionText } from './item-categories';
import type { Receipt } from './receipt';

export interface DraftItem {
  id: string;
  label: string;
  /** Decimal text in major units, so that it survives a change of currency. */
  amount: string;
  /** Null follows the draft's category. */
  categoryId: string | null;
  isDoubtful: boolean;
}

/** A receipt under review. */
export interface ReceiptDraft extends Pick<Receipt, 'tax' | 'tip' | 'discount' | 'total'> {
  merchant: string;
  date: IsoDate;
  dateWarning: 'missing' | 'doubtful' | null;
  items: DraftItem[];
  isTotalDoubtful: boolean;
  /** The category of a receipt without items, and of the items that have none. */
  categoryId: string | null;
  rate: RateInput;
  isPrivate: boolean;
}

interface DraftContext extends Pick<ReceiptDraft, 'rate' | 'isPrivate'> {
  today: IsoDate;
  suggestCategory: CategorySuggester;
}

function getAmountMinor(amount: string | null, currency: CurrencyCode): number {
  return toMinorUnits(amount ?? 0, currency);
}

function findMainCategory(items: DraftItem[]): string | null {
  return findDominantCategory(
    items.map(({ categoryId, amount }) => ({ categoryId, amount: Number(amount) })),
  );
}

function getDateWarning({ date, isDateDoubtful }: Receipt): ReceiptDraft['dateWarning'] {
  if (date === null) return 'missing';
  return isDateDoubtful ? 'doubtful' : null;
}

/** An item that no rule can place takes the category of most of the receipt. */
export function createReceiptDraft(
  receipt: Receipt,
  { today, suggestCategory, rate, isPrivate }: DraftContext,
): ReceiptDraft {
  const items = receipt.items.map(({ categoryKey, ...item }, index) => ({
    ...item,
    id: `read-${index}`,
    categoryId: suggestCategory(getSuggestionText(item.label, receipt), categoryKey),
  }));
  const categoryId = findMainCategory(items) ?? suggestCategory(getSuggestionText('', receipt));
  const { tax, tip, discount, total, isTotalDoubtful } = receipt;
  return {
    merchant: receipt.merchant ?? '',
    date: receipt.date ?? today,
    dateWarning: getDateWarning(receipt),
    items: items.map((item) => ({ ...item, categoryId: item.categoryId ?? categoryId })),
    tax,
    tip,
    discount,
    total,
    isTotalDoubtful,
    categoryId,
    rate,
    isPrivate,
  };
}

/** Returns the items plus tax and tip, less the discount, in minor units. */
export function calculateDraftSum({ items, tax, tip, discount, rate }: ReceiptDraft): number {
  const addends = [...items.map((item) => item.amount), tax, tip];
  const grossMinor = addends.reduce(
    (sum, amount) => sum + getAmountMinor(amount, rate.currency),
    0,
  );
  return grossMinor - getAmountMinor(discount, rate.currency);
}

/** Returns the total less the sum of its parts, or 0 when there is nothing to compare. */
export function getTotalDifference(draft: ReceiptDraft): number {
  if (draft.total === null || draft.items.length === 0) return 0;
  return getAmountMinor(draft.total, draft.rate.currency) - calculateDraftSum(draft);
}

/** Converts `draft` to the values of the entry form, whose schema validates it. */
export function toEntryValues(draft: ReceiptDraft, decimalMark: DecimalMark): EntryFormValues {
  const { rate, date, isPrivate } = draft;
  const formatText = (amount: string | null): string =>
    formatPlainAmount(getAmountMinor(amount, rate.currency), rate.currency, decimalMark);
  const items = draft.items
    .filter((item) => getAmountMinor(item.amount, rate.currency) > 0)
    .map((item) => ({ ...item, categoryId: item.categoryId ?? draft.categoryId }));
  const isCategorized = items.every((item) => item.categoryId !== null);
  return {
    amountText: formatText(draft.total),
    rate,
    categoryId: isCategorized ? (findMainCategory(items) ?? draft.categoryId) : null,
    date,
    note: draft.merchant,
    paymentMethod: null,
    items: items.map(({ label, amount, categoryId }) => ({
      label,
      amountText: formatText(amount),
      categoryId,
    })),
    isRefund: false,
    isPrivate,
  };
}
