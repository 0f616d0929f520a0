import { hasPremium } from '@tallypaw/domain/documents/profile';
import { recordPurchaseContract } from '@tallypaw/domain/premium/premium-contracts';

import type { AppServices } from '@/lib/services/app-services';
import type { StorePurchase } from '@/lib/services/billing';

import type { AccountSession } from './account-session';

type PremiumServices = Pick<AppServices, 'appLifecycle' | 'billing' | 'clock' | 'functions'>;

/** Has the server verify each purchase, finishes it with the store, and pulls the new status. */
export async function recordPurchases(
  session: AccountSession,
  { functions }: PremiumServices,
  purchases: readonly StorePurchase[],
): Promise<void> {
  for (const purchase of purchases) {
    await functions.call(recordPurchaseContract, purchase.proof);
    await session.sync();
    await purchase.finish();
  }
}

/**
 * Records renewals and interrupted purchases, now and on each foreground. Returns the function that
 * stops this.
 */
export function watchPurchases(session: AccountSession, services: PremiumServices): () => void {
  const { appLifecycle, billing, clock } = services;

  /** The store keeps an unrecorded purchase, so the next foreground repeats the attempt. */
  function logFailure(error: unknown): void {
    console.info('Recording store purchases failed', error);
  }

  async function recordOutstandingPurchases(): Promise<void> {
    const isPremium = hasPremium(session.getState().profile, clock.now());
    const purchases = await billing.getStatus();
    const outstanding = purchases.filter(({ isUnfinished }) => isUnfinished || !isPremium);
    await recordPurchases(session, services, outstanding);
  }

  const unsubscribers = [
    billing.subscribe((purchase) => {
      recordPurchases(session, services, [purchase]).catch(logFailure);
    }),
    appLifecycle.subscribe((state) => {
      if (state === 'active') recordOutstandingPurchases().catch(logFailure);
    }),
  ];
  recordOutstandingPurchases().catch(logFailure);
  return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
}
