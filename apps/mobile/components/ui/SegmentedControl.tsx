import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, shadows, sizes, spacing } from '@/theme/tokens';
import { useTheme } from '@/theme/use-theme';

import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface SegmentedControlProps<Value extends string> {
  /** The screen-reader label of the group. */
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  const { colors } = useTheme();
  const selectedStyle = { backgroundColor: colors.selectedSegment, boxShadow: shadows.raised };
  return (
    <View role="tablist" aria-label={label} style={styles.control}>
      <View style={[styles.track, { backgroundColor: colors.fill }]} />
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.target}
          >
            <View style={[styles.segment, isSelected && selectedStyle]}>
              <AppText
                variant="secondary"
                color="text"
                weight={isSelected ? 'semibold' : 'medium'}
                numberOfLines={1}
                adjustsFontSizeToFit
                maxFontSizeMultiplier={1.4}
              >
                {option.label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

// The touch targets extend 4 points above and below the 36-point track.
const styles = StyleSheet.create({
  control: { flexDirection: 'row', marginVertical: -spacing.xs, paddingHorizontal: 2 },
  track: {
    position: 'absolute',
    top: spacing.xs,
    bottom: spacing.xs,
    left: 0,
    right: 0,
    borderRadius: radii.tile,
  },
  target: { flex: 1, height: sizes.touchTarget, paddingVertical: 6 },
  segment: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.tile - 2,
  },
});
