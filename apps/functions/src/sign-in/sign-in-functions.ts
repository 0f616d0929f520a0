import {
  requestSignInCodeContract,
  verifySignInCodeContract,
} from '@tallypaw/domain/sign-in/sign-in-contracts';
import * as logger from 'firebase-functions/logger';

import { definePublicCallable, type Callable } from '../callable/define-callable';
import { createRefusal } from '../callable/refusal';
import type { FunctionDependencies } from '../dependencies';
import { enforceClientRateLimit } from './client-rate-limit';
import { issueCode, redeemCode, revokeCode } from './sign-in-codes';
import { createSignInMail } from './sign-in-mail';
import { findOrCreateVerifiedUser } from './verified-user';

export function createSignInFunctions(
  dependencies: FunctionDependencies,
): Record<string, Callable> {
  const requestSignInCode = definePublicCallable(
    requestSignInCodeContract,
    async ({ clientAddress, request: { email } }) => {
      await enforceClientRateLimit(dependencies, requestSignInCodeContract.name, clientAddress);
      const { code, issueTime, resendAfterSeconds } = await issueCode(dependencies, email);
      if (code === null) return { resendAfterSeconds };
      try {
        await dependencies.mailer.send(createSignInMail(email, code));
      } catch (error) {
        logger.error('Sending the sign-in code failed', error);
        await revokeCode(dependencies, email, issueTime);
        throw createRefusal(requestSignInCodeContract, 'mail-failed');
      }
      return { resendAfterSeconds };
    },
  );

  const verifySignInCode = definePublicCallable(
    verifySignInCodeContract,
    async ({ clientAddress, request: { email, code } }) => {
      await enforceClientRateLimit(dependencies, verifySignInCodeContract.name, clientAddress);
      const result = await redeemCode(dependencies, email, code);
      if (result !== 'valid') throw createRefusal(verifySignInCodeContract, result);
      const uid = await findOrCreateVerifiedUser(dependencies.auth, email);
      return { customToken: await dependencies.auth.createCustomToken(uid) };
    },
  );

  return { requestSignInCode, verifySignInCode };
}
