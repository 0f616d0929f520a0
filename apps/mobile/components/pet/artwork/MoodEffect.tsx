import type { ReactElement } from 'react';
import { Circle, G, Path } from 'react-native-svg';

import type { FaceProps } from './appearance';
import { Sparkle, Stroke } from './shapes';

export function MoodEffect({ mood, paint }: FaceProps): ReactElement | null {
  switch (mood) {
    case 'praise':
      return (
        <G>
          <Sparkle x={30} y={66} scale={1.1} fill={paint.gold} />
          <Sparkle x={170} y={56} scale={1.3} fill={paint.gold} />
          <Sparkle x={180} y={84} scale={0.7} fill={paint.gold} />
        </G>
      );
    case 'concern':
      return (
        <Path
          d="M148 52C154 61 157 66 157 70A9 9 0 0 1 139 70C139 66 142 61 148 52Z"
          fill={paint.droplet}
        />
      );
    case 'eating':
      return (
        <G>
          <Circle cx={116} cy={120} r={9} fill={paint.berry} />
          <Circle cx={113} cy={117} r={2} fill={paint.white} opacity={0.6} />
          <Path d="M117 112C118 106 123 104 128 105 127 111 122 113 117 112Z" fill={paint.leaf} />
        </G>
      );
    case 'sleeping':
      return (
        <Stroke d="M158 52H168L158 63H168M174 32H187L174 46H187" color={paint.slate} width={3} />
      );
    case 'neutral':
      return null;
  }
}
