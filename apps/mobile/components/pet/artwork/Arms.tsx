import type { ReactElement } from 'react';
import { Ellipse, Path } from 'react-native-svg';

import type { LayerProps } from './appearance';
import { Mirrored } from './shapes';

export function Arms({ appearance, paint }: LayerProps): ReactElement {
  return (
    <Mirrored>
      {appearance.species === 'owl' ? (
        <Path
          d="M66 130C54 140 54 160 64 168 74 167 84 162 88 156 78 152 72 142 66 130Z"
          fill={paint.dark}
        />
      ) : (
        <Ellipse
          cx={80}
          cy={153}
          rx={11}
          ry={7.5}
          transform="rotate(28 80 153)"
          fill={paint.dark}
        />
      )}
    </Mirrored>
  );
}
