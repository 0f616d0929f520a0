import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/IconButton';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { spacing } from '@/theme/tokens';
import { useTheme } from '@/theme/use-theme';

interface StepHeaderProps {
  stepNumber: number;
  stepCount: number;
  onBack: () => void;
}

export function StepHeader({ stepNumber, stepCount, onBack }: StepHeaderProps): ReactElement {
  const { t } = useTranslation(['onboarding', 'common']);
  const { colors } = useTheme();
  return (
    <View style={styles.header}>
      <IconButton icon="chevronLeft" label={t('common:back')} onPress={onBack} />
      <View style={styles.progress}>
        <ProgressBar
          progress={stepNumber / stepCount}
          label={t('progressLabel', { stepNumber, stepCount })}
          color={colors.tint}
        />
      </View>
      <AppText aria-hidden variant="secondary" isTabular>
        {t('progress', { stepNumber, stepCount })}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  progress: { flex: 1 },
});
