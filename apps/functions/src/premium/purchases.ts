import { createHash } from 'node:crypto';

import {
  recordPurchaseContract,
  type PurchaseProof,
} from '@tallypaw/domain/premium/premium-contracts';
import { millisecondsInDay, millisecondsInHour } from 'date-fns/constants';
import type { DocumentReference } from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';

import { readAccount, writeAccount } from '../account-store/account-store';
import { createRefusal } from '../callable/refusal';
import type { FunctionDependencies } from '../dependencies';

/** One document for each subscription, which binds it to one account. */
export const PURCHASES_COLLECTION = 'purchases';

/** Both stores keep retrying a failed renewal for this long. */
const BILLING_RETRY_MS = 60 * millisecondsInDay;

interface PurchaseDocument extends Pick<PurchaseProof, 'store' | 'token'> {
  ownerId: string;
  expiresAt: number;
  /** Null once a renewal is no longer possible. */
  nextCheckAt: number | null;
}

/** Checks daily for a refund, and at expiry and hourly for a day after it for the renewal. */
function getNextCheckTime(expiresAt: number, now: number): number | null {
  if (expiresAt > now) return Math.min(expiresAt, now + millisecondsInDay);
  const overdueMs = now - expiresAt;
  if (overdueMs > BILLING_RETRY_MS) return null;
  return now + (overdueMs < millisecondsInDay ? millisecondsInHour : millisecondsInDay);
}

/** Stores the purchase and sets Premium from all of its owner's purchases. Returns `premiumUntil`. */
function savePurchase(
  { firestore, clock }: FunctionDependencies,
  reference: DocumentReference,
  purchase: Omit<PurchaseDocument, 'nextCheckAt'>,
): Promise<number> {
  const { ownerId, expiresAt } = purchase;
  return firestore.runTransaction(async (transaction) => {
    const account = await readAccount(firestore, transaction, ownerId);
    const stored = await transaction.get(reference);
    if (stored.exists && stored.get('ownerId') !== ownerId) {
      throw createRefusal(recordPurchaseContract, 'other-account');
    }
    const { docs } = await reference.parent.where('ownerId', '==', ownerId).get();
    const otherExpiries = docs
      .filter(({ id }) => id !== reference.id)
      .map((snapshot): number => snapshot.get('expiresAt'));

    const now = clock.now().getTime();
    const premiumUntil = Math.max(expiresAt, ...otherExpiries);
    const isPremium = premiumUntil > now;
    transaction.set(reference, { ...purchase, nextCheckAt: getNextCheckTime(expiresAt, now) });
    const { profile } = account;
    if (profile.premiumUntil !== premiumUntil || profile.isPremium !== isPremium) {
      writeAccount(transaction, account, { profileChanges: { isPremium, premiumUntil } });
    }
    return premiumUntil;
  });
}

export async function recordPurchase(
  dependencies: FunctionDependencies,
  ownerId: string,
  { store, token, accountToken }: PurchaseProof,
): Promise<{ premiumUntil: number }> {
  const subscription = await dependencies.purchaseVerifier[store](token);
  // Apple returns the UUID in lower case and StoreKit in upper case.
  if (!subscription || subscription.accountToken?.toLowerCase() !== accountToken?.toLowerCase()) {
    throw createRefusal(recordPurchaseContract, 'invalid-purchase');
  }
  const { id, expiresAt } = subscription;
  if (expiresAt === null) throw createRefusal(recordPurchaseContract, 'payment-pending');

  const documentId = createHash('sha256').update(`${store}:${id}`).digest('hex');
  const reference = dependencies.firestore.collection(PURCHASES_COLLECTION).doc(documentId);
  const purchase = { ownerId, store, token, expiresAt };
  return { premiumUntil: await savePurchase(dependencies, reference, purchase) };
}

/** Verifies again each purchase that is due. One that fails keeps its state until the next run. */
export async function refreshSubscriptions(dependencies: FunctionDependencies): Promise<void> {
  const { firestore, clock, purchaseVerifier } = dependencies;
  const now = clock.now().getTime();
  const due = await firestore
    .collection(PURCHASES_COLLECTION)
    .where('nextCheckAt', '<=', now)
    .get();
  for (const snapshot of due.docs) {
    const purchase = snapshot.data() as PurchaseDocument;
    try {
      const subscription = await purchaseVerifier[purchase.store](purchase.token);
      const expiresAt = subscription?.expiresAt ?? Math.min(purchase.expiresAt, now);
      await savePurchase(dependencies, snapshot.ref, { ...purchase, expiresAt });
    } catch (error) {
      logger.error(`Refreshing purchase ${snapshot.id} failed`, error);
    }
  }
}
