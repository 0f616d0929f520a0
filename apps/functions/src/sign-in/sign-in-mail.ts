import { SIGN_IN_CODE_LIFETIME_MINUTES } from '@tallypaw/domain/sign-in/sign-in-contracts';

import type { MailMessage } from '../mail/mailer';

const INTRODUCTION = 'Enter this code in Tallypaw to sign in:';
const ADVICE =
  `It works once and expires in ${SIGN_IN_CODE_LIFETIME_MINUTES} minutes. ` +
  'If you did not ask for it, you can ignore this email.';

export function createSignInMail(email: string, code: string): MailMessage {
  return {
    to: email,
    subject: `${code} is your Tallypaw code`,
    text: `${INTRODUCTION}\n\n${code}\n\n${ADVICE}`,
    html: `<div style="max-width:420px;margin:auto;padding:24px;font:16px/1.5 system-ui,sans-serif">
      <h1 style="font-size:22px">Tallypaw</h1>
      <p>${INTRODUCTION}</p>
      <p style="font-size:36px;font-weight:700;letter-spacing:6px">${code}</p>
      <p style="color:#66666e">${ADVICE}</p>
    </div>`,
  };
}
