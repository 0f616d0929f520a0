import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { EmptyState } from '@/components/ui/EmptyState';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { spacing } from '@/theme/tokens';
import { useTheme } from '@/theme/use-theme';

interface ImportProgressProps {
  savedCount: number;
  totalCount: number;
}

export function ImportProgress({ savedCount, totalCount }: ImportProgressProps): ReactElement {
  const { t } = useTranslation('import');
  const { colors } = useTheme();
  const message = t('progress.count', { savedCount, totalCount });
  return (
    <EmptyState mood="eating" title={t('progress.title')} message={message}>
      <View style={styles.bar}>
        <ProgressBar progress={savedCount / totalCount} label={message} color={colors.tint} />
      </View>
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  bar: { alignSelf: 'stretch', padding: spacing.lg },
});
