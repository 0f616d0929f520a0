import type { Pet } from '@tallypaw/domain/documents/pet';
import { useState } from 'react';
import { useFormState, type Control } from 'react-hook-form';

import { useAccountSession } from '@/hooks/account/use-account';
import { useConfirmDiscard } from '@/hooks/ui/use-discard-guard';

import { usePetNameForm, type PetNameValues } from './use-pet-name-form';

interface RenameViewModel {
  control: Control<PetNameValues>;
  hasSaveFailed: boolean;
  saveName: () => Promise<void>;
  closeSheet: () => Promise<void>;
}

export function useRenameViewModel(pet: Pet, onClose: () => void): RenameViewModel {
  const session = useAccountSession();
  const confirmDiscard = useConfirmDiscard();
  const { control, handleSubmit } = usePetNameForm(pet.name);
  const { isDirty } = useFormState({ control });
  const [hasSaveFailed, setHasSaveFailed] = useState(false);

  const saveName = handleSubmit((changes) =>
    session
      .dispatch({ type: 'updatePet', petId: pet.id, changes })
      .then(onClose, () => setHasSaveFailed(true)),
  );

  return {
    control,
    hasSaveFailed,
    saveName: () => saveName(),
    closeSheet: async () => {
      if (!isDirty || (await confirmDiscard())) onClose();
    },
  };
}
