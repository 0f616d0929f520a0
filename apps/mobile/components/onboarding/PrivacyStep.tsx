import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { LockSwitch } from '@/components/lock/LockSwitch';
import { AppText } from '@/components/ui/AppText';
import { FieldError } from '@/components/ui/FieldError';
import { ListRow } from '@/components/ui/ListRow';
import { ListSection } from '@/components/ui/ListSection';
import { accents, spacing } from '@/theme/tokens';

import { StepTitle } from './StepTitle';

interface PrivacyStepProps {
  petName: string;
  isAiEnabled: boolean | null;
  isLockEnabled: boolean;
  isConsentMissing: boolean;
  onChange: (changes: { isAiEnabled?: boolean; isLockEnabled?: boolean }) => void;
}

export function PrivacyStep({
  petName,
  isAiEnabled,
  isLockEnabled,
  isConsentMissing,
  onChange,
}: PrivacyStepProps): ReactElement {
  const { t } = useTranslation('onboarding');
  return (
    <>
      <StepTitle>{t('privacy.title', { name: petName })}</StepTitle>
      <AppText color="secondaryText" style={styles.message}>
        {t('privacy.message')}
      </AppText>
      <ListSection footer={t('privacy.footer')}>
        <ListRow
          icon="sparkles"
          iconColor={accents.purple}
          title={t('privacy.allow')}
          subtitle={t('privacy.allowDetail')}
          accessory="radio"
          isChecked={isAiEnabled === true}
          onPress={() => onChange({ isAiEnabled: true })}
        />
        <ListRow
          icon="shield"
          iconColor={accents.green}
          title={t('privacy.decline')}
          subtitle={t('privacy.declineDetail')}
          accessory="radio"
          isChecked={isAiEnabled === false}
          onPress={() => onChange({ isAiEnabled: false })}
        />
        <FieldError message={isConsentMissing ? t('privacy.required') : undefined} />
      </ListSection>
      <ListSection>
        <LockSwitch
          isEnabled={isLockEnabled}
          onChange={(isEnabled) => onChange({ isLockEnabled: isEnabled })}
        />
      </ListSection>
    </>
  );
}

const styles = StyleSheet.create({
  message: { paddingHorizontal: spacing.xs, paddingBottom: spacing.xs },
});
