import {
  toCallablePayload,
  type CallableContract,
  type ContractRequest,
  type ContractResponse,
} from '@tallypaw/domain/callable/contract';
import type { CallableFunction, CallableRequest } from 'firebase-functions/https';

export interface Caller {
  /** Null calls without signing in. */
  user: { uid: string; email?: string } | null;
  clientAddress?: string;
}

/** Runs the handler of `contract` in this process, as the Functions runtime would for `caller`. */
export async function runFunction<Contract extends CallableContract>(
  functions: Record<string, unknown>,
  { user, clientAddress }: Caller,
  contract: Contract,
  request: ContractRequest<Contract>,
): Promise<ContractResponse<Contract>> {
  const callable = functions[contract.name] as CallableFunction<unknown, unknown> | undefined;
  if (!callable) throw new Error(`createFunctions returns no function named ${contract.name}`);
  const response = await callable.run({
    data: toCallablePayload(request),
    auth: user ? { uid: user.uid, token: { email: user.email } } : undefined,
    rawRequest: { headers: {}, ip: clientAddress },
  } as CallableRequest<unknown>);
  return contract.response.parse(response) as ContractResponse<Contract>;
}
