import { JOIN_CODE_LENGTH, type Household } from '@tallypaw/domain/documents/household';
import type { DocumentReference, Firestore, Transaction } from 'firebase-admin/firestore';

import { generateCode } from '../generate-code';

export interface HouseholdDocument extends Household {
  /** The members who have not left, longest-standing first. The first is the owner. */
  memberIds: string[];
}

export function getHouseholdReference(
  firestore: Firestore,
  householdId: string,
): DocumentReference {
  return firestore.collection('households').doc(householdId);
}

export function getMemberReference(household: DocumentReference, uid: string): DocumentReference {
  return household.collection('members').doc(uid);
}

export async function readHousehold(
  transaction: Transaction,
  household: DocumentReference,
): Promise<HouseholdDocument | undefined> {
  return (await transaction.get(household)).data() as HouseholdDocument | undefined;
}

export async function findHouseholdByCode(
  firestore: Firestore,
  joinCode: string,
): Promise<DocumentReference | undefined> {
  const query = firestore.collection('households').where('joinCode', '==', joinCode).limit(1);
  return (await query.get()).docs[0]?.ref;
}

export async function generateUnusedJoinCode(firestore: Firestore): Promise<string> {
  let joinCode: string;
  do {
    joinCode = generateCode(JOIN_CODE_LENGTH);
  } while (await findHouseholdByCode(firestore, joinCode));
  return joinCode;
}
