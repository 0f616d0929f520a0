import { z } from 'zod';

import { timestampSchema } from '../calendar/dates';
import { defineContract } from '../callable/contract';

/** The subscription's id in both stores. */
export const PREMIUM_PRODUCT_ID = 'tallypaw.premium';

/** What the phone's store hands over to prove a purchase. */
const purchaseProofSchema = z.object({
  store: z.enum(['apple', 'google']),
  /** Apple's transaction id or Google's purchase token. It cannot be a URL's dot segment. */
  token: z.string().regex(/^\w[\w.:-]{0,2047}$/),
  /** The random UUID that the app attached to the purchase. Apple's ids alone can be guessed. */
  accountToken: z.string().max(64).nullable(),
});
export type PurchaseProof = z.infer<typeof purchaseProofSchema>;

export const recordPurchaseContract = defineContract({
  name: 'recordPurchase',
  request: purchaseProofSchema,
  response: z.object({ premiumUntil: timestampSchema }),
  reasons: ['invalid-purchase', 'other-account', 'payment-pending'],
});
