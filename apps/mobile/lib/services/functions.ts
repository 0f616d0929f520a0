import type {
  CallableContract,
  ContractReason,
  ContractRequest,
  ContractResponse,
} from '@tallypaw/domain/callable/contract';

/** Why a call failed: no usable response arrived, or the function refused the request. */
export type CallableFailureReason<Contract extends CallableContract = CallableContract> =
  'offline' | 'timeout' | 'server-error' | ContractReason<Contract>;

export class CallableError<Contract extends CallableContract = CallableContract> extends Error {
  readonly reason: CallableFailureReason<Contract>;
  /** Set when `reason` is `rate-limited`. */
  readonly retryAfterSeconds: number | undefined;

  constructor(
    contract: Contract,
    reason: CallableFailureReason<Contract>,
    { retryAfterSeconds, cause }: { retryAfterSeconds?: number; cause?: unknown } = {},
  ) {
    super(`${contract.name} failed: ${reason}`, { cause });
    this.name = 'CallableError';
    this.reason = reason;
    this.retryAfterSeconds = retryAfterSeconds;
  }
}

/** Returns the reason of `error` when it is a `CallableError` with one of `reasons`. */
export function findFailureReason<Reason extends string>(
  error: unknown,
  reasons: readonly Reason[],
): Reason | undefined {
  return reasons.find((reason) => error instanceof CallableError && error.reason === reason);
}

export interface FunctionClient {
  /** Calls the Cloud Function that `contract` describes. Rejects only with a `CallableError`. */
  call<Contract extends CallableContract>(
    contract: Contract,
    request: ContractRequest<Contract>,
  ): Promise<ContractResponse<Contract>>;
}
