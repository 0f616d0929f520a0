import type { AppleCredential, GoogleCredential } from './identity-providers';

export interface AuthUser {
  uid: string;
  email: string | null;
  /** Whether an Apple ID is linked, whose token account deletion must revoke. */
  hasAppleId: boolean;
}

type AuthFailureReason = 'offline' | 'rate-limited' | 'use-email-code' | 'disabled' | 'refused';

export class AuthError extends Error {
  readonly reason: AuthFailureReason;

  constructor(reason: AuthFailureReason, cause?: unknown) {
    super(`authentication failed: ${reason}`, { cause });
    this.name = 'AuthError';
    this.reason = reason;
  }
}

/** The sign-in methods and `revokeAppleToken` reject with an `AuthError`. */
export interface AuthService {
  /**
   * Calls `listener` with the stored user without waiting for the network, then on each change.
   * Null can also mean that the session expired, so it is no reason to discard unsynced data.
   */
  subscribe(listener: (user: AuthUser | null) => void): () => void;
  signInWithToken(customToken: string): Promise<void>;
  signInWithApple(credential: AppleCredential): Promise<void>;
  signInWithGoogle(credential: GoogleCredential): Promise<void>;
  /** Revokes the app's access to the Apple ID. `credential` must be less than 5 minutes old. */
  revokeAppleToken(credential: AppleCredential): Promise<void>;
  signOut(): Promise<void>;
}
