import {
  GoogleAuthProvider,
  OAuthProvider,
  onAuthStateChanged,
  signInWithCredential,
  signInWithCustomToken,
  signOut,
  type Auth,
  type User,
} from 'firebase/auth';
import { z } from 'zod';

import type { AuthService, AuthUser } from '@/lib/services/auth';
import type { SecureStorage } from '@/lib/services/secure-storage';

import { toAuthError } from './auth-errors';
import { revokeAppleToken } from './revoke-apple-token';

const APPLE_PROVIDER_ID = 'apple.com';
const STORED_USER_KEY = 'v1.signedInUser';

const storedUserSchema = z
  .object({ uid: z.string(), email: z.string().nullable(), hasAppleId: z.boolean() })
  .nullable();

/**
 * Firebase reports its restored user only after a request that takes up to a minute on a stalled
 * connection. The service therefore stores the user's identity itself and reports that first.
 */
export function createAuthService(auth: Auth, secureStorage: SecureStorage): AuthService {
  async function readStoredUser(): Promise<AuthUser | null> {
    const json = await secureStorage.getItem(STORED_USER_KEY);
    return storedUserSchema.parse(JSON.parse(json ?? 'null'));
  }

  function subscribe(listener: (user: AuthUser | null) => void): () => void {
    let isSubscribed = true;
    let reportedJson: string | undefined;

    function reportUser(user: AuthUser | null): void {
      const json = JSON.stringify(user);
      if (!isSubscribed || json === reportedJson) return;
      reportedJson = json;
      listener(user);
    }

    readStoredUser()
      .then((user) => {
        if (user && reportedJson === undefined) reportUser(user);
      })
      .catch((error: unknown) => console.warn('Reading the stored user failed', error));

    const unsubscribe = onAuthStateChanged(auth, (firebaseUser) => {
      const user = firebaseUser && toAuthUser(firebaseUser);
      secureStorage
        .setItem(STORED_USER_KEY, JSON.stringify(user))
        .catch((error: unknown) => console.warn('Storing the user failed', error));
      reportUser(user);
    });

    return () => {
      isSubscribed = false;
      unsubscribe();
    };
  }

  return {
    subscribe,
    signInWithToken: (customToken) => awaitSignIn(signInWithCustomToken(auth, customToken)),
    signInWithApple({ idToken, rawNonce }) {
      const credential = new OAuthProvider(APPLE_PROVIDER_ID).credential({ idToken, rawNonce });
      return awaitSignIn(signInWithCredential(auth, credential));
    },
    signInWithGoogle: ({ idToken }) =>
      awaitSignIn(signInWithCredential(auth, GoogleAuthProvider.credential(idToken))),
    revokeAppleToken: ({ authorizationCode }) => revokeAppleToken(auth, authorizationCode),
    signOut: () => signOut(auth),
  };
}

async function awaitSignIn(signIn: Promise<unknown>): Promise<void> {
  try {
    await signIn;
  } catch (error) {
    throw toAuthError(error);
  }
}

function toAuthUser({ uid, email, providerData }: User): AuthUser {
  const hasAppleId = providerData.some(({ providerId }) => providerId === APPLE_PROVIDER_ID);
  return { uid, email, hasAppleId };
}
