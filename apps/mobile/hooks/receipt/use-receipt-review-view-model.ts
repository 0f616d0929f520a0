import { isPrivateByDefault } from '@tallypaw/domain/household/sharing';
import { createEntryFormSchema, type EntryFormValues } from '@tallypaw/domain/logging/entry-form';
import { createRateInput } from '@tallypaw/domain/logging/rate-input';
import { formatPlainAmount } from '@tallypaw/domain/money/amount';
import {
  calculateDraftSum,
  createReceiptDraft,
  toEntryValues,
  type DraftItem,
  type ReceiptDraft,
} from '@tallypaw/domain/receipt/receipt-draft';
import type { ReceiptReading } from '@tallypaw/domain/recognition/recognition-contracts';
import type { CategorySuggester } from '@tallypaw/domain/suggestion/category-suggester';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAccountSession, useProfile, useToday } from '@/hooks/account/use-account';
import { useEntryErrorMessage } from '@/hooks/log/use-entry-error-message';
import { useSaveEntry } from '@/hooks/log/use-save-entry';
import { useMoneyFormat } from '@/hooks/ui/use-money-format';
import { useToast } from '@/hooks/ui/use-toast';
import { useServices } from '@/hooks/use-services';
import { createReceiptKey, queueReceiptImage } from '@/stores/receipt-images';

/** The sheet that is open. An item without an amount is a new one. */
type ReviewEditor = { type: 'details' } | { type: 'totals' } | { type: 'item'; item: DraftItem };

export interface ReceiptReviewViewModel {
  draft: ReceiptDraft;
  editor: ReviewEditor | null;
  /** Empty until the user first confirms. */
  errors: Partial<Record<keyof EntryFormValues, string>>;
  savedEntryId: string | null;
  isSaving: boolean;
  hasSaveFailed: boolean;
  openEditor: (editor: ReviewEditor) => void;
  closeEditor: () => void;
  /** Applies `changes` and closes the editor. */
  updateDraft: (changes: Partial<ReceiptDraft>) => void;
  addItem: () => void;
  saveItem: (item: DraftItem) => void;
  removeItem: (itemId: string) => void;
  acceptSumAsTotal: () => void;
  confirmReceipt: () => void;
  resumeEditing: () => void;
}

export function useReceiptReviewViewModel(
  { receipt, redactedImageBase64 }: ReceiptReading,
  suggestCategory: CategorySuggester,
): ReceiptReviewViewModel {
  const { t } = useTranslation('receipt');
  const session = useAccountSession();
  const profile = useProfile();
  const today = useToday();
  const { mediaStore, haptics, createId } = useServices();
  const { decimalMark } = useMoneyFormat();
  const { showToast } = useToast();
  const getErrorMessage = useEntryErrorMessage();
  const { saveState, saveEntry, resumeEditing } = useSaveEntry();
  const [receiptKey] = useState(() => createReceiptKey(session));
  const [editor, setEditor] = useState<ReviewEditor | null>(null);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const [draft, setDraft] = useState(() =>
    createReceiptDraft(receipt, {
      today,
      suggestCategory,
      rate: createRateInput(receipt.currency ?? profile.defaultCurrency, profile, decimalMark),
      isPrivate: isPrivateByDefault(profile),
    }),
  );

  const validation = createEntryFormSchema(today, decimalMark, getErrorMessage).safeParse(
    toEntryValues(draft, decimalMark),
  );
  const issues = isSubmitted ? (validation.error?.issues ?? []) : [];

  function updateDraft(changes: Partial<ReceiptDraft>): void {
    setDraft({ ...draft, ...changes });
    setEditor(null);
  }

  function addItem(): void {
    const item = {
      id: createId(),
      label: '',
      amount: '',
      categoryId: draft.categoryId,
      isDoubtful: false,
    };
    setEditor({ type: 'item', item });
  }

  function saveItem(item: DraftItem): void {
    const isNew = !draft.items.some(({ id }) => id === item.id);
    const replacedItems = draft.items.map((existing) =>
      existing.id === item.id ? item : existing,
    );
    updateDraft({ items: isNew ? [...draft.items, item] : replacedItems });
  }

  function acceptSumAsTotal(): void {
    const total = formatPlainAmount(calculateDraftSum(draft), draft.rate.currency);
    updateDraft({ total, isTotalDoubtful: false });
  }

  function confirmReceipt(): void {
    if (draft.total === null) return setEditor({ type: 'totals' });
    setIsSubmitted(true);
    if (!validation.success) return haptics.play('error');

    const entry = { ...validation.data, mode: 'receipt' as const };
    queueReceiptImage(session, mediaStore, receiptKey, redactedImageBase64).then(
      () => saveEntry({ ...entry, receiptKey }),
      () => {
        showToast({ message: t('review.imageNotKept') });
        saveEntry(entry);
      },
    );
  }

  return {
    draft,
    editor,
    errors: Object.fromEntries(issues.map(({ path, message }) => [path[0], message])),
    savedEntryId: saveState.status === 'saved' ? saveState.entryId : null,
    isSaving: saveState.status === 'saving',
    hasSaveFailed: saveState.status === 'failed',
    openEditor: setEditor,
    closeEditor: () => setEditor(null),
    updateDraft,
    addItem,
    saveItem,
    removeItem: (itemId) => updateDraft({ items: draft.items.filter(({ id }) => id !== itemId) }),
    acceptSumAsTotal,
    confirmReceipt,
    resumeEditing,
  };
}
