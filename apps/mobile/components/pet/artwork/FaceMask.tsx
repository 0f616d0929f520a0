import type { ReactElement } from 'react';
import { Ellipse, Path } from 'react-native-svg';

import type { LayerProps } from './appearance';

export function FaceMask({ appearance, paint }: LayerProps): ReactElement | null {
  switch (appearance.species) {
    case 'owl':
      return (
        <Path
          d="M100 78C92 64 72 63 63 75 53 88 57 108 72 116 80 121 91 123 100 123 109 123 120 121 128 116 143 108 147 88 137 75 128 63 108 64 100 78Z"
          fill={paint.light}
        />
      );
    case 'rabbit':
      return <Ellipse cx={100} cy={109} rx={19} ry={14} fill={paint.light} />;
    case 'fox':
      return (
        <Path
          d="M46.4 98C60 92 78 98 88 102 94 104 96 97 100 97 104 97 106 104 112 102 122 98 140 92 153.6 98 150 120 130 130 100 130 70 130 50 120 46.4 98Z"
          fill={paint.light}
        />
      );
    case 'chick':
      return null;
  }
}
