import type { ReactElement } from 'react';
import { G, Path } from 'react-native-svg';

import type { Paint } from './appearance';

export function Scarf({ paint }: { paint: Paint }): ReactElement {
  return (
    <G>
      <Path
        d="M64 119C84 130 116 130 136 119 139 123 138 129 135 132 114 141 86 141 65 132 62 129 61 123 64 119Z"
        fill={paint.accent}
      />
      <Path d="M128 128C138 128 148 133 153 141 147 146 141 146 136 143Z" fill={paint.accent} />
    </G>
  );
}
