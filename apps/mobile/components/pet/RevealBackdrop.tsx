import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated from 'react-native-reanimated';
import Svg, { Circle, Defs, Path, RadialGradient, Stop } from 'react-native-svg';

import { useIsAnimationEnabled } from '@/hooks/pet/use-is-animation-enabled';
import { REVEAL_COLORS } from '@/theme/pet-colors';

import { createLoop } from './pet-animations';

const RAY_ANGLES = Array.from({ length: 15 }, (_, index) => index * 24);
const CENTER_HEIGHT_RATIO = 0.38;
/** Android backs an Svg with a bitmap of its size, so it is drawn smaller and scaled up. */
const DRAWING_SCALE = 3;
const ROTATION = {
  ...createLoop({ to: { transform: [{ rotate: '360deg' }] } }, 90_000),
  animationTimingFunction: 'linear',
} as const;

/** A glow with slowly turning rays that fills the screen. */
export function RevealBackdrop(): ReactElement {
  const { width, height } = useWindowDimensions();
  const isAnimationEnabled = useIsAnimationEnabled();
  const centerY = height * CENTER_HEIGHT_RATIO;
  const radius = Math.hypot(width / 2, height - centerY);
  const size = (radius * 2) / DRAWING_SCALE;
  const frame = { left: (width - size) / 2, top: centerY - size / 2 };

  return (
    <View aria-hidden style={styles.backdrop}>
      <View style={[styles.rays, frame]}>
        <Animated.View style={isAnimationEnabled && ROTATION}>
          <Svg width={size} height={size} viewBox="-100 -100 200 200">
            <Defs>
              <RadialGradient id="glow" cx={0} cy={0} r={85} gradientUnits="userSpaceOnUse">
                <Stop offset={0} stopColor={REVEAL_COLORS.center} />
                <Stop offset={1} stopColor={REVEAL_COLORS.edge} />
              </RadialGradient>
            </Defs>
            <Circle r={100} fill="url(#glow)" />
            {RAY_ANGLES.map((angle) => (
              <Path
                key={angle}
                d="M0 0L-10-100H10Z"
                transform={`rotate(${angle})`}
                fill={REVEAL_COLORS.text}
                opacity={0.06}
              />
            ))}
          </Svg>
        </Animated.View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  backdrop: {
    position: 'absolute',
    inset: 0,
    overflow: 'hidden',
    backgroundColor: REVEAL_COLORS.edge,
  },
  rays: { position: 'absolute', transform: [{ scale: DRAWING_SCALE }] },
});
