import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { requestSignInCodeContract } from '@tallypaw/domain/sign-in/sign-in-contracts';
import { useMutation } from '@tanstack/react-query';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useCallable } from '@/hooks/use-callable';
import { useServices } from '@/hooks/use-services';
import type { IdentityProviders } from '@/lib/services/identity-providers';

import { useSignInFailureMessage } from './use-sign-in-failure-message';

type ProviderName = keyof IdentityProviders;

interface SignInViewModel {
  email: string;
  emailError: string | undefined;
  failureMessage: string | undefined;
  identityProviders: IdentityProviders;
  isSendingCode: boolean;
  isUsingProvider: boolean;
  setEmail(email: string): void;
  sendCode(): void;
  signInWithProvider(provider: ProviderName): void;
}

export function useSignInViewModel(): SignInViewModel {
  const { t } = useTranslation('signIn');
  const navigation = useNavigation();
  const { auth, identityProviders } = useServices();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(requestSignInCodeContract.request),
    defaultValues: { email: '' },
  });
  const { field, fieldState } = useController({ control, name: 'email' });

  async function runProviderSignIn(provider: ProviderName): Promise<void> {
    if (provider === 'apple') {
      const credential = await identityProviders.apple?.requestCredential();
      if (credential) await auth.signInWithApple(credential);
    } else {
      const credential = await identityProviders.google.requestCredential();
      if (credential) await auth.signInWithGoogle(credential);
    }
  }

  const codeRequest = useCallable(requestSignInCodeContract);
  const providerSignIn = useMutation({ mutationFn: runProviderSignIn });
  const isBusy = codeRequest.isPending || providerSignIn.isPending;

  function requestCode({ email }: { email: string }): void {
    if (isBusy) return;
    providerSignIn.reset();
    codeRequest.mutate(
      { email },
      { onSuccess: (response) => navigation.navigate('SignInCode', { email, ...response }) },
    );
  }

  return {
    email: field.value,
    emailError: fieldState.invalid ? t('email.invalid') : undefined,
    failureMessage: useSignInFailureMessage(codeRequest.error ?? providerSignIn.error),
    identityProviders,
    isSendingCode: codeRequest.isPending,
    isUsingProvider: providerSignIn.isPending,
    setEmail: field.onChange,
    sendCode: () => void handleSubmit(requestCode)(),
    signInWithProvider(provider) {
      if (isBusy) return;
      codeRequest.reset();
      providerSignIn.mutate(provider);
    },
  };
}
