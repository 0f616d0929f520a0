import * as AppleAuthentication from 'expo-apple-authentication';
import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from 'expo-crypto';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import {
  GoogleOneTapSignIn,
  GoogleSignInButton,
  isSuccessResponse,
} from 'react-native-nitro-google-signin';

import type {
  AppleCredential,
  GoogleCredential,
  IdentityProviders,
  ProviderButtonProps,
} from '@/lib/services/identity-providers';

const {
  AppleAuthenticationButton,
  AppleAuthenticationButtonStyle,
  AppleAuthenticationButtonType,
  AppleAuthenticationScope,
} = AppleAuthentication;

export function createDeviceIdentityProviders(googleClientIds: {
  webClientId: string;
  iosClientId: string;
}): IdentityProviders {
  GoogleOneTapSignIn.configure(googleClientIds);
  const apple = { Button: AppleButton, requestCredential: requestAppleCredential };
  return {
    apple: Platform.OS === 'ios' ? apple : null,
    google: { Button: GoogleButton, requestCredential: requestGoogleCredential },
  };
}

async function requestAppleCredential(): Promise<AppleCredential | null> {
  const rawNonce = randomUUID();
  try {
    const { identityToken, authorizationCode } = await AppleAuthentication.signInAsync({
      requestedScopes: [AppleAuthenticationScope.EMAIL],
      nonce: await digestStringAsync(CryptoDigestAlgorithm.SHA256, rawNonce),
    });
    if (!identityToken || !authorizationCode) {
      throw new Error('Apple returned no identityToken or no authorizationCode');
    }
    return { idToken: identityToken, rawNonce, authorizationCode };
  } catch (error) {
    if (error instanceof Error && 'code' in error && error.code === 'ERR_REQUEST_CANCELED') {
      return null;
    }
    throw error;
  }
}

async function requestGoogleCredential(): Promise<GoogleCredential | null> {
  await GoogleOneTapSignIn.checkPlayServices();
  const response = await GoogleOneTapSignIn.presentExplicitSignIn();
  if (!isSuccessResponse(response)) return null;
  // Firebase holds the session, so the Google SDK need not keep a second one on the phone.
  await GoogleOneTapSignIn.signOut();
  return { idToken: response.data.idToken };
}

function AppleButton({
  colorScheme,
  height,
  cornerRadius,
  onPress,
}: ProviderButtonProps): ReactElement {
  const { BLACK, WHITE } = AppleAuthenticationButtonStyle;
  return (
    <AppleAuthenticationButton
      buttonType={AppleAuthenticationButtonType.CONTINUE}
      buttonStyle={colorScheme === 'dark' ? WHITE : BLACK}
      cornerRadius={cornerRadius}
      style={{ height }}
      onPress={onPress}
    />
  );
}

function GoogleButton({ colorScheme, height, onPress }: ProviderButtonProps): ReactElement {
  return (
    <GoogleSignInButton
      signInBehavior="none"
      disabled={false}
      size="wide"
      colorScheme={colorScheme}
      style={{ width: '100%', height }}
      onPress={onPress}
    />
  );
}
