import type {
  CallableContract,
  ContractRequest,
  ContractResponse,
} from '@tallypaw/domain/callable/contract';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { useServices } from '@/hooks/use-services';
import type { CallableError } from '@/lib/services/functions';

/** Returns a mutation that calls the function of `contract`. `error.reason` says why it failed. */
export function useCallable<Contract extends CallableContract>(
  contract: Contract,
): UseMutationResult<
  ContractResponse<Contract>,
  CallableError<Contract>,
  ContractRequest<Contract>
> {
  const { functions } = useServices();
  return useMutation({
    mutationKey: [contract.name],
    mutationFn: (request: ContractRequest<Contract>) => functions.call(contract, request),
  });
}
