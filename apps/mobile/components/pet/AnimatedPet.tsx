import { useEffect } from 'react';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';
import type { CSSAnimationProperties } from 'react-native-reanimated';
import Svg from 'react-native-svg';

import { useIsAnimationEnabled } from '@/hooks/pet/use-is-animation-enabled';

import { BUILD_GEOMETRY, CANVAS_SIZE, EYE_Y, GROUND_Y, getLayerProps } from './artwork/appearance';
import { Eyes } from './artwork/Eyes';
import { BodyFrame, Figure, HeadFrame, Shadow } from './artwork/Figure';
import { MoodEffect } from './artwork/MoodEffect';
import { Tail } from './artwork/Tail';
import { MOOD_LOOPS, WING_LOOP } from './pet-animations';
import type { PetAvatarProps } from './PetAvatar';

export interface AnimatedPetProps extends PetAvatarProps {
  /** The pet hops when it mounts with a `hopKey` and whenever the key changes. */
  hopKey?: string | number;
}

interface PlaneProps {
  size: number;
  loop?: CSSAnimationProperties;
  /** The loop's pivot, in SVG units. */
  pivot?: { x: number; y: number };
  children: ReactNode;
}

const GROUND_PIVOT = { x: CANVAS_SIZE / 2, y: GROUND_Y };
const TAIL_PIVOT = { x: 122, y: 172 };
const HOP_HEIGHT_RATIO = 0.11;

function getTransformOrigin(pivot: { x: number; y: number }, size: number): string {
  const toPoints = (units: number): number => Math.round((units * size) / CANVAS_SIZE);
  return `${toPoints(pivot.x)}px ${toPoints(pivot.y)}px`;
}

/** One canvas-sized view. Animating the view, not the SVG, avoids redrawing any path. */
function Plane({ size, loop, pivot = GROUND_PIVOT, children }: PlaneProps): ReactElement {
  return (
    <Animated.View
      style={[StyleSheet.absoluteFill, { transformOrigin: getTransformOrigin(pivot, size) }, loop]}
    >
      <Svg width={size} height={size} viewBox={`0 0 ${CANVAS_SIZE} ${CANVAS_SIZE}`}>
        {children}
      </Svg>
    </Animated.View>
  );
}

/** The pet with its idle animation. It is decorative: the text beside it names the pet. */
export function AnimatedPet({
  formId,
  size,
  mood = 'neutral',
  palette,
  hopKey,
}: AnimatedPetProps): ReactElement {
  const { appearance, paint } = getLayerProps(formId, palette);
  const isAnimationEnabled = useIsAnimationEnabled();
  const loops = isAnimationEnabled ? MOOD_LOOPS[mood] : undefined;

  // withTiming skips to its end value under Reduce Motion.
  const hopProgress = useSharedValue(0);
  useEffect(() => {
    if (hopKey === undefined) return;
    hopProgress.set(
      withSequence(
        withTiming(1, { duration: 200, easing: Easing.out(Easing.quad) }),
        withTiming(0, { duration: 480, easing: Easing.bounce }),
      ),
    );
  }, [hopKey, hopProgress]);
  const hopStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: -hopProgress.get() * size * HOP_HEIGHT_RATIO }],
  }));

  const { scale, headOffset } = BUILD_GEOMETRY[appearance.build];
  const eyePivot = { x: CANVAS_SIZE / 2, y: GROUND_Y - (GROUND_Y - EYE_Y - headOffset) * scale };
  const hasWings = appearance.build === 'final';

  return (
    <View aria-hidden style={{ width: size, height: size }}>
      <Plane size={size}>
        <Shadow appearance={appearance} />
      </Plane>
      <Animated.View style={[StyleSheet.absoluteFill, hopStyle]}>
        <Animated.View
          style={[
            StyleSheet.absoluteFill,
            { transformOrigin: getTransformOrigin(GROUND_PIVOT, size) },
            loops?.body,
          ]}
        >
          <Plane
            size={size}
            loop={loops?.tail && (hasWings ? WING_LOOP : loops.tail)}
            pivot={hasWings ? GROUND_PIVOT : TAIL_PIVOT}
          >
            <BodyFrame appearance={appearance}>
              <Tail appearance={appearance} paint={paint} />
            </BodyFrame>
          </Plane>
          <Plane size={size}>
            <Figure appearance={appearance} paint={paint} mood={mood} />
          </Plane>
          <Plane size={size} loop={loops?.eyes} pivot={eyePivot}>
            <HeadFrame appearance={appearance}>
              <Eyes paint={paint} mood={mood} />
            </HeadFrame>
          </Plane>
          <Plane size={size} loop={loops?.effect}>
            <HeadFrame appearance={appearance}>
              <MoodEffect paint={paint} mood={mood} />
            </HeadFrame>
          </Plane>
        </Animated.View>
      </Animated.View>
    </View>
  );
}
