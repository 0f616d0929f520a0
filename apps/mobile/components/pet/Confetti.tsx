import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { type CSSAnimationKeyframes } from 'react-native-reanimated';

import { useIsAnimationEnabled } from '@/hooks/pet/use-is-animation-enabled';
import { accents } from '@/theme/tokens';

const PIECE_COUNT = 24;
const COLORS = [accents.pink, accents.yellow, accents.teal, accents.indigo, accents.orange];

const FALL: CSSAnimationKeyframes = {
  from: { opacity: 1, transform: [{ translateY: 0 }, { rotate: '0deg' }] },
  '75%': { opacity: 1 },
  to: { opacity: 0, transform: [{ translateY: 300 }, { rotate: '540deg' }] },
};

/** Multiplying by primes scatters the pieces without randomness, so renders are repeatable. */
const PIECES = Array.from({ length: PIECE_COUNT }, (_, index) => ({
  left: `${(index * 37) % 97}%` as const,
  backgroundColor: COLORS[index % COLORS.length],
  animationDelay: (index * 131) % 900,
  animationDuration: 1500 + ((index * 211) % 900),
}));

/** Falls once over its parent. Renders nothing under Reduce Motion. */
export function Confetti(): ReactElement | null {
  const isAnimationEnabled = useIsAnimationEnabled();
  if (!isAnimationEnabled) return null;

  return (
    <View aria-hidden style={styles.area}>
      {PIECES.map((piece) => (
        <Animated.View key={piece.left} style={[styles.piece, piece, { animationName: FALL }]} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  area: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  piece: { position: 'absolute', top: -12, width: 7, height: 12, borderRadius: 2, opacity: 0 },
});
