import type { CallableContract, ContractRequest } from '@tallypaw/domain/callable/contract';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useAccountSession } from '@/hooks/account/use-account';
import { useServices } from '@/hooks/use-services';
import { CallableError, findFailureReason } from '@/lib/services/functions';

const EXPLAINED_REASONS = [
  'offline',
  'unknown-code',
  'already-member',
  'household-full',
  'not-owner',
  'rate-limited',
] as const;

interface HouseholdCall {
  /** Calls the function and syncs its result. Resolves to whether the call succeeded. */
  call: <Contract extends CallableContract>(
    contract: Contract,
    request: ContractRequest<Contract>,
  ) => Promise<boolean>;
  isPending: boolean;
  failureMessage: string | null;
}

export function useHouseholdCall(): HouseholdCall {
  const { t } = useTranslation('household');
  const { functions } = useServices();
  const session = useAccountSession();

  const { mutateAsync, isPending, error } = useMutation({
    async mutationFn({ contract, request }: { contract: CallableContract; request: unknown }) {
      if (!session.getState().isOnline) throw new CallableError(contract, 'offline');
      // Queued changes must reach the server under the membership in which they were made.
      await session.sync();
      return functions.call(contract, request);
    },
    // A call whose response was lost has still taken effect.
    onSettled: () => session.sync(),
  });

  const reason = findFailureReason(error, EXPLAINED_REASONS);
  return {
    call: (contract, request) =>
      mutateAsync({ contract, request }).then(
        () => true,
        () => false,
      ),
    isPending,
    failureMessage: error === null ? null : t(`failure.${reason ?? 'other'}`),
  };
}
