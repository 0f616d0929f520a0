import { registerRootComponent } from 'expo';
import { getReactNativePersistence } from 'firebase/auth';
import { createElement } from 'react';

import { App } from '@/App';
import { getDeploymentConfig } from '@/lib/deployment-config';
import { createDeviceServices } from '@/lib/device/create-device-services';
import { createDeviceIdentityProviders } from '@/lib/device/identity-providers';
import { createDeviceSecureStorage } from '@/lib/device/secure-storage';
import { createFirebaseClients } from '@/lib/firebase/firebase-clients';
import { createFirebaseServices } from '@/lib/firebase/firebase-services';
import type { AppServices } from '@/lib/services/app-services';

const config = getDeploymentConfig();
const secureStorage = createDeviceSecureStorage();
const clients = createFirebaseClients(config.firebase, getReactNativePersistence(secureStorage));

const services: AppServices = {
  ...createDeviceServices(),
  ...createFirebaseServices(clients, secureStorage),
  identityProviders: createDeviceIdentityProviders(config.google),
};

registerRootComponent(() => createElement(App, { services }));
