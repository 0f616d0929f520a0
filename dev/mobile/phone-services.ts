import Constants from 'expo-constants';
import { getReactNativePersistence } from 'firebase/auth';

import { createDeviceServices } from '@/lib/device/create-device-services';
import { createDeviceSecureStorage } from '@/lib/device/secure-storage';
import type { AppServices } from '@/lib/services/app-services';

import { LOOPBACK_HOST } from '../local-stack';
import { createDevFirebaseServices } from './dev-firebase-services';
import { createEmulatorClients } from './emulator-clients';

/** Uses the real device adapters, and the emulators on the computer that serves the bundle. */
export function createPhoneServices(): AppServices {
  const secureStorage = createDeviceSecureStorage();
  const clients = createEmulatorClients({
    host: Constants.expoConfig?.hostUri?.split(':')[0] ?? LOOPBACK_HOST,
    persistence: getReactNativePersistence(secureStorage),
  });
  return { ...createDeviceServices(), ...createDevFirebaseServices(clients, secureStorage) };
}
