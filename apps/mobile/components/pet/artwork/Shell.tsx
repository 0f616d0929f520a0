import type { ReactElement } from 'react';
import { Circle, G, Path } from 'react-native-svg';

import type { Paint } from './appearance';

export function Shell({ paint }: { paint: Paint }): ReactElement {
  return (
    <G>
      <Path
        d="M42 128L58 142 72 134 86 148 100 142 114 148 128 134 142 142 158 128C162 166 136 188 100 188 64 188 38 166 42 128Z"
        fill={paint.light}
        stroke={paint.shellEdge}
        strokeWidth={2}
        strokeLinejoin="round"
      />
      <Circle cx={68} cy={160} r={7} fill={paint.accent} />
      <Circle cx={104} cy={171} r={5} fill={paint.accent} />
      <Circle cx={132} cy={158} r={8} fill={paint.accent} />
    </G>
  );
}
