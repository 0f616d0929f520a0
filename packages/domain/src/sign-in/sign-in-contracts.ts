import { z } from 'zod';

import { defineContract } from '../callable/contract';

export const SIGN_IN_CODE_LENGTH = 6;
export const SIGN_IN_CODE_LIFETIME_MINUTES = 10;

/** Lower case, so that the same address reaches the same account however it is typed. */
const emailAddressSchema = z.string().trim().toLowerCase().max(254).pipe(z.email());

export const requestSignInCodeContract = defineContract({
  name: 'requestSignInCode',
  request: z.object({ email: emailAddressSchema }),
  response: z.object({ resendAfterSeconds: z.number() }),
  reasons: ['mail-failed'],
});

export const verifySignInCodeContract = defineContract({
  name: 'verifySignInCode',
  request: z.object({
    email: emailAddressSchema,
    code: z.string().regex(/^\d+$/).length(SIGN_IN_CODE_LENGTH),
  }),
  response: z.object({ customToken: z.string() }),
  reasons: ['wrong-code', 'expired-code', 'too-many-attempts'],
});

/** Returns the code in typed or pasted `text`, such as "123 456" or a whole line of the mail. */
export function extractSignInCode(text: string): string {
  const completeCode = text.match(new RegExp(`\\b\\d{${SIGN_IN_CODE_LENGTH}}\\b`))?.[0];
  return completeCode ?? text.replace(/\D/g, '').slice(0, SIGN_IN_CODE_LENGTH);
}
