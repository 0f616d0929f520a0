import { connectAuthEmulator, type Persistence } from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore';
import { connectFunctionsEmulator } from 'firebase/functions';

import { createFirebaseClients, type FirebaseClients } from '@/lib/firebase/firebase-clients';

import { PORTS, PROJECT_ID } from '../local-stack';

interface EmulatorClientOptions {
  host: string;
  persistence: Persistence;
  appName?: string;
  ports?: Pick<typeof PORTS, 'auth' | 'firestore' | 'functions'>;
}

/** Creates the app's Firebase clients and points them at the emulators on `host`. */
export function createEmulatorClients(options: EmulatorClientOptions): FirebaseClients {
  const { host, persistence, appName, ports = PORTS } = options;
  const firebaseOptions = { projectId: PROJECT_ID, apiKey: 'demo-api-key' };
  const clients = createFirebaseClients(firebaseOptions, persistence, appName);
  connectAuthEmulator(clients.auth, `http://${host}:${ports.auth}`, { disableWarnings: true });
  connectFirestoreEmulator(clients.firestore, host, ports.firestore);
  connectFunctionsEmulator(clients.functions, host, ports.functions);
  return clients;
}
