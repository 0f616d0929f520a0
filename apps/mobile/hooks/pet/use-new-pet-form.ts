import { StackActions, useNavigation } from '@react-navigation/native';
import type { Personality } from '@tallypaw/domain/documents/pet';
import type { NewPetRequest, NewPetResponse } from '@tallypaw/domain/pet/pet-contracts';
import { useState } from 'react';
import { useFormState, type Control } from 'react-hook-form';

import { useAccountSession, useActivePet } from '@/hooks/account/use-account';
import { useDiscardGuard } from '@/hooks/ui/use-discard-guard';
import { useServices } from '@/hooks/use-services';

import { usePetCall, type Submission } from './use-pet-call';
import { usePetNameForm, type PetNameValues } from './use-pet-name-form';
import type { RevealOccasion, RevealParams } from './use-reveal-view-model';

export interface NewPetForm {
  control: Control<PetNameValues>;
  personality: Personality;
  setPersonality: (personality: Personality) => void;
  submission: Submission;
}

/** What hatching, creating and fusing share: the name, the call, and the reveal that follows. */
export function useNewPetForm(
  occasion: RevealOccasion,
  createPet: (request: NewPetRequest) => Promise<NewPetResponse>,
): NewPetForm {
  const navigation = useNavigation();
  const { createId } = useServices();
  const session = useAccountSession();
  const activePet = useActivePet();
  const [petId] = useState(createId);
  const [personality, setPersonality] = useState(activePet.personality);
  const { control, handleSubmit } = usePetNameForm('');
  const { isDirty } = useFormState({ control });
  const { allowLeave } = useDiscardGuard(isDirty);

  const call = usePetCall(async (name: string) => {
    const pet = await createPet({ petId, name, personality });
    await session.sync();
    return pet;
  });

  function showReveal(pet: NewPetResponse): void {
    const params: RevealParams = { occasion, pet };
    allowLeave();
    navigation.dispatch(StackActions.replace('Reveal', params));
  }

  const submitForm = handleSubmit(({ name }) => call.start(name, showReveal));
  return {
    control,
    personality,
    setPersonality,
    submission: {
      isLoading: call.isLoading,
      errorMessage: call.errorMessage,
      onPress: () => void submitForm(),
    },
  };
}
