import type { ReactElement } from 'react';
import { Circle, Ellipse, G } from 'react-native-svg';

import type { FaceProps, Paint } from './appearance';
import { Mirrored, Stroke } from './shapes';

function OpenEye({ x, paint }: { x: number; paint: Paint }): ReactElement {
  return (
    <G>
      <Ellipse cx={x} cy={92} rx={7} ry={8.5} fill={paint.ink} />
      <Circle cx={x + 2.4} cy={88.5} r={2.8} fill={paint.white} />
      <Circle cx={x - 2.4} cy={95.5} r={1.3} fill={paint.white} />
    </G>
  );
}

export function Eyes({ mood, paint }: FaceProps): ReactElement {
  switch (mood) {
    case 'praise':
    case 'eating':
      return (
        <Mirrored>
          <Stroke d="M71 95Q79 84 87 95" color={paint.ink} width={3.6} />
        </Mirrored>
      );
    case 'sleeping':
      return (
        <Mirrored>
          <Stroke d="M71 92Q79 100 87 92" color={paint.ink} width={3.2} />
        </Mirrored>
      );
    default:
      return (
        <G>
          <OpenEye x={79} paint={paint} />
          <OpenEye x={121} paint={paint} />
        </G>
      );
  }
}
