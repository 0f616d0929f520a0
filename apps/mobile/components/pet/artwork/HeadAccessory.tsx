import type { ReactElement } from 'react';
import { Circle, G, Path } from 'react-native-svg';

import type { LayerProps } from './appearance';
import { Flower, Mirrored, Sparkle, Stroke } from './shapes';

const FLAME_PATH = 'M100 54C106 61 108 66 108 70A8 8 0 0 1 92 70C92 66 96 63 100 54Z';

export function HeadAccessory({ appearance, paint }: LayerProps): ReactElement | null {
  switch (appearance.headAccessory) {
    case 'glasses':
      return (
        <G>
          <Mirrored>
            <Circle cx={79} cy={92} r={15} fill="none" stroke={paint.amber} strokeWidth={2.8} />
          </Mirrored>
          <Stroke d="M94 90Q100 86 106 90" color={paint.amber} width={2.8} />
        </G>
      );
    case 'moon':
      return (
        <G>
          <Path d="M106 12A18 18 0 1 0 118 38 14 14 0 0 1 106 12Z" fill={paint.gold} />
          <Sparkle x={116} y={22} scale={0.8} fill={paint.gold} />
          <Sparkle x={100} y={60} scale={0.9} fill={paint.white} />
        </G>
      );
    case 'flower':
      return <Flower x={134} y={56} scale={1.35} fill={paint.accent} centerFill={paint.gold} />;
    case 'wreath':
      return (
        <G>
          <Mirrored>
            <Flower x={60} y={64} scale={0.95} fill={paint.white} centerFill={paint.gold} />
            <Flower x={78} y={53} scale={1.1} fill={paint.accent} centerFill={paint.gold} />
          </Mirrored>
          <Flower x={100} y={48} scale={1.35} fill={paint.white} centerFill={paint.gold} />
        </G>
      );
    case 'flame':
      return <Path d={FLAME_PATH} fill={paint.light} />;
    case 'crown':
      return (
        <G>
          <Path
            d="M82 48L78 24 91 33 100 18 109 33 122 24 118 48Q100 53 82 48Z"
            fill={paint.gold}
            stroke={paint.gold}
            strokeWidth={3}
            strokeLinejoin="round"
          />
          <Circle cx={100} cy={40} r={4} fill={paint.accent} />
          <Path d={FLAME_PATH} fill={paint.light} />
        </G>
      );
    case null:
      return null;
  }
}
