import { parseDocument } from '@tallypaw/domain/documents/collections';
import { profileSchema } from '@tallypaw/domain/documents/profile';
import {
  collection,
  doc,
  getDocFromServer,
  getDocsFromServer,
  limit,
  orderBy,
  query,
  startAfter,
  where,
  type Firestore,
} from 'firebase/firestore';

import type { AccountRemote, Remote } from '@/lib/services/remote';

import { createHouseholdRemote } from './firestore-household';
import { pushMutation } from './firestore-push';

const PAGE_SIZE = 500;

/** Reads go to the server, since a plain `getDocs` succeeds with no rows while offline. */
function createAccountRemote(firestore: Firestore, uid: string): AccountRemote {
  const profileReference = doc(firestore, 'users', uid);
  return {
    pushMutation: (mutationId, mutation) => pushMutation(firestore, uid, mutationId, mutation),

    async fetchProfile() {
      const data = (await getDocFromServer(profileReference)).data();
      return data ? { profile: profileSchema.parse(data), revision: data.revision } : null;
    },

    async fetchChanges(collectionName, revision, handlePage) {
      const firstPageQuery = query(
        collection(profileReference, collectionName),
        where('revision', '>', revision),
        orderBy('revision'),
        limit(PAGE_SIZE),
      );
      let pageQuery = firstPageQuery;
      while (true) {
        const { docs } = await getDocsFromServer(pageQuery);
        await handlePage(docs.map((snapshot) => parseDocument(collectionName, snapshot.data())));
        if (docs.length < PAGE_SIZE) return;
        pageQuery = query(firstPageQuery, startAfter(docs.at(-1)));
      }
    },
  };
}

export function createFirestoreRemote(firestore: Firestore): Remote {
  return {
    getAccount: (uid) => createAccountRemote(firestore, uid),
    getHousehold: (uid, householdId) => createHouseholdRemote(firestore, uid, householdId),
  };
}
