import type { Auth, UserRecord } from 'firebase-admin/auth';
import * as logger from 'firebase-functions/logger';

import { getProfileReference } from '../account-store/account-store';
import { RATE_LIMITS_COLLECTION } from '../callable/rate-limit';
import type { FunctionDependencies } from '../dependencies';
import { endAllMemberships } from '../household/end-membership';
import { SHARE_CODES_COLLECTION } from '../pet/new-pet';
import { PURCHASES_COLLECTION } from '../premium/purchases';
import { getSignInCodeReference } from '../sign-in/sign-in-codes';
import { FEEDBACK_COLLECTION } from './submit-feedback';

/** One document for each deletion that has begun and not finished, keyed by uid. */
const DELETIONS_COLLECTION = 'accountDeletions';

/** The collections outside `users/{uid}` whose documents have an `ownerId`. */
const OWNED_COLLECTIONS = [
  SHARE_CODES_COLLECTION,
  PURCHASES_COLLECTION,
  FEEDBACK_COLLECTION,
  RATE_LIMITS_COLLECTION,
];

async function findUser(auth: Auth, uid: string): Promise<UserRecord | undefined> {
  return (await auth.getUsers([{ uid }])).users[0];
}

/** Removes everything stored about `uid`. Each step can be repeated, so a second call resumes. */
export async function deleteAccount(
  dependencies: FunctionDependencies,
  uid: string,
): Promise<void> {
  const { firestore, auth, clock } = dependencies;
  const deletion = firestore.collection(DELETIONS_COLLECTION).doc(uid);
  await deletion.set({ startedAt: clock.now().getTime() });
  const user = await findUser(auth, uid);
  // Otherwise the user could sign in and start again on an account that is about to be erased.
  if (user) await auth.updateUser(uid, { disabled: true });

  await endAllMemberships(firestore, uid);
  // Every push and function needs the profile, so deleting it first stops new writes.
  const profile = getProfileReference(firestore, uid);
  await profile.delete();
  await firestore.recursiveDelete(profile);
  for (const collection of OWNED_COLLECTIONS) {
    const { docs } = await firestore.collection(collection).where('ownerId', '==', uid).get();
    await Promise.all(docs.map(({ ref }) => ref.delete()));
  }

  if (user?.email) await getSignInCodeReference(dependencies, user.email).delete();
  if (user) await auth.deleteUser(uid);
  await deletion.delete();
}

/** Finishes the deletions that were interrupted and that no phone has retried. */
export async function resumeAccountDeletions(dependencies: FunctionDependencies): Promise<void> {
  const { docs } = await dependencies.firestore.collection(DELETIONS_COLLECTION).get();
  for (const { id: uid } of docs) {
    await deleteAccount(dependencies, uid).catch((error: unknown) => {
      logger.error(`Resuming the deletion of ${uid} failed`, error);
    });
  }
}

export async function isAccountDeleted(
  { firestore, auth }: FunctionDependencies,
  uid: string,
): Promise<boolean> {
  const deletion = await firestore.collection(DELETIONS_COLLECTION).doc(uid).get();
  return deletion.exists || (await findUser(auth, uid)) === undefined;
}
