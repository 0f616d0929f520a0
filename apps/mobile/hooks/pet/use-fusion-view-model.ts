import type { ContractResponse } from '@tallypaw/domain/callable/contract';
import type { Pet } from '@tallypaw/domain/documents/pet';
import { fusePetsContract, previewFusionContract } from '@tallypaw/domain/pet/pet-contracts';
import { STAGE_THRESHOLDS } from '@tallypaw/domain/pet/progress';
import { shareCodeSchema } from '@tallypaw/domain/pet/share-code';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useActivePet, useIsPremium } from '@/hooks/account/use-account';
import { useServices } from '@/hooks/use-services';

import { useNewPetForm, type NewPetForm } from './use-new-pet-form';
import { usePetCall, type Submission } from './use-pet-call';

interface FusionViewModel {
  isPremium: boolean;
  pet: Pet;
  /** The XP that the pet lacks to reach stage 1. */
  missingXp: number;
  codeText: string;
  codeError: string | undefined;
  changeCode: (text: string) => void;
  lookup: Submission;
  preview: ContractResponse<typeof previewFusionContract> | undefined;
  clearPreview: () => void;
  form: NewPetForm;
}

export function useFusionViewModel(): FusionViewModel {
  const { t } = useTranslation('pet');
  const { functions } = useServices();
  const isPremium = useIsPremium();
  // The fused pet becomes the active one before this screen closes, so the parent is kept.
  const [pet] = useState(useActivePet());
  const [codeText, setCodeText] = useState('');
  const [isCodeInvalid, setIsCodeInvalid] = useState(false);
  const previewCall = usePetCall((shareCode: string) =>
    functions.call(previewFusionContract, { shareCode }),
  );
  const form = useNewPetForm('fusion', (request) =>
    functions.call(fusePetsContract, { ...request, shareCode: codeText }),
  );

  function lookUpCode(): void {
    const { data: shareCode } = shareCodeSchema.safeParse(codeText);
    setIsCodeInvalid(shareCode === undefined);
    if (shareCode !== undefined) previewCall.start(shareCode);
  }

  return {
    isPremium,
    pet,
    missingXp: Math.max(0, STAGE_THRESHOLDS[1] - pet.xp),
    codeText,
    codeError: isCodeInvalid ? t('fusion.codeInvalid') : undefined,
    changeCode: (text) => {
      setCodeText(text);
      setIsCodeInvalid(false);
      previewCall.reset();
    },
    lookup: {
      isLoading: previewCall.isLoading,
      errorMessage: previewCall.errorMessage,
      onPress: lookUpCode,
    },
    preview: previewCall.result,
    clearPreview: previewCall.reset,
    form,
  };
}
