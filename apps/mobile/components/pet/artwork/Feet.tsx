import type { ReactElement } from 'react';
import { Ellipse } from 'react-native-svg';

import type { LayerProps } from './appearance';
import { Mirrored } from './shapes';

export function Feet({ appearance, paint }: LayerProps): ReactElement {
  const fill = appearance.species === 'owl' ? paint.amber : paint.dark;
  const isBaby = appearance.build === 'baby';
  return (
    <Mirrored>
      <Ellipse cx={isBaby ? 78 : 79} cy={182} rx={isBaby ? 12 : 13} ry={7} fill={fill} />
    </Mirrored>
  );
}
