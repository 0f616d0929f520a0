import { StackActions, useNavigation } from '@react-navigation/native';
import { getFormLineage } from '@tallypaw/domain/pet/forms';
import type { NewPetResponse } from '@tallypaw/domain/pet/pet-contracts';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '@/hooks/use-services';

import { useFormLabels } from './use-form-labels';

export type RevealOccasion = 'evolution' | 'fusion' | 'companion';

/** The pet is passed by value, because a new one may not have been pulled from the server yet. */
export type RevealParams = { occasion: RevealOccasion; pet: NewPetResponse };

interface RevealText {
  label: string;
  title: string;
  message: string;
}

interface RevealViewModel extends RevealText {
  hasCard: boolean;
  openCard: () => void;
  closeReveal: () => void;
}

export function useRevealViewModel({ occasion, pet }: RevealParams): RevealViewModel {
  const { t } = useTranslation('pet');
  const navigation = useNavigation();
  const { haptics } = useServices();
  const { getFormName, getStageLabel } = useFormLabels();
  const { name, formId } = pet;
  const form = getFormName(formId);
  const lineage = getFormLineage(formId);

  useEffect(() => haptics.play('success'), [haptics]);

  function getText(): RevealText {
    const label = getStageLabel(formId);
    if (occasion === 'evolution' && lineage !== null) {
      const message = t(`reveal.evolution.${lineage}`, { name });
      return { label, title: t('reveal.title', { name: form }), message };
    }
    const title = t('reveal.title', { name });
    return occasion === 'fusion'
      ? { label, title, message: t('reveal.fusion', { form }) }
      : { label: t('reveal.companionLabel'), title, message: t('reveal.companion', { name }) };
  }

  return {
    ...getText(),
    hasCard: occasion !== 'companion',
    openCard: () => navigation.dispatch(StackActions.replace('PictureBook', { formId })),
    closeReveal: () => navigation.goBack(),
  };
}
