import type { ReactElement, ReactNode } from 'react';
import { Ellipse, G } from 'react-native-svg';

import { BUILD_GEOMETRY, GROUND_Y } from './appearance';
import type { Appearance, FaceProps, LayerProps } from './appearance';
import { Arms } from './Arms';
import { Body } from './Body';
import { Coin } from './Coin';
import { Ears } from './Ears';
import { Face } from './Face';
import { FaceMask } from './FaceMask';
import { Feet } from './Feet';
import { Head } from './Head';
import { HeadAccessory } from './HeadAccessory';
import { Scarf } from './Scarf';
import { Shell } from './Shell';

interface FrameProps {
  appearance: Appearance;
  children: ReactNode;
}

/** Scales `children` about the ground point to the size of the form's build. */
export function BodyFrame({ appearance, children }: FrameProps): ReactElement {
  const { scale } = BUILD_GEOMETRY[appearance.build];
  return (
    <G transform={`translate(100 ${GROUND_Y}) scale(${scale}) translate(-100 -${GROUND_Y})`}>
      {children}
    </G>
  );
}

/** Positions `children` like the form's head. */
export function HeadFrame({ appearance, children }: FrameProps): ReactElement {
  const { headOffset } = BUILD_GEOMETRY[appearance.build];
  return (
    <BodyFrame appearance={appearance}>
      <G transform={`translate(0 ${headOffset})`}>{children}</G>
    </BodyFrame>
  );
}

export function Shadow({ appearance }: { appearance: Appearance }): ReactElement {
  const { scale } = BUILD_GEOMETRY[appearance.build];
  return <Ellipse cx={100} cy={GROUND_Y} rx={52 * scale} ry={6} fill="black" opacity={0.1} />;
}

/** The layers that move as one. The tail, eyes and mood effect animate separately. */
export function Figure({ mood, ...layer }: LayerProps & FaceProps): ReactElement {
  const { appearance, paint } = layer;
  const isEgg = appearance.build === 'egg';
  const hasBody = !isEgg && appearance.build !== 'baby';
  const hasScarf = appearance.build === 'adult' || appearance.build === 'final';

  return (
    <G>
      <BodyFrame appearance={appearance}>
        {hasBody && <Body paint={paint} />}
        {!isEgg && <Feet {...layer} />}
        {hasBody && <Coin paint={paint} />}
        {hasBody && <Arms {...layer} />}
        {hasScarf && <Scarf paint={paint} />}
      </BodyFrame>
      <HeadFrame appearance={appearance}>
        <Ears {...layer} />
        <Head paint={paint} />
        <FaceMask {...layer} />
        <Face {...layer} mood={mood} />
        <HeadAccessory {...layer} />
      </HeadFrame>
      {isEgg && (
        <BodyFrame appearance={appearance}>
          <Shell paint={paint} />
        </BodyFrame>
      )}
    </G>
  );
}
