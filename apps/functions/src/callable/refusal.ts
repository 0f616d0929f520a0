import type {
  CallableContract,
  CommonRefusalReason,
  ContractReason,
  Refusal,
} from '@tallypaw/domain/callable/contract';
import { HttpsError, type FunctionsErrorCode } from 'firebase-functions/https';

const ERROR_CODE_BY_REASON: Record<CommonRefusalReason, FunctionsErrorCode> = {
  unauthenticated: 'unauthenticated',
  'invalid-request': 'invalid-argument',
  'rate-limited': 'resource-exhausted',
  'premium-required': 'permission-denied',
};

/** Creates the error for a reason that every contract shares. */
export function createCommonRefusal(
  reason: CommonRefusalReason,
  message: string,
  retryAfterSeconds?: number,
): HttpsError {
  const refusal: Refusal =
    retryAfterSeconds === undefined ? { reason } : { reason, retryAfterSeconds };
  return new HttpsError(ERROR_CODE_BY_REASON[reason], message, refusal);
}

/** Creates the error that the app receives as a `CallableError` with this `reason`. */
export function createRefusal<Contract extends CallableContract>(
  contract: Contract,
  reason: ContractReason<Contract>,
): HttpsError {
  const refusal: Refusal = { reason };
  return new HttpsError('failed-precondition', `${contract.name} refused: ${reason}`, refusal);
}
