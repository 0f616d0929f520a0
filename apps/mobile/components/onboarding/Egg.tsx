import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated from 'react-native-reanimated';
import Svg, { Circle, Ellipse, Path } from 'react-native-svg';

import { createLoop } from '@/components/pet/pet-animations';
import { useIsAnimationEnabled } from '@/hooks/pet/use-is-animation-enabled';

const COLORS = {
  shell: '#FFFDF7',
  outline: '#EFE4CF',
  crack: '#D9C8A6',
  spot: '#7FC8F8',
  shadow: '#000000',
};

const SPOTS = [
  { cx: 72, cy: 160, r: 7 },
  { cx: 104, cy: 171, r: 5 },
  { cx: 129, cy: 156, r: 8 },
  { cx: 118, cy: 84, r: 6 },
  { cx: 76, cy: 100, r: 4.5 },
];

const WOBBLE = createLoop(
  {
    '0%, 60%, 100%': { transform: [{ rotate: '0deg' }] },
    '68%, 84%': { transform: [{ rotate: '-6deg' }] },
    '76%, 92%': { transform: [{ rotate: '6deg' }] },
  },
  2000,
);

/** The hatchling's egg before it opens, on the same canvas as the pets. */
export function Egg({ size }: { size: number }): ReactElement {
  const isAnimationEnabled = useIsAnimationEnabled();
  const canvas = { width: size, height: size, viewBox: '0 0 200 200' };
  return (
    <View>
      <Svg {...canvas}>
        <Ellipse cx={100} cy={189} rx={45} ry={6} fill={COLORS.shadow} opacity={0.1} />
      </Svg>
      <Animated.View
        style={[{ position: 'absolute', transformOrigin: '50% 94%' }, isAnimationEnabled && WOBBLE]}
      >
        <Svg {...canvas}>
          <Path
            d="M100 52C130 52 152 100 152 136 152 168 130 188 100 188 70 188 48 168 48 136 48 100 70 52 100 52Z"
            fill={COLORS.shell}
            stroke={COLORS.outline}
            strokeWidth={2}
          />
          {SPOTS.map((spot) => (
            <Circle key={spot.cx} {...spot} fill={COLORS.spot} />
          ))}
          <Path
            d="M50 122 64 133 76 123 89 136 101 126 110 133"
            fill="none"
            stroke={COLORS.crack}
            strokeWidth={2.4}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        </Svg>
      </Animated.View>
    </View>
  );
}
