import { useNavigation } from '@react-navigation/native';
import type { Entry } from '@tallypaw/domain/documents/entry';
import { isShownAsPrivate } from '@tallypaw/domain/household/sharing';
import { type EntryFormFields, toEntryFormValues } from '@tallypaw/domain/logging/entry-form';
import { useMutation } from '@tanstack/react-query';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useAccountSession, useProfile } from '@/hooks/account/use-account';
import { useDeleteEntry } from '@/hooks/entries/use-delete-entry';
import { useDiscardGuard } from '@/hooks/ui/use-discard-guard';
import { useMoneyFormat } from '@/hooks/ui/use-money-format';
import { useToast } from '@/hooks/ui/use-toast';
import { useServices } from '@/hooks/use-services';
import { updateEntry } from '@/stores/entry-actions';

import { type EntryForm, useEntryForm } from './use-entry-form';

interface EditEntryViewModel {
  form: EntryForm;
  isSaving: boolean;
  hasSaveFailed: boolean;
  submitForm: () => void;
  removeEntry: () => Promise<void>;
}

/** `entry` is the version that editing started from. Only fields that differ from it are saved. */
export function useEditEntryViewModel(entry: Entry): EditEntryViewModel {
  const { t } = useTranslation('log');
  const navigation = useNavigation();
  const session = useAccountSession();
  const profile = useProfile();
  const { haptics } = useServices();
  const { showToast } = useToast();
  const { decimalMark } = useMoneyFormat();
  const deleteEntry = useDeleteEntry();
  const form = useEntryForm({
    ...toEntryFormValues(entry, decimalMark),
    isPrivate: isShownAsPrivate(entry, profile),
  });
  const { isDirty } = useFormState({ control: form.control });
  const { allowLeave } = useDiscardGuard(isDirty);

  function closeScreen(): void {
    allowLeave();
    if (navigation.isFocused()) navigation.goBack();
  }

  const save = useMutation({
    mutationFn: (fields: EntryFormFields) => updateEntry(session, entry, fields),
    onSuccess: () => {
      haptics.play('success');
      showToast({ message: t('form.updated') });
      closeScreen();
    },
    onError: () => haptics.play('error'),
  });

  function submitForm(): void {
    void form.handleSubmit(
      (fields) => save.mutate(fields),
      () => haptics.play('error'),
    )();
  }

  async function removeEntry(): Promise<void> {
    if (await deleteEntry(entry)) closeScreen();
  }

  return { form, isSaving: save.isPending, hasSaveFailed: save.isError, submitForm, removeEntry };
}
