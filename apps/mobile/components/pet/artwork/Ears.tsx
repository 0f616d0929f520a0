import type { ReactElement } from 'react';
import { G, Path } from 'react-native-svg';

import type { LayerProps } from './appearance';
import { Mirrored, Stroke } from './shapes';

function LeftEar({ appearance, paint }: LayerProps): ReactElement {
  switch (appearance.trimSpecies) {
    case 'owl':
      return (
        <Path
          d="M54 72C44 60 41 46 44 35 50 39 55 41 60 42 59 38 59 34 60 31 68 39 78 43 88 45Z"
          fill={paint.dark}
        />
      );
    case 'rabbit':
      return (
        <G>
          <Path d="M80 54C56 46 48 22 56 2 80 8 94 30 88 52Z" fill={paint.dark} />
          <Path d="M81 48C66 40 60 26 62 12 76 19 85 32 84 47Z" fill={paint.main} />
          <Stroke d="M82 47C78 36 73 28 67 21" color={paint.dark} width={1.8} />
        </G>
      );
    default:
      return (
        <G>
          <Path
            d="M50 76C42 56 42 34 48 20 50 16 54 16 58 18 72 25 84 36 90 48Z"
            fill={paint.dark}
          />
          <Path d="M57 62C53 51 52 40 55 30 64 35 72 42 77 50Z" fill={paint.light} />
        </G>
      );
  }
}

export function Ears({ appearance, paint }: LayerProps): ReactElement {
  if (appearance.trimSpecies === 'chick') {
    return (
      <Path
        d="M100 46C90 38 90 28 94 22 100 27 102 33 102 38 106 32 112 30 117 31 116 40 109 45 100 46Z"
        fill={paint.dark}
      />
    );
  }
  const scale = appearance.build === 'baby' ? 0.8 : 1;
  return (
    <G transform={`translate(100 84) scale(${scale}) translate(-100 -84)`}>
      <Mirrored>
        <LeftEar appearance={appearance} paint={paint} />
      </Mirrored>
    </G>
  );
}
