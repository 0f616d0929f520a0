import type {
  PurchaseVerifier,
  StoreVerifier,
} from '@tallypaw/functions/premium/purchase-verifier';

/** Accepts the tokens of the app's billing stand-in: `stand-in:<expiry time>:<UUID>`. */
const verifyToken: StoreVerifier = async (token) => {
  const [, expiryText, accountToken] = /^stand-in:(\d+):([\w-]+)$/.exec(token) ?? [];
  return accountToken ? { id: accountToken, accountToken, expiresAt: Number(expiryText) } : null;
};

export const purchaseVerifierStandIn: PurchaseVerifier = {
  apple: verifyToken,
  google: verifyToken,
};
