import { Agent } from 'node:http';

import { getApps, initializeApp, type App } from 'firebase-admin/app';

import { LOOPBACK_HOST, PORTS, PROJECT_ID } from '../../local-stack';

/** Returns the Admin SDK's app, pointed at the emulators. It bypasses the access rules. */
export function getEmulatorAdminApp(): App {
  process.env.FIRESTORE_EMULATOR_HOST = `${LOOPBACK_HOST}:${PORTS.firestore}`;
  process.env.FIREBASE_AUTH_EMULATOR_HOST = `${LOOPBACK_HOST}:${PORTS.auth}`;
  process.env.METADATA_SERVER_DETECTION = 'none';
  // A process that is busy for seconds would reuse a connection that the emulator has closed.
  const httpAgent = new Agent({ keepAlive: false });
  return getApps()[0] ?? initializeApp({ projectId: PROJECT_ID, httpAgent });
}
