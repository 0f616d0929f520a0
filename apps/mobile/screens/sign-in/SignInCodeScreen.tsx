import type { StaticScreenProps } from '@react-navigation/native';
import {
  SIGN_IN_CODE_LENGTH,
  SIGN_IN_CODE_LIFETIME_MINUTES,
} from '@tallypaw/domain/sign-in/sign-in-contracts';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { PetStage } from '@/components/pet/PetStage';
import { CodeField } from '@/components/sign-in/CodeField';
import { AppText } from '@/components/ui/AppText';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { TitleBar } from '@/components/ui/TitleBar';
import {
  useSignInCodeViewModel,
  type SignInCodeParams,
} from '@/hooks/sign-in/use-sign-in-code-view-model';
import { sizes, spacing } from '@/theme/tokens';

export function SignInCodeScreen({ route }: StaticScreenProps<SignInCodeParams>): ReactElement {
  const { t } = useTranslation(['signIn', 'common']);
  const viewModel = useSignInCodeViewModel(route.params);
  const { failureMessage, resendWaitSeconds } = viewModel;
  const canRetry = failureMessage !== undefined && viewModel.isCodeComplete;

  return (
    <Screen titleBar={<TitleBar title={t('code.title')} leading="back" />}>
      <AppText color="secondaryText" align="center" style={styles.explanation}>
        {t('code.sentTo', {
          email: route.params.email,
          length: SIGN_IN_CODE_LENGTH,
          minutes: SIGN_IN_CODE_LIFETIME_MINUTES,
        })}
      </AppText>
      <CodeField
        label={t('code.label')}
        value={viewModel.code}
        isInvalid={viewModel.isCodeRefused}
        onChangeText={viewModel.changeCode}
      />
      {failureMessage && <Banner tone="negative" message={failureMessage} />}
      {viewModel.hasResent && <Banner tone="positive" message={t('code.resent')} />}
      <Button
        label={canRetry ? t('common:retry') : t('code.submit')}
        isLoading={viewModel.isSigningIn}
        isDisabled={!viewModel.isCodeComplete}
        onPress={viewModel.signIn}
      />
      {resendWaitSeconds > 0 ? (
        <AppText
          variant="callout"
          color="secondaryText"
          align="center"
          isTabular
          style={styles.timer}
        >
          {t('code.resendIn', { seconds: resendWaitSeconds })}
        </AppText>
      ) : (
        <Button
          label={t('code.resend')}
          variant="plain"
          size="small"
          isLoading={viewModel.isResending}
          isDisabled={viewModel.isSigningIn}
          onPress={viewModel.resendCode}
        />
      )}
      <PetStage pet={{ formId: 'a2', size: 150 }} speech={t('code.speech')} style={styles.scene} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  explanation: { paddingHorizontal: spacing.xs, paddingBottom: spacing.sm },
  scene: { marginTop: 'auto' },
  timer: { minHeight: sizes.touchTarget, paddingVertical: spacing.md },
});
