import type { CurrencyCode } from '@tallypaw/domain/money/currency';
import { createStandardPetContract } from '@tallypaw/domain/pet/pet-contracts';

import { useAccount } from '@/hooks/account/use-account';
import { useServices } from '@/hooks/use-services';

import { useNewPetForm, type NewPetForm } from './use-new-pet-form';

export function useHatchPetViewModel(): { form: NewPetForm; currency: CurrencyCode } {
  const { functions } = useServices();
  const currency = useAccount((state) => state.profile.defaultCurrency);
  const form = useNewPetForm('companion', (request) =>
    functions.call(createStandardPetContract, request),
  );
  return { form, currency };
}
