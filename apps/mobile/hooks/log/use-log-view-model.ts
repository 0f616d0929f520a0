import type { Entry, EntryDraft } from '@tallypaw/domain/documents/entry';
import { isPrivateByDefault, isShownAsPrivate } from '@tallypaw/domain/household/sharing';
import { calculateAmount } from '@tallypaw/domain/logging/calculator';
import { type EntryFormValues, toEntryFormValues } from '@tallypaw/domain/logging/entry-form';
import { hasOperator } from '@tallypaw/domain/logging/keypad';
import { createRateInput } from '@tallypaw/domain/logging/rate-input';
import { formatPlainAmount } from '@tallypaw/domain/money/amount';
import type { CurrencyCode } from '@tallypaw/domain/money/currency';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { useAccountSession, useProfile, useToday } from '@/hooks/account/use-account';
import { useConfirm } from '@/hooks/ui/use-confirm';
import { useMoneyFormat } from '@/hooks/ui/use-money-format';
import { useServices } from '@/hooks/use-services';
import { createKeypadStore, type KeypadStore } from '@/stores/keypad-store';

import { type EntryForm, useEntryForm } from './use-entry-form';
import { useSaveEntry } from './use-save-entry';

export const LOG_MODES = ['simple', 'calculator', 'chat', 'detailed'] as const;
type LogMode = (typeof LOG_MODES)[number];

export interface LogViewModel {
  mode: LogMode;
  /** The chat stays mounted from its first visit, so that switching modes keeps its messages. */
  isChatMounted: boolean;
  keypadStore: KeypadStore;
  form: EntryForm;
  savedEntryId: string | null;
  isSaving: boolean;
  hasSaveFailed: boolean;
  selectMode: (mode: LogMode) => void;
  setHasChatInput: (hasChatInput: boolean) => void;
  /** Asks first when another mode holds input that the save would drop. */
  saveEntry: (draft: EntryDraft) => void;
  submitForm: () => void;
  /** Returns from the Saved view with the typed values intact. */
  resumeEditing: () => void;
  startNewEntry: () => void;
}

/** The entry with `copyEntryId` prefills Detailed mode for "Log again". */
export function useLogViewModel(copyEntryId: string | undefined): LogViewModel {
  const { t } = useTranslation(['log', 'common']);
  const confirm = useConfirm();
  const session = useAccountSession();
  const [copiedEntry] = useState(() => (copyEntryId ? session.findEntry(copyEntryId) : undefined));
  const profile = useProfile();
  const today = useToday();
  const { haptics } = useServices();
  const { decimalMark } = useMoneyFormat();
  const { saveState, saveEntry, resumeEditing } = useSaveEntry();
  const [mode, setMode] = useState<LogMode>(copiedEntry ? 'detailed' : 'simple');
  const [isChatMounted, setIsChatMounted] = useState(false);
  const [hasChatInput, setHasChatInput] = useState(false);
  const [keypadStore] = useState(createKeypadStore);

  function createEmptyValues(currency: CurrencyCode): EntryFormValues {
    return {
      amountText: '',
      rate: createRateInput(currency, profile, decimalMark),
      categoryId: null,
      date: today,
      note: '',
      paymentMethod: null,
      items: [],
      isRefund: false,
      isPrivate: isPrivateByDefault(profile),
    };
  }

  function createCopiedValues(entry: Entry): EntryFormValues {
    return {
      ...toEntryFormValues(entry, decimalMark),
      rate: createRateInput(entry.currency, profile, decimalMark),
      date: today,
      isPrivate: isShownAsPrivate(entry, profile),
    };
  }

  const form = useEntryForm(
    copiedEntry ? createCopiedValues(copiedEntry) : createEmptyValues(profile.defaultCurrency),
  );

  /** Hands the keypad's result to a mode that cannot show an expression. */
  function transferAmount(targetMode: LogMode): void {
    const { expression } = keypadStore.getState();
    const { currency } = form.getValues('rate');
    const result = calculateAmount(expression, currency);
    if (!result.isValid) return;

    if (targetMode === 'simple' && hasOperator(expression)) {
      keypadStore.setState({ expression: formatPlainAmount(result.amountMinor, currency) });
    }
    if (targetMode === 'detailed' && form.getValues('amountText') === '') {
      const amountText = formatPlainAmount(result.amountMinor, currency, decimalMark);
      form.setValue('amountText', amountText, { shouldDirty: true });
    }
  }

  function selectMode(selectedMode: LogMode): void {
    Keyboard.dismiss();
    transferAmount(selectedMode);
    if (selectedMode === 'chat') setIsChatMounted(true);
    setMode(selectedMode);
  }

  /** Detailed's amount and category do not count, because a keypad save has its own. */
  function hasTypedDetails(): boolean {
    const { note, items, date, paymentMethod, isRefund } = form.getValues();
    return note !== '' || items.length > 0 || date !== today || paymentMethod !== null || isRefund;
  }

  function findDroppedInput(): 'chat' | 'detailed' | 'both' | null {
    const dropsDetails = mode !== 'detailed' && hasTypedDetails();
    if (hasChatInput) return dropsDetails ? 'both' : 'chat';
    return dropsDetails ? 'detailed' : null;
  }

  async function confirmAndSave(draft: EntryDraft): Promise<void> {
    const droppedInput = findDroppedInput();
    const isConfirmed =
      droppedInput === null ||
      (await confirm({
        title: t('droppedInput.title'),
        message: t(`droppedInput.${droppedInput}`),
        confirmLabel: t('droppedInput.confirm'),
        cancelLabel: t('common:discardChanges.keepEditing'),
        isDestructive: true,
      }));
    if (isConfirmed) saveEntry(draft);
  }

  function submitForm(): void {
    void form.handleSubmit(
      (fields) => confirmAndSave({ ...fields, mode: 'detailed' }),
      () => haptics.play('error'),
    )();
  }

  function startNewEntry(): void {
    keypadStore.setState(keypadStore.getInitialState());
    form.reset(createEmptyValues(form.getValues('rate').currency));
    resumeEditing();
  }

  return {
    mode,
    isChatMounted,
    keypadStore,
    form,
    savedEntryId: saveState.status === 'saved' ? saveState.entryId : null,
    isSaving: saveState.status === 'saving',
    hasSaveFailed: saveState.status === 'failed',
    selectMode,
    setHasChatInput,
    saveEntry: (draft) => void confirmAndSave(draft),
    submitForm,
    resumeEditing,
    startNewEntry,
  };
}
