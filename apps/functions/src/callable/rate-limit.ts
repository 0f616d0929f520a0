import { addSeconds, differenceInSeconds } from 'date-fns';
import type { Timestamp } from 'firebase-admin/firestore';

import type { FunctionDependencies } from '../dependencies';
import { createCommonRefusal } from './refusal';

/** One counter per key. A TTL policy on `expiresAt` removes the counters of past windows. */
export const RATE_LIMITS_COLLECTION = 'rateLimits';

export interface RateLimit {
  maxCalls: number;
  windowSeconds: number;
}

interface RateLimitCounter {
  ownerId: string | null;
  callCount: number;
  expiresAt: Timestamp;
}

/**
 * Counts one call against `key` in a fixed window, with one read and at most one write, and throws
 * a `rate-limited` refusal past `maxCalls`. Account deletion finds counters by `ownerId`.
 */
export async function enforceRateLimit(
  { firestore, clock }: FunctionDependencies,
  { key, ownerId }: { key: string; ownerId: string | null },
  { maxCalls, windowSeconds }: RateLimit,
): Promise<void> {
  const reference = firestore.collection(RATE_LIMITS_COLLECTION).doc(key);
  const now = clock.now();

  await firestore.runTransaction(async (transaction) => {
    const counter = (await transaction.get(reference)).data() as RateLimitCounter | undefined;
    if (!counter || counter.expiresAt.toDate() <= now) {
      const expiresAt = addSeconds(now, windowSeconds);
      transaction.set(reference, { ownerId, callCount: 1, expiresAt });
      return;
    }
    if (counter.callCount >= maxCalls) {
      throw createCommonRefusal(
        'rate-limited',
        `at most ${maxCalls} calls are allowed in ${windowSeconds} seconds`,
        differenceInSeconds(counter.expiresAt.toDate(), now, { roundingMethod: 'ceil' }),
      );
    }
    transaction.update(reference, { callCount: counter.callCount + 1 });
  });
}
