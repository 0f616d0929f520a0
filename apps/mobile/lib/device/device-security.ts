import {
  authenticateAsync,
  getEnrolledLevelAsync,
  hasHardwareAsync,
  isEnrolledAsync,
  SecurityLevel,
} from 'expo-local-authentication';
import {
  allowScreenCaptureAsync,
  disableAppSwitcherProtectionAsync,
  enableAppSwitcherProtectionAsync,
  preventScreenCaptureAsync,
} from 'expo-screen-capture';
import { Platform } from 'react-native';

import type { DeviceSecurity } from '@/lib/services/device-security';

const FULL_BLUR_INTENSITY = 1;

export const deviceSecurity: DeviceSecurity = {
  async getBiometricsStatus() {
    if (!(await hasHardwareAsync())) return 'unsupported';
    return (await isEnrolledAsync()) ? 'available' : 'notEnrolled';
  },
  async authenticate(promptMessage) {
    if ((await getEnrolledLevelAsync()) === SecurityLevel.NONE) return 'unprotected';
    const { success } = await authenticateAsync({ promptMessage, requireConfirmation: false });
    return success ? 'verified' : 'failed';
  },
  setSwitcherHidden(isHidden) {
    if (Platform.OS === 'android') {
      return isHidden ? preventScreenCaptureAsync() : allowScreenCaptureAsync();
    }
    return isHidden
      ? enableAppSwitcherProtectionAsync(FULL_BLUR_INTENSITY)
      : disableAppSwitcherProtectionAsync();
  },
};
