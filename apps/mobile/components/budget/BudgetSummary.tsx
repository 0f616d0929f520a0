import type { Pace } from '@tallypaw/domain/budget/budget-overview';
import type { LimitStatus } from '@tallypaw/domain/budget/effective-budget';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { HeadlineAmount } from '@/components/reports/HeadlineAmount';
import { AppText } from '@/components/ui/AppText';
import { ProgressRing } from '@/components/ui/ProgressRing';
import { spacing, type ColorName } from '@/theme/tokens';

export const PACE_COLORS: Record<Pace, ColorName> = {
  onTrack: 'positive',
  fast: 'warning',
  over: 'negative',
};

interface BudgetSummaryProps {
  label: string;
  amountText: string;
  /** Null without a budget, which hides the ring. */
  overall: LimitStatus | null;
  detail: string;
  /** Follows `detail` in colour. */
  highlight?: { text: string; color: ColorName };
}

/** The remaining or spent amount beside the budget ring. */
export function BudgetSummary({
  label,
  amountText,
  overall,
  detail,
  highlight,
}: BudgetSummaryProps): ReactElement {
  const { t } = useTranslation('budget');
  const isOver = overall !== null && overall.remainingMinor < 0;
  return (
    <View style={styles.summary}>
      <View style={styles.figures}>
        <AppText variant="secondary">{label}</AppText>
        <HeadlineAmount text={amountText} color={isOver ? 'negative' : 'text'} />
        <View style={styles.details}>
          <AppText variant="secondary">{detail}</AppText>
          {highlight && (
            <AppText aria-hidden variant="secondary">
              ·
            </AppText>
          )}
          {highlight && (
            <AppText variant="secondary" weight="semibold" color={highlight.color}>
              {highlight.text}
            </AppText>
          )}
        </View>
      </View>
      {overall && (
        <ProgressRing progress={overall.spentMinor / overall.limitMinor} label={t('budgetUsed')} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  figures: { flex: 1 },
  details: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.xs },
});
