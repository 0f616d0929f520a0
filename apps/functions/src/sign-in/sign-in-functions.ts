import {
  requestSignInCodeContract,
  verifySignInCodeContract,
} from '@tallypaw/domain/sign-in/sign-in-contracts';
import * as logger from 'firebase-functions/logger';

import { definePublicCallable, type Callable } from '../callable/define-callable';
import { enforceRateLimit, type RateLimit } from '../callable/rate-limit';
import { createRefusal } from '../callable/refusal';
import type { FunctionDependencies } from '../dependencies';
import { computeKeyedHash } from './keyed-hash';
import { issueCode, redeemCode, withdrawCode } from './sign-in-codes';
import { createSignInMail } from './sign-in-mail';
import { findOrCreateVerifiedUser } from './verified-user';

/** Per IP address and function. Many phones can share one address behind a carrier's NAT. */
const CLIENT_RATE_LIMIT: RateLimit = { maxCalls: 20, windowSeconds: 600 };

export function createSignInFunctions(
  dependencies: FunctionDependencies,
): Record<string, Callable> {
  function enforceClientRateLimit(functionName: string, clientAddress: string): Promise<void> {
    const key = `${functionName}_${computeKeyedHash(dependencies, `client:${clientAddress}`)}`;
    return enforceRateLimit(dependencies, { key, ownerId: null }, CLIENT_RATE_LIMIT);
  }

  const requestSignInCode = definePublicCallable(
    requestSignInCodeContract,
    async ({ clientAddress, request: { email } }) => {
      await enforceClientRateLimit(requestSignInCodeContract.name, clientAddress);
      const { code, issueTime, resendAfterSeconds } = await issueCode(dependencies, email);
      if (code === null) return { resendAfterSeconds };
      try {
        await dependencies.mailer.send(createSignInMail(email, code));
      } catch (error) {
        logger.error('Sending the sign-in code failed', error);
        await withdrawCode(dependencies, email, issueTime);
        throw createRefusal(requestSignInCodeContract, 'mail-failed');
      }
      return { resendAfterSeconds };
    },
  );

  const verifySignInCode = definePublicCallable(
    verifySignInCodeContract,
    async ({ clientAddress, request: { email, code } }) => {
      await enforceClientRateLimit(verifySignInCodeContract.name, clientAddress);
      const check = await redeemCode(dependencies, email, code);
      if (check !== 'valid') throw createRefusal(verifySignInCodeContract, check);
      const uid = await findOrCreateVerifiedUser(dependencies.auth, email);
      return { customToken: await dependencies.auth.createCustomToken(uid) };
    },
  );

  return { requestSignInCode, verifySignInCode };
}
