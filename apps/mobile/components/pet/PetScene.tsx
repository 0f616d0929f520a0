import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import Svg, { Circle, Path, Rect } from 'react-native-svg';

import { PET_DETAIL_COLORS } from '@/theme/pet-colors';
import { radii, spacing } from '@/theme/tokens';
import { useTheme } from '@/theme/use-theme';

import { Sparkle } from './artwork/shapes';

interface PetSceneProps {
  /** Sets the height. Without it the scene is as tall as `children`. */
  style?: StyleProp<ViewStyle>;
  /** Centred and aligned to the ground. */
  children: ReactNode;
}

const HILL_HEIGHT = 84;
const STARS = [
  { x: 26, y: 30, scale: 0.5 },
  { x: 66, y: 54, scale: 0.35 },
  { x: 104, y: 22, scale: 0.3 },
  { x: 262, y: 34, scale: 0.35 },
  { x: 304, y: 20, scale: 0.55 },
  { x: 338, y: 44, scale: 0.3 },
];

/** The sky and hills behind the pet. */
export function PetScene({ style, children }: PetSceneProps): ReactElement {
  const { colors, isDark } = useTheme();
  const { white, cream } = PET_DETAIL_COLORS;
  const cloudStyle = { opacity: isDark ? 0.16 : 0.6 };

  return (
    <LinearGradient colors={[colors.skyTop, colors.skyBottom]} style={[styles.scene, style]}>
      <View aria-hidden style={styles.backdrop}>
        {isDark && (
          <Svg width="100%" height={120} viewBox="0 0 360 120" opacity={0.7}>
            {STARS.map((star) => (
              <Sparkle key={star.x} {...star} fill={cream} />
            ))}
          </Svg>
        )}
        <View style={[styles.leftCloud, cloudStyle]}>
          <Svg width={64} height={32}>
            <Rect y={13} width={64} height={19} rx={9.5} fill={white} />
            <Circle cx={26} cy={13} r={11} fill={white} />
            <Circle cx={40} cy={15} r={9} fill={white} />
          </Svg>
        </View>
        <View style={[styles.rightCloud, cloudStyle, { backgroundColor: white }]} />
        <View style={styles.hills}>
          <Svg width="100%" height={HILL_HEIGHT} viewBox="0 0 360 84" preserveAspectRatio="none">
            <Path d="M0 28C60-2 130 6 190 22 240-2 310 0 360 22V84H0Z" fill={colors.hillBack} />
            <Path d="M0 58C110 30 250 32 360 50V84H0Z" fill={colors.hillFront} />
          </Svg>
        </View>
      </View>
      {children}
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  scene: {
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingTop: spacing.md,
    paddingHorizontal: spacing.md,
    borderRadius: radii.scene,
    overflow: 'hidden',
  },
  backdrop: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  leftCloud: { position: 'absolute', left: 18, bottom: '50%' },
  rightCloud: {
    position: 'absolute',
    right: 20,
    bottom: '48%',
    width: 54,
    height: 15,
    borderRadius: radii.pill,
  },
  hills: { position: 'absolute', left: 0, right: 0, bottom: 0 },
});
