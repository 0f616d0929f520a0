import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';
import { Platform, Pressable, StyleSheet, Text } from 'react-native';

import type { IdentityProviders, ProviderButtonProps } from '@/lib/services/identity-providers';

export interface IdentityProvidersStandIn extends IdentityProviders {
  /** The address of the account that the user picks in a provider's sheet. */
  email: string;
  outcome: 'approved' | 'cancelled' | 'failed';
}

/** Returns unsigned tokens, which only the Auth emulator accepts. */
export function createIdentityProvidersStandIn(): IdentityProvidersStandIn {
  async function requestIdToken(): Promise<string | null> {
    const { email, outcome } = standIn;
    if (outcome === 'failed') throw new Error("requestIdToken rejected: outcome is 'failed'");
    if (outcome === 'cancelled') return null;
    return JSON.stringify({ sub: email, email, email_verified: true });
  }

  const apple: IdentityProviders['apple'] = {
    Button: AppleButton,
    async requestCredential() {
      const idToken = await requestIdToken();
      return idToken ? { idToken, rawNonce: 'nonce', authorizationCode: 'code' } : null;
    },
  };
  const standIn: IdentityProvidersStandIn = {
    email: 'provider@tallypaw.test',
    outcome: 'approved',
    apple: Platform.OS === 'android' ? null : apple,
    google: {
      Button: GoogleButton,
      async requestCredential() {
        const idToken = await requestIdToken();
        return idToken ? { idToken } : null;
      },
    },
  };
  return standIn;
}

function AppleButton(props: ProviderButtonProps): ReactElement {
  const isBlack = props.colorScheme === 'light';
  const backgroundColor = isBlack ? '#000000' : '#FFFFFF';
  const color = isBlack ? '#FFFFFF' : '#000000';
  return <BrandButton {...props} {...{ backgroundColor, color }} brand="Apple" icon="logo-apple" />;
}

function GoogleButton(props: ProviderButtonProps): ReactElement {
  const isWhite = props.colorScheme === 'light';
  const backgroundColor = isWhite ? '#FFFFFF' : '#1C1C1E';
  const color = isWhite ? '#111114' : '#FFFFFF';
  return (
    <BrandButton {...props} {...{ backgroundColor, color }} brand="Google" icon="logo-google" />
  );
}

interface BrandButtonProps extends ProviderButtonProps {
  brand: string;
  icon: 'logo-apple' | 'logo-google';
  backgroundColor: string;
  color: string;
}

function BrandButton(props: BrandButtonProps): ReactElement {
  const { brand, icon, backgroundColor, color, height, cornerRadius, onPress } = props;
  const label = `Continue with ${brand}`;
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={onPress}
      style={[styles.button, { backgroundColor, height, borderRadius: cornerRadius }]}
    >
      <Ionicons name={icon} size={18} color={color} />
      <Text style={[styles.label, { color }]}>{label}</Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 8 },
  label: { fontSize: 17, fontWeight: '600' },
});
