import { StackActions, useNavigation } from '@react-navigation/native';
import type { EntryFormFields } from '@tallypaw/domain/logging/entry-form';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import { useLogEntries } from '@/hooks/pet/use-log-entries';
import { useDiscardGuard } from '@/hooks/ui/use-discard-guard';
import { useServices } from '@/hooks/use-services';

export interface VoiceReviewViewModel {
  /** The index of the purchase on screen. */
  index: number;
  isLast: boolean;
  isSaving: boolean;
  hasSaveFailed: boolean;
  savePurchase: (fields: EntryFormFields) => void;
  skipPurchase: () => void;
}

/** Steps through the `purchaseCount` purchases of one recording, and ends in the Saved view. */
export function useVoiceReviewViewModel(purchaseCount: number): VoiceReviewViewModel {
  const navigation = useNavigation();
  const { haptics } = useServices();
  const { logEntries } = useLogEntries();
  const { allowLeave } = useDiscardGuard(true);
  const [index, setIndex] = useState(0);
  const [savedEntryId, setSavedEntryId] = useState<string>();
  const isLast = index === purchaseCount - 1;

  function showNextPurchase(entryId: string | undefined): void {
    if (isLast) {
      allowLeave();
      navigation.dispatch(
        entryId ? StackActions.replace('Saved', { entryId }) : StackActions.pop(),
      );
      return;
    }
    setSavedEntryId(entryId);
    setIndex(index + 1);
  }

  const saving = useMutation({
    mutationFn: (fields: EntryFormFields) => logEntries([{ ...fields, mode: 'voice' }]),
    onSuccess: ([result]) => showNextPurchase(result?.entry.id),
    onError: () => haptics.play('error'),
  });

  return {
    index,
    isLast,
    isSaving: saving.isPending,
    hasSaveFailed: saving.isError,
    savePurchase: saving.mutate,
    skipPurchase: () => {
      saving.reset();
      showNextPurchase(savedEntryId);
    },
  };
}
