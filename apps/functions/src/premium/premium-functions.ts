import { recordPurchaseContract } from '@tallypaw/domain/premium/premium-contracts';
import { onSchedule, type ScheduleFunction } from 'firebase-functions/scheduler';

import { defineCallable, type Callable } from '../callable/define-callable';
import type { FunctionDependencies } from '../dependencies';
import { recordPurchase, refreshSubscriptions } from './purchases';

export function createPremiumFunctions(
  dependencies: FunctionDependencies,
): Record<string, Callable | ScheduleFunction> {
  return {
    recordPurchase: defineCallable(
      dependencies,
      recordPurchaseContract,
      { rateLimit: { maxCalls: 30, windowSeconds: 3600 } },
      ({ uid, request }) => recordPurchase(dependencies, uid, request),
    ),

    refreshSubscriptions: onSchedule({ schedule: 'every 60 minutes', timeoutSeconds: 1800 }, () =>
      refreshSubscriptions(dependencies),
    ),
  };
}
