import type { ReactElement } from 'react';
import { G, Path } from 'react-native-svg';

import type { LayerProps, Paint } from './appearance';
import { Mirrored, Sparkle, Stroke } from './shapes';

function FoxTail({ fill, tipFill }: { fill: string; tipFill: string }): ReactElement {
  return (
    <G>
      <Path
        d="M126 176C156 184 184 166 184 136 184 122 179 111 172 104 168 118 156 122 147 132 140 140 138 152 126 156Z"
        fill={fill}
      />
      <Path
        d="M184 136C184 122 179 111 172 104 169 114 162 119 155 125 158 130 162 131 166 130 167 136 171 139 176 138 178 141 181 142 184 141Z"
        fill={tipFill}
      />
    </G>
  );
}

function SingleTail({ appearance, paint }: LayerProps): ReactElement {
  switch (appearance.trimSpecies) {
    case 'owl':
      return (
        <Path
          d="M128 160C142 156 154 150 162 142 165 150 162 157 157 161 161 162 165 161 168 160 166 174 148 181 128 178Z"
          fill={paint.dark}
        />
      );
    case 'rabbit':
      return (
        <G>
          <Path d="M132 172C134 152 148 141 168 141 168 162 154 175 132 172Z" fill={paint.dark} />
          <Stroke d="M138 167L158 150" color={paint.main} width={2} />
        </G>
      );
    default:
      return <FoxTail fill={paint.dark} tipFill={paint.light} />;
  }
}

function OwlWing({ paint }: { paint: Paint }): ReactElement {
  return (
    <G>
      <Path
        d="M72 132C52 132 26 122 8 100 4 116 9 128 18 135 15 136 12 136 9 136 14 149 24 155 35 155 33 158 30 160 27 161 40 170 58 168 70 160Z"
        fill={paint.dark}
      />
      <Sparkle x={28} y={130} scale={0.7} fill={paint.gold} />
      <Sparkle x={46} y={150} scale={0.55} fill={paint.white} />
    </G>
  );
}

function LeafWing({ paint }: { paint: Paint }): ReactElement {
  return (
    <G>
      <Path d="M70 150C38 154 14 138 8 110 40 106 64 122 70 150Z" fill={paint.dark} />
      <Stroke d="M62 145L22 118" color={paint.main} width={2.2} />
      <Path d="M68 156C56 178 36 182 16 172 28 152 48 148 68 156Z" fill={paint.accent} />
    </G>
  );
}

function FoxTailPair({ paint }: { paint: Paint }): ReactElement {
  return (
    <G>
      <G transform="rotate(-20 110 170) translate(14 -4)">
        <FoxTail fill={paint.gold} tipFill={paint.light} />
      </G>
      <G transform="rotate(8 126 170) translate(2 2)">
        <FoxTail fill={paint.dark} tipFill={paint.light} />
      </G>
    </G>
  );
}

export function Tail({ appearance, paint }: LayerProps): ReactElement | null {
  switch (appearance.build) {
    case 'egg':
      return null;
    case 'baby':
      return (
        <G transform="translate(44 40) scale(0.76)">
          <SingleTail appearance={appearance} paint={paint} />
        </G>
      );
    case 'final':
      return (
        <Mirrored>
          {appearance.trimSpecies === 'owl' && <OwlWing paint={paint} />}
          {appearance.trimSpecies === 'rabbit' && <LeafWing paint={paint} />}
          {appearance.trimSpecies === 'fox' && <FoxTailPair paint={paint} />}
        </Mirrored>
      );
    default:
      return <SingleTail appearance={appearance} paint={paint} />;
  }
}
