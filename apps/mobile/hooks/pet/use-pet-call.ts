import { MAX_PET_COUNT } from '@tallypaw/domain/pet/companions';
import {
  createCustomPetContract,
  createStandardPetContract,
  fusePetsContract,
} from '@tallypaw/domain/pet/pet-contracts';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useAccountSession } from '@/hooks/account/use-account';
import { findFailureReason } from '@/lib/services/functions';

const EXPLAINED_REASONS = [
  ...createStandardPetContract.reasons,
  ...createCustomPetContract.reasons,
  ...fusePetsContract.reasons,
  'premium-required',
  'rate-limited',
  'offline',
] as const;

/** The state and handler of a button that calls the server. */
export interface Submission {
  isLoading: boolean;
  errorMessage: string | undefined;
  onPress: () => void;
}

interface PetCall<Input, Result> extends Omit<Submission, 'onPress'> {
  result: Result | undefined;
  /** `onSuccess` is skipped when the screen has closed. */
  start: (input: Input, onSuccess?: (result: Result) => void) => void;
  reset: () => void;
}

/** Runs `callFunction` after a sync, because the server decides by the pets that it has stored. */
export function usePetCall<Input, Result>(
  callFunction: (input: Input) => Promise<Result>,
): PetCall<Input, Result> {
  const { t } = useTranslation('pet');
  const session = useAccountSession();
  const { data, error, isPending, mutate, reset } = useMutation({
    mutationFn: async (input: Input) => {
      await session.sync();
      return callFunction(input);
    },
  });
  const reason = findFailureReason(error, EXPLAINED_REASONS);

  return {
    result: data,
    isLoading: isPending,
    errorMessage: error ? t(`errors.${reason ?? 'other'}`, { max: MAX_PET_COUNT }) : undefined,
    start: (input, onSuccess) => mutate(input, { onSuccess }),
    reset,
  };
}
