import { millisecondsInDay } from 'date-fns/constants';

import type { Billing, PremiumOffer, PurchaseOutcome, StorePurchase } from '@/lib/services/billing';

const SUBSCRIPTION_DURATION_MS = 30 * millisecondsInDay;

/** Sells tokens that the dev functions' purchase verifier accepts. */
export class BillingStandIn implements Billing {
  nextOutcome: PurchaseOutcome['status'] = 'purchased';
  isUnreachable = false;
  /** The purchases of the phone's store account. */
  readonly purchases: StorePurchase[] = [];
  private readonly listeners = new Set<(purchase: StorePurchase) => void>();

  constructor(private readonly createId: () => string) {}

  async getOffer(): Promise<PremiumOffer> {
    if (this.isUnreachable) throw new Error('getOffer rejected: isUnreachable is true');
    return { price: '$2.99', periodUnit: 'month', periodCount: 1 };
  }

  async getStatus(): Promise<StorePurchase[]> {
    await this.getOffer();
    return [...this.purchases];
  }

  async purchase(): Promise<PurchaseOutcome> {
    const status = this.nextOutcome;
    return status === 'purchased' ? { status, purchases: [this.addPurchase()] } : { status };
  }

  restore(): Promise<StorePurchase[]> {
    return this.getStatus();
  }

  subscribe(listener: (purchase: StorePurchase) => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  async openManagement(): Promise<void> {
    console.info('The billing stand-in has no store page to open.');
  }

  /** Adds an unfinished purchase, as if the app had been killed right after the payment. */
  addPurchase(): StorePurchase {
    const accountToken = this.createId();
    const token = `stand-in:${Date.now() + SUBSCRIPTION_DURATION_MS}:${accountToken}`;
    const purchase: StorePurchase = {
      proof: { store: 'google', token, accountToken },
      isUnfinished: true,
      finish: async () => {
        purchase.isUnfinished = false;
      },
    };
    this.purchases.push(purchase);
    return purchase;
  }

  approvePendingPurchase(): void {
    const purchase = this.addPurchase();
    for (const listener of this.listeners) listener(purchase);
  }
}
