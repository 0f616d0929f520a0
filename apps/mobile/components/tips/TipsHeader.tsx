import type { TipsReport } from '@tallypaw/domain/tips/tips-contracts';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { useToday } from '@/hooks/account/use-account';
import { useDateFormat } from '@/hooks/ui/use-date-format';
import { spacing } from '@/theme/tokens';

interface TipsHeaderProps {
  report: TipsReport;
  remainingRefreshCount: number | null;
  canRefresh: boolean;
  isRefreshing: boolean;
  onRefresh: () => void;
}

export function TipsHeader({
  report,
  remainingRefreshCount,
  canRefresh,
  isRefreshing,
  onRefresh,
}: TipsHeaderProps): ReactElement {
  const { t } = useTranslation('tips');
  const { formatDay } = useDateFormat();
  const day = formatDay(report.date, useToday());

  return (
    <View style={styles.header}>
      <View style={styles.labels}>
        <AppText role="heading" variant="title">
          {t('found', { count: report.tips.length })}
        </AppText>
        <AppText variant="secondary" aria-live="polite">
          {remainingRefreshCount === null
            ? day
            : t('remaining', { day, count: remainingRefreshCount })}
        </AppText>
      </View>
      <Button
        variant="secondary"
        size="small"
        icon="refresh"
        label={t('refresh')}
        isLoading={isRefreshing}
        isDisabled={!canRefresh}
        onPress={onRefresh}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.md,
    paddingLeft: spacing.xs,
  },
  labels: { flexGrow: 1, flexBasis: 170 },
});
