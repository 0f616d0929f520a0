import type { ReactElement } from 'react';
import { Circle, G } from 'react-native-svg';

import type { Paint } from './appearance';
import { Sparkle } from './shapes';

export function Coin({ paint }: { paint: Paint }): ReactElement {
  return (
    <G>
      <Circle cx={100} cy={158} r={14} fill={paint.amber} />
      <Circle cx={100} cy={157} r={12} fill={paint.gold} />
      <Sparkle x={100} y={157} scale={0.85} fill={paint.cream} />
    </G>
  );
}
