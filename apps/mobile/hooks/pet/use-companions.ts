import type { Pet } from '@tallypaw/domain/documents/pet';
import { canHatchPet } from '@tallypaw/domain/pet/companions';

import { useAccount } from '@/hooks/account/use-account';

export function useCompanions(): { pets: readonly Pet[]; hasEgg: boolean } {
  const pets = useAccount((state) => state.pets);
  return { pets, hasEgg: canHatchPet(pets) };
}
