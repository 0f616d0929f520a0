import type { Request } from 'firebase-functions/https';

/**
 * Returns the caller's IP address. Google's front end appends it to X-Forwarded-For, so only the
 * last value is trustworthy: a caller can supply the earlier ones.
 */
export function getClientAddress({ headers, ip }: Pick<Request, 'headers' | 'ip'>): string {
  const forwardedAddresses = String(headers['x-forwarded-for'] ?? '').split(',');
  return forwardedAddresses.at(-1)?.trim() || ip || 'unknown';
}
