import type {
  CallableContract,
  ContractRequest,
  ContractResponse,
} from '@tallypaw/domain/callable/contract';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { useServices } from '@/hooks/use-services';
import type { CallableError } from '@/lib/services/functions';

export type CallableMutation<Contract extends CallableContract> = UseMutationResult<
  ContractResponse<Contract>,
  CallableError<Contract>,
  ContractRequest<Contract>
>;

/**
 * Returns a mutation that calls the function of `contract`. `error.reason` says why it failed.
 * `prepareCall` runs before each call, and cancels it by rejecting with a `CallableError`.
 */
export function useCallable<Contract extends CallableContract>(
  contract: Contract,
  prepareCall?: () => Promise<void>,
): CallableMutation<Contract> {
  const { functions } = useServices();
  return useMutation({
    mutationKey: [contract.name],
    mutationFn: async (request: ContractRequest<Contract>) => {
      await prepareCall?.();
      return functions.call(contract, request);
    },
  });
}
