import { toCallablePayload, type CallableContract } from '@tallypaw/domain/callable/contract';
import {
  onCall,
  type CallableFunction,
  type CallableOptions,
  type CallableRequest,
} from 'firebase-functions/https';
import { z } from 'zod';

import type { FunctionDependencies } from '../dependencies';
import { getClientAddress } from './client-address';
import { enforceRateLimit, type RateLimit } from './rate-limit';
import { createCommonRefusal } from './refusal';

export type Callable = CallableFunction<unknown, Promise<unknown>>;

type RuntimeOptions = Pick<CallableOptions, 'memory' | 'concurrency' | 'cpu' | 'timeoutSeconds'>;
type ParsedRequest<Contract extends CallableContract> = z.output<Contract['request']>;
type HandlerResult<Contract extends CallableContract> = Promise<z.input<Contract['response']>>;

interface SignedInCall<Contract extends CallableContract> {
  uid: string;
  email: string | null;
  request: ParsedRequest<Contract>;
}

interface PublicCall<Contract extends CallableContract> {
  clientAddress: string;
  request: ParsedRequest<Contract>;
}

/** Defines a function for signed-in users, with validated payloads and a rate limit per user. */
export function defineCallable<Contract extends CallableContract>(
  dependencies: FunctionDependencies,
  contract: Contract,
  { rateLimit, ...runtimeOptions }: RuntimeOptions & { rateLimit: RateLimit },
  handleCall: (call: SignedInCall<Contract>) => HandlerResult<Contract>,
): Callable {
  return onCall(runtimeOptions, async ({ auth, data }: CallableRequest<unknown>) => {
    if (!auth) {
      throw createCommonRefusal('unauthenticated', `${contract.name} requires a signed-in user`);
    }
    const { uid, token } = auth;
    const request = parseRequest(contract, data);
    const key = `${contract.name}_${uid}`;
    await enforceRateLimit(dependencies, { key, ownerId: uid }, rateLimit);
    const response = await handleCall({ uid, email: token.email ?? null, request });
    return toCallablePayload(contract.response.parse(response));
  });
}

/** Defines a function that needs no sign-in. `handleCall` must enforce its own rate limits. */
export function definePublicCallable<Contract extends CallableContract>(
  contract: Contract,
  handleCall: (call: PublicCall<Contract>) => HandlerResult<Contract>,
): Callable {
  return onCall(async ({ data, rawRequest }: CallableRequest<unknown>) => {
    const request = parseRequest(contract, data);
    const response = await handleCall({ clientAddress: getClientAddress(rawRequest), request });
    return toCallablePayload(contract.response.parse(response));
  });
}

function parseRequest<Contract extends CallableContract>(
  contract: Contract,
  data: unknown,
): ParsedRequest<Contract> {
  const result = contract.request.safeParse(data);
  if (!result.success) {
    throw createCommonRefusal('invalid-request', z.prettifyError(result.error));
  }
  return result.data as ParsedRequest<Contract>;
}
