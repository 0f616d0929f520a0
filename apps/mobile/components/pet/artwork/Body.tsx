import type { ReactElement } from 'react';
import { Ellipse, G, Path } from 'react-native-svg';

import type { Paint } from './appearance';

export function Body({ paint }: { paint: Paint }): ReactElement {
  return (
    <G>
      <Path
        d="M70 118C62 134 58 150 60 162 62 178 78 184 100 184 122 184 138 178 140 162 142 150 138 134 130 118Z"
        fill={paint.main}
      />
      <Ellipse cx={100} cy={158} rx={26} ry={23} fill={paint.light} />
      <Path
        d="M68 122C84 132 116 132 132 122L135 130C116 139 84 139 65 130Z"
        fill={paint.dark}
        opacity={0.35}
      />
    </G>
  );
}
