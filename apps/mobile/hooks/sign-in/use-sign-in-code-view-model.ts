import {
  extractSignInCode,
  requestSignInCodeContract,
  SIGN_IN_CODE_LENGTH,
  verifySignInCodeContract,
} from '@tallypaw/domain/sign-in/sign-in-contracts';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import { useCallable } from '@/hooks/use-callable';
import { useServices } from '@/hooks/use-services';

import { useCountdown } from './use-countdown';
import { useSignInFailureMessage } from './use-sign-in-failure-message';

const CODE_REFUSAL_REASONS: readonly string[] = verifySignInCodeContract.reasons;

export type SignInCodeParams = { email: string; resendAfterSeconds: number };

interface SignInCodeViewModel {
  code: string;
  isCodeComplete: boolean;
  isCodeRefused: boolean;
  failureMessage: string | undefined;
  isSigningIn: boolean;
  isResending: boolean;
  hasResent: boolean;
  resendWaitSeconds: number;
  /** Takes typed, pasted or autofilled text, and signs in as soon as it holds a whole code. */
  changeCode(text: string): void;
  signIn(): void;
  resendCode(): void;
}

export function useSignInCodeViewModel(params: SignInCodeParams): SignInCodeViewModel {
  const { email } = params;
  const { auth, haptics } = useServices();
  const [code, setCode] = useState('');
  const countdown = useCountdown(params.resendAfterSeconds);
  const resend = useCallable(requestSignInCodeContract);
  const verification = useCallable(verifySignInCodeContract);
  const tokenSignIn = useMutation({ mutationFn: (token: string) => auth.signInWithToken(token) });
  const isSigningIn = verification.isPending || tokenSignIn.isPending || tokenSignIn.isSuccess;

  function submitCode(completeCode: string): void {
    resend.reset();
    // The server has consumed an accepted code, so a retry reuses the token that it returned.
    if (verification.data) return tokenSignIn.mutate(verification.data.customToken);
    verification.mutate(
      { email, code: completeCode },
      {
        onSuccess: ({ customToken }) => tokenSignIn.mutate(customToken),
        onError: ({ reason }) => {
          haptics.play('error');
          if (CODE_REFUSAL_REASONS.includes(reason)) setCode('');
        },
      },
    );
  }

  function changeCode(text: string): void {
    const nextCode = extractSignInCode(text);
    if (isSigningIn || nextCode === code) return;
    setCode(nextCode);
    if (verification.isError) verification.reset();
    if (nextCode.length === SIGN_IN_CODE_LENGTH) submitCode(nextCode);
  }

  function resendCode(): void {
    verification.reset();
    tokenSignIn.reset();
    setCode('');
    resend.mutate(
      { email },
      { onSuccess: ({ resendAfterSeconds }) => countdown.restart(resendAfterSeconds) },
    );
  }

  return {
    code,
    isCodeComplete: code.length === SIGN_IN_CODE_LENGTH,
    isCodeRefused: CODE_REFUSAL_REASONS.includes(verification.error?.reason ?? ''),
    failureMessage: useSignInFailureMessage(
      verification.error ?? tokenSignIn.error ?? resend.error,
    ),
    isSigningIn,
    isResending: resend.isPending,
    hasResent: resend.isSuccess,
    resendWaitSeconds: countdown.remainingSeconds,
    changeCode,
    signIn: () => submitCode(code),
    resendCode,
  };
}
