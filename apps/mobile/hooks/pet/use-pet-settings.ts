import type { Personality, Pet } from '@tallypaw/domain/documents/pet';
import type { CurrencyCode } from '@tallypaw/domain/money/currency';
import type { Mutation } from '@tallypaw/domain/mutations/mutation';

import { useAccountSession, useActivePet, useProfile } from '@/hooks/account/use-account';

import { usePetChange } from './use-pet-change';

interface PetSettings {
  pet: Pet;
  currency: CurrencyCode;
  reminderTime: string | null;
  setPersonality: (personality: Personality) => void;
  setActivePet: (activePetId: string) => void;
  setReminderTime: (reminderTime: string | null) => void;
}

/** The choices about the pet that are saved as soon as they are made. */
export function usePetSettings(): PetSettings {
  const session = useAccountSession();
  const pet = useActivePet();
  const { defaultCurrency, reminderTime } = useProfile();
  const awaitChange = usePetChange();
  const saveChange = (mutation: Mutation): void => void awaitChange(session.dispatch(mutation));

  return {
    pet,
    currency: defaultCurrency,
    reminderTime,
    setPersonality: (personality) =>
      saveChange({ type: 'updatePet', petId: pet.id, changes: { personality } }),
    setActivePet: (activePetId) => saveChange({ type: 'updateSettings', changes: { activePetId } }),
    setReminderTime: (time) =>
      saveChange({ type: 'updateSettings', changes: { reminderTime: time } }),
  };
}
