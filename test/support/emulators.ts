import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';

import { getEmulatorAdminApp } from '../../dev/scripts/seed/emulator-admin';

export { createUniqueEmail, seedAccount, seedUser } from '../../dev/scripts/seed/seed-account';

/** Admin SDK clients for the emulators. They bypass the access rules. */
export const adminAuth = getAuth(getEmulatorAdminApp());
export const adminFirestore = getFirestore(getEmulatorAdminApp());

afterAll(() => adminFirestore.terminate());

/** Returns the data of every document in `users/{uid}/{collection}`. */
export async function readUserCollection(uid: string, collection: string) {
  const snapshot = await adminFirestore.collection(`users/${uid}/${collection}`).get();
  return snapshot.docs.map((document) => document.data());
}

export async function readUserProfile(uid: string) {
  return (await adminFirestore.doc(`users/${uid}`).get()).data();
}
