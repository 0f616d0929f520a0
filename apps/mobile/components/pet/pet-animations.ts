import type { CSSAnimationKeyframes, CSSAnimationProperties } from 'react-native-reanimated';

import type { PetMood } from './artwork/appearance';

export function createLoop(
  keyframes: CSSAnimationKeyframes,
  durationMs: number,
): CSSAnimationProperties {
  return {
    animationName: keyframes,
    animationDuration: durationMs,
    animationIterationCount: 'infinite',
    animationTimingFunction: 'ease-in-out',
  };
}

function createSquash(amount: number): CSSAnimationKeyframes {
  return {
    '0%, 100%': { transform: [{ scaleX: 1 }, { scaleY: 1 }] },
    '50%': { transform: [{ scaleX: 1 + amount / 2 }, { scaleY: 1 - amount }] },
  };
}

function createSway(degrees: number): CSSAnimationKeyframes {
  return {
    '0%, 100%': { transform: [{ rotate: '0deg' }] },
    '50%': { transform: [{ rotate: `${degrees}deg` }] },
  };
}

function createDrift(points: number, opacity: number): CSSAnimationKeyframes {
  return {
    '0%, 100%': { opacity: 1, transform: [{ translateY: 0 }] },
    '50%': { opacity, transform: [{ translateY: points }] },
  };
}

const BLINK = createLoop(
  {
    '0%, 93%, 100%': { transform: [{ scaleY: 1 }] },
    '96%': { transform: [{ scaleY: 0.1 }] },
  },
  4200,
);

/** Stage-4 wings are a mirrored pair, so they spread instead of swaying to one side. */
export const WING_LOOP = createLoop(createSquash(0.05), 2400);

interface MoodLoops {
  body: CSSAnimationProperties;
  tail?: CSSAnimationProperties;
  eyes?: CSSAnimationProperties;
  effect?: CSSAnimationProperties;
}

export const MOOD_LOOPS: Record<PetMood, MoodLoops> = {
  neutral: {
    body: createLoop(createSquash(0.025), 3200),
    tail: createLoop(createSway(6), 2600),
    eyes: BLINK,
  },
  praise: {
    body: createLoop(createSquash(0.035), 1300),
    tail: createLoop(createSway(10), 650),
    effect: createLoop(createDrift(-3, 0.45), 1300),
  },
  concern: {
    body: createLoop(createSquash(0.015), 2400),
    eyes: BLINK,
    effect: createLoop(createDrift(4, 0.8), 2400),
  },
  eating: {
    body: createLoop(createSquash(0.05), 360),
    tail: createLoop(createSway(10), 540),
    effect: createLoop(createDrift(-3, 1), 360),
  },
  sleeping: {
    body: createLoop(createSquash(0.04), 4800),
    effect: createLoop(createDrift(-6, 0.35), 4800),
  },
};
