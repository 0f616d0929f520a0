import type {
  CallableContract,
  ContractRequest,
  ContractResponse,
} from '@tallypaw/domain/callable/contract';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { useAccountSession } from '@/hooks/account/use-account';
import { useServices } from '@/hooks/use-services';
import { CallableError } from '@/lib/services/functions';

/** Like `useCallable`, for a function that reads the user's entries: the outbox is pushed first. */
export function useSyncedCallable<Contract extends CallableContract>(
  contract: Contract,
): UseMutationResult<
  ContractResponse<Contract>,
  CallableError<Contract>,
  ContractRequest<Contract>
> {
  const session = useAccountSession();
  const { functions } = useServices();
  return useMutation({
    mutationKey: [contract.name],
    mutationFn: async (request: ContractRequest<Contract>) => {
      if (!(await session.sync())) {
        throw new CallableError(contract, session.getState().isOnline ? 'server-error' : 'offline');
      }
      return functions.call(contract, request);
    },
  });
}
