import type { DocumentTypes, DocumentWrite } from '@tallypaw/domain/documents/collections';
import type { Entry } from '@tallypaw/domain/documents/entry';
import { createTombstone } from '@tallypaw/domain/documents/tombstone';
import { PRIVATE_SHARING } from '@tallypaw/domain/household/sharing';
import { MAX_ENTRIES_PER_MUTATION } from '@tallypaw/domain/mutations/handler';
import type { DocumentReference, Firestore } from 'firebase-admin/firestore';

import {
  findAccount,
  parseLiveDocuments,
  writeAccount,
  type Account,
} from '../account-store/account-store';
import { getHouseholdReference, getMemberReference, readHousehold } from './household-store';

/** Makes every entry that `uid` shared with the household private. The user keeps them all. */
async function withdrawEntries(household: DocumentReference, uid: string): Promise<void> {
  const { firestore } = household;
  let withdrawnCount: number;
  do {
    withdrawnCount = await firestore.runTransaction(async (transaction) => {
      const account = await findAccount(firestore, transaction, uid);
      if (account === null) return 0;
      const { docs } = await account.reference
        .collection('entries')
        .where('householdId', '==', household.id)
        .limit(MAX_ENTRIES_PER_MUTATION)
        .get();
      // The entries are not parsed, so that a malformed one is withdrawn too.
      const writes = docs.map((snapshot): DocumentWrite => ({
        collection: 'entries',
        document: { ...(snapshot.data() as Entry), ...PRIVATE_SHARING, categoryLabels: [] },
      }));
      if (writes.length > 0) writeAccount(transaction, account, { writes });
      return writes.length;
    });
  } while (withdrawnCount === MAX_ENTRIES_PER_MUTATION);
}

async function readHouseholdRows<Name extends 'budgets' | 'recurringRules'>(
  account: Account | null,
  collection: Name,
  householdId: string,
): Promise<DocumentTypes[Name][]> {
  if (account === null) return [];
  const query = account.reference.collection(collection).where('householdId', '==', householdId);
  return parseLiveDocuments(collection, await query.get());
}

/**
 * Ends the access of `uid`, and passes an owner's role and limits to the longest-standing member.
 * Deletes the household document when nobody remains.
 */
function revokeAccess(household: DocumentReference, uid: string): Promise<void> {
  const { firestore, id: householdId } = household;
  return firestore.runTransaction(async (transaction) => {
    const memberIds = (await readHousehold(transaction, household))?.memberIds ?? [];
    if (!memberIds.includes(uid)) return;

    const remainingIds = memberIds.filter((memberId) => memberId !== uid);
    const [successorId] = remainingIds;
    const account = await findAccount(firestore, transaction, uid);
    const successor =
      memberIds[0] === uid && successorId !== undefined
        ? await findAccount(firestore, transaction, successorId)
        : null;
    const budgets = await readHouseholdRows(account, 'budgets', householdId);
    const rules = await readHouseholdRows(account, 'recurringRules', householdId);

    transaction.update(getMemberReference(household, uid), { role: 'former', pet: null });
    if (successorId === undefined) transaction.delete(household);
    else transaction.update(household, { memberIds: remainingIds });
    if (successor !== null) {
      const successorMember = getMemberReference(household, successor.profile.ownerId);
      transaction.update(successorMember, { role: 'owner' });
      const writes = budgets.map((document) => ({ collection: 'budgets' as const, document }));
      writeAccount(transaction, successor, { writes });
    }
    if (account === null) return;
    writeAccount(transaction, account, {
      profileChanges: { householdId: null, isSharedByDefault: false },
      writes: [
        ...budgets.map(({ id }) => ({
          collection: 'budgets' as const,
          document: createTombstone(id),
        })),
        ...rules.map((rule) => ({
          collection: 'recurringRules' as const,
          document: { ...rule, ...PRIVATE_SHARING },
        })),
      ],
    });
  });
}

/** Deleting the member document comes last: it is what makes the other phones refetch. */
async function eraseFormerMember(household: DocumentReference, uid: string): Promise<void> {
  await withdrawEntries(household, uid);
  await getMemberReference(household, uid).delete();
}

/** Removes `uid` from the household. Repeating it completes an interrupted call. */
export async function endMembership(
  firestore: Firestore,
  householdId: string,
  uid: string,
  pastEntries: 'keep' | 'withdraw',
): Promise<void> {
  const household = getHouseholdReference(firestore, householdId);
  if (!(await getMemberReference(household, uid).get()).exists) return;

  // Withdrawing first means that an interruption leaves the user a member, able to try again.
  // `eraseFormerMember` repeats it for entries shared in the meantime.
  if (pastEntries === 'withdraw') await withdrawEntries(household, uid);
  await revokeAccess(household, uid);

  if (!(await household.get()).exists) {
    const memberIds = (await household.collection('members').listDocuments()).map(({ id }) => id);
    const otherIds = memberIds.filter((id) => id !== uid);
    for (const memberId of [...otherIds, uid]) await eraseFormerMember(household, memberId);
  } else if (pastEntries === 'withdraw') {
    await eraseFormerMember(household, uid);
  }
}

/** Withdraws `uid` from the current household and all former ones. The profile must still exist. */
export async function endAllMemberships(firestore: Firestore, uid: string): Promise<void> {
  const { docs } = await firestore.collectionGroup('members').where('userId', '==', uid).get();
  for (const { ref } of docs) {
    const household = ref.parent.parent;
    if (household !== null) await endMembership(firestore, household.id, uid, 'withdraw');
  }
}
