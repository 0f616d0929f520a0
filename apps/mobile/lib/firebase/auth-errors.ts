import { FirebaseError } from 'firebase/app';

import { AuthError } from '@/lib/services/auth';

const REASON_BY_ERROR_CODE: Partial<Record<string, AuthError['reason']>> = {
  'auth/network-request-failed': 'offline',
  'auth/timeout': 'offline',
  'auth/too-many-requests': 'rate-limited',
  'auth/account-exists-with-different-credential': 'use-email-code',
  'auth/user-disabled': 'disabled',
};

export function toAuthError(cause: unknown): AuthError {
  const reason = cause instanceof FirebaseError ? REASON_BY_ERROR_CODE[cause.code] : undefined;
  return new AuthError(reason ?? 'refused', cause);
}
