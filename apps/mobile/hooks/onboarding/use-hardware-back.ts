import { useEffect } from 'react';
import { BackHandler, Platform } from 'react-native';

/** Sends Android's back button and gesture to `onBack` while `isEnabled`. */
export function useHardwareBack(isEnabled: boolean, onBack: () => void): void {
  useEffect(() => {
    if (!isEnabled || Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onBack();
      return true;
    });
    return () => subscription.remove();
  }, [isEnabled, onBack]);
}
