import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { spacing } from '@/theme/tokens';
import { useTheme } from '@/theme/use-theme';

import { AppText } from './AppText';

export function LoadingState({ message }: { message?: string }): ReactElement {
  const { t } = useTranslation('common');
  const { colors } = useTheme();
  const label = message ?? t('loading');
  return (
    <View accessible role="progressbar" aria-busy aria-label={label} style={styles.state}>
      <ActivityIndicator size="large" color={colors.secondaryText} />
      <AppText variant="callout" color="secondaryText" align="center">
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  state: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    padding: spacing.xxl,
  },
});
