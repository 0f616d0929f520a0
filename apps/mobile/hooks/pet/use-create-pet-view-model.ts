import type { PetPalette } from '@tallypaw/domain/documents/pet';
import { listCustomBaseForms } from '@tallypaw/domain/pet/companions';
import { FINAL_STAGE, getFormLineage, type StandardFormId } from '@tallypaw/domain/pet/forms';
import { createCustomPetContract } from '@tallypaw/domain/pet/pet-contracts';
import { useState } from 'react';

import { useAccount, useIsPremium } from '@/hooks/account/use-account';
import { useServices } from '@/hooks/use-services';
import { PET_PALETTES, type PetPaletteName } from '@/theme/pet-colors';

import { useNewPetForm, type NewPetForm } from './use-new-pet-form';

interface CreatePetViewModel {
  isPremium: boolean;
  form: NewPetForm;
  baseFormIds: StandardFormId[];
  formId: StandardFormId;
  /** The form that `formId` grows into. Null for the hatchling and for a final form. */
  grownFormId: StandardFormId | null;
  coat: PetPaletteName;
  accent: PetPaletteName;
  palette: PetPalette;
  setFormId: (formId: StandardFormId) => void;
  setCoat: (coat: PetPaletteName) => void;
  setAccent: (accent: PetPaletteName) => void;
}

export function useCreatePetViewModel(): CreatePetViewModel {
  const { functions } = useServices();
  const isPremium = useIsPremium();
  const collectedForms = useAccount((state) => state.profile.collectedForms);
  const [formId, setFormId] = useState<StandardFormId>('c1');
  const [coat, setCoat] = useState<PetPaletteName>('violet');
  const [accent, setAccent] = useState<PetPaletteName>('aqua');
  const palette = { ...PET_PALETTES[coat], accent: PET_PALETTES[accent].dark };
  const form = useNewPetForm('companion', (request) =>
    functions.call(createCustomPetContract, { ...request, formId, palette }),
  );
  const lineage = getFormLineage(formId);
  const finalFormId = lineage && (`${lineage}${FINAL_STAGE}` as const);

  return {
    isPremium,
    form,
    baseFormIds: listCustomBaseForms(collectedForms),
    formId,
    grownFormId: finalFormId === formId ? null : finalFormId,
    coat,
    accent,
    palette,
    setFormId,
    setCoat,
    setAccent,
  };
}
