import type { AppServices } from '@/lib/services/app-services';
import type { SecureStorage } from '@/lib/services/secure-storage';

import { createAuthService } from './auth-service';
import type { FirebaseClients } from './firebase-clients';
import { createFirestoreRemote } from './firestore-remote';
import { createFunctionClient } from './function-client';

export type FirebaseServices = Pick<AppServices, 'auth' | 'functions' | 'remote'>;

export function createFirebaseServices(
  { auth, firestore, functions }: FirebaseClients,
  secureStorage: SecureStorage,
): FirebaseServices {
  return {
    auth: createAuthService(auth, secureStorage),
    functions: createFunctionClient(functions),
    remote: createFirestoreRemote(firestore),
  };
}
