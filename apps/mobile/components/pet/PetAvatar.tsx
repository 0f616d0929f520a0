import type { PetPalette } from '@tallypaw/domain/documents/pet';
import type { FormId } from '@tallypaw/domain/pet/forms';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg from 'react-native-svg';

import { CANVAS_SIZE, createSilhouettePaint, getLayerProps } from './artwork/appearance';
import type { PetMood } from './artwork/appearance';
import { Eyes } from './artwork/Eyes';
import { BodyFrame, Figure, HeadFrame, Shadow } from './artwork/Figure';
import { MoodEffect } from './artwork/MoodEffect';
import { Tail } from './artwork/Tail';

export interface PetAvatarProps {
  formId: FormId;
  /** Side of the square, in points. */
  size: number;
  mood?: PetMood;
  /** A custom pet's palette. */
  palette?: PetPalette | null;
}

const SILHOUETTE_COLOR = '#8E8E93';
const SILHOUETTE_OPACITY = 0.35;

/** A static picture of a form. It is decorative: the text beside it names the pet. */
export function PetAvatar({
  formId,
  size,
  mood = 'neutral',
  palette,
  isSilhouette = false,
}: PetAvatarProps & { isSilhouette?: boolean }): ReactElement {
  const { appearance, paint: fullPaint } = getLayerProps(formId, palette);
  const paint = isSilhouette ? createSilhouettePaint(fullPaint, SILHOUETTE_COLOR) : fullPaint;

  return (
    <View aria-hidden style={isSilhouette && { opacity: SILHOUETTE_OPACITY }}>
      <Svg width={size} height={size} viewBox={`0 0 ${CANVAS_SIZE} ${CANVAS_SIZE}`}>
        {!isSilhouette && <Shadow appearance={appearance} />}
        <BodyFrame appearance={appearance}>
          <Tail appearance={appearance} paint={paint} />
        </BodyFrame>
        <Figure appearance={appearance} paint={paint} mood={mood} />
        <HeadFrame appearance={appearance}>
          <Eyes paint={paint} mood={mood} />
          <MoodEffect paint={paint} mood={mood} />
        </HeadFrame>
      </Svg>
    </View>
  );
}
