import {
  COMMON_REFUSAL_REASONS,
  refusalSchema,
  toCallablePayload,
  type CallableContract,
  type ContractRequest,
  type ContractResponse,
} from '@tallypaw/domain/callable/contract';
import { FunctionsError, httpsCallable, type Functions } from 'firebase/functions';

import { CallableError, type FunctionClient } from '@/lib/services/functions';

/** The SDK reports a network failure as `internal`, with HTTP status 0 ending the message. */
const NETWORK_FAILURE_SUFFIX = '[0]';

export function createFunctionClient(functions: Functions): FunctionClient {
  return {
    async call<Contract extends CallableContract>(
      contract: Contract,
      request: ContractRequest<Contract>,
    ): Promise<ContractResponse<Contract>> {
      const timeoutMs = contract.timeoutSeconds * 1000;
      const callFunction = httpsCallable(functions, contract.name, { timeout: timeoutMs });
      let timer: ReturnType<typeof setTimeout> | undefined;
      // The SDK's timeout starts only after it has refreshed the ID token, which can stall too.
      const timeout = new Promise<never>((_, reject) => {
        const error = new FunctionsError('deadline-exceeded', `no response in ${timeoutMs} ms`);
        timer = setTimeout(() => reject(error), timeoutMs);
      });
      try {
        const { data } = await Promise.race([callFunction(toCallablePayload(request)), timeout]);
        return contract.response.parse(data) as ContractResponse<Contract>;
      } catch (error) {
        throw toCallableError(contract, error);
      } finally {
        clearTimeout(timer);
      }
    },
  };
}

function toCallableError(contract: CallableContract, cause: unknown): CallableError {
  if (!(cause instanceof FunctionsError)) {
    return new CallableError(contract, 'server-error', { cause });
  }
  const refusal = refusalSchema.safeParse(cause.details).data;
  if (refusal && [...COMMON_REFUSAL_REASONS, ...contract.reasons].includes(refusal.reason)) {
    const { reason, retryAfterSeconds } = refusal;
    return new CallableError(contract, reason, { retryAfterSeconds, cause });
  }
  if (cause.code === 'functions/deadline-exceeded') {
    return new CallableError(contract, 'timeout', { cause });
  }
  const reason = cause.message.endsWith(NETWORK_FAILURE_SUFFIX) ? 'offline' : 'server-error';
  return new CallableError(contract, reason, { cause });
}
