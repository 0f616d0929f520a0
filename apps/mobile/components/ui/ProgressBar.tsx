import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii } from '@/theme/tokens';
import { useTheme } from '@/theme/use-theme';

import { getFillPercent, getProgressColor } from './progress';

interface ProgressBarProps {
  /** 1 is full. Values above 1 fill the bar in the over-limit colour. */
  progress: number;
  label: string;
  color?: string;
}

export function ProgressBar({ progress, label, color }: ProgressBarProps): ReactElement {
  const { colors } = useTheme();
  const percent = getFillPercent(progress);
  const backgroundColor = color ?? getProgressColor(progress, colors);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.bar, { backgroundColor: colors.fill }]}
    >
      <View style={[styles.bar, { width: `${percent}%`, backgroundColor }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: 7, borderRadius: radii.pill, overflow: 'hidden' },
});
