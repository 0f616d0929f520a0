import {
  getDocumentPath,
  parseDocument,
  type DocumentWrite,
} from '@tallypaw/domain/documents/collections';
import { profileSchema } from '@tallypaw/domain/documents/profile';
import type { DocumentReader } from '@tallypaw/domain/mutations/handler';
import { applyMutation, getReadKeys, type Mutation } from '@tallypaw/domain/mutations/mutation';
import {
  doc,
  runTransaction,
  serverTimestamp,
  type DocumentReference,
  type Firestore,
  type FirestoreError,
  type Transaction,
} from 'firebase/firestore';

import type { PushResult } from '@/lib/services/remote';

/** The codes with which a commit fails again however often it is retried. */
const REFUSAL_CODES: readonly string[] = ['permission-denied', 'invalid-argument', 'not-found'];

type DocumentsByPath = Map<string, DocumentWrite['document']>;

async function readDocuments(
  transaction: Transaction,
  profileReference: DocumentReference,
  mutation: Mutation,
): Promise<DocumentsByPath> {
  const documents: DocumentsByPath = new Map();
  await Promise.all(
    getReadKeys(mutation).map(async (key) => {
      const path = getDocumentPath(key);
      const data = (await transaction.get(doc(profileReference, path))).data();
      if (data !== undefined) documents.set(path, parseDocument(key.collection, data).document);
    }),
  );
  return documents;
}

/** Lists the households that could read a written row before the write, or can after it. */
function listAffectedHouseholds(writes: DocumentWrite[], documents: DocumentsByPath): string[] {
  const householdIds = writes
    .filter(({ collection }) => collection === 'entries' || collection === 'budgets')
    .flatMap(({ collection, document }) => [
      document,
      documents.get(getDocumentPath({ collection, id: document.id })),
    ])
    .flatMap((row) => (row && 'householdId' in row && row.householdId ? [row.householdId] : []));
  return [...new Set(householdIds)];
}

export async function pushMutation(
  firestore: Firestore,
  uid: string,
  mutationId: string,
  mutation: Mutation,
): Promise<PushResult> {
  const profileReference = doc(firestore, 'users', uid);
  // Saving a reply twice has no further effect, so it needs no record.
  const recordReference =
    mutation.type === 'saveReply' ? null : doc(profileReference, 'appliedMutations', mutationId);
  let isCommitting = false;

  async function applyInTransaction(transaction: Transaction): Promise<PushResult> {
    isCommitting = false;
    const [profileSnapshot, recordSnapshot, documents] = await Promise.all([
      transaction.get(profileReference),
      recordReference && transaction.get(recordReference),
      readDocuments(transaction, profileReference, mutation),
    ]);
    if (!profileSnapshot.exists()) return { status: 'accountDeleted' };
    if (recordSnapshot?.exists()) return { status: 'alreadyApplied' };

    const profile = profileSchema.parse(profileSnapshot.data());
    const getDocument = ((collection, id) =>
      documents.get(getDocumentPath({ collection, id }))) as DocumentReader['getDocument'];
    const { profileChanges, writes } = applyMutation(mutation, { profile, getDocument });

    const revision: number = profileSnapshot.get('revision') + 1;
    transaction.update(profileReference, { ...profileChanges, revision });
    if (recordReference) {
      transaction.set(recordReference, { ownerId: uid, appliedAt: serverTimestamp() });
    }
    for (const { collection, document } of writes) {
      const reference = doc(profileReference, collection, document.id);
      transaction.set(reference, { ...document, ownerId: uid, revision });
    }
    for (const householdId of listAffectedHouseholds(writes, documents)) {
      const reference = doc(firestore, 'households', householdId, 'members', uid);
      transaction.update(reference, { sharedRevision: revision });
    }
    isCommitting = true;
    return { status: 'applied', profile: { ...profile, ...profileChanges }, revision, writes };
  }

  try {
    return await runTransaction(firestore, applyInTransaction);
  } catch (error) {
    // A denied read means that the session expired, which says nothing about this mutation.
    if (isCommitting && REFUSAL_CODES.includes((error as FirestoreError).code)) {
      return { status: 'refused' };
    }
    throw error;
  }
}
