import type { Auth } from 'firebase-admin/auth';
import type { Firestore } from 'firebase-admin/firestore';

import type { AiService } from './ai/ai-service';
import type { Mailer } from './mail/mailer';
import type { PurchaseVerifier } from './premium/purchase-verifier';

/** Everything outside the process that the functions use. Each entry point supplies its own. */
export interface FunctionDependencies {
  firestore: Firestore;
  auth: Auth;
  clock: { now(): Date };
  mailer: Mailer;
  /** Read it through `getConsentedAiService`, which honours the user's setting. */
  aiService: AiService;
  purchaseVerifier: PurchaseVerifier;
  /** Returns the address that receives the contact form's messages. */
  getSupportAddress: () => string;
  /** Getters, because secret values exist only while a request is being handled. */
  secrets: { getSignInHashKey(): string };
}
