import { NavigationContext } from '@react-navigation/native';
import { useContext, useEffect, useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

/** Unlike `useIsFocused`, this also works outside a navigator, where it returns true. */
function useIsScreenFocused(): boolean {
  const navigation = useContext(NavigationContext);
  const [isFocused, setIsFocused] = useState(navigation?.isFocused() ?? true);

  useEffect(() => navigation?.addListener('focus', () => setIsFocused(true)), [navigation]);
  useEffect(() => navigation?.addListener('blur', () => setIsFocused(false)), [navigation]);
  return isFocused;
}

/** `useReducedMotion` holds only the value at launch, so later changes come from the event. */
function useIsMotionReduced(): boolean {
  const [isReduced, setIsReduced] = useState(useReducedMotion());

  useEffect(() => {
    const subscription = AccessibilityInfo.addEventListener('reduceMotionChanged', setIsReduced);
    return () => subscription.remove();
  }, []);
  return isReduced;
}

/** Returns whether looping animations may run: the screen is focused and Reduce Motion is off. */
export function useIsAnimationEnabled(): boolean {
  const isFocused = useIsScreenFocused();
  const isMotionReduced = useIsMotionReduced();
  return isFocused && !isMotionReduced;
}
