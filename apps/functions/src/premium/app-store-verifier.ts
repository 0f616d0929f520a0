import { PREMIUM_PRODUCT_ID } from '@tallypaw/domain/premium/premium-contracts';
import { decodeJwt, importPKCS8, SignJWT } from 'jose';
import { z } from 'zod';

import { STORE_TIMEOUT_MS, type StoreVerifier, type Subscription } from './purchase-verifier';

export const APP_STORE_URLS = {
  productionUrl: 'https://api.storekit.itunes.apple.com',
  sandboxUrl: 'https://api.storekit-sandbox.itunes.apple.com',
};

const TRANSACTION_NOT_FOUND = 4040010;
const GRACE_PERIOD_STATUS = 4;

export interface AppStoreSettings {
  productionUrl: string;
  sandboxUrl: string;
  bundleId: string;
  issuerId: string;
  keyId: string;
  /** The in-app purchase key, in PEM format. */
  privateKey: string;
}

/** The payload comes straight from Apple over TLS, so its signature needs no second check. */
function createSignedPayloadSchema<Payload>(schema: z.ZodType<Payload>): z.ZodType<Payload> {
  return z.preprocess((jws: string) => decodeJwt(jws), schema);
}

const subscriptionStatusSchema = z.object({
  status: z.int(),
  signedTransactionInfo: createSignedPayloadSchema(
    z.object({
      originalTransactionId: z.string(),
      productId: z.string(),
      appAccountToken: z.string().optional(),
      expiresDate: z.number(),
      revocationDate: z.number().optional(),
    }),
  ),
  signedRenewalInfo: createSignedPayloadSchema(
    z.object({ gracePeriodExpiresDate: z.number().optional() }),
  ),
});

const statusResponseSchema = z.object({
  data: z.array(z.object({ lastTransactions: z.array(subscriptionStatusSchema) })),
});

const errorResponseSchema = z.object({ errorCode: z.int() });

async function createAccessToken(settings: AppStoreSettings): Promise<string> {
  return new SignJWT({ bid: settings.bundleId })
    .setProtectedHeader({ alg: 'ES256', kid: settings.keyId, typ: 'JWT' })
    .setIssuer(settings.issuerId)
    .setAudience('appstoreconnect-v1')
    .setIssuedAt()
    .setExpirationTime('5m')
    .sign(await importPKCS8(settings.privateKey, 'ES256'));
}

function toSubscription(entry: z.infer<typeof subscriptionStatusSchema>): Subscription {
  const { status, signedTransactionInfo: transaction, signedRenewalInfo: renewal } = entry;
  const graceEnd = status === GRACE_PERIOD_STATUS ? renewal.gracePeriodExpiresDate : undefined;
  return {
    id: transaction.originalTransactionId,
    accountToken: transaction.appAccountToken ?? null,
    expiresAt: Math.floor(transaction.revocationDate ?? graceEnd ?? transaction.expiresDate),
  };
}

/** Uses the App Store Server API's Get All Subscription Statuses. */
export function createAppStoreVerifier(getSettings: () => AppStoreSettings): StoreVerifier {
  return async (transactionId) => {
    const settings = getSettings();
    const headers = { Authorization: `Bearer ${await createAccessToken(settings)}` };

    // App Review and TestFlight buy in the sandbox, whose transactions production does not know.
    for (const baseUrl of [settings.productionUrl, settings.sandboxUrl]) {
      const response = await fetch(`${baseUrl}/inApps/v1/subscriptions/${transactionId}`, {
        headers,
        signal: AbortSignal.timeout(STORE_TIMEOUT_MS),
      });
      if (response.ok) {
        const subscriptions = statusResponseSchema
          .parse(await response.json())
          .data.flatMap(({ lastTransactions }) => lastTransactions)
          .filter(
            ({ signedTransactionInfo }) => signedTransactionInfo.productId === PREMIUM_PRODUCT_ID,
          )
          .map(toSubscription)
          .sort((left, right) => (right.expiresAt ?? 0) - (left.expiresAt ?? 0));
        return subscriptions[0] ?? null;
      }
      if (response.status !== 400 && response.status !== 404) {
        throw new Error(`the App Store returned HTTP ${response.status}`);
      }
      const { errorCode } = errorResponseSchema.parse(await response.json());
      if (errorCode !== TRANSACTION_NOT_FOUND) return null;
    }
    return null;
  };
}
