import { PREMIUM_PRODUCT_ID } from '@tallypaw/domain/premium/premium-contracts';
import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';
import {
  deepLinkToSubscriptions,
  ErrorCode,
  fetchProducts,
  finishTransaction,
  getAvailablePurchases,
  initConnection,
  purchaseErrorListener,
  purchaseUpdatedListener,
  requestPurchase,
  restorePurchases,
  type ProductSubscription,
  type Purchase,
  type PurchaseAndroid,
  type PurchaseIOS,
} from 'expo-iap';

import type { Billing, PremiumOffer, PurchaseOutcome, StorePurchase } from '@/lib/services/billing';

const PERIOD_UNITS = { D: 'day', W: 'week', M: 'month', Y: 'year' } as const;

/** Google Play needs `offerToken` to sell the offer. The App Store has none. */
type StoreOffer = PremiumOffer & { offerToken: string };

function toStoreOffer(product: ProductSubscription): StoreOffer | null {
  if (product.platform === 'ios') {
    const periodUnit = product.subscriptionPeriodUnitIOS;
    if (!periodUnit || periodUnit === 'empty') return null;
    const periodCount = Number(product.subscriptionPeriodNumberIOS);
    return { price: product.displayPrice, periodUnit, periodCount, offerToken: '' };
  }
  // The base plan is the offer with a single phase, so the price shown is the price charged.
  const basePlan = product.subscriptionOffers.find(
    (offer) => offer.pricingPhasesAndroid?.pricingPhaseList.length === 1,
  );
  const phase = basePlan?.pricingPhasesAndroid?.pricingPhaseList[0];
  const [, count, unit] = /^P(\d+)([DWMY])$/.exec(phase?.billingPeriod ?? '') ?? [];
  if (!basePlan?.offerTokenAndroid || !phase || !unit) return null;
  return {
    price: phase.formattedPrice,
    periodUnit: PERIOD_UNITS[unit as keyof typeof PERIOD_UNITS],
    periodCount: Number(count),
    offerToken: basePlan.offerTokenAndroid,
  };
}

async function fetchOffer(): Promise<StoreOffer> {
  await initConnection();
  const [product] = (await fetchProducts({ skus: [PREMIUM_PRODUCT_ID], type: 'subs' })) ?? [];
  const offer = product?.type === 'subs' ? toStoreOffer(product) : null;
  if (offer === null)
    throw new Error(`the store has no subscription offer for ${PREMIUM_PRODUCT_ID}`);
  return offer;
}

function isPaidPremium({ productId, purchaseState }: Purchase): boolean {
  return productId === PREMIUM_PRODUCT_ID && purchaseState === 'purchased';
}

function toStorePurchase(purchase: Purchase): StorePurchase {
  const finish = async (): Promise<void> => {
    await finishTransaction({ purchase, isConsumable: false });
  };
  if (purchase.store === 'apple') {
    const { transactionId, appAccountToken = null } = purchase as PurchaseIOS;
    const proof = { store: 'apple', token: transactionId, accountToken: appAccountToken } as const;
    // StoreKit passes unfinished transactions to the listener at each launch.
    return { proof, isUnfinished: false, finish };
  }
  const { purchaseToken, obfuscatedAccountIdAndroid, isAcknowledgedAndroid } =
    purchase as PurchaseAndroid;
  return {
    proof: {
      store: 'google',
      token: purchaseToken ?? '',
      accountToken: obfuscatedAccountIdAndroid ?? null,
    },
    isUnfinished: !isAcknowledgedAndroid,
    finish: isAcknowledgedAndroid ? async () => {} : finish,
  };
}

async function listPurchases(): Promise<StorePurchase[]> {
  await initConnection();
  return (await getAvailablePurchases()).filter(isPaidPremium).map(toStorePurchase);
}

async function getFailureOutcome({ code }: { code?: ErrorCode }): Promise<PurchaseOutcome> {
  if (code === ErrorCode.UserCancelled) return { status: 'cancelled' };
  if (code === ErrorCode.DeferredPayment || code === ErrorCode.Pending)
    return { status: 'pending' };
  if (code === ErrorCode.AlreadyOwned || code === ErrorCode.DuplicatePurchase) {
    return { status: 'purchased', purchases: await listPurchases() };
  }
  return { status: 'refused' };
}

function getSuccessOutcome(purchase: Purchase): PurchaseOutcome {
  return isPaidPremium(purchase)
    ? { status: 'purchased', purchases: [toStorePurchase(purchase)] }
    : { status: 'pending' };
}

async function purchasePremium(): Promise<PurchaseOutcome> {
  const { offerToken } = await fetchOffer();
  const sku = PREMIUM_PRODUCT_ID;
  const accountToken = randomUUID();
  const subscriptions: { remove(): void }[] = [];

  // The result arrives through the listeners. A request can also fail before the store is reached.
  const outcome = new Promise<PurchaseOutcome>((resolve) => {
    const handleFailure = (error: { code?: ErrorCode }): void => resolve(getFailureOutcome(error));
    subscriptions.push(
      purchaseUpdatedListener((purchase) => resolve(getSuccessOutcome(purchase))),
      purchaseErrorListener(handleFailure),
    );
    requestPurchase({
      type: 'subs',
      request: {
        apple: { sku, appAccountToken: accountToken },
        google: {
          skus: [sku],
          obfuscatedAccountId: accountToken,
          subscriptionOffers: [{ sku, offerToken }],
        },
      },
    }).then((result) => {
      // StoreKit also returns the purchase, and the listener skips one that it has seen before.
      const [purchase] = [result ?? []].flat();
      if (purchase) resolve(getSuccessOutcome(purchase));
    }, handleFailure);
  });
  return outcome.finally(() => subscriptions.forEach((subscription) => subscription.remove()));
}

export const deviceBilling: Billing = {
  getOffer: fetchOffer,
  getStatus: listPurchases,
  purchase: purchasePremium,
  async restore() {
    await initConnection();
    await restorePurchases();
    return listPurchases();
  },
  subscribe(listener) {
    const subscription = purchaseUpdatedListener((purchase) => {
      if (isPaidPremium(purchase)) listener(toStorePurchase(purchase));
    });
    return () => subscription.remove();
  },
  async openManagement() {
    await initConnection();
    await deepLinkToSubscriptions({
      skuAndroid: PREMIUM_PRODUCT_ID,
      packageNameAndroid: Constants.expoConfig?.android?.package,
    });
  },
};
