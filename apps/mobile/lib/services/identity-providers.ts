import type { ComponentType } from 'react';

export interface AppleCredential {
  idToken: string;
  /** The nonce whose SHA-256 hash `idToken` contains. */
  rawNonce: string;
  authorizationCode: string;
}

export interface GoogleCredential {
  idToken: string;
}

export interface ProviderButtonProps {
  colorScheme: 'light' | 'dark';
  height: number;
  cornerRadius: number;
  onPress(): void;
}

interface IdentityProvider<Credential> {
  /** The provider's own button, which its brand rules require. */
  Button: ComponentType<ProviderButtonProps>;
  /** Shows the provider's sheet. Resolves to null when the user cancels. */
  requestCredential(): Promise<Credential | null>;
}

export interface IdentityProviders {
  /** Null on Android, which has no native Sign in with Apple. */
  apple: IdentityProvider<AppleCredential> | null;
  google: IdentityProvider<GoogleCredential>;
}
