import type { Entry } from '../documents/entry';

/** A note, description or item label, and the category that it is saved under. */
export interface CategorizedText {
  text: string;
  categoryId: string;
}

const MAX_HISTORY_ENTRY_COUNT = 1500;

/** Lists the notes and item labels of the latest `entries`, which must be ordered newest first. */
export function listCategorizedTexts(entries: readonly Entry[]): CategorizedText[] {
  return (
    entries
      // 'other' is an import's fallback category, not the user's choice.
      .filter((entry) => entry.mode !== 'import' || entry.categoryId !== 'other')
      .slice(0, MAX_HISTORY_ENTRY_COUNT)
      .flatMap(({ note, categoryId, items }) => [
        { text: note, categoryId },
        ...items.map((item) => ({ text: item.label, categoryId: item.categoryId })),
      ])
  );
}
