import type { Pet } from '@tallypaw/domain/documents/pet';

import {
  useAccount,
  useAccountSession,
  useActivePet,
  useIsPremium,
} from '@/hooks/account/use-account';
import { useServices } from '@/hooks/use-services';
import { feedPet } from '@/stores/reward-actions';

import { useCompanions } from './use-companions';
import { useFormCounts, type FormCounts } from './use-form-counts';
import { usePetBehavior, type PetBehavior } from './use-pet-behavior';
import { usePetChange } from './use-pet-change';
import { useStreak } from './use-streak';

interface PetViewModel extends Omit<PetBehavior, 'showReaction'> {
  pet: Pet;
  food: number;
  isTodayLogged: boolean;
  isPremium: boolean;
  formCounts: FormCounts;
  petCount: number;
  hasEgg: boolean;
  feedPet: () => Promise<void>;
}

export function usePetViewModel(): PetViewModel {
  const { haptics } = useServices();
  const session = useAccountSession();
  const pet = useActivePet();
  const food = useAccount((state) => state.profile.food);
  const isPremium = useIsPremium();
  const streak = useStreak();
  const formCounts = useFormCounts();
  const { pets, hasEgg } = useCompanions();
  const { showReaction, ...behavior } = usePetBehavior('neutral');
  const awaitChange = usePetChange();

  return {
    ...behavior,
    pet,
    food,
    isTodayLogged: streak.status === 'done',
    isPremium,
    formCounts,
    petCount: pets.length,
    hasEgg,
    feedPet: async () => {
      if (!(await awaitChange(feedPet(session)))) return;
      haptics.play('success');
      showReaction('eating');
    },
  };
}
