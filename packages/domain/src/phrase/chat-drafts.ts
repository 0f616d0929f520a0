import type { IsoDate } from '../calendar/dates';
import type { EntryDraft } from '../documents/entry';
import type { CurrencyRate } from '../logging/rate-input';
import type { Purchase } from './phrase-contracts';

/** A purchase from the chat that becomes an entry once none of its fields is null. */
export interface ChatDraft extends Omit<Purchase, 'categoryKey'> {
  categoryId: string | null;
  rate: CurrencyRate | null;
}

export type MissingField = 'amount' | 'category' | 'rate';

/** A chat message, read both as new purchases and as the name of a category. */
interface ParsedMessage {
  drafts: readonly ChatDraft[];
  categoryId: string | null;
}

/** Returns the field that the pet asks for next, or null when `draft` can be saved. */
export function getMissingField(draft: ChatDraft): MissingField | null {
  if (draft.amountMinor === null) return 'amount';
  if (draft.categoryId === null) return 'category';
  return draft.rate === null ? 'rate' : null;
}

/** Returns the drafts that can be saved, as entry drafts. */
export function toEntryDrafts(drafts: readonly ChatDraft[], isPrivate: boolean): EntryDraft[] {
  return drafts.flatMap(({ amountMinor, categoryId, rate, date, note, isRefund }) =>
    amountMinor === null || categoryId === null || rate === null
      ? []
      : { ...rate, amountMinor, categoryId, date, note, isRefund, isPrivate, mode: 'chat' },
  );
}

/** Returns `draft` completed by `message`, or null when the message is about something else. */
function applyAnswer(draft: ChatDraft, message: ParsedMessage, today: IsoDate): ChatDraft | null {
  const [answer, ...otherDrafts] = message.drafts;
  if (otherDrafts.length > 0) return null;
  const note = draft.note || (answer?.note ?? '');

  if (answer === undefined || answer.amountMinor === null) {
    const categoryId = answer?.categoryId ?? message.categoryId;
    return draft.categoryId === null && categoryId !== null ? { ...draft, categoryId, note } : null;
  }
  const categoryId = draft.categoryId ?? answer.categoryId;
  const isSamePurchase = answer.categoryId === null || answer.categoryId === categoryId;
  if (draft.amountMinor !== null || !isSamePurchase) return null;
  const date = answer.date === today ? draft.date : answer.date;
  return { ...answer, categoryId, note, date, isRefund: draft.isRefund || answer.isRefund };
}

/**
 * Returns the unsaved drafts after `message`, which either answers the question about the first of
 * `drafts` or adds purchases. Returns null when it does neither.
 */
export function applyMessage(
  drafts: readonly ChatDraft[],
  message: ParsedMessage,
  today: IsoDate,
): ChatDraft[] | null {
  const [firstDraft, ...queuedDrafts] = drafts;
  const completedDraft = firstDraft && applyAnswer(firstDraft, message, today);
  if (completedDraft) return [completedDraft, ...queuedDrafts];
  return message.drafts.length > 0 ? [...message.drafts, ...drafts] : null;
}

/** Gives `rate` to every draft in its currency that has none. */
export function applyRate(drafts: readonly ChatDraft[], rate: CurrencyRate): ChatDraft[] {
  return drafts.map((draft) =>
    draft.rate === null && draft.currency === rate.currency ? { ...draft, rate } : draft,
  );
}
