import type { PurchaseProof } from '@tallypaw/domain/premium/premium-contracts';

export interface Subscription {
  /** Stays the same across renewals. */
  id: string;
  accountToken: string | null;
  /** When access ends or ended, in milliseconds. Null while the first payment is pending. */
  expiresAt: number | null;
}

/**
 * Asks the store for the current state of the Premium subscription behind `token`. Resolves to null
 * when the store does not know it, and rejects when the store cannot answer.
 */
export type StoreVerifier = (token: string) => Promise<Subscription | null>;

export type PurchaseVerifier = Record<PurchaseProof['store'], StoreVerifier>;

export const STORE_TIMEOUT_MS = 8000;
