import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ProviderButtons } from '@/components/sign-in/ProviderButtons';
import { WelcomeScene } from '@/components/sign-in/WelcomeScene';
import { AppText } from '@/components/ui/AppText';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { ListSection } from '@/components/ui/ListSection';
import { Screen } from '@/components/ui/Screen';
import { TextField } from '@/components/ui/TextField';
import { useSignInViewModel } from '@/hooks/sign-in/use-sign-in-view-model';
import { useIsKeyboardVisible } from '@/hooks/ui/use-is-keyboard-visible';
import { spacing } from '@/theme/tokens';
import { useTheme } from '@/theme/use-theme';

export function SignInScreen(): ReactElement {
  const { t } = useTranslation('signIn');
  const { colors } = useTheme();
  const isKeyboardVisible = useIsKeyboardVisible();
  const viewModel = useSignInViewModel();

  return (
    <Screen>
      {!isKeyboardVisible && <WelcomeScene />}
      <View style={styles.heading}>
        <AppText role="heading" variant="largeTitle" align="center">
          {t('appName')}
        </AppText>
        <AppText color="secondaryText" align="center">
          {t('tagline')}
        </AppText>
      </View>
      <ListSection>
        <TextField
          label={t('email.label')}
          placeholder={t('email.placeholder')}
          value={viewModel.email}
          error={viewModel.emailError}
          onChangeText={viewModel.setEmail}
          onSubmitEditing={viewModel.sendCode}
          inputMode="email"
          autoComplete="email"
          autoCapitalize="none"
          autoCorrect={false}
          returnKeyType="send"
          style={styles.emailInput}
        />
      </ListSection>
      {viewModel.failureMessage && <Banner tone="negative" message={viewModel.failureMessage} />}
      <Button
        label={t('email.submit')}
        isLoading={viewModel.isSendingCode}
        isDisabled={viewModel.isUsingProvider}
        onPress={viewModel.sendCode}
      />
      <ProviderButtons
        providers={viewModel.identityProviders}
        isSigningIn={viewModel.isUsingProvider}
        onPress={viewModel.signInWithProvider}
      />
      <View style={styles.notice}>
        <Icon name="lock" size={14} color={colors.secondaryText} />
        <AppText variant="secondary">{t('cardNotice')}</AppText>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  heading: { gap: spacing.xs, paddingTop: spacing.sm, paddingBottom: spacing.md },
  emailInput: { textAlign: 'left', paddingLeft: spacing.sm },
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    marginTop: 'auto',
  },
});
