import { useTranslation } from 'react-i18next';

import { AuthError } from '@/lib/services/auth';
import { CallableError } from '@/lib/services/functions';

const EXPLAINED_REASONS = [
  'offline',
  'timeout',
  'rate-limited',
  'mail-failed',
  'wrong-code',
  'expired-code',
  'too-many-attempts',
  'use-email-code',
  'disabled',
] as const;

const MAX_MINUTES_SHOWN = 90;

/** Returns what to tell the user about `error`, from a function, Firebase or a provider. */
export function useSignInFailureMessage(error: Error | null): string | undefined {
  const { t } = useTranslation('signIn');
  if (error === null) return undefined;

  if (error instanceof CallableError && error.retryAfterSeconds !== undefined) {
    const minutes = Math.ceil(error.retryAfterSeconds / 60);
    return minutes <= MAX_MINUTES_SHOWN
      ? t('failure.rate-limited-minutes', { count: minutes })
      : t('failure.rate-limited-hours', { count: Math.ceil(minutes / 60) });
  }
  const reason = error instanceof CallableError || error instanceof AuthError ? error.reason : null;
  return t(`failure.${EXPLAINED_REASONS.find((explained) => explained === reason) ?? 'unknown'}`);
}
