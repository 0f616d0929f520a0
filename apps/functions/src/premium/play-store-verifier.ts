import { PREMIUM_PRODUCT_ID } from '@tallypaw/domain/premium/premium-contracts';
import { z } from 'zod';

import { STORE_TIMEOUT_MS, type StoreVerifier } from './purchase-verifier';

export const PLAY_STORE_URL = 'https://androidpublisher.googleapis.com';

/** Malformed, unknown, and expired too long ago to be looked up. */
const UNKNOWN_TOKEN_STATUSES = [400, 404, 410];

/** A cancelled subscription keeps its access until it expires. */
const ENTITLED_STATES = [
  'SUBSCRIPTION_STATE_ACTIVE',
  'SUBSCRIPTION_STATE_CANCELED',
  'SUBSCRIPTION_STATE_IN_GRACE_PERIOD',
];

export interface PlayStoreSettings {
  baseUrl: string;
  packageName: string;
  getAccessToken: () => Promise<string>;
}

const subscriptionSchema = z.object({
  subscriptionState: z.string(),
  lineItems: z.array(z.object({ productId: z.string(), expiryTime: z.string().optional() })),
  externalAccountIdentifiers: z
    .object({ obfuscatedExternalAccountId: z.string().optional() })
    .optional(),
});

/** Returns an access token of the functions' own service account. */
export async function getPlayAccessToken(): Promise<string> {
  // Imported on first use, so that the other functions start faster.
  const { GoogleAuth } = await import('google-auth-library');
  const auth = new GoogleAuth({ scopes: 'https://www.googleapis.com/auth/androidpublisher' });
  const accessToken = await auth.getAccessToken();
  if (!accessToken) throw new Error('the service account returned no access token');
  return accessToken;
}

/** Uses the Google Play Developer API's purchases.subscriptionsv2.get. */
export function createPlayStoreVerifier(getSettings: () => PlayStoreSettings): StoreVerifier {
  return async (purchaseToken) => {
    const { baseUrl, packageName, getAccessToken } = getSettings();
    const applicationUrl = `${baseUrl}/androidpublisher/v3/applications/${packageName}`;
    const response = await fetch(
      `${applicationUrl}/purchases/subscriptionsv2/tokens/${purchaseToken}`,
      {
        headers: { Authorization: `Bearer ${await getAccessToken()}` },
        signal: AbortSignal.timeout(STORE_TIMEOUT_MS),
      },
    );
    if (UNKNOWN_TOKEN_STATUSES.includes(response.status)) return null;
    if (!response.ok) throw new Error(`Google Play returned HTTP ${response.status}`);

    const { subscriptionState, lineItems, externalAccountIdentifiers } = subscriptionSchema.parse(
      await response.json(),
    );
    const item = lineItems.find(({ productId }) => productId === PREMIUM_PRODUCT_ID);
    if (item === undefined) return null;

    const accountToken = externalAccountIdentifiers?.obfuscatedExternalAccountId ?? null;
    if (subscriptionState === 'SUBSCRIPTION_STATE_PENDING' || item.expiryTime === undefined) {
      return { id: purchaseToken, accountToken, expiresAt: null };
    }
    const latestEnd = ENTITLED_STATES.includes(subscriptionState) ? Infinity : Date.now();
    const expiresAt = Math.min(Date.parse(item.expiryTime), latestEnd);
    return { id: purchaseToken, accountToken, expiresAt };
  };
}
