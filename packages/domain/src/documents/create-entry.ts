import { getMonthOf, type IsoDate } from '../calendar/dates';
import { getSharing, isPrivateByDefault } from '../household/sharing';
import { selectCategoryLabels, type Category } from './category';
import { isEntryDateAllowed, listEntryCategoryIds, type Entry, type EntryDraft } from './entry';
import type { Profile } from './profile';

export interface EntryContext {
  id: string;
  profile: Profile;
  categories: readonly Category[];
  today: IsoDate;
  createdAt: number;
}

export function assertEntryDate(date: IsoDate, today: IsoDate): void {
  if (!isEntryDateAllowed(date, today)) {
    throw new RangeError(`date must be at most one day after ${today}, received ${date}`);
  }
}

/**
 * Completes `draft`. It defaults to today, the default currency and the user's sharing preference.
 * A foreign currency requires `rateToDefault`.
 */
export function createEntry(draft: EntryDraft, context: EntryContext): Entry {
  const { id, profile, categories, today, createdAt } = context;
  const { date = today, currency = profile.defaultCurrency, items = [], categoryId } = draft;
  const rateCurrency = draft.rateCurrency ?? profile.defaultCurrency;
  const rateToDefault = currency === rateCurrency ? '1' : draft.rateToDefault;
  if (rateToDefault === undefined) {
    throw new RangeError(`rateToDefault is required to convert ${currency} to ${rateCurrency}`);
  }
  assertEntryDate(date, today);

  const { isPrivate, householdId } = getSharing(
    draft.isPrivate ?? isPrivateByDefault(profile),
    profile,
  );
  const sharedCategories = householdId === null ? [] : categories;
  return {
    id,
    ownerId: profile.ownerId,
    amountMinor: draft.amountMinor,
    currency,
    rateToDefault,
    rateCurrency,
    isRefund: draft.isRefund ?? false,
    categoryId,
    date,
    note: draft.note ?? '',
    paymentMethod: draft.paymentMethod ?? null,
    items,
    receiptKey: draft.receiptKey ?? null,
    isPrivate,
    householdId,
    categoryLabels: selectCategoryLabels(
      sharedCategories,
      listEntryCategoryIds({ categoryId, items }),
    ),
    mode: draft.mode,
    recurringId: null,
    importBatchId: null,
    createdAt,
    months: [getMonthOf(date)],
  };
}
