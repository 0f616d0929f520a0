import Constants from 'expo-constants';
import type { Auth } from 'firebase/auth';

import { AuthError } from '@/lib/services/auth';

import { toAuthError } from './auth-errors';

const REVOKE_TOKEN_URL = 'https://identitytoolkit.googleapis.com/v2/accounts:revokeToken';

/**
 * Revokes the signed-in user's Apple token through Firebase's REST API. The JavaScript SDK revokes
 * only access tokens, and Apple's native sheet returns an authorization code.
 */
export async function revokeAppleToken(auth: Auth, authorizationCode: string): Promise<void> {
  const idToken = await auth.currentUser?.getIdToken().catch((error: unknown) => {
    throw toAuthError(error);
  });
  const response = await fetch(`${REVOKE_TOKEN_URL}?key=${auth.config.apiKey}`, {
    method: 'POST',
    headers: {
      'Content-Type': 'application/json',
      'X-Ios-Bundle-Identifier': Constants.expoConfig?.ios?.bundleIdentifier ?? '',
    },
    body: JSON.stringify({
      providerId: 'apple.com',
      tokenType: 'CODE',
      token: authorizationCode,
      idToken,
    }),
  }).catch((error: unknown) => {
    throw new AuthError('offline', error);
  });
  if (!response.ok) {
    throw new AuthError('refused', new Error(`revokeToken returned HTTP ${response.status}`));
  }
}
