import { randomInt, timingSafeEqual } from 'node:crypto';

import {
  SIGN_IN_CODE_LENGTH,
  SIGN_IN_CODE_LIFETIME_MINUTES,
} from '@tallypaw/domain/sign-in/sign-in-contracts';
import { millisecondsInDay, millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';
import type { DocumentReference } from 'firebase-admin/firestore';

import { createCommonRefusal } from '../callable/refusal';
import type { FunctionDependencies } from '../dependencies';
import { computeKeyedHash } from './keyed-hash';

const CODE_LIFETIME_MS = SIGN_IN_CODE_LIFETIME_MINUTES * millisecondsInMinute;
const RESEND_INTERVAL_MS = 30_000;
const MAX_ATTEMPT_COUNT = 5;

/** Limits on the codes for one address. A successful sign-in resets them. */
const ADDRESS_LIMITS = [
  { maxCodeCount: 5, windowMs: millisecondsInHour },
  { maxCodeCount: 15, windowMs: millisecondsInDay },
];

interface SignInCodeDocument {
  /** Null when the mail could not be sent. */
  codeHash: string | null;
  attemptCount: number;
  /** When each code of the last day was issued, oldest first. Only the last one is valid. */
  issueTimes: number[];
}

interface IssuedCode {
  /** Null when the previous code is so recent that no new one was issued. */
  code: string | null;
  issueTime: number;
  resendAfterSeconds: number;
}

type RedemptionResult = 'valid' | 'wrong-code' | 'expired-code' | 'too-many-attempts';

export function getSignInCodeReference(
  dependencies: FunctionDependencies,
  email: string,
): DocumentReference {
  const id = computeKeyedHash(dependencies, `address:${email}`);
  return dependencies.firestore.collection('signInCodes').doc(id);
}

/** Replaces the code of `email`. Throws a `rate-limited` refusal past `ADDRESS_LIMITS`. */
export function issueCode(dependencies: FunctionDependencies, email: string): Promise<IssuedCode> {
  const reference = getSignInCodeReference(dependencies, email);
  const now = dependencies.clock.now().getTime();

  return dependencies.firestore.runTransaction(async (transaction) => {
    const stored = (await transaction.get(reference)).data() as SignInCodeDocument | undefined;
    const issueTimes = (stored?.issueTimes ?? []).filter((time) => time > now - millisecondsInDay);
    const lastIssueTime = issueTimes.at(-1) ?? -Infinity;
    if (stored?.codeHash && now < lastIssueTime + RESEND_INTERVAL_MS) {
      const resendAfterSeconds = toSeconds(lastIssueTime + RESEND_INTERVAL_MS - now);
      return { code: null, issueTime: lastIssueTime, resendAfterSeconds };
    }
    enforceAddressLimits(issueTimes, now);

    const code = String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(SIGN_IN_CODE_LENGTH, '0');
    transaction.set(reference, {
      codeHash: computeCodeHash(dependencies, email, code),
      attemptCount: 0,
      issueTimes: [...issueTimes, now],
      // A TTL policy removes the document of an address that never signs in.
      expiresAt: new Date(now + millisecondsInDay),
    });
    return { code, issueTime: now, resendAfterSeconds: toSeconds(RESEND_INTERVAL_MS) };
  });
}

/**
 * Invalidates the code of `issueTime`, whose mail failed, unless a newer code has replaced it. It
 * stops counting against `ADDRESS_LIMITS` only if it has no attempts, or a mail outage would allow
 * unlimited guesses.
 */
export function revokeCode(
  dependencies: FunctionDependencies,
  email: string,
  issueTime: number,
): Promise<void> {
  const reference = getSignInCodeReference(dependencies, email);

  return dependencies.firestore.runTransaction(async (transaction) => {
    const stored = (await transaction.get(reference)).data() as SignInCodeDocument | undefined;
    if (stored?.issueTimes.at(-1) !== issueTime) return;
    const { attemptCount, issueTimes } = stored;
    transaction.update(reference, {
      codeHash: null,
      issueTimes: attemptCount === 0 ? issueTimes.slice(0, -1) : issueTimes,
    });
  });
}

/** Checks `code`. A valid code is deleted and a wrong one counts as an attempt. */
export function redeemCode(
  dependencies: FunctionDependencies,
  email: string,
  code: string,
): Promise<RedemptionResult> {
  const reference = getSignInCodeReference(dependencies, email);
  const now = dependencies.clock.now().getTime();

  return dependencies.firestore.runTransaction(async (transaction) => {
    const stored = (await transaction.get(reference)).data() as SignInCodeDocument | undefined;
    const issueTime = stored?.issueTimes.at(-1) ?? -Infinity;
    if (!stored?.codeHash || now >= issueTime + CODE_LIFETIME_MS) return 'expired-code';
    if (stored.attemptCount >= MAX_ATTEMPT_COUNT) return 'too-many-attempts';

    const codeHash = computeCodeHash(dependencies, email, code);
    if (timingSafeEqual(Buffer.from(codeHash), Buffer.from(stored.codeHash))) {
      transaction.delete(reference);
      return 'valid';
    }
    const attemptCount = stored.attemptCount + 1;
    transaction.update(reference, { attemptCount });
    return attemptCount < MAX_ATTEMPT_COUNT ? 'wrong-code' : 'too-many-attempts';
  });
}

function enforceAddressLimits(issueTimes: number[], now: number): void {
  const waitTimesMs = ADDRESS_LIMITS.map(
    ({ maxCodeCount, windowMs }) => (issueTimes.at(-maxCodeCount) ?? -Infinity) + windowMs - now,
  );
  const waitMs = Math.max(...waitTimesMs);
  if (waitMs > 0) {
    throw createCommonRefusal(
      'rate-limited',
      'email has reached its hourly or daily code limit',
      toSeconds(waitMs),
    );
  }
}

function computeCodeHash(dependencies: FunctionDependencies, email: string, code: string): string {
  return computeKeyedHash(dependencies, `code:${email}:${code}`);
}

function toSeconds(durationMs: number): number {
  return Math.ceil(durationMs / 1000);
}
