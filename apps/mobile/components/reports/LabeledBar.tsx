import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { spacing } from '@/theme/tokens';

interface LabeledBarProps {
  label: string;
  amountText: string;
  /** The bar's length as a fraction of 1. */
  share: number;
  color: string;
}

/** One side of a comparison: a label and an amount above a horizontal bar. */
export function LabeledBar({ label, amountText, share, color }: LabeledBarProps): ReactElement {
  return (
    <View accessible aria-label={`${label}: ${amountText}`} style={styles.bar}>
      <View style={styles.labels}>
        <AppText variant="callout" color="secondaryText" style={styles.label}>
          {label}
        </AppText>
        <AppText weight="semibold" isTabular>
          {amountText}
        </AppText>
      </View>
      <ProgressBar progress={share} label={label} color={color} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { gap: spacing.xs },
  labels: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.sm },
  label: { flex: 1 },
});
