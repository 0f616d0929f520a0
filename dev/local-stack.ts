import firebaseConfig from '../firebase.dev.json';

/** The `demo-` prefix makes the Firebase tools refuse to contact any real project. */
export const PROJECT_ID = 'demo-tallypaw';
export const LOOPBACK_HOST = '127.0.0.1';

export const PORTS = {
  auth: firebaseConfig.emulators.auth.port,
  firestore: firebaseConfig.emulators.firestore.port,
  functions: firebaseConfig.emulators.functions.port,
  smtp: 2525,
  inbox: 8025,
  metro: 8081,
};

export const APP_URL = `http://localhost:${PORTS.metro}`;
export const INBOX_URL = `http://${LOOPBACK_HOST}:${PORTS.inbox}`;
export const FUNCTIONS_URL = `http://${LOOPBACK_HOST}:${PORTS.functions}/${PROJECT_ID}/us-central1`;
