import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/AppText';
import type { IdentityProviders } from '@/lib/services/identity-providers';
import { radii, sizes, spacing } from '@/theme/tokens';
import { useTheme } from '@/theme/use-theme';

interface ProviderButtonsProps {
  providers: IdentityProviders;
  isSigningIn: boolean;
  onPress: (provider: keyof IdentityProviders) => void;
}

export function ProviderButtons({
  providers: { apple, google },
  isSigningIn,
  onPress,
}: ProviderButtonsProps): ReactElement {
  const { t } = useTranslation('signIn');
  const { colors, isDark } = useTheme();
  const buttonProps = {
    colorScheme: isDark ? 'dark' : 'light',
    height: sizes.button,
    cornerRadius: radii.button,
  } as const;

  return (
    <View style={styles.column}>
      <View aria-live="polite" style={styles.status}>
        {isSigningIn && <ActivityIndicator color={colors.secondaryText} />}
        <AppText variant="secondary">{t(isSigningIn ? 'signingIn' : 'or')}</AppText>
      </View>
      {apple && <apple.Button {...buttonProps} onPress={() => onPress('apple')} />}
      <google.Button {...buttonProps} onPress={() => onPress('google')} />
    </View>
  );
}

const styles = StyleSheet.create({
  column: { gap: spacing.md },
  status: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: 20,
  },
});
