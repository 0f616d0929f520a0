import type { PurchaseProof } from '@tallypaw/domain/premium/premium-contracts';

export interface PremiumOffer {
  /** As the store formats it, in the buyer's currency. */
  price: string;
  periodUnit: 'day' | 'week' | 'month' | 'year';
  periodCount: number;
}

export interface StorePurchase {
  proof: PurchaseProof;
  /** Whether the store still waits for `finish`. Google refunds such a purchase after three days. */
  isUnfinished: boolean;
  /** Call this once the server has recorded the purchase. */
  finish(): Promise<void>;
}

export type PurchaseOutcome =
  | { status: 'purchased'; purchases: StorePurchase[] }
  | { status: 'cancelled' | 'pending' | 'refused' };

/** The Premium subscription in the phone's store. Methods reject when the store is unreachable. */
export interface Billing {
  getOffer(): Promise<PremiumOffer>;
  /** Lists the active purchases that the phone knows of, without prompting the user. */
  getStatus(): Promise<StorePurchase[]>;
  purchase(): Promise<PurchaseOutcome>;
  /** Like `getStatus`, after a sync with the store that can ask the user to sign in. */
  restore(): Promise<StorePurchase[]>;
  /** Reports purchases that complete outside `purchase`: renewals and approved pending ones. */
  subscribe(listener: (purchase: StorePurchase) => void): () => void;
  /** Opens the store's page for changing or cancelling the subscription. */
  openManagement(): Promise<void>;
}
