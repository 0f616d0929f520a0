import {
  MAX_MEMBER_COUNT,
  memberPetSchema,
  type Member,
} from '@tallypaw/domain/documents/household';
import {
  createHouseholdContract,
  joinHouseholdContract,
  type NewMember,
} from '@tallypaw/domain/household/household-contracts';
import type { DocumentReference, Transaction } from 'firebase-admin/firestore';

import { readAccount, writeAccount, type Account } from '../account-store/account-store';
import { createRefusal } from '../callable/refusal';
import type { FunctionDependencies } from '../dependencies';
import {
  findHouseholdByCode,
  generateUnusedJoinCode,
  getMemberReference,
  readHousehold,
  type HouseholdDocument,
} from './household-store';

/** Reads the account's pet and then writes, so it must follow the transaction's other reads. */
async function addMember(
  transaction: Transaction,
  household: DocumentReference,
  account: Account,
  { isSharedByDefault, ...fields }: NewMember & Pick<Member, 'role' | 'joinedAt'>,
): Promise<void> {
  const { ownerId, activePetId } = account.profile;
  const pet = await transaction.get(account.reference.collection('pets').doc(activePetId));
  const member: Member = {
    ...fields,
    userId: ownerId,
    sharedRevision: account.revision,
    pet: memberPetSchema.safeParse(pet.data()).data ?? null,
  };
  transaction.set(getMemberReference(household, ownerId), member);
  writeAccount(transaction, account, {
    profileChanges: { householdId: household.id, isSharedByDefault },
  });
}

export function createHousehold(
  { firestore, clock }: FunctionDependencies,
  uid: string,
  { name, ...newMember }: NewMember & { name: string },
): Promise<null> {
  return firestore.runTransaction(async (transaction) => {
    const account = await readAccount(firestore, transaction, uid);
    if (account.profile.householdId !== null) {
      throw createRefusal(createHouseholdContract, 'already-member');
    }
    const joinCode = await generateUnusedJoinCode(firestore);
    const household = firestore.collection('households').doc();
    const joinedAt = clock.now().getTime();
    await addMember(transaction, household, account, { ...newMember, role: 'owner', joinedAt });
    const document: HouseholdDocument = { id: household.id, name, joinCode, memberIds: [uid] };
    transaction.create(household, document);
    return null;
  });
}

export function joinHousehold(
  { firestore, clock }: FunctionDependencies,
  uid: string,
  { joinCode, ...newMember }: NewMember & { joinCode: string },
): Promise<null> {
  return firestore.runTransaction(async (transaction) => {
    const account = await readAccount(firestore, transaction, uid);
    if (account.profile.householdId !== null) {
      throw createRefusal(joinHouseholdContract, 'already-member');
    }
    const household = await findHouseholdByCode(firestore, joinCode);
    const document = household && (await readHousehold(transaction, household));
    if (!household || document?.joinCode !== joinCode) {
      throw createRefusal(joinHouseholdContract, 'unknown-code');
    }
    if (document.memberIds.length >= MAX_MEMBER_COUNT) {
      throw createRefusal(joinHouseholdContract, 'household-full');
    }
    const joinedAt = clock.now().getTime();
    await addMember(transaction, household, account, { ...newMember, role: 'member', joinedAt });
    transaction.update(household, { memberIds: [...document.memberIds, uid] });
    return null;
  });
}
