import { enforceRateLimit, type RateLimit } from '../callable/rate-limit';
import type { FunctionDependencies } from '../dependencies';
import { computeKeyedHash } from './keyed-hash';

/** Per IP address and function. Many phones can share one address behind a carrier's NAT. */
const CLIENT_RATE_LIMIT: RateLimit = { maxCalls: 20, windowSeconds: 600 };

/** Limits a function that needs no sign-in. */
export function enforceClientRateLimit(
  dependencies: FunctionDependencies,
  functionName: string,
  clientAddress: string,
): Promise<void> {
  const key = `${functionName}_${computeKeyedHash(dependencies, `client:${clientAddress}`)}`;
  return enforceRateLimit(dependencies, { key, ownerId: null }, CLIENT_RATE_LIMIT);
}
