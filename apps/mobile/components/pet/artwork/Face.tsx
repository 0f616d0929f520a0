import type { ReactElement } from 'react';
import { Ellipse, G, Path } from 'react-native-svg';

import type { FaceProps, LayerProps } from './appearance';
import { Mirrored, Stroke } from './shapes';

function Beak({ mood, paint }: FaceProps): ReactElement {
  const isOpen = mood === 'praise' || mood === 'eating';
  return (
    <G>
      {isOpen && (
        <Path d="M94 105H106C106 113 103 117 100 117 97 117 94 113 94 105Z" fill={paint.ink} />
      )}
      <Path
        d="M92 101C95 96 105 96 108 101 106 107 102 110 100 111 98 110 94 107 92 101Z"
        fill={paint.amber}
      />
    </G>
  );
}

function Mouth({ mood, paint }: FaceProps): ReactElement {
  switch (mood) {
    case 'neutral':
      return <Stroke d="M92 108Q96 113 100 108 104 113 108 108" color={paint.ink} width={2.4} />;
    case 'praise':
      return (
        <G>
          <Path d="M91 107H109C109 116 105 120 100 120 95 120 91 116 91 107Z" fill={paint.ink} />
          <Path
            d="M94.5 117C97 113 103 113 105.5 117 102.5 120.6 97.5 120.6 94.5 117Z"
            fill={paint.blush}
          />
        </G>
      );
    case 'concern':
      return <Stroke d="M93 114Q100 107 107 114" color={paint.ink} width={2.4} />;
    case 'eating':
      return <Ellipse cx={100} cy={113} rx={6} ry={5.5} fill={paint.ink} />;
    case 'sleeping':
      return <Ellipse cx={100} cy={112} rx={2.6} ry={3} fill={paint.ink} />;
  }
}

/** Everything on the face except the eyes, which blink on a plane of their own. */
export function Face({ appearance, mood, paint }: FaceProps & LayerProps): ReactElement {
  const { species } = appearance;
  return (
    <G>
      <Mirrored>
        <Ellipse cx={66} cy={106} rx={8} ry={5} fill={paint.blush} opacity={0.55} />
        {mood === 'concern' && <Stroke d="M70 80Q79 79 86 74" color={paint.ink} width={2.6} />}
      </Mirrored>
      {(species === 'fox' || species === 'rabbit') && (
        <Path d="M96 101.5Q100 99.5 104 101.5 103 106 100 106 97 106 96 101.5Z" fill={paint.ink} />
      )}
      {species === 'owl' ? <Beak mood={mood} paint={paint} /> : <Mouth mood={mood} paint={paint} />}
    </G>
  );
}
