import Constants from 'expo-constants';
import { getReactNativePersistence } from 'firebase/auth';

import { createDeviceServices } from '@/lib/device/create-device-services';
import { createDeviceSecureStorage } from '@/lib/device/secure-storage';
import type { AppServices } from '@/lib/services/app-services';

import { LOOPBACK_HOST } from '../local-stack';
import { createDevFirebaseServices } from './dev-firebase-services';
import { createEmulatorClients } from './emulator-clients';
import { BillingStandIn } from './stand-ins/billing';

/**
 * Uses the emulators on the host that serves the bundle, and the real device adapters except for
 * billing and the identity providers.
 */
export function createPhoneServices(): AppServices {
  const secureStorage = createDeviceSecureStorage();
  const clients = createEmulatorClients({
    host: Constants.expoConfig?.hostUri?.split(':')[0] ?? LOOPBACK_HOST,
    persistence: getReactNativePersistence(secureStorage),
  });
  const deviceServices = createDeviceServices();
  return {
    ...deviceServices,
    ...createDevFirebaseServices(clients, secureStorage),
    billing: new BillingStandIn(deviceServices.createId),
  };
}
