import type { FirebaseClients } from '@/lib/firebase/firebase-clients';
import { createFirebaseServices, type FirebaseServices } from '@/lib/firebase/firebase-services';
import type { SecureStorage } from '@/lib/services/secure-storage';

import {
  createIdentityProvidersStandIn,
  type IdentityProvidersStandIn,
} from './stand-ins/identity-providers';

export interface DevFirebaseServices extends FirebaseServices {
  identityProviders: IdentityProvidersStandIn;
}

/** Creates the app's Firebase services, with stand-ins for the parts that need Apple or Google. */
export function createDevFirebaseServices(
  clients: FirebaseClients,
  secureStorage: SecureStorage,
): DevFirebaseServices {
  const services = createFirebaseServices(clients, secureStorage);
  return {
    ...services,
    // The Auth emulator cannot revoke a token, and the real request must not leave the machine.
    auth: { ...services.auth, revokeAppleToken: async () => undefined },
    identityProviders: createIdentityProvidersStandIn(),
  };
}
