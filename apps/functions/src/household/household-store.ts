import { JOIN_CODE_LENGTH, memberSchema, type Member } from '@tallypaw/domain/documents/household';
import type { DocumentReference, Firestore, Transaction } from 'firebase-admin/firestore';

import { generateCode } from '../generate-code';

export function getHouseholdReference(
  firestore: Firestore,
  householdId: string,
): DocumentReference {
  return firestore.collection('households').doc(householdId);
}

export function getMemberReference(household: DocumentReference, uid: string): DocumentReference {
  return household.collection('members').doc(uid);
}

export async function findHouseholdByCode(
  firestore: Firestore,
  transaction: Transaction,
  joinCode: string,
): Promise<DocumentReference | undefined> {
  const query = firestore.collection('households').where('joinCode', '==', joinCode).limit(1);
  return (await transaction.get(query)).docs[0]?.ref;
}

export async function generateUnusedJoinCode(
  firestore: Firestore,
  transaction: Transaction,
): Promise<string> {
  let joinCode: string;
  do {
    joinCode = generateCode(JOIN_CODE_LENGTH);
  } while (await findHouseholdByCode(firestore, transaction, joinCode));
  return joinCode;
}

/** Returns the members who have not left, longest-standing first. */
export async function readActiveMembers(
  transaction: Transaction,
  household: DocumentReference,
): Promise<Member[]> {
  const { docs } = await transaction.get(household.collection('members'));
  return docs
    .map((snapshot) => memberSchema.parse(snapshot.data()))
    .filter(({ role }) => role !== 'former')
    .sort((left, right) => left.joinedAt - right.joinedAt);
}
