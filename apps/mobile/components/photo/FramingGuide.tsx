import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { darkColors, radii, spacing } from '@/theme/tokens';

const CORNER_ROTATIONS = ['0deg', '90deg', '180deg', '270deg'];
const CORNER_POSITIONS = [
  { top: 0, left: 0 },
  { top: 0, right: 0 },
  { bottom: 0, right: 0 },
  { bottom: 0, left: 0 },
];

/** Four corner marks that fill their parent. */
export function FramingGuide(): ReactElement {
  return (
    <View style={styles.frame}>
      {CORNER_ROTATIONS.map((rotate, index) => (
        <View
          key={rotate}
          style={[styles.corner, CORNER_POSITIONS[index], { transform: [{ rotate }] }]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, margin: spacing.xl, pointerEvents: 'none' },
  corner: {
    position: 'absolute',
    width: 44,
    height: 44,
    borderColor: darkColors.text,
    borderTopWidth: 4,
    borderLeftWidth: 4,
    borderTopLeftRadius: radii.button,
  },
});
