import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, sizes, spacing } from '@/theme/tokens';
import { useTheme } from '@/theme/use-theme';

import { Card } from './Card';
import { Touchable } from './Touchable';

interface OptionGridProps<Value> {
  /** The screen-reader label of the group. */
  label: string;
  columnCount: number;
  options: readonly { value: Value; label: string; content: ReactNode }[];
  value: Value;
  onChange: (value: Value) => void;
}

/** A single choice among small options, such as colours, icons or days. */
export function OptionGrid<Value extends string | number>({
  label,
  columnCount,
  options,
  value,
  onChange,
}: OptionGridProps<Value>): ReactElement {
  const { colors } = useTheme();
  return (
    <Card role="radiogroup" aria-label={label} style={styles.grid}>
      {options.map((option) => (
        <Touchable
          key={option.value}
          role="radio"
          aria-label={option.label}
          aria-checked={option.value === value}
          onPress={() => onChange(option.value)}
          style={[styles.cell, { width: `${Math.floor(10_000 / columnCount) / 100}%` }]}
        >
          <View style={[styles.ring, option.value === value && { borderColor: colors.tint }]}>
            {option.content}
          </View>
        </Touchable>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', padding: spacing.sm },
  cell: { alignItems: 'center', paddingVertical: 2 },
  ring: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderColor: 'transparent',
    borderRadius: radii.button,
  },
});
