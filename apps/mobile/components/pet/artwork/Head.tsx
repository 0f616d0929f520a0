import type { ReactElement } from 'react';
import { Ellipse, G, Path } from 'react-native-svg';

import type { Paint } from './appearance';

export function Head({ paint }: { paint: Paint }): ReactElement {
  return (
    <G>
      <Path
        d="M100 42C134 42 154 64 154 92 154 118 132 130 100 130 68 130 46 118 46 92 46 64 66 42 100 42Z"
        fill={paint.main}
      />
      <Ellipse
        cx={76}
        cy={56}
        rx={12}
        ry={5}
        transform="rotate(-26 76 56)"
        fill={paint.white}
        opacity={0.32}
      />
    </G>
  );
}
