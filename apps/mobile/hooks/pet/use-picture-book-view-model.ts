import type { Profile } from '@tallypaw/domain/documents/profile';
import type { FormId } from '@tallypaw/domain/pet/forms';
import { getNextStage } from '@tallypaw/domain/pet/growth';
import { useState } from 'react';

import { useAccount, useActivePet } from '@/hooks/account/use-account';

import { useFormCounts, type FormCounts } from './use-form-counts';

interface PictureBookViewModel {
  collectedForms: Profile['collectedForms'];
  formCounts: FormCounts;
  /** The XP until the active pet evolves. Undefined at the final stage. */
  remainingXp: number | undefined;
  openFormId: FormId | undefined;
  setOpenFormId: (formId: FormId | undefined) => void;
}

export function usePictureBookViewModel(initialFormId: FormId | undefined): PictureBookViewModel {
  const pet = useActivePet();
  const collectedForms = useAccount((state) => state.profile.collectedForms);
  const formCounts = useFormCounts();
  const [openFormId, setOpenFormId] = useState(initialFormId);
  const remainingXp = getNextStage(pet)?.remainingXp;

  return { collectedForms, formCounts, remainingXp, openFormId, setOpenFormId };
}
