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

/** Returns `asked` completed by `message`, or null when the message is about something else. */
function applyAnswer(asked: ChatDraft, message: ParsedMessage, today: IsoDate): ChatDraft | null {
  const [answer, ...otherDrafts] = message.drafts;
  if (otherDrafts.length > 0) return null;
  const note = asked.note || (answer?.note ?? '');

  if (answer === undefined || answer.amountMinor === null) {
    const categoryId = answer?.categoryId ?? message.categoryId;
    return asked.categoryId === null && categoryId !== null ? { ...asked, categoryId, note } : null;
  }
  const categoryId = asked.categoryId ?? answer.categoryId;
  const isSamePurchase = answer.categoryId === null || answer.categoryId === categoryId;
  if (asked.amountMinor !== null || !isSamePurchase) return null;
  const date = answer.date === today ? asked.date : answer.date;
  return { ...answer, categoryId, note, date, isRefund: asked.isRefund || answer.isRefund };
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
  const [asked, ...waiting] = drafts;
  const answered = asked && applyAnswer(asked, message, today);
  if (answered) return [answered, ...waiting];
  return message.drafts.length > 0 ? [...message.drafts, ...drafts] : null;
}

/** Gives `rate` to every draft in its currency that has none. */
export function applyRate(drafts: readonly ChatDraft[], rate: CurrencyRate): ChatDraft[] {
  return drafts.map((draft) =>
    draft.rate === null && draft.currency === rate.currency ? { ...draft, rate } : draft,
  );
}
